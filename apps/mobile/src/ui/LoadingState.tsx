import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Text } from './Text';
import { spacing, useColors } from './theme';
import { useProgressDelay } from './useProgressDelay';

export function LoadingState({ label }: { label: string }): ReactElement {
  const colors = useColors();
  const isVisible = useProgressDelay();
  return (
    <View style={styles.container}>
      {isVisible && <ActivityIndicator size="large" color={colors.accent} />}
      {isVisible && <Text color="textMuted">{label}</Text>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.md },
});
