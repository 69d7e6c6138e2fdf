import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement } from 'react';

import type { DocumentRow } from '../../library/schema';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { DocumentList, type DocumentListProps } from './DocumentList';
import { SearchBar } from './SearchBar';
import type { DocumentSearch } from './useDocumentSearch';

interface SearchableDocumentListProps extends Omit<DocumentListProps, 'documents' | 'ref'> {
  search: DocumentSearch;
}

export function SearchableDocumentList({
  search: { query, setQuery, matches, scrollResetKey },
  ...listProps
}: SearchableDocumentListProps): ReactElement {
  const listRef = useRef<FlashListRef<DocumentRow>>(null);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [scrollResetKey]);

  return (
    <>
      <SearchBar query={query} onChangeQuery={setQuery} />
      {matches.length === 0 ? (
        <EmptyState
          icon="magnify"
          title="No matching documents"
          message="Check the spelling, or try fewer words."
        >
          <Button label="Show all documents" variant="secondary" onPress={() => setQuery('')} />
        </EmptyState>
      ) : (
        <DocumentList ref={listRef} documents={matches} {...listProps} />
      )}
    </>
  );
}
