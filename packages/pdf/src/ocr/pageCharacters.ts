import type { Point, Rect } from '@paperdesk/contracts';

import { withMemory } from '../pdfium/memory';
import type { TextPage } from '../pdfium/textPage';
import { readCharacters } from '../reading/characters';
import { OPTIONAL_HYPHEN } from '../reading/foldText';

const FPDF_TEXTRENDERMODE_INVISIBLE = 3;
const MIN_FONT_SIZE = 1;
/** Holds the 4 doubles of a box, or the 6 floats of an FS_MATRIX. */
const OUT_PARAMETER_BYTES = 32;

/** Coordinates are in PDF user space. */
export interface PageCharacter {
  text: string;
  /** False if the font does not say which character this is, so that `text` is arbitrary. */
  hasUnicode: boolean;
  /** The bounds of the glyph's outline. */
  box: Rect;
  origin: Point;
  /** The direction of the baseline, in radians counterclockwise. */
  angle: number;
  fontSize: number;
  /** True in an OCR layer, whose positions only approximate those of the pictured characters. */
  isInvisible: boolean;
}

/** `readNumbers` would allocate 2 KB of temporary objects for each character. */
function readCharacter(
  page: TextPage,
  text: string,
  index: number,
  pointer: number,
): PageCharacter {
  const { pdfium, textHandle } = page;
  const { getValue } = pdfium.pdfium;
  pdfium.FPDFText_GetCharBox(textHandle, index, pointer, pointer + 8, pointer + 16, pointer + 24);
  const left = getValue(pointer, 'double');
  const right = getValue(pointer + 8, 'double');
  const bottom = getValue(pointer + 16, 'double');
  const top = getValue(pointer + 24, 'double');
  pdfium.FPDFText_GetCharOrigin(textHandle, index, pointer, pointer + 8);
  const origin: Point = [getValue(pointer, 'double'), getValue(pointer + 8, 'double')];
  pdfium.FPDFText_GetMatrix(textHandle, index, pointer);
  const a = getValue(pointer, 'float');
  const b = getValue(pointer + 4, 'float');
  const c = getValue(pointer + 8, 'float');
  const d = getValue(pointer + 12, 'float');
  const size = pdfium.FPDFText_GetFontSize(textHandle, index);
  const textObject = pdfium.FPDFText_GetTextObject(textHandle, index);
  return {
    text: text === OPTIONAL_HYPHEN ? '-' : text,
    hasUnicode: !pdfium.FPDFText_HasUnicodeMapError(textHandle, index),
    box: {
      x: Math.min(left, right),
      y: Math.min(bottom, top),
      width: Math.abs(right - left),
      height: Math.abs(top - bottom),
    },
    origin,
    angle: Math.atan2(b * size, a * size),
    // A Type 3 font can scale its glyphs by any factor.
    fontSize: Math.max(Math.abs(size) * Math.hypot(c, d), (top - bottom) / 2, MIN_FONT_SIZE),
    isInvisible: pdfium.FPDFTextObj_GetTextRenderMode(textObject) === FPDF_TEXTRENDERMODE_INVISIBLE,
  };
}

/** Includes text outside the crop box, and the spaces and line breaks that PDFium infers. */
export function readPageCharacters(page: TextPage): PageCharacter[] {
  return withMemory(page.pdfium, OUT_PARAMETER_BYTES, (pointer) =>
    readCharacters(page).flatMap((text, index) =>
      text === '' ? [] : readCharacter(page, text, index, pointer),
    ),
  );
}

/** Returns the text of `readPageCharacters` without the cost of its geometry. */
export function readPlainText(page: TextPage): string {
  return readCharacters(page).join('');
}

export function isWhitespace({ text }: PageCharacter): boolean {
  return text.trim() === '';
}
