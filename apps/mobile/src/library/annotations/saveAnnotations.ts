import type { CallOptions } from '../../engine/engineClient';
import { commitChanges } from '../commitChanges';
import { getDocument } from '../documents';
import { getDraftId } from '../drafts';
import type { Library } from '../library';
import { replaceDocumentFile, type DocumentEdit } from '../replaceDocumentFile';
import { deleteRow, putRow, type RowChange } from '../rowChanges';
import type { AnnotationChanges, Annotations } from './annotationChanges';
import { getAnnotationDraftKey, getDraftPruning } from './annotationDraft';

function getDraftDeletion(documentId: string): RowChange {
  return deleteRow('drafts', getDraftId(getAnnotationDraftKey(documentId)));
}

/** Writes only the changed rows, and unless `keepsDraft` deletes the draft in that transaction. */
export function saveAnnotations(
  library: Library,
  documentId: string,
  changes: AnnotationChanges,
  { keepsDraft = false } = {},
): Promise<void> {
  return library.queue.runExclusive([documentId], () =>
    commitChanges(library, () => [
      ...changes.changedRows.map((row) => putRow('annotations', row)),
      ...changes.deletedIds.map((id) => deleteRow('annotations', id)),
      putRow('documents', {
        ...getDocument(library, documentId),
        updatedAt: new Date().toISOString(),
      }),
      ...(keepsDraft
        ? getDraftPruning(library, documentId, changes)
        : [getDraftDeletion(documentId)]),
    ]),
  );
}

/** Draws `annotations` into a new file, and deletes the rows and the draft in its transaction. */
export async function flattenDocument(
  library: Library,
  documentId: string,
  annotations: Annotations,
  options?: CallOptions,
): Promise<void> {
  const edit: DocumentEdit = {
    operation: 'flatten',
    writeFile: ({ inputFile, outputPath }) =>
      library.engine.call(
        'flattenAnnotations',
        { inputFile, annotations: [...annotations], outputPath },
        options,
      ),
    mapAnnotations: () => [],
    getChanges: () => [getDraftDeletion(documentId)],
  };
  await replaceDocumentFile(library, documentId, edit, options);
}
