import { deleteDraft, getDraftId, readDraft, saveDraft, type DraftKey } from '../drafts';
import type { Library } from '../library';
import { putRow, type RowChange } from '../rowChanges';
import { annotationChangesSchema, hasChanges, type AnnotationChanges } from './annotationChanges';

interface DraftWriter {
  /** Replaces any changes that are still waiting for an earlier write. */
  scheduleWrite(changes: AnnotationChanges): void;
  /** Resolves when no write is running or waiting. Never rejects. */
  waitUntilIdle(): Promise<void>;
}

export function getAnnotationDraftKey(documentId: string): DraftKey {
  return { kind: 'annotations', documentId };
}

/** Omits the changes to pages and rows that no longer exist. Returns undefined if none remain. */
export function readAnnotationDraft(
  library: Library,
  documentId: string,
): AnnotationChanges | undefined {
  const draft = readDraft(library, getAnnotationDraftKey(documentId), annotationChangesSchema);
  if (draft === undefined) return undefined;
  const pageCount = library.store.getRow('documents', documentId)?.pageCount ?? 0;
  const changes = {
    changedRows: draft.changedRows.filter(({ pageIndex }) => pageIndex < pageCount),
    deletedIds: draft.deletedIds.filter((id) => library.store.getRow('annotations', id)),
  };
  return hasChanges(changes) ? changes : undefined;
}

/** Returns the update that removes the draft's edits of the rows that `newerChanges` affect. */
export function getDraftPruning(
  library: Library,
  documentId: string,
  newerChanges: AnnotationChanges,
): RowChange[] {
  const row = library.store.getRow('drafts', getDraftId(getAnnotationDraftKey(documentId)));
  const draft = readAnnotationDraft(library, documentId);
  if (row === undefined || draft === undefined) return [];
  const newerIds = [...newerChanges.changedRows.map(({ id }) => id), ...newerChanges.deletedIds];
  const content = {
    changedRows: draft.changedRows.filter(({ id }) => !newerIds.includes(id)),
    deletedIds: draft.deletedIds.filter((id) => !newerIds.includes(id)),
  };
  return [putRow('drafts', { ...row, content })];
}

/** Writes without a delay, because the system can terminate the process without notice. */
export function createDraftWriter(
  library: Library,
  documentId: string,
  onError: (error: unknown) => void,
): DraftWriter {
  const key = getAnnotationDraftKey(documentId);
  let pendingChanges: AnnotationChanges | null = null;
  let lastWrite = Promise.resolve();

  async function writePendingChanges(): Promise<void> {
    const changes = pendingChanges;
    pendingChanges = null;
    if (changes === null) return;
    await (hasChanges(changes) ? saveDraft(library, key, changes) : deleteDraft(library, key));
  }

  return {
    scheduleWrite(changes) {
      pendingChanges = changes;
      lastWrite = lastWrite.then(writePendingChanges).catch(onError);
    },
    waitUntilIdle: () => lastWrite,
  };
}
