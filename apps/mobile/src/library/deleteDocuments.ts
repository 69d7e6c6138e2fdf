import { commitChanges } from './commitChanges';
import { getContentDeletions } from './documents';
import { discardShareCopies } from './files';
import type { Library } from './library';
import { deleteRow } from './rowChanges';

/** Deletes the documents and everything derived from them, in one transaction. */
export function deleteDocuments(library: Library, documentIds: readonly string[]): Promise<void> {
  const deletedIds = new Set<string | null>(documentIds);
  return library.queue.runExclusive(documentIds, async () => {
    await commitChanges(library, () => [
      ...documentIds.flatMap((documentId) => [
        deleteRow('documents', documentId),
        deleteRow('readingPositions', documentId),
        ...getContentDeletions(library, documentId),
      ]),
      ...library.store
        .getRows('conversionJobs')
        .filter(({ resultDocumentId }) => deletedIds.has(resultDocumentId))
        .map(({ id }) => deleteRow('conversionJobs', id)),
    ]);
    for (const documentId of documentIds) library.passwords.deletePassword(documentId);
    await discardShareCopies(library);
  });
}
