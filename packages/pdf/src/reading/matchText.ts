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

const ALPHANUMERIC = '[\\p{L}\\p{N}]';
/** A shorter run of single characters is more likely a row of a table. */
const MIN_LETTER_SPACED_LENGTH = 4;

const GROUP_SEPARATOR = `[- ()${OPTIONAL_HYPHEN}]`;
/** An account, phone or tax number. With fewer digits, 1-12-2027 would match 11-2-2027. */
const LONG_NUMBER = new RegExp(`^[+(]?(?:\\d${GROUP_SEPARATOR}?){8,}$`, 'u');

/** Matches the digits of `foldedQuery` in any grouping, so that a redaction finds each spelling. */
function createNumberSource(foldedQuery: string): string {
  const digits = Array.from(foldedQuery.replace(/\D/g, ''));
  return `(?<!\\d)${digits.join(`${GROUP_SEPARATOR}{0,2}`)}(?!\\d)`;
}

function createPatternSource(foldedQuery: string): string {
  const patterns = Array.from(foldedQuery, (character, index) => {
    const literal = `\\u{${character.codePointAt(0)?.toString(16)}}`;
    const prefix = index === 0 ? '' : `${OPTIONAL_CHARACTERS}{0,2}`;
    return SEPARATOR_PATTERNS[character] ?? prefix + literal;
  });
  return patterns.join('') + SYLLABLE_END;
}

/** Returns the expression that finds `query` in folded text. A blank `query` matches nothing. */
export function createQueryPattern(query: string): RegExp {
  const characters = Array.from(query.trim());
  const { text } = foldText(characters);
  if (text === '' || text === OPTIONAL_HYPHEN) return /(?!)/gu;
  const source = createPatternSource(text);
  if (text.length < MIN_LETTER_SPACED_LENGTH) return new RegExp(source, 'gu');

  // A comb field and a tracked heading are extracted with a space after each character.
  const spacedText = foldText(characters.flatMap((character) => [character, ' '])).text;
  const spacedSource = `(?<!${ALPHANUMERIC})${createPatternSource(spacedText)}(?!${ALPHANUMERIC})`;
  const numberSources = LONG_NUMBER.test(text) ? [createNumberSource(text)] : [];
  return new RegExp([source, spacedSource, ...numberSources].join('|'), 'gu');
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
