import { randomUUID } from 'node:crypto';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';

import { relativePathSchema } from '@paperdesk/contracts';
import { createNodeArchiver } from '@paperdesk/node-host/nodeArchiver';
import { openNodeDatabase } from '@paperdesk/node-host/nodeDatabase';
import { createNodeFileSystem } from '@paperdesk/node-host/nodeFileSystem';
import { createNodeImageConverter } from '@paperdesk/node-host/nodeImageConverter';
import { createNodeNetwork } from '@paperdesk/node-host/nodeNetwork';

import type { Database } from '../../src/platform/database';
import type { FileRange } from '../../src/platform/fileSystem';
import type { UploadOptions, UploadRequest } from '../../src/platform/network';

type AdapterMethod = (...args: never[]) => unknown;

export interface NodeAdapters {
  /** `args` and the result are JSON values. Uploads and archives use `options`. */
  callMethod(methodName: string, args: unknown[], options: UploadOptions): Promise<unknown>;
  closeDatabases(): Promise<void>;
}

function parsePath(value: unknown): string {
  return relativePathSchema.parse(value);
}

/** The URI of a picked file is its path relative to `cacheDirectory`. */
export function createNodeAdapters(
  documentDirectory: string,
  cacheDirectory: string,
): NodeAdapters {
  const archiver = createNodeArchiver(documentDirectory);
  const fileSystem = createNodeFileSystem(documentDirectory);
  const imageConverter = createNodeImageConverter(documentDirectory);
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

  function createMethods(options: UploadOptions): Record<string, AdapterMethod> {
    const archiveOptions = {
      signal: options.signal,
      onProgress: (fraction: number) => options.onProgress(fraction, 1),
    };
    return {
      createArchive: (source, archive) =>
        archiver.createArchive(parsePath(source), parsePath(archive), archiveOptions),
      getExtractedSize: (archive) => archiver.getExtractedSize(parsePath(archive)),
      extractArchive: (archive, output) =>
        archiver.extractArchive(parsePath(archive), parsePath(output), archiveOptions),
      getFileSize: (path) => fileSystem.getFileSize(parsePath(path)),
      getFreeBytes: () => fileSystem.getFreeBytes(),
      listDirectory: (path) => fileSystem.listDirectory(parsePath(path)),
      readHeader: async (path, length) => [
        ...(await fileSystem.readHeader(parsePath(path), length)),
      ],
      readText: (path) => fileSystem.readText(parsePath(path)),
      writeFile: (path, content, encoding) =>
        fileSystem.writeFile(parsePath(path), content, encoding),
      appendRanges: (path, ranges: FileRange[]) =>
        fileSystem.appendRanges(
          parsePath(path),
          ranges.map((range) => ({ ...range, path: parsePath(range.path) })),
        ),
      copyFile: (source, destination) =>
        fileSystem.copyFile(parsePath(source), parsePath(destination)),
      moveFile: (source, destination) =>
        fileSystem.moveFile(parsePath(source), parsePath(destination)),
      importFile(source, destination) {
        const sourceUri = pathToFileURL(join(cacheDirectory, parsePath(source))).href;
        return fileSystem.importFile(sourceUri, parsePath(destination));
      },
      deletePath: (path) => fileSystem.deletePath(parsePath(path)),
      convertToJpeg: (input, output, jpgQuality) =>
        imageConverter.convertToJpeg(parsePath(input), parsePath(output), jpgQuality),
      uploadFile(request: UploadRequest) {
        [request.file.path, request.responsePath].forEach(parsePath);
        return network.uploadFile(request, options);
      },
      async openDatabase(path) {
        const connectionId = randomUUID();
        databases.set(connectionId, await openNodeDatabase(documentDirectory, parsePath(path)));
        return connectionId;
      },
      executeSql: (connectionId, sql, parameters) =>
        getDatabase(connectionId).executeSql(sql, parameters),
      closeDatabase,
    };
  }

  return {
    async callMethod(methodName, args, options) {
      const method = createMethods(options)[methodName];
      if (!method) throw new Error(`Unknown methodName ${methodName}`);
      return method(...(args as never[]));
    },
    async closeDatabases() {
      await Promise.all([...databases.keys()].map(closeDatabase));
    },
  };
}
