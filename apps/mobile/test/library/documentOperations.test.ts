import { rmSync } from 'node:fs';

import { findChangedRect } from '@paperdesk/test-support/bitmap';
import { renderWithPoppler } from '@paperdesk/test-support/poppler';
import { getPageCount } from '@paperdesk/test-support/qpdf';
import { describe, expect, test, vi } from 'vitest';

import { commitChanges } from '../../src/library/commitChanges';
import { deleteDocuments } from '../../src/library/deleteDocuments';
import { getInputFile } from '../../src/library/documents';
import { saveDraft } from '../../src/library/drafts';
import { duplicateDocument } from '../../src/library/duplicateDocument';
import { saveDocumentToDevice, shareDocuments } from '../../src/library/exportDocuments';
import { withFlattenedCopy } from '../../src/library/flattenedCopy';
import { lockDocument, unlockDocument } from '../../src/library/locking';
import { renameDocument } from '../../src/library/renameDocument';
import { putRow } from '../../src/library/rowChanges';
import { DEFAULT_PDF_PATH, PASSWORD, setUpTestLibrary } from './testLibrary';

const context = setUpTestLibrary();
const HIGHLIGHT_SIZE = { width: expect.closeTo(200, -1), height: expect.closeTo(100, -1) };

function findHighlight(pdfPath: string) {
  return findChangedRect(renderWithPoppler(DEFAULT_PDF_PATH), renderWithPoppler(pdfPath));
}

describe('renameDocument', () => {
  test.each([
    [' Tax: 2026.pdf', 'Tax 2026'],
    ['invoice', 'invoice (2)'],
    ['LEASE', 'LEASE'],
  ])('renames Lease, beside Invoice, from the text %j to %j', async (typedName, expectedName) => {
    await context.addDocument({ name: 'Invoice' });
    const { id } = await context.addDocument({ name: 'Lease' });

    const { name } = await renameDocument(context.library, id, typedName);

    expect(name).toBe(expectedName);
  });

  test('keeps the date if the name is unchanged', async () => {
    const document = await context.addDocument();

    expect(await renameDocument(context.library, document.id, 'Lease ')).toEqual(document);
  });
});

describe('duplicateDocument', () => {
  test('makes a copy with annotations that outlives the original', async () => {
    const original = await context.addDocument();
    const { rect } = await context.addAnnotation(original.id);

    const copy = await duplicateDocument(context.library, original.id);
    await deleteDocuments(context.library, [original.id]);

    expect(context.getState()).toMatchObject({
      documents: [{ name: 'Lease (2)', source: 'import', pageCount: 3 }],
      annotations: [{ documentId: copy.id, rect }],
      files: [copy.filePath, copy.thumbnailPath],
    });
  });

  test('copies a locked document with its protection', async () => {
    const { id } = await context.addProtectedDocument();

    const copy = await duplicateDocument(context.library, id);

    expect(copy).toMatchObject({ isProtected: true, thumbnailPath: null });
    expect(getPageCount(context.resolvePath(copy.filePath), { password: PASSWORD })).toBe(3);
  });

  test('gives file_not_found, not storage_full, if the file is missing', async () => {
    const { id, filePath } = await context.addDocument();
    rmSync(context.resolvePath(filePath));

    const result = duplicateDocument(context.library, id);

    await expect(result).rejects.toMatchObject({ code: 'file_not_found' });
  });
});

