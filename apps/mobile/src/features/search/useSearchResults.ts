import { getErrorCode, type ErrorCode } from '@paperdesk/contracts';
import { useEffect, useState } from 'react';

import { useServices } from '../../services/services';
import { useOverlays } from '../../ui/overlays/overlayContext';
import type { DocumentSource } from '../viewer/useDocumentSource';
import { INITIAL_RESULTS, searchDocument, type SearchResults } from './searchDocument';

const DEBOUNCE_DELAY_MS = 200;

export interface SearchQuery {
  text: string;
  startPageIndex: number;
}

export interface SearchState extends SearchResults {
  errorCode?: ErrorCode;
}

/** Searches whenever `query` changes its identity. Returns null while there is nothing to find. */
export function useSearchResults(
  { inputFile, info: { pageCount } }: DocumentSource,
  query: SearchQuery | null,
): SearchState | null {
  const { engine } = useServices();
  const { reportError } = useOverlays();
  const [latest, setLatest] = useState<{ query: SearchQuery; state: SearchState }>();
  const activeQuery = query?.text.trim() ? query : null;

  useEffect(() => {
    if (activeQuery === null) return;
    const controller = new AbortController();
    const { signal } = controller;
    const { text, startPageIndex } = activeQuery;
    const onResults = (state: SearchState): void => setLatest({ query: activeQuery, state });
    const timer = setTimeout(() => {
      const request = { inputFile, query: text, startPageIndex, pageCount, signal, onResults };
      searchDocument(engine, request).catch((error: unknown) => {
        if (signal.aborted) return;
        reportError(error);
        onResults({ ...INITIAL_RESULTS, errorCode: getErrorCode(error) });
      });
    }, DEBOUNCE_DELAY_MS);
    return () => {
      clearTimeout(timer);
      controller.abort();
    };
  }, [engine, inputFile, pageCount, activeQuery, reportError]);

  if (activeQuery === null) return null;
  return latest?.query === activeQuery ? latest.state : INITIAL_RESULTS;
}
