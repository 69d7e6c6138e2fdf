import { clampValue } from '@paperdesk/geometry';

import { getPixelIndex, readValue, type Plane } from '../plane';
import type { EdgePoint } from './findEdges';
import { findInliers, getPosition, type Line } from './line';

/** Returns the mean of a quantity between two positions on a line. */
type GetMean = (start: number, end: number) => number;

/** A line as the side of a page that lies in the direction of its normal. */
export interface LineProfile extends Line {
  /** The fraction of the positions that have an edge. */
  getCoverage: GetMean;
  /** From 0 to 1: how much those edges look like the boundary of paper. */
  getEvidence: GetMean;
}

/** Paper is rarely flat, so its sides deviate this far from a straight line. */
export const SIDE_TOLERANCE_PIXELS = 2.5;
const SAMPLE_DISTANCE_PIXELS = 4;
/** The evidence of an edge whose outer side is the whiter one, relative to the opposite case. */
const DARK_INSIDE_FACTOR = 0.6;
/** The evidence of an edge whose inner side is black, relative to one where it is white. */
const BLACK_INSIDE_FACTOR = 0.3;

/** Position 0 is at the middle of `values`. Prefix sums make each query constant in time. */
function createMeanQuery(values: Float32Array): GetMean {
  const sums = new Float32Array(values.length + 1);
  values.forEach((value, index) => (sums[index + 1] = (sums[index] ?? 0) + value));
  const getSum = (position: number): number =>
    sums[clampValue(Math.round(position) + values.length / 2, 0, values.length)] ?? 0;
  return (start, end) => (getSum(end) - getSum(start)) / (end - start);
}

/** `whiteness` is 1 in the lightest neutral areas of the image. */
export function createLineProfile(
  line: Line,
  edges: readonly EdgePoint[],
  whiteness: Plane,
): LineProfile {
  const zeroIndex = Math.ceil(Math.hypot(whiteness.width, whiteness.height));
  const evidence = new Float32Array(2 * zeroIndex);
  const sampleWhiteness = (x: number, y: number, distance: number): number =>
    readValue(
      whiteness,
      getPixelIndex(whiteness, x + distance * line.normalX, y + distance * line.normalY),
    );
  for (const { x, y, weight } of findInliers(edges, line, SIDE_TOLERANCE_PIXELS)) {
    // The nearer sample finds a narrow margin beside a letterhead.
    const inside = Math.max(
      sampleWhiteness(x, y, SAMPLE_DISTANCE_PIXELS),
      sampleWhiteness(x, y, SAMPLE_DISTANCE_PIXELS / 2),
    );
    const outside = sampleWhiteness(x, y, -SAMPLE_DISTANCE_PIXELS);
    const value =
      weight *
      (inside > outside ? 1 : DARK_INSIDE_FACTOR) *
      (BLACK_INSIDE_FACTOR + (1 - BLACK_INSIDE_FACTOR) * Math.min(1, inside));
    // The pixels of a diagonal line are more than one position apart, so each fills two.
    const index = zeroIndex + Math.floor(getPosition(line, x, y));
    evidence[index] = Math.max(evidence[index] ?? 0, value);
    evidence[index + 1] = Math.max(evidence[index + 1] ?? 0, value);
  }
  return {
    ...line,
    getCoverage: createMeanQuery(evidence.map(Math.sign)),
    getEvidence: createMeanQuery(evidence),
  };
}
