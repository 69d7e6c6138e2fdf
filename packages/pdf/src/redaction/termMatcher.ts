/** Finds covered text in other strings, whatever their case, accents, spacing and punctuation. */
import { appendToGroup } from '../pages/assemblyInput';
import { foldText } from '../reading/foldText';

export const REDACTION_MARK = '***';

const PREFIX_LENGTH = 2;
/** A term this long also matches inside a word: "smith" in "JSmith2024". */
const MIN_INFIX_LENGTH = 4;
/** A term this long matches across words too, where "here" would match "the rest". */
const MIN_UNBOUNDED_LENGTH = 8;
const UNSPACED_SCRIPT = /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}]/u;
const LETTER_OR_DIGIT = /[\p{L}\p{N}]\p{M}*/gu;

/** Offsets in UTF-16 code units. `end` is exclusive. */
interface Span {
  start: number;
  end: number;
}

const foldedCharacters = new Map<string, string>();

function foldCharacter(character: string): string {
  let folded = foldedCharacters.get(character);
  if (folded === undefined) {
    folded = foldText([character]).text.replaceAll(/[^\p{L}\p{N}]/gu, '');
    foldedCharacters.set(character, folded);
  }
  return folded;
}

/** Returns the letters and digits of `text`, in the form in which the search compares them. */
export function foldTerm(text: string): string {
  return text.match(LETTER_OR_DIGIT)?.map(foldCharacter).join('') ?? '';
}

/** Returns `foldTerm(text)` and the source of each of its code units. */
function foldWithSpans(text: string): { folded: string; spans: Span[] } {
  let folded = '';
  const spans: Span[] = [];
  for (const { 0: character, index: start } of text.matchAll(LETTER_OR_DIGIT)) {
    folded += foldCharacter(character);
    while (spans.length < folded.length) spans.push({ start, end: start + character.length });
  }
  return { folded, spans };
}

/** Returns the folded words of `text`. "Smith-Jones" yields itself and both of its parts. */
export function listWords(text: string): string[] {
  const words = new Set([...text.split(/\s+/), ...text.split(/[^\p{L}\p{N}\p{M}]+/u)]);
  return [...words].map(foldTerm).filter((word) => word.length >= PREFIX_LENGTH);
}

/** Returns true if the folded `term` is unlikely to occur by coincidence. */
export function isDistinctive(term: string): boolean {
  return term.length >= (UNSPACED_SCRIPT.test(term) ? PREFIX_LENGTH : MIN_INFIX_LENGTH);
}

export class TermMatcher {
  private readonly termsByPrefix = new Map<string, string[]>();

  /** `terms` must be folded. */
  constructor(terms: Iterable<string>) {
    for (const term of [...new Set(terms)].sort((first, second) => second.length - first.length)) {
      appendToGroup(this.termsByPrefix, term.slice(0, PREFIX_LENGTH), term);
    }
  }

  /** Yields every match, by position and then longest first. Matches can overlap. */
  *findMatches(text: string): Generator<Span & { term: string }> {
    if (this.termsByPrefix.size === 0) return;
    const { folded, spans } = foldWithSpans(text);
    const isBoundary = (index: number): boolean =>
      (spans[index - 1]?.end ?? -Infinity) < (spans[index]?.start ?? Infinity);

    function isMatch(term: string, index: number): boolean {
      if (!folded.startsWith(term, index)) return false;
      if (term.length >= MIN_UNBOUNDED_LENGTH) return true;
      if (isBoundary(index) && isBoundary(index + term.length)) return true;
      const innerIndexes = Array.from({ length: term.length - 1 }, (_, step) => index + step + 1);
      return isDistinctive(term) && !innerIndexes.some(isBoundary);
    }

    for (const [index, { start }] of spans.entries()) {
      for (const term of this.termsByPrefix.get(folded.slice(index, index + PREFIX_LENGTH)) ?? []) {
        const end = spans[index + term.length - 1]?.end;
        if (end !== undefined && isMatch(term, index)) yield { term, start, end };
      }
    }
  }

  findTerms(text: string): Set<string> {
    return new Set(Array.from(this.findMatches(text), ({ term }) => term));
  }

  hasMatch(text: string): boolean {
    return !this.findMatches(text).next().done;
  }

  /** Returns `text` with REDACTION_MARK in place of each match. */
  replaceMatches(text: string): string {
    let result = '';
    let offset = 0;
    for (const { start, end } of this.findMatches(text)) {
      if (start >= offset) result += text.slice(offset, start) + REDACTION_MARK;
      offset = Math.max(offset, end);
    }
    // The text on both sides of a mark can form a further match.
    return offset === 0 ? text : this.replaceMatches(result + text.slice(offset));
  }
}
