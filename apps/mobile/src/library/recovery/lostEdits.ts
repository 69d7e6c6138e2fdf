/** On storage that ignores a flush, a power loss can keep an edit's commit but not its file. */
import { commitChanges } from '../commitChanges';
import { getAnnotationInsertions, getContentDeletions } from '../documents';
import { isFileComplete } from '../files';
import type { Library } from '../library';
import { changeDirectory } from '../paths';
import { deleteRow, putRow, type RowChange } from '../rowChanges';
import type { DocumentRow, VersionRow } from '../schema';

/** Annotations and drafts from after these operations do not match the file from before them. */
const ANNOTATION_CHANGING_OPERATIONS: VersionRow['operation'][] = ['flatten', 'pages'];

function getAnnotationReversal(library: Library, version: VersionRow): RowChange[] {
  const { documentId, annotations } = version;
  const deletions = (['annotations', 'drafts'] as const).flatMap((tableName) =>
    library.store.getDocumentRows(tableName, documentId).map(({ id }) => deleteRow(tableName, id)),
  );
  return [...deletions, ...getAnnotationInsertions(library, documentId, annotations)];
}

async function revertToCompleteVersion(library: Library, document: DocumentRow): Promise<void> {
  const versions = library.store.getDocumentRows('versions', document.id);
  for (const [index, version] of [...versions.entries()].reverse()) {
    if (!(await isFileComplete(library, version))) continue;
    const revertedVersions = versions.slice(index);
    const revertsAnnotations = revertedVersions.some(({ operation }) =>
      ANNOTATION_CHANGING_OPERATIONS.includes(operation),
    );
    const { pageCount, sizeBytes } = version;
    const filePath = changeDirectory(version.filePath, 'documents');
    const fileFields = { filePath, pageCount, sizeBytes, thumbnailPath: null };
    await library.platform.fileSystem.moveFile(version.filePath, filePath);
    return commitChanges(library, () => [
      putRow('documents', { ...document, ...fileFields, hasLostEdit: true }),
      ...revertedVersions.map(({ id }) => deleteRow('versions', id)),
      ...(revertsAnnotations ? getAnnotationReversal(library, version) : []),
    ]);
  }
}

/** Reverts to the document's encrypted `fallbackFile` if necessary, and otherwise deletes it. */
async function resolveFallback(
  library: Library,
  { fallbackFile, ...document }: DocumentRow,
): Promise<void> {
  const isReverted =
    fallbackFile !== undefined &&
    !(await isFileComplete(library, document)) &&
    (await isFileComplete(library, fallbackFile));
  if (!isReverted) return commitChanges(library, () => [putRow('documents', document)]);
  const fileFields = { ...fallbackFile, isProtected: true, thumbnailPath: null };
  return commitChanges(library, () => [
    putRow('documents', { ...document, ...fileFields, hasLostEdit: true }),
    ...getContentDeletions(library, document.id),
  ]);
}

/** Reverts each document whose file is missing or short to its newest complete file, if any. */
export async function revertLostEdits(library: Library): Promise<void> {
  const { store } = library;
  const editedIds = new Set(store.getRows('versions').map(({ documentId }) => documentId));
  for (const document of store.getRows('documents')) {
    if (document.fallbackFile) {
      await resolveFallback(library, document);
    } else if (editedIds.has(document.id) && !(await isFileComplete(library, document))) {
      await revertToCompleteVersion(library, document);
    }
  }
}

export function getRevertedDocuments({ store }: Library): DocumentRow[] {
  return store.getRows('documents').filter(({ hasLostEdit }) => hasLostEdit);
}

/** Records that the user has been told of the reverted documents. */
export function acknowledgeLostEdits(library: Library): Promise<void> {
  return commitChanges(library, () =>
    getRevertedDocuments(library).map((document) =>
      putRow('documents', { ...document, hasLostEdit: undefined }),
    ),
  );
}
