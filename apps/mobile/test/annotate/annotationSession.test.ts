import { MAX_ANNOTATION_TEXT_LENGTH } from '@paperdesk/contracts';
import { findChangedRect } from '@paperdesk/test-support/bitmap';
import { decodeImage } from '@paperdesk/test-support/decodeImage';
import { extractText } from '@paperdesk/test-support/poppler';
import { describe, expect, test, vi } from 'vitest';

import { createTextBox, getDisplayRect } from '../../src/library/annotations/annotationContent';
import {
  getAnnotationDraftKey,
  readAnnotationDraft,
} from '../../src/library/annotations/annotationDraft';
import { createAnnotationSession } from '../../src/library/annotations/annotationSession';
import { fitText } from '../../src/library/annotations/fitText';
import { saveAnnotations } from '../../src/library/annotations/saveAnnotations';
import { createAnnotationRow, getDocument } from '../../src/library/documents';
import { saveDraft } from '../../src/library/drafts';
import { unlockDocument } from '../../src/library/locking';
import { PASSWORD, setUpTestLibrary } from '../library/testLibrary';

const context = setUpTestLibrary();

const PAGE = {
  pageIndex: 2,
  width: 612,
  height: 792,
  rotationDegrees: 0,
  cropBox: { x: 0, y: 0, width: 612, height: 792 },
};

function startSession(document) {
  return createAnnotationSession(context.library, document.id, (error) =>
    expect.unreachable(String(error)),
  );
}

function createRow(document, text, pageIndex = PAGE.pageIndex) {
  const rect = { x: 100, y: 100, width: 200, height: 20 };
  const content = { ...createTextBox(PAGE, [0, 0], []), rect, text, pageIndex };
  return createAnnotationRow(context.library, document.id, content);
}

function getRows(tableName) {
  return context.library.store.getRows(tableName);
}

function readText(document, password?) {
  return extractText(context.resolvePath(getDocument(context.library, document.id).filePath), {
    password,
  });
}

function waitForDraft(text) {
  return vi.waitFor(() => expect(JSON.stringify(getRows('drafts'))).toContain(text), 30_000);
}

test('a text box that is left blank adds no undo step', async () => {
  const document = await context.addDocument();
  const session = startSession(document);

  session.putAnnotation(createRow(document, ' '));

  expect(session.getState()).toMatchObject({ annotations: [], canUndo: false });
});

describe('save', () => {
  test('stores additions, edits and deletions in drawing order', async () => {
    const document = await context.addDocument();
    const edited = await context.addAnnotation(document.id, { pageIndex: 1 });
    const deleted = await context.addAnnotation(document.id, { pageIndex: 1 });
    const session = startSession(document);
    session.putAnnotation(createRow(document, 'Added'));
    session.putAnnotation({ ...edited, color: '#4CE06A' });
    session.deleteAnnotation(deleted.id);

    await session.save();

    await context.restart();
    expect(getRows('annotations')).toMatchObject([
      { id: edited.id, color: '#4CE06A' },
      { text: 'Added' },
    ]);
    expect(getRows('drafts')).toEqual([]);
  });

  test('leaves out the rows that did not change', async () => {
    const document = await context.addDocument();
    await context.addAnnotation(document.id);
    const session = startSession(document);
    const added = createRow(document, 'Added');

    session.putAnnotation(added);

    await waitForDraft('Added');
    expect(session.getState().unsavedChanges).toEqual({ changedRows: [added], deletedIds: [] });
  });

  test('changes nothing after every step is undone', async () => {
    const document = await context.addDocument();
    const stateBefore = context.getState();
    const session = startSession(document);
    session.putAnnotation(createRow(document, 'Added'));
    session.undo();

    await session.save();

    expect(context.getState()).toEqual(stateBefore);
  });

  test('draws first-page annotations on the thumbnail', async () => {
    const document = await context.addDocument();
    const before = await decodeImage(context.resolvePath(document.thumbnailPath));
    const session = startSession(document);
    session.putAnnotation(createRow(document, 'Added', 0));

    await session.save();

    await context.library.queue.runExclusive([document.id], async () => {});
    const after = await decodeImage(context.resolvePath(getRows('documents')[0].thumbnailPath));
    expect(findChangedRect(before, after)).not.toBeNull();
  });
});

