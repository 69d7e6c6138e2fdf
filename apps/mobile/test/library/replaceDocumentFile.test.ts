import { readFileSync, rmSync } from 'node:fs';
import { cp } from 'node:fs/promises';

import { getFixturePath } from '@paperdesk/test-support/fixtures';
import { expect, test, vi } from 'vitest';

import { deleteDocuments } from '../../src/library/deleteDocuments';
import { saveDraft } from '../../src/library/drafts';
import { shareDocuments } from '../../src/library/exportDocuments';
import { unlockDocument } from '../../src/library/locking';
import { replaceDocumentFile, type DocumentEdit } from '../../src/library/replaceDocumentFile';
import { DEFAULT_PDF_PATH, PASSWORD, setUpTestLibrary } from './testLibrary';

const context = setUpTestLibrary();
const EIGHT_PAGE_PDF_PATH = getFixturePath('geometry-matrix.pdf');

function replaceFile(documentId: string, sourcePath: string, edit: Partial<DocumentEdit> = {}) {
  return replaceDocumentFile(context.library, documentId, {
    operation: 'pages',
    writeFile: ({ outputPath }) => cp(sourcePath, context.resolvePath(outputPath)),
    ...edit,
  });
}

test('an edit gets a new file, thumbnail and date', async () => {
  const original = await context.addDocument();

  const edited = await replaceFile(original.id, EIGHT_PAGE_PDF_PATH);

  expect(edited).toMatchObject({ name: 'Lease', pageCount: 8, createdAt: original.createdAt });
  expect(edited.filePath).not.toBe(original.filePath);
  expect(edited.thumbnailPath).not.toBe(original.thumbnailPath);
  expect(edited.updatedAt > original.updatedAt).toBe(true);
});

test('the old file and its annotations become an earlier version', async () => {
  const { id } = await context.addDocument();
  const { rect } = await context.addAnnotation(id);
  const edit = { operation: 'flatten', mapAnnotations: () => [] } as const;

  const edited = await replaceFile(id, EIGHT_PAGE_PDF_PATH, edit);

  const { versions, annotations, files } = context.getState();
  expect(versions).toMatchObject([{ operation: 'flatten', pageCount: 3, annotations: [{ rect }] }]);
  expect(annotations).toEqual([]);
  expect(files).toEqual([edited.filePath, edited.thumbnailPath, versions[0].filePath]);
  expect(readFileSync(context.resolvePath(files[2]))).toEqual(readFileSync(DEFAULT_PDF_PATH));
});

test('an edit keeps the annotations by default', async () => {
  const { id } = await context.addDocument();
  const annotation = await context.addAnnotation(id);

  await replaceFile(id, DEFAULT_PDF_PATH);

  expect(context.getState().annotations).toEqual([annotation]);
});

test('only the last five versions are kept', async () => {
  const { id } = await context.addDocument({ sourcePath: EIGHT_PAGE_PDF_PATH });

  for (let editCount = 0; editCount < 6; editCount++) await replaceFile(id, DEFAULT_PDF_PATH);

  const { versions, files } = context.getState();
  expect(versions.map(({ pageCount }) => pageCount)).toEqual([3, 3, 3, 3, 3]);
  expect(files.filter((filePath) => filePath.startsWith('versions/'))).toHaveLength(5);
});

test('a concurrent edit receives the output of the one before', async () => {
  const { id } = await context.addDocument();
  const copyInput = ({ inputFile, outputPath }) =>
    context.platform.fileSystem.copyFile(inputFile.path, outputPath);

  const [, second] = await Promise.all([
    replaceFile(id, EIGHT_PAGE_PDF_PATH),
    replaceDocumentFile(context.library, id, { operation: 'sign', writeFile: copyInput }),
  ]);

  expect(second.pageCount).toBe(8);
});

test('a deletion during an edit leaves nothing behind', async () => {
  const { id } = await context.addDocument();

  await Promise.all([replaceFile(id, DEFAULT_PDF_PATH), deleteDocuments(context.library, [id])]);

  expect(context.getState()).toMatchObject({ documents: [], versions: [], files: [] });
});

test('a damaged result leaves the document unchanged', async () => {
  const { id } = await context.addDocument();
  const expectedState = context.getState();

  const result = replaceFile(id, getFixturePath('random-bytes.docx'));

  await expect(result).rejects.toMatchObject({ code: 'corrupt_file' });
  expect(context.getState()).toEqual(expectedState);
});

