import fc from 'fast-check';
import { expect, test } from 'vitest';

import {
  centerPlacement,
  createInitialRect,
  resizePlacement,
} from '../../src/features/sign/placementGeometry';
import { createNumberArbitrary, pageSizeArbitrary } from '../viewer/arbitraries';
import { expectInside } from './expectInside';

fc.configureGlobal({ seed: 1 });

const A4 = { width: 595, height: 842 };

const coordinateArbitrary = createNumberArbitrary(-2000, 16_000);
const inkSizeArbitrary = fc.record({
  width: createNumberArbitrary(16, 800),
  height: fc.oneof(fc.constant(0), createNumberArbitrary(0, 340)),
});

/** A signature after any sequence of moves (points) and resizes (widths). */
const placementArbitrary = fc
  .tuple(
    inkSizeArbitrary,
    pageSizeArbitrary,
    fc.array(fc.oneof(fc.tuple(coordinateArbitrary, coordinateArbitrary), coordinateArbitrary)),
  )
  .map(([inkSize, page, edits]) => ({
    inkSize,
    page,
    rect: edits.reduce(
      (rect, edit) =>
        (Array.isArray(edit) ? centerPlacement : resizePlacement)(rect, edit, page, 40),
      createInitialRect(inkSize, { x: 0, y: 0, ...page }, page),
    ),
  }));

test('a signature stays inside the page', () => {
  fc.assert(fc.property(placementArbitrary, ({ rect, page }) => expectInside(rect, page)));
});

test('a signature keeps its aspect ratio', () => {
  fc.assert(
    fc.property(placementArbitrary, ({ rect, inkSize }) => {
      expect(rect.height / rect.width).toBeCloseTo(inkSize.height / inkSize.width, 6);
    }),
  );
});

test.each([
  { width: -10, expected: 40 },
  { width: 300, expected: 300 },
  { width: 900, expected: 595 },
])('resizing to $width points gives $expected', ({ width, expected }) => {
  const rect = { x: 400, y: 400, width: 150, height: 50 };

  expect(resizePlacement(rect, width, A4, 40).width).toBe(expected);
});

test('a new signature is inside the visible part of a zoomed page', () => {
  const visibleRect = { x: 400, y: 600, width: 150, height: 240 };

  expectInside(createInitialRect({ width: 300, height: 120 }, visibleRect, A4), visibleRect);
});
