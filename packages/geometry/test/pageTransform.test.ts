import fc from 'fast-check';
import { expect, test } from 'vitest';

import {
  getDisplayToPdfMatrix,
  getPdfToDisplayMatrix,
  getRotatedSize,
  multiplyMatrices,
  transformPoint,
  transformRect,
} from '../src';

fc.configureGlobal({ seed: 1 });

const coordinateArbitrary = fc.integer({ min: -5000, max: 5000 });
const lengthArbitrary = fc.integer({ min: 3, max: 14_400 });
const pageArbitrary = fc.record({
  cropBox: fc.record({
    x: coordinateArbitrary,
    y: coordinateArbitrary,
    width: lengthArbitrary,
    height: lengthArbitrary,
  }),
  rotationDegrees: fc.constantFrom(-90, 0, 90, 180, 270, 450),
});

test.each([
  { rotationDegrees: 0, expected: [11, 218] },
  { rotationDegrees: 90, expected: [12, 21] },
  { rotationDegrees: 180, expected: [109, 22] },
  { rotationDegrees: 270, expected: [108, 219] },
])('display point (1, 2) at $rotationDegrees degrees', ({ rotationDegrees, expected }) => {
  const cropBox = { x: 10, y: 20, width: 100, height: 200 };

  const matrix = getDisplayToPdfMatrix({ cropBox, rotationDegrees });

  expect(transformPoint([1, 2], matrix)).toEqual(expected);
});

test('the crop box converts to the whole displayed page', () => {
  fc.assert(
    fc.property(pageArbitrary, (page) => {
      expect(transformRect(page.cropBox, getPdfToDisplayMatrix(page))).toEqual({
        x: expect.closeTo(0),
        y: expect.closeTo(0),
        ...getRotatedSize(page.cropBox, page.rotationDegrees),
      });
    }),
  );
});

test('the two page transforms are inverses', () => {
  fc.assert(
    fc.property(pageArbitrary, (page) => {
      const product = multiplyMatrices(getDisplayToPdfMatrix(page), getPdfToDisplayMatrix(page));

      expect(product).toEqual([1, 0, 0, 1, 0, 0].map((value) => expect.closeTo(value)));
    }),
  );
});
