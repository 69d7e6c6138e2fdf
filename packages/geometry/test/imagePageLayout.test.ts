import fc from 'fast-check';
import { expect, test } from 'vitest';

import { layOutImagePage } from '../src/imagePageLayout';

const pixelCount = fc.integer({ min: 1, max: 30_000 });
const imageSizes = fc.record({ width: pixelCount, height: pixelCount });
const paperOptions = fc.record({
  pageSize: fc.constantFrom('A4', 'Letter'),
  marginPoints: fc.constantFrom(0, 18, 36),
});

function checkPaperLayouts(checkLayout) {
  const property = fc.property(imageSizes, paperOptions, (size, options) => {
    checkLayout(layOutImagePage(size, options), size, options);
  });
  fc.assert(property, { seed: 1 });
}

test.each([
  ['A4', 595, 842],
  ['Letter', 612, 792],
])('a landscape image on %s has a page of %i by %i points', (pageSize, width, height) => {
  const layout = layOutImagePage({ width: 400, height: 300 }, { pageSize, marginPoints: 18 });

  expect(layout).toMatchObject({ width, height });
});

test('Fit uses pixels as points and has no margin', () => {
  const size = { width: 400, height: 300 };

  const layout = layOutImagePage(size, { pageSize: 'Fit', marginPoints: 36 });

  expect(layout).toEqual({ ...size, imageRect: { x: 0, y: 0, ...size } });
});

test('an image keeps its aspect ratio', () => {
  checkPaperLayouts(({ imageRect }, size) => {
    expect(imageRect.width / imageRect.height).toBeCloseTo(size.width / size.height);
  });
});

test('an image is centered', () => {
  checkPaperLayouts(({ width, height, imageRect }) => {
    expect(2 * imageRect.x + imageRect.width).toBeCloseTo(width);
    expect(2 * imageRect.y + imageRect.height).toBeCloseTo(height);
  });
});

test('an image is as large as the margin allows', () => {
  checkPaperLayouts(({ imageRect }, _size, { marginPoints }) => {
    expect(Math.min(imageRect.x, imageRect.y)).toBeCloseTo(marginPoints);
  });
});
