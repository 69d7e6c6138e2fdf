import { truncateSync } from 'node:fs';

import { getFixturePath } from '@paperdesk/test-support/fixtures';
import { extractText } from '@paperdesk/test-support/poppler';
import { describe, expect, test, vi } from 'vitest';
import { z } from 'zod';

import { getInputFile } from '../../src/library/documents';
import { readDraft, saveDraft } from '../../src/library/drafts';
import { unlockDocument } from '../../src/library/locking';
import {
  checkMergeLimits,
  extractPages,
  mergeDocuments,
  splitDocument,
} from '../../src/library/pages/derivedDocuments';
import { listPages } from '../../src/library/pages/pagePlan';
import { listSinglePageRanges, parsePageRanges } from '../../src/library/pages/pageRanges';
import { PageImporter } from '../../src/library/pages/pageSources';
import { savePages } from '../../src/library/pages/savePages';
import { getLastPageIndex, saveLastPageIndex } from '../../src/library/readingPositions';
import { PASSWORD, setUpTestLibrary } from '../library/testLibrary';

const context = setUpTestLibrary();

async function readPlan(documentId) {
  const inputFile = getInputFile(context.library, documentId);
  const annotations = context.library.store.getDocumentRows('annotations', documentId);
  const { pages } = await context.engine.call('inspectDocument', { inputFile });
  return listPages({ inputFile, annotations, geometries: pages });
}

async function editPages(documentId, editPlan) {
  const originalPlan = await readPlan(documentId);
  return savePages(context.library, documentId, { originalPlan, plan: editPlan(originalPlan) });
}

/** Adds a document of three pages with the notes `${label}1` to `${label}3`. */
async function addAnnotatedDocument(label, pdf?) {
  const { id } = await context.addDocument(pdf);
  for (const pageIndex of [0, 1, 2]) {
    await context.addAnnotation(id, { pageIndex, type: 'note', text: `${label}${pageIndex + 1}` });
  }
  return id;
}

async function addUnlockedDocument() {
  const { id } = await context.addProtectedDocument();
  await unlockDocument(context.library, id, PASSWORD);
  return id;
}

function getNotePageIndexes(documentId) {
  const annotations = context.library.store.getDocumentRows('annotations', documentId);
  return Object.fromEntries(annotations.map(({ text, pageIndex }) => [text, pageIndex]));
}

describe('savePages', () => {
  const keepThirdAndFirst = ([first, , third]) => [third, first];

  test('moves annotations with their pages, added pages included', async () => {
    const [documentId, otherId] = [
      await addAnnotatedDocument('a'),
      await addAnnotatedDocument('b'),
    ];
    const addedPages = await new PageImporter(context.library, documentId).importDocument(otherId);

    await editPages(documentId, (plan) => [addedPages[1], ...keepThirdAndFirst(plan)]);

    expect(getNotePageIndexes(documentId)).toEqual({ b2: 0, a3: 1, a1: 2 });
    expect(getNotePageIndexes(otherId)).toEqual({ b1: 0, b2: 1, b3: 2 });
  });

  test('moves the items of a draft with their pages', async () => {
    const { id: documentId } = await context.addDocument();
    const key = { kind: 'stamps', documentId };
    const items = [0, 1, 2].map((pageIndex) => ({ pageIndex, id: `item${pageIndex}` }));
    await saveDraft(context.library, key, { items, deletedIds: ['x'] });

    await editPages(documentId, keepThirdAndFirst);

    expect(readDraft(context.library, key, z.unknown())).toEqual({
      items: [
        { pageIndex: 1, id: 'item0' },
        { pageIndex: 0, id: 'item2' },
      ],
      deletedIds: ['x'],
    });
  });

  test.each([
    [2, 0],
    [1, 1],
  ])('moves the reading position from page index %i to %i', async (pageIndex, expected) => {
    const { id } = await context.addDocument();
    await saveLastPageIndex(context.library, id, pageIndex);

    await editPages(id, keepThirdAndFirst);

    expect(getLastPageIndex(context.library, id)).toBe(expected);
  });

  test('refuses a plan of a file that has since been replaced', async () => {
    const { id } = await context.addDocument();
    const plan = await readPlan(id);
    await editPages(id, keepThirdAndFirst);

    const result = savePages(context.library, id, { originalPlan: plan, plan });

    await expect(result).rejects.toMatchObject({ code: 'invalid_request' });
  });

  test('keeps a document protected when annotated pages replace all of its own', async () => {
    const [documentId, { id: otherId }] = [
      await addUnlockedDocument(),
      await context.addDocument(),
    ];
    await context.addAnnotation(otherId, { type: 'text', text: 'Approved' });
    const importer = new PageImporter(context.library, documentId);
    const addedPages = await importer.importDocument(otherId);

    const { isProtected, filePath } = await editPages(documentId, () => addedPages);
    await importer.discardFiles();

    expect(isProtected).toBe(true);
    expect(extractText(context.resolvePath(filePath), { password: PASSWORD })).toContain(
      'Approved',
    );
    expect(context.listFiles().filter((path) => path.startsWith('tmp/'))).toEqual([]);
  });
});

