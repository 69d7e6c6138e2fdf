import { readFileSync, rmSync } from 'node:fs';

import { getFixturePath } from '@paperdesk/test-support/fixtures';
import { renderWithPoppler } from '@paperdesk/test-support/poppler';
import { getColorName } from '@paperdesk/test-support/testImages';
import { screen } from '@testing-library/react-native';

import { startStandInServer } from '../conversion/standInServer';
import { writeSamplePhotos } from '../images/samplePhotos';
import {
  describeNewDocuments,
  fourPages,
  lockedSample,
  openPageTool,
  threePages,
  toggleCheckBoxes,
  twoPages,
} from '../pages/pageScreens';
import { pressButton, pressTab } from '../support/actions';
import { shareDocument } from '../support/documentActions';
import { renderApp } from '../support/renderApp';
import { listDocumentPaths } from '../support/storedDocuments';
import { typeText } from '../support/typeText';
import { openTool } from '../tools/toolActions';
import { findPageIndicator } from '../viewer/viewerActions';

async function chooseFiles(...documents) {
  const app = await openPageTool('Merge', ...documents);
  await toggleCheckBoxes(...documents.map(({ name }) => new RegExp(`^${name},`)));
  await pressButton(/^Add \d file/);
  return app;
}

test('acceptance check 7: files of 2 and 3 pages give a 5-page document and stay unchanged', async () => {
  const initialPaths = listDocumentPaths(await chooseFiles(twoPages, threePages));
  const readOriginals = () => initialPaths.map((pdfPath) => readFileSync(pdfPath, 'latin1'));
  const originals = readOriginals();

  await pressButton('Merge');
  await findPageIndicator(1);
  await pressButton('Back');
  await pressTab('Files');

  for (const label of [/^Two \(merged\), 5 pages/, /^Two, 2 pages/, /^Three, 3 pages/]) {
    expect(await screen.findByLabelText(label)).toBeOnTheScreen();
  }
  expect(describeNewDocuments()).toEqual(['A1 A2 B1 B2 B3']);
  expect(readOriginals()).toEqual(originals);
});

test('uses the order of the list and the typed name', async () => {
  await chooseFiles(twoPages, threePages);
  await pressButton('Move or remove Three');
  await pressButton('Move earlier');
  await typeText('Name', 'Application');

  await pressButton('Merge');

  await screen.findByRole('heading', { name: 'Application' });
  expect(describeNewDocuments()).toEqual(['B1 B2 B3 A1 A2']);
});

test('adds the readable files from outside the library to the selected ones', async () => {
  const app = await openPageTool('Merge', twoPages);
  await toggleCheckBoxes(/^Two,/);
  const damagedFile = { path: getFixturePath('random-bytes.docx'), name: 'Bill.pdf' };
  app.device.queueFiles(threePages.sourcePath, damagedFile, fourPages.sourcePath);

  await pressButton('Import');
  await pressButton('OK');

  expect(await screen.findByText(/^3 files, 9 pages/)).toBeOnTheScreen();
});

test('Back asks before it discards the chosen files', async () => {
  await chooseFiles(twoPages, threePages);
  await screen.findByText(/^2 files, 5 pages/);

  await pressButton('Back');

  expect(await screen.findByText('Discard this merge?')).toBeOnTheScreen();
});

test('needs at least 2 files', async () => {
  await chooseFiles(twoPages);

  await screen.findByText('Add at least one more file.');
  expect(screen.getByRole('button', { name: 'Merge' })).toBeDisabled();
});

test('refuses a protected file and offers Remove password', async () => {
  await chooseFiles(twoPages, lockedSample);

  await pressButton('Merge');

  expect(await screen.findByText('Unlock the file first')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Remove password' })).toBeEnabled();
});

test('shows progress while the engine checks the files', async () => {
  const { platform } = await chooseFiles(twoPages, threePages);
  jest.spyOn(platform.engineTransport, 'sendMessage').mockImplementation(() => {});

  await pressButton('Merge');

  expect(await screen.findByText('Merging…')).toBeVisible();
});

describe('with files that are not PDFs', () => {
  const officePaths = ['letter.docx', 'wide-sheet.xlsx'].map((name) => getFixturePath(name));
  let app;
  let photos;
  let server;

  beforeAll(async () => void (photos = await writeSamplePhotos()));
  afterAll(() => rmSync(photos.directory, { recursive: true }));
  beforeEach(async () => {
    server = await startStandInServer();
    app = await renderApp({ serverUrl: server.url });
    await openTool('Merge');
  });
  afterEach(() => server.stop());

  async function importFiles(...filePaths) {
    app.device.queueFiles(...filePaths);
    await pressButton('Import files');
  }

  test('merges Word and Excel files with photos, by labelled buttons alone', async () => {
    await importFiles(...officePaths);
    await pressButton('Convert');
    app.device.queuePhotos(photos.red, photos.green, photos.blue);
    await pressButton('Add photos');
    await screen.findByText(/^3 files, 5 pages/);

    await pressButton('Merge');

    const pdfPath = await shareDocument(app);
    expect(
      [2, 3, 4].map((pageIndex) => getColorName(renderWithPoppler(pdfPath, { pageIndex }))),
    ).toEqual(['red', 'green', 'blue']);
  });

  test('a declined conversion uploads nothing and keeps the other files', async () => {
    await importFiles(...officePaths, twoPages.sourcePath, photos.red);

    await screen.findByText('Convert to PDF?');
    await pressButton('Cancel');

    expect(await screen.findByText(/^2 files, 3 pages/)).toBeVisible();
    expect(server.requests).toEqual([]);
  });

  test('failed conversions are named with their cause', async () => {
    app.device.isConnected = false;
    await importFiles(...officePaths);

    await pressButton('Convert');

    expect(
      await screen.findByText(/“wide-sheet.xlsx” were not added. Conversion needs an internet/),
    ).toBeOnTheScreen();
  });
});
