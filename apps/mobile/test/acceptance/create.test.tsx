import { rmSync } from 'node:fs';

import { getFixturePath } from '@paperdesk/test-support/fixtures';
import { renderWithPoppler } from '@paperdesk/test-support/poppler';
import { getQpdfWarnings } from '@paperdesk/test-support/qpdf';
import { getColorName } from '@paperdesk/test-support/testImages';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { DATABASE_PATH } from '../../src/library/paths';
import { writeSamplePhotos } from '../images/samplePhotos';
import { pressButton, pressTab } from '../support/actions';
import { renderApp } from '../support/renderApp';
import { getDocumentPath } from '../support/storedDocuments';

const formPath = getFixturePath('linked-form-a.pdf');
let photos;
let app;

beforeAll(async () => {
  photos = await writeSamplePhotos();
});
afterAll(() => rmSync(photos.directory, { recursive: true }));
beforeEach(async () => {
  app = await renderApp();
  await pressTab('Create');
});

async function arrangePhotos(...photoPaths) {
  app.device.queuePhotos(...photoPaths);
  await pressButton('From photos');
  await screen.findByRole('button', { name: 'Create PDF' });
}

async function selectOption(name) {
  fireEvent.press(screen.getByRole('radio', { name }));
  await screen.findByRole('radio', { name, checked: true });
}

/** Waits for the Viewer to show `pageCount` pages, and returns Poppler's rendering of them. */
async function createPdf(pageCount) {
  await pressButton('Create PDF');
  await screen.findByLabelText(`Page 1 of ${pageCount}`);
  const pdfPath = getDocumentPath(app);
  expect(getQpdfWarnings(pdfPath)).toEqual([]);
  return Array.from({ length: pageCount }, (_, pageIndex) =>
    renderWithPoppler(pdfPath, { pageIndex }),
  );
}

function getPageColors(pages) {
  return pages.map((page) => getColorName(page));
}

test('acceptance check 2: three photos reordered to 3, 1, 2 become 3 pages in that order', async () => {
  await arrangePhotos(photos.red, photos.green, photos.blue);

  await pressButton('Move page 3');
  await pressButton('Move to start');
  const pages = await createPdf(3);

  expect(getPageColors(pages)).toEqual(['blue', 'red', 'green']);
  await pressButton('Back');
  await pressTab('Files');
  expect(await screen.findByLabelText(/^Scan \d{4}-\d\d-\d\d \d{4}, 3 pages/)).toBeOnTheScreen();
});

test('a rotated photo turns its page under Fit image', async () => {
  await arrangePhotos(photos.red);

  await pressButton('Rotate page 1');
  await selectOption('Fit image');

  expect(await createPdf(1)).toMatchObject([{ width: 80, height: 60 }]);
});

test('a large margin on A4 is 36 points', async () => {
  await arrangePhotos(photos.red);

  await selectOption('A4');
  await selectOption('Large');

  const [page] = await createPdf(1);
  expect([35.5, 36.5].map((x) => getColorName(page, x / 595))).toEqual(['white', 'red']);
});

test('a deleted photo is not in the PDF', async () => {
  await arrangePhotos(photos.red, photos.green);

  await pressButton('Delete page 1');
  await pressButton('Delete');

  expect(getPageColors(await createPdf(1))).toEqual(['green']);
});

test('the name rules apply to the typed name', async () => {
  await arrangePhotos(photos.red);

  fireEvent.changeText(screen.getByLabelText('Name'), ' Lease: May ');
  await createPdf(1);

  expect(screen.getByRole('heading', { name: 'Lease May' })).toBeOnTheScreen();
});

test('a name without an allowed character is flagged beside its field', async () => {
  await arrangePhotos(photos.red);

  fireEvent.changeText(screen.getByLabelText('Name'), ' ?: ');

  expect(await screen.findByText(/^Use 1 to 120 characters/)).toBeOnTheScreen();
});

test('the camera adds one shot after another', async () => {
  app.device.queueCameraPhoto(photos.red);
  app.device.queueCameraPhoto(photos.green);

  await pressButton('From camera');
  await pressButton('Take photo');
  await screen.findByRole('button', { name: 'Move page 2' });

  expect(getPageColors(await createPdf(2))).toEqual(['red', 'green']);
});

test('an unreadable photo is named and the rest are kept', async () => {
  app.device.queuePhotos(photos.truncated, photos.green);

  await pressButton('From photos');

  expect(await screen.findByText(/“truncated.jpg” was not added/)).toBeOnTheScreen();
  await pressButton('OK');
  expect(getPageColors(await createPdf(1))).toEqual(['green']);
});

test.each([
  ['From photos', 'Allow access to your photos'],
  ['From camera', 'Allow access to the camera'],
])('%s explains a refused permission and opens the system settings', async (label, title) => {
  app.device.isPermissionGranted = false;

  await pressButton(label);
  await screen.findByText(title);
  await pressButton('Open Settings');

  await waitFor(() => expect(app.device.settingsOpenCount).toBe(1));
});

test('leaving discards the photos after a confirmation', async () => {
  await arrangePhotos(photos.red);

  await pressButton('Back');
  await pressButton('Discard');

  await screen.findByRole('button', { name: 'From photos' });
  await waitFor(() => expect(app.listStoredFiles()).toEqual([DATABASE_PATH]));
});

test('an unfinished draft is offered after process termination', async () => {
  await arrangePhotos(photos.red);

  await app.restart();
  await pressButton('Continue');

  expect(getPageColors(await createPdf(1))).toEqual(['red']);
});

test('a shot that arrives after process termination joins the draft', async () => {
  await arrangePhotos(photos.red);
  app.device.pendingPhotos = [photos.green];

  await app.restart();

  expect(getPageColors(await createPdf(2))).toEqual(['red', 'green']);
});

test('Import PDF opens a single PDF in the Viewer', async () => {
  app.device.queueFiles(formPath);

  await pressButton('Import PDF');

  expect(await screen.findByText('1 of 3')).toBeOnTheScreen();
});

test('Import PDF sorts several files by content', async () => {
  app.device.queueFiles({ path: photos.red, name: 'photo.pdf' }, { path: formPath, name: 'Form' });

  await pressButton('Import PDF');
  await screen.findByRole('button', { name: 'Rotate page 1' });
  await pressButton('Back');
  await pressButton('Discard');

  expect(await screen.findByLabelText(/^Form, 3 pages/)).toBeOnTheScreen();
});

test('Import PDF refuses a file that is no PDF and keeps nothing', async () => {
  app.device.queueFiles({ path: getFixturePath('random-bytes.docx'), name: 'Lease.pdf' });

  await pressButton('Import PDF');

  expect(await screen.findByText("This file couldn't be opened")).toBeOnTheScreen();
  await waitFor(() => expect(app.listStoredFiles()).toEqual([DATABASE_PATH]));
});

test('the empty library opens the camera', async () => {
  app.device.queueCameraPhoto(photos.red);
  await pressTab('Files');

  await pressButton('Scan with camera');

  expect(getPageColors(await createPdf(1))).toEqual(['red']);
});
