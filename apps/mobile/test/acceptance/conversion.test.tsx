import { readFileSync } from 'node:fs';
import path from 'node:path';

import { startServer } from '@paperdesk/test-support/conversionServer';
import { getFixturePath } from '@paperdesk/test-support/fixtures';
import { extractText } from '@paperdesk/test-support/poppler';
import { screen, waitFor } from '@testing-library/react-native';

import { DATABASE_PATH } from '../../src/library/paths';
import { createErrorReply, NO_REPLY, startStandInServer } from '../conversion/standInServer';
import { pressButton, pressTab } from '../support/actions';
import { renderApp } from '../support/renderApp';
import { getDocumentPath } from '../support/storedDocuments';

const LETTER_PATH = getFixturePath('letter.docx');
let standIn: Awaited<ReturnType<typeof startStandInServer>>;

beforeEach(async () => {
  standIn = await startStandInServer();
  // The app logs each failed conversion.
  jest.spyOn(console, 'warn').mockImplementation(() => undefined);
});
afterEach(() => standIn.stop());

async function pickFile(app, tileLabel = 'From Word', filePath = LETTER_PATH) {
  app.device.queueFiles(filePath);
  await pressTab('Create');
  await pressButton(tileLabel);
}

async function convertLetter(serverUrl = standIn.url) {
  const app = await renderApp({ serverUrl });
  await pickFile(app);
  await pressButton('Convert');
  return app;
}

async function startUnansweredConversion() {
  standIn.queueReply(NO_REPLY);
  const app = await convertLetter();
  await screen.findByText('Converting…');
  await waitFor(() => expect(standIn.requests).toHaveLength(1));
  return app;
}

function readDatabase(app) {
  return readFileSync(path.join(app.documentDirectory, DATABASE_PATH), 'latin1');
}

function findFirstPage() {
  return screen.findByTestId('page-image-0', {}, { timeout: 90_000 });
}

describe('with the real server', () => {
  let server: Awaited<ReturnType<typeof startServer>>;
  beforeAll(async () => void (server = await startServer()));
  afterAll(() => server.stop());

  test('acceptance check 3: a converted PDF with source "word" opens within 90 s', async () => {
    const app = await convertLetter(server.url);

    expect(await findFirstPage()).toBeOnTheScreen();
    expect(extractText(getDocumentPath(app))).toContain('Dear Sir');
    expect(readDatabase(app)).toContain('"source":"word"');
  });
});

test('acceptance check 4: offline, the message is shown and no document is created', async () => {
  const app = await renderApp({ serverUrl: standIn.url });
  app.device.isConnected = false;

  await pickFile(app, 'From Excel', getFixturePath('wide-sheet.xlsx'));

  expect(await screen.findByText('Conversion needs an internet connection')).toBeVisible();
  await pressButton('Cancel');
  await pressTab('Files');
  expect(await screen.findByText('No documents yet')).toBeVisible();
  await waitFor(() => expect(app.listStoredFiles()).toEqual([DATABASE_PATH]));
});

test('declining the notice uploads nothing and deletes the picked copy', async () => {
  const app = await renderApp({ serverUrl: standIn.url });
  await pickFile(app);
  await screen.findByText(/is sent to the Paperdesk server, and deleted there/);

  await pressButton('Cancel');

  await waitFor(() => expect(app.listStoredFiles()).toEqual([DATABASE_PATH]));
  expect(standIn.requests).toEqual([]);
});

test('a second conversion needs no notice', async () => {
  const app = await convertLetter();
  await findFirstPage();

  await pressButton('Back');
  await pickFile(app);

  await waitFor(() => expect(screen.getByRole('heading', { name: 'letter (2)' })).toBeVisible());
});

test('the wait for the server is explained, and has no full progress bar', async () => {
  await startUnansweredConversion();

  expect(screen.getByText('A long document can take a minute.')).toBeOnTheScreen();
  expect(screen.queryByRole('progressbar', { name: 'Upload' })).toBeNull();
});

test('Cancel closes the request and leaves no file', async () => {
  const app = await startUnansweredConversion();

  await pressButton('Cancel');

  await waitFor(() => expect(standIn.requests[0].isClosed).toBe(true));
  await waitFor(() => expect(app.listStoredFiles()).toEqual([DATABASE_PATH]));
});

test.each([
  ['File too large (max 25 MB)', createErrorReply(413, 'too_large')],
  ['Try again in 42 minutes.', createErrorReply(429, 'failed', { 'Retry-After': '2500' })],
  ['This network may need you to sign in', { status: 200, body: '<html></html>' }],
])('shows the failure "%s"', async (expectedText, reply) => {
  standIn.queueReply(reply);

  await convertLetter();

  expect(await screen.findByText(expectedText)).toBeVisible();
});

test('Retry converts the same file', async () => {
  standIn.queueReply(createErrorReply(500, 'failed'));
  await convertLetter();

  await pressButton('Retry');

  expect(await findFirstPage()).toBeOnTheScreen();
});

test('another file can be chosen after a protected one', async () => {
  standIn.queueReply(createErrorReply(422, 'encrypted_input'));
  const app = await convertLetter();
  await screen.findByText('Remove the password and try again');

  app.device.queueFiles({ path: LETTER_PATH, name: 'Unlocked.docx' });
  await pressButton('Choose another file');

  await waitFor(() => expect(screen.getByRole('heading', { name: 'Unlocked' })).toBeVisible());
  await waitFor(() => expect(app.listStoredFiles().join()).not.toContain('tmp/'));
});

test('a conversion that closing the app interrupted is failed and reported at the next start', async () => {
  const app = await startUnansweredConversion();

  await app.restart();

  expect(await screen.findByText('The conversion was interrupted')).toBeVisible();
  expect(readDatabase(app)).toContain('"state":"failed","errorCode":"interrupted"');
  expect(readDatabase(app)).not.toContain('letter.docx');
  expect(app.listStoredFiles()).toEqual([DATABASE_PATH]);
});
