import type { Database } from '../../platform/database';
import type { Platform } from '../../platform/platform';
import { getReferencedPaths } from '../fileReferences';
import { DIRECTORIES, getBaseName } from '../paths';
import { isChangeOf, putRow, type RowChange } from '../rowChanges';
import { TABLE_NAMES, type TableName } from '../schema';
import { findNewestDatabase } from './retainedDatabases';

const SCANS = [
  { startRowId: 0, clause: 'rowid > ? ORDER BY rowid' },
  { startRowId: Number.MAX_SAFE_INTEGER, clause: 'rowid < ? ORDER BY rowid DESC' },
];

/** Returns null if `read` fails twice. Only a failure that repeats is taken for damage. */
function readWithRetry<Result>(read: () => Promise<Result>): Promise<Result | null> {
  return read()
    .catch(read)
    .catch(() => null);
}

/** Reads one row at a time, so that a damaged page loses neither the rows before nor after it. */
async function readIntactJson(database: Database, tableName: TableName): Promise<string[]> {
  const jsonByRowId = new Map<number, string>();
  for (const { startRowId, clause } of SCANS) {
    const sql = `SELECT rowid, json FROM ${tableName} WHERE ${clause} LIMIT 1`;
    for (let rowId = startRowId; ;) {
      const [record] = (await readWithRetry(() => database.executeSql(sql, [rowId]))) ?? [];
      if (record === undefined || jsonByRowId.has(Number(record.rowid))) break;
      rowId = Number(record.rowid);
      jsonByRowId.set(rowId, String(record.json));
    }
  }
  return [...jsonByRowId].sort(([left], [right]) => left - right).map(([, json]) => json);
}

function parseValidRow(tableName: TableName, json: string): RowChange[] {
  try {
    return [putRow(tableName, JSON.parse(json))];
  } catch {
    return [];
  }
}

async function readValidRows(platform: Platform): Promise<RowChange[]> {
  const path = await findNewestDatabase(platform.fileSystem);
  const database = path === null ? null : await readWithRetry(() => platform.openDatabase(path));
  if (database === null) return [];
  // Without it, SQLite refuses every query on a file that is shorter than its header declares.
  await readWithRetry(() => database.executeSql('PRAGMA writable_schema = ON'));
  const changes: RowChange[] = [];
  for (const tableName of TABLE_NAMES) {
    for (const json of await readIntactJson(database, tableName)) {
      changes.push(...parseValidRow(tableName, json));
    }
  }
  await database.close();
  return changes;
}

function getOwnerId({ tableName, id, row }: RowChange): string | null {
  if (tableName === 'readingPositions') return id;
  return row && 'documentId' in row ? row.documentId : null;
}

/** Returns the valid rows of a database that does not load, if their files and documents exist. */
export async function salvageRows(platform: Platform): Promise<RowChange[]> {
  const listings = Object.values(DIRECTORIES).map((path) =>
    platform.fileSystem.listDirectory(path),
  );
  const storedNames = new Set((await Promise.all(listings)).flat());
  const isStored = (path: string): boolean => storedNames.has(getBaseName(path));

  const changes = (await readValidRows(platform))
    .map((change) =>
      isChangeOf('documents', change) && change.row && !isStored(change.row.thumbnailPath ?? '')
        ? putRow('documents', { ...change.row, thumbnailPath: null })
        : change,
    )
    .filter(({ tableName, row }) => getReferencedPaths(tableName, row).every(isStored));
  const documents = new Map(
    changes.filter((change) => isChangeOf('documents', change)).map(({ id, row }) => [id, row]),
  );
  return changes.filter((change) => {
    const ownerId = getOwnerId(change);
    return ownerId === null || documents.get(ownerId)?.isProtected === false;
  });
}
