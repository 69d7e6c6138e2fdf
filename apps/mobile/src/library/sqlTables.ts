import type { Database } from '../platform/database';
import type { RowChange } from './rowChanges';
import { rowSchemas, SCHEMA_VERSION, TABLE_NAMES } from './schema';

/** Applies the settings that make a commit durable and a deletion complete. */
export async function configureConnection(database: Database): Promise<void> {
  // A write-ahead log keeps deleted rows until it is overwritten. This journal ends with the commit.
  await database.executeSql('PRAGMA journal_mode = DELETE');
  await database.executeSql('PRAGMA secure_delete = ON');
  // Below EXTRA, a power loss can roll back a commit whose replaced file is already deleted.
  await database.executeSql('PRAGMA synchronous = EXTRA');
  // On iOS, a plain fsync leaves the data in the drive's cache, which reorders writes.
  await database.executeSql('PRAGMA fullfsync = ON');
}

export async function runTransaction<Result>(
  database: Database,
  action: () => Promise<Result>,
): Promise<Result> {
  try {
    await database.executeSql('BEGIN');
    const result = await action();
    await database.executeSql('COMMIT');
    return result;
  } catch (error) {
    // ROLLBACK fails if SQLite has already rolled back, as it may after SQLITE_FULL.
    await database.executeSql('ROLLBACK').catch(() => undefined);
    throw error;
  }
}

/** Returns 0 for a database that has not been initialized. */
export async function readSchemaVersion(database: Database): Promise<number> {
  const [result] = await database.executeSql('PRAGMA user_version');
  return Number(result?.user_version);
}

export async function createTables(database: Database): Promise<void> {
  for (const tableName of TABLE_NAMES) {
    await database.executeSql(
      `CREATE TABLE ${tableName} (id TEXT PRIMARY KEY NOT NULL, json TEXT NOT NULL)`,
    );
  }
  await database.executeSql(`PRAGMA user_version = ${SCHEMA_VERSION}`);
}

export async function writeRows(database: Database, changes: readonly RowChange[]): Promise<void> {
  for (const { tableName, id, row } of changes) {
    if (row === null) {
      await database.executeSql(`DELETE FROM ${tableName} WHERE id = ?`, [id]);
    } else {
      // Unlike REPLACE, an upsert keeps the rowid, which is the insertion order.
      await database.executeSql(
        `INSERT INTO ${tableName} VALUES (?, ?) ON CONFLICT (id) DO UPDATE SET json = excluded.json`,
        [id, JSON.stringify(row)],
      );
    }
  }
}

/** Returns whether `change` is committed. Rejects if an earlier transaction is still open. */
export async function isChangeCommitted(
  database: Database,
  { tableName, id, row }: RowChange,
): Promise<boolean> {
  const [record] = await runTransaction(database, () =>
    database.executeSql(`SELECT json FROM ${tableName} WHERE id = ?`, [id]),
  );
  return (record?.json ?? 'null') === JSON.stringify(row);
}

/** Returns every row in insertion order. Throws if the file is damaged or a row is invalid. */
export async function readRows(database: Database): Promise<RowChange[]> {
  // A damaged page can hide rows without failing a query, and cleanup would delete their files.
  const [result] = await database.executeSql('PRAGMA integrity_check(1)');
  if (result?.integrity_check !== 'ok') {
    throw new Error(`integrity_check returned ${result?.integrity_check}`);
  }
  const changes: RowChange[] = [];
  for (const tableName of TABLE_NAMES) {
    const records = await database.executeSql(`SELECT json FROM ${tableName} ORDER BY rowid`);
    for (const { json } of records) {
      const row = rowSchemas[tableName].parse(JSON.parse(String(json)));
      changes.push({ tableName, id: row.id, row });
    }
  }
  return changes;
}
