import fc from 'fast-check';
import { expect, test } from 'vitest';

import {
  formatPageRanges,
  groupIntoRanges,
  parsePageRanges,
} from '../../src/library/pages/pageRanges';

fc.configureGlobal({ seed: 1 });

test.each([
  ['1-3, 4-6', '1-3, 4-6'],
  [' 1 - 3 ,4 -6 ', '1-3, 4-6'],
  ['1–3; 4—6', '1-3, 4-6'],
  ['1-3 4-6,', '1-3, 4-6'],
  ['1 to 3,,\n5…6', '1-3, 5-6'],
  ['7, 2', '7, 2'],
  ['-2, 4-', '1-2, 4-9'],
  ['4-End', '4-9'],
  ['１～３、５', '1-3, 5'],
  ['\u200F١-٣، ٥', '1-3, 5'],
  ['१-३, ৫', '1-3, 5'],
  [' , ', ''],
])('parsePageRanges reads %j as %j', (text, expected) => {
  const { ranges, errors } = parsePageRanges(text, { pageCount: 9 });

  expect([formatPageRanges(ranges), errors]).toEqual([expected, []]);
});

test.each([
  ['1-2, 2-4', 1, 'overlap'],
  ['3, 1, 2-', 2, 'overlap'],
  ['0-2', 0, 'out_of_range'],
  ['1, 3-5', 1, 'out_of_range'],
  ['5-', 0, 'out_of_range'],
  ['3-2', 0, 'reversed'],
  ['1-2-3', 0, 'malformed'],
  ['1.5', 0, 'malformed'],
  ['1, -', 1, 'malformed'],
  ['two', 0, 'malformed'],
])('parsePageRanges reports for %j that range %i is %s', (text, rangeIndex, code) => {
  expect(parsePageRanges(text, { pageCount: 4 }).errors).toEqual([{ rangeIndex, code }]);
});

test('parsePageRanges accepts an overlap with allowsOverlap', () => {
  expect(parsePageRanges('1-2, 2-4', { pageCount: 4, allowsOverlap: true }).errors).toEqual([]);
});

test('parsePageRanges reverses formatPageRanges', () => {
  fc.assert(
    fc.property(fc.uniqueArray(fc.nat(9)), (pageIndexes) => {
      const ranges = groupIntoRanges(pageIndexes);

      expect(parsePageRanges(formatPageRanges(ranges), { pageCount: 10 }).ranges).toEqual(ranges);
    }),
  );
});

test('for any text, each range is reported or is within the document and disjoint from the others', () => {
  fc.assert(
    fc.property(fc.string({ unit: fc.constantFrom(...'0123457-–,; x') }), (text) => {
      const { rangeTexts, ranges, errors } = parsePageRanges(text, { pageCount: 6 });

      const bounds = ranges
        .toSorted((first, second) => first.startIndex - second.startIndex)
        .flatMap(({ startIndex, endIndex }) => [startIndex, endIndex]);
      expect([0, ...bounds, 6]).toEqual(
        [0, ...bounds, 6].toSorted((first, second) => first - second),
      );
      expect(ranges.length + errors.length).toBe(rangeTexts.length);
    }),
  );
});
