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

import { Heading } from '../Heading';
import { IconButton } from '../IconButton';
import { CORNER_RADIUS, MAX_FORM_WIDTH, SCRIM_COLOR, spacing, useColors } from '../theme';
import { useBackButton } from './useBackButton';

const ENTER_DURATION_MS = 160;

interface SheetProps {
  title: string;
  onDismiss: () => void;
  /** Ignores taps on the backdrop, so that a stray tap does not discard typed text. */
  hasTextInput?: boolean;
  /** Takes the full height and does not scroll, so that a list among `children` can. */
  hasList?: boolean;
  /** Buttons that stay in view while `children` scroll. */
  footer?: ReactNode;
  maxTitleLineCount?: number;
  children: ReactNode;
}

/** The frame of a bottom sheet. Render it from the function passed to `showSheet`. */
export function Sheet({
  title,
  onDismiss,
  hasTextInput,
  hasList,
  footer,
  maxTitleLineCount,
  children,
}: SheetProps): ReactElement {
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

  const body = (
    <>
      <View style={styles.header}>
        <Heading numberOfLines={maxTitleLineCount} style={styles.title}>
          {title}
        </Heading>
        <IconButton icon="close" accessibilityLabel="Close" onPress={onDismiss} />
      </View>
      <View style={[styles.content, hasList && styles.fill]}>{children}</View>
    </>
  );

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
          style={[!hasList && styles.fill, { minHeight: insets.top + spacing.lg }]}
        />
        <Animated.View
          style={[
            styles.sheet,
            hasList && styles.fill,
            {
              backgroundColor: colors.surface,
              borderColor: colors.border,
              paddingBottom: insets.bottom,
              transform: [{ translateY }],
            },
          ]}
        >
          {hasList ? (
            body
          ) : (
            <ScrollView keyboardShouldPersistTaps="handled" alwaysBounceVertical={false}>
              {body}
            </ScrollView>
          )}
          {footer !== undefined && <View style={styles.footer}>{footer}</View>}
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
    // In the dark theme the scrim alone does not separate the sheet from the screen.
    borderWidth: 1,
    borderBottomWidth: 0,
    borderTopLeftRadius: 2 * CORNER_RADIUS,
    borderTopRightRadius: 2 * CORNER_RADIUS,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    padding: spacing.sm,
    paddingLeft: spacing.lg,
  },
  title: { flex: 1, minWidth: 0, marginVertical: spacing.md },
  content: { gap: spacing.lg, padding: spacing.lg, paddingTop: 0 },
  footer: { padding: spacing.lg, paddingTop: spacing.xs },
});
