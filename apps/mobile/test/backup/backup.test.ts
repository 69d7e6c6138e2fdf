import { mkdirSync, readdirSync, readFileSync, renameSync, rmSync, truncateSync } from 'node:fs';
import path from 'node:path';

import { expect, test, vi } from 'vitest';

import { exportBackup } from '../../src/library/backup/exportBackup';
import { MANIFEST_PATH } from '../../src/library/backup/manifest';
import { restoreBackup } from '../../src/library/backup/restoreBackup';
import { renameDocument } from '../../src/library/renameDocument';
import { getSettings, updateSettings } from '../../src/library/settings';
import { addSignature, signFirstPage } from '../durability/libraryActions';
import { setUpTestLibrary } from '../library/testLibrary';
import { addRawEntry, editBytes, editEntries, editManifest } from './archiveEditing';

const context = setUpTestLibrary();

/** Returns the absolute path of the saved archive. */
async function saveArchive() {
  await exportBackup(context.library);
  return context.device.savedFiles.at(-1).absolutePath;
}

async function restoreArchive(archivePath: string, options?) {
  const [{ uri }] = await context.device.createPickedFiles([archivePath]);
  return restoreBackup(context.library, uri, options);
}

const resetLibrary = () =>
  context.restart(() => rmSync(context.resolvePath('library'), { recursive: true }));
const getNames = () => context.library.store.getRows('documents').map(({ name }) => name);

/** Returns what the user sees, without the ids and paths that belong to one phone. */
function readContent() {
  const { store } = context.library;
  const readBytes = (filePath) => filePath && readFileSync(context.resolvePath(filePath), 'base64');
  return {
    documents: store.getRows('documents').map((document) => ({
      ...document,
      restoredFile: null,
      filePath: readBytes(document.filePath),
      thumbnailPath: readBytes(document.thumbnailPath),
      notes: store
        .getDocumentRows('annotations', document.id)
        .map(({ text, rect }) => [text, rect]),
    })),
    signatures: store.getRows('signatures').map((row) => [row.svgPath, readBytes(row.pngPath)]),
  };
}

test('a restore on another phone reproduces documents, annotations and signatures', async () => {
  const { id } = await context.addDocument({ name: 'Café 😀.docx.pdf' });
  await context.addAnnotation(id, { type: 'note', text: 'Rent "due"' });
  await context.addProtectedDocument();
  await addSignature(context.library);
  const expectedContent = readContent();
  const archivePath = await saveArchive();
  await resetLibrary();

  await restoreArchive(archivePath);

  expect(readContent()).toEqual(expectedContent);
});

test('the PDFs are at the root of the archive, under distinct forms of their names', async () => {
  for (const name of ['Lease', '.lease', 'paperdesk']) await context.addDocument({ name });
  let entryNames;

  await editEntries((directory) => (entryNames = readdirSync(directory)))(await saveArchive());

  expect(entryNames.sort()).toEqual(['Lease.pdf', 'lease (2).pdf', 'paperdesk', 'paperdesk.pdf']);
});

test('a restore applies only the settings that are at their default', async () => {
  const backupValues = { jpgQuality: 60, crashReports: false, hasAcceptedUploadNotice: true };
  await updateSettings(context.library, backupValues);
  const archivePath = await saveArchive();
  await resetLibrary();
  await updateSettings(context.library, { jpgQuality: 95 });
  const expectedSettings = { ...getSettings(context.library), crashReports: false };

  await restoreArchive(archivePath);

  expect(getSettings(context.library)).toEqual(expectedSettings);
});

test('the archive does not contain the install id', async () => {
  const archiveBytes = readFileSync(await saveArchive(), 'latin1');

  expect(archiveBytes).not.toContain(getSettings(context.library).installId);
});

test.each([
  ['on the same phone', async () => {}],
  ['after a rename', (_archivePath, id) => renameDocument(context.library, id, 'Flat')],
  ['for the second time', (archivePath) => resetLibrary().then(() => restoreArchive(archivePath))],
  [
    'for the second time after a conflict',
    (archivePath, id) => signFirstPage(context.library, id).then(() => restoreArchive(archivePath)),
  ],
])('a restore %s changes nothing', async (_, prepareLibrary) => {
  const { id } = await context.addDocument();
  await context.addAnnotation(id);
  await addSignature(context.library);
  const archivePath = await saveArchive();
  await prepareLibrary(archivePath, id);
  const expectedState = context.getState();

  await restoreArchive(archivePath);

  expect(context.getState()).toEqual(expectedState);
});

test('a document is recognized after it has passed through a second backup', async () => {
  await context.addDocument();
  const firstArchivePath = await saveArchive();
  await resetLibrary().then(() => restoreArchive(firstArchivePath));
  const secondArchivePath = await saveArchive();
  await resetLibrary().then(() => restoreArchive(secondArchivePath));

  await restoreArchive(firstArchivePath);

  expect(getNames()).toEqual(['Lease']);
});

