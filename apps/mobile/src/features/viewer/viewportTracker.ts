import type { Size } from '@paperdesk/geometry';

import { getPageFrame, type PageLayout, type PageRect } from './pageLayout';
import type { PageScheduler } from './pageScheduler';
import {
  centerRect,
  getVisibleRect,
  revealRect,
  scrollViewport,
  zoomViewport,
  type Viewport,
} from './viewport';
import {
  getTargetPageIndex,
  getViewPosition,
  restoreViewport,
  type ViewPosition,
} from './viewPosition';

/** In points. A destination is often the baseline of the text that it refers to. */
const DESTINATION_MARGIN = 24;

export interface ViewportCommands {
  /** `offsetY` is in display points from the top of the page. */
  scrollToPage: (pageIndex: number, offsetY?: number) => void;
  /** Scrolls by the least distance that shows `target`, then keeps it visible. */
  scrollToRect: (target: PageRect) => void;
  /**
   * Like `scrollToRect`, but centers a `target` that was not visible, after zooming in to at least
   * `minScale` dp per point.
   */
  centerOnRect: (target: PageRect, minScale?: number) => void;
  /** Shows `target` after each resize of the view, until the position changes. */
  keepRectVisible: (target: PageRect) => void;
  /** Scrolls down by a multiple of the viewport's height. */
  scrollByScreens: (screenCount: number) => void;
  getZoom: () => number;
  /** Zooms out to `maxZoom` around the center of the view, if the zoom is larger. */
  limitZoom: (maxZoom: number) => void;
  /** Returns the visible part of the current page. */
  getVisiblePageRect: () => PageRect;
}

/** The JavaScript thread's copy of the viewport. It drives the scheduler and the saved position. */
interface ViewportTracker {
  /** Shows the saved position in a view of `size`. */
  startTracking: (layout: PageLayout, size: Size) => void;
  stopTracking: () => void;
  /** Accepts a viewport that the UI thread reported. */
  followViewport: (viewport: Viewport) => void;
  commands: ViewportCommands;
}

interface ViewportTrackerOptions {
  scheduler: PageScheduler;
  initialLayout: PageLayout;
  initialViewport: Viewport;
  /** Returns the same object until the position changes. */
  getPosition: () => ViewPosition;
  setPosition: (position: ViewPosition) => void;
  /** Sends a viewport to the UI thread. */
  showViewport: (viewport: Viewport) => void;
}

export function createViewportTracker(options: ViewportTrackerOptions): ViewportTracker {
  const { scheduler, getPosition, setPosition, showViewport } = options;
  let layout = options.initialLayout;
  let viewport = options.initialViewport;
  let anchor: { target: PageRect; position: ViewPosition } | null = null;
  let isTracking = false;

  function restorePosition({ width, height }: Size, targetPageIndex?: number): void {
    const position = getPosition();
    viewport = restoreViewport(layout, { width, height }, position);
    scheduler.setViewport(
      layout,
      viewport,
      targetPageIndex ?? getTargetPageIndex(layout, position),
    );
    showViewport(viewport);
  }

  function recordViewport(nextViewport: Viewport): void {
    viewport = nextViewport;
    setPosition(getViewPosition(layout, viewport));
    scheduler.setViewport(layout, viewport);
  }

  function showTarget(target: PageRect, nextViewport: Viewport): void {
    recordViewport(nextViewport);
    showViewport(viewport);
    commands.keepRectVisible(target);
  }

  function zoomAroundCenter(zoom: number): Viewport {
    return zoomViewport(layout, viewport, zoom, [viewport.width / 2, viewport.height / 2]);
  }

  const commands: ViewportCommands = {
    scrollToPage(pageIndex, offsetY = 0) {
      const { height } = getPageFrame(layout, pageIndex).pageSize;
      const fractionY = Math.max(0, offsetY - DESTINATION_MARGIN) / height;
      setPosition({ ...getPosition(), pageIndex, fractionY });
      restorePosition(viewport, pageIndex);
    },
    scrollToRect: (target) => showTarget(target, revealRect(layout, viewport, target)),
    centerOnRect(target, minScale = 0) {
      const zoom = Math.max(viewport.zoom, minScale / getPageFrame(layout, target.pageIndex).scale);
      showTarget(target, centerRect(layout, zoomAroundCenter(zoom), target));
    },
    keepRectVisible(target) {
      anchor = { target, position: getPosition() };
    },
    scrollByScreens(screenCount) {
      recordViewport(scrollViewport(layout, viewport, [0, screenCount * viewport.height]));
      showViewport(viewport);
    },
    getZoom: () => viewport.zoom,
    limitZoom(maxZoom) {
      recordViewport(zoomAroundCenter(Math.min(viewport.zoom, maxZoom)));
      showViewport(viewport);
    },
    getVisiblePageRect() {
      const pageIndex = scheduler.getCurrentPageIndex();
      return { pageIndex, rect: getVisibleRect(getPageFrame(layout, pageIndex), viewport) };
    },
  };

  return {
    startTracking(nextLayout, size) {
      isTracking = true;
      layout = nextLayout;
      restorePosition(size);
      if (anchor?.position === getPosition()) commands.scrollToRect(anchor.target);
    },
    stopTracking() {
      isTracking = false;
      scheduler.stopLoading();
    },
    followViewport(reported) {
      const isStale = reported.width !== viewport.width || reported.height !== viewport.height;
      // A restored viewport may be clamped. Saving its report would shift the position.
      const hasMoved =
        reported.zoom !== viewport.zoom ||
        reported.offsetX !== viewport.offsetX ||
        reported.offsetY !== viewport.offsetY;
      if (isTracking && hasMoved && !isStale) recordViewport(reported);
    },
    commands,
  };
}
