import type { RefObject } from 'react';
import {
  Gesture,
  type GestureType,
  type PanGesture,
  type PinchGesture,
  type TapGesture,
} from 'react-native-gesture-handler';
import {
  cancelAnimation,
  ReduceMotion,
  withDecay,
  type SharedValue,
} from 'react-native-reanimated';

import { animateViewport, getViewport, setViewport, type SharedViewport } from './sharedViewport';
import { getOffsetRange, MIN_ZOOM, scrollViewport, zoomViewport } from './viewport';

/** The `minDistance` of a pan that drags a view inside the page view. */
export const HANDLE_DRAG_DISTANCE = 2;
const DOUBLE_TAP_ZOOM = 2.5;
/** Above this zoom a double tap zooms out. */
const ZOOM_OUT_THRESHOLD = 1.2;
/** In dp per second. A slower release leaves no visible momentum. */
const MIN_FLING_VELOCITY = 100;

/** `interrupted` lasts from the touch that stops a fling until the next touch. */
export type FlingState = 'idle' | 'running' | 'interrupted';

export type GestureRef = RefObject<GestureType | undefined>;

function createDecay(
  fingerVelocity: number,
  clamp: [number, number],
  flingState?: SharedValue<FlingState>,
): number {
  'worklet';
  // The system's scroll views keep their momentum under Reduce Motion too.
  const config = { velocity: -fingerVelocity, clamp, reduceMotion: ReduceMotion.Never };
  return withDecay(config, () => {
    if (flingState?.get() === 'running') flingState.set('idle');
  });
}

export function createScrollGesture(
  shared: SharedViewport,
  minPointerCount: number,
  flingState: SharedValue<FlingState>,
): PanGesture {
  return Gesture.Pan()
    .minPointers(minPointerCount)
    .averageTouches(true)
    .onTouchesDown(() => {
      flingState.set(flingState.get() === 'running' ? 'interrupted' : 'idle');
      cancelAnimation(shared.zoom);
      cancelAnimation(shared.offsetX);
      cancelAnimation(shared.offsetY);
    })
    .onChange(({ changeX, changeY }) => {
      const viewport = getViewport(shared);
      setViewport(shared, scrollViewport(shared.layout.get(), viewport, [-changeX, -changeY]));
    })
    .onEnd(({ velocityX, velocityY }) => {
      const layout = shared.layout.get();
      const { zoom, width, height } = getViewport(shared);
      shared.offsetX.set(createDecay(velocityX, getOffsetRange(layout.width * zoom, width)));
      const rangeY = getOffsetRange(layout.height * zoom, height);
      if (Math.abs(velocityY) > MIN_FLING_VELOCITY) flingState.set('running');
      shared.offsetY.set(createDecay(velocityY, rangeY, flingState));
    });
}

export function createPinchGesture(shared: SharedViewport): PinchGesture {
  return Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
    const viewport = getViewport(shared);
    const zoom = viewport.zoom * scaleChange;
    setViewport(shared, zoomViewport(shared.layout.get(), viewport, zoom, [focalX, focalY]));
  });
}

export function createDoubleTapGesture(shared: SharedViewport): TapGesture {
  return Gesture.Tap()
    .numberOfTaps(2)
    .onStart(({ x, y }) => {
      const viewport = getViewport(shared);
      const zoom = viewport.zoom > ZOOM_OUT_THRESHOLD ? MIN_ZOOM : DOUBLE_TAP_ZOOM;
      animateViewport(shared, zoomViewport(shared.layout.get(), viewport, zoom, [x, y]));
    });
}
