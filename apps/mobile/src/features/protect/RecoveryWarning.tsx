import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { CORNER_RADIUS, spacing, useColors } from '../../ui/theme';

export function RecoveryWarning({ documentName }: { documentName: string }): ReactElement {
  const colors = useColors();
  return (
    <View accessible style={[styles.card, { backgroundColor: colors.card }]}>
      <Icon name="key-outline" />
      <View style={styles.text}>
        <Text variant="bodyStrong">A forgotten password can't be recovered</Text>
        <Text variant="caption" color="textMuted">
          Without it, nobody can open “{documentName}”. Paperdesk doesn't store it.
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: spacing.md, padding: spacing.md, borderRadius: CORNER_RADIUS },
  text: { flex: 1, gap: spacing.xs },
});
