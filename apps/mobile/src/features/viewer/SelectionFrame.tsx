import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { pageColors, spacing } from '../../ui/theme';

/** The outline of a movable item on a page. It fills its parent. */
export function SelectionFrame({ isSelected }: { isSelected: boolean }): ReactElement {
  return <View style={[styles.frame, isSelected && styles.selectedFrame]} />;
}

const styles = StyleSheet.create({
  frame: {
    flex: 1,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderRadius: spacing.xs,
    borderColor: pageColors.outline,
  },
  selectedFrame: { borderWidth: 1.5, borderStyle: 'solid', borderColor: pageColors.accent },
});