describe('deleteDocuments', () => {
  test('deletes everything derived from the document, and nothing else', async () => {
    const other = await context.addDocument();
    await context.addAnnotation(other.id);
    const expectedState = context.getState();
    const { id, createdAt } = await context.addDocument({ name: 'CONFIDENTIAL' });
    await context.addAnnotation(id, { type: 'note', text: 'CONFIDENTIAL' });
    await saveDraft(context.library, { kind: 'stamps', documentId: id }, 'CONFIDENTIAL');
    await commitChanges(context.library, () => [
      putRow('readingPositions', { id, pageIndex: 1 }),
      putRow('conversionJobs', {
        id: 'job',
        inputName: 'CONFIDENTIAL.docx',
        kind: 'word',
        state: 'done',
        errorCode: null,
        resultDocumentId: id,
        startedAt: createdAt,
      }),
    ]);
    await shareDocuments(context.library, [id]);

    await deleteDocuments(context.library, [id]);

    expect(context.getState()).toEqual(expectedState);
    expect(context.findFilesContaining('CONFIDENTIAL')).toEqual([]);
    expect(context.device.hasShareCopies).toBe(false);
  });

  test('keeps the files if the commit fails', async () => {
    const { id } = await context.addDocument();
    const expectedState = context.getState();
    await context.library.database.executeSql('PRAGMA query_only = ON');

    const result = deleteDocuments(context.library, [id]);

    await expect(result).rejects.toMatchObject({ code: 'storage_full' });
    expect(context.getState()).toEqual(expectedState);
  });
});

describe('exporting', () => {
  test.each([
    ['sharedFiles', (id) => shareDocuments(context.library, [id])],
    ['savedFiles', (id) => saveDocumentToDevice(context.library, id)],
  ])('%s gets a flattened copy, and the library is unchanged', async (destination, exportFile) => {
    const { id } = await context.addDocument();
    await context.addAnnotation(id);
    const expectedState = context.getState();

    await exportFile(id);

    const [file] = context.device[destination];
    expect(file).toMatchObject({ fileName: 'Lease.pdf', mimeType: 'application/pdf' });
    expect(findHighlight(file.absolutePath)).toMatchObject(HIGHLIGHT_SIZE);
    expect(context.getState()).toEqual(expectedState);
  });

  test('a locked document is shared encrypted', async () => {
    const { id } = await context.addProtectedDocument();

    await shareDocuments(context.library, [id]);

    const [{ absolutePath }] = context.device.sharedFiles;
    expect(() => getPageCount(absolutePath)).toThrow('invalid password');
  });

  test('names that differ only past the byte limit are shared as distinct files', async () => {
    const first = await context.addDocument({ name: `${'契'.repeat(100)} A` });
    const second = await context.addDocument({ name: `${'契'.repeat(100)} B` });

    await shareDocuments(context.library, [first.id, second.id]);

    expect(context.device.sharedFiles.map(({ fileName }) => fileName)).toEqual([
      `${'契'.repeat(80)}.pdf`,
      `${'契'.repeat(79)} (2).pdf`,
    ]);
  });

  test('withFlattenedCopy passes a file with the annotations drawn', async () => {
    const { id } = await context.addDocument();
    await context.addAnnotation(id);

    const highlight = await withFlattenedCopy(context.library, id, async ({ path }) =>
      findHighlight(context.resolvePath(path)),
    );

    expect(highlight).toMatchObject(HIGHLIGHT_SIZE);
  });
});

describe('locking', () => {
  test('a wrong password leaves the document locked', async () => {
    const { id } = await context.addProtectedDocument();

    const result = unlockDocument(context.library, id, 'wrong');

    await expect(result).rejects.toMatchObject({ code: 'incorrect_password' });
    expect(() => getInputFile(context.library, id)).toThrow('is locked');
  });

  test('subscribers see the document unlock and lock', async () => {
    const { passwords } = context.library;
    const { id } = await context.addProtectedDocument();
    const observedPasswords = [];
    passwords.addListener(() => observedPasswords.push(passwords.getPassword(id)));

    await unlockDocument(context.library, id, PASSWORD);
    await lockDocument(context.library, id);

    expect(observedPasswords).toEqual([PASSWORD, undefined]);
  });

  test('locking evicts the decrypted document from the engine', async () => {
    const { id, filePath } = await context.addProtectedDocument();
    await unlockDocument(context.library, id, PASSWORD);
    const call = vi.spyOn(context.engine, 'call');

    await lockDocument(context.library, id);

    expect(call).toHaveBeenCalledWith('closeDocument', { inputFile: { path: filePath } });
  });
});
