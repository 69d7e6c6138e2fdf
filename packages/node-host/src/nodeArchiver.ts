import { createWriteStream } from 'node:fs';
import { mkdir, readdir, stat } from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import { crc32 } from 'node:zlib';

import { AppError, type ErrorCode } from '@paperdesk/contracts';
import type { ArchiveOptions, Archiver } from '@paperdesk/mobile/platform/archiver';
import yauzl from 'yauzl';
import yazl from 'yazl';

async function writeStream(
  input: NodeJS.ReadableStream,
  outputPath: string,
  signal: AbortSignal | undefined,
  onChunk: (chunk: Buffer) => void,
): Promise<void> {
  await mkdir(path.dirname(outputPath), { recursive: true });
  await pipeline(input.on('data', onChunk), createWriteStream(outputPath), { signal });
}

async function writeArchive(
  sourceDirectory: string,
  archivePath: string,
  { signal, onProgress }: ArchiveOptions,
): Promise<void> {
  const sizesByName = new Map<string, number>();
  for (const name of await readdir(sourceDirectory, { recursive: true })) {
    const stats = await stat(path.join(sourceDirectory, name));
    if (stats.isFile()) sizesByName.set(name, stats.size);
  }
  if (signal?.aborted) throw new Error('signal is aborted');

  const archive = new yazl.ZipFile();
  archive.on('error', (error) => archive.outputStream.emit('error', error));
  let totalBytes = 1;
  for (const [name, size] of sizesByName) {
    archive.addFile(path.join(sourceDirectory, name), name, { compress: false });
    totalBytes += size;
  }
  archive.end();
  let writtenBytes = 0;
  await writeStream(archive.outputStream, archivePath, signal, (chunk) => {
    writtenBytes += chunk.length;
    onProgress?.(Math.min(writtenBytes / totalBytes, 1));
  });
}

async function sumEntrySizes(archivePath: string): Promise<number> {
  const archive = await yauzl.openPromise(archivePath);
  let totalBytes = 0;
  for await (const entry of archive.eachEntry()) totalBytes += entry.uncompressedSize;
  return totalBytes;
}

/** yauzl rejects an absolute name and a `..` segment, but does not verify checksums. */
async function extractEntries(
  archivePath: string,
  outputDirectory: string,
  { signal, onProgress }: ArchiveOptions,
): Promise<void> {
  const totalBytes = await sumEntrySizes(archivePath);
  const archive = await yauzl.openPromise(archivePath);
  let extractedBytes = 0;
  for await (const entry of archive.eachEntry()) {
    if (entry.fileName.endsWith('/')) continue;
    const input = await archive.openReadStreamPromise(entry);
    let checksum = 0;
    await writeStream(input, path.join(outputDirectory, entry.fileName), signal, (chunk) => {
      checksum = crc32(chunk, checksum);
      extractedBytes += chunk.length;
      onProgress?.(extractedBytes / totalBytes);
    });
    if (checksum !== entry.crc32) throw new Error(`CRC mismatch in entry ${entry.fileName}`);
  }
}

function convertFailure(code: ErrorCode, { signal }: ArchiveOptions): (cause: unknown) => never {
  return (cause) => {
    throw new AppError(signal?.aborted ? 'cancelled' : code, String(cause), { cause });
  };
}

export function createNodeArchiver(rootDirectory: string): Archiver {
  const resolvePath = (relativePath: string): string => path.resolve(rootDirectory, relativePath);
  return {
    createArchive: (sourceDirectory, archivePath, options = {}) =>
      writeArchive(resolvePath(sourceDirectory), resolvePath(archivePath), options).catch(
        convertFailure('storage_full', options),
      ),
    getExtractedSize: (archivePath) =>
      sumEntrySizes(resolvePath(archivePath)).catch(convertFailure('corrupt_file', {})),
    extractArchive: (archivePath, outputDirectory, options = {}) =>
      extractEntries(resolvePath(archivePath), resolvePath(outputDirectory), options).catch(
        convertFailure('corrupt_file', options),
      ),
  };
}
