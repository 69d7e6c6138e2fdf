import {
  PDFCrossRefSection,
  type PDFDict,
  PDFName,
  PDFNumber,
  type PDFObject,
  PDFRef,
  PDFStream,
} from '@cantoo/pdf-lib';

import { ByteBuffer } from './byteBuffer';
import { ChunkedStream } from './chunkedStream';
import type { SectionKind } from './crossReference';
import {
  createCrossReferenceStream,
  type CrossReferenceEntry,
  ENTRY_TYPE,
} from './crossReferenceStream';
import { keepLeaf, writeStreamDict, writeValue } from './objectSyntax';
import type { LeafMapper } from './reachableObjects';

/** Shorter writes are coalesced. Longer ones become chunks of their own, without a copy. */
const MIN_CHUNK_BYTES = 4 * 1024;
const MAX_GENERATION_NUMBER = 65535;

/** Serializes objects and their cross-reference section into a queue of chunks. */
export class FileWriter {
  private readonly chunks: Uint8Array[] = [];
  private readonly buffer = new ByteBuffer();
  private readonly entries: CrossReferenceEntry[] = [
    { ref: PDFRef.of(0, MAX_GENERATION_NUMBER), type: ENTRY_TYPE.free, location: 0 },
  ];

  /** `bufferOffset` is the position of the first written byte, relative to the file header. */
  constructor(private bufferOffset: number) {}

  /** Returns what was written since the previous call. */
  takeChunks(): Uint8Array[] {
    this.flushBuffer();
    return this.chunks.splice(0);
  }

  /** Writes one byte for each character. */
  writeText(text: string): void {
    this.buffer.writeText(text);
  }

  /** `mapLeaf` replaces each value that is not a container. */
  writeObject(ref: PDFRef, object: PDFObject, mapLeaf: LeafMapper = keepLeaf): void {
    this.addUncompressedEntry(ref);
    this.writeDefinition(ref, object, mapLeaf);
  }

  /** Lists `memberRefs`, in order, as the contents of the object stream `objectStreamRef`. */
  addCompressedEntries(objectStreamRef: PDFRef, memberRefs: readonly PDFRef[]): void {
    const location = objectStreamRef.objectNumber;
    memberRefs.forEach((ref, memberIndex) => {
      this.entries.push({ ref, type: ENTRY_TYPE.compressed, location, memberIndex });
    });
  }

  /** Ends the file. `nextObjectNumber` is the lowest number that no revision has used. */
  writeCrossReference(kind: SectionKind, trailer: PDFDict, nextObjectNumber: number): void {
    const { entries } = this;
    const offset = this.getOffset();
    entries.sort((first, second) => first.ref.objectNumber - second.ref.objectNumber);

    if (kind === 'stream') {
      const ref = PDFRef.of(nextObjectNumber);
      this.addUncompressedEntry(ref);
      trailer.set(PDFName.of('Size'), PDFNumber.of(nextObjectNumber + 1));
      this.writeDefinition(ref, createCrossReferenceStream(trailer, entries), keepLeaf);
    } else {
      const table = PDFCrossRefSection.create();
      for (const { ref, type, location } of entries) {
        if (type === ENTRY_TYPE.uncompressed) table.addEntry(ref, location);
      }
      trailer.set(PDFName.of('Size'), PDFNumber.of(nextObjectNumber));
      this.writeText(`${table.toString()}trailer\n${trailer.toString()}\n`);
    }
    this.writeText(`startxref\n${offset}\n%%EOF\n`);
  }

  private getOffset(): number {
    return this.bufferOffset + this.buffer.length;
  }

  private addUncompressedEntry(ref: PDFRef): void {
    this.entries.push({ ref, type: ENTRY_TYPE.uncompressed, location: this.getOffset() });
  }

  private writeDefinition(ref: PDFRef, object: PDFObject, mapLeaf: LeafMapper): void {
    this.writeText(`${ref.objectNumber} ${ref.generationNumber} obj\n`);
    if (object instanceof PDFStream) {
      writeStreamDict(this.buffer, object, mapLeaf);
      this.writeText('\nstream\n');
      const contents = object instanceof ChunkedStream ? object.chunks : [object.getContents()];
      for (const chunk of contents) this.writeBytes(chunk);
      this.writeText('\nendstream');
    } else {
      writeValue(this.buffer, object, mapLeaf, '');
    }
    this.writeText('\nendobj\n');
  }

  private writeBytes(bytes: Uint8Array): void {
    if (bytes.length < MIN_CHUNK_BYTES) {
      this.buffer.writeBytes(bytes);
      return;
    }
    this.flushBuffer();
    this.addChunk(bytes);
  }

  private flushBuffer(): void {
    if (this.buffer.length > 0) this.addChunk(this.buffer.takeBytes());
  }

  private addChunk(chunk: Uint8Array): void {
    this.chunks.push(chunk);
    this.bufferOffset += chunk.length;
  }
}
