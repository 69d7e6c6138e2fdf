import { AppError, MAX_PDF_BYTES } from '@paperdesk/contracts';

import { throwIfAborted } from './cancellation';
import { requireFileSize, type AllocatePath } from './files';
import type { AnnotatedFile } from './flattenedCopy';
import type { Library } from './library';
import type { DocumentRow } from './schema';
import { writeThumbnail } from './thumbnails';

export type FileFields = Pick<
  DocumentRow,
  'filePath' | 'pageCount' | 'isPageCountUnknown' | 'sizeBytes' | 'isProtected' | 'thumbnailPath'
>;

/** Returns the size of the PDF without loading it. Throws if it is empty or past the limit. */
export async function checkPdfSize(library: Library, path: string): Promise<number> {
  const sizeBytes = await requireFileSize(library, path);
  if (sizeBytes === 0) throw new AppError('corrupt_file', `the file at path ${path} is empty`);
  if (sizeBytes > MAX_PDF_BYTES) {
    throw new AppError('limit_exceeded', `sizeBytes ${sizeBytes} exceeds ${MAX_PDF_BYTES}`);
  }
  return sizeBytes;
}

/** Verifies a newly written PDF in PDFium, writes its thumbnail and returns its row fields. */
export async function prepareFile(
  library: Library,
  file: AnnotatedFile,
  allocatePath: AllocatePath,
  signal?: AbortSignal,
): Promise<FileFields> {
  const { inputFile, annotations } = file;
  const sizeBytes = await checkPdfSize(library, inputFile.path);
  const info = await library.engine.call('inspectDocument', { inputFile }, { signal });
  const { pageCount, needsPassword: isProtected } = info;
  if (inputFile.password !== undefined && !isProtected) {
    throw new Error(`the file at path ${inputFile.path} opens without its password`);
  }
  if (isProtected && annotations.length > 0) {
    const message = `a protected file cannot keep ${annotations.length} unflattened annotations`;
    throw new AppError('protected_input', message);
  }
  const thumbnailPath = await writeThumbnail(library, { ...file, info }, allocatePath, { signal });
  throwIfAborted(signal);
  return { filePath: inputFile.path, pageCount, sizeBytes, isProtected, thumbnailPath };
}
