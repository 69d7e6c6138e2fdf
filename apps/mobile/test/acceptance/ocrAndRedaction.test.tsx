import { rmSync } from 'node:fs';
import path from 'node:path';

import { getPixel } from '@paperdesk/test-support/bitmap';
import { extractText, renderWithPoppler } from '@paperdesk/test-support/poppler';
import { encryptWithQpdf } from '@paperdesk/test-support/protectedFixture';
import { SAMPLE_TEXT, writeScannedPdf, writeTextPdf } from '@paperdesk/test-support/scanFixture';
import { createTemporaryDirectory } from '@paperdesk/test-support/temporaryDirectory';
import { measureWordRecall } from '@paperdesk/test-support/wordRecall';
import { screen, waitFor } from '@testing-library/react-native';

import { pressButton, pressTab } from '../support/actions';
import { enterPassword, shareDocument } from '../support/documentActions';
import { renderApp } from '../support/renderApp';
import { typeText } from '../support/typeText';
import { dragTool, getViewportPoint, tapViewport, waitForFrames } from '../viewer/pageViewDriver';
import { pressDocument } from '../viewer/viewerActions';

const PASSWORD = 'abcd1234';
const PAGE_WIDTH_POINTS = 360;
/** In display points. */
const SURNAME_CENTER = [205, 38];
const inputDirectory = createTemporaryDirectory();
const [textPath, protectedPath, scanPath, longScanPath] = ['text', 'protected', 'scan', 'long'].map(
  (name) => path.join(inputDirectory, `${name}.pdf`),
);

beforeAll(async () => {
  await writeTextPdf(textPath, [SAMPLE_TEXT, 'House rules', 'Signed by Okafor']);
  await writeScannedPdf(textPath, scanPath);
  await writeScannedPdf(textPath, longScanPath, { pageCount: 50 });
  encryptWithQpdf(textPath, protectedPath, PASSWORD);
});
afterAll(() => rmSync(inputDirectory, { recursive: true }));

async function openToolOffline(toolName, sourcePath, password?) {
  const app = await renderApp({ documents: [{ sourcePath, name: 'Okafor lease', password }] });
  app.device.isConnected = false;
  await pressTab('Tools');
  await pressButton(toolName);
  await pressDocument('Okafor lease');
  return app;
}

async function markSurname() {
  await screen.findByTestId('page-0');
  await waitForFrames();
  const corners = [
    [178, 28],
    [234, 50],
  ];
  await dragTool(corners.map((point) => getViewportPoint(0, point, PAGE_WIDTH_POINTS)));
  await screen.findByText(/^1 area marked/);
}

async function markMatches(query) {
  await pressButton('Find');
  await typeText('Name, number or phrase', query);
  await pressButton('Mark all matches');
}

async function saveRedactedCopy() {
  await pressButton('Save redacted copy');
  await screen.findByText(/The original, “Okafor lease”, still has everything you marked/);
  await pressButton('OK');
  await screen.findByRole('heading', { name: 'lease (redacted)' });
}

test('Make searchable adds text that another reader extracts from the shared file', async () => {
  const app = await openToolOffline('Make searchable', scanPath);
  expect(await screen.findByRole('radio', { name: 'English' })).toBeChecked();

  await pressButton('Recognize text');

  await screen.findByText('Text recognized on 1 page');
  expect(measureWordRecall(SAMPLE_TEXT, extractText(await shareDocument(app)))).toBe(100);
});

test('cancelling Make searchable changes nothing', async () => {
  const app = await openToolOffline('Make searchable', longScanPath);
  const storedFiles = app.listStoredFiles();
  await pressButton('Recognize text');
  await screen.findByText(/^\d+ of 50$/);

  await pressButton('Cancel');

  await waitFor(() => expect(screen.queryByText('Reading pages…')).toBeNull());
  expect(app.listStoredFiles()).toEqual(storedFiles);
});

test('Make searchable leaves a document that has text unchanged', async () => {
  const app = await openToolOffline('Make searchable', textPath);
  const storedFiles = app.listStoredFiles();

  await pressButton('Recognize text');

  await screen.findByText('Already searchable');
  expect(app.listStoredFiles()).toEqual(storedFiles);
});

test('a drawn box is black and has no text in the shared copy', async () => {
  const app = await openToolOffline('Redact', textPath);
  await markSurname();

  await saveRedactedCopy();

  const sharedPath = await shareDocument(app);
  expect(extractText(sharedPath, { pageIndex: 0 })).toContain(SAMPLE_TEXT.replace(' Okafor', ''));
  expect(getPixel(renderWithPoppler(sharedPath), ...SURNAME_CENTER)).toEqual([0, 0, 0]);
});

test('all matches of a search are redacted, and the copy keeps the password', async () => {
  const app = await openToolOffline('Redact', protectedPath, PASSWORD);
  await enterPassword(PASSWORD);
  await markMatches('okafor');
  await screen.findByText('Marked 2 areas on 2 pages');

  await saveRedactedCopy();

  const sharedPath = await shareDocument(app);
  expect(() => extractText(sharedPath)).toThrow('Incorrect password');
  const text = extractText(sharedPath, { password: PASSWORD });
  expect(text.match(/Okafor|Margaret|House|Signed/g)).toEqual(['Margaret', 'House', 'Signed']);
});

test.each([
  ['Undo', () => pressButton('Undo')],
  [
    'a tap and Unmark',
    async () => {
      await tapViewport(getViewportPoint(0, SURNAME_CENTER, PAGE_WIDTH_POINTS));
      await pressButton('Unmark');
    },
  ],
  [
    'the list of marks',
    async () => {
      await pressButton('Review');
      await pressButton('Unmark Box 1');
    },
  ],
])('a mark is removed by %s', async (_description, removeMark) => {
  await openToolOffline('Redact', textPath);
  await markSurname();

  await removeMark();

  expect(
    await screen.findByRole('button', { name: 'Save redacted copy', disabled: true }),
  ).toBeVisible();
});

test('a search in a scan says that its pages have no text', async () => {
  await openToolOffline('Redact', scanPath);

  await markMatches('okafor');

  expect(await screen.findByText(/^No matches\. 1 page had no text to search/)).toBeVisible();
});
