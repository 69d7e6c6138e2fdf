import { MAX_CANVAS_PIXELS } from './limits';

/** WebKit refuses a canvas with a longer side. */
const MAX_CANVAS_SIDE_PIXELS = 32_767;
/** Keeps a side such as `width * (1200 / width)` from rounding up to 1,201. */
const ROUNDING_TOLERANCE_PIXELS = 0.001;

/**
 * Returns the pixel size at which `renderPage` draws an area of `width` by `height` points: rounded
 * up, or at the largest scale that fits if `scale` would exceed the canvas limits.
 */
export function getRenderSize(
  { width, height }: { width: number; height: number },
  scale: number,
): { width: number; height: number } {
  const getSize = (toPixels: (points: number) => number): { width: number; height: number } => ({
    width: Math.max(1, toPixels(width)),
    height: Math.max(1, toPixels(height)),
  });
  const fittingScale = Math.min(
    scale,
    Math.sqrt(MAX_CANVAS_PIXELS / (width * height)),
    MAX_CANVAS_SIDE_PIXELS / Math.max(width, height),
  );
  const size = getSize((points) => Math.ceil(points * fittingScale - ROUNDING_TOLERANCE_PIXELS));
  return size.width * size.height <= MAX_CANVAS_PIXELS
    ? size
    : getSize((points) => Math.floor(points * fittingScale));
}
