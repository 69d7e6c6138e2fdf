import { foldText, OPTIONAL_APOSTROPHE, OPTIONAL_HYPHEN, type FoldedText } from './foldText';

/** Indexes of a page's characters. `endIndex` is exclusive. */
export interface CharacterRange {
  startIndex: number;
  endIndex: number;
}

const OPTIONAL_CHARACTERS = `[${OPTIONAL_HYPHEN}${OPTIONAL_APOSTROPHE}]`;
const APOSTROPHES = `['${OPTIONAL_APOSTROPHE}]`;
const HYPHENS = `[-${OPTIONAL_HYPHEN}]`;

const SEPARATOR_PATTERNS: Record<string, string> = {
  '-': HYPHENS,
  [OPTIONAL_HYPHEN]: `${HYPHENS}?`,
  "'": APOSTROPHES,
  [OPTIONAL_APOSTROPHE]: APOSTROPHES,
};

/** A match must not end inside a decomposed Hangul syllable or before a kana voicing mark. */
const SYLLABLE_END = '(?![\\u1160-\\u11FF]|\\u3099|\\u309A)';

/** Returns the expression that finds `query` in folded text, or null if `query` is blank. */
export function createQueryPattern(query: string): RegExp | null {
  const { text } = foldText(Array.from(query.trim()));
  if (text === '' || text === OPTIONAL_HYPHEN) return null;
  const patterns = Array.from(text, (character, index) => {
    const literal = `\\u{${character.codePointAt(0)?.toString(16)}}`;
    const prefix = index === 0 ? '' : `${OPTIONAL_CHARACTERS}{0,2}`;
    return SEPARATOR_PATTERNS[character] ?? prefix + literal;
  });
  return new RegExp(patterns.join('') + SYLLABLE_END, 'gu');
}

export function findMatchRanges(
  { text, characterIndexes }: FoldedText,
  pattern: RegExp,
): CharacterRange[] {
  return Array.from(text.matchAll(pattern), ({ 0: matchedText, index }) => ({
    startIndex: characterIndexes[index] ?? 0,
    endIndex: (characterIndexes[index + matchedText.length - 1] ?? 0) + 1,
  }));
}
