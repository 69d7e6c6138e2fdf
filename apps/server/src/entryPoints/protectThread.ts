import { readFile } from 'node:fs/promises';
import { buffer } from 'node:stream/consumers';

import { AppError, getErrorCode, type ErrorCode } from '@paperdesk/contracts';
import { encryptDocument } from '@paperdesk/pdf/encryption/encryptDocument';
import { loadPdfium } from '@paperdesk/pdf/pdfium/pdfium';

import { defineThreadTask } from '../threads/threadTask';

/** The failures of `encryptDocument`, as failures of the HTTP API. */
const HTTP_ERROR_CODES: Partial<Record<ErrorCode, ErrorCode>> = {
  corrupt_file: 'unsupported',
  invalid_password: 'invalid_request',
  limit_exceeded: 'too_large',
  password_required: 'encrypted_input',
};

export interface ProtectRequest {
  filePath: string;
  password: string;
}

const wasmUrl = new URL(import.meta.resolve('@embedpdf/pdfium/pdfium.wasm'));
const pdfium = await loadPdfium(await readFile(wasmUrl));

async function protectPdf({ filePath, password }: ProtectRequest): Promise<Uint8Array> {
  const bytes = await readFile(filePath);
  try {
    return await buffer(await encryptDocument({ pdfium, bytes }, password));
  } catch (cause) {
    const errorCode = getErrorCode(cause);
    const message = `encryptDocument failed with ${errorCode}`;
    throw new AppError(HTTP_ERROR_CODES[errorCode] ?? 'internal_error', message, { cause });
  }
}

export default defineThreadTask(protectPdf);
