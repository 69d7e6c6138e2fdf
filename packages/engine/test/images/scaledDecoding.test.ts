import { getMeanDifference } from '@paperdesk/test-support/bitmap';
import { decodeImage } from '@paperdesk/test-support/decodeImage';
import sharp from 'sharp';
import { expect, test } from 'vitest';

import { setUpImageEngine } from './imageEngine';

const PREVIEW_SIDE = 512;

const { createPreview } = await setUpImageEngine();

async function previewSquare(side, convertColors = (image) => image) {
  const image = sharp({
    create: { width: side, height: side, channels: 3, background: '#d23c50' },
  });
  const { previewPath } = await createPreview(await convertColors(image).jpeg().toBuffer());
  return decodeImage(previewPath);
}

test.each([
  ['sRGB', (image) => image],
  ['Display P3', (image) => image.withIccProfile('p3')],
  ['gray', (image) => image.toColorspace('b-w')],
  ['CMYK', (image) => image.toColorspace('cmyk').withIccProfile('cmyk')],
])('a reduced %s JPEG has the colors of one at full size', async (_, convertColors) => {
  const expected = await previewSquare(PREVIEW_SIDE, convertColors);

  const preview = await previewSquare(4 * PREVIEW_SIDE, convertColors);

  expect(getMeanDifference(preview, expected)).toBeLessThan(2);
});

test.each([1000, 1024, 1025, 1366])('a JPEG of side %i fills the preview', async (side) => {
  expect(await previewSquare(side)).toMatchObject({ width: PREVIEW_SIDE, height: PREVIEW_SIDE });
});
