import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { CORNER_RADIUS, MAX_BAR_FONT_SCALE, MAX_FORM_WIDTH, spacing, useColors } from './theme';
import { Touchable, type TouchableProps } from './Touchable';

/** Below this window width, six labels fit in one row only up to `NARROW_MAX_FONT_SCALE`. */
const NARROW_WINDOW_WIDTH = 360;
const NARROW_MAX_FONT_SCALE = 1.15;

export function Toolbar({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.toolbar}>{children}</View>;
}

interface ToolbarButtonProps extends Partial<
  Pick<TouchableProps, 'disabled' | 'role' | 'accessibilityLabel'>
> {
  label: string;
  icon: IconName;
  onPress: () => void;
  isSelected?: boolean;
}

export function ToolbarButton({
  label,
  icon,
  onPress,
  isSelected,
  ...props
}: ToolbarButtonProps): ReactElement {
  const colors = useColors();
  const isNarrow = useWindowDimensions().width < NARROW_WINDOW_WIDTH;
  const color = isSelected ? 'onAccent' : 'text';
  return (
    <Touchable
      accessibilityLabel={label}
      aria-selected={isSelected}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      onPress={() => onPress()}
      style={[styles.button, isSelected && { backgroundColor: colors.accent }]}
      {...props}
    >
      <Icon name={icon} color={color} />
      <Text
        variant="toolbar"
        color={color}
        maxFontSizeMultiplier={isNarrow ? NARROW_MAX_FONT_SCALE : MAX_BAR_FONT_SCALE}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    width: '100%',
    maxWidth: MAX_FORM_WIDTH,
    alignSelf: 'center',
    padding: spacing.xs,
  },
  button: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: spacing.sm,
    borderRadius: CORNER_RADIUS,
  },
});
