import { readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { PDFDocument } from '@cantoo/pdf-lib';
import { generateScene } from '@paperdesk/test-support/documentScenes';
import { renderWithPoppler } from '@paperdesk/test-support/poppler';
import { encryptWithQpdf } from '@paperdesk/test-support/protectedFixture';
import { createTemporaryDirectory } from '@paperdesk/test-support/temporaryDirectory';
import { createSolidImage, listEmbeddedImages } from '@paperdesk/test-support/testImages';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { addTestAnnotation } from '../library/addTestAnnotation';
import { pressButton, pressTab } from '../support/actions';
import { enterPassword } from '../support/documentActions';
import { dragElement } from '../support/gestures';
import { renderApp } from '../support/renderApp';
import { typeText } from '../support/typeText';

const directory = createTemporaryDirectory();
const [scenePath, blankPath, pdfPath, protectedPath] = [
  'scene.jpg',
  'blank.jpg',
  'photo.pdf',
  'protected.pdf',
].map((fileName) => path.join(directory, fileName));
let scene;
let app;

beforeAll(async () => {
  scene = await generateScene(3);
  writeFileSync(scenePath, scene.jpeg);
  await createSolidImage('white').toFile(blankPath);
  const document = await PDFDocument.create();
  document
    .addPage([scene.width, scene.height])
    .drawImage(await document.embedJpg(scene.jpeg.toString('base64')));
  writeFileSync(pdfPath, await document.save());
  encryptWithQpdf(pdfPath, protectedPath, 'secret');
});
afterAll(() => rmSync(directory, { recursive: true }));

function listPdfPaths() {
  return app
    .listStoredFiles()
    .filter((filePath) => filePath.endsWith('.pdf'))
    .map((filePath) => path.join(app.documentDirectory, filePath));
}

describe('Scan', () => {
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
    return listPdfPaths()[0];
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
      dragElement(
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
});

describe('Reduce size', () => {
  async function openTool({ sourcePath = pdfPath, password, seed } = {}) {
    app = await renderApp({ documents: [{ sourcePath, name: 'Lease', password }], seed });
    app.device.isConnected = false;
    await pressTab('Tools');
    await pressButton('Reduce size');
    await pressButton(/^Lease, /);
  }

  async function submitSizeLimit(text) {
    await typeText('Size limit', text);
    await pressButton('Reduce');
  }

  test('an annotated document is shared within a limit typed with a comma', async () => {
    await openTool({
      seed: ({ library }) => addTestAnnotation(library, library.store.getRows('documents')[0].id),
    });

    await submitSizeLimit('0,04');
    await screen.findByTestId('page-image-0');
    await pressButton('Save copy');
    await pressButton('Share');

    await waitFor(() =>
      expect(app.device.sharedFiles).toMatchObject([{ fileName: 'Lease (reduced).pdf' }]),
    );
    const { size } = statSync(app.device.sharedFiles[0].absolutePath);
    expect(size).toBeLessThanOrEqual(40_000);
    expect(size).toBeGreaterThan(32_000);
  });

  test('the copy of a protected document needs the same password', async () => {
    await openTool({ sourcePath: protectedPath, password: 'secret' });
    const [originalPath] = listPdfPaths();
    await enterPassword('secret');

    await pressButton('Reduce');
    await pressButton('Save copy');
    await screen.findByRole('heading', { name: 'Lease (reduced)' });

    const copyPath = listPdfPaths().find((filePath) => filePath !== originalPath);
    expect(() => renderWithPoppler(copyPath)).toThrow('Incorrect password');
    expect(renderWithPoppler(copyPath, { password: 'secret' }).width).toBe(scene.width);
  });

  test.each([
    ['an unreachable limit', '1 KB', /^The smallest this PDF can be and stay readable is \d+ KB/],
    ['a limit that is already met', '5', /it's within your limit/],
    ['text that is no number', 'small', /^Enter a number above 0/],
  ])('%s is explained', async (_, text, expectedMessage) => {
    await openTool();

    await submitSizeLimit(text);

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  test('a document within the limit is shared from the message', async () => {
    await openTool();
    await submitSizeLimit('5');

    await pressButton('Share');

    await waitFor(() => expect(app.device.sharedFiles).toMatchObject([{ fileName: 'Lease.pdf' }]));
  });

  test('leaving the preview stores nothing', async () => {
    await openTool();
    const pathsBefore = listPdfPaths();
    await pressButton('Reduce');
    await screen.findByText(/^Reduced to /);

    await pressButton('Back');

    await waitFor(() => expect(listPdfPaths()).toEqual(pathsBefore));
  });
});
