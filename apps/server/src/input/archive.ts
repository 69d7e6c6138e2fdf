import { inflateRawSync } from 'node:zlib';

import { AppError, BYTES_PER_MEGABYTE } from '@paperdesk/contracts';
import yauzl, { type Entry, type ZipFile } from 'yauzl';

import { findHiddenSheets } from './hiddenSheets';
import type { PreparedInput } from './prepareInput';

const MAX_EXPANDED_BYTES = 250 * BYTES_PER_MEGABYTE;
const MAX_ENTRY_COUNT = 10_000;
const STORED_METHOD = 0;

export function assertExpandedSize(expandedBytes: number): void {
  if (expandedBytes > MAX_EXPANDED_BYTES) {
    throw new AppError('too_large', `archive expands past ${MAX_EXPANDED_BYTES} bytes`);
  }
}

/** Throws as soon as the entry exceeds its declared size. */
async function expandEntry(bytes: Buffer, archive: ZipFile, entry: Entry): Promise<Buffer> {
  const { fileDataStart } = await archive.readLocalFileHeaderPromise(entry);
  const data = bytes.subarray(fileDataStart, fileDataStart + entry.compressedSize);
  if (entry.compressionMethod === STORED_METHOD || data.length === 0) return data;
  // A stream for each entry would add a tenth to the conversion time of a letter.
  return inflateRawSync(data, { maxOutputLength: entry.uncompressedSize + 1 });
}

async function readEntries(bytes: Buffer): Promise<PreparedInput> {
  const archive = await yauzl.fromBufferPromise(bytes);
  if (archive.entryCount > MAX_ENTRY_COUNT) {
    throw new AppError('too_large', `archive has ${archive.entryCount} entries`);
  }
  let expandedBytes = 0;
  let input: PreparedInput = { format: 'container' };
  for await (const entry of archive.eachEntry()) {
    expandedBytes += entry.uncompressedSize;
    assertExpandedSize(expandedBytes);
    const content = await expandEntry(bytes, archive, entry);
    if (entry.fileName === 'word/document.xml') input = { format: 'docx' };
    if (entry.fileName === 'xl/workbook.xml') {
      input = { format: 'xlsx', hiddenSheetIndexes: findHiddenSheets(content.toString()) };
    }
  }
  return input;
}

/** Throws `too_large` if the ZIP archive exceeds a limit, and `unsupported` if it is damaged. */
export async function inspectArchive(bytes: Buffer): Promise<PreparedInput> {
  try {
    return await readEntries(bytes);
  } catch (cause) {
    if (cause instanceof AppError) throw cause;
    throw new AppError('unsupported', 'archive is damaged', { cause });
  }
}