test.each([
  ['signed', ({ id }) => signFirstPage(context.library, id)],
  ['annotated', ({ id }) => context.addAnnotation(id)],
  ['truncated', ({ filePath }) => truncateSync(context.resolvePath(filePath), 10)],
])('a document that was %s since the backup is kept twice', async (_, changeDocument) => {
  const document = await context.addDocument();
  const archivePath = await saveArchive();
  await changeDocument(document);
  const [expectedDocument] = readContent().documents;

  const result = await restoreArchive(archivePath);

  expect(result).toMatchObject({ addedDocumentCount: 1, conflictCount: 1 });
  expect(readContent().documents).toMatchObject([
    expectedDocument,
    { name: 'Lease (2)', notes: [] },
  ]);
});

test('signatures past the limit are counted and not added', async () => {
  for (const width of [1, 2, 3]) await addSignature(context.library, `M0 0H${width}`);
  const archivePath = await saveArchive();
  await resetLibrary();
  for (const width of [3, 4, 5, 6]) await addSignature(context.library, `M0 0H${width}`);

  const result = await restoreArchive(archivePath);

  expect(result).toMatchObject({ addedSignatureCount: 1, excessSignatureCount: 1 });
  expect(context.listFiles()).toHaveLength(5);
});

function encloseEntries(directory: string) {
  const entryNames = readdirSync(directory);
  mkdirSync(path.join(directory, 'Backup'));
  for (const name of entryNames)
    renameSync(path.join(directory, name), path.join(directory, 'Backup', name));
}

test.each([
  [
    'decomposed file names',
    (root) => renameSync(`${root}/Caf\u00E9.pdf`, `${root}/Cafe\u0301.pdf`),
  ],
  ['an enclosing directory', encloseEntries],
])('an archive with %s is restored', async (_, editDirectory) => {
  await context.addDocument({ name: 'Caf\u00E9' });
  const archivePath = await saveArchive();
  await editEntries(editDirectory)(archivePath);
  await resetLibrary();

  await restoreArchive(archivePath);

  expect(getNames()).toEqual(['Caf\u00E9']);
});

const editLastEntry = (fields) =>
  editManifest(({ documents }) => Object.assign(documents.at(-1), fields));

test.each([
  ['is truncated', editBytes((bytes) => bytes.slice(0, -100))],
  ['is empty', editBytes(() => '')],
  ['has a changed byte', editBytes((bytes) => bytes.replace('%PDF', '%PDX'))],
  ['has an entry outside its root', addRawEntry('../../library/added.pdf')],
  ['has no manifest', editEntries((root) => rmSync(`${root}/${MANIFEST_PATH}`))],
  ['has a truncated manifest', editEntries((root) => truncateSync(`${root}/${MANIFEST_PATH}`, 30))],
  ['lacks a PDF', editEntries((root) => rmSync(`${root}/Lease.pdf`))],
  ['has a short PDF', editEntries((root) => truncateSync(`${root}/Lease.pdf`, 30))],
  ['lists a PDF twice', editLastEntry({ fileName: 'Invoice.pdf' })],
  ['lists a PDF outside its root', editLastEntry({ fileName: '../../library/library.db' })],
  [
    'lists an image outside its root',
    editLastEntry({ thumbnailName: '../../../library/library.db' }),
  ],
  ['has a thumbnail of a protected document', editLastEntry({ isProtected: true })],
  ['is newer', editManifest((manifest) => manifest.formatVersion++), 'backup_too_new'],
])('an archive that %s changes nothing', async (_, editArchive, code = 'backup_damaged') => {
  for (const name of ['Invoice', 'Lease']) await context.addDocument({ name });
  const archivePath = await saveArchive();
  await editArchive(archivePath);
  await resetLibrary();
  const expectedState = context.getState();

  await expect(restoreArchive(archivePath)).rejects.toMatchObject({ code });

  expect(context.getState()).toEqual(expectedState);
});

test('a backup names a document whose file is missing, and keeps the others', async () => {
  await context.addDocument({ name: 'Invoice' });
  rmSync(context.resolvePath((await context.addDocument()).filePath));

  const result = await exportBackup(context.library);

  expect(result).toEqual({ documentCount: 1, omittedNames: ['Lease'] });
});

const OPERATIONS = [
  ['a backup', (_archivePath, options) => exportBackup(context.library, options)],
  ['a restore', restoreArchive],
];

test.each(OPERATIONS)(
  '%s without enough space stops before it copies a PDF',
  async (_, runOperation) => {
    await context.addDocument();
    const archivePath = await saveArchive();
    vi.spyOn(context.platform.fileSystem, 'getFreeBytes').mockResolvedValue(1_000);
    const onProgress = vi.fn();

    await expect(runOperation(archivePath, { onProgress })).rejects.toMatchObject({
      code: 'storage_full',
    });

    expect(onProgress).not.toHaveBeenCalled();
  },
);

test.each(OPERATIONS)('%s that is cancelled leaves nothing behind', async (_, runOperation) => {
  const { id } = await context.addDocument();
  const archivePath = await saveArchive();
  await context.addAnnotation(id);
  const expectedState = context.getState();
  const controller = new AbortController();
  const options = { signal: controller.signal, onProgress: () => controller.abort() };

  await expect(runOperation(archivePath, options)).rejects.toMatchObject({ code: 'cancelled' });

  expect(context.getState()).toEqual(expectedState);
});
