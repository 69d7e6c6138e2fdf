import { truncateSync } from 'node:fs';

import { MAX_PDF_BYTES } from '@paperdesk/contracts';
import { expect, test, vi } from 'vitest';

import { MANIFEST_PATH, MAX_MANIFEST_BYTES, readManifest } from '../../src/library/backup/manifest';
import { importPdf } from '../../src/library/importPdf';
import { mergeDocuments } from '../../src/library/pages/derivedDocuments';
import { renameDocument } from '../../src/library/renameDocument';
import { importDocument, saveNote } from './libraryActions';
import { withStorage } from './scenario';
import { withProcess } from './simulatedProcess';

const libraryTest = test.extend({
  // eslint-disable-next-line no-empty-pattern -- Vitest reads a fixture's dependencies from this pattern.
  app: ({}, provideApp) =>
    withStorage(null, (directory) =>
      withProcess(directory, (app) => app.openLibrary().then(() => provideApp(app))),
    ),
});

/** Returns the recorded steps, each SQL statement cut to its verb and table. */
const getStepNames = (app) => app.injector.steps.map(({ name }) => name.split(' ', 3).join(' '));

async function writeSparseFile(app, relativePath: string, sizeBytes: number) {
  await app.platform.fileSystem.writeFile(relativePath, '', 'utf8');
  truncateSync(app.resolvePath(relativePath), sizeBytes);
}

libraryTest.for([
  ['a rename', renameDocument, ['INSERT INTO documents']],
  ['a saved annotation', saveNote, ['INSERT INTO annotations', 'INSERT INTO documents']],
])('%s writes only its own rows, and no file', async ([, operation, expectedWrites], { app }) => {
  for (const name of ['Lease', 'Invoice', 'Receipt']) {
    const { id } = await importDocument(app, name, { pages: ['page'] });
    await saveNote(app.library, id, 'existing');
  }
  app.injector.startRecording();

  await operation(app.library, app.getDocument('Invoice').id, 'text');

  expect(getStepNames(app)).toEqual(['BEGIN', ...expectedWrites, 'COMMIT']);
});

libraryTest('a PDF one byte past the limit is refused without being read', async ({ app }) => {
  await writeSparseFile(app, 'tmp/large.pdf', MAX_PDF_BYTES + 1);
  const engineCall = vi.spyOn(app.engine, 'call');
  app.injector.startRecording();

  const result = importPdf(app.library, { path: 'tmp/large.pdf', name: 'Large' }, {});

  await expect(result).rejects.toMatchObject({ code: 'limit_exceeded' });
  expect(getStepNames(app)).toEqual(['moveFile', 'getFileSize', 'deletePath']);
  expect(engineCall.mock.calls.map(([method]) => method)).toEqual(['closeDocument']);
});

libraryTest('a merge past the page limit is refused without reading a file', async ({ app }) => {
  const { id } = await importDocument(app, 'Long', { pages: Array(2_501).fill('page') });
  const engineCall = vi.spyOn(app.engine, 'call');

  const result = mergeDocuments(app.library, [id, id], 'Merged');

  await expect(result).rejects.toMatchObject({ code: 'limit_exceeded' });
  expect(engineCall).not.toHaveBeenCalled();
});

libraryTest('a manifest past the limit is refused without being read', async ({ app }) => {
  await writeSparseFile(app, `tmp/${MANIFEST_PATH}`, MAX_MANIFEST_BYTES + 1);
  app.injector.startRecording();

  const result = readManifest(app.platform.fileSystem, 'tmp');

  await expect(result).rejects.toMatchObject({ code: 'backup_damaged' });
  expect(getStepNames(app)).toEqual(['getFileSize']);
});
