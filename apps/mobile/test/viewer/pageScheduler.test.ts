import { AppError } from '@paperdesk/contracts';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';

import { createPageImageCache, MAX_CACHE_BYTES } from '../../src/features/viewer/pageImageCache';
import { createPageImageLoader } from '../../src/features/viewer/pageImageLoader';
import { createPageLayout } from '../../src/features/viewer/pageLayout';
import { createPageScheduler } from '../../src/features/viewer/pageScheduler';
import { createPagePosition, restoreViewport } from '../../src/features/viewer/viewPosition';

const SIZE = { width: 390, height: 700 };
const PATH = 'document.pdf';
const RENDER_DURATION_MS = 20;
const IMAGE_BASE64 = 'A'.repeat(400_000);
const layout = createPageLayout(Array(1000).fill({ width: 595, height: 842 }), SIZE.width);

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

function createView(cache = createPageImageCache(), placeholderImages = []) {
  const renders = [];
  const failingPageIndexes = new Set();
  const engine = {
    async call(_method, params, options) {
      renders.push({ ...params, ...options });
      await new Promise((resolve) => setTimeout(resolve, RENDER_DURATION_MS));
      if (failingPageIndexes.has(params.pageIndex)) throw new AppError('corrupt_file', 'injected');
      return { imageBase64: IMAGE_BASE64, width: 1, height: 1 };
    },
  };
  const scheduler = createPageScheduler({
    loadImage: createPageImageLoader(engine, cache, { path: PATH }),
    pixelRatio: 3,
    initialPageIndex: 0,
    placeholderImages,
    onError: () => undefined,
  });
  return {
    cache,
    scheduler,
    renders,
    failingPageIndexes,
    releaseFile: cache.retainFile(PATH),
    getPage: (index) => scheduler.getMountedPages().find(({ pageIndex }) => pageIndex === index),
    async showPage(pageIndex, { durationMs = 1000, ...position } = {}) {
      const viewport = restoreViewport(layout, SIZE, {
        ...createPagePosition(pageIndex),
        ...position,
      });
      scheduler.setViewport(layout, viewport);
      await vi.advanceTimersByTimeAsync(durationMs);
    },
  };
}

test('scrolling through 1,000 pages keeps mounted pages and cached images bounded', async () => {
  const view = createView();

  for (let pageIndex = 0; pageIndex < 1000; pageIndex++) {
    await view.showPage(pageIndex);

    expect(view.getPage(pageIndex).baseImage).toBeDefined();
    expect(view.scheduler.getMountedPages().length).toBeLessThanOrEqual(6);
    expect(view.cache.getSizeBytes()).toBeLessThanOrEqual(MAX_CACHE_BYTES);
  }
  expect(view.renders).toHaveLength(1000);
});

test.each([
  { direction: 'forward', startIndex: 0, expected: [50, 51, 52, 53, 49] },
  { direction: 'backward', startIndex: 99, expected: [50, 51, 49, 48, 52] },
])('renders visible pages first, then prefetches $direction', async ({ startIndex, expected }) => {
  const view = createView();
  await view.showPage(startIndex);
  view.renders.length = 0;

  await view.showPage(50, { fractionY: 0.2 });

  expect(view.renders.map(({ pageIndex }) => pageIndex)).toEqual(expected);
});

test('cancels the requests of pages that were scrolled past', async () => {
  const view = createView();
  await view.showPage(0, { durationMs: 1 });

  await view.showPage(500);

  const cancelled = view.renders.filter(({ signal }) => signal.aborted);
  expect(cancelled.map(({ pageIndex }) => pageIndex)).toEqual([0, 1]);
});

test('renders one detail image, after the zoom has ended', async () => {
  const view = createView();
  for (const zoom of [2, 2.5, 3]) await view.showPage(0, { zoom, durationMs: 16 });

  await view.showPage(0, { zoom: 4 });

  expect(view.renders.filter(({ region }) => region)).toHaveLength(1);
  expect(view.getPage(0).detailImage.request.scale).toBeCloseTo((374 / 595) * 4 * 3);
});

test('keeps the detail image during a pan', async () => {
  const view = createView();
  await view.showPage(0, { zoom: 4 });
  const { detailImage } = view.getPage(0);

  await view.showPage(0, { zoom: 4, fractionY: 0.1, durationMs: 16 });

  expect(view.getPage(0).detailImage).toBe(detailImage);
});

test('drops the detail image after zooming out', async () => {
  const view = createView();
  await view.showPage(0, { zoom: 4 });

  await view.showPage(0);

  expect(view.getPage(0).detailImage).toBeUndefined();
});

test('a failed page is not requested again and does not block its neighbors', async () => {
  const view = createView();
  view.failingPageIndexes.add(0);

  await view.showPage(0);
  await view.showPage(0, { fractionY: 0.1 });

  expect(view.getPage(0).hasFailed).toBe(true);
  expect(view.renders.map(({ pageIndex }) => pageIndex)).toEqual([0, 1, 2, 3]);
});

test('a second view of the file takes its images from the cache', async () => {
  const first = createView();
  await first.showPage(0);
  const second = createView(first.cache);

  await second.showPage(0);

  expect(second.getPage(0).baseImage).toBe(first.getPage(0).baseImage);
});

test('the cache keeps the images of a file until its last view is closed', async () => {
  const first = createView();
  const second = createView(first.cache);
  await first.showPage(0);

  first.releaseFile();
  expect(first.cache.getSizeBytes()).toBeGreaterThan(0);
  second.releaseFile();
  expect(first.cache.getSizeBytes()).toBe(0);
});

test('an image that arrives after the last view is closed is not cached', async () => {
  const view = createView();
  await view.showPage(0, { durationMs: 1 });

  view.releaseFile();
  await vi.runAllTimersAsync();

  expect(view.cache.getSizeBytes()).toBe(0);
});

test.each([
  { durationMs: 0, hasPlaceholder: true },
  { durationMs: 1000, hasPlaceholder: false },
])('after $durationMs ms, a page has its placeholder: $hasPlaceholder', async (row) => {
  const view = createView(createPageImageCache(), [{ request: { pageIndex: 4 } }]);

  await view.showPage(4, { durationMs: row.durationMs });

  expect(view.getPage(4).placeholderImage !== undefined).toBe(row.hasPlaceholder);
});
