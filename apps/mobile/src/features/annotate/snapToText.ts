import type { PageGeometry, PageLine, PageText, Point, Rect } from '@paperdesk/contracts';
import {
  findNearestCharacter,
  getCrossDistance,
  getDisplayToPdfMatrix,
  getPdfToDisplayMatrix,
  getRangeRects,
  getRectCenter,
  getWordRange,
  transformPoint,
  transformRect,
  uniteRects,
} from '@paperdesk/geometry';

import type { HighlightDrag } from './highlightDrag';

/** How far, in dp, a drag may start before a line, and run above or below it. */
const MAX_START_DISTANCE = 24;
const MAX_CROSS_DISTANCE = 8;

/**
 * Returns one rectangle, in display points, for each line of the words that the drag spans.
 * Returns null unless it starts at text and ends level with text.
 */
export function snapToText(
  { start, end }: HighlightDrag,
  content: PageText,
  page: PageGeometry,
): Rect[] | null {
  function findHit(point: Point, maxDistance: number): { offset: number; line: PageLine } | null {
    const pdfPoint = transformPoint(point, getDisplayToPdfMatrix(page));
    const hit = findNearestCharacter(content.lines, pdfPoint);
    if (hit === null || hit.distance * start.scale > maxDistance) return null;
    return getCrossDistance(hit.line, pdfPoint) * start.scale > MAX_CROSS_DISTANCE ? null : hit;
  }

  const startHit = findHit(start.point, MAX_START_DISTANCE);
  const endHit = findHit(end, Infinity);
  if (startHit === null || endHit === null) return null;

  // In a form, the text that is stored between two lines can be anywhere on the page.
  const band = { ...startHit.line, rect: uniteRects([startHit.line.rect, endHit.line.rect]) };
  const lines = content.lines.filter(
    ({ rect }) => getCrossDistance(band, getRectCenter(rect)) <= 0,
  );
  return getRangeRects(lines, getWordRange(content, startHit.offset, endHit.offset)).map((rect) =>
    transformRect(rect, getPdfToDisplayMatrix(page)),
  );
}
