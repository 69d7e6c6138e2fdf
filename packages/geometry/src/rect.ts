import type { Point, Rect } from '@paperdesk/contracts';

import { getBoundingRect } from './matrix';

export interface Size {
  width: number;
  height: number;
}

/** Limits `value` to the range from `min` to `max`. Returns `max` if the range is empty. */
export function clampValue(value: number, min: number, max: number): number {
  'worklet';
  return Math.min(Math.max(value, min), max);
}

export function getRectCenter({ x, y, width, height }: Rect): Point {
  'worklet';
  return [x + width / 2, y + height / 2];
}

/** Moves each edge of the rectangle outward by `distance`. */
export function inflateRect({ x, y, width, height }: Rect, distance: number): Rect {
  'worklet';
  return {
    x: x - distance,
    y: y - distance,
    width: width + 2 * distance,
    height: height + 2 * distance,
  };
}

/** Returns the part of `rect` between the origin and `bounds`, which may have no area. */
export function clipRect(rect: Rect, bounds: Size): Rect {
  'worklet';
  const x = clampValue(rect.x, 0, bounds.width);
  const y = clampValue(rect.y, 0, bounds.height);
  return {
    x,
    y,
    width: clampValue(rect.x + rect.width, 0, bounds.width) - x,
    height: clampValue(rect.y + rect.height, 0, bounds.height) - y,
  };
}

/** Moves `rect`, in display points, by the least distance that puts it on the page. */
export function moveInsidePage(rect: Rect, page: Size): Rect {
  'worklet';
  return {
    ...rect,
    x: clampValue(rect.x, 0, page.width - rect.width),
    y: clampValue(rect.y, 0, page.height - rect.height),
  };
}

/** Returns 0 for a point inside `rect`. */
export function getDistanceToRect([x, y]: Point, rect: Rect): number {
  return Math.hypot(
    x - clampValue(x, rect.x, rect.x + rect.width),
    y - clampValue(y, rect.y, rect.y + rect.height),
  );
}

/** Returns the smallest rectangle that contains `rects`, which must not be empty. */
export function uniteRects(rects: readonly Rect[]): Rect {
  const corners: Point[] = [];
  for (const { x, y, width, height } of rects) corners.push([x, y], [x + width, y + height]);
  return getBoundingRect(corners);
}
