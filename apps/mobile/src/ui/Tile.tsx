import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FileTab } from './FileTab';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { CORNER_RADIUS, EDGE_WIDTH, spacing, useColors } from './theme';
import { Touchable } from './Touchable';

interface TileProps {
  label: string;
  description: string;
  icon: IconName;
  onPress: () => void;
  isPrimary?: boolean;
}

/** An action in a TileGrid, drawn as a manila file. */
export function Tile({ label, description, icon, onPress, isPrimary }: TileProps): ReactElement {
  const colors = useColors();
  const backgroundColor = isPrimary ? colors.accent : colors.card;
  const borderColor = isPrimary ? colors.accentEdge : colors.border;
  return (
    <Touchable
      accessibilityLabel={label}
      accessibilityHint={description}
      onPress={() => onPress()}
      style={styles.tile}
    >
      <FileTab color={backgroundColor} height={spacing.md} />
      <View style={[styles.body, { backgroundColor, borderColor }]}>
        <Icon name={icon} size={32} color={isPrimary ? 'onAccent' : 'text'} />
        <Text variant="label" color={isPrimary ? 'onAccent' : 'text'} style={styles.label}>
          {label}
        </Text>
        <Text variant="caption" color={isPrimary ? 'onAccent' : 'textMuted'}>
          {description}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1 },
  body: {
    flexGrow: 1,
    gap: spacing.xs,
    padding: spacing.lg,
    borderRadius: CORNER_RADIUS,
    borderTopLeftRadius: 0,
    borderBottomWidth: EDGE_WIDTH,
  },
  label: { marginTop: spacing.xs },
});
