import fc from 'fast-check';
import { expect, test } from 'vitest';
import { z } from 'zod';

import { commitChanges } from '../../src/library/commitChanges';
import { deleteDraft, readDraft, saveDraft } from '../../src/library/drafts';
import { deleteRow, putRow } from '../../src/library/rowChanges';
import { getSettings, updateSettings } from '../../src/library/settings';
import { setUpTestLibrary } from './testLibrary';

const context = setUpTestLibrary();
const IMAGE_DRAFT_KEY = { kind: 'images', documentId: null } as const;

function putPosition(id: string, pageIndex: number) {
  return putRow('readingPositions', { id, pageIndex });
}

async function getWrittenRowCount() {
  const [{ count }] = await context.library.database.executeSql('SELECT total_changes() AS count');
  return count;
}

test('a commit writes only the rows that changed', async () => {
  await commitChanges(context.library, () => [putPosition('a', 1), putPosition('b', 1)]);
  const initialCount = await getWrittenRowCount();

  await commitChanges(context.library, () => [putPosition('a', 1), putPosition('b', 2)]);

  expect(await getWrittenRowCount()).toBe(initialCount + 1);
});

test('a commit keeps the identity of the other rows', async () => {
  const { store } = context.library;
  await commitChanges(context.library, () => [putPosition('a', 1), putPosition('b', 1)]);
  const [firstRow] = store.getRows('readingPositions');

  await commitChanges(context.library, () => [putPosition('b', 2)]);

  expect(store.getRows('readingPositions')[0]).toBe(firstRow);
});

test('a commit notifies the listeners of the changed row and its table only', async () => {
  const notifiedIds = [];
  for (const id of ['a', 'b', null]) {
    context.library.store.addListener('readingPositions', id, () => notifiedIds.push(id));
  }

  await commitChanges(context.library, () => [putPosition('b', 2)]);

  expect(notifiedIds.sort()).toEqual(['b', null]);
});

test('a listener reads the rows of a document as committed', async () => {
  const { store } = context.library;
  const document = await context.addDocument();
  const rowCounts = [];
  store.addListener('annotations', null, () =>
    rowCounts.push(store.getDocumentRows('annotations', document.id).length),
  );

  const annotation = await context.addAnnotation(document.id);
  await commitChanges(context.library, () => [deleteRow('annotations', annotation.id)]);

  expect(rowCounts).toEqual([1, 0]);
});

test('concurrent commits each see the result of the one before', async () => {
  await Promise.all([
    updateSettings(context.library, { jpgQuality: 60 }),
    updateSettings(context.library, { defaultPageSize: 'Fit' }),
  ]);

  expect(getSettings(context.library)).toMatchObject({ jpgQuality: 60, defaultPageSize: 'Fit' });
});

test('a full database gives storage_full and rolls back the whole commit', async () => {
  const expectedState = context.getState();
  await context.library.database.executeSql('PRAGMA max_page_count = 1');

  const commit = commitChanges(context.library, () => [
    putPosition('a', 1),
    putPosition('b'.repeat(100_000), 1),
  ]);

  await expect(commit).rejects.toMatchObject({ code: 'storage_full' });
  expect(context.getState()).toEqual(expectedState);
  await context.restart();
  expect(context.getState()).toEqual(expectedState);
});

test('a commit succeeds after a failed one', async () => {
  await context.library.database.executeSql('PRAGMA max_page_count = 1');
  await saveDraft(context.library, IMAGE_DRAFT_KEY, 'x'.repeat(100_000)).catch(() => {});

  await saveDraft(context.library, IMAGE_DRAFT_KEY, 'small');

  expect(readDraft(context.library, IMAGE_DRAFT_KEY, z.string())).toBe('small');
});

test.each([59, 101, 80.5])('jpgQuality %s is refused as invalid', async (jpgQuality) => {
  await expect(updateSettings(context.library, { jpgQuality })).rejects.toThrow(z.ZodError);
});

test('an annotation of a missing document is refused', async () => {
  await expect(context.addAnnotation('missing')).rejects.toMatchObject({ code: 'file_not_found' });
});

test('an annotation of a protected document is refused', async () => {
  const { id } = await context.addProtectedDocument();

  await expect(context.addAnnotation(id)).rejects.toMatchObject({ code: 'protected_input' });
});

test('a draft of a protected document is not stored', async () => {
  const { id } = await context.addProtectedDocument();

  await saveDraft(context.library, { kind: 'annotations', documentId: id }, 'SECRET');

  expect(context.findFilesContaining('SECRET')).toEqual([]);
});

test('a draft deletes the files that it no longer lists', async () => {
  const filePaths = ['drafts/a.jpg', 'drafts/b.jpg'];
  for (const path of filePaths) await context.platform.fileSystem.writeFile(path, 'photo', 'utf8');
  await saveDraft(context.library, IMAGE_DRAFT_KEY, {}, filePaths);

  await saveDraft(context.library, IMAGE_DRAFT_KEY, {}, ['drafts/b.jpg']);

  expect(context.listFiles()).toEqual(['drafts/b.jpg']);
});

test('a row that would be invalid after JSON serialization is refused', async () => {
  await expect(saveDraft(context.library, IMAGE_DRAFT_KEY, undefined)).rejects.toThrow(z.ZodError);
});

test.each([1, 5000])('deleted text, repeated %i times, is in no file', async (repeatCount) => {
  await saveDraft(context.library, IMAGE_DRAFT_KEY, 'SECRET'.repeat(repeatCount));
  expect(context.findFilesContaining('SECRET')).toEqual(['library/library.db']);

  await deleteDraft(context.library, IMAGE_DRAFT_KEY);

  expect(context.findFilesContaining('SECRET')).toEqual([]);
});

test('after any concurrent commits, a restart loads the same rows in the same order', async () => {
  const idArbitrary = fc.constantFrom('3', '1', 'b', 'a');
  const changeArbitrary = fc.oneof(
    fc.tuple(idArbitrary, fc.nat(3)).map(([id, pageIndex]) => putPosition(id, pageIndex)),
    idArbitrary.map((id) => deleteRow('readingPositions', id)),
  );
  await fc.assert(
    fc.asyncProperty(fc.array(fc.array(changeArbitrary), { maxLength: 4 }), async (commits) => {
      await Promise.all(commits.map((changes) => commitChanges(context.library, () => changes)));
      const expectedState = context.getState();

      await context.restart();

      expect(context.getState()).toEqual(expectedState);
    }),
    { seed: 1, numRuns: 30 },
  );
});
