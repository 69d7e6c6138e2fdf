import { cpSync } from 'node:fs';
import path from 'node:path';

import { listFiles } from '@paperdesk/test-support/temporaryDirectory';
import { describe, expect, test } from 'vitest';

import { readAnnotationDraft } from '../../src/library/annotations/annotationDraft';
import { restoreBackup } from '../../src/library/backup/restoreBackup';
import { countDraftImages } from '../../src/library/images/imageDraft';
import { DATABASE_PATH } from '../../src/library/paths';
import { setUpTestLibrary } from '../library/testLibrary';

const STORAGE_DIRECTORY = path.join(import.meta.dirname, 'fixtures/version-1/storage');
const ARCHIVE_PATH = path.join(import.meta.dirname, 'fixtures/version-1/backup.zip');
const context = setUpTestLibrary();

function openStoredLibrary() {
  return context.restart(() =>
    cpSync(STORAGE_DIRECTORY, context.documentDirectory, { recursive: true }),
  );
}

async function restoreStoredBackup() {
  const [{ uri }] = await context.device.createPickedFiles([ARCHIVE_PATH]);
  await restoreBackup(context.library, uri);
}

describe.each([
  ['library', openStoredLibrary],
  ['backup', restoreStoredBackup],
])('the %s of format version 1', (_, loadFixture) => {
  test('has its documents, annotations, signature, settings and reading position', async () => {
    await loadFixture();

    expect(context.getState()).toMatchObject({
      documents: [
        { name: 'Lease', isProtected: false },
        { name: 'Payslip', isProtected: true },
        { name: 'Résumé', source: 'word' },
      ],
      annotations: [
        { type: 'highlight', pageIndex: 1 },
        { type: 'ink', strokeWidth: 2 },
        { type: 'text', text: 'Agreed' },
        { type: 'note', text: 'Check the rent' },
      ],
      signatures: [{ svgPath: 'M4 40L40 8L60 36L116 12' }],
      settings: [{ jpgQuality: 70 }],
      readingPositions: [{ pageIndex: 2 }],
    });
  });

  test('has PDFs that open', async () => {
    await loadFixture();

    const inspections = context.library.store
      .getRows('documents')
      .map(({ filePath }) => ({ path: filePath, password: 'abcd1234' }))
      .map((inputFile) => context.engine.call('inspectDocument', { inputFile }));

    expect((await Promise.all(inspections)).map(({ pageCount }) => pageCount)).toEqual([3, 1, 1]);
  });
});

test('the library of format version 1 keeps its versions, its job and all files', async () => {
  await openStoredLibrary();

  expect(context.getState()).toMatchObject({
    versions: [
      { operation: 'flatten', annotations: [{ type: 'highlight' }] },
      { operation: 'sign' },
    ],
    conversionJobs: [{ kind: 'word', state: 'done' }],
    files: listFiles(STORAGE_DIRECTORY).filter((filePath) => filePath !== DATABASE_PATH),
  });
});

test('the drafts of format version 1 are readable', async () => {
  await openStoredLibrary();

  const [{ id }] = context.library.store.getRows('documents');
  expect(readAnnotationDraft(context.library, id).changedRows).toMatchObject([{ text: 'Unsaved' }]);
  expect(countDraftImages(context.library)).toBe(1);
});
