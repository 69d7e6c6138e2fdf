import { expect, test } from 'vitest';

import { parsePageNumber } from '../../src/features/viewer/parsePageNumber';

test.each([
  ['1', 0],
  [' 12 ', 11],
  ['１２', 11],
  ['١٢', 11],
  ['۱۲', 11],
  ['१२', 11],
  ['0', null],
  ['13', null],
  ['1.5', null],
  ['1e1', null],
  ['', null],
])('parsePageNumber(%j) of 12 pages returns %s', (text, expected) => {
  expect(parsePageNumber(text, 12)).toBe(expected);
});
