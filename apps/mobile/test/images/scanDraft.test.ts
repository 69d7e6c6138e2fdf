import { readFileSync, rmSync, writeFileSync } from 'node:fs';

import { generateScene } from '@paperdesk/test-support/documentScenes';
import { afterAll, expect, test } from 'vitest';

import { addDraftImages } from '../../src/library/images/addDraftImages';
import {
  recoverCameraShots,
  storeCameraShot,
  withCameraShots,
} from '../../src/library/images/cameraShots';
import { readImageDraft } from '../../src/library/images/imageDraft';
import { scanDraftImages } from '../../src/library/images/scanDraftImages';
import { setUpTestLibrary } from '../library/testLibrary';
import { addPhotos } from './addPhotos';
import { writeSamplePhotos } from './samplePhotos';

const context = setUpTestLibrary();
const photos = await writeSamplePhotos();
const scenePath = `${photos.directory}/scene.jpg`;
writeFileSync(scenePath, (await generateScene(0)).jpeg);
afterAll(() => rmSync(photos.directory, { recursive: true }));

const scan = {
  corners: [
    [0, 0],
    [30, 0],
    [30, 20],
    [0, 20],
  ],
  filter: 'grayscale',
};

function scanImage(imageIndex, edit, options) {
  const imagePath = readImageDraft(context.library).images[imageIndex].path;
  return scanDraftImages(
    context.library,
    { imagePath, scan, otherImages: 'none', ...edit },
    options,
  );
}

async function storeShot() {
  const [pickedFile] = await context.device.createPickedFiles([photos.red]);
  return storeCameraShot(context.library, pickedFile);
}

test('a scan replaces the preview and keeps the photo', async () => {
  await addPhotos(context, [photos.red]);

  await scanImage(0);

  const [image] = readImageDraft(context.library).images;
  const draftPaths = context.listFiles().filter((filePath) => filePath.startsWith('drafts/'));
  expect(image).toMatchObject({ scan, width: 30, height: 20 });
  expect(draftPaths).toEqual([image.path, image.previewPath].sort());
  expect(readFileSync(context.resolvePath(image.path))).toEqual(readFileSync(photos.red));
});

test.each(['filter', 'filterAndCrop'])(
  '%s keeps the crop of another image',
  async (otherImages) => {
    await addPhotos(context, [photos.red, photos.green]);
    await scanImage(0);

    await scanImage(1, { scan: { corners: null, filter: 'color' }, otherImages });

    expect(readImageDraft(context.library).images[0].scan).toEqual({ ...scan, filter: 'color' });
  },
);

test('filterAndCrop keeps the whole image where the user chose it', async () => {
  await addPhotos(context, [scenePath, photos.red]);
  await scanImage(0, { scan: { corners: null, filter: 'original' } });

  await scanImage(1, { otherImages: 'filterAndCrop' });

  expect(readImageDraft(context.library).images[0].scan.corners).toBeNull();
});

test('filterAndCrop crops an image that has only received a filter', async () => {
  await addPhotos(context, [scenePath, photos.red]);
  await scanImage(1, { otherImages: 'filter' });

  await scanImage(1, { otherImages: 'filterAndCrop' });

  expect(readImageDraft(context.library).images[0].scan.corners).toHaveLength(4);
});

test('cancelling a scan of all images changes nothing', async () => {
  await addPhotos(context, [photos.red, photos.green]);
  const stateBefore = context.getState();
  const controller = new AbortController();
  const options = { signal: controller.signal, onProgress: () => controller.abort() };

  const scanning = scanImage(0, { otherImages: 'filter' }, options);

  await expect(scanning).rejects.toMatchObject({ code: 'cancelled' });
  expect(context.getState()).toEqual(stateBefore);
});

test('a shot that was not validated survives a restart', async () => {
  const { path } = await storeShot();

  await context.restart();

  expect(await recoverCameraShots(context.library)).toMatchObject([{ path }]);
});

test('a shot that the draft already has is not recovered', async () => {
  const { library } = context;

  const recoveredShots = await withCameraShots(library, [await storeShot()], async (files) => {
    await addDraftImages(library, files);
    return recoverCameraShots(library);
  });

  expect(recoveredShots).toEqual([]);
});
