import type { Progress } from '@paperdesk/contracts';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, useWindowDimensions, View } from 'react-native';

import { Button } from '../Button';
import { ProgressBar } from '../ProgressBar';
import { Text } from '../Text';
import { CORNER_RADIUS, SCRIM_COLOR, spacing, useColors } from '../theme';
import { useProgressDelay } from '../useProgressDelay';
import type { TaskProgress } from './overlayContext';
import { useBackButton } from './useBackButton';

/** At the default font size. */
const MAX_CARD_WIDTH = 360;

function formatProgress({ completedCount, totalCount }: Progress, isPercentage = false): string {
  if (isPercentage) return `${Math.round((completedCount / totalCount) * 100)}%`;
  return `${completedCount.toLocaleString()} of ${totalCount.toLocaleString()}`;
}

/** Blocks input immediately, and becomes visible if the task is not short. */
export function ProgressOverlay({
  label,
  count,
  isPercentage,
  onCancel,
}: TaskProgress): ReactElement {
  const colors = useColors();
  const { fontScale } = useWindowDimensions();
  const isVisible = useProgressDelay();
  useBackButton(onCancel);

  if (!isVisible) return <View collapsable={false} style={StyleSheet.absoluteFill} />;
  return (
    <View aria-modal style={[StyleSheet.absoluteFill, styles.scrim]}>
      <View
        style={[
          styles.card,
          {
            maxWidth: MAX_CARD_WIDTH * fontScale,
            backgroundColor: colors.surface,
            borderColor: colors.border,
          },
        ]}
      >
        <View style={styles.heading}>
          <ActivityIndicator color={colors.accent} />
          <Text variant="label" aria-live="polite" style={styles.label}>
            {label}
          </Text>
        </View>
        {count && count.totalCount > 1 && (
          <>
            <ProgressBar
              accessibilityLabel={label}
              fraction={count.completedCount / count.totalCount}
            />
            <Text color="textMuted">{formatProgress(count, isPercentage)}</Text>
          </>
        )}
        {onCancel && <Button label="Cancel" variant="secondary" onPress={onCancel} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  scrim: {
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.lg,
    backgroundColor: SCRIM_COLOR,
  },
  card: {
    width: '100%',
    borderWidth: 1,
    gap: spacing.md,
    padding: spacing.xl,
    borderRadius: CORNER_RADIUS,
  },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  label: { flex: 1 },
});
