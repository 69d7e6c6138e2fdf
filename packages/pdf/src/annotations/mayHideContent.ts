import { arrayAsString, type PDFDict, type PDFStream } from '@cantoo/pdf-lib';

import { skipToken } from '../document/contentTokens';
import { decodeContentStream } from '../document/decodeStream';
import { lookupDict, lookupValue } from '../document/lookup';
import { lookupNumbers } from '../document/lookupGeometry';
import { decodeText } from '../document/objectText';
import { readFieldBackground } from '../forms/fieldBackground';
import { findNumber } from '../forms/fieldEntries';
import { listNormalAppearances } from './appearances';

/** Text markup leaves the page legible, and icons belong to the reader's interface. */
const IGNORED_SUBTYPES = [
  ...['Link', 'Highlight', 'Underline', 'StrikeOut', 'Squiggly', 'Caret'],
  ...['Popup', 'Text', 'FileAttachment', 'Sound'],
];
/** Readers fill the appearance that they generate for these, even without /IC. */
const FILLED_SUBTYPES = ['Stamp', 'FreeText'];
/** These fill a path (ISO 32000-2, 8.5.3), or paint an image, a form or a shading. */
const AREA_OPERATORS = new Set(['f', 'F', 'f*', 'B', 'B*', 'b', 'b*', 'BI', 'Do', 'sh']);
/** A mark stays legible under a line up to this width. */
const MAX_THIN_LINE_WIDTH = 3;

/** Returns false if `appearance` has only text and thin lines, between which the page shows. */
export function mayPaintArea(appearance: PDFStream): boolean {
  const content = decodeContentStream(appearance);
  let operand = '';
  for (let offset = 0, end; offset < content.length; offset = end) {
    end = skipToken(content, offset);
    const token = arrayAsString(content.subarray(offset, end));
    if (AREA_OPERATORS.has(token)) return true;
    if (token === 'w' && Number(operand) > MAX_THIN_LINE_WIDTH) return true;
    if (token.trim() !== '') operand = token;
  }
  return false;
}

/** Returns true if a stored or generated appearance of `annotation` can hide the page under it. */
export function mayHideContent(annotation: PDFDict): boolean {
  const subtype = decodeText(lookupValue(annotation, 'Subtype'));
  if (IGNORED_SUBTYPES.includes(subtype)) return false;
  if (readFieldBackground(annotation).components.length > 0) return true;
  const appearances = listNormalAppearances(annotation);
  if (appearances.length > 0) return appearances.some(mayPaintArea);
  return (
    FILLED_SUBTYPES.includes(subtype) ||
    lookupNumbers(annotation, 'IC').length > 0 ||
    (findNumber([lookupDict(annotation, 'BS')], 'W') ?? 0) > MAX_THIN_LINE_WIDTH
  );
}
