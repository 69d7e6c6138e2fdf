import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import { useOverlays } from './overlayContext';

/**
 * Returns the `onLayout` of a screen's content view, whose parent starts at the top safe area
 * inset. Toasts then stay `clearance` dp above its bottom edge, and so above bars and the keyboard.
 */
export function useToastAnchor(clearance = 0): (event: LayoutChangeEvent) => void {
  const { setToastAnchorY } = useOverlays();
  const [contentBottom, setContentBottom] = useState<number>();
  useFocusEffect(
    useCallback(() => {
      if (contentBottom !== undefined) setToastAnchorY(contentBottom - clearance);
    }, [contentBottom, clearance, setToastAnchorY]),
  );
  return ({ nativeEvent: { layout } }) => setContentBottom(layout.y + layout.height);
}
