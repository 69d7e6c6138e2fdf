import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Text } from '../Text';
import { CORNER_RADIUS, spacing, useColors } from '../theme';
import { Touchable } from '../Touchable';
import type { ToastAction } from './overlayContext';

const TOAST_DURATION_MS = 3_000;
const ACTION_TOAST_DURATION_MS = 6_000;

interface ToastProps {
  message: string;
  action?: ToastAction;
  /** In dp below the top safe area inset. Defaults to the bottom of the safe area. */
  anchorY?: number;
  onHide: () => void;
}

export function Toast({ message, action, anchorY, onHide }: ToastProps): ReactElement {
  const colors = useColors();
  const { bottom, ...insets } = useSafeAreaInsets();
  // Above a keyboard in landscape, `anchorY` can be less than the toast's height.
  const bottomEdge = anchorY === undefined ? { bottom } : { minHeight: anchorY };
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
    const timer = setTimeout(onHide, action ? ACTION_TOAST_DURATION_MS : TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [message, action, onHide]);

  return (
    <View testID="toast-area" pointerEvents="box-none" style={[styles.area, insets, bottomEdge]}>
      <View
        style={[
          styles.toast,
          action === undefined && styles.passive,
          { backgroundColor: colors.text, borderColor: colors.outline },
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
    </View>
  );
}

const styles = StyleSheet.create({
  area: { position: 'absolute', justifyContent: 'flex-end', padding: spacing.sm },
  toast: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignSelf: 'center',
    maxWidth: '100%',
    // In the dark theme a toast is almost as light as the page behind it.
    borderWidth: 1,
    borderRadius: CORNER_RADIUS,
  },
  passive: { pointerEvents: 'none' },
  message: { flexShrink: 1, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  action: { justifyContent: 'center', paddingHorizontal: spacing.lg },
});
