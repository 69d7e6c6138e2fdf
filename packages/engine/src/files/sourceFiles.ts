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
