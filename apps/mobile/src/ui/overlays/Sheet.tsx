import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import {
  Animated,
  KeyboardAvoidingView,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { CORNER_RADIUS, MAX_FORM_WIDTH, SCRIM_COLOR, spacing, useColors } from '../theme';
import { useBackButton } from './useBackButton';

const ENTER_DURATION_MS = 160;

interface SheetProps {
  title: string;
  onDismiss: () => void;
  /** Ignores taps on the backdrop, so that a stray tap does not discard typed text. */
  hasTextInput?: boolean;
  children: ReactNode;
}

/** The frame of a bottom sheet. Render it from the function passed to `showSheet`. */
export function Sheet({ title, onDismiss, hasTextInput, children }: SheetProps): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const [translateY] = useState(() => new Animated.Value(spacing.xxl));
  useBackButton(onDismiss);
  useEffect(() => {
    const animation = Animated.timing(translateY, {
      toValue: 0,
      duration: ENTER_DURATION_MS,
      useNativeDriver: true,
    });
    animation.start();
    return () => animation.stop();
  }, [translateY]);

  return (
    <View
      role="dialog"
      aria-modal
      onAccessibilityEscape={onDismiss}
      style={[StyleSheet.absoluteFill, styles.scrim]}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <Pressable
          aria-hidden
          disabled={hasTextInput}
          onPress={onDismiss}
          style={[styles.fill, { minHeight: insets.top + spacing.lg }]}
        />
        <Animated.View
          style={[
            styles.sheet,
            {
              backgroundColor: colors.surface,
              paddingBottom: insets.bottom,
              transform: [{ translateY }],
            },
          ]}
        >
          <ScrollView keyboardShouldPersistTaps="handled" alwaysBounceVertical={false}>
            <View style={styles.header}>
              <Text role="heading" variant="title" style={styles.title}>
                {title}
              </Text>
              <IconButton icon="close" accessibilityLabel="Close" onPress={onDismiss} />
            </View>
            <View style={styles.content}>{children}</View>
          </ScrollView>
        </Animated.View>
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  scrim: { backgroundColor: SCRIM_COLOR, overflow: 'hidden' },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: MAX_FORM_WIDTH,
    alignSelf: 'center',
    borderTopLeftRadius: 2 * CORNER_RADIUS,
    borderTopRightRadius: 2 * CORNER_RADIUS,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    padding: spacing.sm,
    paddingLeft: spacing.lg,
  },
  title: { flex: 1, minWidth: 0, paddingVertical: spacing.md },
  content: { gap: spacing.lg, padding: spacing.lg, paddingTop: 0 },
});
