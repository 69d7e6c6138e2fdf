import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { CORNER_RADIUS, spacing, useColors } from '../../ui/theme';

export function RecoveryWarning(): ReactElement {
  const colors = useColors();
  return (
    <View accessible style={[styles.card, { backgroundColor: colors.card }]}>
      <Icon name="key-outline" />
      <Text variant="bodyStrong" style={styles.text}>
        A forgotten password can't be recovered
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: spacing.md, padding: spacing.md, borderRadius: CORNER_RADIUS },
  text: { flex: 1 },
});
