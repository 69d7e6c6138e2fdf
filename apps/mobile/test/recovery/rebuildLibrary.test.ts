import { readFileSync, rmSync, statSync, truncateSync, writeFileSync } from 'node:fs';

import { expect, test } from 'vitest';

import { duplicateDocument } from '../../src/library/duplicateDocument';
import { unlockDocument } from '../../src/library/locking';
import { DATABASE_PATH, RETAINED_DATABASE_DIRECTORY } from '../../src/library/paths';
import { protectDocument } from '../../src/library/protection/documentProtection';
import { rebuildLibrary } from '../../src/library/recovery/rebuildLibrary';
import { getSettings } from '../../src/library/settings';
import { addSignature, signFirstPage } from '../durability/libraryActions';
import { PASSWORD, setUpTestLibrary } from '../library/testLibrary';

const DATABASE_PAGE_BYTES = 4096;
const RETAINED_PATH = `${RETAINED_DATABASE_DIRECTORY}/1.db`;
const context = setUpTestLibrary();
const databasePath = context.resolvePath(DATABASE_PATH);

const getDocuments = () => context.library.store.getRows('documents');
const readBytes = ({ filePath }) => readFileSync(context.resolvePath(filePath), 'base64');
const overwriteDatabase = () => writeFileSync(databasePath, 'x'.repeat(9000));

function rebuildAfter(damageStorage?: () => void) {
  return context.restart(() => {
    damageStorage?.();
    return rebuildLibrary(context.platform, context.engine);
  });
}

test.each([
  ['overwritten', overwriteDatabase],
  ['missing', () => rmSync(databasePath)],
  ['empty', () => truncateSync(databasePath)],
])('a rebuild with the database %s lists every PDF unchanged', async (_, damageStorage) => {
  await signFirstPage(context.library, (await context.addDocument()).id);
  await context.addProtectedDocument();
  const { documents, versions } = context.getState();
  const expectedFiles = [...documents, ...versions].map(readBytes).sort();

  await rebuildAfter(damageStorage);

  expect(getDocuments().map(readBytes).sort()).toEqual(expectedFiles);
});

test('a rebuild of a newer database keeps its valid rows and retains its bytes', async () => {
  const { id } = await context.addDocument();
  await context.addAnnotation(id);
  await signFirstPage(context.library, id);
  await addSignature(context.library);
  await context.library.database.executeSql('PRAGMA user_version = 2');
  const { files, ...expectedRows } = context.getState();
  const expectedBytes = readBytes({ filePath: DATABASE_PATH });

  await rebuildAfter();

  expect(context.getState()).toEqual({ ...expectedRows, files: [...files, RETAINED_PATH].sort() });
  expect(readBytes({ filePath: RETAINED_PATH })).toBe(expectedBytes);
});

function overwritePageContaining(text: string) {
  const bytes = readFileSync(databasePath);
  const offset = Math.floor(bytes.indexOf(text) / DATABASE_PAGE_BYTES) * DATABASE_PAGE_BYTES;
  writeFileSync(databasePath, bytes.fill(0xff, offset, offset + DATABASE_PAGE_BYTES));
}

test.each([
  ['an overwritten page', () => overwritePageContaining('Lease (20)')],
  [
    'no last page',
    () => truncateSync(databasePath, statSync(databasePath).size - DATABASE_PAGE_BYTES),
  ],
])('a database with %s keeps the names on its other pages', async (_, damageStorage) => {
  const { id } = await context.addDocument();
  while (getDocuments().length < 40) await duplicateDocument(context.library, id);

  await rebuildAfter(damageStorage);

  const namedDocuments = getDocuments().filter(({ name }) => name.startsWith('Lease'));
  expect(getDocuments()).toHaveLength(40);
  expect(namedDocuments.length).toBeGreaterThanOrEqual(29);
});

test('a recovered protected document gets its page count when it is unlocked', async () => {
  await context.addProtectedDocument();
  await rebuildAfter(overwriteDatabase);

  await unlockDocument(context.library, getDocuments()[0].id, PASSWORD);

  expect(getDocuments()).toMatchObject([{ isProtected: true, pageCount: 3, thumbnailPath: null }]);
  expect(getDocuments()[0]).not.toHaveProperty('isPageCountUnknown');
});

test('a rebuild lists a PDF that does not open', async () => {
  const filePath = 'library/documents/damaged.pdf';
  await context.platform.fileSystem.writeFile(filePath, '%PDF-1.7', 'utf8');

  await rebuildAfter(overwriteDatabase);

  expect(getDocuments()).toMatchObject([{ filePath, sizeBytes: 8, isPageCountUnknown: true }]);
});

test('a rebuild that loses the settings turns crash reports off', async () => {
  await rebuildAfter(overwriteDatabase);

  expect(getSettings(context.library).crashReports).toBe(false);
});

test('protection leaves no annotation text in a retained database', async () => {
  const { id } = await context.addDocument();
  await context.addAnnotation(id, { type: 'note', text: 'Salary' });
  await context.library.database.executeSql('PRAGMA user_version = 2');
  await rebuildAfter();

  await protectDocument(context.library, id, PASSWORD);

  expect(context.findFilesContaining('Salary')).toEqual([]);
});
