import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { DocumentRow } from '../../library/schema';
import { Button } from '../../ui/Button';
import { Footer } from '../../ui/Footer';
import { useBackButton } from '../../ui/overlays/useBackButton';
import { useDialogs } from '../../ui/overlays/useDialogs';
import { useColors } from '../../ui/theme';
import { useExportActions } from '../documents/useExportActions';
import { useDocumentActions } from './useDocumentActions';

/** Android passes the addresses of all shared files in one size-limited transaction. */
const MAX_SHARED_DOCUMENT_COUNT = 100;

interface SelectionBarProps {
  documents: readonly DocumentRow[];
  onClose: () => void;
}

/** The actions on the selected `documents`. */
export function SelectionBar({ documents, onClose }: SelectionBarProps): ReactElement {
  const colors = useColors();
  const { showMessage } = useDialogs();
  const { shareDocuments } = useExportActions();
  const { requestDeletion } = useDocumentActions();
  const isEmpty = documents.length === 0;
  useBackButton(onClose);

  function shareSelection(): void {
    if (documents.length > MAX_SHARED_DOCUMENT_COUNT) {
      void showMessage({
        title: `You can share up to ${MAX_SHARED_DOCUMENT_COUNT} documents at once`,
        message: 'Select fewer documents and try again.',
      });
      return;
    }
    shareDocuments(documents.map(({ id }) => id));
  }

  return (
    <View style={[styles.bar, { borderColor: colors.border }]}>
      <Footer>
        <Button
          label="Delete"
          icon="trash-can-outline"
          variant="secondary"
          disabled={isEmpty}
          onPress={() => requestDeletion(documents, onClose)}
        />
        <Button
          label="Share"
          icon="share-variant-outline"
          disabled={isEmpty}
          onPress={shareSelection}
        />
      </Footer>
    </View>
  );
}

const styles = StyleSheet.create({ bar: { borderTopWidth: 1 } });
