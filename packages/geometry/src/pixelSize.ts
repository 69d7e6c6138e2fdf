import type { Size } from './rect';

/** Returns `size` times `scale` in whole pixels, at least one in each direction. */
export function scalePixelSize({ width, height }: Size, scale: number): Size {
  return {
    width: Math.max(1, Math.floor(width * scale)),
    height: Math.max(1, Math.floor(height * scale)),
  };
}

/** Reduces `size` to at most `maxPixelCount` pixels, and `maxLength` on its longer side. */
export function limitPixelSize(size: Size, maxPixelCount: number, maxLength = Infinity): Size {
  const { width, height } = size;
  const areaScale = Math.sqrt(maxPixelCount / (width * height));
  return scalePixelSize(size, Math.min(1, areaScale, maxLength / Math.max(width, height)));
}
