import { useCallback, type ReactElement } from 'react';

import type { DocumentRow } from '../../library/schema';
import { useStackNavigation } from '../../navigation/routes';
import { useRows } from '../../services/libraryHooks';
import { useServices } from '../../services/services';
import { formatCount } from '../../ui/format';
import { IconButton } from '../../ui/IconButton';
import { TabScreen } from '../../ui/TabScreen';
import { useIsLargeText } from '../../ui/useIsLargeText';
import { SearchableDocumentList } from '../documents/SearchableDocumentList';
import { useDocumentSearch } from '../documents/useDocumentSearch';
import { EmptyLibrary } from './EmptyLibrary';
import { SelectionBar } from './SelectionBar';
import { SelectionButtons } from './SelectionButtons';
import { useDocumentActions } from './useDocumentActions';
import { useSelection } from './useSelection';

export function FilesScreen(): ReactElement {
  const documents = useRows('documents');
  if (documents.length === 0) {
    return (
      <TabScreen title="Files" headerActions={<SettingsButton />}>
        <EmptyLibrary />
      </TabScreen>
    );
  }
  return <DocumentBrowser documents={documents} />;
}

function SettingsButton(): ReactElement {
  const navigation = useStackNavigation();
  return (
    <IconButton
      icon="cog-outline"
      accessibilityLabel="Settings"
      onPress={() => navigation.navigate('Settings')}
    />
  );
}

function DocumentBrowser({ documents }: { documents: readonly DocumentRow[] }): ReactElement {
  const navigation = useStackNavigation();
  const { library } = useServices();
  const { showDocumentMenu } = useDocumentActions();
  const isLargeText = useIsLargeText();
  const search = useDocumentSearch(documents);
  const selection = useSelection();
  const { selectedIds } = selection;
  const openDocument = useCallback(
    ({ id }: DocumentRow) => navigation.navigate('Viewer', { documentId: id }),
    [navigation],
  );

  function getTitle(): string {
    if (!selectedIds) return 'Files';
    return isLargeText ? formatCount(selectedIds.size, 'file') : `${selectedIds.size} selected`;
  }

  return (
    <TabScreen
      title={getTitle()}
      headerActions={
        <>
          <SelectionButtons selection={selection} listedDocuments={search.matches} />
          {!selectedIds && <SettingsButton />}
        </>
      }
      footer={
        selectedIds && (
          <SelectionBar
            documents={[...selectedIds].flatMap(
              (id) => library.store.getRow('documents', id) ?? [],
            )}
            onClose={selection.endSelection}
          />
        )
      }
    >
      <SearchableDocumentList
        search={search}
        selectedIds={selectedIds}
        onPress={selectedIds ? selection.toggleDocument : openDocument}
        onShowMenu={selectedIds ? undefined : showDocumentMenu}
      />
    </TabScreen>
  );
}
