import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { updateSettings } from '../../library/settings';
import { useSettings } from '../../services/libraryHooks';
import { useServices } from '../../services/services';
import { Icon } from '../../ui/Icon';
import { useTask } from '../../ui/overlays/useTask';
import { Text } from '../../ui/Text';
import { MAX_BAR_FONT_SCALE, spacing } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { useIsLargeText } from '../../ui/useIsLargeText';

/** They replace the label where it would take the search box's width. */
const SORT_ICONS = {
  date: 'sort-calendar-descending',
  name: 'sort-alphabetical-ascending',
} as const;

/** Shows the sort order, and switches to the other one when pressed. */
export function SortButton(): ReactElement {
  const { library } = useServices();
  const { sortOrder } = useSettings();
  const runTask = useTask();
  const isLargeText = useIsLargeText();
  const nextOrder = sortOrder === 'date' ? 'name' : 'date';
  return (
    <Touchable
      accessibilityLabel={`Sorted by ${sortOrder}`}
      accessibilityHint={`Sorts by ${nextOrder}`}
      onPress={() => runTask(() => updateSettings(library, { sortOrder: nextOrder }))}
      style={styles.button}
    >
      {isLargeText ? (
        <Icon name={SORT_ICONS[sortOrder]} size={32} />
      ) : (
        <>
          <Icon name="swap-vertical" />
          <Text variant="label" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE} style={styles.label}>
            {sortOrder === 'date' ? 'Date' : 'Name'}
          </Text>
        </>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
  },
  // Fits either label, so that the search box keeps its width.
  label: { minWidth: 48 },
});
