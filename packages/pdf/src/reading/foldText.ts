/** Reduces text to the form in which a query and a page are compared. */
import { normalizeDigits } from '@paperdesk/contracts';

/** A hyphen at the end of a line, which may or may not belong to the word. */
export const OPTIONAL_HYPHEN = '\u00AD';
/** A spacing acute or grave accent: TeX draws it over a letter, and people type it for "'". */
export const OPTIONAL_APOSTROPHE = '\u00B4';

/** Applied before NFKD, which would turn a spacing accent into a space. */
const PUNCTUATION_FOLDS: [RegExp, string][] = [
  [/\u00AD/u, OPTIONAL_HYPHEN],
  [/[`\u00B4]/u, OPTIONAL_APOSTROPHE],
  [/[\u00A8\u00AF\u00B8\u02C6\u02C7\u02D8-\u02DD\u0640\p{Default_Ignorable_Code_Point}]/u, ''],
  [/[\r\n\u2028\u2029]/u, '\n'],
  [/\s/u, ' '],
  [/\p{Dash}/u, '-'],
  [/[‘’‚‛′‹›ʼ׳]/u, "'"],
  [/[“”„‟″«»״]/u, '"'],
];

/** Accents, and Hebrew and Arabic vowel points. Other marks, such as Thai vowels, spell the word. */
const ACCENTS =
  /[\u0300-\u036F]|[\u1AB0-\u1AFF]|[\u1DC0-\u1DFF]|(?=\p{Mn})[\p{scx=Hebrew}\p{scx=Arabic}]/gu;

/** Uppercase letters and ligatures that Unicode does not decompose, and Persian letter forms. */
const LETTER_FOLDS: Record<string, string> = {
  Æ: 'AE',
  Œ: 'OE',
  Ø: 'O',
  Ł: 'L',
  Đ: 'D',
  Ð: 'D',
  Ħ: 'H',
  '\u2044': '/',
  '\u06A9': '\u0643',
  '\u06CC': '\u064A',
  '\u0649': '\u064A',
};

const WORD_CHARACTER = /[\p{L}\p{N}\p{M}]/u;
/**
 * East Asian scripts break a line inside a word without a hyphen. In the scripts from Devanagari to
 * Myanmar, PDFium also infers spaces between the syllables of a word.
 */
const UNSPACED_SCRIPT =
  /[\p{scx=Han}\p{scx=Hiragana}\p{scx=Katakana}\p{sc=Hangul}\p{sc=Khmer}]|[\u0900-\u109F]/u;

interface FoldedCharacter {
  text: string;
  /** Whitespace counts only between two such characters. */
  isSpaced: boolean;
}

export interface FoldedText {
  text: string;
  /** For each UTF-16 code unit of `text`, the index of the character that it came from. */
  characterIndexes: number[];
}

const foldedCharacters = new Map<string, FoldedCharacter>();

function computeFold(character: string): FoldedCharacter {
  const punctuation = PUNCTUATION_FOLDS.find(([pattern]) => pattern.test(character));
  if (punctuation) return { text: punctuation[1], isSpaced: false };
  const decomposed = normalizeDigits(character).normalize('NFKD');
  const letters = decomposed.replace(ACCENTS, '').toLowerCase().toUpperCase();
  const text = Array.from(letters.trim(), (letter) => LETTER_FOLDS[letter] ?? letter).join('');
  return { text, isSpaced: WORD_CHARACTER.test(text) && !UNSPACED_SCRIPT.test(text) };
}

function foldCharacter(character: string): FoldedCharacter {
  let folded = foldedCharacters.get(character);
  if (folded === undefined) {
    folded = computeFold(character);
    foldedCharacters.set(character, folded);
  }
  return folded;
}

function isHyphen(text: string | undefined): boolean {
  return text === '-' || text === OPTIONAL_HYPHEN;
}

/** Removes case, accents, ligatures, typographic variants and insignificant whitespace. */
export function foldText(characters: readonly string[]): FoldedText {
  const codeUnits: string[] = [];
  const characterIndexes: number[] = [];
  let isAfterWord = false;
  let isAfterWhitespace = false;

  function appendText(text: string, characterIndex: number): void {
    for (let offset = 0; offset < text.length; offset++) {
      codeUnits.push(text.charAt(offset));
      characterIndexes.push(characterIndex);
    }
  }

  characters.forEach((character, characterIndex) => {
    const { text, isSpaced } = foldCharacter(character);
    if (text === '' || (isHyphen(text) && isHyphen(codeUnits.at(-1)))) return;
    if (text === ' ' || text === '\n') {
      const isHyphenation = text === '\n' && codeUnits.at(-1) === '-';
      if (isHyphenation) codeUnits[codeUnits.length - 1] = OPTIONAL_HYPHEN;
      isAfterWhitespace = true;
      return;
    }
    if (isAfterWhitespace && isAfterWord && isSpaced) appendText(' ', characterIndex);
    appendText(text, characterIndex);
    if (text === OPTIONAL_APOSTROPHE) return;
    isAfterWord = isSpaced;
    isAfterWhitespace = false;
  });
  return { text: codeUnits.join(''), characterIndexes };
}
