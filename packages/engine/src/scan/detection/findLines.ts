import type { Size } from '@paperdesk/geometry';

import type { EdgePoint } from './findEdges';
import { findInliers, fitLine, getTurnSine, type Line } from './line';

const ANGLE_COUNT = 180;
/** An edge votes for this many angles on each side of its own. */
const ANGLE_SPREAD = 6;
const OFFSET_STEP_PIXELS = 2;
const INLIER_DISTANCE_PIXELS = 2;
const MIN_VOTES = 12;
const MAX_PEAK_COUNT = 140;
const MAX_LINE_COUNT = 64;
/** Prevents a striped background from exhausting MAX_LINE_COUNT. */
const MAX_PARALLEL_COUNT = 16;
const MAX_PARALLEL_SINE = 0.1;

const NORMALS = Array.from({ length: ANGLE_COUNT }, (_, angleIndex) => {
  const angle = (Math.PI * angleIndex) / ANGLE_COUNT;
  return { normalX: Math.cos(angle), normalY: Math.sin(angle) };
});

/** A Hough transform with one row of offsets for each angle. */
class Accumulator {
  private readonly zeroColumn: number;
  private readonly columnCount: number;
  private readonly votes: Float32Array;

  constructor({ width, height }: Size) {
    this.zeroColumn = Math.ceil(Math.hypot(width, height) / OFFSET_STEP_PIXELS);
    this.columnCount = 2 * this.zeroColumn + 1;
    this.votes = new Float32Array(ANGLE_COUNT * this.columnCount);
  }

  addVotes(edge: EdgePoint, weight: number): void {
    const ownIndex = Math.round((Math.atan2(edge.normalY, edge.normalX) / Math.PI) * ANGLE_COUNT);
    for (let shift = -ANGLE_SPREAD; shift <= ANGLE_SPREAD; shift++) {
      const angleIndex = (ownIndex + shift + 2 * ANGLE_COUNT) % ANGLE_COUNT;
      const { normalX = 0, normalY = 0 } = NORMALS[angleIndex] ?? {};
      const column = Math.round((normalX * edge.x + normalY * edge.y) / OFFSET_STEP_PIXELS);
      const index = angleIndex * this.columnCount + this.zeroColumn + column;
      this.votes[index] = (this.votes[index] ?? 0) + weight;
    }
  }

  findPeak(): Line | undefined {
    const { votes, columnCount, zeroColumn } = this;
    let peakIndex = -1;
    let peakVotes = MIN_VOTES;
    for (let index = 0; index < votes.length; index++) {
      if ((votes[index] ?? 0) <= peakVotes) continue;
      peakIndex = index;
      peakVotes = votes[index] ?? 0;
    }
    const normal = NORMALS[Math.floor(peakIndex / columnCount)];
    const offset = ((peakIndex % columnCount) - zeroColumn) * OFFSET_STEP_PIXELS;
    return normal && { ...normal, offset };
  }
}

/** Returns the longest straight lines. The edges of each are withdrawn before the next is chosen. */
export function findLines(edges: readonly EdgePoint[], size: Size): Line[] {
  const accumulator = new Accumulator(size);
  for (const edge of edges) accumulator.addVotes(edge, edge.weight);
  const usedEdges = new Set<EdgePoint>();
  const findUnusedInliers = (line: Line): EdgePoint[] =>
    findInliers(edges, line, INLIER_DISTANCE_PIXELS).filter((edge) => !usedEdges.has(edge));

  const lines: Line[] = [];
  for (let peakCount = 0; peakCount < MAX_PEAK_COUNT; peakCount++) {
    const peak = accumulator.findPeak();
    if (peak === undefined || lines.length === MAX_LINE_COUNT) break;
    const peakEdges = findUnusedInliers(peak);
    const lineEdges = findUnusedInliers(fitLine(peakEdges, peak));
    for (const edge of new Set([...peakEdges, ...lineEdges])) {
      usedEdges.add(edge);
      accumulator.addVotes(edge, -edge.weight);
    }
    const line = fitLine(lineEdges, peak);
    const parallels = lines.filter(
      (other) => Math.abs(getTurnSine(line, other)) < MAX_PARALLEL_SINE,
    );
    if (parallels.length < MAX_PARALLEL_COUNT) lines.push(line);
  }
  return lines;
}
