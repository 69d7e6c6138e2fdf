import type { InputFile, TextMatch } from '@paperdesk/contracts';

import type { EngineClient } from '../../engine/engineClient';

/** The first batch is short, so that the first match appears at once. */
const FIRST_BATCH_DURATION_MS = 20;
const BATCH_DURATION_MS = 150;
/** One letter matches a long document 100,000 times, which would stall the JavaScript thread. */
export const MAX_MATCH_COUNT = 10_000;

export interface SearchResults {
  /** In document order. A match keeps its identity in later results. */
  matches: readonly TextMatch[];
  /** The first match from the start page onward, wrapping around at the end. */
  firstMatch: TextMatch | undefined;
  searchedPageCount: number;
  /** The number of searched pages that are neither blank nor an unrecognized scan. */
  textPageCount: number;
  status: 'searching' | 'complete' | 'truncated';
}

export const INITIAL_RESULTS: SearchResults = {
  matches: [],
  firstMatch: undefined,
  searchedPageCount: 0,
  textPageCount: 0,
  status: 'searching',
};

interface SearchRequest {
  inputFile: InputFile;
  query: string;
  startPageIndex: number;
  pageCount: number;
  signal?: AbortSignal;
  /** Receives all results so far after each batch of pages. */
  onResults: (results: SearchResults) => void;
}

function getStatus(remainingPageCount: number, matchCount: number): SearchResults['status'] {
  if (remainingPageCount === 0) return 'complete';
  return matchCount >= MAX_MATCH_COUNT ? 'truncated' : 'searching';
}

/** Searches from `startPageIndex` to the end and then from the start, behind all page renders. */
export async function searchDocument(engine: EngineClient, request: SearchRequest): Promise<void> {
  const { inputFile, query, pageCount, signal, onResults } = request;
  let results = INITIAL_RESULTS;
  while (results.status === 'searching') {
    const startPageIndex = (request.startPageIndex + results.searchedPageCount) % pageCount;
    const batch = await engine.call(
      'searchText',
      {
        inputFile,
        query,
        startPageIndex,
        endPageIndex: startPageIndex < request.startPageIndex ? request.startPageIndex : pageCount,
        maxDurationMs: results === INITIAL_RESULTS ? FIRST_BATCH_DURATION_MS : BATCH_DURATION_MS,
      },
      { signal, priority: 'low' },
    );
    const matches = [
      ...results.matches.filter(({ pageIndex }) => pageIndex < startPageIndex),
      ...batch.matches,
      ...results.matches.filter(({ pageIndex }) => pageIndex > startPageIndex),
    ];
    const searchedPageCount = results.searchedPageCount + batch.nextPageIndex - startPageIndex;
    results = {
      matches,
      firstMatch: results.firstMatch ?? batch.matches[0],
      searchedPageCount,
      textPageCount: results.textPageCount + batch.textPageCount,
      status: getStatus(pageCount - searchedPageCount, matches.length),
    };
    onResults(results);
  }
}
