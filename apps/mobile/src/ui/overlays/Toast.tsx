import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Text } from '../Text';
import { CORNER_RADIUS, spacing, useColors } from '../theme';

const TOAST_DURATION_MS = 3_000;
/** Clears a toolbar and a page indicator. */
const BOTTOM_OFFSET = 136;

interface ToastProps {
  message: string;
  onTimeout: () => void;
}

export function Toast({ message, onTimeout }: ToastProps): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
    const timer = setTimeout(onTimeout, TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [message, onTimeout]);

  return (
    <View
      style={[
        styles.toast,
        { backgroundColor: colors.text, bottom: insets.bottom + BOTTOM_OFFSET },
      ]}
    >
      <Text color="surface">{message}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    pointerEvents: 'none',
    alignSelf: 'center',
    maxWidth: '90%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: CORNER_RADIUS,
  },
});
