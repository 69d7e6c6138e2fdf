import type { QualityPreset } from '@paperdesk/contracts';
import { PAPER_SIZES, type Size } from '@paperdesk/geometry';

export interface QualityLevel {
  pixelsPerInch: number;
  /** From 1 to 100. */
  jpgQuality: number;
}

export interface JpegSettings {
  /** The most pixels on the longer side. */
  maxLength: number;
  jpgQuality: number;
}

export const PRESET_LEVELS: Record<QualityPreset, QualityLevel> = {
  high: { pixelsPerInch: 250, jpgQuality: 75 },
  medium: { pixelsPerInch: 180, jpgQuality: 55 },
  low: { pixelsPerInch: 130, jpgQuality: 35 },
};

/** The lowest level at which small print stays legible. */
export const LOWEST_LEVEL: QualityLevel = { pixelsPerInch: 100, jpgQuality: 25 };

/** Downsampling degrades text more than coarse quantization, so resolution is reduced last. */
const LEVEL_SCALE: QualityLevel[] = [
  LOWEST_LEVEL,
  { pixelsPerInch: 150, jpgQuality: 28 },
  { pixelsPerInch: 190, jpgQuality: 42 },
  { pixelsPerInch: 230, jpgQuality: 62 },
  { pixelsPerInch: 300, jpgQuality: 78 },
  { pixelsPerInch: 400, jpgQuality: 88 },
  { pixelsPerInch: 600, jpgQuality: 97 },
];

export const POINTS_PER_INCH = 72;
/** A barcode or a logo is small on the page and still needs its detail. */
const MIN_LENGTH_PIXELS = 400;

/** Interpolates from the lowest level, at `position` 0, to the highest, at 1. */
export function getLevelAt(position: number): QualityLevel {
  const index = position * (LEVEL_SCALE.length - 1);
  const [lower = LOWEST_LEVEL, upper = lower] = LEVEL_SCALE.slice(Math.floor(index));
  const interpolate = (key: keyof QualityLevel): number =>
    lower[key] + (upper[key] - lower[key]) * (index % 1);
  return { pixelsPerInch: interpolate('pixelsPerInch'), jpgQuality: interpolate('jpgQuality') };
}

/** Returns the longer side, in points, of an image that covers an A4 page. */
export function getFullPageLength({ width, height }: Size): number {
  const elongation = Math.max(width / height, height / width);
  return Math.max(PAPER_SIZES.A4.height, PAPER_SIZES.A4.width * elongation);
}

/** `lengthPoints` is the longer side of the image at the size at which it is read. */
export function getJpegSettings(level: QualityLevel, lengthPoints: number): JpegSettings {
  const length = (level.pixelsPerInch * lengthPoints) / POINTS_PER_INCH;
  return {
    maxLength: Math.max(MIN_LENGTH_PIXELS, length),
    jpgQuality: Math.round(level.jpgQuality),
  };
}
