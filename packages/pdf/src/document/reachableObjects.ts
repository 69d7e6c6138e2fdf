import {
  PDFArray,
  type PDFContext,
  PDFDict,
  PDFName,
  PDFNull,
  type PDFObject,
  PDFRef,
  PDFStream,
} from '@cantoo/pdf-lib';

import { copyStream } from './chunkedStream';
import { getRef } from './internedObjects';

export type IndirectObject = [ref: PDFRef, object: PDFObject];

export type LeafMapper = (leaf: PDFObject) => PDFObject;

export function mapDict(
  entries: Map<PDFName, PDFObject>,
  context: PDFContext,
  mapLeaf: LeafMapper,
): PDFDict {
  entries.forEach((value, key) => entries.set(key, mapLeaves(value, context, mapLeaf)));
  return PDFDict.fromMapWithContext(entries, context);
}

/** Copies `object`, replacing each value that is not a container. Stream contents are shared. */
export function mapLeaves(object: PDFObject, context: PDFContext, mapLeaf: LeafMapper): PDFObject {
  if (object instanceof PDFDict) return mapDict(object.asMap(), context, mapLeaf);
  if (object instanceof PDFArray) {
    return context.obj(object.asArray().map((element) => mapLeaves(element, context, mapLeaf)));
  }
  if (!(object instanceof PDFStream)) return mapLeaf(object);

  // /Length is recomputed on write, so an indirect one must not count as a reference.
  const entries = object.dict.asMap();
  entries.delete(PDFName.Length);
  return copyStream(object, mapDict(entries, context, mapLeaf));
}

/** Gives consecutive numbers, from 1, to the objects that a serializer finds references to. */
export class ObjectNumbering {
  /**
   * The referenced objects under their new numbers. Iterating over it while passing their leaves to
   * `renumberLeaf`, which appends to it, is a breadth-first traversal.
   */
  readonly objects: IndirectObject[] = [];
  nextObjectNumber = 1;
  private readonly newRefs = new Map<PDFRef, PDFRef>();

  constructor(private readonly context: PDFContext) {}

  allocateRef(): PDFRef {
    return getRef(this.nextObjectNumber++);
  }

  /** A reference to a missing object becomes null (ISO 32000-2, 7.3.10). */
  readonly renumberLeaf: LeafMapper = (leaf) => {
    if (!(leaf instanceof PDFRef)) return leaf;
    let newRef = this.newRefs.get(leaf);
    if (newRef === undefined) {
      const object = this.context.lookup(leaf);
      if (object === undefined) return PDFNull;
      newRef = this.allocateRef();
      this.newRefs.set(leaf, newRef);
      this.objects.push([newRef, object]);
    }
    return newRef;
  };
}
