import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { spacing, type ColorName } from './theme';
import { Touchable, type TouchableProps } from './Touchable';

interface ListRowProps extends Partial<TouchableProps> {
  label: string;
  description?: string;
  icon?: IconName;
  iconColor?: ColorName;
  isDestructive?: boolean;
  trailing?: ReactNode;
}

export function ListRow({
  label,
  description,
  icon,
  iconColor = 'textMuted',
  isDestructive,
  trailing,
  ...props
}: ListRowProps): ReactElement {
  return (
    <Touchable
      accessibilityLabel={label}
      accessibilityHint={description}
      style={styles.row}
      {...props}
    >
      {icon && <Icon name={icon} color={isDestructive ? 'danger' : iconColor} />}
      <View style={styles.text}>
        <Text color={isDestructive ? 'danger' : 'text'}>{label}</Text>
        {description !== undefined && (
          <Text variant="caption" color="textMuted">
            {description}
          </Text>
        )}
      </View>
      {trailing}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg, paddingVertical: spacing.sm },
  text: { flex: 1 },
});
