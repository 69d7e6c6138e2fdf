import { expect, test } from 'vitest';

import { formatCount, formatFileSize, formatList } from '../../src/ui/format';

test.each([
  [0, '0 pages'],
  [1, '1 page'],
  [2, '2 pages'],
])('formatCount(%i) is "%s"', (count, expected) => {
  expect(formatCount(count, 'page')).toBe(expected);
});

test.each([
  [[2], '2'],
  [[2, 4], '2 and 4'],
  [[1, 2, 4], '1, 2 and 4'],
])('formatList(%j) is "%s"', (items, expected) => {
  expect(formatList(items)).toBe(expected);
});

test.each([
  [0, '0 KB'],
  [1, '1 KB'],
  [1_900_001, '2 MB'],
  [25_000_000, '25 MB'],
  [2_000_000_000, '2 GB'],
])('formatFileSize(%i) is "%s"', (sizeBytes, expected) => {
  expect(formatFileSize(sizeBytes)).toBe(expected);
});
