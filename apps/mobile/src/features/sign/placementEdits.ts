import type { Point } from '@paperdesk/contracts';
import { getRectCenter, transformPoint } from '@paperdesk/geometry';

import { getPageFrame, type PageRect } from '../viewer/pageLayout';
import { convertToPagePoint, getPageMatrix, type SharedViewport } from '../viewer/sharedViewport';
import { centerPlacement, getDraggedWidth, resizePlacement } from './placementGeometry';

/** A worklet that returns `box` after a drag by `translation`, in viewport dp. */
export type PlacementEdit = (
  shared: SharedViewport,
  box: PageRect,
  translation: Point,
  minWidth: number,
) => PageRect;

/** Moves the box onto the page that is nearest to its dragged center. */
export function moveBox(shared: SharedViewport, box: PageRect, translation: Point): PageRect {
  'worklet';
  const [x, y] = transformPoint(getRectCenter(box.rect), getPageMatrix(shared, box.pageIndex));
  const { pageIndex, point } = convertToPagePoint(shared, [x + translation[0], y + translation[1]]);
  const { pageSize } = getPageFrame(shared.layout.get(), pageIndex);
  return { pageIndex, rect: centerPlacement(box.rect, point, pageSize) };
}

/** Drags the bottom right corner of the box. */
export function resizeBox(
  shared: SharedViewport,
  box: PageRect,
  translation: Point,
  minWidth: number,
): PageRect {
  'worklet';
  const { pageIndex, rect } = box;
  const [scale] = getPageMatrix(shared, pageIndex);
  const width = getDraggedWidth(rect, [translation[0] / scale, translation[1] / scale]);
  const { pageSize } = getPageFrame(shared.layout.get(), pageIndex);
  return { pageIndex, rect: resizePlacement(rect, width, pageSize, minWidth) };
}
