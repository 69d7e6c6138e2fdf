import type { Point } from '@paperdesk/contracts';

import type { EdgePoint } from './findEdges';

/** The points at which `normalX * x + normalY * y` equals `offset`. The normal has length 1. */
export interface Line {
  normalX: number;
  normalY: number;
  offset: number;
}

const MIN_NORMAL_COSINE = Math.cos((16 * Math.PI) / 180);

/** Returns the coordinate along `line`. It increases in the direction with the normal on its right. */
export function getPosition({ normalX, normalY }: Line, x: number, y: number): number {
  return normalY * x - normalX * y;
}

export function reverseLine({ normalX, normalY, offset }: Line): Line {
  return { normalX: -normalX, normalY: -normalY, offset: -offset };
}

/** Returns the sine of the clockwise angle from `first` to `second`. */
export function getTurnSine(first: Line, second: Line): number {
  return first.normalX * second.normalY - first.normalY * second.normalX;
}

export function intersectLines(first: Line, second: Line): Point {
  const sine = getTurnSine(first, second);
  return [
    (first.offset * second.normalY - second.offset * first.normalY) / sine,
    (second.offset * first.normalX - first.offset * second.normalX) / sine,
  ];
}

/** Returns the edges that are within `maxDistance` pixels of `line` and run along it. */
export function findInliers(
  edges: readonly EdgePoint[],
  line: Line,
  maxDistance: number,
): EdgePoint[] {
  const { normalX, normalY, offset } = line;
  return edges.filter(
    (edge) =>
      Math.abs(normalX * edge.x + normalY * edge.y - offset) <= maxDistance &&
      Math.abs(normalX * edge.normalX + normalY * edge.normalY) >= MIN_NORMAL_COSINE,
  );
}

/** Returns the total least squares fit to `edges`, with the direction of `estimate`. */
export function fitLine(edges: readonly EdgePoint[], estimate: Line): Line {
  if (edges.length < 2) return estimate;
  const getMean = (getValue: (edge: EdgePoint) => number): number =>
    edges.reduce((sum, edge) => sum + getValue(edge), 0) / edges.length;
  const [meanX, meanY] = [getMean(({ x }) => x), getMean(({ y }) => y)];
  const covariance = getMean(({ x, y }) => (x - meanX) * (y - meanY));
  const varianceDifference = getMean(({ x, y }) => (x - meanX) ** 2 - (y - meanY) ** 2);
  const angle = Math.atan2(2 * covariance, varianceDifference) / 2;
  const [normalX, normalY] = [-Math.sin(angle), Math.cos(angle)];
  const line = { normalX, normalY, offset: normalX * meanX + normalY * meanY };
  return normalX * estimate.normalX + normalY * estimate.normalY < 0 ? reverseLine(line) : line;
}