test('a failed commit leaves the document unchanged', async () => {
  const { id } = await context.addDocument();
  const expectedState = context.getState();
  await context.library.database.executeSql('PRAGMA query_only = ON');

  await expect(replaceFile(id, DEFAULT_PDF_PATH)).rejects.toMatchObject({ code: 'storage_full' });

  expect(context.getState()).toEqual(expectedState);
});

test('the next start completes the move of an earlier version', async () => {
  const { id } = await context.addDocument();
  vi.spyOn(context.platform.fileSystem, 'moveFile').mockRejectedValueOnce(new Error('ENOSPC'));
  const edited = await replaceFile(id, DEFAULT_PDF_PATH);

  await context.restart();

  const { versions, files } = context.getState();
  expect(files).toEqual([edited.filePath, edited.thumbnailPath, versions[0].filePath]);
});

test('a start drops the versions whose files a system backup left out', async () => {
  const { id } = await context.addDocument();
  const edited = await replaceFile(id, DEFAULT_PDF_PATH);

  await context.restart(() => rmSync(context.resolvePath('versions'), { recursive: true }));

  expect(context.getState()).toMatchObject({ documents: [edited], versions: [] });
});

test('protecting a document leaves nothing readable of it', async () => {
  const { id } = await context.addDocument();
  await context.addAnnotation(id, { type: 'note', text: 'CONFIDENTIAL' });
  await saveDraft(context.library, { kind: 'formValues', documentId: id }, 'CONFIDENTIAL');
  await replaceFile(id, DEFAULT_PDF_PATH);
  await shareDocuments(context.library, [id]);
  const edit = { operation: 'protect', newPassword: PASSWORD, mapAnnotations: () => [] } as const;

  const { filePath } = await replaceFile(id, context.createProtectedPdf(), edit);

  expect(context.getState()).toMatchObject({
    documents: [{ isProtected: true, thumbnailPath: null }],
    versions: [],
    files: [filePath],
  });
  expect(context.findFilesContaining('CONFIDENTIAL')).toEqual([]);
  expect(context.device.hasShareCopies).toBe(false);
});

test('protecting is refused if it would drop unflattened annotations', async () => {
  const { id } = await context.addDocument();
  await context.addAnnotation(id);
  const expectedState = context.getState();

  const result = replaceFile(id, context.createProtectedPdf(), { newPassword: PASSWORD });

  await expect(result).rejects.toMatchObject({ code: 'protected_input' });
  expect(context.getState()).toEqual(expectedState);
});

test('a locked document cannot be edited', async () => {
  const { id } = await context.addProtectedDocument();

  const result = replaceFile(id, context.createProtectedPdf());

  await expect(result).rejects.toMatchObject({ code: 'password_required' });
});

test('an edit of a protected document keeps only encrypted files', async () => {
  const { id, filePath: encryptedPath } = await context.addProtectedDocument();
  await unlockDocument(context.library, id, PASSWORD);

  const { filePath } = await replaceFile(id, context.createProtectedPdf());

  const files = [filePath, encryptedPath].sort();
  expect(context.getState()).toMatchObject({ versions: [], files });
});

test('an edit that sets a password deletes the thumbnail despite keepsFirstPage', async () => {
  const { id } = await context.addDocument();
  const edit = { newPassword: PASSWORD, keepsFirstPage: true };

  const { filePath } = await replaceFile(id, context.createProtectedPdf(), edit);

  expect(context.listFiles()).toEqual([filePath]);
});

test('an edit whose result has lost its protection is refused', async () => {
  const { id } = await context.addProtectedDocument();
  await unlockDocument(context.library, id, PASSWORD);
  const expectedState = context.getState();

  await expect(replaceFile(id, DEFAULT_PDF_PATH)).rejects.toThrow('opens without its password');

  expect(context.getState()).toEqual(expectedState);
});

test('removing the password restores the thumbnail', async () => {
  const { id, filePath: encryptedPath } = await context.addProtectedDocument();
  await unlockDocument(context.library, id, PASSWORD);

  const edited = await replaceFile(id, DEFAULT_PDF_PATH, { newPassword: null });

  expect(edited.isProtected).toBe(false);
  expect(context.listFiles()).toEqual(
    [edited.filePath, encryptedPath, edited.thumbnailPath].sort(),
  );
});
