import { use, type ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { IsInBarContext } from './ButtonRow';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import {
  CORNER_RADIUS,
  EDGE_WIDTH,
  MAX_BAR_FONT_SCALE,
  spacing,
  useColors,
  type ColorName,
} from './theme';
import { Touchable } from './Touchable';
import { useIsLargeText } from './useIsLargeText';

const VARIANT_COLORS = {
  primary: { background: 'accent', edge: 'accentEdge', content: 'onAccent' },
  secondary: { background: 'card', edge: 'border', content: 'text' },
  danger: { background: 'danger', edge: 'danger', content: 'onAccent' },
} satisfies Record<string, Record<string, ColorName>>;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANT_COLORS;
  icon?: IconName;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  disabled,
  style,
}: ButtonProps): ReactElement {
  const colors = useColors();
  const isInBar = use(IsInBarContext);
  const isLargeText = useIsLargeText();
  const { background, edge, content } = VARIANT_COLORS[variant];
  return (
    <Touchable
      accessibilityLabel={label}
      accessibilityShowsLargeContentViewer={isInBar}
      accessibilityLargeContentTitle={label}
      onPress={() => onPress()}
      disabled={disabled}
      style={[
        styles.button,
        isLargeText && styles.compact,
        { backgroundColor: colors[background], borderColor: colors[edge] },
        style,
      ]}
    >
      {icon && !isLargeText && <Icon name={icon} size={22} color={content} />}
      <Text
        variant="label"
        color={content}
        maxFontSizeMultiplier={isInBar ? MAX_BAR_FONT_SCALE : undefined}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.md,
    borderRadius: CORNER_RADIUS,
    borderWidth: 1,
    borderBottomWidth: EDGE_WIDTH,
  },
  compact: { paddingHorizontal: spacing.sm, paddingVertical: spacing.xs },
  label: { flexShrink: 1, textAlign: 'center' },
});
