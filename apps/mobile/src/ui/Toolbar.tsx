import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';
import {
  CORNER_RADIUS,
  MAX_BAR_FONT_SCALE,
  MAX_FORM_WIDTH,
  spacing,
  TOUCH_TARGET_SIZE,
  useColors,
} from './theme';
import { Touchable, type TouchableProps } from './Touchable';

/** Absorbs the rounding of measured widths and offsets to pixels. */
const TOLERANCE = 1;

/** One row of ToolbarButtons. If their labels do not fit, it scrolls, by a drag or by a button. */
export function Toolbar({ children }: { children: ReactNode }): ReactElement {
  const colors = useColors();
  const { fontScale } = useWindowDimensions();
  const scrollViewRef = useRef<ScrollView>(null);
  const [barWidth, setBarWidth] = useState(Infinity);
  const [contentWidth, setContentWidth] = useState(0);
  const [offsetX, setOffsetX] = useState(0);
  const visibleWidth = barWidth - TOUCH_TARGET_SIZE;
  const isAtEnd = offsetX + visibleWidth >= contentWidth - TOLERANCE;

  function scrollToNextTools(): void {
    // The overlap keeps a partly visible button from being skipped.
    const x = isAtEnd ? 0 : offsetX + visibleWidth - TOUCH_TARGET_SIZE;
    scrollViewRef.current?.scrollTo({ x });
  }

  return (
    <View
      style={[styles.toolbar, { maxWidth: MAX_FORM_WIDTH * fontScale }]}
      onLayout={({ nativeEvent }) => setBarWidth(nativeEvent.layout.width)}
    >
      <ScrollView
        ref={scrollViewRef}
        horizontal
        alwaysBounceHorizontal={false}
        showsHorizontalScrollIndicator={false}
        // iOS ignores a tap on the status bar if several scroll views accept it.
        scrollsToTop={false}
        keyboardShouldPersistTaps="always"
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) => setOffsetX(nativeEvent.contentOffset.x)}
        onContentSizeChange={(width) => setContentWidth(width)}
        contentContainerStyle={styles.content}
      >
        {children}
      </ScrollView>
      {contentWidth > barWidth + TOLERANCE && (
        <IconButton
          icon={isAtEnd ? 'chevron-left' : 'chevron-right'}
          accessibilityLabel={isAtEnd ? 'First tools' : 'More tools'}
          onPress={scrollToNextTools}
          style={[styles.scrollButton, { borderColor: colors.outline }]}
        />
      )}
    </View>
  );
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
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_BAR_FONT_SCALE);
  const color = isSelected ? 'onAccent' : 'text';
  return (
    <Touchable
      accessibilityLabel={label}
      aria-selected={isSelected}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      onPress={() => onPress()}
      style={[
        styles.button,
        { paddingHorizontal: spacing.xs * fontScale },
        isSelected && { backgroundColor: colors.accent },
      ]}
      {...props}
    >
      <Icon name={icon} color={color} />
      <Text variant="toolbar" color={color} maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', width: '100%', alignSelf: 'center' },
  content: { flexGrow: 1, padding: spacing.xs },
  scrollButton: { marginVertical: spacing.sm, borderLeftWidth: 1 },
  button: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: TOUCH_TARGET_SIZE + spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: CORNER_RADIUS,
  },
});
