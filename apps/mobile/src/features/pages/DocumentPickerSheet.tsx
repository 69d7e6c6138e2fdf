import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { DocumentRow } from '../../library/schema';
import { useRows } from '../../services/libraryHooks';
import { Button } from '../../ui/Button';
import { ButtonRow } from '../../ui/ButtonRow';
import { ErrorText } from '../../ui/ErrorText';
import { formatCount } from '../../ui/format';
import { Sheet } from '../../ui/overlays/Sheet';
import { MAX_FORM_WIDTH, spacing } from '../../ui/theme';
import { toggleMember } from '../../ui/toggleMember';
import { SearchableDocumentList } from '../documents/SearchableDocumentList';
import { useDocumentSearch } from '../documents/useDocumentSearch';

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
    <Sheet title="Choose files" hasList hasTextInput onDismiss={() => onClose(null)}>
      <View style={styles.list}>
        <SearchableDocumentList
          search={search}
          maxWidth={MAX_FORM_WIDTH}
          selectedIds={selectedIds}
          onPress={toggleDocument}
        />
      </View>
      {count > maxCount && <ErrorText message={`Choose up to ${formatCount(maxCount, 'file')}`} />}
      <ButtonRow isInBar>
        <Button
          label="Import"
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
  list: { flex: 1, marginHorizontal: -spacing.lg, marginTop: -spacing.md },
});
