import { AppError, MAX_PAGE_COUNT, MAX_PDF_BYTES } from '@paperdesk/contracts';

import { preparePassword } from '../encryption/preparePassword';
import { createFileAccess } from './fileAccess';
import { addMissingHeader, endsInsideObject, hasEndMarker } from './fileStructure';
import type { Pdfium } from './pdfium';

const FPDF_ERR_PASSWORD = 4;

export interface PdfiumDocument {
  readonly pdfium: Pdfium;
  /** The FPDF_DOCUMENT. */
  readonly handle: number;
  /** The file. PDFium reads it on demand, so it must not change while the document is open. */
  readonly bytes: Uint8Array;
  readonly pageCount: number;
  /** True if the file does not open without a password. */
  readonly needsPassword: boolean;
  /** As passed to `openDocument`. */
  readonly password: string;
  /** Registers `callback` to release a resource that must not outlive `handle`. */
  addCloseListener(callback: () => void): void;
  close(): void;
}

export function assertPdfSize(sizeBytes: number): void {
  if (sizeBytes > MAX_PDF_BYTES) {
    throw new AppError('limit_exceeded', `sizeBytes ${sizeBytes} exceeds ${MAX_PDF_BYTES}`);
  }
}

function assertPageCount(pageCount: number): void {
  if (pageCount < 1) throw new AppError('corrupt_file', 'the page tree has no pages');
  if (pageCount > MAX_PAGE_COUNT) {
    throw new AppError('limit_exceeded', `pageCount ${pageCount} exceeds ${MAX_PAGE_COUNT}`);
  }
}

/** Returns 0 if `password` does not decrypt the file. */
function loadHandle(pdfium: Pdfium, fileAccess: number, password: string): number {
  const handle = pdfium.FPDF_LoadCustomDocument(fileAccess, password);
  if (handle === 0 && pdfium.FPDF_GetLastError() !== FPDF_ERR_PASSWORD) {
    const errorCode = pdfium.FPDF_GetLastError();
    throw new AppError('corrupt_file', `FPDF_LoadCustomDocument failed with error ${errorCode}`);
  }
  return handle;
}

function loadProtectedHandle(pdfium: Pdfium, fileAccess: number, password: string): number {
  if (password === '') throw new AppError('password_required', 'the file requires a password');
  // PDFium does not normalize. Revision 6 prescribes SASLprep, which some writers omit.
  for (const candidate of new Set([
    password,
    preparePassword(password),
    password.normalize('NFD'),
  ])) {
    const handle = loadHandle(pdfium, fileAccess, candidate);
    if (handle !== 0) return handle;
  }
  throw new AppError('incorrect_password', 'password does not decrypt the file');
}

/**
 * Opens `bytes` without copying them into PDFium's heap. `password` is ignored if the file needs
 * none. Throws `password_required`, `incorrect_password`, `corrupt_file` or `limit_exceeded`.
 */
export function openDocument(pdfium: Pdfium, bytes: Uint8Array, password = ''): PdfiumDocument {
  assertPdfSize(bytes.length);
  const closeListeners: (() => void)[] = [];
  const addCloseListener = (callback: () => void): void => void closeListeners.unshift(callback);
  const close = (): void => closeListeners.splice(0).forEach((callback) => callback());

  try {
    const { pointer: fileAccess, release } = createFileAccess(pdfium, addMissingHeader(bytes));
    addCloseListener(release);

    const unprotectedHandle = loadHandle(pdfium, fileAccess, '');
    const needsPassword = unprotectedHandle === 0;
    const handle = unprotectedHandle || loadProtectedHandle(pdfium, fileAccess, password);
    addCloseListener(() => pdfium.FPDF_CloseDocument(handle));

    if (!hasEndMarker(bytes) && endsInsideObject(bytes)) {
      throw new AppError('corrupt_file', `the file is truncated at offset ${bytes.length}`);
    }
    const pageCount = pdfium.FPDF_GetPageCount(handle);
    assertPageCount(pageCount);
    return { pdfium, handle, bytes, pageCount, needsPassword, password, addCloseListener, close };
  } catch (error) {
    close();
    throw error;
  }
}

/** Opens the document for the duration of the synchronous `callback`. */
export function withDocument<T>(
  pdfium: Pdfium,
  bytes: Uint8Array,
  password: string | undefined,
  callback: (document: PdfiumDocument) => T,
): T {
  const document = openDocument(pdfium, bytes, password);
  try {
    return callback(document);
  } finally {
    document.close();
  }
}
