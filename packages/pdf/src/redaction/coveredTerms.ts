import { foldTerm, isDistinctive, listWords, TermMatcher } from './termMatcher';

/**
 * Decides which text must not survive in titles, comments and other data beside the pages: every
 * covered phrase, and every covered word that is not still shown somewhere. Without that exception,
 * covering a paragraph would remove "the" from every outline title.
 */
export class CoveredTerms {
  /** Matches only whole covered lines, which is certain enough to remove something visible. */
  readonly phraseMatcher: TermMatcher;
  private readonly phrases: string[];
  private readonly words: Set<string>;

  constructor(coveredTexts: readonly string[]) {
    const lines = coveredTexts.flatMap((text) => text.split(/[\r\n]+/));
    this.phrases = lines.map(foldTerm).filter(isDistinctive);
    this.phraseMatcher = new TermMatcher(this.phrases);
    this.words = new Set(lines.flatMap(listWords));
  }

  /** Exempts the words of page text that stays visible. */
  exemptWords(pageText: string): void {
    if (this.words.size === 0) return;
    for (const word of listWords(pageText)) this.words.delete(word);
  }

  /** Exempts the words that match anywhere in `values`, which therefore stay unchanged. */
  exemptValues(values: readonly string[]): void {
    const matcher = new TermMatcher(this.words);
    for (const value of values) {
      for (const term of matcher.findTerms(value)) this.words.delete(term);
    }
  }

  createMatcher(): TermMatcher {
    return new TermMatcher([...this.phrases, ...this.words]);
  }
}
