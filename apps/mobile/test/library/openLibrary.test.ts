import { existsSync, readFileSync, rmSync, truncateSync, writeFileSync } from 'node:fs';

import { expect, test, vi } from 'vitest';

import { saveDraft } from '../../src/library/drafts';
import { openLibrary } from '../../src/library/openLibrary';
import { DATABASE_PATH, DIRECTORIES } from '../../src/library/paths';
import { getSettings, updateSettings } from '../../src/library/settings';
import { setUpTestLibrary } from './testLibrary';

const context = setUpTestLibrary();
const databasePath = context.resolvePath(DATABASE_PATH);
const PAGE_SIZE = 4096;

async function executeSql(sql: string) {
  const database = await context.platform.openDatabase(DATABASE_PATH);
  await database.executeSql(sql);
  await database.close();
}

/** Sets the cell count of the documents table's root page to 0. A SELECT still succeeds. */
function hideDocumentRows() {
  const bytes = readFileSync(databasePath);
  bytes.writeUInt16BE(0, PAGE_SIZE + 3);
  writeFileSync(databasePath, bytes);
}

function readStorage() {
  const database = existsSync(databasePath) ? readFileSync(databasePath, 'base64') : null;
  return { database, files: context.listFiles() };
}

test.each([
  ['US', 'Letter'],
  ['MX', 'Letter'],
  ['DE', 'A4'],
  [null, 'A4'],
])('the first default page size in region %s is %s', async (regionCode, expectedPageSize) => {
  context.platform.getLocale = () => ({ languageTag: 'en', regionCode });

  await context.restart(() => rmSync(databasePath));

  expect(getSettings(context.library).defaultPageSize).toBe(expectedPageSize);
});

test('rows and files survive a restart', async () => {
  const document = await context.addDocument({ name: '\uFFFD{"a"} Café 😀' });
  await context.addProtectedDocument();
  await context.addAnnotation(document.id, { type: 'note', text: "\uFFFD\u0000'); --\ud83d" });
  await context.platform.fileSystem.writeFile('drafts/photo.jpg', 'photo', 'utf8');
  await saveDraft(context.library, { kind: 'images', documentId: null }, {}, ['drafts/photo.jpg']);
  await updateSettings(context.library, { crashReports: false, hasAcceptedUploadNotice: true });
  const expectedState = context.getState();

  await context.restart();

  expect(context.getState()).toEqual(expectedState);
});

test.each(Object.values(DIRECTORIES))(
  'a start deletes an unreferenced file in %s',
  async (name) => {
    const { filePath, thumbnailPath } = await context.addDocument();
    await context.platform.fileSystem.writeFile(`${name}/orphan.pdf`, 'partial', 'utf8');

    await context.restart();

    expect(context.listFiles()).toEqual([filePath, thumbnailPath]);
  },
);

test('a start drops a draft whose photos a system backup left out', async () => {
  await saveDraft(context.library, { kind: 'images', documentId: null }, {}, ['drafts/photo.jpg']);

  await context.restart();

  expect(context.library.store.getRows('drafts')).toEqual([]);
});

test('a start does not wait for the engine', async () => {
  const document = await context.addDocument();
  await context.platform.fileSystem.writeFile('library/documents/orphan.pdf', 'partial', 'utf8');
  vi.spyOn(context.engine, 'call').mockReturnValue(new Promise(() => {}));

  await context.restart();

  expect(context.library.store.getRows('documents')).toEqual([document]);
});

test('a failed cleanup does not prevent the start', async () => {
  const document = await context.addDocument();
  vi.spyOn(context.platform.fileSystem, 'deletePath').mockRejectedValue(new Error('EBUSY'));

  await context.restart();

  expect(context.library.store.getRows('documents')).toEqual([document]);
});

test('an empty database file without PDFs is an interrupted first start', async () => {
  await context.restart(() => truncateSync(databasePath));

  expect(getSettings(context.library).crashReports).toBe(true);
});

test.each([
  ['is missing', 'database_unreadable', () => rmSync(databasePath)],
  ['is empty', 'database_unreadable', () => truncateSync(databasePath)],
  ['is truncated', 'database_unreadable', () => truncateSync(databasePath, 2 * PAGE_SIZE)],
  ['is not SQLite', 'database_unreadable', () => writeFileSync(databasePath, 'x'.repeat(9000))],
  ['has a page that hides rows', 'database_unreadable', hideDocumentRows],
  [
    'has an invalid row',
    'database_unreadable',
    () => executeSql("UPDATE documents SET json = '{}'"),
  ],
  ['lacks a table', 'database_unreadable', () => executeSql('DROP TABLE documents')],
  ['lacks its settings', 'database_unreadable', () => executeSql('DELETE FROM settings')],
  ['has no schema version', 'database_unreadable', () => executeSql('PRAGMA user_version = 0')],
  ['is newer', 'database_too_new', () => executeSql('PRAGMA user_version = 2')],
])('a database that %s gives %s and changes no file', async (_, code, damageDatabase) => {
  await context.addDocument();
  await context.platform.fileSystem.writeFile('tmp/input.pdf', 'partial', 'utf8');
  await context.library.database.close();
  await damageDatabase();
  const expectedStorage = readStorage();

  await expect(openLibrary(context.platform, context.engine)).rejects.toMatchObject({ code });

  expect(readStorage()).toEqual(expectedStorage);
});
