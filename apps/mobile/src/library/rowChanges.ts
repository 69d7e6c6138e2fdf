import { rowSchemas, type Row, type TableName } from './schema';

export interface RowChange<T extends TableName = TableName> {
  tableName: T;
  id: string;
  /** Null deletes the row. */
  row: Row<T> | null;
}

/** Returns the change that inserts or replaces `row`. Throws if `row` violates its schema. */
export function putRow<T extends TableName>(tableName: T, row: Row<T>): RowChange<T> {
  // Validated as it will be read back, because one invalid row makes the database unreadable.
  const storedRow = rowSchemas[tableName].parse(JSON.parse(JSON.stringify(row)));
  return { tableName, id: row.id, row: storedRow };
}

export function deleteRow(tableName: TableName, id: string): RowChange {
  return { tableName, id, row: null };
}

export function isChangeOf<T extends TableName>(
  tableName: T,
  change: RowChange,
): change is RowChange & RowChange<T> {
  return change.tableName === tableName;
}
