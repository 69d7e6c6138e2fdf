import { inflateRawSync } from 'node:zlib';

import { AppError, BYTES_PER_MEGABYTE, detectImageFormat } from '@paperdesk/contracts';
import { type Bytes, countBytes } from '@paperdesk/pdf/images/imageBytes';
import { parseJpeg } from '@paperdesk/pdf/images/parseJpeg';
import yauzl, { type Entry, type ZipFile } from 'yauzl';

import { findHiddenSheets } from './hiddenSheets';
import type { PreparedInput } from './prepareInput';

export const ZIP_SIGNATURE = 'PK\x03\x04';
const MAX_EXPANDED_BYTES = 250 * BYTES_PER_MEGABYTE;
const MAX_ENTRY_COUNT = 10_000;
const STORED_METHOD = 0;

interface InspectedArchive {
  input: PreparedInput;
  /** The expanded entries by name. */
  parts: Map<string, Buffer>;
}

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

function mayHaveJpegMetadata(content: Buffer): boolean {
  // A document can include another one (w:altChunk), whose entries are not inspected.
  if (content.toString('latin1', 0, ZIP_SIGNATURE.length) === ZIP_SIGNATURE) return true;
  if (detectImageFormat(content) !== 'jpeg') return false;
  try {
    return countBytes(parseJpeg(content as Bytes).fileChunks) !== content.length;
  } catch {
    return true;
  }
}

async function readEntries(bytes: Buffer): Promise<InspectedArchive> {
  const archive = await yauzl.fromBufferPromise(bytes);
  if (archive.entryCount > MAX_ENTRY_COUNT) {
    throw new AppError('too_large', `archive has ${archive.entryCount} entries`);
  }
  const parts = new Map<string, Buffer>();
  let expandedBytes = 0;
  let canCopyJpegs = true;
  let input: PreparedInput = { format: 'container' };
  for await (const entry of archive.eachEntry()) {
    expandedBytes += entry.uncompressedSize;
    assertExpandedSize(expandedBytes);
    const content = await expandEntry(bytes, archive, entry);
    parts.set(entry.fileName, content);
    canCopyJpegs &&= !mayHaveJpegMetadata(content);
    if (entry.fileName === 'word/document.xml') input = { format: 'docx' };
    if (entry.fileName === 'xl/workbook.xml') {
      input = { format: 'xlsx', hiddenSheetIndexes: findHiddenSheets(content.toString()) };
    }
  }
  return { input: { ...input, canCopyJpegs }, parts };
}

/** Throws `too_large` if the ZIP archive exceeds a limit, and `unsupported` if it is damaged. */
export async function inspectArchive(bytes: Buffer): Promise<InspectedArchive> {
  try {
    return await readEntries(bytes);
  } catch (cause) {
    if (cause instanceof AppError) throw cause;
    throw new AppError('unsupported', 'archive is damaged', { cause });
  }
}
