import { MAX_CANVAS_PIXELS, MAX_PAGE_COUNT } from '@paperdesk/contracts';
import { transformPoint, transformRect } from '@paperdesk/geometry';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { createPageLayout, PAGE_GAP } from '../../src/features/viewer/pageLayout';
import {
  getBaseRequest,
  getCurrentPageIndex,
  getDetailRequest,
  getPageWindow,
} from '../../src/features/viewer/pageWindow';
import {
  centerRect,
  getFrameMatrix,
  getPagePoint,
  getVisibleRect,
  MAX_ZOOM,
  revealRect,
  scrollViewport,
  zoomViewport,
} from '../../src/features/viewer/viewport';
import {
  createPagePosition,
  getViewPosition,
  restoreViewport,
} from '../../src/features/viewer/viewPosition';
import { createNumberArbitrary, fractionArbitrary, viewArbitrary } from './arbitraries';

fc.configureGlobal({ seed: 1 });

const A4 = { width: 595, height: 842 };
const SLIDE = { width: 960, height: 540 };
const PORTRAIT = { width: 390, height: 700 };
const LANDSCAPE = { width: 844, height: 280 };

function openPages(pages, position = createPagePosition(0), size = PORTRAIT) {
  const layout = createPageLayout(pages, size.width);
  return { layout, viewport: restoreViewport(layout, size, position) };
}

test('every page fits the view width with its own aspect ratio', () => {
  fc.assert(
    fc.property(viewArbitrary, ({ layout }) => {
      for (const { x, width, height, pageSize } of layout.frames) {
        expect(x).toBeGreaterThan(0);
        expect(x + width).toBeLessThan(layout.width);
        expect(width / height).toBeCloseTo(pageSize.width / pageSize.height);
      }
    }),
  );
});

test('consecutive pages are one gap apart', () => {
  fc.assert(
    fc.property(viewArbitrary, ({ layout: { frames } }) => {
      frames.slice(1).forEach((frame, index) => {
        expect(frame.y - frames[index].y - frames[index].height).toBeCloseTo(PAGE_GAP);
      });
    }),
  );
});

test('a page point converts to the viewport and back to the same page and point', () => {
  fc.assert(
    fc.property(viewArbitrary, fractionArbitrary, ({ layout, viewport }, fraction) => {
      for (const frame of layout.frames) {
        const point = [fraction * frame.pageSize.width, fraction * frame.pageSize.height];
        const viewportPoint = transformPoint(point, getFrameMatrix(frame, viewport));

        expect(getPagePoint(layout, viewport, viewportPoint)).toMatchObject({
          pageIndex: frame.pageIndex,
          point: point.map((value) => expect.closeTo(value, 5)),
        });
      }
    }),
  );
});

test('zooming in keeps the content under the focal point', () => {
  const factorArbitrary = createNumberArbitrary(1, 20);
  fc.assert(
    fc.property(viewArbitrary, factorArbitrary, fractionArbitrary, (view, factor, fraction) => {
      const { layout, viewport } = view;
      fc.pre(viewport.offsetY >= 0);
      const focalPoint = [fraction * viewport.width, fraction * viewport.height];
      const { point } = getPagePoint(layout, viewport, focalPoint, 0);

      const zoomed = zoomViewport(layout, viewport, viewport.zoom * factor, focalPoint);

      expect(getPagePoint(layout, zoomed, focalPoint, 0).point).toEqual(
        point.map((value) => expect.closeTo(value, 5)),
      );
    }),
  );
});

test('the window contains every page that has a visible part', () => {
  fc.assert(
    fc.property(viewArbitrary, ({ layout, viewport }) => {
      const expected = layout.frames.filter((frame) => getVisibleRect(frame, viewport).height > 0);

      const { visibleFrames } = getPageWindow(layout, viewport, 'forward');

      expect(visibleFrames).toEqual(expect.arrayContaining(expected));
      expect(visibleFrames.length).toBeLessThanOrEqual(expected.length + 2);
    }),
  );
});

