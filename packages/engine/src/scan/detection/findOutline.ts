import type { Point, Quad } from '@paperdesk/contracts';
import { getDistanceToRect, getQuadArea, type Size } from '@paperdesk/geometry';

import { getPosition, getTurnSine, intersectLines, type Line } from './line';
import type { LineProfile } from './lineProfile';

/** A clockwise turn from one line onto `nextLine`, with its position on both. */
interface Corner {
  point: Point;
  position: number;
  nextLine: LineProfile;
  nextPosition: number;
}

/** The part of `line` between two positions. */
export interface Side {
  line: LineProfile;
  start: number;
  end: number;
  endCorner: Corner;
  coverage: number;
  score: number;
}

/** Clockwise. */
export type Outline = [Side, Side, Side, Side];

const MIN_CORNER_SINE = Math.sin((50 * Math.PI) / 180);
const MAX_OPPOSITE_SIDE_SINE = Math.sin((40 * Math.PI) / 180);
/** Lengths are in image diagonals. */
const MAX_CORNER_OVERHANG = 0.04;
const MIN_SIDE_LENGTH = 0.08;
const MIN_AREA_FRACTION = 0.06;
const MIN_SIDE_COVERAGE = 0.45;
/** Penalties are per pixel, in units of evidence. */
const GAP_PENALTY = 0.8;
const OVERSHOOT_PENALTY = 1.5;
/** The side of a page ends at its corner. These distances beyond it are checked for an edge. */
const OVERSHOOT_RANGE_PIXELS = { near: 3, far: 15 };

function listCorners(line: Line, lines: readonly LineProfile[], { width, height }: Size): Corner[] {
  const maxOverhang = MAX_CORNER_OVERHANG * Math.hypot(width, height);
  return lines
    .filter((nextLine) => getTurnSine(line, nextLine) >= MIN_CORNER_SINE)
    .map((nextLine) => {
      const point = intersectLines(line, nextLine);
      const [position, nextPosition] = [
        getPosition(line, ...point),
        getPosition(nextLine, ...point),
      ];
      return { point, position, nextLine, nextPosition };
    })
    .filter(({ point }) => getDistanceToRect(point, { x: 0, y: 0, width, height }) <= maxOverhang);
}

function measureSide({ nextLine: line, nextPosition: start }: Corner, endCorner: Corner): Side {
  const end = endCorner.position;
  const { near, far } = OVERSHOOT_RANGE_PIXELS;
  const coverage = line.getCoverage(start, end);
  const overshoot =
    line.getEvidence(start - far, start - near) + line.getEvidence(end + near, end + far);
  const score =
    (end - start) * (line.getEvidence(start, end) - GAP_PENALTY * (1 - coverage)) -
    (far - near) * OVERSHOOT_PENALTY * overshoot;
  return { line, start, end, endCorner, coverage, score };
}

/** Returns the graph of the sides that are mostly visible, by the corner at which they start. */
function linkSides(lines: readonly LineProfile[], size: Size): Map<Corner, Side[]> {
  const minLength = MIN_SIDE_LENGTH * Math.hypot(size.width, size.height);
  const cornersByLine = new Map(lines.map((line) => [line, listCorners(line, lines, size)]));
  const listSides = (corner: Corner): Side[] =>
    (cornersByLine.get(corner.nextLine) ?? [])
      .filter(({ position }) => position - corner.nextPosition >= minLength)
      .map((endCorner) => measureSide(corner, endCorner))
      .filter(({ coverage }) => coverage >= MIN_SIDE_COVERAGE);
  return new Map([...cornersByLine.values()].flat().map((corner) => [corner, listSides(corner)]));
}

function canBeOpposite(first: Side, second: Side): boolean {
  return Math.abs(getTurnSine(first.line, second.line)) <= MAX_OPPOSITE_SIDE_SINE;
}

/** Yields each cycle of four sides, beginning at its side with the highest score. */
function* generateOutlines(sidesByCorner: Map<Corner, Side[]>): Generator<Outline> {
  const listNextSides = ({ endCorner }: Side): Side[] => sidesByCorner.get(endCorner) ?? [];
  for (const [startCorner, firstSides] of sidesByCorner) {
    for (const first of firstSides.filter(({ score }) => score > 0)) {
      for (const second of listNextSides(first).filter(({ score }) => score <= first.score)) {
        for (const third of listNextSides(second)) {
          if (third.score > first.score || !canBeOpposite(first, third)) continue;
          const fourth = listNextSides(third).find(({ endCorner }) => endCorner === startCorner);
          if (fourth && canBeOpposite(second, fourth)) yield [first, second, third, fourth];
        }
      }
    }
  }
}

/** Returns the quadrilateral of `lines` that looks most like a page. */
export function findOutline(lines: readonly LineProfile[], size: Size): Outline | null {
  const minArea = MIN_AREA_FRACTION * size.width * size.height;
  let best: { outline: Outline | null; score: number } = { outline: null, score: 0 };
  for (const outline of generateOutlines(linkSides(lines, size))) {
    const [a, b, c, d] = outline;
    const score = a.score + b.score + c.score + d.score;
    if (score <= best.score) continue;
    const quad: Quad = [a.endCorner.point, b.endCorner.point, c.endCorner.point, d.endCorner.point];
    if (getQuadArea(quad) >= minArea) best = { outline, score };
  }
  return best.outline;
}
