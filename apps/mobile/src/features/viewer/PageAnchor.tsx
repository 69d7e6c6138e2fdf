import { inflateRect, transformRect } from '@paperdesk/geometry';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type DerivedValue } from 'react-native-reanimated';

import type { PageRect } from './pageLayout';
import { getPageMatrix } from './sharedViewport';
import type { PageViewController } from './usePageView';

interface PageAnchorProps {
  controller: PageViewController;
  target: PageRect | DerivedValue<PageRect>;
  /** Added on each side, in dp. Android delivers no gesture to a child outside these bounds. */
  outset?: number;
  children: ReactNode;
}

/** A view that covers a rectangle of a page. Its children keep their size at every zoom. */
export function PageAnchor({
  controller: { sharedViewport },
  target,
  outset = 0,
  children,
}: PageAnchorProps): ReactElement {
  const animatedStyle = useAnimatedStyle(() => {
    const { pageIndex, rect } = 'rect' in target ? target : target.get();
    const viewportRect = transformRect(rect, getPageMatrix(sharedViewport, pageIndex));
    const { x, y, width, height } = inflateRect(viewportRect, outset);
    return { width, height, transform: [{ translateX: x }, { translateY: y }] };
  });
  return (
    <Animated.View pointerEvents="box-none" style={[styles.anchor, animatedStyle]}>
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  anchor: { position: 'absolute', left: 0, top: 0 },
});
