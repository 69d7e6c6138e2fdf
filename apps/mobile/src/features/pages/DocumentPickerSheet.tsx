import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { searchDocuments, sortDocuments } from '../../library/documentQueries';
import type { DocumentRow } from '../../library/schema';
import { useRows, useSettings } from '../../services/libraryHooks';
import { Button } from '../../ui/Button';
import { ErrorText } from '../../ui/ErrorText';
import { formatCount } from '../../ui/format';
import { Sheet } from '../../ui/overlays/Sheet';
import { Text } from '../../ui/Text';
import { TextField } from '../../ui/TextField';
import { spacing } from '../../ui/theme';
import { toggleMember } from '../../ui/toggleMember';
import { DocumentList } from '../documents/DocumentList';

/** Leaves room for the sheet's header, search field and button on a small phone. */
const LIST_HEIGHT_FRACTION = 0.52;

interface DocumentPickerSheetProps {
  maxCount: number;
  excludedIds?: readonly string[];
  /** Receives the ids in the order in which they were selected. */
  onClose: (documentIds: string[] | null) => void;
}

export function DocumentPickerSheet({
  maxCount,
  excludedIds,
  onClose,
}: DocumentPickerSheetProps): ReactElement {
  const { height } = useWindowDimensions();
  const allDocuments = useRows('documents');
  const { sortOrder } = useSettings();
  const [query, setQuery] = useState('');
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string>>(new Set());
  const documents = useMemo(() => {
    const candidates = allDocuments.filter(({ id }) => !excludedIds?.includes(id));
    return searchDocuments(sortDocuments(candidates, sortOrder), query);
  }, [allDocuments, excludedIds, sortOrder, query]);
  const toggleDocument = useCallback(
    ({ id }: DocumentRow) => setSelectedIds((ids) => toggleMember(ids, id)),
    [],
  );
  const count = selectedIds.size;

  return (
    <Sheet title="Choose files" hasTextInput onDismiss={() => onClose(null)}>
      <TextField
        label="Search files"
        icon="magnify"
        placeholder="Search"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        value={query}
        onChangeText={setQuery}
      />
      <View style={[styles.list, { height: height * LIST_HEIGHT_FRACTION }]}>
        {documents.length > 0 ? (
          <DocumentList documents={documents} selectedIds={selectedIds} onPress={toggleDocument} />
        ) : (
          <Text color="textMuted" style={styles.emptyText}>
            {query === ''
              ? 'There are no more files to add. Import or create one first.'
              : 'No file has that name. Check the spelling or try fewer words.'}
          </Text>
        )}
      </View>
      {count > maxCount && <ErrorText message={`Choose up to ${formatCount(maxCount, 'file')}`} />}
      <Button
        label={count === 0 ? 'Add' : `Add ${formatCount(count, 'file')}`}
        disabled={count === 0 || count > maxCount}
        onPress={() => onClose([...selectedIds])}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  list: { marginHorizontal: -spacing.lg },
  emptyText: { padding: spacing.xl, textAlign: 'center' },
});
