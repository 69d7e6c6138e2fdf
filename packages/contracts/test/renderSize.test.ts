import fc from 'fast-check';
import { expect, test } from 'vitest';

import { getRenderSize, MAX_CANVAS_PIXELS } from '../src';

const sideArbitrary = fc.integer({ min: 1, max: 2_000_000 }).map((value) => value / 100);
const sizeArbitrary = fc.record({ width: sideArbitrary, height: sideArbitrary });

test('a render has at least one pixel and fits the canvas', () => {
  fc.assert(
    fc.property(sizeArbitrary, sideArbitrary, (size, scale) => {
      const { width, height } = getRenderSize(size, scale);
      expect(width * height).toBeGreaterThan(0);
      expect(width * height).toBeLessThanOrEqual(MAX_CANVAS_PIXELS);
    }),
    { seed: 1 },
  );
});

test('a scale computed from a pixel width gives exactly that width', () => {
  fc.assert(
    fc.property(sideArbitrary, fc.integer({ min: 1, max: 4000 }), (side, pixelWidth) => {
      expect(getRenderSize({ width: side, height: side }, pixelWidth / side).width).toBe(
        pixelWidth,
      );
    }),
    { seed: 1 },
  );
});
