import type { Point } from '@paperdesk/contracts';
import type { Size } from '@paperdesk/geometry';

import { getPageFrame, type PageLayout, type PageRect } from './pageLayout';
import type { PageScheduler } from './pageScheduler';
import { getVisibleRect, revealRect, scrollViewport, type Viewport } from './viewport';
import {
  getTargetPageIndex,
  getViewPosition,
  restoreViewport,
  type ViewPosition,
} from './viewPosition';

export interface ViewportCommands {
  scrollToPage: (pageIndex: number) => void;
  /** Shows `target`, and keeps it visible when the view is resized, until the user scrolls. */
  scrollToRect: (target: PageRect) => void;
  /** Scrolls by multiples of the viewport's width and height. */
  scrollByScreens: (screenCounts: Point) => void;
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
  getPosition: () => ViewPosition;
  setPosition: (position: ViewPosition) => void;
  /** Sends a viewport to the UI thread. */
  showViewport: (viewport: Viewport) => void;
}

export function createViewportTracker(options: ViewportTrackerOptions): ViewportTracker {
  const { scheduler, getPosition, setPosition, showViewport } = options;
  let layout = options.initialLayout;
  let viewport = options.initialViewport;
  let revealTarget: PageRect | null = null;
  let isTracking = false;

  function restorePosition({ width, height }: Size): void {
    const position = getPosition();
    viewport = restoreViewport(layout, { width, height }, position);
    scheduler.setViewport(layout, viewport, getTargetPageIndex(layout, position));
    showViewport(viewport);
  }

  function recordViewport(nextViewport: Viewport): void {
    viewport = nextViewport;
    revealTarget = null;
    setPosition(getViewPosition(layout, viewport));
    scheduler.setViewport(layout, viewport);
  }

  const commands: ViewportCommands = {
    scrollToPage(pageIndex) {
      revealTarget = null;
      setPosition({ ...getPosition(), pageIndex, fractionY: 0 });
      restorePosition(viewport);
    },
    scrollToRect(target) {
      recordViewport(revealRect(layout, viewport, target));
      revealTarget = target;
      showViewport(viewport);
    },
    scrollByScreens([countX, countY]) {
      const distance: Point = [countX * viewport.width, countY * viewport.height];
      recordViewport(scrollViewport(layout, viewport, distance));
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
      if (revealTarget) commands.scrollToRect(revealTarget);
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
