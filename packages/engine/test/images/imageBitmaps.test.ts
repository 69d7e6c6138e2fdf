import { afterEach, expect, test, vi } from 'vitest';

import { convertToBitmap, reduceBitmap, withReducedBitmap } from '../../src/images/imageBitmaps';

afterEach(() => vi.unstubAllGlobals());

function createBitmap(width, height) {
  const bitmap = { width, height, isOpen: true, close: () => (bitmap.isOpen = false) };
  return bitmap;
}

test('withReducedBitmap releases every bitmap except its source', async () => {
  const bitmaps = [createBitmap(800, 600)];
  vi.stubGlobal('createImageBitmap', async (_, { resizeWidth, resizeHeight }) => {
    bitmaps.push(createBitmap(resizeWidth, resizeHeight));
    return bitmaps.at(-1);
  });

  await withReducedBitmap(bitmaps[0], 150, () => undefined);

  expect(bitmaps).toMatchObject([
    { width: 800, isOpen: true },
    { width: 400, isOpen: false },
    { width: 200, isOpen: false },
  ]);
});

test.each([
  ['reduceBitmap', () => reduceBitmap(createBitmap(8, 6), 4)],
  ['convertToBitmap', () => convertToBitmap({ width: 4, height: 3, data: new Uint8Array(48) })],
])('%s rejects the blank pixel of a failed allocation in WebKit', async (_, runOperation) => {
  vi.stubGlobal('createImageBitmap', async () => createBitmap(1, 1));

  await expect(runOperation()).rejects.toThrow('allocating a bitmap of 4x3 pixels failed');
});
