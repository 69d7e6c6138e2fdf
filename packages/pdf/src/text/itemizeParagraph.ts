import type { Font } from '@cantoo/fontkit';
import { getScript } from '@cantoo/fontkit/unicode-properties';
import createBidi from 'bidi-js';

import { selectFont, type LoadFont } from './fonts';
import { findBreakOffsets, splitGraphemes } from './segmentText';

/** Text with one font, script and direction: the unit of shaping. */
export interface TextRun {
  text: string;
  font: Font;
  script: string;
  /** The embedding level of UAX #9. Odd levels run right to left. */
  bidiLevel: number;
}

interface Paragraph {
  /** The text between line break opportunities, with one run per grapheme cluster. */
  words: TextRun[][];
  isRightToLeft: boolean;
  unsupportedCharacters: string[];
}

export const bidi = createBidi();

/** Kept: U+200C and U+200D, which control joining, and U+FE0F, which marks an emoji. */
const INVISIBLE_CHARACTER = /(?!\u200C|\u200D|\uFE0F)[\p{Default_Ignorable_Code_Point}\p{Cc}]/gu;

export async function itemizeParagraph(loadFont: LoadFont, paragraph: string): Promise<Paragraph> {
  const { levels, paragraphs } = bidi.getEmbeddingLevels(paragraph);
  const breakOffsets = findBreakOffsets(paragraph);
  const unsupportedCharacters: string[] = [];
  let word: TextRun[] = [];
  const words = [word];

  for (const { segment, index } of splitGraphemes(paragraph)) {
    if (breakOffsets.has(index)) {
      word = [];
      words.push(word);
    }
    const text = segment.replace(INVISIBLE_CHARACTER, '');
    const codePoint = text.codePointAt(0);
    if (codePoint === undefined) continue;

    const font = await selectFont(loadFont, text);
    if (font === null) unsupportedCharacters.push(segment);
    else word.push({ text, font, script: getScript(codePoint), bidiLevel: levels[index] ?? 0 });
  }
  return { words, isRightToLeft: paragraphs[0]?.level === 1, unsupportedCharacters };
}
