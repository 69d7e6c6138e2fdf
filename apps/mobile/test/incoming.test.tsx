import { rmSync } from 'node:fs';

import { getFixturePath } from '@paperdesk/test-support/fixtures';
import { screen, waitFor } from '@testing-library/react-native';

import { updateSettings } from '../src/library/settings';
import { createErrorReply, startStandInServer } from './conversion/standInServer';
import { writeSamplePhotos } from './images/samplePhotos';
import { pressButton } from './support/actions';
import { renderApp } from './support/renderApp';
import { typeText } from './support/typeText';

const LEASE = { path: getFixturePath('one-page.pdf'), name: 'Lease.pdf' };
const FORM = { path: getFixturePath('linked-form-a.pdf'), name: 'Form' };
const LETTER_PATH = getFixturePath('letter.docx');

const findViewer = (name) => screen.findByRole('heading', { name });
const listTemporaryFiles = (app) => app.listStoredFiles().filter((path) => path.startsWith('tmp/'));

test('a PDF that starts the app opens in the Viewer, and is imported once', async () => {
  const app = await renderApp({ incomingFiles: [LEASE] });
  await findViewer('Lease');

  await app.restart();

  expect(await screen.findAllByLabelText(/^Lease.*, 1 page/)).toHaveLength(1);
});

test('a PDF that arrives during an import opens after it', async () => {
  const app = await renderApp();
  const { takeFiles } = app.platform.inbox;
  jest.spyOn(app.platform.inbox, 'takeFiles').mockImplementationOnce(async () => {
    const files = await takeFiles();
    await app.device.deliverFiles(FORM);
    return files;
  });

  await app.device.deliverFiles(LEASE);

  await findViewer('Form');
  await pressButton('Back');
  expect(await screen.findByLabelText(/^Lease, /)).toBeVisible();
});

test('a PDF that arrives under a sheet opens after the sheet has closed', async () => {
  const app = await renderApp({ incomingFiles: [LEASE] });
  await pressButton('More actions');
  await pressButton('Rename');
  await typeText('Name', 'Tenancy');

  await app.device.deliverFiles(FORM);

  await app.waitUntilIdle();
  expect(screen.queryAllByText('Form', { includeHiddenElements: true })).toEqual([]);
  await pressButton('Save');
  await findViewer('Form');
});

test('several PDFs are listed in Files', async () => {
  const app = await renderApp();

  await app.device.deliverFiles(LEASE, FORM);

  await screen.findByText('2 PDFs imported');
  expect(await screen.findAllByLabelText(/^(Lease|Form), /)).toHaveLength(2);
});

test('images open in Image Arrange', async () => {
  const photos = await writeSamplePhotos();
  const app = await renderApp();

  await app.device.deliverFiles(photos.red, photos.green);

  rmSync(photos.directory, { recursive: true });
  expect(await screen.findByRole('button', { name: 'Rotate page 2' })).toBeVisible();
});

test('a damaged file is named in a message and leaves no copy', async () => {
  const app = await renderApp();

  await app.device.deliverFiles({ path: getFixturePath('random-bytes.docx'), name: 'Bill.pdf' });

  expect(await screen.findByText(/“Bill.pdf” was not added/)).toBeOnTheScreen();
  await waitFor(() => expect(listTemporaryFiles(app)).toEqual([]));
});

describe('an Office file', () => {
  const seed = ({ library }) => updateSettings(library, { hasAcceptedUploadNotice: true });
  let server;
  beforeEach(async () => void (server = await startStandInServer()));
  afterEach(() => server.stop());

  test.each([
    ['Letter.DOCX', 'application/octet-stream', 'Word to PDF'],
    ['attachment', 'application/vnd.ms-excel', 'Excel to PDF'],
  ])('named %s of type %s opens %s', async (name, mimeType, expectedTitle) => {
    await renderApp({ incomingFiles: [{ path: LETTER_PATH, name, mimeType }] });

    expect(await screen.findByRole('heading', { name: expectedTitle })).toBeVisible();
  });

  test('is converted after a confirmation', async () => {
    await renderApp({ seed, serverUrl: server.url, incomingFiles: [LETTER_PATH] });

    await pressButton('Convert');

    await waitFor(() => expect(screen.getByRole('heading', { name: 'letter' })).toBeVisible());
  });

  test('is neither uploaded nor kept if the user cancels', async () => {
    const app = await renderApp({ seed, serverUrl: server.url, incomingFiles: [LETTER_PATH] });
    await screen.findByText('Convert to PDF?');

    await pressButton('Cancel');

    await waitFor(() => expect(listTemporaryFiles(app)).toEqual([]));
    expect(server.requests).toEqual([]);
  });

  test('is converted together with another one', async () => {
    const attachment = { path: LETTER_PATH, name: 'attachment', mimeType: 'application/msword' };
    await renderApp({ serverUrl: server.url, incomingFiles: [LETTER_PATH, attachment] });

    await pressButton('Convert');

    expect(await screen.findAllByLabelText(/^(letter|attachment), 1 page/)).toHaveLength(2);
  });

  test('that fails to convert is reported with its error code and job kind', async () => {
    server.queueReply(createErrorReply(500, 'failed'));
    const app = await renderApp({ serverUrl: server.url, incomingFiles: [LETTER_PATH] });

    await pressButton('Convert');

    await waitFor(() =>
      expect(app.device.crashReports).toMatchObject([
        { errorCode: 'conversion_failed', jobKind: 'word' },
      ]),
    );
  });
});
