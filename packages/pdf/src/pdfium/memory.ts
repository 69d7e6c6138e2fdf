import { AppError } from '@paperdesk/contracts';

import type { Pdfium } from './pdfium';

/** Allocates zeroed memory in PDFium's heap. Any allocation can replace the `HEAP*` views. */
function allocateMemory({ pdfium: runtime }: Pdfium, byteCount: number): number {
  const pointer = runtime.wasmExports.malloc(byteCount);
  if (pointer === 0) throw new AppError('limit_exceeded', `malloc(${byteCount}) failed`);
  runtime.HEAPU8.fill(0, pointer, pointer + byteCount);
  return pointer;
}

/** Allocates a C struct whose members are all 32 bits wide, as pointers and `long` are in wasm32. */
export function allocateStruct(pdfium: Pdfium, members: readonly number[]): number {
  const pointer = allocateMemory(pdfium, members.length * Uint32Array.BYTES_PER_ELEMENT);
  pdfium.pdfium.HEAPU32.set(members, pointer / Uint32Array.BYTES_PER_ELEMENT);
  return pointer;
}

/** Calls `callback` with `byteCount` zeroed bytes of PDFium's heap, and frees them afterwards. */
export function withMemory<T>(
  pdfium: Pdfium,
  byteCount: number,
  callback: (pointer: number) => T,
): T {
  const pointer = allocateMemory(pdfium, byteCount);
  try {
    return callback(pointer);
  } finally {
    pdfium.pdfium.wasmExports.free(pointer);
  }
}
