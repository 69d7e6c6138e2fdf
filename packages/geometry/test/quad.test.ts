import fc from 'fast-check';
import { expect, test } from 'vitest';

import {
  getHomography,
  getImageQuad,
  getRectifiedSize,
  isConvexQuad,
  moveQuadCorner,
} from '../src';

const image = { width: 3000, height: 4000 };
const coordinate = fc.integer({ min: -1000, max: 5000 });
const editedQuad = fc
  .array(fc.tuple(fc.nat(3), fc.tuple(coordinate, coordinate)))
  .map((moves) =>
    moves.reduce(
      (quad, [index, point]) => moveQuadCorner(quad, index, point, image),
      getImageQuad(image),
    ),
  );

/** Returns the corners of an A4 sheet as a pinhole camera sees it. */
function projectSheet(pitchDegrees, yawDegrees, focalLength) {
  const [pitch, yaw] = [pitchDegrees, yawDegrees].map((degrees) => (degrees * Math.PI) / 180);
  return getImageQuad({ width: 210, height: 297 }).map(([left, top]) => {
    const [x, y, z] = [left - 105, (top - 148) * Math.cos(pitch), (top - 148) * Math.sin(pitch)];
    const scale = focalLength / (focalLength / 8 + x * Math.sin(yaw) + z * Math.cos(yaw));
    return [1500 + (x * Math.cos(yaw) - z * Math.sin(yaw)) * scale, 2000 + y * scale];
  });
}

test('any sequence of corner moves leaves a convex quad inside the image', () => {
  const isInside = ([x, y]) => x >= 0 && x <= image.width && y >= 0 && y <= image.height;

  fc.assert(
    fc.property(editedQuad, (quad) => {
      expect(isConvexQuad(quad) && quad.every(isInside)).toBe(true);
    }),
    { seed: 1 },
  );
});

test('a corner cannot cross the opposite diagonal', () => {
  const quad = getImageQuad(image);

  expect(moveQuadCorner(quad, 0, [2000, 3000], image)).toBe(quad);
});

test('the homography maps the unit square onto the corners', () => {
  fc.assert(
    fc.property(editedQuad, (quad) => {
      const { uAxis, vAxis, origin } = getHomography(quad);

      const corners = getImageQuad({ width: 1, height: 1 }).map(([u, v]) => {
        const [x, y, w] = origin.map((value, axis) => value + u * uAxis[axis] + v * vAxis[axis]);
        return [x / w, y / w];
      });

      expect(corners.flat()).toEqual(quad.flat().map((value) => expect.closeTo(value)));
    }),
    { seed: 1 },
  );
});

test('a tilted A4 sheet gets its aspect ratio back within 5%', () => {
  const focalLength = fc.integer({ min: 2800, max: 3500 });

  fc.assert(
    fc.property(
      fc.integer({ min: -40, max: 40 }),
      fc.integer({ min: -25, max: 25 }),
      focalLength,
      (...camera) => {
        const { width, height } = getRectifiedSize(projectSheet(...camera), image);

        expect(Math.abs(width / height / (210 / 297) - 1)).toBeLessThan(0.05);
      },
    ),
    { seed: 1 },
  );
});

test('a rectangular crop keeps its size', () => {
  const size = { width: 900, height: 300 };

  expect(getRectifiedSize(getImageQuad(size), image)).toEqual(size);
});
