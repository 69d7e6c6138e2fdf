import { useCallback, useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import ReorderableList, { reorderItems, useReorderableDrag } from 'react-native-reorderable-list';

import type { DocumentRow } from '../../library/schema';
import { useServices } from '../../services/services';
import { IconButton } from '../../ui/IconButton';
import { useDialogs } from '../../ui/overlays/useDialogs';
import { MAX_FORM_WIDTH, useColors } from '../../ui/theme';
import { getMoveMenuItems } from '../create/moveMenu';
import { DocumentListItem } from '../documents/DocumentListItem';

const HANDLE_DELAY_MS = 120;
const DRAG_THRESHOLD = 4;

interface MergeRowProps {
  document: DocumentRow;
  onShowMenu: (document: DocumentRow) => void;
}

function MergeRow({ document, onShowMenu }: MergeRowProps): ReactElement {
  const colors = useColors();
  const { haptics } = useServices().platform;
  const startDrag = useReorderableDrag();
  return (
    <View style={[styles.row, { backgroundColor: colors.surface }]}>
      <View style={styles.item}>
        <DocumentListItem document={document} onPress={onShowMenu} />
      </View>
      <IconButton
        icon="drag-horizontal-variant"
        color="textMuted"
        accessibilityLabel={`Move or remove ${document.name}`}
        onPress={() => onShowMenu(document)}
        delayLongPress={HANDLE_DELAY_MS}
        onLongPress={() => {
          haptics.playFeedback('dragStart');
          startDrag();
        }}
        style={[styles.handle, { borderColor: colors.border }]}
      />
    </View>
  );
}

interface MergeListProps {
  documents: DocumentRow[];
  header: ReactElement;
  onChange: (documents: readonly DocumentRow[]) => void;
}

/** The files of a merge, in order. A handle drags a row, and a tap offers the same moves. */
export function MergeList({ documents, header, onChange }: MergeListProps): ReactElement {
  const { haptics } = useServices().platform;
  const { showMenu } = useDialogs();
  // Ignoring horizontal movement leaves it to iOS's back swipe.
  const panGesture = useMemo(
    () => Gesture.Pan().activeOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD]),
    [],
  );
  const showRowMenu = useCallback(
    (document: DocumentRow) => {
      const index = documents.indexOf(document);
      showMenu(document.name, [
        ...getMoveMenuItems(index, documents.length, (targetIndex) =>
          onChange(reorderItems(documents, index, targetIndex)),
        ),
        {
          label: 'Remove from this list',
          icon: 'playlist-remove',
          onPress: () => onChange(documents.filter((other) => other !== document)),
        },
      ]);
    },
    [documents, onChange, showMenu],
  );

  return (
    <ReorderableList
      data={documents}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <MergeRow document={item} onShowMenu={showRowMenu} />}
      onReorder={({ from, to }) => {
        haptics.playFeedback('drop');
        onChange(reorderItems(documents, from, to));
      }}
      panGesture={panGesture}
      ListHeaderComponent={header}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { width: '100%', maxWidth: MAX_FORM_WIDTH, alignSelf: 'center' },
  row: { flexDirection: 'row' },
  item: { flex: 1 },
  handle: { width: 56, borderBottomWidth: 1 },
});
