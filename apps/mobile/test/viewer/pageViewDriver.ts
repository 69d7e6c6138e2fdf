/** Gestures on, and measurements of, the page view of the focused screen. */
import type { Point } from '@paperdesk/contracts';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { fireGestureHandler } from 'react-native-gesture-handler/jest-utils';
import { getAnimatedStyle } from 'react-native-reanimated';
import type { ReactTestInstance } from 'react-test-renderer';

import { dragElement, pinchElement, tapElement } from '../support/gestures';
import { waitForFrames } from '../support/waitForFrames';

export function getPageView() {
  return screen.getByLabelText('Document pages');
}

/** Resizes the view, as a rotation or the keyboard does. */
export async function resizePageView(layout: { width: number; height: number }) {
  fireEvent(getPageView(), 'layout', { nativeEvent: { layout } });
  await waitForFrames();
}

/** Returns the viewport rectangle of an animated view that is positioned by its transform. */
export function getDisplayedRect(element: ReactTestInstance) {
  const style = { ...StyleSheet.flatten(element.props.style), ...getAnimatedStyle(element) };
  const { translateX, translateY, scale = 1 } = Object.assign({}, ...style.transform);
  return { x: translateX, y: translateY, width: style.width * scale, height: style.height * scale };
}

/** Returns the viewport rectangle of the PageAnchor that contains `element`. */
export function getAnchorRect(element: ReactTestInstance) {
  return element.props.jestAnimatedStyle
    ? getDisplayedRect(element)
    : getAnchorRect(element.parent);
}

/** Converts a display point of a mounted page that is `pageWidthPoints` wide. */
export function getViewportPoint(pageIndex: number, [x, y]: Point, pageWidthPoints: number): Point {
  const page = getDisplayedRect(screen.getByTestId(`page-${pageIndex}`));
  const scale = page.width / pageWidthPoints;
  return [page.x + x * scale, page.y + y * scale];
}

export function dragThrough(element: ReactTestInstance, points: Point[]) {
  return dragElement(
    element,
    points.map(([x, y]) => ({ x, y })),
  );
}

/** The first two points begin and activate the pan. */
export function dragBy(element: ReactTestInstance, translation: Point) {
  return dragThrough(element, [[0, 0], [0, 0], translation]);
}

export function dragTool(viewportPoints: Point[]) {
  return dragThrough(getPageView(), [viewportPoints[0], ...viewportPoints]);
}

/** A positive `deltaY` scrolls towards the end of the document. */
export function scrollBy(deltaX: number, deltaY: number) {
  return dragBy(screen.getByTestId('page-viewport'), [-deltaX, -deltaY]);
}

/** Releases a scroll at `velocityY`, and touches down again before the next frame. */
export function interruptFling(velocityY: number) {
  const [scroll] = screen.UNSAFE_getAllByType(GestureDetector)[0].props.gesture.toGestureArray();
  act(() => {
    fireGestureHandler(scroll, [{ translationX: 0, translationY: 0, velocityX: 0, velocityY }]);
    scroll.handlers.onTouchesDown();
  });
}

export function pinchBy(scale: number, [x, y]: Point) {
  return pinchElement(getPageView(), { scale, focalPoint: { x, y } });
}

export function tapViewport([x, y]: Point, tapCount = 1) {
  return tapElement(getPageView(), { x, y }, { tapCount });
}
