import {
  PDFArray,
  PDFDict,
  PDFHexString,
  PDFName,
  PDFNull,
  PDFNumber,
  type PDFObject,
  PDFString,
} from '@cantoo/pdf-lib';

export function lookupNumber(dict: PDFDict, key: string): number | undefined {
  return dict.lookupMaybe(PDFName.of(key), PDFNumber)?.asNumber();
}

/** Returns the unresolved elements of an entry that is an array, a single value or absent. */
export function lookupElements(dict: PDFDict | undefined, key: string): PDFObject[] {
  const entry = dict?.get(PDFName.of(key));
  const value = dict?.context.lookup(entry) ?? PDFNull;
  if (entry === undefined || value === PDFNull) return [];
  return value instanceof PDFArray ? value.asArray() : [entry];
}

export function lookupValue(dict: PDFDict | undefined, key: string): PDFObject | undefined {
  return dict?.lookup(PDFName.of(key));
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
