import type { PDFContext, PDFObject, PDFRawStream, PDFRef } from '@cantoo/pdf-lib';

import { ByteBuffer } from './byteBuffer';
import { deflateQuickly } from './deflate';
import { writeValue } from './objectSyntax';
import type { LeafMapper } from './reachableObjects';

/** A shorter object stream gains a few hundred bytes, and Deflate allocates its tables anew. */
const MIN_COMPRESSED_BYTES = 768;

/** Collects objects into object streams (ISO 32000-2, 7.5.7). */
export class ObjectStreamBuilder {
  /** The objects added since the previous `takeStream`. */
  readonly memberRefs: PDFRef[] = [];
  private readonly header = new ByteBuffer();
  private readonly body = new ByteBuffer();

  constructor(private readonly context: PDFContext) {}

  addObject(ref: PDFRef, object: PDFObject, mapLeaf: LeafMapper): void {
    this.memberRefs.push(ref);
    this.header.writeText(`${ref.objectNumber} ${this.body.length} `);
    writeValue(this.body, object, mapLeaf, '');
    this.body.writeText('\n');
  }

  takeStream(): PDFRawStream {
    const { context, header, body } = this;
    const entries = { Type: 'ObjStm', N: this.memberRefs.splice(0).length, First: header.length };
    header.writeBytes(body.takeBytes());
    const contents = header.takeBytes();
    if (contents.length < MIN_COMPRESSED_BYTES) return context.stream(contents, entries);
    return context.stream(deflateQuickly(contents), { ...entries, Filter: 'FlateDecode' });
  }
}
