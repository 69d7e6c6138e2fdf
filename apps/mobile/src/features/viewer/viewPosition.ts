import type { Size } from '@paperdesk/geometry';

import { findNearestFrame, getPageFrame, PAGE_GAP, type PageLayout } from './pageLayout';
import { clampViewport, MIN_ZOOM, type Viewport } from './viewport';

/** The viewport's top left corner relative to a page, so that it applies to any view size. */
export interface ViewPosition {
  pageIndex: number;
  /** Fraction of the layout's width. */
  fractionX: number;
  /** Fraction of the page's height. At 0 the gap above the page is visible. */
  fractionY: number;
  zoom: number;
}

export function createPagePosition(pageIndex: number): ViewPosition {
  return { pageIndex, fractionX: 0, fractionY: 0, zoom: MIN_ZOOM };
}

export function getViewPosition(layout: PageLayout, viewport: Viewport): ViewPosition {
  const { zoom, offsetX, offsetY } = viewport;
  const y = offsetY / zoom + PAGE_GAP;
  const frame = findNearestFrame(layout, y);
  return {
    pageIndex: frame.pageIndex,
    fractionX: offsetX / zoom / layout.width,
    fractionY: (y - frame.y) / frame.height,
    zoom,
  };
}

/** Returns the page whose top `position` refers to, even if it cannot scroll to the view's top. */
export function getTargetPageIndex(layout: PageLayout, position: ViewPosition): number | undefined {
  const { pageIndex, fractionY } = position;
  return fractionY === 0 && pageIndex < layout.frames.length ? pageIndex : undefined;
}

/** A position past the last page, as after a page deletion, refers to the last page. */
export function restoreViewport(layout: PageLayout, size: Size, position: ViewPosition): Viewport {
  const { pageIndex, fractionX, fractionY, zoom } = position;
  const frame = getPageFrame(layout, Math.min(pageIndex, layout.frames.length - 1));
  return clampViewport(layout, {
    ...size,
    zoom,
    offsetX: fractionX * layout.width * zoom,
    offsetY: (frame.y + fractionY * frame.height - PAGE_GAP) * zoom,
  });
}