test('mergeDocuments copies pages and annotations in the given order', async () => {
  const firstId = await addAnnotatedDocument('a');
  const secondId = await addAnnotatedDocument('b', {
    sourcePath: getFixturePath('linked-form-b.pdf'),
  });

  const merged = await mergeDocuments(context.library, [secondId, firstId], 'Both');

  expect(merged).toMatchObject({ name: 'Both', source: 'merge', pageCount: 6 });
  expect(extractText(context.resolvePath(merged.filePath))).toMatch(/^Document B page 1/);
  expect(getNotePageIndexes(merged.id)).toEqual({ b1: 0, b2: 1, b3: 2, a1: 3, a2: 4, a3: 5 });
});

test.each([
  { pageCount: 2501, sizeBytes: 1 },
  { pageCount: 1, sizeBytes: 100_000_001 },
])('checkMergeLimits refuses two documents of %j', (document) => {
  expect(() => checkMergeLimits([document, document])).toThrow('exceeds its limit');
});

test('splitDocument names each file after its range and copies its annotations', async () => {
  const documentId = await addAnnotatedDocument('a', { name: 'x'.repeat(120) });
  const { ranges } = parsePageRanges('1, 2-', { pageCount: 3 });

  const parts = await splitDocument(context.library, documentId, ranges);

  expect(
    parts.map(({ id, name, source }) => [name.replace(/x+/, 'x'), source, getNotePageIndexes(id)]),
  ).toEqual([
    ['x (page 1)', 'split', { a1: 0 }],
    ['x (pages 2-3)', 'split', { a2: 0, a3: 1 }],
  ]);
});

test('splitDocument creates no file if the last one fails', async () => {
  const { id } = await context.addDocument();
  const stateBefore = context.getState();
  const callEngine = context.engine.call;
  vi.spyOn(context.engine, 'call').mockImplementation(async (method, params, options) => {
    const result = await callEngine(method, params, options);
    if (method === 'assemblePages') truncateSync(context.resolvePath(params.outputs[2].path), 60);
    return result;
  });

  const result = splitDocument(context.library, id, listSinglePageRanges(3));

  await expect(result).rejects.toMatchObject({ code: 'corrupt_file' });
  expect(context.getState()).toEqual(stateBefore);
});

test('extractPages copies the selected pages in their planned order', async () => {
  const documentId = await addAnnotatedDocument('a');
  const plan = (await readPlan(documentId)).toReversed();
  const keys = new Set([plan[0].key, plan[2].key]);

  const extract = await extractPages(context.library, documentId, { plan, keys });

  expect(extract).toMatchObject({ name: 'Lease (pages 1, 3)', source: 'split', pageCount: 2 });
  expect(getNotePageIndexes(extract.id)).toEqual({ a3: 0, a1: 1 });
});

test.each([
  ['merge', (id) => mergeDocuments(context.library, [id, id], 'Both')],
  ['split', (id) => splitDocument(context.library, id, listSinglePageRanges(3))],
  [
    'extract',
    (id, plan) => extractPages(context.library, id, { plan, keys: new Set([plan[0].key]) }),
  ],
  ['import', (id) => new PageImporter(context.library, id).importDocument(id)],
])('%s refuses a protected document even while it is unlocked', async (_name, runOperation) => {
  const documentId = await addUnlockedDocument();

  const result = runOperation(documentId, await readPlan(documentId));

  await expect(result).rejects.toMatchObject({ code: 'protected_input' });
});
