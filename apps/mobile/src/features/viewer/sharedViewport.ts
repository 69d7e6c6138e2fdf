import type { Point } from '@paperdesk/contracts';
import type { Matrix, Size } from '@paperdesk/geometry';
import { withTiming, type SharedValue } from 'react-native-reanimated';

import { getPageFrame, type PageLayout, type PagePoint } from './pageLayout';
import { getFrameMatrix, getPagePoint, type Viewport } from './viewport';

const ANIMATION_CONFIG = { duration: 240 };

/** The viewport on the UI thread. A derived value that captures this object follows it. */
export interface SharedViewport {
  /** A shared value, so that its frames are copied to the UI thread once and not per worklet. */
  layout: SharedValue<PageLayout>;
  size: SharedValue<Size>;
  zoom: SharedValue<number>;
  offsetX: SharedValue<number>;
  offsetY: SharedValue<number>;
}

export function getViewport({ size, zoom, offsetX, offsetY }: SharedViewport): Viewport {
  'worklet';
  return { ...size.get(), zoom: zoom.get(), offsetX: offsetX.get(), offsetY: offsetY.get() };
}

/** Also stops a running scroll or zoom animation. */
export function setViewport(shared: SharedViewport, viewport: Viewport): void {
  'worklet';
  shared.size.set({ width: viewport.width, height: viewport.height });
  shared.zoom.set(viewport.zoom);
  shared.offsetX.set(viewport.offsetX);
  shared.offsetY.set(viewport.offsetY);
}

/** Offsets are linear in the zoom, so one easing for all three keeps a focal point stationary. */
export function animateViewport(shared: SharedViewport, viewport: Viewport): void {
  'worklet';
  shared.zoom.set(withTiming(viewport.zoom, ANIMATION_CONFIG));
  shared.offsetX.set(withTiming(viewport.offsetX, ANIMATION_CONFIG));
  shared.offsetY.set(withTiming(viewport.offsetY, ANIMATION_CONFIG));
}

/** Returns the current transform from a page's display points to viewport space. */
export function getPageMatrix(shared: SharedViewport, pageIndex: number): Matrix {
  'worklet';
  return getFrameMatrix(getPageFrame(shared.layout.get(), pageIndex), getViewport(shared));
}

/** Converts to display points of the page at `pageIndex`, by default the nearest page. */
export function convertToPagePoint(
  shared: SharedViewport,
  viewportPoint: Point,
  pageIndex?: number,
): PagePoint {
  'worklet';
  return getPagePoint(shared.layout.get(), getViewport(shared), viewportPoint, pageIndex);
}
