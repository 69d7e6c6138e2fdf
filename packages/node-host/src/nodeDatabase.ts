import { mkdir } from 'node:fs/promises';
import path from 'node:path';

import type { Database, SqlValue } from '@paperdesk/mobile/platform/database';
import Sqlite from 'libsql';

/** Opens or creates the SQLite file at `relativePath` inside `rootDirectory`. */
export async function openNodeDatabase(
  rootDirectory: string,
  relativePath: string,
): Promise<Database> {
  const filePath = path.join(rootDirectory, relativePath);
  await mkdir(path.dirname(filePath), { recursive: true });
  const connection = new Sqlite(filePath);
  return {
    async executeSql(sql, parameters = []) {
      const statement = connection.prepare(sql);
      if (statement.columns().length > 0) {
        return statement.all([...parameters]) as Record<string, SqlValue>[];
      }
      statement.run([...parameters]);
      return [];
    },
    async close() {
      if (!connection.open) return;
      // libsql holds a transaction's lock until its statements are garbage-collected.
      if (connection.inTransaction) connection.exec('ROLLBACK');
      connection.close();
    },
  };
}
