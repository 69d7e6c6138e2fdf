import { writeFileSync } from 'node:fs';

import { findChangedRect } from '@paperdesk/test-support/bitmap';
import { renderWithPoppler } from '@paperdesk/test-support/poppler';
import sharp from 'sharp';
import { expect, test } from 'vitest';

import { setUpEngine } from './support/setUpEngine';

const { engine, resolvePath } = await setUpEngine();
const inputFile = { path: 'photos.pdf' };
const rect = { x: 100, y: 100, width: 40, height: 20 };

// Noise makes each image large enough for `freeBytes` to detach its buffer.
const noise = { type: 'gaussian', mean: 128, sigma: 30 } as const;
const photo = sharp({
  create: { width: 800, height: 800, channels: 3, background: 'gray', noise },
});
writeFileSync(resolvePath('photo.jpg'), await photo.jpeg({ quality: 95 }).toBuffer());
await engine.call('createFromImages', {
  images: [{ path: 'photo.jpg' }, { path: 'photo.jpg', rotationDegrees: 180 }],
  pageSize: 'Fit',
  marginPoints: 0,
  outputPath: inputFile.path,
});

async function renderVisiblePage() {
  return (
    await engine.call('renderPage', { inputFile, pageIndex: 1, scale: 0.2, imageFormat: 'png' })
  ).imageBase64;
}

test.each([
  ['compressDocument', { preset: 'low' }],
  ['redactRegions', { regions: [0, 1].map((pageIndex) => ({ pageIndex, rect })) }],
])('%s and the rendering of a visible page do not affect each other', async (method, params) => {
  const expectedImage = await renderVisiblePage();
  const [expectedPath, outputPath] = [`${method}-serial.pdf`, `${method}-concurrent.pdf`];
  await engine.call(method, { ...params, inputFile, outputPath: expectedPath });
  const renderings = [];

  await engine.call(
    method,
    { ...params, inputFile, outputPath },
    { onProgress: () => renderings.push(renderVisiblePage()) },
  );

  expect(new Set(await Promise.all(renderings))).toEqual(new Set([expectedImage]));
  expect(
    findChangedRect(
      renderWithPoppler(resolvePath(expectedPath)),
      renderWithPoppler(resolvePath(outputPath)),
    ),
  ).toBeNull();
});
