import { text } from 'node:stream/consumers';
import { finished } from 'node:stream/promises';

import { AppError, BYTES_PER_MEGABYTE } from '@paperdesk/contracts';
import yauzl from 'yauzl';

const MAX_EXPANDED_BYTES = 250 * BYTES_PER_MEGABYTE;
const MAX_ENTRY_COUNT = 10_000;

interface ArchiveSummary {
  /** Empty unless the archive is a workbook. */
  workbookXml: string;
}

async function readEntries(bytes: Buffer): Promise<ArchiveSummary> {
  const archive = await yauzl.fromBufferPromise(bytes);
  if (archive.entryCount > MAX_ENTRY_COUNT) {
    throw new AppError('too_large', `archive has ${archive.entryCount} entries`);
  }
  let expandedBytes = 0;
  let workbookXml = '';
  for await (const entry of archive.eachEntry()) {
    expandedBytes += entry.uncompressedSize;
    if (expandedBytes > MAX_EXPANDED_BYTES) {
      throw new AppError('too_large', `archive expands past ${MAX_EXPANDED_BYTES} bytes`);
    }
    // The stream fails as soon as the entry exceeds its declared size.
    const stream = await archive.openReadStreamPromise(entry);
    if (entry.fileName === 'xl/workbook.xml') workbookXml = await text(stream);
    else await finished(stream.resume());
  }
  return { workbookXml };
}

/** Throws `too_large` if the ZIP archive exceeds a limit, and `unsupported` if it is damaged. */
export async function inspectArchive(bytes: Buffer): Promise<ArchiveSummary> {
  try {
    return await readEntries(bytes);
  } catch (cause) {
    if (cause instanceof AppError) throw cause;
    throw new AppError('unsupported', 'archive is damaged', { cause });
  }
}
