export type SqlValue = string | number | null;

/** One SQLite connection. The caller serializes transactions. */
export interface Database {
  /** Runs one statement and returns its rows, if it has any. */
  executeSql(sql: string, parameters?: readonly SqlValue[]): Promise<Record<string, SqlValue>[]>;
  close(): Promise<void>;
}

/** Opens or creates the SQLite file at `path`, relative to the document directory. */
export type OpenDatabase = (path: string) => Promise<Database>;
