/** Maps between points and the characters of a page. Coordinates are in PDF user space. */
import type { PageLine, PageText, Point, Rect } from '@paperdesk/contracts';

import { getDistanceToRect } from './rect';

/** Prefers the line that a point is level with to a longer line that passes closer to it. */
const OUTSIDE_WEIGHT = 8;
/** Decides between lines that overlap. */
const INSIDE_WEIGHT = 0.1;

/** Offsets in a page's text. `endOffset` is exclusive. */
export interface TextRange {
  startOffset: number;
  endOffset: number;
}

interface CharacterHit {
  offset: number;
  line: PageLine;
  /** From the point to the line's rectangle. */
  distance: number;
}

/** Returns the least and greatest y of `rect` if `isVertical`, and otherwise its x. */
export function getExtent({ x, y, width, height }: Rect, isVertical: boolean): [number, number] {
  return isVertical ? [y, y + height] : [x, x + width];
}

/** Returns one rectangle for each line that has characters in `range`. */
export function getRangeRects(lines: readonly PageLine[], range: TextRange): Rect[] {
  return lines.flatMap(({ startOffset, rect, isVertical, extents }) => {
    const selectedExtents = extents.slice(
      Math.max(0, range.startOffset - startOffset),
      Math.max(0, range.endOffset - startOffset),
    );
    if (selectedExtents.length === 0) return [];
    const start = selectedExtents.reduce((min, extent) => Math.min(min, extent[0]), Infinity);
    const end = selectedExtents.reduce((max, extent) => Math.max(max, extent[1]), -Infinity);
    return isVertical
      ? { ...rect, y: start, height: end - start }
      : { ...rect, x: start, width: end - start };
  });
}

/** Returns the distance of `point` above or below the line. It is negative inside the line. */
export function getCrossDistance({ rect, isVertical }: PageLine, point: Point): number {
  const [bottom, top] = getExtent(rect, !isVertical);
  const level = point[isVertical ? 0 : 1];
  return Math.max(bottom - level, level - top);
}

function getLineCost(line: PageLine, point: Point): number {
  const crossDistance = getCrossDistance(line, point);
  const weight = crossDistance > 0 ? OUTSIDE_WEIGHT : INSIDE_WEIGHT;
  return getDistanceToRect(point, line.rect) + weight * crossDistance;
}

/** Returns null if there are no `lines`. */
export function findNearestCharacter(
  lines: readonly PageLine[],
  point: Point,
): CharacterHit | null {
  const lineCosts = lines.map((line) => getLineCost(line, point));
  const line = lines[lineCosts.indexOf(lineCosts.reduce((a, b) => Math.min(a, b), Infinity))];
  if (line === undefined) return null;
  const position = point[line.isVertical ? 1 : 0];
  const distances = line.extents.map(([start, end]) => Math.max(start - position, position - end));
  const offset = line.startOffset + distances.indexOf(Math.min(...distances));
  return { offset, line, distance: getDistanceToRect(point, line.rect) };
}

/** Returns the whole words from the character at one offset to that at the other, in any order. */
export function getWordRange(
  { text, wordBoundaries }: PageText,
  firstOffset: number,
  secondOffset: number,
): TextRange {
  const minOffset = Math.min(firstOffset, secondOffset);
  const maxOffset = Math.max(firstOffset, secondOffset);
  const start = text[minOffset] === ' ' ? minOffset + 1 : minOffset;
  const end = Math.max(start, text[maxOffset] === ' ' ? maxOffset - 1 : maxOffset);
  return {
    startOffset: wordBoundaries.filter((boundary) => boundary <= start).pop() ?? 0,
    endOffset: wordBoundaries.find((boundary) => boundary > end) ?? text.length,
  };
}
