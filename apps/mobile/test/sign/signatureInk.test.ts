import { getBoundingRect } from '@paperdesk/geometry';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { findInkProblem, fitStrokes } from '../../src/features/sign/signatureInk';
import { createNumberArbitrary, createSizeArbitrary } from '../viewer/arbitraries';
import { expectInside } from './expectInside';

fc.configureGlobal({ seed: 1 });

test.each([
  { strokeXs: [], expected: 'empty' },
  { strokeXs: [[10, 200]], expected: 'too_few_strokes' },
  { strokeXs: [[10], [10]], expected: 'too_small' },
  { strokeXs: [[10, 200], [50]], expected: null },
])('findInkProblem returns $expected for $strokeXs', ({ strokeXs, expected }) => {
  expect(findInkProblem(strokeXs.map((xs) => xs.map((x) => [x, 50])))).toBe(expected);
});

test('ink fits a resized pad without distortion', () => {
  const coordinate = createNumberArbitrary(0, 800);
  const strokeArbitrary = fc.array(fc.tuple(coordinate, coordinate), { minLength: 1 });
  fc.assert(
    fc.property(strokeArbitrary, createSizeArbitrary(100, 800), (stroke, padSize) => {
      const original = getBoundingRect(stroke);

      const fitted = getBoundingRect(fitStrokes([stroke], padSize).flat());

      expectInside(fitted, padSize);
      expect(fitted.width * original.height).toBeCloseTo(fitted.height * original.width, 4);
    }),
  );
});
