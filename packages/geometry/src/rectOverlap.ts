import type { Rect } from '@paperdesk/contracts';

/** Returns the common part of two rectangles, which has no area if they do not overlap. */
export function intersectRects(first: Rect, second: Rect): Rect {
  const x = Math.max(first.x, second.x);
  const y = Math.max(first.y, second.y);
  return {
    x,
    y,
    width: Math.max(0, Math.min(first.x + first.width, second.x + second.width) - x),
    height: Math.max(0, Math.min(first.y + first.height, second.y + second.height) - y),
  };
}

/** Returns the fraction of the area of `rect` that is inside `cover`; 0 if `rect` has no area. */
export function getCoveredFraction(rect: Rect, cover: Rect): number {
  const { width, height } = intersectRects(rect, cover);
  return width * height === 0 ? 0 : (width * height) / (rect.width * rect.height);
}
