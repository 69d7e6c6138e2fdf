import { normalizeDigits } from '@paperdesk/contracts';

const DIRECTION_MARKS = /[\u200B-\u200F\u202A-\u202E\u2066-\u2069]/g;
/** Hyphens, dashes, the minus sign, East Asian tildes, ".." and "to". */
const RANGE_OPERATOR = / *(?:[-\u2010-\u2015\u2212~\u301C]+|\.{2,}|to) */gi;
/** Also the Arabic comma and semicolon, and the ideographic comma. */
const RANGE_SEPARATOR = /[\s,;\u060C\u061B\u3001]+/;
const RANGE = /^(\d*)(?:-(\d*|end))?$/i;

/** `endIndex` is exclusive. */
export interface PageRange {
  startIndex: number;
  endIndex: number;
}

export type RangeErrorCode = 'malformed' | 'out_of_range' | 'reversed' | 'overlap';

export interface ParsedRanges {
  /** The normalized text of every range, valid or not. */
  rangeTexts: string[];
  /** The valid ranges. */
  ranges: PageRange[];
  /** `rangeIndex` is an index of `rangeTexts`. */
  errors: { rangeIndex: number; code: RangeErrorCode }[];
}

function parseRange(text: string, pageCount: number): PageRange | RangeErrorCode {
  const [, firstText, lastText = firstText] = RANGE.exec(text) ?? [];
  if (!firstText && !lastText) return 'malformed';
  const firstNumber = firstText ? Number(firstText) : 1;
  const lastNumber = lastText && /\d/.test(lastText) ? Number(lastText) : pageCount;
  if ([firstNumber, lastNumber].some((number) => number < 1 || number > pageCount)) {
    return 'out_of_range';
  }
  if (firstNumber > lastNumber) return 'reversed';
  return { startIndex: firstNumber - 1, endIndex: lastNumber };
}

/** Parses typed, 1-based ranges such as "1-3, 5; 7-". Of two that overlap, the later is invalid. */
export function parsePageRanges(
  text: string,
  { pageCount, allowsOverlap = false }: { pageCount: number; allowsOverlap?: boolean },
): ParsedRanges {
  const rangeTexts = normalizeDigits(text.normalize('NFKC'))
    .replace(DIRECTION_MARKS, '')
    .replace(RANGE_OPERATOR, '-')
    .split(RANGE_SEPARATOR)
    .filter((rangeText) => rangeText !== '');

  const result: ParsedRanges = { rangeTexts, ranges: [], errors: [] };
  const hasOverlap = ({ startIndex, endIndex }: PageRange): boolean =>
    result.ranges.some((other) => other.startIndex < endIndex && startIndex < other.endIndex);
  rangeTexts.forEach((rangeText, rangeIndex) => {
    const range = parseRange(rangeText, pageCount);
    if (typeof range === 'string') result.errors.push({ rangeIndex, code: range });
    else if (allowsOverlap || !hasOverlap(range)) result.ranges.push(range);
    else result.errors.push({ rangeIndex, code: 'overlap' });
  });
  return result;
}

export function listSinglePageRanges(pageCount: number): PageRange[] {
  return Array.from({ length: pageCount }, (_, index) => ({
    startIndex: index,
    endIndex: index + 1,
  }));
}

/** Joins each run of consecutive `pageIndexes` into a range. */
export function groupIntoRanges(pageIndexes: readonly number[]): PageRange[] {
  const ranges: PageRange[] = [];
  for (const pageIndex of pageIndexes) {
    const lastRange = ranges.at(-1);
    if (lastRange?.endIndex === pageIndex) lastRange.endIndex++;
    else ranges.push({ startIndex: pageIndex, endIndex: pageIndex + 1 });
  }
  return ranges;
}

/** Returns 1-based text such as "1-3, 5". */
export function formatPageRanges(ranges: readonly PageRange[]): string {
  return ranges
    .map(({ startIndex, endIndex }) =>
      endIndex - startIndex === 1 ? `${endIndex}` : `${startIndex + 1}-${endIndex}`,
    )
    .join(', ');
}

export function countRangePages(ranges: readonly PageRange[]): number {
  return ranges.reduce((sum, { startIndex, endIndex }) => sum + endIndex - startIndex, 0);
}

/** Returns ranges that cover every page. One starts at index 0 and at each of `startIndexes`. */
export function divideIntoRanges(startIndexes: Iterable<number>, pageCount: number): PageRange[] {
  const sortedIndexes = [...new Set([0, ...startIndexes])].sort((first, second) => first - second);
  return sortedIndexes.map((startIndex, index) => ({
    startIndex,
    endIndex: sortedIndexes[index + 1] ?? pageCount,
  }));
}
