/** Size and position rules for a placed signature or stamp. All values are in display points. */
import { MIN_SIGNATURE_WIDTH_POINTS, type Point, type Rect } from '@paperdesk/contracts';
import {
  clampValue,
  getRectCenter,
  inflateRect,
  moveInsidePage,
  type Size,
} from '@paperdesk/geometry';

/** The initial size limits, as fractions of the visible part of the page. */
const INITIAL_WIDTH_FRACTION = 0.3;
const INITIAL_HEIGHT_FRACTION = 0.3;
const FIELD_PADDING = 1;
const STROKE_WIDTH_PER_LENGTH = 0.01;
const MIN_STROKE_WIDTH = 0.6;

/** Returns the stroke width of a signature of `size`, on screen and in the PDF. */
export function getStrokeWidth({ width, height }: Size): number {
  'worklet';
  return Math.max(MIN_STROKE_WIDTH, Math.max(width, height) * STROKE_WIDTH_PER_LENGTH);
}

/** Scales `size` uniformly to the allowed width nearest `width`. Fitting the page has priority. */
function scaleToWidth(size: Size, width: number, page: Size, minWidth: number): Size {
  'worklet';
  const heightRatio = size.height / size.width;
  const maxWidth = Math.min(page.width, page.height / heightRatio);
  const allowedWidth = clampValue(width, minWidth, maxWidth);
  return { width: allowedWidth, height: allowedWidth * heightRatio };
}

/** Centers a signature of `size` as near `center` as the page allows. */
export function centerPlacement(size: Size, center: Point, page: Size): Rect {
  'worklet';
  const { width, height } = scaleToWidth(size, size.width, page, 0);
  const [centerX, centerY] = center;
  return moveInsidePage({ x: centerX - width / 2, y: centerY - height / 2, width, height }, page);
}

/** Keeps the top left corner stationary until the signature reaches an edge of the page. */
export function resizePlacement(rect: Rect, width: number, page: Size, minWidth: number): Rect {
  'worklet';
  return moveInsidePage({ ...rect, ...scaleToWidth(rect, width, page, minWidth) }, page);
}

/** Returns the width after a drag of the bottom right corner, projected onto the diagonal. */
export function getDraggedWidth({ width, height }: Size, translation: Point): number {
  'worklet';
  const [deltaX, deltaY] = translation;
  return width * (1 + (deltaX * width + deltaY * height) / (width * width + height * height));
}

/** Returns the largest signature of at least the minimum width that fits in `limit`. */
function fitSignature(inkSize: Size, limit: Size, center: Point, page: Size): Rect {
  const width = Math.min(
    limit.width,
    inkSize.height === 0 ? Infinity : (limit.height * inkSize.width) / inkSize.height,
  );
  return centerPlacement(
    scaleToWidth(inkSize, width, page, MIN_SIGNATURE_WIDTH_POINTS),
    center,
    page,
  );
}

export function createInitialRect(inkSize: Size, visibleRect: Rect, page: Size): Rect {
  const limit = {
    width: visibleRect.width * INITIAL_WIDTH_FRACTION,
    height: visibleRect.height * INITIAL_HEIGHT_FRACTION,
  };
  return fitSignature(inkSize, limit, getRectCenter(visibleRect), page);
}

export function fitInField(inkSize: Size, fieldRect: Rect, page: Size): Rect {
  return fitSignature(
    inkSize,
    inflateRect(fieldRect, -FIELD_PADDING),
    getRectCenter(fieldRect),
    page,
  );
}
