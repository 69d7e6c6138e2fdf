import {
  mergeUint8Arrays,
  PDFCrossRefSection,
  PDFCrossRefStream,
  type PDFDict,
  PDFName,
  PDFNumber,
  type PDFObject,
  PDFRef,
  PDFStream,
  typedArrayFor,
} from '@cantoo/pdf-lib';

import { ChunkedStream } from './chunkedStream';
import type { SectionKind } from './crossReference';
import { formatObject } from './formatObject';

/** Shorter writes are coalesced. Longer ones become chunks of their own, without a copy. */
const MIN_CHUNK_BYTES = 4 * 1024;

/** ISO 32000-2, table 18. */
const ENTRY_TYPE = { free: 0, uncompressed: 1, compressed: 2 } as const;
const MAX_GENERATION_NUMBER = 65535;
/** Deflate gains nothing on a shorter cross-reference stream, and allocates its tables anew. */
const MIN_COMPRESSED_ENTRY_COUNT = 32;

type CrossReferenceEntry = Parameters<typeof PDFCrossRefStream.of>[1][number];

/** Serializes objects and their cross-reference section into a queue of chunks. */
export class FileWriter {
  private offset: number;
  private readonly chunks: Uint8Array[] = [];
  private readonly shortWrites: Uint8Array[] = [];
  private readonly entries: CrossReferenceEntry[] = [];

  /** `offset` is the position of the first written byte, relative to the file header. */
  constructor(offset: number) {
    this.offset = offset;
    this.addFreeEntry(0);
  }

  /** Returns what was written since the previous call. */
  takeChunks(): Uint8Array[] {
    this.coalesceShortWrites();
    return this.chunks.splice(0);
  }

  /** Writes one byte for each character. */
  writeText(text: string): void {
    this.writeBytes(typedArrayFor(text));
  }

  writeObject(ref: PDFRef, object: PDFObject): void {
    this.entries.push({ type: ENTRY_TYPE.uncompressed, ref, offset: this.offset });
    this.writeDefinition(ref, object);
  }

  /** Marks `objectNumber` as free and never to be reused. */
  addFreeEntry(objectNumber: number): void {
    const ref = PDFRef.of(objectNumber, MAX_GENERATION_NUMBER);
    this.entries.push({ type: ENTRY_TYPE.free, ref, nextFreeObjectNumber: 0 });
  }

  /** Lists `memberRefs`, in order, as the contents of the object stream `objectStreamRef`. */
  addCompressedEntries(objectStreamRef: PDFRef, memberRefs: readonly PDFRef[]): void {
    memberRefs.forEach((ref, index) => {
      this.entries.push({ type: ENTRY_TYPE.compressed, ref, objectStreamRef, index });
    });
  }

  /** Ends the file. `nextObjectNumber` is the lowest number that no revision has used. */
  writeCrossReference(kind: SectionKind, trailer: PDFDict, nextObjectNumber: number): void {
    const { entries, offset } = this;
    entries.sort((first, second) => first.ref.objectNumber - second.ref.objectNumber);

    if (kind === 'stream') {
      const ref = PDFRef.of(nextObjectNumber);
      entries.push({ type: ENTRY_TYPE.uncompressed, ref, offset });
      trailer.set(PDFName.of('Size'), PDFNumber.of(nextObjectNumber + 1));
      const isCompressed = entries.length >= MIN_COMPRESSED_ENTRY_COUNT;
      this.writeDefinition(ref, PDFCrossRefStream.of(trailer, entries, isCompressed));
    } else {
      const table = PDFCrossRefSection.create();
      for (const entry of entries) {
        if ('offset' in entry) table.addEntry(entry.ref, entry.offset);
        else if (entry.ref.objectNumber > 0) table.addDeletedEntry(entry.ref, 0);
      }
      trailer.set(PDFName.of('Size'), PDFNumber.of(nextObjectNumber));
      this.writeText(`${table.toString()}trailer\n${trailer.toString()}\n`);
    }
    this.writeText(`startxref\n${offset}\n%%EOF\n`);
  }

  private writeDefinition(ref: PDFRef, object: PDFObject): void {
    const header = `${ref.objectNumber} ${ref.generationNumber} obj\n`;
    if (!(object instanceof PDFStream)) {
      this.writeText(`${header}${formatObject(object)}\nendobj\n`);
      return;
    }
    object.updateDict();
    this.writeText(`${header}${formatObject(object.dict)}\nstream\n`);
    const contents = object instanceof ChunkedStream ? object.chunks : [object.getContents()];
    for (const chunk of contents) this.writeBytes(chunk);
    this.writeText('\nendstream\nendobj\n');
  }

  private writeBytes(bytes: Uint8Array): void {
    this.offset += bytes.length;
    if (bytes.length < MIN_CHUNK_BYTES) {
      this.shortWrites.push(bytes);
      return;
    }
    this.coalesceShortWrites();
    this.chunks.push(bytes);
  }

  private coalesceShortWrites(): void {
    if (this.shortWrites.length > 0) this.chunks.push(mergeUint8Arrays(this.shortWrites.splice(0)));
  }
}
