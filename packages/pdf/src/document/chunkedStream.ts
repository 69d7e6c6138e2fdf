import { mergeUint8Arrays, type PDFDict, PDFRawStream, PDFStream } from '@cantoo/pdf-lib';

/** A stream whose contents are written chunk by chunk, without being concatenated in memory. */
export class ChunkedStream extends PDFStream {
  readonly chunks: readonly Uint8Array[];

  constructor(dict: PDFDict, chunks: readonly Uint8Array[]) {
    super(dict);
    this.chunks = chunks;
  }

  override getContents(): Uint8Array {
    return mergeUint8Arrays([...this.chunks]);
  }

  override getContentsSize(): number {
    return this.chunks.reduce((sum, chunk) => sum + chunk.length, 0);
  }
}

/** Returns a stream that has `dict` and shares the contents of `stream`. */
export function copyStream(stream: PDFStream, dict: PDFDict): PDFStream {
  return stream instanceof ChunkedStream
    ? new ChunkedStream(dict, stream.chunks)
    : PDFRawStream.of(dict, stream.getContents());
}
