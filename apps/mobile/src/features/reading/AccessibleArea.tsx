import type { PageGeometry, Rect } from '@paperdesk/contracts';
import { getPdfToDisplayMatrix, transformRect } from '@paperdesk/geometry';
import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';

const ACTIVATE_ACTIONS = [{ name: 'activate' }];

interface AccessibleAreaProps extends Pick<ViewProps, 'role' | 'style' | 'accessibilityHint'> {
  label: string;
  onActivate?: () => void;
}

/** An invisible element for screen readers. Touches pass through it to the page. */
export function AccessibleArea({
  label,
  onActivate,
  style,
  ...props
}: AccessibleAreaProps): ReactElement {
  return (
    <View
      accessible
      accessibilityLabel={label}
      accessibilityActions={onActivate && ACTIVATE_ACTIONS}
      // TalkBack's double tap sends the action, and VoiceOver's sends the tap.
      onAccessibilityAction={onActivate}
      onAccessibilityTap={onActivate}
      style={[styles.area, style]}
      {...props}
    />
  );
}

/** Percentages let the elements follow the zoom without an animated style each. */
export function getAreaStyle(pdfRect: Rect, page: PageGeometry): ViewStyle {
  const { x, y, width, height } = transformRect(pdfRect, getPdfToDisplayMatrix(page));
  return {
    left: `${(100 * x) / page.width}%`,
    top: `${(100 * y) / page.height}%`,
    width: `${(100 * width) / page.width}%`,
    height: `${(100 * height) / page.height}%`,
  };
}

const styles = StyleSheet.create({
  area: { position: 'absolute', pointerEvents: 'none' },
});
