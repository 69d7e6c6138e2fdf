import { AppError } from '@paperdesk/contracts';

import { allocateStruct } from './memory';
import { type PdfiumDocument, withDocument } from './openDocument';

const FPDF_REMOVE_SECURITY = 3;

/** Expanding object streams enlarges a file. Unwritten capacity occupies no physical memory. */
const CAPACITY_FACTOR = 1.5;

/** Rewrites the document with a new cross-reference table, no object streams and no encryption. */
export function saveAsCopy({ pdfium, bytes, password }: PdfiumDocument): Uint8Array<ArrayBuffer> {
  // Rendering adds appearance streams to a handle's objects, so the copy comes from a new handle.
  return withDocument(pdfium, bytes, password, serializeDocument);
}

function serializeDocument({ pdfium, handle, bytes }: PdfiumDocument): Uint8Array<ArrayBuffer> {
  const runtime = pdfium.pdfium;
  let output = new Uint8Array(Math.ceil(bytes.length * CAPACITY_FACTOR));
  let outputLength = 0;

  const writeBlock = runtime.addFunction((_self: number, pointer: number, length: number) => {
    if (outputLength + length > output.length) {
      const writtenBytes = output.subarray(0, outputLength);
      output = new Uint8Array(Math.ceil((outputLength + length) * CAPACITY_FACTOR));
      output.set(writtenBytes);
    }
    output.set(runtime.HEAPU8.subarray(pointer, pointer + length), outputLength);
    outputLength += length;
    return 1;
  }, 'iiii');
  // FPDF_FILEWRITE: version, WriteBlock.
  const fileWrite = allocateStruct(pdfium, [1, writeBlock]);

  try {
    if (!pdfium.FPDF_SaveAsCopy(handle, fileWrite, FPDF_REMOVE_SECURITY)) {
      throw new AppError('corrupt_file', 'FPDF_SaveAsCopy failed');
    }
    return output.subarray(0, outputLength);
  } finally {
    runtime.wasmExports.free(fileWrite);
    runtime.removeFunction(writeBlock);
  }
}
