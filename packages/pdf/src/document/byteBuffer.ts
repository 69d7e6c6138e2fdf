const MIN_CAPACITY_BYTES = 4096;

/** Collects short writes. It is faster than concatenating strings or allocating an array for each. */
export class ByteBuffer {
  private bytes = new Uint8Array();
  private start = 0;
  private end = 0;

  /** The number of bytes written since the previous `takeBytes`. */
  get length(): number {
    return this.end - this.start;
  }

  /** Writes one byte for each character. */
  writeText(text: string): void {
    const offset = this.extend(text.length);
    const { bytes } = this;
    for (let index = 0; index < text.length; index++)
      bytes[offset + index] = text.charCodeAt(index);
  }

  writeBytes(bytes: Uint8Array): void {
    const offset = this.extend(bytes.length);
    this.bytes.set(bytes, offset);
  }

  /** Returns what was written since the previous call. Later writes do not change it. */
  takeBytes(): Uint8Array {
    const bytes = this.bytes.subarray(this.start, this.end);
    this.start = this.end;
    return bytes;
  }

  /** Returns the offset of `byteCount` new bytes. */
  private extend(byteCount: number): number {
    if (this.end + byteCount > this.bytes.length) {
      const pendingBytes = this.takeBytes();
      const capacity = Math.max(MIN_CAPACITY_BYTES, 2 * (pendingBytes.length + byteCount));
      this.bytes = new Uint8Array(capacity);
      this.bytes.set(pendingBytes);
      this.start = 0;
      this.end = pendingBytes.length;
    }
    this.end += byteCount;
    return this.end - byteCount;
  }
}
