import type { Library } from './library';
import { DIRECTORIES, getBaseName } from './paths';
import { deleteRow, putRow, type RowChange } from './rowChanges';
import type { DocumentRow, VersionRow } from './schema';

const MAX_VERSION_COUNT = 5;

/** Returns the row that records `document` as it is before `operation` replaces its file. */
export function createVersionRow(
  library: Library,
  document: DocumentRow,
  operation: VersionRow['operation'],
): VersionRow {
  return {
    id: library.platform.generateUuid(),
    documentId: document.id,
    filePath: `${DIRECTORIES.versions}/${getBaseName(document.filePath)}`,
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
  const sourcePath = `${DIRECTORIES.documents}/${getBaseName(version.filePath)}`;
  await library.platform.fileSystem.moveFile(sourcePath, version.filePath).catch(() => undefined);
}
