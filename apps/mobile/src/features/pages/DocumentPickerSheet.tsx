import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { DocumentRow } from '../../library/schema';
import { useRows } from '../../services/libraryHooks';
import { Button } from '../../ui/Button';
import { ButtonRow } from '../../ui/ButtonRow';
import { ErrorText } from '../../ui/ErrorText';
import { formatCount } from '../../ui/format';
import { Sheet } from '../../ui/overlays/Sheet';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/theme';
import { toggleMember } from '../../ui/toggleMember';
import { SearchableDocumentList } from '../documents/SearchableDocumentList';
import { useDocumentSearch } from '../documents/useDocumentSearch';

/** Leaves room for the sheet's header and buttons on a small phone. */
const LIST_HEIGHT_FRACTION = 0.64;

export interface DocumentChoice {
  /** In the order in which they were selected. */
  documentIds: string[];
  /** True if the user also requested files from outside the library. */
  shouldImport: boolean;
}

interface DocumentPickerSheetProps {
  maxCount: number;
  excludedIds?: readonly string[];
  onClose: (choice: DocumentChoice | null) => void;
}

export function DocumentPickerSheet({
  maxCount,
  excludedIds,
  onClose,
}: DocumentPickerSheetProps): ReactElement {
  const { height } = useWindowDimensions();
  const allDocuments = useRows('documents');
  const documents = useMemo(
    () => allDocuments.filter(({ id }) => !excludedIds?.includes(id)),
    [allDocuments, excludedIds],
  );
  const search = useDocumentSearch(documents);
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string>>(new Set());
  const toggleDocument = useCallback(
    ({ id }: DocumentRow) => setSelectedIds((ids) => toggleMember(ids, id)),
    [],
  );
  const documentIds = [...selectedIds];
  const count = documentIds.length;

  return (
    <Sheet title="Choose files" hasTextInput onDismiss={() => onClose(null)}>
      {documents.length > 0 ? (
        <View style={[styles.list, { height: height * LIST_HEIGHT_FRACTION }]}>
          <SearchableDocumentList
            search={search}
            selectedIds={selectedIds}
            onPress={toggleDocument}
          />
        </View>
      ) : (
        <Text color="textMuted">
          There is nothing to add from Files. Import PDFs from your device.
        </Text>
      )}
      {count > maxCount && <ErrorText message={`Choose up to ${formatCount(maxCount, 'file')}`} />}
      <ButtonRow isInBar>
        <Button
          label="Import PDFs"
          variant="secondary"
          disabled={count >= maxCount}
          onPress={() => onClose({ documentIds, shouldImport: true })}
        />
        <Button
          label={count === 0 ? 'Add' : `Add ${formatCount(count, 'file')}`}
          disabled={count === 0 || count > maxCount}
          onPress={() => onClose({ documentIds, shouldImport: false })}
        />
      </ButtonRow>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  list: { marginHorizontal: -spacing.lg, marginTop: -spacing.md },
});