test('the visible part of a page is rendered at screen resolution within the canvas limit', () => {
  fc.assert(
    fc.property(viewArbitrary, ({ layout, viewport }) => {
      for (const frame of layout.frames) {
        const visible = getVisibleRect(frame, viewport);
        if (visible.width === 0 || visible.height === 0) continue;

        const { scale, region = { x: 0, y: 0, ...frame.pageSize } } =
          getDetailRequest(frame, viewport, 2) ?? getBaseRequest(frame, 2);

        expect(scale).toBeGreaterThan(0.9 * 2 * frame.scale * viewport.zoom);
        expect(region.width * region.height * scale ** 2).toBeLessThan(MAX_CANVAS_PIXELS);
        expect(region.y).toBeLessThan(visible.y + 1e-6);
        expect(region.y + region.height).toBeGreaterThan(visible.y + visible.height - 1e-6);
      }
    }),
  );
});

test('a saved position restores the same viewport', () => {
  fc.assert(
    fc.property(viewArbitrary, ({ layout, viewport }) => {
      const restored = restoreViewport(layout, viewport, getViewPosition(layout, viewport));

      expect(restored.offsetX).toBeCloseTo(viewport.offsetX, 5);
      expect(restored.offsetY).toBeCloseTo(viewport.offsetY, 5);
    }),
  );
});

test('rotation keeps the same line at the top of the view', () => {
  const pages = Array(100).fill(A4);
  const portrait = openPages(pages, { ...createPagePosition(60), fractionY: 0.5 });

  const landscape = openPages(
    pages,
    getViewPosition(portrait.layout, portrait.viewport),
    LANDSCAPE,
  );

  expect(getPagePoint(landscape.layout, landscape.viewport, [0, PAGE_GAP])).toMatchObject({
    pageIndex: 60,
    point: [expect.any(Number), expect.closeTo(421)],
  });
});

test('a scroll of 0.1 dp on page 5,000 at full zoom survives conversion to 32-bit floats', () => {
  const position = { ...createPagePosition(MAX_PAGE_COUNT - 1), zoom: MAX_ZOOM };
  const { layout, viewport } = openPages(Array(MAX_PAGE_COUNT).fill(A4), position);
  const getTranslation = (view) => Math.fround(getFrameMatrix(layout.frames.at(-1), view)[5]);

  const scrolled = scrollViewport(layout, viewport, [0, 0.1]);

  expect(getTranslation(viewport) - getTranslation(scrolled)).toBeCloseTo(0.1, 4);
});

test('revealRect shows a rectangle on a distant page', () => {
  const { layout, viewport } = openPages(Array(50).fill(A4), { ...createPagePosition(0), zoom: 3 });
  const rect = { x: 450, y: 700, width: 100, height: 20 };

  const revealed = revealRect(layout, viewport, { pageIndex: 30, rect });

  const { x, y, width, height } = transformRect(rect, getFrameMatrix(layout.frames[30], revealed));
  expect(Math.min(x, y, PORTRAIT.width - x - width, PORTRAIT.height - y - height)).toBeCloseTo(56);
});

test('revealRect centers a rectangle in a view that is too low for its margins', () => {
  const { layout, viewport } = openPages([A4], createPagePosition(0), { width: 844, height: 60 });
  const rect = { x: 200, y: 400, width: 100, height: 20 };

  const revealed = revealRect(layout, viewport, { pageIndex: 0, rect });

  const { y, height } = transformRect(rect, getFrameMatrix(layout.frames[0], revealed));
  expect(y + height / 2).toBeCloseTo(30);
});

test('centerRect centers a rectangle that was not visible', () => {
  const { layout, viewport } = openPages(Array(50).fill(A4));
  const rect = { x: 450, y: 700, width: 100, height: 20 };

  const centered = centerRect(layout, viewport, { pageIndex: 30, rect });

  const { y, height } = transformRect(rect, getFrameMatrix(layout.frames[30], centered));
  expect(y + height / 2).toBeCloseTo(PORTRAIT.height / 2);
});

test('revealRect does not scroll to a visible rectangle', () => {
  const { layout, viewport } = openPages([A4, A4]);
  const rect = { x: 200, y: 400, width: 100, height: 20 };

  expect(revealRect(layout, viewport, { pageIndex: 0, rect })).toEqual(viewport);
});

test.each([
  { distance: 0, expected: 0 },
  { distance: 100, expected: 1 },
  { distance: Infinity, expected: 9 },
])('the current slide after $distance dp is $expected', ({ distance, expected }) => {
  const { layout, viewport } = openPages(Array(10).fill(SLIDE));

  const scrolled = scrollViewport(layout, viewport, [0, distance]);

  expect(getCurrentPageIndex(layout, scrolled)).toBe(expected);
});
