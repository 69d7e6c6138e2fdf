import { readFileSync } from 'node:fs';

import { extractText } from '@paperdesk/test-support/poppler';
import { getQpdfWarnings, readQpdfJson } from '@paperdesk/test-support/qpdf';
import { describe, expect, test } from 'vitest';

import { describeConsequences } from '../../src/features/protect/describeConsequences';
import { saveDraft } from '../../src/library/drafts';
import { shareDocuments } from '../../src/library/exportDocuments';
import { unlockDocument } from '../../src/library/locking';
import {
  protectDocument,
  removePassword,
  shareProtectedCopy,
} from '../../src/library/protection/documentProtection';
import { replaceDocumentFile } from '../../src/library/replaceDocumentFile';
import { PASSWORD, setUpTestLibrary } from '../library/testLibrary';

const context = setUpTestLibrary();

/** Returns the id of a document with "SECRET" in its pages, annotation, earlier version and draft. */
async function addUsedDocument() {
  const { library, platform } = context;
  const { id } = await context.addDocument();
  await context.addAnnotation(id, { type: 'text', text: 'SECRET remark', color: '#000000' });
  await replaceDocumentFile(library, id, {
    operation: 'sign',
    writeFile: ({ inputFile, outputPath }) =>
      platform.fileSystem.copyFile(inputFile.path, outputPath),
  });
  await saveDraft(library, { kind: 'formValues', documentId: id }, { name: 'SECRET draft' });
  return id;
}

describe('protectDocument', () => {
  test('leaves no readable content in any file, the database included', async () => {
    const documentId = await addUsedDocument();
    expect(context.findFilesContaining('SECRET')).toHaveLength(3);

    await protectDocument(context.library, documentId, PASSWORD);

    expect(context.findFilesContaining('SECRET')).toEqual([]);
  });

  test('leaves only the encrypted PDF: no thumbnail, earlier version or share copy', async () => {
    const documentId = await addUsedDocument();
    await shareDocuments(context.library, [documentId]);

    const { filePath } = await protectDocument(context.library, documentId, PASSWORD);

    expect(context.listFiles()).toEqual([filePath]);
    expect(context.device.hasShareCopies).toBe(false);
  });

  test('flattens the annotations into the encrypted PDF', async () => {
    const { filePath } = await protectDocument(context.library, await addUsedDocument(), PASSWORD);

    const text = extractText(context.resolvePath(filePath), { password: PASSWORD });

    expect(text).toContain('SECRET remark');
  });

  test.each([' two words ', 'Müller-café', 'пароль密码'])(
    'with the password "%s" gives a file that qpdf and Poppler open',
    async (password) => {
      const { id } = await context.addDocument();

      const { filePath } = await protectDocument(context.library, id, password);

      expect(getQpdfWarnings(context.resolvePath(filePath), { password })).toEqual([]);
      expect(extractText(context.resolvePath(filePath), { password })).toContain('Document A');
    },
  );

  test('replaces the password of an unlocked document', async () => {
    const { id } = await context.addProtectedDocument();
    await unlockDocument(context.library, id, PASSWORD);

    await protectDocument(context.library, id, 'new password');

    const unlocking = unlockDocument(context.library, id, PASSWORD);
    await expect(unlocking).rejects.toMatchObject({ code: 'incorrect_password' });
  });

  test('changes nothing if the password is invalid', async () => {
    const documentId = await addUsedDocument();
    const expectedState = context.getState();

    const protecting = protectDocument(context.library, documentId, 'abc');

    await expect(protecting).rejects.toMatchObject({ code: 'invalid_password' });
    expect(context.getState()).toEqual(expectedState);
  });

  test('changes nothing if the commit fails', async () => {
    const documentId = await addUsedDocument();
    const expectedState = context.getState();
    await context.library.database.executeSql('PRAGMA query_only = ON');

    const protecting = protectDocument(context.library, documentId, PASSWORD);

    await expect(protecting).rejects.toMatchObject({ code: 'storage_full' });
    expect(context.getState()).toEqual(expectedState);
  });
});

describe('removePassword', () => {
  test('gives an unencrypted PDF with a thumbnail', async () => {
    const { id } = await context.addProtectedDocument();
    await unlockDocument(context.library, id, PASSWORD);

    const document = await removePassword(context.library, id);

    const encryption = readQpdfJson(context.resolvePath(document.filePath), 'encrypt');
    expect(encryption).toMatchObject({ encrypted: false });
    expect(document).toMatchObject({ isProtected: false, thumbnailPath: expect.any(String) });
  });

  test('refuses a locked document', async () => {
    const { id } = await context.addProtectedDocument();

    const removing = removePassword(context.library, id);

    await expect(removing).rejects.toMatchObject({ code: 'password_required' });
  });
});

describe('shareProtectedCopy', () => {
  test('shares an encrypted copy with the annotations', async () => {
    await shareProtectedCopy(context.library, await addUsedDocument(), PASSWORD);

    const [{ absolutePath }] = context.device.sharedFiles;
    expect(readFileSync(absolutePath).includes('SECRET')).toBe(false);
    expect(extractText(absolutePath, { password: PASSWORD })).toContain('SECRET remark');
  });

  test('leaves the library as it is', async () => {
    const documentId = await addUsedDocument();
    const expectedState = context.getState();

    await shareProtectedCopy(context.library, documentId, PASSWORD);

    expect(context.getState()).toEqual(expectedState);
  });
});

test('describeConsequences names each kind of content that protection makes final', async () => {
  expect(describeConsequences(context.library, await addUsedDocument())).toEqual([
    "1 annotation will become part of the PDF and can't be edited afterwards.",
    '1 earlier version will be deleted.',
    "Changes you haven't saved will be discarded.",
  ]);
});
