import { clampValue } from '@paperdesk/geometry';
import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { Icon } from '../../ui/Icon';
import { CORNER_RADIUS, spacing, TOUCH_TARGET_SIZE, useColors } from '../../ui/theme';
import type { PageScheduler } from './pageScheduler';
import { getViewport, setViewport, type SharedViewport } from './sharedViewport';
import type { PageViewController } from './usePageView';
import { clampViewport } from './viewport';
import { HANDLE_DRAG_DISTANCE } from './viewportGestures';

const HIDE_DELAY_MS = 2_000;
const TRACK_MARGIN = spacing.sm;

function getTrack(shared: SharedViewport): { trackLength: number; maxOffset: number } {
  'worklet';
  const { zoom, height } = getViewport(shared);
  return {
    trackLength: Math.max(1, height - TOUCH_TARGET_SIZE - 2 * TRACK_MARGIN),
    maxOffset: Math.max(1, shared.layout.get().height * zoom - height),
  };
}

function useHasScrolledRecently(scheduler: PageScheduler): boolean {
  const [hasScrolled, setHasScrolled] = useState(false);
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const removeListener = scheduler.addListener(() => {
      setHasScrolled(true);
      clearTimeout(timer);
      timer = setTimeout(() => setHasScrolled(false), HIDE_DELAY_MS);
    });
    return () => {
      removeListener();
      clearTimeout(timer);
    };
  }, [scheduler]);
  return hasScrolled;
}

/** Drags through a long document. Its accessible equivalent is the page indicator. */
export function ScrollThumb({ controller }: { controller: PageViewController }): ReactElement {
  const colors = useColors();
  const { sharedViewport, scheduler, scrollGestureRef } = controller;
  const isVisible = useHasScrolledRecently(scheduler);
  const dragStartOffset = useSharedValue<number | null>(null);

  const gesture = useMemo(
    () =>
      Gesture.Pan()
        .minDistance(HANDLE_DRAG_DISTANCE)
        .blocksExternalGesture(scrollGestureRef)
        .onStart(() => dragStartOffset.set(sharedViewport.offsetY.get()))
        .onUpdate(({ translationY }) => {
          const { trackLength, maxOffset } = getTrack(sharedViewport);
          const offsetY = (dragStartOffset.get() ?? 0) + (translationY / trackLength) * maxOffset;
          const viewport = { ...getViewport(sharedViewport), offsetY };
          setViewport(sharedViewport, clampViewport(sharedViewport.layout.get(), viewport));
        })
        .onFinalize(() => dragStartOffset.set(null)),
    [sharedViewport, scrollGestureRef, dragStartOffset],
  );
  const positionStyle = useAnimatedStyle(() => {
    const { trackLength, maxOffset } = getTrack(sharedViewport);
    const fraction = clampValue(sharedViewport.offsetY.get() / maxOffset, 0, 1);
    return { transform: [{ translateY: fraction * trackLength }] };
  });
  const opacityStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isVisible || dragStartOffset.get() !== null ? 1 : 0),
  }));

  return (
    <GestureDetector gesture={gesture}>
      <Animated.View
        aria-hidden
        testID="scroll-thumb"
        pointerEvents={isVisible ? 'auto' : 'none'}
        style={[styles.target, positionStyle, opacityStyle]}
      >
        <View style={[styles.thumb, { backgroundColor: colors.card, borderColor: colors.outline }]}>
          <Icon name="unfold-more-horizontal" size={20} />
        </View>
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  target: {
    position: 'absolute',
    top: TRACK_MARGIN,
    right: 0,
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    alignItems: 'flex-end',
  },
  thumb: {
    flex: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderWidth: 1,
    borderRightWidth: 0,
    borderTopLeftRadius: CORNER_RADIUS,
    borderBottomLeftRadius: CORNER_RADIUS,
  },
});