describe('the draft', () => {
  test('restores unsaved steps and half-typed text after a restart', async () => {
    const document = await context.addDocument();
    const deleted = await context.addAnnotation(document.id);
    const session = startSession(document);
    session.deleteAnnotation(deleted.id);
    session.putAnnotation(createRow(document, 'Finished'));
    session.setPreview(createRow(document, 'Half typ'));
    await waitForDraft('Half typ');

    await context.restart();

    expect(startSession(document).getState().annotations).toEqual(session.getState().annotations);
  });

  test('omits annotations past the last page', async () => {
    const document = await context.addDocument();
    const changedRows = [
      createRow(document, 'Kept'),
      createRow(document, 'Omitted', document.pageCount),
    ];

    await saveDraft(context.library, getAnnotationDraftKey(document.id), {
      changedRows,
      deletedIds: [],
    });

    expect(startSession(document).getState().annotations).toMatchObject([{ text: 'Kept' }]);
  });

  test('is not offered if none of its changes still applies', async () => {
    const document = await context.addDocument();
    const changes = { changedRows: [], deletedIds: [createRow(document, 'Deleted').id] };

    await saveDraft(context.library, getAnnotationDraftKey(document.id), changes);

    expect(readAnnotationDraft(context.library, document.id)).toBeUndefined();
  });

  test('is left by a save with keepsDraft', async () => {
    const document = await context.addDocument();
    startSession(document).putAnnotation(createRow(document, 'Unsaved'));
    await waitForDraft('Unsaved');
    const changes = { changedRows: [createRow(document, 'Saved')], deletedIds: [] };

    await saveAnnotations(context.library, document.id, changes, { keepsDraft: true });

    expect(startSession(document).getState().annotations).toMatchObject([
      { text: 'Saved' },
      { text: 'Unsaved' },
    ]);
  });

  test.each([
    ['edit', (row) => ({ changedRows: [{ ...row, text: 'Older' }], deletedIds: [] })],
    ['deletion', (row) => ({ changedRows: [], deletedIds: [row.id] })],
  ])('loses its %s of a row that is saved later', async (_name, getDraft) => {
    const document = await context.addDocument();
    const row = createRow(document, 'Original');
    await saveAnnotations(context.library, document.id, { changedRows: [row], deletedIds: [] });
    await saveDraft(context.library, getAnnotationDraftKey(document.id), getDraft(row));
    const changes = { changedRows: [{ ...row, text: 'Newer' }], deletedIds: [] };

    await saveAnnotations(context.library, document.id, changes, { keepsDraft: true });

    expect(startSession(document).getState().annotations).toMatchObject([{ text: 'Newer' }]);
  });

  test('is deleted by discard, also while a write is pending', async () => {
    const document = await context.addDocument();
    const session = startSession(document);
    session.putAnnotation(createRow(document, 'First'));
    await waitForDraft('First');
    session.putAnnotation(createRow(document, 'Second'));

    await session.discard();

    expect(getRows('drafts')).toEqual([]);
  });
});

describe('flatten', () => {
  test('writes saved and unsaved annotations once, and leaves no row or draft', async () => {
    const document = await context.addDocument();
    await context.addAnnotation(document.id, { type: 'text', text: 'Stored' });
    const session = startSession(document);
    session.putAnnotation(createRow(document, 'Added'));

    await session.flatten();

    await context.restart();
    expect(readText(document).match(/Stored|Added/g)).toEqual(['Stored', 'Added']);
    expect([...getRows('annotations'), ...getRows('drafts')]).toEqual([]);
  });

  test('keeps the file, the rows and the draft if its transaction fails', async () => {
    const document = await context.addDocument();
    await context.addAnnotation(document.id);
    const session = startSession(document);
    session.putAnnotation(createRow(document, 'Added'));
    await waitForDraft('Added');
    const stateBefore = context.getState();
    vi.spyOn(context.library.database, 'executeSql').mockRejectedValueOnce(
      new Error('SQLITE_FULL'),
    );

    await expect(session.flatten()).rejects.toMatchObject({ code: 'storage_full' });

    expect(context.getState()).toEqual(stateBefore);
  });

  test('leaves no readable copy of the text of a protected document', async () => {
    const document = await context.addProtectedDocument();
    await unlockDocument(context.library, document.id, PASSWORD);
    const executeSql = vi.spyOn(context.library.database, 'executeSql');
    const session = startSession(document);
    session.putAnnotation(createRow(document, 'Confidential'));

    await session.flatten();

    expect(readText(document, PASSWORD)).toContain('Confidential');
    expect(() => readText(document)).toThrow(/password/);
    expect(JSON.stringify(executeSql.mock.calls)).not.toContain('Confidential');
  });
});

describe('fitText', () => {
  test.each([0, 90])(
    'keeps long text inside a page that is then rotated by %i',
    async (rotationDegrees) => {
      const textBox = {
        ...createTextBox(PAGE, [600, 780], []),
        text: 'near the corner '.repeat(9),
      };

      const { annotation } = await fitText(context.engine, textBox, { ...PAGE, rotationDegrees });

      const { x, y, width, height } = getDisplayRect(annotation, PAGE);
      expect(width).toBeGreaterThan(80);
      expect([x + width, y + height]).toEqual([expect.closeTo(612), expect.closeTo(792)]);
    },
  );

  test.each([
    ['unsupported_characters', '🎉'],
    ['exceeds_page', 'line\n'.repeat(60)],
    ['too_long', 'a'.repeat(MAX_ANNOTATION_TEXT_LENGTH + 1)],
  ])('reports %s', async (code, text) => {
    const textBox = { ...createTextBox(PAGE, [50, 50], []), text };

    expect(await fitText(context.engine, textBox, PAGE)).toMatchObject({ problem: { code } });
  });
});
