import type { Font } from '@cantoo/fontkit';
import {
  beginText,
  concatTransformationMatrix,
  endText,
  fill,
  PDFHexString,
  setFontAndSize,
  setTextMatrix,
  showText,
  type PDFContext,
  type PDFDict,
  type PDFOperator,
} from '@cantoo/pdf-lib';
import { AppError } from '@paperdesk/contracts';
import type { Matrix } from '@paperdesk/geometry';

import { convertSvgPathToOperators } from '../document/drawing';
import { assignCharacters } from './assignCharacters';
import { createFontSubset, type CodedCharacter, type FontSubset } from './fontSubset';
import { getGlyphOutline, type TextLayout } from './layoutText';

const POSITION_TOLERANCE_POINTS = 1e-4;

/** Writes any number of texts into one document, with one subset of each font. */
export interface TextWriter {
  /**
   * Returns operators that concatenate `matrix`, from the layout's coordinates to user space, and
   * paint the text in the fill color. Throws `unsupported_character` if the layout omits one.
   */
  drawText(layout: TextLayout, matrix: Matrix): PDFOperator[];
  /** Returns the /Font resources for those operators. Call it once, after the last `drawText`. */
  embedFonts(context: PDFContext): PDFDict;
}

/** The operand of one text-showing operator. Positions are in the layout's coordinates. */
interface TextString {
  font: Font;
  x: number;
  endX: number;
  baselineY: number;
  characters: CodedCharacter[];
}

/** Joins each string to the previous one if it starts where that one ends. */
function joinStrings(strings: readonly TextString[]): TextString[] {
  const joinedStrings: TextString[] = [];
  for (const string of strings) {
    const previous = joinedStrings.at(-1);
    const isAdjacent =
      previous?.font === string.font &&
      previous.baselineY === string.baselineY &&
      Math.abs(previous.endX - string.x) < POSITION_TOLERANCE_POINTS;
    if (isAdjacent) {
      previous.characters.push(...string.characters);
      previous.endX = string.endX;
    } else {
      joinedStrings.push({ ...string, characters: [...string.characters] });
    }
  }
  return joinedStrings;
}

/** Returns one string per character in logical order, and the outlines of the other glyphs. */
function splitLayout({ runs, fontSize }: TextLayout): { strings: TextString[]; svgPath: string } {
  const strings: TextString[] = [];
  let svgPath = '';
  for (const run of runs) {
    const { font, baselineY } = run;
    const { characters, unassignedGlyphs } = assignCharacters(run);
    for (const character of characters) {
      const x = run.x + character.x * fontSize;
      const endX = x + character.advance * fontSize;
      strings.push({ font, x, endX, baselineY, characters: [character] });
    }
    for (const glyph of unassignedGlyphs) svgPath += getGlyphOutline(glyph, run, fontSize).toSVG();
  }
  return { strings, svgPath };
}

export function createTextWriter(): TextWriter {
  const resources = new Map<Font, { name: string; subset: FontSubset }>();

  function showString(
    { font, x, baselineY, characters }: TextString,
    fontSize: number,
  ): PDFOperator[] {
    const resource = resources.get(font) ?? {
      name: `F${resources.size}`,
      subset: createFontSubset(font),
    };
    resources.set(font, resource);
    const codes = characters.map((character) => resource.subset.encodeCharacter(character));
    return [
      setFontAndSize(resource.name, fontSize),
      setTextMatrix(1, 0, 0, -1, x, baselineY),
      showText(PDFHexString.of(codes.join(''))),
    ];
  }

  function drawText(layout: TextLayout, matrix: Matrix): PDFOperator[] {
    if (layout.unsupportedCharacters.length > 0) {
      const message = `no bundled font covers ${layout.unsupportedCharacters.join(' ')} in text`;
      throw new AppError('unsupported_character', message);
    }
    const { strings, svgPath } = splitLayout(layout);
    // Some readers extract in content order, so right-to-left text is shown one character at a
    // time. Where the baseline is vertical in user space, PDFium reads each of those as a line.
    const isSideways = matrix[0] === 0;
    if (isSideways)
      strings.sort((first, second) => first.baselineY - second.baselineY || first.x - second.x);
    return [
      concatTransformationMatrix(...matrix),
      beginText(),
      ...joinStrings(strings).flatMap((string) => showString(string, layout.fontSize)),
      endText(),
      ...(svgPath === '' ? [] : [...convertSvgPathToOperators(svgPath), fill()]),
    ];
  }

  function embedFonts(context: PDFContext): PDFDict {
    const entries = [...resources.values()].map(
      ({ name, subset }) => [name, subset.embedFont(context)] as const,
    );
    return context.obj(Object.fromEntries(entries));
  }

  return { drawText, embedFonts };
}
