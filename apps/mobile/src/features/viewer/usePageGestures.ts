import type { Point } from '@paperdesk/contracts';
import { clampValue } from '@paperdesk/geometry';
import { useMemo } from 'react';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { getPageFrame, type PagePoint } from './pageLayout';
import { convertToPagePoint, type SharedViewport } from './sharedViewport';
import { useDragGesture, type DragHandlers } from './useDragGesture';
import type { PageViewController } from './usePageView';
import { useStableCallback } from './useStableCallback';
import {
  createDoubleTapGesture,
  createPinchGesture,
  createScrollGesture,
  type FlingState,
} from './viewportGestures';

const MAX_TAP_DISTANCE = 10;
const LONG_PRESS_DURATION_MS = 400;

export interface PageGestureOptions {
  /** Receives one-finger drags, clamped to the page where they start. Two fingers then scroll. */
  tool?: DragHandlers<PagePoint>;
  /** Called on the JavaScript thread for a tap on a page. */
  onTap?: (pagePoint: PagePoint) => void;
  /** Like `onTap`, for a finger that rests on a page. */
  onLongPress?: (pagePoint: PagePoint) => void;
  /** Defaults to true, which delays `onTap`. A tool disables the double tap. */
  isDoubleTapEnabled?: boolean;
}

interface PageGestures {
  /** Scrolls and zooms, also from a view that is anchored to a page. */
  viewportGesture: ComposedGesture;
  /** The tool and the taps, which act on the pages only. */
  contentGesture: ComposedGesture;
}

function clampToPage(shared: SharedViewport, pagePoint: PagePoint): PagePoint {
  'worklet';
  const { width, height } = getPageFrame(shared.layout.get(), pagePoint.pageIndex).pageSize;
  const [x, y] = pagePoint.point;
  return { ...pagePoint, point: [clampValue(x, 0, width), clampValue(y, 0, height)] };
}

/** Returns null if no page is under `viewportPoint`. */
function findPagePoint(shared: SharedViewport, viewportPoint: Point): PagePoint | null {
  'worklet';
  const pagePoint = convertToPagePoint(shared, viewportPoint);
  const [x, y] = clampToPage(shared, pagePoint).point;
  return x === pagePoint.point[0] && y === pagePoint.point[1] ? pagePoint : null;
}

function useToolHandlers(
  shared: SharedViewport,
  tool: DragHandlers<PagePoint> | undefined,
): DragHandlers<Point> | undefined {
  const activePageIndex = useSharedValue<number | null>(null);
  return useMemo((): DragHandlers<Point> | undefined => {
    if (tool === undefined) return undefined;
    return {
      onStart: (point) => {
        'worklet';
        const pagePoint = findPagePoint(shared, point);
        activePageIndex.set(pagePoint?.pageIndex ?? null);
        if (pagePoint) tool.onStart(pagePoint);
      },
      onMove: (point) => {
        'worklet';
        const pageIndex = activePageIndex.get();
        if (pageIndex === null) return;
        tool.onMove(clampToPage(shared, convertToPagePoint(shared, point, pageIndex)));
      },
      onEnd: () => {
        'worklet';
        if (activePageIndex.get() !== null) tool.onEnd();
      },
      onCancel: () => {
        'worklet';
        if (activePageIndex.get() !== null) tool.onCancel();
      },
    };
  }, [shared, tool, activePageIndex]);
}

export function usePageGestures(
  { sharedViewport: shared, scrollGestureRef }: PageViewController,
  { tool, onTap, onLongPress, isDoubleTapEnabled = true }: PageGestureOptions,
): PageGestures {
  const toolGesture = useDragGesture(useToolHandlers(shared, tool));
  const hasTool = tool !== undefined;
  const hasTap = onTap !== undefined;
  const hasLongPress = onLongPress !== undefined;
  const handleTap = useStableCallback(onTap);
  const handleLongPress = useStableCallback(onLongPress);
  const flingState = useSharedValue<FlingState>('idle');

  return useMemo(() => {
    const scroll = createScrollGesture(shared, hasTool ? 2 : 1, flingState).withRef(
      scrollGestureRef,
    );
    const pinch = createPinchGesture(shared);
    const tap = Gesture.Tap()
      .enabled(hasTap)
      .maxDistance(MAX_TAP_DISTANCE)
      .onStart(({ x, y }) => {
        // A touch that stops a fling must not activate the link or check box that is passing by.
        if (flingState.get() === 'interrupted') return;
        const pagePoint = findPagePoint(shared, [x, y]);
        if (pagePoint) scheduleOnRN(handleTap, pagePoint);
      });
    const longPress = Gesture.LongPress()
      .enabled(hasLongPress)
      .minDuration(LONG_PRESS_DURATION_MS)
      .onStart(({ x, y }) => {
        const pagePoint = findPagePoint(shared, [x, y]);
        if (pagePoint) scheduleOnRN(handleLongPress, pagePoint);
      });
    // The double tap is omitted rather than disabled, because the tap would wait for it to fail.
    const hasDoubleTap = isDoubleTapEnabled && !hasTool;
    const taps = hasDoubleTap ? Gesture.Exclusive(createDoubleTapGesture(shared), tap) : tap;
    return {
      viewportGesture: Gesture.Simultaneous(
        scroll.simultaneousWithExternalGesture(toolGesture),
        pinch.simultaneousWithExternalGesture(toolGesture),
      ),
      contentGesture: Gesture.Simultaneous(toolGesture, Gesture.Race(longPress, taps)),
    };
  }, [
    shared,
    scrollGestureRef,
    flingState,
    toolGesture,
    hasTool,
    hasTap,
    hasLongPress,
    handleTap,
    handleLongPress,
    isDoubleTapEnabled,
  ]);
}
