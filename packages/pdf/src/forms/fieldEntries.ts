/** Lenient access to the entries of field and widget dictionaries (ISO 32000-2, 12.7.4). */
import {
  PDFBool,
  PDFNumber,
  type PDFDict,
  type PDFDocument,
  type PDFObject,
} from '@cantoo/pdf-lib';

import { lookupDict, lookupValue } from '../document/lookup';
import { decodeText } from '../document/objectText';

/** A dictionary followed by those from which it inherits, nearest first. */
export type Ancestry = readonly (PDFDict | undefined)[];

export function getFormDict(document: PDFDocument): PDFDict | undefined {
  return lookupDict(document.catalog, 'AcroForm');
}

export function needsAppearances(document: PDFDocument): boolean {
  return lookupValue(getFormDict(document), 'NeedAppearances') === PDFBool.True;
}

export function listAncestry(dict: PDFDict): PDFDict[] {
  const ancestry: PDFDict[] = [];
  let node: PDFDict | undefined = dict;
  while (node && !ancestry.includes(node)) {
    ancestry.push(node);
    node = lookupDict(node, 'Parent');
  }
  return ancestry;
}

export function findEntry(ancestry: Ancestry, key: string): PDFObject | undefined {
  for (const dict of ancestry) {
    const value = lookupValue(dict, key);
    if (value !== undefined) return value;
  }
  return undefined;
}

export function findNumber(ancestry: Ancestry, key: string): number | undefined {
  const value = findEntry(ancestry, key);
  return value instanceof PDFNumber ? value.asNumber() : undefined;
}

export function hasFlag(ancestry: Ancestry, flag: number): boolean {
  return ((findNumber(ancestry, 'Ff') ?? 0) & flag) !== 0;
}

export function getQualifiedName(ancestry: Ancestry): string {
  return ancestry
    .map((dict) => decodeText(lookupValue(dict, 'T')))
    .filter((partialName) => partialName !== '')
    .reverse()
    .join('.');
}
