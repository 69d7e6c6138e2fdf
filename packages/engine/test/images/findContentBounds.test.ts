import { getBoundingRect } from '@paperdesk/geometry';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { findContentBounds } from '../../src/images/findContentBounds';

const SIZE = { width: 12, height: 9 };

/** Each of `points` differs from white by the least possible amount. */
function createBitmap(points) {
  const pixels = new Uint8ClampedArray(4 * SIZE.width * SIZE.height).fill(255);
  for (const [x, y] of points) pixels[4 * (y * SIZE.width + x)] = 254;
  return { ...SIZE, pixels };
}

test('the bounds are the smallest rectangle that has every pixel that is not white', () => {
  const point = fc.tuple(fc.nat(SIZE.width - 1), fc.nat(SIZE.height - 1));
  fc.assert(
    fc.property(fc.array(point, { minLength: 1 }), (points) => {
      const corners = [...points, ...points.map(([x, y]) => [x + 1, y + 1])];

      expect(findContentBounds(createBitmap(points))).toEqual(getBoundingRect(corners));
    }),
    { seed: 1 },
  );
});

test('the bounds of a blank page are one pixel', () => {
  expect(findContentBounds(createBitmap([]))).toEqual({ x: 0, y: 0, width: 1, height: 1 });
});
