import type { Path } from '@cantoo/fontkit';
import { AppError, MAX_ANNOTATION_TEXT_LENGTH, type TextBlock } from '@paperdesk/contracts';
import { LINE_HEIGHT_EM } from '@paperdesk/geometry';

import { breakLines, reorderRuns } from './breakLines';
import type { LoadFont } from './fonts';
import { itemizeParagraph } from './itemizeParagraph';
import { splitParagraphs } from './segmentText';
import { getTotalWidth, type ShapedGlyph, type ShapedRun } from './shapeText';

/** From the middle of a line down to its baseline. */
const BASELINE_OFFSET_EM = 0.35;
/** Absorbs the rounding error of a `width` that comes back as `maxWidth`. */
const WIDTH_TOLERANCE_EM = 1e-6;

/** `x` and `baselineY` are in points from the top left of the text, y downward. */
interface PositionedRun extends ShapedRun {
  x: number;
  baselineY: number;
}

export interface TextLayout {
  /** In logical order. */
  runs: PositionedRun[];
  fontSize: number;
  width: number;
  height: number;
  unsupportedCharacters: string[];
}

interface LineStyle {
  lineHeightEm?: number;
  /** Within the longest line, from 0 (left) to 1 (right). By default it follows the direction. */
  alignment?: number;
}

/** Shapes and wraps text. */
export async function layoutText(
  loadFont: LoadFont,
  block: TextBlock,
  { lineHeightEm = LINE_HEIGHT_EM, alignment }: LineStyle = {},
): Promise<TextLayout> {
  const { text, fontSize, maxWidth } = block;
  if (text.length > MAX_ANNOTATION_TEXT_LENGTH) {
    throw new AppError(
      'limit_exceeded',
      `text length ${text.length} exceeds ${MAX_ANNOTATION_TEXT_LENGTH}`,
    );
  }

  const paragraphs = [];
  for (const paragraph of splitParagraphs(text)) {
    paragraphs.push(await itemizeParagraph(loadFont, paragraph));
  }
  const lines = paragraphs.flatMap(({ words, isRightToLeft }) =>
    breakLines(words, maxWidth / fontSize + WIDTH_TOLERANCE_EM).map((runs) => ({
      runs,
      isRightToLeft,
      width: getTotalWidth(runs) * fontSize,
    })),
  );
  const width = Math.max(...lines.map((line) => line.width));

  const runs = lines.flatMap((line, lineIndex) => {
    const baselineY = ((lineIndex + 0.5) * lineHeightEm + BASELINE_OFFSET_EM) * fontSize;
    const lineRuns = line.runs.map((run) => ({ ...run, x: 0, baselineY }));
    let x = (width - line.width) * (alignment ?? (line.isRightToLeft ? 1 : 0));
    for (const run of reorderRuns(lineRuns)) {
      run.x = x;
      x += run.width * fontSize;
    }
    return lineRuns;
  });
  return {
    runs,
    fontSize,
    width,
    height: lines.length * lineHeightEm * fontSize,
    unsupportedCharacters: [
      ...new Set(paragraphs.flatMap((paragraph) => paragraph.unsupportedCharacters)),
    ],
  };
}

/** Returns the outline of one glyph of `run`, in the coordinates of the layout. */
export function getGlyphOutline(
  { glyph, x, y }: ShapedGlyph,
  run: PositionedRun,
  fontSize: number,
): Path {
  const scale = fontSize / run.font.unitsPerEm;
  return glyph.path.transform(
    scale,
    0,
    0,
    -scale,
    run.x + x * fontSize,
    run.baselineY - y * fontSize,
  );
}

export function convertLayoutToSvgPath({ runs, fontSize }: TextLayout): string {
  return runs
    .flatMap((run) => run.glyphs.map((glyph) => getGlyphOutline(glyph, run, fontSize).toSVG()))
    .join('');
}
