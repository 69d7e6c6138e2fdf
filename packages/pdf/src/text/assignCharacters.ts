import type { CodedCharacter } from './fontSubset';
import { isRightToLeft, type ShapedGlyph, type ShapedRun } from './shapeText';

const SPACE_CODE_POINT = 0x20;

/** `x` is in em from the left end of the run. */
interface PositionedCharacter extends CodedCharacter {
  x: number;
}

interface CharacterAssignment {
  /** One entry per code point of the run, in logical order. */
  characters: PositionedCharacter[];
  /** Glyphs that carry no character, such as combining marks. They are drawn as paths. */
  unassignedGlyphs: ShapedGlyph[];
}

/**
 * Distributes the code points of a run over its spacing glyphs, in reading direction. A glyph
 * that gets several shares its advance with blank glyphs.
 *
 * Readers disagree on /ActualText, on codes that map to several characters in right-to-left text,
 * and on glyphs that shaping reorders or stacks. They agree on one character per code, at
 * monotonic positions on the baseline.
 */
export function assignCharacters(run: ShapedRun): CharacterAssignment {
  const blankGlyph = run.font.glyphForCodePoint(SPACE_CODE_POINT);
  if (blankGlyph === null) throw new TypeError(`font ${run.font.postscriptName} has no space`);

  const visualText = isRightToLeft(run) ? [...run.text].reverse() : [...run.text];
  const baseGlyphs = run.glyphs
    .filter(({ advance, y }) => advance > 0 && y === 0)
    .slice(0, visualText.length);
  if (baseGlyphs.length === 0)
    baseGlyphs.push({ glyph: blankGlyph, x: 0, y: 0, advance: run.width });
  const charactersPerGlyph = visualText.length / baseGlyphs.length;

  const characters = baseGlyphs.flatMap(({ glyph, x }, glyphIndex) => {
    // The advance includes kerning, because a reader may take a gap for a space.
    const advance = (baseGlyphs[glyphIndex + 1]?.x ?? run.width) - x;
    const startIndex = Math.round(glyphIndex * charactersPerGlyph);
    const endIndex = Math.round((glyphIndex + 1) * charactersPerGlyph);
    return visualText.slice(startIndex, endIndex).map((character, index, { length }) => ({
      glyph: index === 0 ? glyph : blankGlyph,
      character,
      x: x + (index * advance) / length,
      advance: advance / length,
    }));
  });
  const assignedGlyphs = new Set(baseGlyphs);
  return {
    characters: isRightToLeft(run) ? characters.reverse() : characters,
    unassignedGlyphs: run.glyphs.filter((glyph) => !assignedGlyphs.has(glyph)),
  };
}
