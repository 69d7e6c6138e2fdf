import { randomUUID } from 'node:crypto';

import { openNodeDatabase } from '@paperdesk/node-host/nodeDatabase';
import { createNodeFileSystem } from '@paperdesk/node-host/nodeFileSystem';
import { createNodeImageConverter } from '@paperdesk/node-host/nodeImageConverter';
import { createNodeNetwork } from '@paperdesk/node-host/nodeNetwork';

import type { Database, SqlValue } from '../../src/platform/database';
import type { UploadOptions, UploadRequest } from '../../src/platform/network';

type AdapterMethod = (...args: never[]) => unknown;

export interface NodeAdapters {
  /** `args` and the result are JSON values. Only `uploadFile` uses `options`. */
  callMethod(methodName: string, args: unknown[], options: UploadOptions): Promise<unknown>;
  closeDatabases(): Promise<void>;
}

export function createNodeAdapters(documentDirectory: string): NodeAdapters {
  const fileSystem = createNodeFileSystem(documentDirectory);
  const network = createNodeNetwork(documentDirectory);
  const databases = new Map<string, Database>();

  function getDatabase(connectionId: string): Database {
    const database = databases.get(connectionId);
    if (!database) throw new Error(`connectionId ${connectionId} is closed; reload the page`);
    return database;
  }

  async function closeDatabase(connectionId: string): Promise<void> {
    const database = getDatabase(connectionId);
    databases.delete(connectionId);
    await database.close();
  }

  const methods: Record<string, AdapterMethod> = {
    ...fileSystem,
    ...createNodeImageConverter(documentDirectory),
    readHeader: async (path: string, length: number) => [
      ...(await fileSystem.readHeader(path, length)),
    ],
    async openDatabase(path: string) {
      const connectionId = randomUUID();
      databases.set(connectionId, await openNodeDatabase(documentDirectory, path));
      return connectionId;
    },
    executeSql: (connectionId: string, sql: string, parameters: SqlValue[]) =>
      getDatabase(connectionId).executeSql(sql, parameters),
    closeDatabase,
  };

  return {
    async callMethod(methodName, args, options) {
      if (methodName === 'uploadFile') return network.uploadFile(args[0] as UploadRequest, options);
      if (!Object.hasOwn(methods, methodName)) throw new Error(`Unknown method ${methodName}`);
      return methods[methodName]?.(...(args as never[]));
    },
    async closeDatabases() {
      await Promise.all([...databases.keys()].map(closeDatabase));
    },
  };
}
