export type Bytes = Uint8Array<ArrayBuffer>;

export function createDataView(bytes: Bytes): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
}

export function readAscii(bytes: Bytes, offset: number, length: number): string {
  return String.fromCharCode(...bytes.subarray(offset, offset + length));
}

export function hasPrefix(bytes: Bytes, prefix: string): boolean {
  return readAscii(bytes, 0, prefix.length) === prefix;
}

/** Returns a view of `length` bytes. Unlike `subarray`, throws RangeError past the end. */
export function readRange(bytes: Bytes, offset: number, length: number): Bytes {
  if (offset + length > bytes.length) {
    throw new RangeError(`${length} bytes at offset ${offset} exceed the length ${bytes.length}`);
  }
  return bytes.subarray(offset, offset + length);
}

export function countBytes(chunks: readonly Bytes[]): number {
  return chunks.reduce((byteCount, chunk) => byteCount + chunk.length, 0);
}
