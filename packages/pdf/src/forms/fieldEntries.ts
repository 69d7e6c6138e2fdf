/** Lenient access to the entries of field and widget dictionaries (ISO 32000-2, 12.7.4). */
import {
  hasUtf16BOM,
  pdfDocEncodingDecode,
  PDFName,
  PDFNumber,
  PDFRawStream,
  utf16Decode,
  type PDFDict,
  type PDFDocument,
  type PDFObject,
} from '@cantoo/pdf-lib';

import { decodeStream } from '../document/decodeStream';
import { isPdfString, lookupDict, lookupValue } from '../document/lookup';

/** A dictionary followed by those from which it inherits, nearest first. */
export type Ancestry = readonly (PDFDict | undefined)[];

const UTF8_BOM = [0xef, 0xbb, 0xbf];
const utf8Decoder = new TextDecoder();

export function getFormDict(document: PDFDocument): PDFDict | undefined {
  return lookupDict(document.catalog, 'AcroForm');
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

/** ISO 32000-2, 7.9.2.2. pdf-lib's `decodeText` lacks UTF-8. */
function decodeTextBytes(bytes: Uint8Array): string {
  if (UTF8_BOM.every((byte, index) => bytes[index] === byte)) return utf8Decoder.decode(bytes);
  return hasUtf16BOM(bytes) ? utf16Decode(bytes) : pdfDocEncodingDecode(bytes);
}

/** A name is UTF-8 (7.3.5), but older producers use a single-byte encoding. */
function decodeName(name: PDFName): string {
  const text = utf8Decoder.decode(name.asBytes());
  return text.includes('\uFFFD') ? name.decodeText() : text;
}

/** Returns the text of a string, text stream or name, and an empty string for any other object. */
export function decodeText(object: PDFObject | undefined): string {
  if (isPdfString(object)) return decodeTextBytes(object.asBytes());
  if (object instanceof PDFRawStream) return decodeTextBytes(decodeStream(object));
  return object instanceof PDFName ? decodeName(object) : '';
}

export function getQualifiedName(ancestry: Ancestry): string {
  return ancestry
    .map((dict) => decodeText(lookupValue(dict, 'T')))
    .filter((partialName) => partialName !== '')
    .reverse()
    .join('.');
}
