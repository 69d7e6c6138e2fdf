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

export type IndirectObject = [ref: PDFRef, object: PDFObject];

type LeafMapper = (leaf: PDFObject) => PDFObject;

function mapDict(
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

/**
 * Copies the objects that are reachable from `trailer`, numbered consecutively from 1.
 * A reference to a missing object becomes null (ISO 32000-2, 7.3.10).
 */
export function copyReachableObjects(trailer: PDFDict): {
  trailer: PDFDict;
  objects: IndirectObject[];
} {
  const { context } = trailer;
  const newRefs = new Map<PDFRef, PDFRef>();
  const objects: IndirectObject[] = [];

  function renumberRef(leaf: PDFObject): PDFObject {
    if (!(leaf instanceof PDFRef)) return leaf;
    let newRef = newRefs.get(leaf);
    if (newRef === undefined) {
      const object = context.lookup(leaf);
      if (object === undefined) return PDFNull;
      newRef = PDFRef.of(objects.length + 1);
      newRefs.set(leaf, newRef);
      objects.push([newRef, object]);
    }
    return newRef;
  }

  const newTrailer = mapDict(trailer.asMap(), context, renumberRef);
  // `objects` is also the queue of this breadth-first traversal: renumberRef appends to it.
  for (const entry of objects) entry[1] = mapLeaves(entry[1], context, renumberRef);
  return { trailer: newTrailer, objects };
}
