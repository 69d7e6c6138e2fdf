import type { Point, Quad } from '@paperdesk/contracts';
import type { Size } from '@paperdesk/geometry';

import type { EdgePoint } from './findEdges';
import { findLines } from './findLines';
import type { Outline, Side } from './findOutline';
import { findInliers, fitLine, getPosition, intersectLines, type Line } from './line';
import { SIDE_TOLERANCE_PIXELS } from './lineProfile';

/** Excludes the edge pixels, which are blended with the background. */
const INSET_PIXELS = 0.8;
/** Fractions of a side are measured from the corner that is being refined. */
const END_FRACTION = 0.3;
const BEND_FRACTIONS = { min: 0.1, max: 0.7 };
const MAX_BEND_DISTANCE_PIXELS = 24;
/** A bent end must have this many times the edge weight of the straight one. */
const MIN_BEND_ADVANTAGE = 1.25;

function sumWeights(edges: readonly EdgePoint[]): number {
  return edges.reduce((sum, { weight }) => sum + weight, 0);
}

/** Returns the line along which a side arrives at one corner. Folded or curled paper bends. */
function traceSideEnd(
  side: Side,
  corner: 'start' | 'end',
  edges: readonly EdgePoint[],
  size: Size,
): Line {
  const { line, start, end } = side;
  function isBetween([x, y]: Point, minFraction: number, maxFraction: number): boolean {
    const startFraction = (getPosition(line, x, y) - start) / (end - start);
    const fraction = corner === 'start' ? startFraction : 1 - startFraction;
    return fraction >= minFraction && fraction <= maxFraction;
  }

  const sideEdges = findInliers(edges, line, MAX_BEND_DISTANCE_PIXELS).filter(({ x, y }) =>
    isBetween([x, y], 0, 1),
  );
  const endEdges = sideEdges.filter(({ x, y }) => isBetween([x, y], 0, END_FRACTION));
  const straightWeight = sumWeights(findInliers(endEdges, line, SIDE_TOLERANCE_PIXELS));
  const bentEdges = findLines(endEdges, size)
    .filter((bentLine) =>
      isBetween(intersectLines(line, bentLine), BEND_FRACTIONS.min, BEND_FRACTIONS.max),
    )
    .map((bentLine) => findInliers(endEdges, bentLine, SIDE_TOLERANCE_PIXELS))
    .find((inliers) => sumWeights(inliers) > MIN_BEND_ADVANTAGE * straightWeight);
  const fittedLine = fitLine(
    bentEdges ?? findInliers(sideEdges, line, SIDE_TOLERANCE_PIXELS),
    line,
  );
  return { ...fittedLine, offset: fittedLine.offset + INSET_PIXELS };
}

/** Returns the corners of an outline, clockwise from the top left. */
export function refineCorners(
  [a, b, c, d]: Outline,
  edges: readonly EdgePoint[],
  size: Size,
): Quad {
  // Normals point inward, so that of the top side points most nearly down.
  const startsAtTop = [b, c, d].every(({ line }) => line.normalY <= a.line.normalY);
  if (!startsAtTop) return refineCorners([b, c, d, a], edges, size);
  const getCorner = (first: Side, second: Side): Point =>
    intersectLines(
      traceSideEnd(first, 'end', edges, size),
      traceSideEnd(second, 'start', edges, size),
    );
  return [getCorner(d, a), getCorner(a, b), getCorner(b, c), getCorner(c, d)];
}
