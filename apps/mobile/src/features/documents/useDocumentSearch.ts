import { useMemo, useState } from 'react';

import { searchDocuments, sortDocuments } from '../../library/documentQueries';
import type { DocumentRow } from '../../library/schema';
import { useSettings } from '../../services/libraryHooks';

export interface DocumentSearch {
  query: string;
  setQuery: (query: string) => void;
  /** In the sort order of the settings. */
  matches: readonly DocumentRow[];
  /** Changes whenever the list should return to its top. */
  scrollResetKey: string;
}

export function useDocumentSearch(documents: readonly DocumentRow[]): DocumentSearch {
  const { sortOrder } = useSettings();
  const [query, setQuery] = useState('');
  const sortedDocuments = useMemo(
    () => sortDocuments(documents, sortOrder),
    [documents, sortOrder],
  );
  const matches = useMemo(() => searchDocuments(sortedDocuments, query), [sortedDocuments, query]);
  // A query from before a scan or an import must not hide its result.
  const [previousCount, setPreviousCount] = useState(documents.length);
  if (previousCount !== documents.length) {
    setPreviousCount(documents.length);
    const addedDocuments = documents.slice(previousCount);
    if (searchDocuments(addedDocuments, query).length < addedDocuments.length) setQuery('');
  }
  // In date order a new document appears at the top, which may be scrolled out of view.
  const lastAddedId = sortOrder === 'date' ? documents.at(-1)?.id : undefined;
  const scrollResetKey = `${sortOrder}/${lastAddedId}/${query}`;
  return { query, setQuery, matches, scrollResetKey };
}
