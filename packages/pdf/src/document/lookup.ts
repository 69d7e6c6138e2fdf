import {
  PDFArray,
  type PDFDict,
  PDFName,
  PDFNull,
  PDFNumber,
  type PDFObject,
} from '@cantoo/pdf-lib';

export function lookupNumber(dict: PDFDict, key: string): number | undefined {
  return dict.lookupMaybe(PDFName.of(key), PDFNumber)?.asNumber();
}

/** Returns the unresolved elements of an entry that is an array, a single value or absent. */
export function lookupElements(dict: PDFDict, key: string): PDFObject[] {
  const entry = dict.get(PDFName.of(key));
  const value = dict.context.lookup(entry) ?? PDFNull;
  if (entry === undefined || value === PDFNull) return [];
  return value instanceof PDFArray ? value.asArray() : [entry];
}
