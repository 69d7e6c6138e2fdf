import type { TextMatch } from '@paperdesk/contracts';
import { getPageGeometry } from '@paperdesk/geometry';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useState, type ReactElement } from 'react';

import { convertToPageRect } from '../viewer/convertToPageRect';
import type { PageLayer } from '../viewer/pageLayers';
import type { DocumentSource } from '../viewer/useDocumentSource';
import type { PageViewController } from '../viewer/usePageView';
import { MatchShapes } from './MatchShapes';
import { useSearchResults, type SearchQuery, type SearchState } from './useSearchResults';

export interface Find {
  isOpen: boolean;
  queryText: string;
  /** Null while the query is blank. */
  search: SearchState | null;
  currentMatch: TextMatch | undefined;
  /** The index of `currentMatch`, or -1. */
  matchIndex: number;
  layer: PageLayer;
  /** Opens Find if it is closed. */
  findText: (text: string) => void;
  /** Moves by `step` matches, wrapping around. */
  stepMatch: (step: 1 | -1) => void;
  closeFind: () => void;
}

/** The state of the Viewer's Find bar. It closes when the screen loses the focus. */
export function useFind(source: DocumentSource, controller: PageViewController): Find {
  const { scheduler, centerOnRect } = controller;
  const { pages } = source.info;
  const [query, setQuery] = useState<SearchQuery | null>(null);
  const [selectedMatch, setSelectedMatch] = useState<TextMatch>();
  const search = useSearchResults(source, query);
  const matches = search?.matches ?? [];
  const currentMatch = matches.find((match) => match === selectedMatch) ?? search?.firstMatch;
  const matchIndex = currentMatch ? matches.indexOf(currentMatch) : -1;

  const closeFind = useCallback(() => setQuery(null), []);
  useFocusEffect(useCallback(() => closeFind, [closeFind]));

  useEffect(() => {
    if (currentMatch?.rects[0] === undefined) return;
    centerOnRect(convertToPageRect({ ...currentMatch, rect: currentMatch.rects[0] }, pages));
  }, [currentMatch, pages, centerOnRect]);

  function renderMatches(pageIndex: number): ReactElement {
    return (
      <MatchShapes
        page={getPageGeometry(pages, pageIndex)}
        matches={matches.filter((match) => match.pageIndex === pageIndex)}
        currentMatch={currentMatch}
      />
    );
  }

  return {
    isOpen: query !== null,
    queryText: query?.text ?? '',
    search,
    currentMatch,
    matchIndex,
    layer: { renderMultiplyOverlay: query === null ? undefined : renderMatches },
    findText: (text) => setQuery({ text, startPageIndex: scheduler.getCurrentPageIndex() }),
    stepMatch: (step) => setSelectedMatch(matches.at((matchIndex + step) % matches.length)),
    closeFind,
  };
}
