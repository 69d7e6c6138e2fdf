import type { PDFDict, PDFDocument, PDFObject } from '@cantoo/pdf-lib';

import { lookupDicts } from '../document/lookup';
import type { Protection } from '../encryption/securityHandler';

/** A loaded input. Assembly never modifies it, so it can serve any number of outputs. */
export interface AssemblyInput {
  document: PDFDocument;
  protection?: Protection;
  /** True if it serves several outputs, which then share its full indexes. */
  isShared?: boolean;
}

/** Runs `createValue` once per key. */
export function memoizeByKey<Key extends object, Value extends object>(
  createValue: (key: Key) => Value,
): (key: Key) => Value {
  const values = new WeakMap<Key, Value>();
  return (key) => {
    const cachedValue = values.get(key);
    if (cachedValue) return cachedValue;
    const value = createValue(key);
    values.set(key, value);
    return value;
  };
}

/** Runs `createIndex` once per input, so that the cost of an output depends only on its pages. */
export function memoizeByInput<Index extends object>(
  createIndex: (input: AssemblyInput) => Index,
): (input: AssemblyInput) => Index {
  return memoizeByKey(createIndex);
}

export function appendToGroup<Key, Value>(groups: Map<Key, Value[]>, key: Key, value: Value): void {
  const group = groups.get(key);
  if (group) group.push(value);
  else groups.set(key, [value]);
}

const getPageIndexes = memoizeByInput(
  ({ document }) =>
    new Map<PDFObject | undefined, number>(
      document.getPages().map(({ node }, pageIndex) => [node, pageIndex]),
    ),
);

/** Returns undefined unless `object` is a page of the input's page tree. */
export function findPageIndex(
  input: AssemblyInput,
  object: PDFObject | undefined,
): number | undefined {
  return getPageIndexes(input).get(object);
}

/** Maps each annotation to the pages that list it. Its own /P is optional and can be wrong. */
export const getAnnotationPageIndexes = memoizeByInput(({ document }) => {
  const pageIndexes = new Map<PDFDict | undefined, number[]>();
  document.getPages().forEach(({ node }, pageIndex) => {
    for (const annotation of lookupDicts(node, 'Annots')) {
      appendToGroup(pageIndexes, annotation, pageIndex);
    }
  });
  return pageIndexes;
});
