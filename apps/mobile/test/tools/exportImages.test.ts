import { rmSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { getMeanDifference, getPixel } from '@paperdesk/test-support/bitmap';
import { decodeImage } from '@paperdesk/test-support/decodeImage';
import { getFixturePath } from '@paperdesk/test-support/fixtures';
import { renderWithPoppler } from '@paperdesk/test-support/poppler';
import sharp from 'sharp';
import { expect, test, vi } from 'vitest';

import { buildPdf, formatPage } from '../../../../packages/pdf/test/support/rawPdf';
import { saveImagesToPhotos, shareImages } from '../../src/library/export/exportImages';
import { unlockDocument } from '../../src/library/locking';
import { updateSettings } from '../../src/library/settings';
import { PASSWORD, setUpTestLibrary } from '../library/testLibrary';

const context = setUpTestLibrary();
const FIRST_PAGE = { pageIndexes: [0], imageFormat: 'png', scale: 1 } as const;
const ALL_PAGES = { ...FIRST_PAGE, pageIndexes: [0, 1, 2] };

async function getSharedPaths(documentId: string, planFields = {}) {
  await shareImages(context.library, documentId, { ...FIRST_PAGE, ...planFields });
  return context.device.sharedFiles.splice(0).map(({ absolutePath }) => absolutePath);
}

test('rotated and cropped pages look as Poppler renders them', async () => {
  const sourcePath = getFixturePath('geometry-matrix.pdf');
  const { id } = await context.addDocument({ sourcePath });
  const pageIndexes = [0, 1, 3, 4, 6, 7];

  const imagePaths = await getSharedPaths(id, { pageIndexes });

  for (const [index, pageIndex] of pageIndexes.entries()) {
    const expected = renderWithPoppler(sourcePath, { pageIndex });
    expect(getMeanDifference(await decodeImage(imagePaths[index]), expected)).toBeLessThan(1);
  }
});

test.each([
  ['png', 'png'],
  ['jpg', 'jpeg'],
])('imageFormat %s gives a %s file on opaque white', async (imageFormat, expectedFormat) => {
  const { id } = await context.addDocument();

  const [imagePath] = await getSharedPaths(id, { imageFormat });

  const pixels = await sharp(imagePath).ensureAlpha().raw().toBuffer();
  expect([...pixels.subarray(0, 4)]).toEqual([255, 255, 255, 255]);
  expect(await sharp(imagePath).metadata()).toMatchObject({ format: expectedFormat });
});

test('the jpgQuality setting determines the size of a JPG', async () => {
  const { id } = await context.addDocument();
  async function getSizeAt(jpgQuality: number) {
    await updateSettings(context.library, { jpgQuality });
    return statSync((await getSharedPaths(id, { imageFormat: 'jpg' }))[0]).size;
  }

  expect(await getSizeAt(60)).toBeLessThan(await getSizeAt(100));
});

test('an image includes the annotations of its page', async () => {
  const { id } = await context.addDocument();
  await context.addAnnotation(id);

  const [imagePath] = await getSharedPaths(id);

  const [red, , blue] = getPixel(await decodeImage(imagePath), 200, 792 - 150);
  expect(red - blue).toBeGreaterThan(40);
});

test('a page past the canvas limit has the largest size that fits', async () => {
  const sourcePath = path.join(context.testDirectory, 'poster.pdf');
  writeFileSync(sourcePath, buildPdf({ 3: formatPage('/MediaBox[0 0 3000 3000]') }));
  const { id } = await context.addDocument({ sourcePath });

  const [imagePath] = await getSharedPaths(id, { scale: 2, imageFormat: 'jpg' });

  expect(await sharp(imagePath).metadata()).toMatchObject({ width: 4096, height: 4096 });
});

test('an export of a protected document leaves no file in storage', async () => {
  const { id } = await context.addProtectedDocument();
  await unlockDocument(context.library, id, PASSWORD);
  const expectedState = context.getState();

  const imagePaths = await getSharedPaths(id, ALL_PAGES);

  expect(imagePaths).toHaveLength(3);
  expect(context.getState()).toEqual(expectedState);
});

test('a cancellation after the first page shares nothing and leaves no file', async () => {
  const { id } = await context.addDocument();
  await context.addAnnotation(id);
  const expectedState = context.getState();
  const controller = new AbortController();

  const sharing = shareImages(context.library, id, ALL_PAGES, {
    signal: controller.signal,
    onProgress: ({ completedCount }) => completedCount > 0 && controller.abort(),
  });

  await expect(sharing).rejects.toMatchObject({ code: 'cancelled' });
  expect(context.device.sharedFiles).toEqual([]);
  expect(context.getState()).toEqual(expectedState);
});

test('a failed write rejects with storage_full and leaves no file', async () => {
  const { id } = await context.addDocument();
  const expectedState = context.getState();
  rmSync(context.resolvePath('tmp'), { recursive: true, force: true });
  writeFileSync(context.resolvePath('tmp'), 'A file in place of the temporary directory.');

  const sharing = shareImages(context.library, id, ALL_PAGES);

  await expect(sharing).rejects.toMatchObject({ code: 'storage_full' });
  expect(context.listFiles()).toEqual([...expectedState.files, 'tmp']);
});

test('a pageIndex past the end rejects with invalid_request', async () => {
  const { id } = await context.addDocument();

  const sharing = getSharedPaths(id, { pageIndexes: [0, 3] });

  await expect(sharing).rejects.toMatchObject({ code: 'invalid_request' });
});

test('a refused Photos permission is reported before any page is rendered', async () => {
  const { id } = await context.addDocument();
  context.device.isPermissionGranted = false;
  const onProgress = vi.fn();

  const result = await saveImagesToPhotos(context.library, id, ALL_PAGES, { onProgress });

  expect(result).toBe('permission_denied');
  expect(onProgress).not.toHaveBeenCalled();
});

test('a cancellation while saving to Photos returns the number already saved', async () => {
  const { id } = await context.addDocument();
  const controller = new AbortController();

  const result = await saveImagesToPhotos(context.library, id, ALL_PAGES, {
    signal: controller.signal,
    onProgress: () => context.device.savedPhotos.length === 2 && controller.abort(),
  });

  expect(result).toEqual({ savedCount: 2 });
});
