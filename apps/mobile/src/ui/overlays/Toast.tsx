import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Text } from '../Text';
import { CORNER_RADIUS, spacing, useColors } from '../theme';
import { Touchable } from '../Touchable';
import { useIsLargeText } from '../useIsLargeText';
import type { ToastAction } from './overlayContext';

const TOAST_DURATION_MS = 3_000;
const ACTION_TOAST_DURATION_MS = 6_000;
/** Clears a toolbar and a page indicator. */
const BOTTOM_OFFSET = 136;
const LARGE_TEXT_BOTTOM_OFFSET = 196;

interface ToastProps {
  message: string;
  action?: ToastAction;
  onHide: () => void;
}

export function Toast({ message, action, onHide }: ToastProps): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const bottomOffset = useIsLargeText() ? LARGE_TEXT_BOTTOM_OFFSET : BOTTOM_OFFSET;
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
    const timer = setTimeout(onHide, action ? ACTION_TOAST_DURATION_MS : TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [message, action, onHide]);

  return (
    <View
      style={[
        styles.toast,
        action === undefined && styles.passive,
        { backgroundColor: colors.text, bottom: insets.bottom + bottomOffset },
      ]}
    >
      <Text color="surface" style={styles.message}>
        {message}
      </Text>
      {action && (
        <Touchable
          accessibilityLabel={action.label}
          onPress={() => {
            onHide();
            action.onPress();
          }}
          style={styles.action}
        >
          <Text variant="label" color="accentTint">
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignSelf: 'center',
    maxWidth: '90%',
    borderRadius: CORNER_RADIUS,
  },
  passive: { pointerEvents: 'none' },
  message: { flexShrink: 1, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  action: { justifyContent: 'center', paddingHorizontal: spacing.lg },
});
