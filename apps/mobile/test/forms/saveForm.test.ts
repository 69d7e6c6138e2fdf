import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { PDFBool, PDFDocument, PDFName } from '@cantoo/pdf-lib';
import { extractText } from '@paperdesk/test-support/poppler';
import { expect, test, vi } from 'vitest';

import { getDocument } from '../../src/library/documents';
import { duplicateDocument } from '../../src/library/duplicateDocument';
import { saveDocumentToDevice, shareDocuments } from '../../src/library/exportDocuments';
import { withFlattenedCopy } from '../../src/library/flattenedCopy';
import { saveForm, saveFormValues } from '../../src/library/forms/saveForm';
import { setUnsavedValues } from '../../src/library/forms/unsavedValues';
import { printDocument } from '../../src/library/printDocument';
import { savePlacedMarks } from '../../src/library/signatures/placedMarks';
import { DEFAULT_PDF_PATH, setUpTestLibrary } from '../library/testLibrary';

const context = setUpTestLibrary();

const MARK = { pageIndex: 1, rect: { x: 50, y: 50, width: 200, height: 40 }, color: '#000000' };
const SIGNATURE = { ...MARK, svgPath: 'M0 0 L100 20' };
const TEXT_STAMP = { ...MARK, text: 'Lovelace', fontSize: 20 };

function readThumbnail(documentId) {
  return readFileSync(context.resolvePath(getDocument(context.library, documentId).thumbnailPath));
}

/** Adds a form whose field on page 1 has a value that its stored appearance lacks. */
async function addFormWithStaleAppearance() {
  const document = await PDFDocument.load(readFileSync(DEFAULT_PDF_PATH));
  const form = document.getForm();
  form.updateFieldAppearances();
  form.getTextField('name').setText('Lovelace');
  form.acroForm.dict.set(PDFName.of('NeedAppearances'), PDFBool.True);
  const sourcePath = path.join(context.testDirectory, 'stale.pdf');
  writeFileSync(sourcePath, await document.save({ updateFieldAppearances: false }));
  return context.addDocument({ sourcePath });
}

async function addFilledDocument(values = { name: 'Lovelace' }) {
  const { id } = await context.addDocument();
  await setUnsavedValues(context.library, id, values);
  return id;
}

function extractStoredText(documentId) {
  return extractText(context.resolvePath(getDocument(context.library, documentId).filePath));
}

test.each([
  ['sharedFiles', (library, id) => shareDocuments(library, [id])],
  ['savedFiles', saveDocumentToDevice],
  ['printedFiles', printDocument],
])('%s include unsaved values', async (listName, exportDocument) => {
  const id = await addFilledDocument();

  await exportDocument(context.library, id);

  expect(extractText(context.device[listName][0].absolutePath)).toContain('Lovelace');
});

test('a flattened copy includes unsaved values', async () => {
  const id = await addFilledDocument();

  const text = await withFlattenedCopy(context.library, id, async ({ path }) =>
    extractText(context.resolvePath(path)),
  );

  expect(text).toContain('Lovelace');
});

test('a duplicate includes unsaved values', async () => {
  const copy = await duplicateDocument(context.library, await addFilledDocument());

  expect(extractStoredText(copy.id)).toContain('Lovelace');
});

test('concurrent saves write one version and delete the draft', async () => {
  const id = await addFilledDocument();

  await Promise.all([saveFormValues(context.library, id), saveFormValues(context.library, id)]);

  expect(context.getState()).toMatchObject({ versions: [{ operation: 'fill' }], drafts: [] });
});

test('a value typed during a save stays unsaved', async () => {
  const id = await addFilledDocument();

  const save = saveFormValues(context.library, id);
  await setUnsavedValues(context.library, id, { name: 'Lovelace', account: '42' });
  await save;

  await context.restart();
  expect(context.library.formValues.getValues(id)).toEqual({ account: '42' });
});

test('a value whose field no longer exists does not prevent the save', async () => {
  const id = await addFilledDocument({ name: 'Lovelace', removed: 'a' });

  await saveFormValues(context.library, id);

  expect(extractStoredText(id)).toContain('Lovelace');
});

test('a value whose field has become read-only is discarded', async () => {
  const id = await addFilledDocument();
  await saveForm(context.library, id, { operation: 'sign', makesReadOnly: true });
  await setUnsavedValues(context.library, id, { name: 'Babbage' });

  await saveFormValues(context.library, id);

  expect(extractStoredText(id)).toContain('Lovelace');
  expect(context.library.formValues.getValues(id)).toEqual({});
});

test('an invalid value of an editable field fails the save and stays unsaved', async () => {
  const id = await addFilledDocument({ name: true });

  const save = saveFormValues(context.library, id);

  await expect(save).rejects.toMatchObject({ code: 'invalid_request' });
  expect(context.library.formValues.getValues(id)).toEqual({ name: true });
});

test('signing only a later page keeps the thumbnail', async () => {
  const { id, thumbnailPath } = await context.addDocument();

  await saveForm(context.library, id, { operation: 'sign', signatures: [SIGNATURE] });

  expect(getDocument(context.library, id).thumbnailPath).toBe(thumbnailPath);
  expect(context.listFiles()).toContain(thumbnailPath);
});

test.each([
  ['a signature', {}, { signatures: [SIGNATURE, { ...SIGNATURE, pageIndex: 0 }] }],
  ['a text stamp', {}, { textStamps: [{ ...TEXT_STAMP, pageIndex: 0 }] }],
  ['a field value', { name: 'Lovelace' }, { signatures: [SIGNATURE] }],
])('%s on page 1 changes the thumbnail', async (_, values, additions) => {
  const id = await addFilledDocument(values);
  const originalThumbnail = readThumbnail(id);

  await saveForm(context.library, id, { operation: 'sign', ...additions });

  expect(readThumbnail(id)).not.toEqual(originalThumbnail);
});

test('an appearance that makesReadOnly regenerates on page 1 changes the thumbnail', async () => {
  const { id } = await addFormWithStaleAppearance();
  const originalThumbnail = readThumbnail(id);
  const additions = { signatures: [SIGNATURE], makesReadOnly: true };

  await saveForm(context.library, id, { operation: 'sign', ...additions });

  expect(readThumbnail(id)).not.toEqual(originalThumbnail);
});

test('a failed save shares nothing and keeps the values', async () => {
  const id = await addFilledDocument();
  vi.spyOn(context.engine, 'call').mockRejectedValue(new Error('ENOSPC'));

  await expect(shareDocuments(context.library, [id])).rejects.toThrow('ENOSPC');

  expect(context.device.sharedFiles).toEqual([]);
  expect(context.library.formValues.getValues(id)).toEqual({ name: 'Lovelace' });
});

test("a protected document's values and stamps are not written to disk", async () => {
  const { id } = await context.addProtectedDocument();

  await setUnsavedValues(context.library, id, { name: 'Lovelace' });
  await savePlacedMarks(context.library, id, [{ pageIndex: 0, mark: { text: 'Lovelace' } }]);

  expect(context.findFilesContaining('Lovelace')).toEqual([]);
});
