/** Name trees and number trees (ISO 32000-2, 7.9.6 and 7.9.7). */
import {
  arrayAsString,
  type PDFContext,
  type PDFDict,
  PDFHexString,
  PDFName,
  PDFNumber,
  type PDFObject,
  type PDFRef,
  PDFString,
  typedArrayFor,
} from '@cantoo/pdf-lib';

import { isPdfString, lookupDicts, lookupElements } from '../document/lookup';
import { getUnescapedText, isUnescapedText } from '../document/objectText';

/** Returns the bytes of a string or name, one per character. */
export function decodeByteString(object: PDFObject | undefined): string | undefined {
  const hasBytes = isPdfString(object) || object instanceof PDFName;
  return hasBytes ? (getUnescapedText(object) ?? arrayAsString(object.asBytes())) : undefined;
}

export function encodeByteString(byteString: string): PDFString | PDFHexString {
  if (isUnescapedText(byteString)) return PDFString.of(byteString);
  return PDFHexString.fromBytes(typedArrayFor(byteString));
}

function readTree<Key>(
  root: PDFDict | undefined,
  arrayKey: 'Names' | 'Nums',
  decodeKey: (key: PDFObject | undefined) => Key | undefined,
): [Key, PDFObject][] {
  const entries: [Key, PDFObject][] = [];
  // The iteration also visits the nodes that it adds, each once.
  const nodes = new Set(root && [root]);
  for (const node of nodes) {
    for (const kid of lookupDicts(node, 'Kids')) nodes.add(kid);
    const elements = lookupElements(node, arrayKey);
    for (let index = 0; index < elements.length; index += 2) {
      const key = decodeKey(node.context.lookup(elements[index]));
      const value = elements[index + 1];
      if (key !== undefined && value) entries.push([key, value]);
    }
  }
  return entries;
}

/** The keys are byte strings, and the values are unresolved. */
export function readNameTree(root: PDFDict | undefined): [string, PDFObject][] {
  return readTree(root, 'Names', decodeByteString);
}

export function readNumberTree(root: PDFDict | undefined): Map<number, PDFObject> {
  return new Map(
    readTree(root, 'Nums', (key) => (key instanceof PDFNumber ? key.asNumber() : undefined)),
  );
}

/** Returns undefined if `entries` is empty. */
export function createNameTree(
  context: PDFContext,
  entries: readonly [string, PDFObject][],
): PDFRef | undefined {
  if (entries.length === 0) return undefined;
  const Names = [...entries]
    .sort(([first], [second]) => Number(first > second) - Number(first < second))
    .flatMap(([key, value]) => [encodeByteString(key), value]);
  return context.register(context.obj({ Names }));
}

export function createNumberTree(
  context: PDFContext,
  entries: ReadonlyMap<number, PDFObject>,
): PDFRef {
  const Nums = [...entries].sort(([first], [second]) => first - second).flat();
  return context.register(context.obj({ Nums }));
}
