import { readFileSync, rmSync, statSync, truncateSync } from 'node:fs';

import { expect, test, vi } from 'vitest';

import { flattenDocument } from '../../src/library/annotations/saveAnnotations';
import { unlockDocument } from '../../src/library/locking';
import { protectDocument, removePassword } from '../../src/library/protection/documentProtection';
import { signFirstPage } from '../durability/libraryActions';
import { DEFAULT_PDF_PATH, PASSWORD, setUpTestLibrary } from '../library/testLibrary';

const context = setUpTestLibrary();

test.each([
  ['empty', (absolutePath) => truncateSync(absolutePath)],
  ['one byte short', (absolutePath) => truncateSync(absolutePath, statSync(absolutePath).size - 1)],
  ['missing', (absolutePath) => rmSync(absolutePath)],
])('a document whose edited file is %s at the start is reverted', async (_, damageFile) => {
  const { filePath } = await signFirstPage(context.library, (await context.addDocument()).id);

  await context.restart(() => damageFile(context.resolvePath(filePath)));

  const [document] = context.library.store.getRows('documents');
  expect(readFileSync(context.resolvePath(document.filePath))).toEqual(
    readFileSync(DEFAULT_PDF_PATH),
  );
  expect(context.getState()).toMatchObject({
    documents: [{ hasLostEdit: true }],
    versions: [],
    files: [document.filePath],
  });
});

test('two lost edits revert to the last complete version, with its annotations', async () => {
  const { id, filePath } = await context.addDocument();
  await flattenDocument(context.library, id, [await context.addAnnotation(id)]);
  await signFirstPage(context.library, id);
  const { documents, versions } = context.getState();

  await context.restart(() => {
    for (const row of [documents[0], versions[1]]) truncateSync(context.resolvePath(row.filePath));
  });

  expect(context.getState()).toMatchObject({
    documents: [{ filePath }],
    annotations: [{ documentId: id, type: 'highlight' }],
    files: [filePath],
  });
});

async function editProtectedDocument(editDocument) {
  const original = await context.addProtectedDocument();
  await unlockDocument(context.library, original.id, PASSWORD);
  return { original, edited: await editDocument(context.library, original.id) };
}

test.each([
  ['signature', signFirstPage],
  ['password removal', removePassword],
])('a lost %s reverts a protected document to its encrypted file', async (_, editDocument) => {
  const { original, edited } = await editProtectedDocument(editDocument);

  await context.restart(() => truncateSync(context.resolvePath(edited.filePath)));

  expect(context.getState()).toMatchObject({
    documents: [{ filePath: original.filePath, isProtected: true, hasLostEdit: true }],
    files: [original.filePath],
  });
});

test('a start deletes the replaced file of a protected document whose edit is complete', async () => {
  const { edited } = await editProtectedDocument(signFirstPage);

  await context.restart();

  expect(context.listFiles()).toEqual([edited.filePath]);
});

test('a new password leaves no file that the old one opens', async () => {
  const { edited } = await editProtectedDocument(signFirstPage);

  const { filePath } = await protectDocument(context.library, edited.id, 'another password');

  expect(context.listFiles()).toEqual([filePath]);
});

test('a short file without an earlier version is kept', async () => {
  const { filePath } = await context.addDocument();
  const expectedState = context.getState();

  await context.restart(() => truncateSync(context.resolvePath(filePath), 20));

  expect(context.getState()).toEqual(expectedState);
});

test('protection deletes an earlier version whose move had failed', async () => {
  const { id } = await context.addDocument();
  vi.spyOn(context.platform.fileSystem, 'moveFile').mockRejectedValueOnce(new Error('EIO'));
  await signFirstPage(context.library, id);

  const { filePath } = await protectDocument(context.library, id, PASSWORD);

  expect(context.listFiles()).toEqual([filePath]);
});
