import fc from 'fast-check';
import { expect, test } from 'vitest';

import { MAX_MATCH_COUNT, searchDocument } from '../../src/features/search/searchDocument';

fc.configureGlobal({ seed: 1 });

/** Searches pages with `matchCounts` matches, `batchSize` pages at a time. Returns each update. */
async function collectResults({ matchCounts, startPageIndex = 0, batchSize = 1 }) {
  async function callEngine(_method, params) {
    const nextPageIndex = Math.min(params.startPageIndex + batchSize, params.endPageIndex);
    const matches = matchCounts
      .flatMap((length, pageIndex) => Array.from({ length }, () => ({ pageIndex })))
      .filter(({ pageIndex }) => pageIndex >= params.startPageIndex && pageIndex < nextPageIndex);
    return { matches, nextPageIndex, textPageCount: nextPageIndex - params.startPageIndex };
  }
  const updates = [];
  const onResults = (results) => updates.push(results);
  await searchDocument(
    { call: callEngine },
    { pageCount: matchCounts.length, startPageIndex, onResults },
  );
  return updates;
}

const searches = fc.array(fc.nat(3), { minLength: 1 }).chain((matchCounts) =>
  fc.record({
    matchCounts: fc.constant(matchCounts),
    startPageIndex: fc.nat(matchCounts.length - 1),
    batchSize: fc.integer({ min: 1, max: 5 }),
  }),
);

test('every match is listed once, in document order', async () => {
  await fc.assert(
    fc.asyncProperty(searches, async (search) => {
      const { matches } = (await collectResults(search)).at(-1);

      expect(matches.map(({ pageIndex }) => pageIndex)).toEqual(
        search.matchCounts.flatMap((count, pageIndex) => Array(count).fill(pageIndex)),
      );
    }),
  );
});

test('the first match is the next one from the start page, wrapping around', async () => {
  await fc.assert(
    fc.asyncProperty(searches, async (search) => {
      const { matches, firstMatch } = (await collectResults(search)).at(-1);

      const nextMatch = matches.find(({ pageIndex }) => pageIndex >= search.startPageIndex);
      expect(firstMatch).toBe(nextMatch ?? matches[0]);
    }),
  );
});

test('matches are reported after each batch', async () => {
  const updates = await collectResults({ matchCounts: [1, 0, 2] });

  expect(updates.map(({ matches, status }) => [matches.length, status])).toEqual([
    [1, 'searching'],
    [1, 'searching'],
    [3, 'complete'],
  ]);
});

test('the search stops at the match limit', async () => {
  const updates = await collectResults({ matchCounts: [MAX_MATCH_COUNT, 1] });

  expect(updates.map(({ status }) => status)).toEqual(['truncated']);
});
