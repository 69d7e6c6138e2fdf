import type { Point, Rect } from '@paperdesk/contracts';
import { getBoundingRect } from '@paperdesk/geometry';

import { readMatrix, readNumbers } from '../pdfium/outParameters';
import type { TextPage } from '../pdfium/textPage';
import { readCharacters } from '../reading/characters';
import { OPTIONAL_HYPHEN } from '../reading/foldText';

const FPDF_TEXTRENDERMODE_INVISIBLE = 3;
const MIN_FONT_SIZE = 1;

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

function readCharacter(page: TextPage, text: string, index: number): PageCharacter {
  const { pdfium, textHandle } = page;
  const [left, right, bottom, top] = readNumbers(pdfium, 'double', (a, b, c, d) =>
    pdfium.FPDFText_GetCharBox(textHandle, index, a, b, c, d),
  );
  const [x, y] = readNumbers(pdfium, 'double', (a, b) =>
    pdfium.FPDFText_GetCharOrigin(textHandle, index, a, b),
  );
  const [a, b, c, d] = readMatrix(pdfium, (pointer) =>
    pdfium.FPDFText_GetMatrix(textHandle, index, pointer),
  );
  const size = pdfium.FPDFText_GetFontSize(textHandle, index);
  const textObject = pdfium.FPDFText_GetTextObject(textHandle, index);
  return {
    text: text === OPTIONAL_HYPHEN ? '-' : text,
    hasUnicode: !pdfium.FPDFText_HasUnicodeMapError(textHandle, index),
    box: getBoundingRect([
      [left, bottom],
      [right, top],
    ]),
    origin: [x, y],
    angle: Math.atan2(b * size, a * size),
    // A Type 3 font can scale its glyphs by any factor.
    fontSize: Math.max(Math.abs(size) * Math.hypot(c, d), (top - bottom) / 2, MIN_FONT_SIZE),
    isInvisible: pdfium.FPDFTextObj_GetTextRenderMode(textObject) === FPDF_TEXTRENDERMODE_INVISIBLE,
  };
}

/** Includes text outside the crop box, and the spaces and line breaks that PDFium infers. */
export function readPageCharacters(page: TextPage): PageCharacter[] {
  return readCharacters(page).flatMap((text, index) =>
    text === '' ? [] : readCharacter(page, text, index),
  );
}

/** Returns the text of `readPageCharacters` without the cost of its geometry. */
export function readPlainText(page: TextPage): string {
  return readCharacters(page).join('');
}

export function isWhitespace({ text }: PageCharacter): boolean {
  return text.trim() === '';
}
