/**
 * Lays pages out in one column. Layout space is the column at zoom 1, in dp. Display points are
 * PDF points from the top left of a cropped, rotated page.
 */
import type { Point, Rect } from '@paperdesk/contracts';
import type { Size } from '@paperdesk/geometry';

export const PAGE_GAP = 8;
/** Lets the last page scroll clear of the page indicator. */
const BOTTOM_PADDING = 48;
const MAX_PAGE_WIDTH = 900;
/** Keeps the native view of a very narrow page to a size that the platforms can draw. */
const MAX_PAGE_HEIGHT = 8_000;

export interface PagePoint {
  pageIndex: number;
  /** In display points. */
  point: Point;
  /** Viewport dp per point at the current zoom. */
  scale: number;
}

export interface PageRect {
  pageIndex: number;
  /** In display points. */
  rect: Rect;
}

/** The rectangle of a page in layout space. */
export interface PageFrame extends Rect {
  pageIndex: number;
  /** In display points. */
  pageSize: Size;
  /** Layout dp per point. */
  scale: number;
}

export interface PageLayout extends Size {
  frames: readonly PageFrame[];
}

/** Fits each page to `width` separately, so that a large photo does not shrink its neighbors. */
export function createPageLayout(pages: readonly Size[], width: number): PageLayout {
  const columnWidth = Math.min(width - 2 * PAGE_GAP, MAX_PAGE_WIDTH);
  const frames: PageFrame[] = [];
  let y = PAGE_GAP;
  for (const [pageIndex, page] of pages.entries()) {
    const scale = Math.min(columnWidth / page.width, MAX_PAGE_HEIGHT / page.height);
    frames.push({
      pageIndex,
      pageSize: { width: page.width, height: page.height },
      scale,
      x: (width - page.width * scale) / 2,
      y,
      width: page.width * scale,
      height: page.height * scale,
    });
    y += page.height * scale + PAGE_GAP;
  }
  return { frames, width, height: y + BOTTOM_PADDING };
}

/** Throws RangeError if `pageIndex` is out of range. */
export function getPageFrame({ frames }: PageLayout, pageIndex: number): PageFrame {
  'worklet';
  const frame = frames[pageIndex];
  if (frame === undefined) {
    throw new RangeError(`pageIndex ${pageIndex} is out of range for pageCount ${frames.length}`);
  }
  return frame;
}

/** Returns the frame nearest to the layout coordinate `y`, by binary search. */
export function findNearestFrame(layout: PageLayout, y: number): PageFrame {
  'worklet';
  let lowIndex = 0;
  let highIndex = layout.frames.length - 1;
  while (lowIndex < highIndex) {
    const middleIndex = Math.ceil((lowIndex + highIndex) / 2);
    if (getPageFrame(layout, middleIndex).y - PAGE_GAP / 2 <= y) lowIndex = middleIndex;
    else highIndex = middleIndex - 1;
  }
  return getPageFrame(layout, lowIndex);
}
