import { closeSync, constants, existsSync, openSync, readSync } from 'node:fs';
import * as fs from 'node:fs/promises';
import { dirname, resolve } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

import type { FileRange, FileSystem } from '@paperdesk/mobile/platform/fileSystem';

const COPY_BUFFER_BYTES = 2 ** 22;

/** Returns `fallback` if `operation` fails because its path does not exist. */
async function defaultIfMissing<T>(operation: Promise<T>, fallback: T): Promise<T> {
  try {
    return await operation;
  } catch (error) {
    const { code } = error as NodeJS.ErrnoException;
    if (code === 'ENOENT' || code === 'ENOTDIR') return fallback;
    throw error;
  }
}

export function createNodeFileSystem(rootDirectory: string): FileSystem {
  const resolvePath = (path: string): string => resolve(rootDirectory, path);

  async function prepareOutputPath(path: string): Promise<string> {
    await fs.mkdir(dirname(resolvePath(path)), { recursive: true });
    return resolvePath(path);
  }

  return {
    getUri: (path) => pathToFileURL(resolvePath(path)).href,

    async getFileSize(path) {
      const stats = await defaultIfMissing(fs.stat(resolvePath(path)), null);
      return stats?.isFile() ? stats.size : null;
    },

    async getFreeBytes() {
      const { bavail, bsize } = await fs.statfs(rootDirectory);
      return bavail * bsize;
    },

    listDirectory: (path) => defaultIfMissing(fs.readdir(resolvePath(path)), []),

    async readHeader(path, length) {
      const file = await fs.open(resolvePath(path));
      try {
        const { buffer, bytesRead } = await file.read(Buffer.alloc(length), 0, length, 0);
        return new Uint8Array(buffer.subarray(0, bytesRead));
      } finally {
        await file.close();
      }
    },

    readText: (path) => fs.readFile(resolvePath(path), 'utf8'),

    async writeFile(path, content, encoding) {
      await fs.writeFile(await prepareOutputPath(path), content, encoding);
    },

    async appendRanges(path, ranges) {
      const absoluteRanges = ranges.map((range) => ({ ...range, path: resolvePath(range.path) }));
      await fs.writeFile(await prepareOutputPath(path), readRanges(absoluteRanges), { flag: 'a' });
    },

    async copyFile(sourcePath, destinationPath) {
      const outputPath = await prepareOutputPath(destinationPath);
      const mode = constants.COPYFILE_EXCL | constants.COPYFILE_FICLONE;
      await fs.copyFile(resolvePath(sourcePath), outputPath, mode);
    },

    async moveFile(sourcePath, destinationPath) {
      const outputPath = await prepareOutputPath(destinationPath);
      if (existsSync(outputPath)) throw new Error(`destinationPath ${destinationPath} exists`);
      await fs.rename(resolvePath(sourcePath), outputPath);
    },

    async importFile(sourceUri, destinationPath) {
      // The source can be on another volume, where rename fails.
      const outputPath = await prepareOutputPath(destinationPath);
      await fs.copyFile(fileURLToPath(sourceUri), outputPath, constants.COPYFILE_EXCL);
      await fs.rm(fileURLToPath(sourceUri));
    },

    deletePath: (path) => fs.rm(resolvePath(path), { recursive: true, force: true }),
  };
}

/**
 * Yields the bytes of `ranges` in one reused buffer. The reads are synchronous, because a thread
 * pool round trip for each of thousands of small ranges costs more than the copy.
 */
function* readRanges(ranges: readonly FileRange[]): Generator<Buffer> {
  const buffer = Buffer.allocUnsafe(COPY_BUFFER_BYTES);
  const descriptors = new Map<string, number>();
  let filledLength = 0;
  try {
    for (const { path, offset, length } of ranges) {
      const descriptor = descriptors.get(path) ?? openSync(path, 'r');
      descriptors.set(path, descriptor);
      for (let position = offset; position < offset + length;) {
        const maxLength = Math.min(offset + length - position, buffer.length - filledLength);
        const readLength = readSync(descriptor, buffer, filledLength, maxLength, position);
        if (readLength === 0) throw new RangeError(`${path} ends before offset ${position}`);
        position += readLength;
        filledLength = (filledLength + readLength) % buffer.length;
        if (filledLength === 0) yield buffer;
      }
    }
    yield buffer.subarray(0, filledLength);
  } finally {
    for (const descriptor of descriptors.values()) closeSync(descriptor);
  }
}
