/** When a page extends beyond the image, lines of its own print can complete a false outline. */
import type { Quad } from '@paperdesk/contracts';
import { isInsideQuad } from '@paperdesk/geometry';

import { getPixelIndex, getQuantile, readValue, type Plane } from '../plane';
import type { Outline, Side } from './findOutline';

interface LumaPlanes {
  luma: Plane;
  textlessLuma: Plane;
}

/** Print is at most this light, relative to the paper around it. */
const MAX_INK_RATIO = 0.85;
const MIN_INK_FRACTION = 0.02;
/** Two areas whose luma differs by less than this fraction can be the same paper. */
const PAPER_TOLERANCE = 0.04;
/** Distances in pixels from a side, or from the corner at its end. */
const PAPER_DISTANCES = [4, 7, 10, 13, 16];
const INK_DISTANCES = Array.from({ length: 36 }, (_, index) => 4 + index);
const OVERSHOOT_DISTANCES = { near: 4, far: 20 };
/** Relative to the evidence of the side itself, so that the table's texture does not count. */
const MIN_OVERSHOOT_RATIO = 0.7;

function getMedian(values: readonly number[]): number {
  return getQuantile(Float32Array.from(values), 0.5);
}

function hasPrint(pixelIndexes: readonly number[], { luma, textlessLuma }: LumaPlanes): boolean {
  const inkIndexes = pixelIndexes.filter(
    (index) => readValue(luma, index) < MAX_INK_RATIO * readValue(textlessLuma, index),
  );
  return inkIndexes.length > MIN_INK_FRACTION * pixelIndexes.length;
}

/** True for a picture or a shaded table: lighter, printed paper surrounds it. */
function isFigure(corners: Quad, planes: LumaPlanes): boolean {
  const { values, width } = planes.textlessLuma;
  const inside: number[] = [];
  const outside: number[] = [];
  for (const index of values.keys()) {
    const isInside = isInsideQuad([index % width, Math.floor(index / width)], corners);
    (isInside ? inside : outside).push(index);
  }
  const getLevel = (indexes: number[]): number =>
    getMedian(indexes.map((index) => values[index] ?? 0));
  return hasPrint(outside, planes) && getLevel(outside) > (1 + PAPER_TOLERANCE) * getLevel(inside);
}

/** Returns, for each position along `side`, the pixels at `distances` from it in one direction. */
function sampleStrip(
  { line, start, end }: Side,
  direction: 'inward' | 'outward',
  distances: number[],
  plane: Plane,
): number[][] {
  const { normalX, normalY } = line;
  return Array.from({ length: Math.round(end - start) }, (_, index) =>
    distances.map((distance) => {
      const offset = line.offset + (direction === 'inward' ? distance : -distance);
      const position = start + index;
      return getPixelIndex(
        plane,
        offset * normalX + position * normalY,
        offset * normalY - position * normalX,
      );
    }),
  );
}

function hasEqualPaperOnBothSides(side: Side, textlessLuma: Plane): boolean {
  const listPaperLevels = (direction: 'inward' | 'outward'): number[] =>
    sampleStrip(side, direction, PAPER_DISTANCES, textlessLuma).map((indexes) =>
      Math.max(1, ...indexes.map((index) => readValue(textlessLuma, index))),
    );
  const insideLevels = listPaperLevels('inward');
  const differences = listPaperLevels('outward').map((level, index) =>
    Math.abs(level / (insideLevels[index] ?? 1) - 1),
  );
  return getMedian(differences) <= PAPER_TOLERANCE;
}

/** True if both adjacent sides continue beyond `side`, or the same paper does with one or with print. */
function crossesPaper(previous: Side, side: Side, next: Side, planes: LumaPlanes): boolean {
  const { near, far } = OVERSHOOT_DISTANCES;
  const continuesAt = ({ line, start, end }: Side, position: number): boolean =>
    line.getEvidence(position, position + far - near) >=
    MIN_OVERSHOOT_RATIO * line.getEvidence(start, end);
  const overshootCount =
    Number(continuesAt(previous, previous.end + near)) +
    Number(continuesAt(next, next.start - far));
  if (overshootCount === 2) return true;
  if (!hasEqualPaperOnBothSides(side, planes.textlessLuma)) return false;
  const outsideIndexes = sampleStrip(side, 'outward', INK_DISTANCES, planes.luma).flat();
  return overshootCount === 1 || hasPrint(outsideIndexes, planes);
}

/** True if cropping to the outline would cut off part of the page. */
export function isPartOfPage([a, b, c, d]: Outline, corners: Quad, planes: LumaPlanes): boolean {
  return (
    crossesPaper(d, a, b, planes) ||
    crossesPaper(a, b, c, planes) ||
    crossesPaper(b, c, d, planes) ||
    crossesPaper(c, d, a, planes) ||
    isFigure(corners, planes)
  );
}
