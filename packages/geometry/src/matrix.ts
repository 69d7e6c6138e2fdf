import type { Point, Rect } from '@paperdesk/contracts';

/** An affine transform `[a, b, c, d, e, f]`, as in ISO 32000-2, 8.3.4. */
export type Matrix = readonly [number, number, number, number, number, number];

export function transformPoint([x, y]: Point, [a, b, c, d, e, f]: Matrix): Point {
  'worklet';
  return [a * x + c * y + e, b * x + d * y + f];
}

/** Returns the smallest rectangle that contains `points`, which must not be empty. */
export function getBoundingRect(points: readonly Point[]): Rect {
  'worklet';
  let minX = Infinity;
  let minY = Infinity;
  let maxX = -Infinity;
  let maxY = -Infinity;
  for (const [x, y] of points) {
    minX = Math.min(minX, x);
    minY = Math.min(minY, y);
    maxX = Math.max(maxX, x);
    maxY = Math.max(maxY, y);
  }
  return { x: minX, y: minY, width: maxX - minX, height: maxY - minY };
}

/** Returns the bounding box of the transformed rectangle. */
export function transformRect({ x, y, width, height }: Rect, matrix: Matrix): Rect {
  'worklet';
  return getBoundingRect([
    transformPoint([x, y], matrix),
    transformPoint([x + width, y], matrix),
    transformPoint([x + width, y + height], matrix),
    transformPoint([x, y + height], matrix),
  ]);
}

/** Returns the transform that applies `first` and then `second`. */
export function multiplyMatrices(first: Matrix, second: Matrix): Matrix {
  'worklet';
  const [a1, b1, c1, d1, e1, f1] = first;
  const [a2, b2, c2, d2, e2, f2] = second;
  return [
    a1 * a2 + b1 * c2,
    a1 * b2 + b1 * d2,
    c1 * a2 + d1 * c2,
    c1 * b2 + d1 * d2,
    e1 * a2 + f1 * c2 + e2,
    e1 * b2 + f1 * d2 + f2,
  ];
}

export function invertMatrix([a, b, c, d, e, f]: Matrix): Matrix {
  'worklet';
  const determinant = a * d - b * c;
  return [
    d / determinant,
    -b / determinant,
    -c / determinant,
    a / determinant,
    (c * f - d * e) / determinant,
    (b * e - a * f) / determinant,
  ];
}
