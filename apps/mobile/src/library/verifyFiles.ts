import {
  AppError,
  BYTES_PER_MEGABYTE,
  MAX_PDF_BYTES,
  type DocumentSummary,
} from '@paperdesk/contracts';

import type { CallOptions } from '../engine/engineClient';
import { awaitWrite, requireFileSize, withNewFiles } from './files';
import type { AnnotatedFile } from './flattenedFile';
import { getElement } from './getElement';
import type { Library } from './library';
import { sumFileSizes } from './storageUsage';

/** The engine reads the files of a batch concurrently, and holds them in memory together. */
const MAX_BATCH_FILE_COUNT = 32;
const MAX_BATCH_BYTES = 16 * BYTES_PER_MEGABYTE;
/** Fewer files fit in the engine's cache, where their thumbnails need no second read. */
const MIN_CONCATENATED_FILE_COUNT = 5;
/** Concurrent reads of larger files are faster than copying them and reading the copy. */
const MAX_CONCATENATED_MEAN_BYTES = 2 ** 17;

type SizedFile = AnnotatedFile & { sizeBytes: number };
export type VerifiedFile = SizedFile & DocumentSummary;

/** Returns the size of the PDF without loading it. Throws if it is empty or past the limit. */
export async function checkPdfSize(library: Library, path: string): Promise<number> {
  const sizeBytes = await requireFileSize(library, path);
  if (sizeBytes === 0) throw new AppError('corrupt_file', `the file at path ${path} is empty`);
  if (sizeBytes > MAX_PDF_BYTES) {
    throw new AppError('limit_exceeded', `sizeBytes ${sizeBytes} exceeds ${MAX_PDF_BYTES}`);
  }
  return sizeBytes;
}

async function addFileSize<File extends AnnotatedFile>(
  library: Library,
  file: File,
): Promise<File & SizedFile> {
  return { ...file, sizeBytes: await checkPdfSize(library, file.inputFile.path) };
}

/** A file above MAX_BATCH_BYTES is alone in its batch. */
export async function groupIntoBatches<File extends AnnotatedFile>(
  library: Library,
  files: readonly File[],
): Promise<(File & SizedFile)[][]> {
  const batches: (File & SizedFile)[][] = [];
  for (const file of files) {
    const sizedFile = await addFileSize(library, file);
    const lastBatch = batches.at(-1);
    if (lastBatch && fitsInBatch([...lastBatch, sizedFile])) lastBatch.push(sizedFile);
    else batches.push([sizedFile]);
  }
  return batches;
}

function fitsInBatch(files: readonly SizedFile[]): boolean {
  return files.length <= MAX_BATCH_FILE_COUNT && sumFileSizes(files) <= MAX_BATCH_BYTES;
}

function checkProtection({ inputFile, annotations, needsPassword }: VerifiedFile): void {
  if (inputFile.password !== undefined && !needsPassword) {
    throw new Error(`the file at path ${inputFile.path} opens without its password`);
  }
  if (needsPassword && annotations.length > 0) {
    const message = `a protected file cannot keep ${annotations.length} unflattened annotations`;
    throw new AppError('protected_input', message);
  }
}

function hasManySmallFiles(batch: readonly SizedFile[]): boolean {
  const meanBytes = sumFileSizes(batch) / batch.length;
  return batch.length >= MIN_CONCATENATED_FILE_COUNT && meanBytes <= MAX_CONCATENATED_MEAN_BYTES;
}

/** Starting a read in the WebView takes longer than verifying a small file, so files share one. */
function verifyConcatenation(
  library: Library,
  batch: readonly SizedFile[],
  options: CallOptions,
): Promise<{ documents: DocumentSummary[] }> {
  return withNewFiles(library, async (allocatePath) => {
    const path = allocatePath('temporary', 'bin');
    const ranges = batch.map(({ inputFile, sizeBytes }) => ({
      path: inputFile.path,
      offset: 0,
      length: sizeBytes,
    }));
    await awaitWrite(library.platform.fileSystem.appendRanges(path, ranges));
    const parts = batch.map(({ inputFile: { password }, sizeBytes }) => ({ sizeBytes, password }));
    return library.engine.call('verifyConcatenation', { path, parts }, options);
  });
}

/** Reads each file of `batch` from storage and opens it in PDFium. Throws if one lacks a page. */
export async function verifyBatch<File extends SizedFile>(
  library: Library,
  batch: readonly File[],
  options: CallOptions,
): Promise<(File & VerifiedFile)[]> {
  const inputFiles = batch.map(({ inputFile }) => inputFile);
  const { documents } = hasManySmallFiles(batch)
    ? await verifyConcatenation(library, batch, options)
    : await library.engine.call('verifyDocuments', { inputFiles }, options);
  const verifiedFiles = batch.map((file, index) => ({ ...file, ...getElement(documents, index) }));
  verifiedFiles.forEach(checkProtection);
  return verifiedFiles;
}

export async function verifyFile(
  library: Library,
  file: AnnotatedFile,
  options: CallOptions,
): Promise<VerifiedFile> {
  return getElement(await verifyBatch(library, [await addFileSize(library, file)], options), 0);
}
