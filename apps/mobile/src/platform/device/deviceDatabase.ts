import { Paths } from 'expo-file-system';
import { openDatabaseAsync } from 'expo-sqlite';

import type { OpenDatabase } from '../database';

export const openDeviceDatabase: OpenDatabase = async (path) => {
  // A shared connection could carry an open transaction over from an earlier caller.
  const database = await openDatabaseAsync(path, { useNewConnection: true }, Paths.document.uri);
  return {
    executeSql: (sql, parameters = []) => database.getAllAsync(sql, [...parameters]),
    close: () => database.closeAsync(),
  };
};
