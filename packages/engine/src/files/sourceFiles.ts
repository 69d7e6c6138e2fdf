import type { FileLocation } from '@paperdesk/contracts';
import { assertPdfSize } from '@paperdesk/pdf/pdfium/openDocument';

import { readUri } from './readUri';

const sourcePaths = new WeakMap<ArrayBufferLike, string>();

/** Reads an input file. No input of any type may be larger than the largest PDF. */
export async function readSourceFile(
  path: string,
  { uri, sizeBytes }: FileLocation,
): Promise<Uint8Array<ArrayBuffer>> {
  assertPdfSize(sizeBytes);
  const bytes = sizeBytes === 0 ? new Uint8Array() : await readUri(uri);
  sourcePaths.set(bytes.buffer, path);
  return bytes;
}

/** Returns the path of the file that has `chunk` at `chunk.byteOffset`, if there is one. */
export function getSourcePath(chunk: Uint8Array): string | undefined {
  return sourcePaths.get(chunk.buffer);
}

/** Frees `bytes` now. The garbage collector may run only after the next large file is read. */
export function releaseSourceFile(bytes: Uint8Array<ArrayBuffer>): void {
  const buffer: ArrayBuffer & { transfer?: (byteLength: number) => ArrayBuffer } = bytes.buffer;
  // Available from Safari 17.4 and Chrome 114.
  buffer.transfer?.(0);
}
