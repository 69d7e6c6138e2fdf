import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { clampValue, inflateRect, transformRect } from '@paperdesk/geometry';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type DerivedValue } from 'react-native-reanimated';

import type { IconName } from '../../ui/Icon';
import { pageColors, spacing, TOUCH_TARGET_SIZE } from '../../ui/theme';
import type { PageRect } from '../viewer/pageLayout';
import { getPageMatrix, type SharedViewport } from '../viewer/sharedViewport';

const BADGE_SIZE = 28;
const HANDLE_RADIUS = TOUCH_TARGET_SIZE / 2;
/** From the corner of the ink to the handle's center, so that a small signature stays draggable. */
const HANDLE_OUTSET = spacing.lg;

/** Slides a handle's center along an edge of its box to keep it inside the viewport. */
function getHandleCenter(corner: number, start: number, length: number, limit: number): number {
  'worklet';
  const visibleCenter = clampValue(corner, HANDLE_RADIUS, limit - HANDLE_RADIUS);
  return clampValue(visibleCenter, start, start + length);
}

interface CornerHandleProps {
  corner: 'topLeft' | 'bottomRight';
  box: DerivedValue<PageRect>;
  sharedViewport: SharedViewport;
  children: ReactNode;
}

/** Positions a touch target at a corner of `box`. */
export function CornerHandle({
  corner,
  box,
  sharedViewport,
  children,
}: CornerHandleProps): ReactElement {
  const animatedStyle = useAnimatedStyle(() => {
    const { pageIndex, rect } = box.get();
    const viewportRect = transformRect(rect, getPageMatrix(sharedViewport, pageIndex));
    const { x, y, width, height } = inflateRect(viewportRect, HANDLE_OUTSET);
    const [cornerX, cornerY] = corner === 'topLeft' ? [x, y] : [x + width, y + height];
    const viewportSize = sharedViewport.size.get();
    return {
      transform: [
        { translateX: getHandleCenter(cornerX, x, width, viewportSize.width) - HANDLE_RADIUS },
        { translateY: getHandleCenter(cornerY, y, height, viewportSize.height) - HANDLE_RADIUS },
      ],
    };
  });
  return <Animated.View style={[styles.handle, animatedStyle]}>{children}</Animated.View>;
}

/** The visible part of a handle. It is drawn on a page, so it ignores the theme. */
export function HandleBadge({ icon, color }: { icon: IconName; color: string }): ReactElement {
  return (
    <View style={[styles.badge, { backgroundColor: color }]}>
      <MaterialCommunityIcons aria-hidden name={icon} size={16} color={pageColors.onAccent} />
    </View>
  );
}

const styles = StyleSheet.create({
  handle: { position: 'absolute', left: 0, top: 0 },
  badge: {
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    margin: (TOUCH_TARGET_SIZE - BADGE_SIZE) / 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: BADGE_SIZE / 2,
    borderWidth: 2,
    borderColor: pageColors.paper,
  },
});
