import { clampValue, type Size } from '@paperdesk/geometry';

const POINTS_PER_INCH = 72;
const MIN_PIXEL_COUNT = 1_000_000;
const MAX_PIXEL_COUNT = 12_000_000;

/**
 * Returns the pixels per point for `pixelsPerInch`, within bounds on the pixel count: the declared
 * size of a scanned page can be that of a stamp or of a poster.
 */
export function getRasterScale({ width, height }: Size, pixelsPerInch: number): number {
  return clampValue(
    pixelsPerInch / POINTS_PER_INCH,
    Math.sqrt(MIN_PIXEL_COUNT / (width * height)),
    Math.sqrt(MAX_PIXEL_COUNT / (width * height)),
  );
}
