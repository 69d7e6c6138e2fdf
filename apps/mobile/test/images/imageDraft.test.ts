import { rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { AppError } from '@paperdesk/contracts';
import { afterAll, expect, test, vi } from 'vitest';

import { createDocumentFromDraft } from '../../src/library/images/createFromDraft';
import { moveImage, removeImage, rotateImage } from '../../src/library/images/draftEdits';
import {
  discardImageDraft,
  editImageDraft,
  getDefaultScanName,
  readImageDraft,
} from '../../src/library/images/imageDraft';
import { updateSettings } from '../../src/library/settings';
import { setUpTestLibrary } from '../library/testLibrary';
import { addPhotos } from './addPhotos';
import { writeSamplePhotos } from './samplePhotos';

const context = setUpTestLibrary();
const { directory, red, green, blue, truncated } = await writeSamplePhotos();
afterAll(() => rmSync(directory, { recursive: true }));

function getImages() {
  return readImageDraft(context.library).images;
}

function listImageFiles() {
  return getImages()
    .flatMap((image) => [image.path, image.previewPath])
    .sort();
}

test('the default name has the local date and time', () => {
  expect(getDefaultScanName(new Date(2026, 2, 4, 9, 5))).toBe('Scan 2026-03-04 0905');
});

test('a new draft has the default page size of the settings', async () => {
  await updateSettings(context.library, { defaultPageSize: 'Fit' });

  await addPhotos(context, [red]);

  expect(readImageDraft(context.library).pageSize).toBe('Fit');
});

test('an unreadable image is named, and only the others are stored', async () => {
  const { rejectedFiles } = await addPhotos(context, [red, truncated, blue]);

  expect(rejectedFiles).toMatchObject([
    { name: 'truncated.jpg', error: { code: 'unreadable_image' } },
  ]);
  expect(getImages()).toHaveLength(2);
  expect(context.listFiles()).toEqual(listImageFiles());
});

test('images keep their order if the second preview finishes first', async () => {
  const { call } = context.engine;
  let resolvePngPreview;
  const pngPreview = new Promise((resolve) => (resolvePngPreview = resolve));
  vi.spyOn(context.engine, 'call').mockImplementation((method, params) =>
    params.imagePath.endsWith('.png')
      ? call(method, params).finally(resolvePngPreview)
      : pngPreview.then(() => call(method, params)),
  );

  await addPhotos(context, [red, green]);

  expect(getImages().map((image) => path.extname(image.path))).toEqual(['.jpeg', '.png']);
});

test('an unavailable file is named, and the others are added', async () => {
  const error = new AppError('unavailable_file', 'the provider is offline');
  vi.spyOn(context.platform.fileSystem, 'importFile').mockRejectedValueOnce(error);

  const result = await addPhotos(context, [red, green, blue]);

  expect(result).toMatchObject({
    addedCount: 2,
    rejectedFiles: [{ name: path.basename(red), error }],
  });
});

test.each([
  { freeBytes: 1e9, errorCode: 'unreadable_image' },
  { freeBytes: 0, errorCode: 'storage_full' },
])(
  'a failed HEIC conversion with $freeBytes free bytes is $errorCode',
  async ({ freeBytes, errorCode }) => {
    const heicPath = path.join(directory, 'damaged.heic');
    writeFileSync(heicPath, '\0\0\0\x0cftypheic');
    vi.spyOn(context.platform.imageConverter, 'convertToJpeg').mockRejectedValue(
      new Error('failed'),
    );
    vi.spyOn(context.platform.fileSystem, 'getFreeBytes').mockResolvedValue(freeBytes);

    const { rejectedFiles } = await addPhotos(context, [heicPath]);

    expect(rejectedFiles).toMatchObject([{ name: 'damaged.heic', error: { code: errorCode } }]);
  },
);

test('images over the limit of 100 are counted and left out', async () => {
  await addPhotos(context, [red]);
  await editImageDraft(context.library, ({ images }) => ({ images: Array(99).fill(images[0]) }));

  const result = await addPhotos(context, [red, green, blue]);

  expect(result).toEqual({
    addedCount: 1,
    hasProposedCrop: false,
    excessCount: 2,
    rejectedFiles: [],
  });
});

test('cancelling an addition leaves the draft as it was', async () => {
  await addPhotos(context, [red]);
  const stateBefore = context.getState();
  const controller = new AbortController();
  const options = { signal: controller.signal, onProgress: () => controller.abort() };

  await expect(addPhotos(context, [green, blue], options)).rejects.toMatchObject({
    code: 'cancelled',
  });

  expect(context.getState()).toEqual(stateBefore);
});

test('concurrent edits are all applied', async () => {
  await addPhotos(context, [red]);
  const edits = Array(6).fill(rotateImage(getImages()[0].path));

  await Promise.all(edits.map((edit) => editImageDraft(context.library, edit)));

  expect(getImages()[0].rotationDegrees).toBe(180);
});

test.each([
  ['c', 0, 'cab'],
  ['a', 2, 'bca'],
  ['b', 1, 'abc'],
])('moving %s to index %i gives %s', (imagePath, targetIndex, expected) => {
  const draft = { images: [{ path: 'a' }, { path: 'b' }, { path: 'c' }] };

  const { images } = moveImage(imagePath, targetIndex)(draft);

  expect(images.map((image) => image.path).join('')).toBe(expected);
});

test('removing an image deletes its files', async () => {
  await addPhotos(context, [red, green]);
  const [first, second] = getImages();

  await editImageDraft(context.library, removeImage(first.path));

  expect(context.listFiles()).toEqual([second.path, second.previewPath].sort());
});

test('a draft and its files survive a restart', async () => {
  await addPhotos(context, [red, green]);
  const stateBefore = context.getState();

  await context.restart();

  expect(context.getState()).toEqual(stateBefore);
});

test('discarding a draft deletes its files', async () => {
  await addPhotos(context, [red, green]);

  await discardImageDraft(context.library);

  expect(context.getState()).toMatchObject({ drafts: [], files: [] });
});

test('the document replaces the draft and its files', async () => {
  await addPhotos(context, [red, green]);

  const { filePath, thumbnailPath } = await createDocumentFromDraft(context.library);

  expect(context.getState()).toMatchObject({
    documents: [{ source: 'images', pageCount: 2 }],
    drafts: [],
    files: [filePath, thumbnailPath],
  });
});

test('a name change that arrives after the document was created starts no draft', async () => {
  await addPhotos(context, [red]);
  await createDocumentFromDraft(context.library);

  await editImageDraft(context.library, () => ({ name: 'Autocorrected' }));

  expect(readImageDraft(context.library)).toBeUndefined();
});

test('a failed write keeps the draft and adds nothing', async () => {
  await addPhotos(context, [red]);
  const stateBefore = context.getState();
  vi.spyOn(context.library.database, 'executeSql').mockRejectedValueOnce(new Error('SQLITE_FULL'));

  await expect(createDocumentFromDraft(context.library)).rejects.toMatchObject({
    code: 'storage_full',
  });

  expect(context.getState()).toEqual(stateBefore);
});
