import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, useColors } from './theme';

interface ProgressBarProps {
  accessibilityLabel: string;
  /** From 0 to 1. */
  fraction: number;
}

export function ProgressBar({ accessibilityLabel, fraction }: ProgressBarProps): ReactElement {
  const colors = useColors();
  const percentage = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      accessibilityLabel={accessibilityLabel}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={[styles.track, { backgroundColor: colors.border }]}
    >
      <View style={{ width: `${percentage}%`, backgroundColor: colors.accent }} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', height: spacing.sm, borderRadius: spacing.xs, overflow: 'hidden' },
});
