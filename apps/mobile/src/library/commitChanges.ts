import { AppError } from '@paperdesk/contracts';

import { getReferencedPaths } from './fileReferences';
import { awaitWrite, discardFiles } from './files';
import type { Library } from './library';
import { changeDirectory, DATABASE_PATH, getBaseName } from './paths';
import { isChangeOf, type RowChange } from './rowChanges';
import type { DocumentRow } from './schema';
import { isChangeCommitted, runTransaction, writeRows } from './sqlTables';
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
    .flatMap(({ tableName, id }) => {
      const paths = getReferencedPaths(tableName, store.getRow(tableName, id));
      if (tableName !== 'versions') return paths;
      // The file of a version whose move failed is still in the documents directory.
      return paths.flatMap((path) => [path, changeDirectory(path, 'documents')]);
    })
    .filter((path) => !retainedNames.has(getBaseName(path)));
}

/** Applies `unconfirmedChanges` to the store if they are committed, and returns whether they are. */
async function confirmChanges(library: Library): Promise<boolean> {
  const changes = library.unconfirmedChanges;
  const [firstChange] = changes;
  if (firstChange === undefined) return false;
  // A transaction is atomic and each change alters its row, so one row shows the outcome.
  const isCommitted = await isChangeCommitted(library.database, firstChange);
  library.unconfirmedChanges = [];
  if (isCommitted) library.store.applyChanges(changes);
  return isCommitted;
}

async function writeChanges(library: Library, changes: readonly RowChange[]): Promise<void> {
  const { database, store } = library;
  try {
    await runTransaction(database, () => writeRows(database, changes));
  } catch (error) {
    // COMMIT can fail after it has taken effect, for example in the final directory sync.
    library.unconfirmedChanges = changes;
    if (await confirmChanges(library).catch(() => false)) return;
    throw error;
  }
  store.applyChanges(changes);
}

/**
 * Writes changed rows in one SQL transaction, then updates the store, then deletes the files that
 * those rows no longer reference. If it rejects, nothing has changed, unless the database has
 * also become unreadable: then the files of both outcomes are kept until it can be read.
 *
 * `getChanges` runs after all earlier commits, so what it reads from the store is current.
 */
export async function commitChanges(
  library: Library,
  getChanges: () => readonly RowChange[],
): Promise<void> {
  const { store, queue } = library;
  const releasedPaths = await queue.runExclusive([DATABASE_PATH], async () => {
    await awaitWrite(confirmChanges(library));
    const changes = getEffectiveChanges(store, getChanges());
    if (changes.length === 0) return [];
    checkContentRows(store, changes);
    const paths = getReleasedPaths(store, changes);
    await awaitWrite(writeChanges(library, changes));
    return paths;
  });
  await discardFiles(library, releasedPaths);
}
