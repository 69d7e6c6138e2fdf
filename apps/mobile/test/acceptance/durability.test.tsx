import { rmSync, truncateSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { getFixturePath } from '@paperdesk/test-support/fixtures';
import { screen, waitFor } from '@testing-library/react-native';

import { DATABASE_PATH } from '../../src/library/paths';
import { addSignature, signFirstPage } from '../durability/libraryActions';
import { pressButton } from '../support/actions';
import { renderApp } from '../support/renderApp';

const LEASE = { sourcePath: getFixturePath('one-page.pdf'), name: 'Lease' };

const signLease = ({ library }) => signFirstPage(library, library.store.getRows('documents')[0].id);

const listFilesIn = (app, directory) =>
  app.listStoredFiles().filter((filePath) => filePath.startsWith(`${directory}/`));

async function rebuildOverwrittenDatabase(app) {
  writeFileSync(path.join(app.documentDirectory, DATABASE_PATH), 'x'.repeat(9000));
  await app.restart();
  await pressButton('Rebuild file list');
  await pressButton('Rebuild');
  await pressButton('OK');
}

test('restoring an earlier version adds a document beside the signed one', async () => {
  await renderApp({ documents: [LEASE], seed: signLease });
  await pressButton('More actions for Lease');
  await pressButton('Earlier versions');

  await pressButton('Restore: Before signing');

  await screen.findByRole('heading', { name: 'Lease (earlier version)' });
  await pressButton('Back');
  expect(await screen.findAllByRole('button', { name: /^More actions for Lease/ })).toHaveLength(2);
});

test('Settings shows the size of the earlier versions and clears them', async () => {
  const app = await renderApp({ documents: [LEASE], seed: signLease });
  await pressButton('Settings');
  await screen.findByText('1 earlier version · 1 KB');

  await pressButton('Clear earlier versions');
  await pressButton('Clear');

  expect(await screen.findByText('No earlier versions')).toBeVisible();
  expect(listFilesIn(app, 'versions')).toEqual([]);
});

test('a backup says what is encrypted, and is restored on a new phone', async () => {
  const app = await renderApp({ documents: [LEASE], seed: ({ library }) => addSignature(library) });
  await pressButton('Settings');
  await pressButton('Make a backup');
  await screen.findByText(/Only protected documents are encrypted/);
  await pressButton('Back up');
  await screen.findByText('Backup saved');
  rmSync(path.join(app.documentDirectory, 'library'), { recursive: true });
  await app.restart();
  app.device.queueFiles(app.device.savedFiles[0].absolutePath);

  await pressButton('Settings');
  await pressButton('Restore from a backup');

  expect(await screen.findByText('Added 1 document and 1 signature.')).toBeVisible();
});

test('a file that is no backup is explained', async () => {
  const app = await renderApp();
  app.device.queueFiles(getFixturePath('letter.docx'));
  await pressButton('Settings');

  await pressButton('Restore from a backup');

  expect(await screen.findByText("This backup couldn't be read")).toBeVisible();
});

test('a backup without enough space says how much to free', async () => {
  const app = await renderApp();
  jest.spyOn(app.platform.fileSystem, 'getFreeBytes').mockResolvedValue(5_000_000);
  await pressButton('Settings');

  await pressButton('Make a backup');
  await pressButton('Back up');

  expect(await screen.findByText(/Free up about 15 MB/)).toBeVisible();
});

test('an unreadable file list is rebuilt from the PDFs', async () => {
  const app = await renderApp({ documents: [LEASE] });

  await rebuildOverwrittenDatabase(app);

  expect(await screen.findByText('Recovered document 1')).toBeVisible();
});

test('Settings deletes the file list that a rebuild set aside', async () => {
  const app = await renderApp();
  await rebuildOverwrittenDatabase(app);
  await pressButton('Settings');

  await pressButton('Delete old file list');
  await pressButton('Delete');

  await waitFor(() => expect(listFilesIn(app, 'library')).toEqual([DATABASE_PATH]));
});

test('the user is told of an edit that a power loss undid', async () => {
  const app = await renderApp({ documents: [LEASE], seed: signLease });
  truncateSync(path.join(app.documentDirectory, ...listFilesIn(app, 'library/documents')));

  await app.restart();

  expect(await screen.findByText(/previous version of “Lease”/)).toBeVisible();
});
