import { readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { generateScene } from '@paperdesk/test-support/documentScenes';
import { createTemporaryDirectory } from '@paperdesk/test-support/temporaryDirectory';
import { createSolidImage, listEmbeddedImages } from '@paperdesk/test-support/testImages';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { pressButton, pressTab } from '../support/actions';
import { dragElement } from '../support/gestures';
import { renderApp } from '../support/renderApp';
import { getDocumentPath } from '../support/storedDocuments';

const directory = createTemporaryDirectory();
const scenePath = path.join(directory, 'scene.jpg');
const blankPath = path.join(directory, 'blank.jpg');
let scene;
let app;

beforeAll(async () => {
  scene = await generateScene(3);
  writeFileSync(scenePath, scene.jpeg);
  await createSolidImage('white').toFile(blankPath);
});

afterAll(() => rmSync(directory, { recursive: true }));

beforeEach(async () => {
  app = await renderApp();
  app.device.isConnected = false;
  await pressTab('Create');
});

async function takePhoto(photoPath) {
  app.device.queueCameraPhoto(photoPath);
  await pressButton('From camera');
}

async function createPdf(pageCount = 1) {
  await pressButton('Create PDF');
  await screen.findByLabelText(`Page 1 of ${pageCount}`);
  return getDocumentPath(app);
}

function expectPageShape({ width, height }) {
  expect(width / height / scene.pageAspectRatio).toBeCloseTo(1, 1);
}

test('a camera shot is cropped to its page', async () => {
  await takePhoto(scenePath);

  const [image] = listEmbeddedImages(await createPdf());

  expect(image.width).toBeLessThan(scene.width);
  expectPageShape(image);
});

test('an incoming photo does not drop an unfinished crop without a question', async () => {
  await takePhoto(scenePath);
  await pressButton('Scan page 1');
  await pressButton('Whole image');

  await app.device.deliverFiles(blankPath);

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('Whole image restores the shot without re-encoding it', async () => {
  await takePhoto(scenePath);

  await pressButton('Scan page 1');
  await pressButton('Whole image');
  await pressButton('Done');

  expect(readFileSync(await createPdf()).includes(scene.jpeg.subarray(-10_000))).toBe(true);
});

test('dragging two corners to the middle crops to half the width', async () => {
  await takePhoto(blankPath);
  await pressButton('Scan page 1');
  const halfPhotoWidth = 163;

  for (const label of ['Top left corner', 'Bottom left corner']) {
    await dragElement(
      await screen.findByLabelText(label),
      [0, 1, halfPhotoWidth].map((x) => ({ x, y: 0 })),
    );
  }
  await pressButton('Done');

  expect(listEmbeddedImages(await createPdf())).toMatchObject([{ width: 30, height: 80 }]);
});

test('accessibility actions move the corners of a rotated photo as displayed', async () => {
  await takePhoto(blankPath);
  await pressButton('Rotate page 1');
  await pressButton('Scan page 1');

  for (const label of ['Top left corner', 'Top right corner']) {
    fireEvent(await screen.findByLabelText(label), 'accessibilityAction', {
      nativeEvent: { actionName: 'moveDown' },
    });
  }
  await pressButton('Done');

  expect(listEmbeddedImages(await createPdf())).toMatchObject([{ width: 58, height: 80 }]);
});

test('Apply to all asks nothing when every page has a crop', async () => {
  await takePhoto(scenePath);
  app.device.queueCameraPhoto(scenePath);
  await pressButton('Take photo');
  await pressButton('Scan page 2');
  await pressButton('Black & white');

  await pressButton('Apply to all');

  const images = listEmbeddedImages(await createPdf(2));
  expect(images).toMatchObject([{ colorSpace: 'gray' }, { colorSpace: 'gray' }]);
});

test('Apply to all crops and filters every photo', async () => {
  app.device.queuePhotos(scenePath);
  await takePhoto(scenePath);
  await pressButton('Add photos');
  await screen.findByText('1 photo added after page 1');

  await pressButton('Scan page 1');
  await pressButton('Black & white');
  await screen.findByLabelText('Preview of the page');
  await pressButton('Apply to all');
  await pressButton('This look and auto crop');

  const images = listEmbeddedImages(await createPdf(2));
  expect(images).toMatchObject([{ colorSpace: 'gray' }, images[0]]);
});

test('unfinished changes are restored after process termination', async () => {
  await takePhoto(scenePath);
  await pressButton('Scan page 1');
  await pressButton('Grayscale');
  await screen.findByLabelText('Preview of the page');
  await app.waitUntilIdle();

  await app.restart();
  await pressButton('Continue');

  expect(await screen.findByRole('button', { name: 'Grayscale' })).toBeSelected();
});

test('a shot survives process termination before its validation', async () => {
  const copyFile = jest
    .spyOn(app.platform.fileSystem, 'copyFile')
    .mockReturnValueOnce(new Promise(() => undefined));
  await takePhoto(scenePath);
  await waitFor(() => expect(copyFile).toHaveBeenCalled());

  await app.restart();

  expectPageShape(listEmbeddedImages(await createPdf())[0]);
  expect(app.listStoredFiles().filter((filePath) => filePath.startsWith('camera/'))).toEqual([]);
});
