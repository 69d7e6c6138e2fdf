import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { MAX_IMAGE_COUNT } from '@paperdesk/contracts';
import { generateScene } from '@paperdesk/test-support/documentScenes';
import { createSolidImage, listEmbeddedImages } from '@paperdesk/test-support/testImages';
import { screen } from '@testing-library/react-native';

import { pressButton } from '../support/actions';
import { shareDocument } from '../support/documentActions';
import { getDocumentPath } from '../support/storedDocuments';
import { directory, openPages, openPageTool, twoPages } from './pageScreens';

const scenePath = path.join(directory, 'scene.jpg');
let scene;

beforeAll(async () => {
  scene = await generateScene(3);
  writeFileSync(scenePath, scene.jpeg);
});

test.each([
  { buttonName: 'Crop', isCropped: true },
  { buttonName: 'Whole image', isCropped: false },
])('$buttonName in Merge crops a camera shot: $isCropped', async ({ buttonName, isCropped }) => {
  const app = await openPageTool('Merge');
  app.device.queueCameraPhoto(scenePath);
  await pressButton('Take photo');

  await pressButton(buttonName);

  await screen.findByLabelText(/^Move or remove Scan/);
  const [image] = listEmbeddedImages(getDocumentPath(app));
  expect(image.width < scene.width).toBe(isCropped);
});

test('Crop in Pages crops a camera shot to its page', async () => {
  const app = await openPages(twoPages);
  app.device.queueCameraPhoto(scenePath);

  for (const name of ['Add', 'From camera', 'Crop', 'Save']) await pressButton(name);

  await screen.findByLabelText(/^Page \d of 3$/);
  const { width, height } = listEmbeddedImages(await shareDocument(app)).at(-1);
  expect(width / height / scene.pageAspectRatio).toBeCloseTo(1, 1);
});

test('Import in Merge leaves out the photos over the limit', async () => {
  const photoPath = path.join(directory, 'white.jpg');
  await createSolidImage('white').toFile(photoPath);
  const app = await openPageTool('Merge');
  app.device.queueFiles(...Array(MAX_IMAGE_COUNT + 1).fill(photoPath));

  await pressButton('Import files');

  await screen.findByText(/no room for 1 photo/, {}, { timeout: 150_000 });
  await pressButton('OK');
  expect(await screen.findAllByText(/100 pages/)).not.toHaveLength(0);
});
