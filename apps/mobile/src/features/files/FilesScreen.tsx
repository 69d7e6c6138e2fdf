import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';

import { searchDocuments, sortDocuments } from '../../library/documentQueries';
import type { DocumentRow } from '../../library/schema';
import { useStackNavigation } from '../../navigation/routes';
import { useRows, useSettings } from '../../services/libraryHooks';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { TabScreen } from '../../ui/TabScreen';
import { DocumentList } from '../documents/DocumentList';
import { EmptyLibrary } from './EmptyLibrary';
import { SearchBar } from './SearchBar';
import { SelectionBar } from './SelectionBar';
import { SelectionButtons } from './SelectionButtons';
import { useDocumentActions } from './useDocumentActions';
import { useSelection } from './useSelection';

export function FilesScreen(): ReactElement {
  const documents = useRows('documents');
  if (documents.length === 0) {
    return (
      <TabScreen title="Files">
        <EmptyLibrary />
      </TabScreen>
    );
  }
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.fill}>
      <DocumentBrowser documents={documents} />
    </KeyboardAvoidingView>
  );
}

function DocumentBrowser({ documents }: { documents: readonly DocumentRow[] }): ReactElement {
  const navigation = useStackNavigation();
  const { sortOrder } = useSettings();
  const { showDocumentMenu } = useDocumentActions();
  const selection = useSelection();
  const { selectedIds } = selection;
  const [query, setQuery] = useState('');
  const listRef = useRef<FlashListRef<DocumentRow>>(null);

  const sortedDocuments = useMemo(
    () => sortDocuments(documents, sortOrder),
    [documents, sortOrder],
  );
  const matches = useMemo(() => searchDocuments(sortedDocuments, query), [sortedDocuments, query]);
  const openDocument = useCallback(
    ({ id }: DocumentRow) => navigation.navigate('Viewer', { documentId: id }),
    [navigation],
  );
  // In date order a new document appears at the top, which may be scrolled out of view.
  const lastAddedId = sortOrder === 'date' ? documents.at(-1)?.id : undefined;
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query, sortOrder, lastAddedId]);

  return (
    <TabScreen
      title={selectedIds ? `${selectedIds.size} selected` : 'Files'}
      headerActions={<SelectionButtons selection={selection} listedDocuments={matches} />}
    >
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
        <DocumentList
          ref={listRef}
          documents={matches}
          selectedIds={selectedIds}
          onPress={selectedIds ? selection.toggleDocument : openDocument}
          onShowMenu={selectedIds ? undefined : showDocumentMenu}
        />
      )}
      {selectedIds && (
        <SelectionBar
          documents={sortedDocuments.filter(({ id }) => selectedIds.has(id))}
          onClose={selection.endSelection}
        />
      )}
    </TabScreen>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
