import { createIndexes } from 'tinybase/indexes';
import { createStore } from 'tinybase/store';

import type { RowChange } from './rowChanges';
import { CONTENT_TABLE_NAMES, type ContentTableName, type Row, type TableName } from './schema';

/**
 * The committed rows. A read returns the same object until its data changes, so results can be
 * React snapshots. Callers must not mutate them.
 *
 * A tinybase row holds its JSON in one cell, as in SQLite: tinybase reserves some string prefixes
 * for its own encoding, and a name or a note may start with any character.
 */
export class LibraryStore {
  private readonly store = createStore();
  private readonly indexes = createIndexes(this.store);
  /** Parsed rows, by table name and id. */
  private readonly rowCache = new Map<string, unknown>();
  /** Row lists, by table name and then by document id, or null for the whole table. */
  private readonly listCache = new Map<TableName, Map<string | null, unknown>>();

  constructor() {
    for (const tableName of CONTENT_TABLE_NAMES) {
      this.indexes.setIndexDefinition(tableName, tableName, 'documentId');
    }
  }

  getRow<T extends TableName>(tableName: T, id: string): Row<T> | undefined {
    const json = this.store.getCell(tableName, id, 'json');
    if (typeof json !== 'string') return undefined;
    const cacheKey = `${tableName}/${id}`;
    if (!this.rowCache.has(cacheKey)) this.rowCache.set(cacheKey, JSON.parse(json));
    return this.rowCache.get(cacheKey) as Row<T>;
  }

  /** Returns all rows in insertion order. */
  getRows<T extends TableName>(tableName: T): readonly Row<T>[] {
    return this.getList(tableName, null, () => this.store.getRowIds(tableName));
  }

  /** Returns the rows that belong to `documentId`, in insertion order. */
  getDocumentRows<T extends ContentTableName>(tableName: T, documentId: string): readonly Row<T>[] {
    return this.getList(tableName, documentId, () =>
      this.indexes.getSliceRowIds(tableName, documentId),
    );
  }

  /** Listens to the row `id`, or to the whole table if it is null. Returns the removal function. */
  addListener(tableName: TableName, id: string | null, listener: () => void): () => void {
    const listenerId =
      id === null
        ? this.store.addTableListener(tableName, listener)
        : this.store.addRowListener(tableName, id, listener);
    return () => void this.store.delListener(listenerId);
  }

  /** Only for changes that are in the database. Operations call `commitChanges`. */
  applyChanges(changes: readonly RowChange[]): void {
    this.store.transaction(() => {
      for (const { tableName, id, row } of changes) {
        this.rowCache.delete(`${tableName}/${id}`);
        this.listCache.delete(tableName);
        if (row === null) {
          this.store.delRow(tableName, id);
        } else {
          const indexCells = 'documentId' in row && { documentId: row.documentId ?? '' };
          this.store.setRow(tableName, id, { json: JSON.stringify(row), ...indexCells });
        }
      }
    });
  }

  private getList<T extends TableName>(
    tableName: T,
    documentId: string | null,
    getIds: () => string[],
  ): readonly Row<T>[] {
    const lists = this.listCache.get(tableName) ?? new Map<string | null, unknown>();
    if (!lists.has(documentId)) {
      const rows = getIds().map((id) => this.getRow(tableName, id));
      this.listCache.set(tableName, lists.set(documentId, rows));
    }
    return lists.get(documentId) as Row<T>[];
  }
}
