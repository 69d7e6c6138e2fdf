import {
  PDFArray,
  type PDFContext,
  PDFDict,
  type PDFObject,
  PDFRef,
  PDFStream,
} from '@cantoo/pdf-lib';

import type { ObjectLoader } from './objectLoader';

/** Returns true if `ref` has the object that was loaded for it and nothing was set in that. */
export type UntouchedPredicate = (ref: PDFRef) => boolean;

type Lookup = (object: PDFObject | undefined, ...types: never[]) => PDFObject | undefined;

function listChildren(object: PDFObject): PDFObject[] {
  if (object instanceof PDFDict) return object.values();
  return object instanceof PDFArray ? object.asArray() : [];
}

/**
 * Makes `context` load each object when it is first used, so that the time and memory of an edit
 * do not grow with the parts of the file that it leaves alone. PDFContext cannot be subclassed,
 * so this decorates its public methods.
 */
export function enableLazyLoading(
  context: PDFContext,
  loadObject: ObjectLoader,
): UntouchedPredicate {
  const lookup: Lookup = context.lookup.bind(context);
  const lookupMaybe = context.lookupMaybe.bind(context) as Lookup;
  const assignObject = context.assign.bind(context);
  const deleteObject = context.delete.bind(context);
  /** The references that were assigned or deleted, and must not be loaded again. */
  const replacedRefs = new Set<PDFRef>();
  const modifiedContainers = new WeakSet<PDFObject>();
  /** Loading a stream looks up its /Length, which can refer to that stream. */
  const loadingRefs: PDFRef[] = [];

  function loadRef(ref: PDFRef): PDFObject | undefined {
    if (replacedRefs.has(ref) || loadingRefs.includes(ref)) return undefined;
    loadingRefs.push(ref);
    try {
      const object = loadObject(ref.objectNumber);
      if (object !== undefined) assignObject(ref, object);
      return object;
    } finally {
      loadingRefs.pop();
    }
  }

  function resolveObject(object: PDFObject | undefined): PDFObject | undefined {
    return object instanceof PDFRef ? (lookup(object) ?? loadRef(object)) : object;
  }

  function mayBeModified(object: PDFObject): boolean {
    // pdf-lib does not report an assignment to the contents of a stream.
    if (object instanceof PDFStream) return true;
    return modifiedContainers.has(object) || listChildren(object).some(mayBeModified);
  }

  const lazyLookups: Record<'lookup' | 'lookupMaybe', Lookup> = {
    lookup: (object, ...types) =>
      types.length === 0 ? resolveObject(object) : lookup(resolveObject(object), ...types),
    lookupMaybe: (object, ...types) => lookupMaybe(resolveObject(object), ...types),
  };
  Object.assign(context, lazyLookups);
  context.assign = (ref, object) => {
    replacedRefs.add(ref);
    assignObject(ref, object);
  };
  context.delete = (ref) => {
    replacedRefs.add(ref);
    return deleteObject(ref);
  };
  // pdf-lib's own change tracking scans all objects on every mutation, which is quadratic.
  context.registerObjectChange = (container) => {
    if (loadingRefs.length === 0) modifiedContainers.add(container);
  };

  return (ref) => {
    const object = lookup(ref);
    return object !== undefined && !replacedRefs.has(ref) && !mayBeModified(object);
  };
}
