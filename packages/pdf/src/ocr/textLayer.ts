import { drawObject, type PDFContext, type PDFPage } from '@cantoo/pdf-lib';
import type { Point } from '@paperdesk/contracts';
import type { Matrix } from '@paperdesk/geometry';

import { appendPageContent } from '../document/appendPageContent';
import { lookupDict, lookupDicts } from '../document/lookup';
import { readPageGeometry } from '../document/pages';
import type { Font } from '../text/fonts';
import { createFontSubset } from '../text/fontSubset';

/** In em. Narrower than any real gap, so that a space never overlaps the next word. */
const SPACE_ADVANCE = 0.1;
/** Each distinct advance of a character takes a code, so advances are rounded to these steps. */
const ADVANCE_STEPS_PER_EM = 100;
/** Readers take a selection's height from these. The font's own would reach the adjacent lines. */
const FONT_METRICS = { Ascent: 840, Descent: -240, FontBBox: [0, -240, 1_000, 840] };

/** Lengths are in points, in PDF user space. */
export interface LayerWord {
  text: string;
  /** The start of the baseline. */
  origin: Point;
  /** The direction of the baseline, in radians counterclockwise. */
  angle: number;
  width: number;
  fontSize: number;
  /** One for each code point of `text`. By default the font's advances are scaled to `width`. */
  advances?: readonly number[];
  hasTrailingSpace: boolean;
}

/** Adds invisible text (ISO 32000-2, 9.3.6) that readers can search, select and copy. */
export interface TextLayerWriter {
  addLayer(page: PDFPage, words: readonly LayerWord[]): void;
  /** Call it once, after the last `addLayer`. */
  embedFont(): void;
}

/** Returns the transform to PDF user space from a frame whose x axis is the baseline. */
export function getBaselineMatrix({ origin, angle }: Pick<LayerWord, 'origin' | 'angle'>): Matrix {
  const [cosine, sine] = [Math.cos(angle), Math.sin(angle)];
  return [cosine, sine, -sine, cosine, ...origin];
}

function formatNumbers(...values: number[]): string {
  return values.map((value) => Number(value.toFixed(4))).join(' ');
}

/** `font` supplies only proportions, so a character that it lacks is extracted correctly too. */
export function createTextLayerWriter(context: PDFContext, font: Font): TextLayerWriter {
  const subset = createFontSubset(font);
  const fonts = context.obj({});
  let hasLayer = false;

  function encodeCharacter(character: string, advance?: number): { code: string; advance: number } {
    const glyph = font.glyphForCodePoint(character.codePointAt(0) ?? 0);
    if (glyph === null) throw new Error(`font ${font.postscriptName} has no outline table`);
    const exactAdvance = advance ?? glyph.advanceWidth / font.unitsPerEm;
    const stepCount = Math.max(1, Math.round(exactAdvance * ADVANCE_STEPS_PER_EM));
    const codedCharacter = { glyph, character, advance: stepCount / ADVANCE_STEPS_PER_EM };
    return { code: subset.encodeCharacter(codedCharacter), advance: codedCharacter.advance };
  }

  function showWord(word: LayerWord): string {
    const { text, width, fontSize } = word;
    const advances = word.advances?.map((advance) => advance / fontSize);
    const characters = Array.from(text, (character, index) =>
      encodeCharacter(character, advances?.[index]),
    );
    const naturalWidth = fontSize * characters.reduce((sum, { advance }) => sum + advance, 0);
    if (word.hasTrailingSpace) characters.push(encodeCharacter(' ', SPACE_ADVANCE));
    return [
      `/Text ${formatNumbers(fontSize)} Tf`,
      `${formatNumbers((100 * width) / naturalWidth)} Tz`,
      `${formatNumbers(...getBaselineMatrix(word))} Tm`,
      `<${characters.map(({ code }) => code).join('')}> Tj`,
    ].join(' ');
  }

  function addLayer(page: PDFPage, words: readonly LayerWord[]): void {
    if (words.length === 0) return;
    hasLayer = true;
    const { x, y, width, height } = readPageGeometry(page).cropBox;
    // Compressed now, because operator objects would take a megabyte per page until the save.
    const layer = context.flateStream(['BT 3 Tr', ...words.map(showWord), 'ET'].join('\n'), {
      Type: 'XObject',
      Subtype: 'Form',
      BBox: [x, y, x + width, y + height],
      Resources: { Font: fonts },
    });
    const resources = context.obj({ XObject: { Layer: context.register(layer) } });
    appendPageContent(page, [drawObject('Layer')], resources);
  }

  function embedFont(): void {
    if (!hasLayer) return;
    fonts.set(context.obj('Text'), subset.embedFont(context));
    const [cidFont] = lookupDicts(lookupDict(fonts, 'Text'), 'DescendantFonts');
    for (const [key, value] of context.obj(FONT_METRICS).entries()) {
      lookupDict(cidFont, 'FontDescriptor')?.set(key, value);
    }
  }

  return { addLayer, embedFont };
}
