import type { Rect } from '@paperdesk/contracts';
import {
  getBoundingRect,
  getCoveredFraction,
  inflateRect,
  intersectRects,
} from '@paperdesk/geometry';

import { withMemory } from '../pdfium/memory';
import type { TextPage } from '../pdfium/textPage';
import { OPTIONAL_HYPHEN } from './foldText';
import type { CharacterRange } from './matchText';
import { isComplexScript, repairCharacters } from './repairCharacters';

/** PDFium reports this code for a hyphen at the end of a line, and omits the line break. */
const HYPHENATION_CODE = 2;
const MAX_CODE_POINT = 0x10ffff;
const DOUBLE_BYTES = 8;
/** How far a character's box may extend past its outline, relative to the outline's longer side. */
const MAX_BOX_MARGIN = 0.6;
/** The gap between two letters of a word, relative to the longer side of their box. */
const MAX_LETTER_GAP = 0.08;

export interface MeasuredCharacter {
  text: string;
  /** In PDF user space. Whitespace has no box. */
  box: Rect | null;
  isVertical: boolean;
}

function decodeCharacter(code: number): string {
  if (code === HYPHENATION_CODE) return OPTIONAL_HYPHEN;
  return code > 0 && code <= MAX_CODE_POINT ? String.fromCodePoint(code) : '\uFFFD';
}

/** The advance by the font's height. The outline limits it, as math fonts declare several em. */
function readBox({ pdfium, textHandle }: TextPage, index: number, pointer: number): Rect {
  const getAddress = (valueIndex: number): number => pointer + valueIndex * DOUBLE_BYTES;
  const readDouble = (valueIndex: number): number =>
    pdfium.pdfium.getValue(getAddress(valueIndex), 'double');
  const readFloat = (offset: number): number => pdfium.pdfium.getValue(pointer + offset, 'float');

  pdfium.FPDFText_GetCharBox(
    textHandle,
    index,
    pointer,
    getAddress(1),
    getAddress(2),
    getAddress(3),
  );
  const outline = getBoundingRect([
    [readDouble(0), readDouble(2)],
    [readDouble(1), readDouble(3)],
  ]);
  pdfium.FPDFText_GetLooseCharBox(textHandle, index, pointer);
  const looseBox = getBoundingRect([
    [readFloat(0), readFloat(4)],
    [readFloat(8), readFloat(12)],
  ]);
  const margin = MAX_BOX_MARGIN * Math.max(outline.width, outline.height);
  return intersectRects(looseBox, inflateRect(outline, margin));
}

/** Reads the geometry of the `characters` in `range`. */
export function measureCharacters(
  page: TextPage,
  characters: readonly string[],
  { startIndex, endIndex }: CharacterRange,
): MeasuredCharacter[] {
  return withMemory(page.pdfium, 4 * DOUBLE_BYTES, (pointer) =>
    characters.slice(startIndex, endIndex).map((text, offset) => {
      if (text.trim() === '') return { text, box: null, isVertical: false };
      const angle = page.pdfium.FPDFText_GetCharAngle(page.textHandle, startIndex + offset);
      const isVertical = Math.abs(Math.sin(angle)) > Math.SQRT1_2;
      return { text, box: readBox(page, startIndex + offset, pointer), isVertical };
    }),
  );
}

/** InDesign follows an "fi" or "fl" ligature with a zero-width space character. */
function removeLigatureSpaces(page: TextPage, characters: string[]): void {
  for (let index = 2; index < characters.length; index++) {
    if (characters[index - 2] !== 'f' || characters[index] !== ' ') continue;
    if (characters[index - 1] !== 'i' && characters[index - 1] !== 'l') continue;
    const range = { startIndex: index - 1, endIndex: index + 2 };
    const [before, , after] = measureCharacters(page, characters, range).map(({ box }) => box);
    if (!before || !after) continue;
    const adjacentArea = inflateRect(
      before,
      MAX_LETTER_GAP * Math.max(before.width, before.height),
    );
    if (getCoveredFraction(after, adjacentArea) > 0) characters[index] = '';
  }
}

/** Returns one string for each of PDFium's character indexes. A hyphenation is a soft hyphen. */
export function readCharacters(page: TextPage): string[] {
  const { pdfium, textHandle } = page;
  const characters: string[] = [];
  const characterCount = pdfium.FPDFText_CountChars(textHandle);
  let needsRepair = false;
  for (let index = 0; index < characterCount; index++) {
    const code = pdfium.FPDFText_GetUnicode(textHandle, index);
    needsRepair ||= isComplexScript(code);
    // A surrogate pair has two indexes. The first receives the whole character.
    const isLowSurrogate = code >= 0xdc00 && code <= 0xdfff && index > 0;
    if (isLowSurrogate) characters[index - 1] += decodeCharacter(code);
    characters.push(isLowSurrogate ? '' : decodeCharacter(code));
  }
  if (needsRepair) repairCharacters(page, characters);
  removeLigatureSpaces(page, characters);
  return characters;
}
