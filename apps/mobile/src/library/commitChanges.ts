import { AppError } from '@paperdesk/contracts';

import { getReferencedPaths } from './fileReferences';
import { awaitWrite, discardFiles } from './files';
import type { Library } from './library';
import { DATABASE_PATH, getBaseName } from './paths';
import { isChangeOf, type RowChange } from './rowChanges';
import type { DocumentRow } from './schema';
import { runTransaction, writeRows } from './sqlTables';
import type { LibraryStore } from './store';

/** Keeps the last change of each row, unless it leaves the row as it is. */
function getEffectiveChanges(store: LibraryStore, changes: readonly RowChange[]): RowChange[] {
  const lastChanges = new Map(
    changes.map((change) => [`${change.tableName}/${change.id}`, change]),
  );
  return [...lastChanges.values()].filter(
    ({ tableName, id, row }) =>
      JSON.stringify(row) !== JSON.stringify(store.getRow(tableName, id) ?? null),
  );
}

/** Throws if `changes` store content for a document that is missing or protected afterwards. */
function checkContentRows(store: LibraryStore, changes: readonly RowChange[]): void {
  const changedDocuments = new Map<string, DocumentRow | null>();
  for (const change of changes) {
    if (isChangeOf('documents', change)) changedDocuments.set(change.id, change.row);
  }
  for (const { tableName, row } of changes) {
    if (row === null || !('documentId' in row) || row.documentId === null) continue;
    const document = changedDocuments.has(row.documentId)
      ? changedDocuments.get(row.documentId)
      : store.getRow('documents', row.documentId);
    const subject = `documentId ${row.documentId} of a row in ${tableName}`;
    if (!document) throw new AppError('file_not_found', `${subject} does not exist`);
    if (document.isProtected) throw new AppError('protected_input', `${subject} is protected`);
  }
}

/** Returns the paths of the files that lose their row through `changes`. */
function getReleasedPaths(store: LibraryStore, changes: readonly RowChange[]): string[] {
  const retainedNames = new Set(
    changes.flatMap(({ tableName, row }) => getReferencedPaths(tableName, row)).map(getBaseName),
  );
  return changes
    .flatMap(({ tableName, id }) => getReferencedPaths(tableName, store.getRow(tableName, id)))
    .filter((path) => !retainedNames.has(getBaseName(path)));
}

/**
 * Writes changed rows in one SQL transaction, then updates the store, then deletes the files that
 * those rows no longer reference. If it rejects, nothing has changed.
 *
 * `getChanges` runs after all earlier commits, so what it reads from the store is current.
 */
export async function commitChanges(
  library: Library,
  getChanges: () => readonly RowChange[],
): Promise<void> {
  const { database, store, queue } = library;
  const releasedPaths = await queue.runExclusive([DATABASE_PATH], async () => {
    const changes = getEffectiveChanges(store, getChanges());
    if (changes.length === 0) return [];
    checkContentRows(store, changes);
    const paths = getReleasedPaths(store, changes);
    await awaitWrite(runTransaction(database, () => writeRows(database, changes)));
    store.applyChanges(changes);
    return paths;
  });
  await discardFiles(library, releasedPaths);
}
