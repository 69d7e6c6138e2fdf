/** Selects the pages to mount and the images to render for a viewport. */
import type { Rect } from '@paperdesk/contracts';
import { clipRect, inflateRect } from '@paperdesk/geometry';

import { findNearestFrame, type PageFrame, type PageLayout } from './pageLayout';
import { getVisibleRect, type Viewport } from './viewport';

const LEADING_PAGE_COUNT = 2;
const TRAILING_PAGE_COUNT = 1;
const MAX_BASE_IMAGE_PIXELS = 4_000_000;
/** The largest texture that every supported GPU can draw. */
const MAX_BASE_IMAGE_LENGTH = 4_096;
/** A base image that is enlarged by less than this factor still looks sharp. */
const MAX_BASE_IMAGE_UPSCALE = 1.1;
/** Rendered around the viewport, in dp, so that a short pan exposes no blurred edge. */
const DETAIL_MARGIN = 48;
/** Absorbs rounding errors, in dp. */
const EDGE_TOLERANCE = 0.01;

export type ScrollDirection = 'forward' | 'backward';

interface PageWindow {
  visibleFrames: PageFrame[];
  /** In the order in which they are likely to be needed. */
  prefetchFrames: PageFrame[];
}

export interface ImageRequest {
  pageIndex: number;
  /** Pixels per point. */
  scale: number;
  /** In display points. A base image has no region and covers the page. */
  region?: Rect;
}

export function getPageWindow(
  layout: PageLayout,
  { zoom, offsetY, height }: Viewport,
  direction: ScrollDirection,
): PageWindow {
  const { frames } = layout;
  const startIndex = findNearestFrame(layout, offsetY / zoom).pageIndex;
  const endIndex = findNearestFrame(layout, (offsetY + height) / zoom).pageIndex + 1;
  const above = frames.slice(Math.max(0, startIndex - LEADING_PAGE_COUNT), startIndex).reverse();
  const below = frames.slice(endIndex, endIndex + LEADING_PAGE_COUNT);
  const [leading, trailing] = direction === 'forward' ? [below, above] : [above, below];
  return {
    visibleFrames: frames.slice(startIndex, endIndex),
    prefetchFrames: [...leading, ...trailing.slice(0, TRAILING_PAGE_COUNT)],
  };
}

/**
 * Returns the first page that is entirely visible (the last one at the end of the document), or
 * else the page that covers most of the viewport.
 */
export function getCurrentPageIndex(layout: PageLayout, viewport: Viewport): number {
  function getVisibleHeight(frame: PageFrame): number {
    return getVisibleRect(frame, viewport).height * frame.scale;
  }
  const { visibleFrames } = getPageWindow(layout, viewport, 'forward');
  const remainingHeight = layout.height * viewport.zoom - viewport.offsetY - viewport.height;
  if (viewport.offsetY > 0 && remainingHeight < EDGE_TOLERANCE) visibleFrames.reverse();
  const currentFrame =
    visibleFrames.find((frame) => getVisibleHeight(frame) > frame.height - EDGE_TOLERANCE) ??
    visibleFrames.reduce((best, frame) =>
      getVisibleHeight(frame) > getVisibleHeight(best) ? frame : best,
    );
  return currentFrame.pageIndex;
}

/** The whole page at the resolution of zoom 1. */
export function getBaseRequest(frame: PageFrame, pixelRatio: number): ImageRequest {
  const { width, height } = frame.pageSize;
  const scale = Math.min(
    frame.scale * pixelRatio,
    Math.sqrt(MAX_BASE_IMAGE_PIXELS / (width * height)),
    MAX_BASE_IMAGE_LENGTH / Math.max(width, height),
  );
  return { pageIndex: frame.pageIndex, scale };
}

function alignToPixels(rect: Rect, scale: number): Rect {
  const left = Math.floor(rect.x * scale);
  const top = Math.floor(rect.y * scale);
  return {
    x: left / scale,
    y: top / scale,
    width: (Math.ceil((rect.x + rect.width) * scale) - left) / scale,
    height: (Math.ceil((rect.y + rect.height) * scale) - top) / scale,
  };
}

/** The visible region at the screen's resolution, or null if the base image is sufficient. */
export function getDetailRequest(
  frame: PageFrame,
  viewport: Viewport,
  pixelRatio: number,
): ImageRequest | null {
  const dpPerPoint = frame.scale * viewport.zoom;
  const scale = dpPerPoint * pixelRatio;
  if (scale <= getBaseRequest(frame, pixelRatio).scale * MAX_BASE_IMAGE_UPSCALE) return null;

  const visibleRect = getVisibleRect(frame, viewport);
  if (visibleRect.width === 0 || visibleRect.height === 0) return null;
  const paddedRect = inflateRect(visibleRect, DETAIL_MARGIN / dpPerPoint);
  const region = clipRect(alignToPixels(paddedRect, scale), frame.pageSize);
  return { pageIndex: frame.pageIndex, scale, region };
}
