import { LineBreaker } from 'linebreak';

/** Readers take a wider gap for the start of another column. */
const TAB_REPLACEMENT = '  ';
const LINE_TERMINATOR = /\r\n|[\n\v\f\r\u0085\u2028\u2029]/;

/** Creating one takes longer than segmenting a line. */
let graphemeSegmenter: Intl.Segmenter | undefined;

/** Splits typed or pasted text at its line terminators, and composes its accents. */
export function splitParagraphs(text: string): string[] {
  return text.split(LINE_TERMINATOR).map((paragraph) =>
    paragraph
      .replaceAll('\t', TAB_REPLACEMENT)
      // NFC would replace the compatibility ideographs that personal names use.
      .replace(/\P{Script=Han}+/gu, (substring) => substring.normalize()),
  );
}

/** Replaces each line terminator with a space. */
export function joinLines(text: string): string {
  return text.split(LINE_TERMINATOR).join(' ');
}

export function splitGraphemes(text: string): Intl.SegmentData[] {
  graphemeSegmenter ??= new Intl.Segmenter('en', { granularity: 'grapheme' });
  return [...graphemeSegmenter.segment(text)];
}

/** Returns the offsets in `paragraph` at which a line may start (UAX #14). */
export function findBreakOffsets(paragraph: string): Set<number> {
  const offsets = new Set(Array.from(new LineBreaker(paragraph), ({ position }) => position));
  // Thai has no spaces between words, and UAX #14 leaves its breaks to a dictionary.
  for (const match of paragraph.matchAll(/\p{Script=Thai}+/gu)) {
    for (const { index } of new Intl.Segmenter('th', { granularity: 'word' }).segment(match[0])) {
      if (index > 0) offsets.add(match.index + index);
    }
  }
  return offsets;
}
