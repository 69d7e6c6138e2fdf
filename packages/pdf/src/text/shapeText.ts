import type { Font, Glyph } from '@cantoo/fontkit';

import { bidi, type TextRun } from './itemizeParagraph';

/** Lengths are in em. `x` and `y` are relative to the left end of the run's baseline, y upward. */
export interface ShapedGlyph {
  glyph: Glyph;
  x: number;
  y: number;
  advance: number;
}

export interface ShapedRun extends TextRun {
  /** From left to right. */
  glyphs: ShapedGlyph[];
  /** In em. */
  width: number;
}

const MAX_CACHED_RUN_COUNT = 1000;
const MAX_CACHED_RUN_LENGTH = 32;

let cachedRuns = new WeakMap<Font, Map<string, ShapedRun>>();

/** The cache holds the words that were typed into a document, which must not outlive it. */
export function clearShapedRuns(): void {
  cachedRuns = new WeakMap();
}

export function isRightToLeft(run: TextRun): boolean {
  return run.bidiLevel % 2 === 1;
}

export function isWhitespace(run: TextRun): boolean {
  return run.text.trim() === '';
}

export function getTotalWidth(runs: readonly ShapedRun[]): number {
  return runs.reduce((width, run) => width + run.width, 0);
}

function canMerge(first: TextRun, second: TextRun): boolean {
  return (
    first.font === second.font &&
    first.script === second.script &&
    first.bidiLevel === second.bidiLevel &&
    isWhitespace(first) === isWhitespace(second)
  );
}

function mirrorBrackets(text: string): string {
  return [...text].map((character) => bidi.getMirroredCharacter(character) ?? character).join('');
}

/**
 * Moves shadda, dagesh and the shin dots next to their letter. NFC puts vowel marks first, but fonts
 * stack marks in text order, and a fatha below a shadda reads as a kasra (UAX #53).
 */
function reorderMarks(text: string): string {
  return text.replace(/(\p{Mark}+?)((?:\u0651|\u05BC|\u05C1|\u05C2)+)/gu, '$2$1');
}

function shapeRun(run: TextRun): ShapedRun {
  const { font, text } = run;
  // Without optional ligatures, each Latin letter has its own glyph to select and search.
  const features = { liga: run.script !== 'Latin' };
  const { glyphs, positions } = isRightToLeft(run)
    ? font.layout(reorderMarks(mirrorBrackets(text)), features, null, null, 'rtl')
    : font.layout(text, features, null, null, 'ltr');

  let width = 0;
  const shapedGlyphs = glyphs.map((glyph, glyphIndex): ShapedGlyph => {
    const { xOffset = 0, yOffset = 0, xAdvance = 0 } = positions?.[glyphIndex] ?? {};
    const advance = xAdvance / font.unitsPerEm;
    const x = width + xOffset / font.unitsPerEm;
    width += advance;
    return { glyph, x, y: yOffset / font.unitsPerEm, advance };
  });
  return { ...run, glyphs: shapedGlyphs, width };
}

/** Each keystroke lays out all words of its text again, and so does saving it. */
function shapeRunWithCache(run: TextRun): ShapedRun {
  if (run.text.length > MAX_CACHED_RUN_LENGTH) return shapeRun(run);
  const fontRuns = cachedRuns.get(run.font) ?? new Map<string, ShapedRun>();
  if (fontRuns.size >= MAX_CACHED_RUN_COUNT) fontRuns.clear();
  const key = `${run.bidiLevel} ${run.text}`;
  const shapedRun = fontRuns.get(key) ?? shapeRun(run);
  cachedRuns.set(run.font, fontRuns.set(key, shapedRun));
  return shapedRun;
}

/** Merges adjacent graphemes into runs and shapes them. The runs stay in logical order. */
export function shapeGraphemes(graphemes: readonly TextRun[]): ShapedRun[] {
  const runs: TextRun[] = [];
  for (const grapheme of graphemes) {
    const lastRun = runs.at(-1);
    if (lastRun && canMerge(lastRun, grapheme)) lastRun.text += grapheme.text;
    else runs.push({ ...grapheme });
  }
  return runs.map(shapeRunWithCache);
}
