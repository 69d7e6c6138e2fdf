import { act } from '@testing-library/react-native';
import { GestureDetector, State } from 'react-native-gesture-handler';
import { fireGestureHandler } from 'react-native-gesture-handler/jest-utils';
import type { ReactTestInstance } from 'react-test-renderer';

import { waitForFrames } from './waitForFrames';

/** Relative to the view that the gesture is attached to. */
interface TouchPoint {
  x: number;
  y: number;
  numberOfPointers?: number;
}

/** Returns the enabled gesture of type `handlerName` that is attached closest above `element`. */
function findGesture(element: ReactTestInstance, handlerName: string, tapCount = 1) {
  for (let ancestor = element; ancestor; ancestor = ancestor.parent) {
    if (ancestor.type !== GestureDetector) continue;
    const match = ancestor.props.gesture
      .toGestureArray()
      .find(
        (gesture) =>
          gesture.handlerName === handlerName &&
          gesture.config.enabled !== false &&
          (gesture.config.numberOfTaps ?? 1) === tapCount,
      );
    if (match) return match;
  }
  throw new Error(`No ancestor of the element has an enabled ${handlerName}`);
}

/** A gesture's worklets call into React asynchronously, after `act` has returned. */
async function fireGesture(gesture, events) {
  act(() => fireGestureHandler(gesture, events));
  await waitForFrames();
}

function getTouchFields({ x, y, numberOfPointers = 1 }: TouchPoint) {
  return { x, y, absoluteX: x, absoluteY: y, numberOfPointers };
}

/** Touches down at the first point, moves through the others, and lifts with no velocity. */
export function dragElement(element: ReactTestInstance, points: TouchPoint[]) {
  const [start] = points;
  const events = points.map((point) => ({
    ...getTouchFields(point),
    translationX: point.x - start.x,
    translationY: point.y - start.y,
    velocityX: 0,
    velocityY: 0,
  }));
  return fireGesture(findGesture(element, 'PanGestureHandler'), events);
}

export function pinchElement(
  element: ReactTestInstance,
  { scale, focalPoint }: { scale: number; focalPoint: TouchPoint },
) {
  const events = [1, scale].map((value) => ({
    scale: value,
    focalX: focalPoint.x,
    focalY: focalPoint.y,
    velocity: 0,
  }));
  return fireGesture(findGesture(element, 'PinchGestureHandler'), events);
}

function createPressEvents(point: TouchPoint) {
  return [State.BEGAN, State.ACTIVE].map((state) => ({ ...getTouchFields(point), state }));
}

export function tapElement(element: ReactTestInstance, point: TouchPoint, { tapCount = 1 } = {}) {
  const gesture = findGesture(element, 'TapGestureHandler', tapCount);
  return fireGesture(gesture, createPressEvents(point));
}

export function longPressElement(element: ReactTestInstance, point: TouchPoint) {
  const gesture = findGesture(element, 'LongPressGestureHandler');
  return fireGesture(gesture, createPressEvents(point));
}
