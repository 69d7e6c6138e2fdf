import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../ui/IconButton';
import { ListRow } from '../../ui/ListRow';
import { Sheet } from '../../ui/overlays/Sheet';
import { describeAreas } from './describeAreas';
import type { Mark } from './useMarks';

interface MarkGroup {
  label: string;
  marks: [Mark, ...Mark[]];
}

/** Returns one group for each search and one for each drawn box. */
function groupMarks(marks: readonly Mark[]): MarkGroup[] {
  const groups = new Map<string, MarkGroup>();
  let boxCount = 0;
  for (const mark of marks) {
    const label = mark.query === undefined ? `Box ${++boxCount}` : `“${mark.query}”`;
    const group = groups.get(label);
    if (group) group.marks.push(mark);
    else groups.set(label, { label, marks: [mark] });
  }
  return [...groups.values()];
}

interface MarkListSheetProps {
  marks: readonly Mark[];
  onRemove: (marks: readonly Mark[]) => void;
  /** Receives the mark to show, if the user chose one. */
  onClose: (mark: Mark | null) => void;
}

export function MarkListSheet({ marks, onRemove, onClose }: MarkListSheetProps): ReactElement {
  const [groups, setGroups] = useState(() => groupMarks(marks));

  function removeGroup(group: MarkGroup): void {
    onRemove(group.marks);
    setGroups(groups.filter((other) => other !== group));
    if (groups.length === 1) onClose(null);
  }

  return (
    <Sheet title="Marked for redaction" onDismiss={() => onClose(null)}>
      <View>
        {groups.map((group) => (
          <View key={group.label} style={styles.row}>
            <View style={styles.fill}>
              <ListRow
                label={group.label}
                description={describeAreas(group.marks)}
                icon={group.marks[0].query === undefined ? 'selection-drag' : 'magnify'}
                onPress={() => onClose(group.marks[0])}
              />
            </View>
            <IconButton
              icon="trash-can-outline"
              accessibilityLabel={`Unmark ${group.label}`}
              onPress={() => removeGroup(group)}
            />
          </View>
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1 },
});
