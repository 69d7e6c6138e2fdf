import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { AnnotationRow, DocumentRow } from '../../library/schema';
import { useOverlays } from '../../ui/overlays/overlayContext';
import { useTask } from '../../ui/overlays/useTask';
import { Touchable } from '../../ui/Touchable';
import { describeBox } from './boxTargets';
import { NoteSheet } from './NoteSheet';
import { useImmediateSave } from './useImmediateSave';

interface NoteButtonProps {
  document: DocumentRow;
  note: AnnotationRow;
}

/** The touch target over a saved note's pin. It opens the note to be read, edited or deleted. */
export function NoteButton({ document, note }: NoteButtonProps): ReactElement {
  const { showSheet } = useOverlays();
  const { saveChanges } = useImmediateSave(document);
  const runTask = useTask();

  function saveText(text: string): Promise<void> {
    return saveChanges({ changedRows: [{ ...note, text }], deletedIds: [] }, 'Note saved');
  }

  async function showNote(): Promise<void> {
    const choice = await showSheet<'delete'>((close) => (
      <NoteSheet
        note={note}
        onSave={saveText}
        onDelete={() => close('delete')}
        onClose={() => close(null)}
      />
    ));
    if (choice) await saveChanges({ changedRows: [], deletedIds: [note.id] }, 'Note deleted');
  }

  return (
    <Touchable
      accessibilityLabel={describeBox(note)}
      onPress={() => runTask(showNote)}
      style={styles.fill}
    />
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
