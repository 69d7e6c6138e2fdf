import {
  PDFArray,
  PDFDict,
  PDFHexString,
  type PDFName,
  PDFNull,
  PDFNumber,
  type PDFObject,
  PDFString,
} from '@cantoo/pdf-lib';

import { getName } from './internedObjects';

/** pdf-lib's `entries` and `asMap` take several times as long. */
export function forEachEntry(dict: PDFDict, visit: (key: PDFName, value: PDFObject) => void): void {
  const values = dict.values();
  dict.keys().forEach((key, index) => visit(key, values[index] ?? PDFNull));
}

export function lookupNumber(dict: PDFDict, key: string): number | undefined {
  return dict.lookupMaybe(getName(key), PDFNumber)?.asNumber();
}

/** Returns the unresolved elements of an entry that is an array, a single value or absent. */
export function lookupElements(dict: PDFDict | undefined, key: string): PDFObject[] {
  const entry = dict?.get(getName(key));
  const value = dict?.context.lookup(entry) ?? PDFNull;
  if (entry === undefined || value === PDFNull) return [];
  return value instanceof PDFArray ? value.asArray() : [entry];
}

export function lookupValue(dict: PDFDict | undefined, key: string): PDFObject | undefined {
  const value = dict?.context.lookup(dict.get(getName(key)));
  return value === PDFNull ? undefined : value;
}

/** Returns undefined if the entry is absent or has another type. */
export function lookupDict(dict: PDFDict | undefined, key: string): PDFDict | undefined {
  const value = lookupValue(dict, key);
  return value instanceof PDFDict ? value : undefined;
}

/** Returns the dictionaries among the elements of an entry. */
export function lookupDicts(dict: PDFDict | undefined, key: string): PDFDict[] {
  return lookupElements(dict, key)
    .map((element) => dict?.context.lookup(element))
    .filter((element) => element instanceof PDFDict);
}

export function isPdfString(object: PDFObject | undefined): object is PDFString | PDFHexString {
  return object instanceof PDFString || object instanceof PDFHexString;
}
