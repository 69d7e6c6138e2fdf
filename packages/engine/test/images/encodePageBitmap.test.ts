import { randomUUID } from 'node:crypto';
import path from 'node:path';

import { getMeanDifference } from '@paperdesk/test-support/bitmap';
import { renderWithPoppler } from '@paperdesk/test-support/poppler';
import { createQuadrantImage, listEmbeddedImages } from '@paperdesk/test-support/testImages';
import sharp from 'sharp';
import { beforeAll, describe, expect, test } from 'vitest';

import { setUpImageEngine } from './imageEngine';

const { engine, convertImage } = await setUpImageEngine();

function createPhoto() {
  const noise = { type: 'gaussian', mean: 180, sigma: 3 };
  return sharp({ create: { width: 1200, height: 1200, channels: 3, noise } });
}

describe.each([
  {
    name: 'gray drawing',
    image: createQuadrantImage().grayscale(),
    format: { colorSpace: 'gray', encoding: 'image' },
  },
  {
    name: 'color drawing',
    image: createQuadrantImage(),
    format: { colorSpace: 'rgb', encoding: 'image' },
  },
  { name: 'photo', image: createPhoto(), format: { colorSpace: 'rgb', encoding: 'jpeg' } },
])('a redacted $name', ({ image, format }) => {
  let inputPath, outputPath;

  beforeAll(async () => {
    inputPath = await convertImage(await image.png().toBuffer());
    outputPath = path.join(path.dirname(inputPath), `${randomUUID()}.pdf`);
    await engine.call('redactRegions', {
      inputFile: { path: path.basename(inputPath) },
      regions: [{ pageIndex: 0, rect: { x: 0, y: 0, width: 1, height: 1 } }],
      outputPath: path.basename(outputPath),
    });
  });

  test('looks like the original outside the region', () => {
    const [original, redacted] = [inputPath, outputPath].map((pdfPath) =>
      renderWithPoppler(pdfPath),
    );

    expect(getMeanDifference(original, redacted)).toBeLessThan(2);
  });

  test('is stored in the format that suits it', () => {
    expect(listEmbeddedImages(outputPath)).toMatchObject([format]);
  });
});
