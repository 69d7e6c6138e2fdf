import { commitChanges } from './commitChanges';
import type { Library } from './library';
import { putRow } from './rowChanges';

/** Returns the last page read, or the last page if an edit has since removed it. */
export function getLastPageIndex({ store }: Library, documentId: string): number {
  const pageCount = store.getRow('documents', documentId)?.pageCount ?? 1;
  return Math.min(store.getRow('readingPositions', documentId)?.pageIndex ?? 0, pageCount - 1);
}

/** Leaves the document's row, and so its `updatedAt`, unchanged. Ignores a deleted document. */
export function saveLastPageIndex(
  library: Library,
  documentId: string,
  pageIndex: number,
): Promise<void> {
  return commitChanges(library, () => {
    const isDeleted = library.store.getRow('documents', documentId) === undefined;
    if (isDeleted || pageIndex === getLastPageIndex(library, documentId)) return [];
    return [putRow('readingPositions', { id: documentId, pageIndex })];
  });
}
