import fc from 'fast-check';

import { createPageLayout } from '../../src/features/viewer/pageLayout';
import { clampViewport, MAX_ZOOM, MIN_ZOOM } from '../../src/features/viewer/viewport';

export function createNumberArbitrary(min: number, max: number) {
  return fc.integer({ min: 0, max: 1e6 }).map((step) => min + (step / 1e6) * (max - min));
}

export function createSizeArbitrary(min: number, max: number) {
  const length = createNumberArbitrary(min, max);
  return fc.record({ width: length, height: length });
}

export const fractionArbitrary = createNumberArbitrary(0, 1);
const viewSizeArbitrary = createSizeArbitrary(200, 1400);
/** Ordinary paper sizes, and the whole range that ISO 32000 allows. */
export const pageSizeArbitrary = fc.oneof(
  createSizeArbitrary(200, 1200),
  createSizeArbitrary(3, 14_400),
);

/** A document of mixed page sizes at any zoom and scroll position. */
export const viewArbitrary = fc
  .record({
    pages: fc.array(pageSizeArbitrary, { minLength: 1, maxLength: 30 }),
    size: viewSizeArbitrary,
    zoom: createNumberArbitrary(MIN_ZOOM, MAX_ZOOM),
    fractionX: fractionArbitrary,
    fractionY: fractionArbitrary,
  })
  .map(({ pages, size, zoom, fractionX, fractionY }) => {
    const layout = createPageLayout(pages, size.width);
    const offsetX = fractionX * layout.width * zoom;
    const offsetY = fractionY * layout.height * zoom;
    return { pages, layout, viewport: clampViewport(layout, { ...size, zoom, offsetX, offsetY }) };
  });
