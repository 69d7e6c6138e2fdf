/** Scrolling and zooming of a page layout. Viewport space is dp from the view's top left. */
import type { Point, Rect } from '@paperdesk/contracts';
import {
  clampValue,
  clipRect,
  getRectCenter,
  invertMatrix,
  transformPoint,
  transformRect,
  type Matrix,
  type Size,
} from '@paperdesk/geometry';

import {
  findNearestFrame,
  getPageFrame,
  type PageFrame,
  type PageLayout,
  type PagePoint,
  type PageRect,
} from './pageLayout';

export const MIN_ZOOM = 1;
export const MAX_ZOOM = 8;
/** Space that `revealRect` keeps around a rectangle, in dp. It clears the page indicator. */
const REVEAL_MARGIN = 56;

/** A layout point is displayed at `point * zoom - offset`. */
export interface Viewport extends Size {
  zoom: number;
  offsetX: number;
  offsetY: number;
}

/** Returns the offset limits on one axis. Content shorter than the viewport is centered. */
export function getOffsetRange(contentLength: number, viewportLength: number): [number, number] {
  'worklet';
  const overflow = contentLength - viewportLength;
  return overflow >= 0 ? [0, overflow] : [overflow / 2, overflow / 2];
}

export function clampViewport(layout: Size, viewport: Viewport): Viewport {
  'worklet';
  const [minX, maxX] = getOffsetRange(layout.width * viewport.zoom, viewport.width);
  const [minY, maxY] = getOffsetRange(layout.height * viewport.zoom, viewport.height);
  return {
    ...viewport,
    offsetX: clampValue(viewport.offsetX, minX, maxX),
    offsetY: clampValue(viewport.offsetY, minY, maxY),
  };
}

export function scrollViewport(
  layout: Size,
  viewport: Viewport,
  [deltaX, deltaY]: Point,
): Viewport {
  'worklet';
  return clampViewport(layout, {
    ...viewport,
    offsetX: viewport.offsetX + deltaX,
    offsetY: viewport.offsetY + deltaY,
  });
}

/** Changes the zoom and keeps the content under the viewport point `focalPoint` stationary. */
export function zoomViewport(
  layout: Size,
  viewport: Viewport,
  requestedZoom: number,
  focalPoint: Point,
): Viewport {
  'worklet';
  const [focalX, focalY] = focalPoint;
  const zoom = clampValue(requestedZoom, MIN_ZOOM, MAX_ZOOM);
  const ratio = zoom / viewport.zoom;
  return clampViewport(layout, {
    ...viewport,
    zoom,
    offsetX: (viewport.offsetX + focalX) * ratio - focalX,
    offsetY: (viewport.offsetY + focalY) * ratio - focalY,
  });
}

/**
 * Returns the transform from a page's display points to viewport space. Offsets reach 10^7 dp in a
 * long document, where the 32-bit floats of native views and Skia have a step of 1 dp or more. The
 * offset is therefore subtracted here, in double precision, and never by a parent's transform.
 */
export function getFrameMatrix(frame: PageFrame, { zoom, offsetX, offsetY }: Viewport): Matrix {
  'worklet';
  const scale = frame.scale * zoom;
  return [scale, 0, 0, scale, frame.x * zoom - offsetX, frame.y * zoom - offsetY];
}

/** Converts to display points of the page at `pageIndex`, by default the nearest page. */
export function getPagePoint(
  layout: PageLayout,
  viewport: Viewport,
  viewportPoint: Point,
  pageIndex?: number,
): PagePoint {
  'worklet';
  const frame =
    pageIndex === undefined
      ? findNearestFrame(layout, (viewport.offsetY + viewportPoint[1]) / viewport.zoom)
      : getPageFrame(layout, pageIndex);
  const matrix = getFrameMatrix(frame, viewport);
  const point = transformPoint(viewportPoint, invertMatrix(matrix));
  return { pageIndex: frame.pageIndex, point, scale: matrix[0] };
}

/** Returns the visible part of a page in display points. It has no area if the page is hidden. */
export function getVisibleRect(frame: PageFrame, viewport: Viewport): Rect {
  'worklet';
  const viewportRect = { x: 0, y: 0, width: viewport.width, height: viewport.height };
  const matrix = invertMatrix(getFrameMatrix(frame, viewport));
  return clipRect(transformRect(viewportRect, matrix), frame.pageSize);
}

/** The margin shrinks to the free space. If the interval still does not fit, its start is shown. */
function getRevealDistance(start: number, length: number, viewportLength: number): number {
  const margin = clampValue((viewportLength - length) / 2, 0, REVEAL_MARGIN);
  return Math.min(start - margin, Math.max(0, start + length + margin - viewportLength));
}

/** Scrolls by the least distance that shows `target`. */
export function revealRect(layout: PageLayout, viewport: Viewport, target: PageRect): Viewport {
  const matrix = getFrameMatrix(getPageFrame(layout, target.pageIndex), viewport);
  const { x, y, width, height } = transformRect(target.rect, matrix);
  return scrollViewport(layout, viewport, [
    getRevealDistance(x, width, viewport.width),
    getRevealDistance(y, height, viewport.height),
  ]);
}

/** Centers `target` on each axis on which `revealRect` would scroll. */
export function centerRect(layout: PageLayout, viewport: Viewport, target: PageRect): Viewport {
  const revealed = revealRect(layout, viewport, target);
  const matrix = getFrameMatrix(getPageFrame(layout, target.pageIndex), viewport);
  const [x, y] = getRectCenter(transformRect(target.rect, matrix));
  const centered = scrollViewport(layout, viewport, [
    revealed.offsetX === viewport.offsetX ? 0 : x - viewport.width / 2,
    revealed.offsetY === viewport.offsetY ? 0 : y - viewport.height / 2,
  ]);
  return revealRect(layout, centered, target);
}
