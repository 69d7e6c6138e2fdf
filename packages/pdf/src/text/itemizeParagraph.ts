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

/**
 * U+200C and U+200D are kept, because they control joining. U+FFFC is the placeholder that dictation
 * and pasted images leave in a text input.
 */
const INVISIBLE_CHARACTER = /(?!\u200C|\u200D)[\p{Default_Ignorable_Code_Point}\p{Cc}\uFFFC]/gu;
/** A color emoji. A monochrome symbol for the same code point would be a different picture. */
const EMOJI = /\p{Emoji_Presentation}|\p{Emoji}\uFE0F/u;
const ARABIC_TATWEEL = 0x640;

/** The tatweel's script is Common, but letters join to it only within one run. */
function getShapingScript(codePoint: number): string {
  return codePoint === ARABIC_TATWEEL ? 'Arabic' : getScript(codePoint);
}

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

    const font = EMOJI.test(segment) ? null : await selectFont(loadFont, text);
    const script = getShapingScript(codePoint);
    if (font === null) unsupportedCharacters.push(segment);
    else word.push({ text, font, script, bidiLevel: levels[index] ?? 0 });
  }
  return { words, isRightToLeft: paragraphs[0]?.level === 1, unsupportedCharacters };
}
