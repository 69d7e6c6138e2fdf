import * as fs from 'node:fs';
import { dirname, resolve } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

import type { FileRange, FileSystem } from '@paperdesk/mobile/platform/fileSystem';

const { COPYFILE_EXCL, COPYFILE_FICLONE } = fs.constants;
const copyBuffer = Buffer.allocUnsafe(2 ** 20);

/** Returns `fallback` if `operation` fails because its path does not exist. */
function defaultIfMissing<T>(operation: () => T, fallback: T): T {
  try {
    return operation();
  } catch (error) {
    const { code } = error as NodeJS.ErrnoException;
    if (code === 'ENOENT' || code === 'ENOTDIR') return fallback;
    throw error;
  }
}

function withDescriptor<T>(path: string, flags: string, action: (descriptor: number) => T): T {
  const descriptor = fs.openSync(path, flags);
  try {
    return action(descriptor);
  } finally {
    fs.closeSync(descriptor);
  }
}

/**
 * Only whole-file copies leave the JavaScript thread, much as on a phone. A thread pool round trip
 * takes longer than most of the other calls.
 */
export function createNodeFileSystem(rootDirectory: string): FileSystem {
  const resolvePath = (path: string): string => resolve(rootDirectory, path);

  function prepareOutputPath(path: string): string {
    fs.mkdirSync(dirname(resolvePath(path)), { recursive: true });
    return resolvePath(path);
  }

  return {
    getUri: (path) => pathToFileURL(resolvePath(path)).href,

    async getFileSize(path) {
      const stats = fs.existsSync(resolvePath(path)) ? fs.statSync(resolvePath(path)) : null;
      return stats?.isFile() ? stats.size : null;
    },

    async getFreeBytes() {
      const { bavail, bsize } = fs.statfsSync(rootDirectory);
      return bavail * bsize;
    },

    listDirectory: async (path) => defaultIfMissing(() => fs.readdirSync(resolvePath(path)), []),

    readHeader: async (path, length) =>
      withDescriptor(resolvePath(path), 'r', (input) => {
        const header = new Uint8Array(length);
        return header.slice(0, fs.readSync(input, header));
      }),

    readText: async (path) => fs.readFileSync(resolvePath(path), 'utf8'),

    async writeFile(path, content, encoding) {
      fs.writeFileSync(prepareOutputPath(path), content, encoding);
    },

    async appendRanges(path, ranges) {
      const absoluteRanges = ranges.map((range) => ({ ...range, path: resolvePath(range.path) }));
      withDescriptor(prepareOutputPath(path), 'a', (output) => {
        for (const bytes of readRanges(absoluteRanges)) fs.appendFileSync(output, bytes);
      });
    },

    async copyFile(sourcePath, destinationPath) {
      const mode = COPYFILE_EXCL | COPYFILE_FICLONE;
      await fs.promises.copyFile(resolvePath(sourcePath), prepareOutputPath(destinationPath), mode);
    },

    async moveFile(sourcePath, destinationPath) {
      const outputPath = prepareOutputPath(destinationPath);
      if (fs.existsSync(outputPath)) throw new Error(`destinationPath ${destinationPath} exists`);
      fs.renameSync(resolvePath(sourcePath), outputPath);
    },

    async importFile(sourceUri, destinationPath) {
      // The source can be on another volume, where rename fails.
      const sourcePath = fileURLToPath(sourceUri);
      await fs.promises.copyFile(sourcePath, prepareOutputPath(destinationPath), COPYFILE_EXCL);
      fs.rmSync(sourcePath);
    },

    deletePath: async (path) => fs.rmSync(resolvePath(path), { recursive: true, force: true }),
  };
}

/** Yields the bytes of `ranges` in `copyBuffer`, so the caller must consume them synchronously. */
function* readRanges(ranges: readonly FileRange[]): Generator<Buffer> {
  const descriptors = new Map<string, number>();
  let filledLength = 0;
  try {
    for (const { path, offset, length } of ranges) {
      const descriptor = descriptors.get(path) ?? fs.openSync(path, 'r');
      descriptors.set(path, descriptor);
      for (let position = offset; position < offset + length;) {
        const maxLength = Math.min(offset + length - position, copyBuffer.length - filledLength);
        const readLength = fs.readSync(descriptor, copyBuffer, filledLength, maxLength, position);
        if (readLength === 0) throw new RangeError(`${path} ends before offset ${position}`);
        position += readLength;
        filledLength = (filledLength + readLength) % copyBuffer.length;
        if (filledLength === 0) yield copyBuffer;
      }
    }
    yield copyBuffer.subarray(0, filledLength);
  } finally {
    for (const descriptor of descriptors.values()) fs.closeSync(descriptor);
  }
}
