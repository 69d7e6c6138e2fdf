import type { Point } from '@paperdesk/contracts';

/** The drawing commands that a smoothed stroke needs. A Skia path builder satisfies it. */
export interface PathBuilder {
  moveTo(x: number, y: number): unknown;
  lineTo(x: number, y: number): unknown;
  quadTo(controlX: number, controlY: number, x: number, y: number): unknown;
}

/**
 * Extends a smoothed stroke by one touch sample, in constant time: a quadratic curve that has
 * `previousPoint` as its control point and ends midway to `point`.
 */
export function extendStroke(builder: PathBuilder, previousPoint: Point, point: Point): void {
  'worklet';
  const [previousX, previousY] = previousPoint;
  builder.quadTo(previousX, previousY, (previousX + point[0]) / 2, (previousY + point[1]) / 2);
}

/** Adds the smoothed stroke through `points`. With round caps, a single point draws a dot. */
export function traceStroke(builder: PathBuilder, points: readonly Point[]): void {
  'worklet';
  let previousPoint = points[0];
  if (previousPoint === undefined) return;

  builder.moveTo(previousPoint[0], previousPoint[1]);
  for (const point of points.slice(1)) {
    extendStroke(builder, previousPoint, point);
    previousPoint = point;
  }
  builder.lineTo(previousPoint[0], previousPoint[1]);
}

/** Returns SVG path data for the smoothed `strokes`, rounded to 0.01 units. */
export function convertStrokesToSvgPath(strokes: readonly (readonly Point[])[]): string {
  const commands: string[] = [];
  function addCommand(letter: string, coordinates: number[]): void {
    commands.push(letter + coordinates.map((value) => Math.round(value * 100) / 100).join(' '));
  }
  const builder: PathBuilder = {
    moveTo: (...coordinates) => addCommand('M', coordinates),
    lineTo: (...coordinates) => addCommand('L', coordinates),
    quadTo: (...coordinates) => addCommand('Q', coordinates),
  };
  for (const stroke of strokes) traceStroke(builder, stroke);
  return commands.join(' ');
}
