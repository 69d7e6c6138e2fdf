import {
  type PDFDocument,
  PDFName,
  PDFNull,
  PDFNumber,
  type PDFObject,
  PDFRawStream,
  PDFRef,
  PDFStream,
} from '@cantoo/pdf-lib';

import { FileWriter } from './fileWriter';
import type { OriginalFile } from './indexedFile';
import type { UntouchedPredicate } from './lazyLoading';
import { RESERVED_OBJECT_COUNT } from './loadDocument';
import { createTrailer } from './trailer';

function isSameView(first: Uint8Array, second: Uint8Array): boolean {
  return (
    first.buffer === second.buffer &&
    first.byteOffset === second.byteOffset &&
    first.length === second.length
  );
}

function isUnchanged(current: PDFObject, stored: PDFObject | undefined): boolean {
  if (current instanceof PDFRawStream && stored instanceof PDFRawStream) {
    return isSameView(current.contents, stored.contents) && isUnchanged(current.dict, stored.dict);
  }
  if (current instanceof PDFStream || stored instanceof PDFStream) return false;
  return current.toString() === stored?.toString();
}

/**
 * Yields the original bytes, then an incremental update (ISO 32000-2, 7.5.6) with the new,
 * changed and repaired objects and the original's kind of cross-reference section.
 */
export async function* serializeUpdate(
  document: PDFDocument,
  { bytes, crossReference, loadObject, repairedObjectNumbers }: OriginalFile,
  isUntouched: UntouchedPredicate,
): AsyncGenerator<Uint8Array> {
  const { context } = document;
  const trailer = createTrailer(context);
  trailer.set(PDFName.of('Prev'), PDFNumber.of(crossReference.offset));
  yield bytes;

  const writer = new FileWriter(bytes.length - crossReference.headerOffset);
  writer.writeText('\n');
  // Loading is lazy, so this lists only the objects that the edit read or created.
  for (const [ref, object] of context.enumerateIndirectObjects()) {
    const isRepaired = repairedObjectNumbers.has(ref.objectNumber);
    if (isRepaired || !(isUntouched(ref) || isUnchanged(object, loadObject(ref.objectNumber)))) {
      writer.writeObject(ref, object);
    }
  }
  // Every object number needs an entry (7.5.4), and signature validators reject a new free entry.
  for (let index = 0; index < RESERVED_OBJECT_COUNT; index++) {
    const ref = PDFRef.of(crossReference.size + index);
    if (context.lookup(ref) === undefined) writer.writeObject(ref, PDFNull);
  }
  writer.writeCrossReference(crossReference.kind, trailer, context.largestObjectNumber + 1);
  yield* writer.takeChunks();
}
