import type { OutputBatch } from '@paperdesk/contracts';

import { encodeBase64 } from '../base64';

/** A shorter range costs less to send than to seek and copy. */
const MIN_COPIED_RANGE_BYTES = 4096;
/** Bounds the size of one bridge message. */
const MAX_INLINE_BYTES = 2 ** 19;
/** A message passes through several threads, which work on consecutive batches in parallel. */
const MAX_PENDING_BATCH_COUNT = 4;
/** These two bound the time for which one batch occupies the app. */
const MAX_RANGE_COUNT = 1024;
const MAX_BATCH_BYTES = 2 ** 24;

class BatchBuilder {
  private inlineBytes = new Uint8Array();
  private inlineLength = 0;
  private totalLength = 0;
  private ranges: OutputBatch['ranges'] = [];

  get isFull(): boolean {
    return (
      this.inlineLength === MAX_INLINE_BYTES ||
      this.ranges.length === MAX_RANGE_COUNT ||
      this.totalLength >= MAX_BATCH_BYTES
    );
  }

  /** Adds as much of `chunk` as fits and returns that length. */
  addChunk(chunk: Uint8Array, sourcePath: string | undefined): number {
    if (sourcePath !== undefined && chunk.length >= MIN_COPIED_RANGE_BYTES) {
      this.addRange(sourcePath, chunk.byteOffset, chunk.length);
      return chunk.length;
    }
    const length = Math.min(chunk.length, MAX_INLINE_BYTES - this.inlineLength);
    this.reserveInlineBytes(this.inlineLength + length);
    this.inlineBytes.set(chunk.subarray(0, length), this.inlineLength);
    this.addRange(undefined, this.inlineLength, length);
    this.inlineLength += length;
    return length;
  }

  takeBatch(): OutputBatch {
    const inlineBase64 = encodeBase64(this.inlineBytes.subarray(0, this.inlineLength));
    this.inlineLength = 0;
    this.totalLength = 0;
    return { inlineBase64, ranges: this.ranges.splice(0) };
  }

  /** The buffer grows on demand, because a split writes hundreds of small files. */
  private reserveInlineBytes(length: number): void {
    if (length <= this.inlineBytes.length) return;
    const grownBytes = new Uint8Array(Math.min(2 * length, MAX_INLINE_BYTES));
    grownBytes.set(this.inlineBytes);
    this.inlineBytes = grownBytes;
  }

  private addRange(path: string | undefined, offset: number, length: number): void {
    this.totalLength += length;
    const lastRange = this.ranges.at(-1);
    if (lastRange && lastRange.path === path && lastRange.offset + lastRange.length === offset) {
      lastRange.length += length;
    } else {
      this.ranges.push({ path, offset, length });
    }
  }
}

/**
 * Passes `chunks` to `sendBatch` as one or more batches and returns their total length. It stops
 * reading `chunks` while MAX_PENDING_BATCH_COUNT batches await their acknowledgement.
 */
export async function sendInBatches(
  chunks: Iterable<Uint8Array> | AsyncIterable<Uint8Array>,
  getSourcePath: (chunk: Uint8Array) => string | undefined,
  sendBatch: (batch: OutputBatch) => Promise<unknown>,
): Promise<number> {
  const builder = new BatchBuilder();
  const acknowledgements: Promise<unknown>[] = [];
  let sizeBytes = 0;

  async function flushBatch(): Promise<void> {
    const batch = builder.takeBatch();
    await acknowledgements.at(-MAX_PENDING_BATCH_COUNT);
    const acknowledgement = sendBatch(batch);
    // A rejection is rethrown when the acknowledgement is awaited.
    acknowledgement.catch(() => undefined);
    acknowledgements.push(acknowledgement);
  }

  for await (const chunk of chunks) {
    const sourcePath = getSourcePath(chunk);
    for (let offset = 0; offset < chunk.length;) {
      offset += builder.addChunk(chunk.subarray(offset), sourcePath);
      if (builder.isFull) await flushBatch();
    }
    sizeBytes += chunk.length;
  }
  await flushBatch();
  await Promise.all(acknowledgements);
  return sizeBytes;
}
