import { MAX_MERGE_FILE_COUNT, MIN_MERGE_FILE_COUNT } from '@paperdesk/contracts';
import type { ReactElement } from 'react';
import { SafeAreaView } from 'react-native-safe-area-context';

import type { DocumentRow } from '../../library/schema';
import { useStackNavigation } from '../../navigation/routes';
import { useHideTabBar } from '../../navigation/useHideTabBar';
import { useBackButton } from '../../ui/overlays/useBackButton';
import { useDialogs } from '../../ui/overlays/useDialogs';
import { useColors } from '../../ui/theme';
import { Toolbar, ToolbarButton } from '../../ui/Toolbar';
import { MAX_SHARED_FILE_COUNT } from '../documents/shareLimit';
import { useExportActions } from '../documents/useExportActions';
import { useDocumentActions } from './useDocumentActions';

interface SelectionBarProps {
  /** In the order of selection, which becomes the merge order. */
  documents: readonly DocumentRow[];
  onClose: () => void;
}

/** The actions on the selected `documents`, which replace the tab bar. */
export function SelectionBar({ documents, onClose }: SelectionBarProps): ReactElement {
  const colors = useColors();
  const navigation = useStackNavigation();
  const { showMessage } = useDialogs();
  const { shareDocuments } = useExportActions();
  const { requestDeletion } = useDocumentActions();
  const documentIds = documents.map(({ id }) => id);
  const isEmpty = documents.length === 0;
  useBackButton(onClose);
  useHideTabBar();

  function runWithinLimit(verb: string, maxCount: number, action: () => void): void {
    if (documents.length <= maxCount) return action();
    void showMessage({
      title: `You can ${verb} up to ${maxCount} documents at once`,
      message: 'Select fewer documents and try again.',
    });
  }

  function mergeSelection(): void {
    navigation.navigate('Merge', { documentIds });
  }

  function shareSelection(): void {
    shareDocuments(documentIds);
  }

  return (
    <SafeAreaView edges={['bottom']} style={{ backgroundColor: colors.chrome }}>
      <Toolbar>
        <ToolbarButton
          label="Merge"
          icon="call-merge"
          disabled={documents.length < MIN_MERGE_FILE_COUNT}
          onPress={() => runWithinLimit('merge', MAX_MERGE_FILE_COUNT, mergeSelection)}
        />
        <ToolbarButton
          label="Share"
          icon="share-variant-outline"
          disabled={isEmpty}
          onPress={() => runWithinLimit('share', MAX_SHARED_FILE_COUNT, shareSelection)}
        />
        <ToolbarButton
          label="Delete"
          icon="trash-can-outline"
          disabled={isEmpty}
          onPress={() => requestDeletion(documents, onClose)}
        />
      </Toolbar>
    </SafeAreaView>
  );
}
