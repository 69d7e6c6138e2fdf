import { extractText } from '@paperdesk/test-support/poppler';
import { expect, test } from 'vitest';

import { unlockDocument } from '../../src/library/locking';
import { printDocument } from '../../src/library/printDocument';
import { PASSWORD, setUpTestLibrary } from '../library/testLibrary';

const context = setUpTestLibrary();

async function addUnlockedDocument() {
  const document = await context.addProtectedDocument();
  await unlockDocument(context.library, document.id, PASSWORD);
  return document;
}

async function printText(documentId) {
  await printDocument(context.library, documentId);
  return extractText(context.device.printedFiles[0].absolutePath);
}

test('the printed copy includes annotations', async () => {
  const { id } = await context.addDocument();
  await context.addAnnotation(id, { type: 'text', text: 'Agreed' });

  expect(await printText(id)).toContain('Agreed');
});

test('the printed copy of a protected document needs no password', async () => {
  const { id } = await addUnlockedDocument();

  expect(await printText(id)).toContain('Document A page 3');
});

test('printing leaves no decrypted copy', async () => {
  const { id } = await addUnlockedDocument();
  const expectedFiles = context.listFiles();

  await printDocument(context.library, id);

  expect(context.listFiles()).toEqual(expectedFiles);
});
