import { formatCount } from '../../ui/format';
import type { SearchResults } from './searchDocument';

/** Returns the Find bar's status line. `matchIndex` is that of the current match. */
export function describeSearch(
  results: SearchResults,
  matchIndex: number,
  pageCount: number,
): string {
  const { matches, status, searchedPageCount, textPageCount } = results;
  if (matches.length > 0) {
    const count = `Match ${matchIndex + 1} of ${matches.length}`;
    return { searching: `${count} so far…`, complete: count, truncated: `${count} or more` }[
      status
    ];
  }
  if (status === 'searching') {
    return searchedPageCount === 0
      ? 'Searching…'
      : `Searched ${searchedPageCount} of ${formatCount(pageCount, 'page')}…`;
  }
  if (textPageCount === 0) return 'This document has no text to search';
  if (textPageCount === searchedPageCount) return 'No matches';
  return `No matches. ${formatCount(searchedPageCount - textPageCount, 'page')} had no text to search.`;
}
