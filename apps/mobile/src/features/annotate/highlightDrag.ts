import type { Point, Rect } from '@paperdesk/contracts';
import { getBoundingRect } from '@paperdesk/geometry';

import type { PagePoint } from '../viewer/pageLayout';

/** A shorter drag, in dp, is a tap or the first finger of a pinch. */
const MIN_DRAG_DISTANCE = 6;
/** A straight swipe along a line of text is at least this thick, in points and in dp. */
const MIN_THICKNESS_POINTS = 10;
const MIN_THICKNESS_DP = 8;

export interface HighlightDrag {
  start: PagePoint;
  end: Point;
}

/** Returns the highlighted box in display points, or null if the drag is too short. */
export function getHighlightRect({ start, end }: HighlightDrag): Rect | null {
  const { x, y, width, height } = getBoundingRect([start.point, end]);
  if (Math.max(width, height) * start.scale < MIN_DRAG_DISTANCE) return null;

  const thickness = Math.max(MIN_THICKNESS_POINTS, MIN_THICKNESS_DP / start.scale);
  const paddingX = Math.max(0, thickness - width) / 2;
  const paddingY = Math.max(0, thickness - height) / 2;
  return {
    x: x - paddingX,
    y: y - paddingY,
    width: width + 2 * paddingX,
    height: height + 2 * paddingY,
  };
}
