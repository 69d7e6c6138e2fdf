import { commitChanges } from './commitChanges';
import { createDocument } from './createDocuments';
import { getDocument } from './documents';
import { awaitWrite, isFileComplete, requireFileSize } from './files';
import type { Library } from './library';
import { appendWithinLimit } from './names';
import { changeDirectory } from './paths';
import { deleteRow, putRow, type RowChange } from './rowChanges';
import type { DocumentRow, VersionRow } from './schema';

export const MAX_VERSION_COUNT = 5;

/** Returns the row that records `document` as it is before `operation` replaces its file. */
export function createVersionRow(
  library: Library,
  document: DocumentRow,
  operation: VersionRow['operation'],
): VersionRow {
  return {
    id: library.platform.generateUuid(),
    documentId: document.id,
    filePath: changeDirectory(document.filePath, 'versions'),
    pageCount: document.pageCount,
    sizeBytes: document.sizeBytes,
    annotations: [...library.store.getDocumentRows('annotations', document.id)],
    operation,
    replacedAt: new Date().toISOString(),
  };
}

/** Returns the changes that add `version` and delete the oldest versions past the limit. */
export function getVersionChanges(library: Library, version: VersionRow): RowChange[] {
  const versions = [...library.store.getDocumentRows('versions', version.documentId), version];
  return [
    putRow('versions', version),
    ...versions.slice(0, -MAX_VERSION_COUNT).map(({ id }) => deleteRow('versions', id)),
  ];
}

/**
 * Moves the file of a committed `version` out of the backed-up directory. Never rejects: the row
 * protects the file by name in either directory, and the next start repeats the move.
 */
export async function moveVersionFile(library: Library, version: VersionRow): Promise<void> {
  const sourcePath = changeDirectory(version.filePath, 'documents');
  await library.platform.fileSystem.moveFile(sourcePath, version.filePath).catch(() => undefined);
}

/** Adds `version`, with its annotations, as a new document. Its own document does not change. */
export function restoreVersion(library: Library, version: VersionRow): Promise<DocumentRow> {
  const { documentId, filePath, annotations } = version;
  return library.queue.runExclusive([documentId], async () => {
    const { name, source } = getDocument(library, documentId);
    if (!(await isFileComplete(library, version))) await moveVersionFile(library, version);
    await requireFileSize(library, filePath);
    return createDocument(
      library,
      { name: appendWithinLimit(name, ' (earlier version)'), source, annotations },
      (outputPath) => awaitWrite(library.platform.fileSystem.copyFile(filePath, outputPath)),
    );
  });
}

/** Deletes the earlier versions of every document, after its pending operations. */
export function clearVersions(library: Library): Promise<void> {
  const { store, queue } = library;
  const documentIds = store.getRows('documents').map(({ id }) => id);
  return queue.runExclusive(documentIds, () =>
    commitChanges(library, () =>
      store.getRows('versions').map(({ id }) => deleteRow('versions', id)),
    ),
  );
}
