/** Quadrilaterals in image coordinates: y downward, corners clockwise from the top left. */
import type { Point, Quad } from '@paperdesk/contracts';

import { clampValue, type Size } from './rect';

type Vector3 = readonly [x: number, y: number, w: number];

/** Maps `(u, v)` to the homogeneous point `u * uAxis + v * vAxis + origin`. */
interface Homography {
  uAxis: Vector3;
  vAxis: Vector3;
  origin: Vector3;
}

/** In image diagonals. A phone's main camera is about 27 mm on the 43 mm diagonal of film. */
const FOCAL_LENGTHS = { min: 0.4, typical: 0.63, max: 1.8 };
/** The weight of the typical focal length against the one that the corners imply. */
const FOCAL_LENGTH_REGULARIZATION = 0.002;
/** The least distance from a corner to another side, as a fraction of the shorter image side. */
const MIN_CORNER_CLEARANCE = 0.02;

export function mapQuad(quad: Quad, mapCorner: (corner: Point, index: number) => Point): Quad {
  'worklet';
  return [
    mapCorner(quad[0], 0),
    mapCorner(quad[1], 1),
    mapCorner(quad[2], 2),
    mapCorner(quad[3], 3),
  ];
}

export function getImageQuad({ width, height }: Size): Quad {
  return [
    [0, 0],
    [width, 0],
    [width, height],
    [0, height],
  ];
}

/** Returns the distance of `point` to the right of the line from `start` to `end`. */
function getSignedDistance(start: Point, end: Point, point: Point): number {
  'worklet';
  const dx = end[0] - start[0];
  const dy = end[1] - start[1];
  return (dx * (point[1] - start[1]) - dy * (point[0] - start[0])) / Math.hypot(dx, dy);
}

/** True if the quad is convex and clockwise, with each corner over `clearance` from other sides. */
export function isConvexQuad([a, b, c, d]: Quad, clearance = 0): boolean {
  'worklet';
  const rotations: Quad[] = [
    [a, b, c, d],
    [b, c, d, a],
    [c, d, a, b],
    [d, a, b, c],
  ];
  return rotations.every(
    ([start, end, third, fourth]) =>
      getSignedDistance(start, end, third) > clearance &&
      getSignedDistance(start, end, fourth) > clearance,
  );
}

export function isInsideQuad(point: Point, [a, b, c, d]: Quad): boolean {
  return (
    getSignedDistance(a, b, point) >= 0 &&
    getSignedDistance(b, c, point) >= 0 &&
    getSignedDistance(c, d, point) >= 0 &&
    getSignedDistance(d, a, point) >= 0
  );
}

export function getQuadArea([a, b, c, d]: Quad): number {
  return ((c[0] - a[0]) * (d[1] - b[1]) - (c[1] - a[1]) * (d[0] - b[0])) / 2;
}

/** Moves one corner within the image. Returns `quad` itself if the result would not be convex. */
export function moveQuadCorner(quad: Quad, cornerIndex: number, [x, y]: Point, image: Size): Quad {
  'worklet';
  const position: Point = [clampValue(x, 0, image.width), clampValue(y, 0, image.height)];
  const movedQuad = mapQuad(quad, (corner, index) => (index === cornerIndex ? position : corner));
  const clearance = MIN_CORNER_CLEARANCE * Math.min(image.width, image.height);
  return isConvexQuad(movedQuad, clearance) ? movedQuad : quad;
}

/** Returns the projection of the unit square onto a convex `quad` (Heckbert 1989, 2.2.3). */
export function getHomography([[x0, y0], [x1, y1], [x2, y2], [x3, y3]]: Quad): Homography {
  const [sumX, sumY] = [x0 - x1 + x2 - x3, y0 - y1 + y2 - y3];
  const determinant = (x1 - x2) * (y3 - y2) - (x3 - x2) * (y1 - y2);
  const g = (sumX * (y3 - y2) - (x3 - x2) * sumY) / determinant;
  const h = ((x1 - x2) * sumY - sumX * (y1 - y2)) / determinant;
  return {
    uAxis: [x1 - x0 + g * x1, y1 - y0 + g * y1, g],
    vAxis: [x3 - x0 + h * x3, y3 - y0 + h * y3, h],
    origin: [x0, y0, 1],
  };
}

/**
 * Returns width divided by height of the rectangle that was photographed as `quad` (Zhang and He,
 * "Whiteboard scanning and image enhancement", 2007). Its sides are perpendicular, which gives the
 * focal length unless two of them are parallel in the image.
 */
function estimateAspectRatio(quad: Quad, { width, height }: Size): number {
  const diagonal = Math.hypot(width, height);
  const { uAxis, vAxis } = getHomography(
    mapQuad(quad, ([x, y]) => [(x - width / 2) / diagonal, (y - height / 2) / diagonal]),
  );
  const [[ux, uy, uw], [vx, vy, vw]] = [uAxis, vAxis];
  const norm = Math.hypot(ux, uy) * Math.hypot(vx, vy);
  const [planarProduct, depthProduct] = [(ux * vx + uy * vy) / norm, (uw * vw) / norm];
  const { min, typical, max } = FOCAL_LENGTHS;
  const squaredLength =
    (FOCAL_LENGTH_REGULARIZATION * typical ** 2 - planarProduct * depthProduct) /
    (FOCAL_LENGTH_REGULARIZATION + depthProduct ** 2);
  const focalLength = Math.sqrt(clampValue(squaredLength, min ** 2, max ** 2));
  return Math.hypot(ux, uy, focalLength * uw) / Math.hypot(vx, vy, focalLength * vw);
}

/** Returns the size, in pixels, of the page in `quad` after perspective correction. */
export function getRectifiedSize(quad: Quad, image: Size): Size {
  const aspectRatio = estimateAspectRatio(quad, image);
  const height = Math.sqrt(getQuadArea(quad) / aspectRatio);
  return {
    width: Math.max(1, Math.round(height * aspectRatio)),
    height: Math.max(1, Math.round(height)),
  };
}
