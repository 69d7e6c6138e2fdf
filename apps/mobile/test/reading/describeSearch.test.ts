import { expect, test } from 'vitest';

import { describeSearch } from '../../src/features/search/describeSearch';
import { INITIAL_RESULTS } from '../../src/features/search/searchDocument';

test.each([
  [{}, 'Searching…'],
  [{ searchedPageCount: 120 }, 'Searched 120 of 300 pages…'],
  [{ searchedPageCount: 120, matches: [{}, {}] }, 'Match 1 of 2 so far…'],
])('a running search with %j is described as "%s"', (results, expected) => {
  expect(describeSearch({ ...INITIAL_RESULTS, ...results }, 0, 300)).toBe(expected);
});
