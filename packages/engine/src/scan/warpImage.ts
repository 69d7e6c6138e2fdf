import type { Quad } from '@paperdesk/contracts';
import { clampValue, getHomography, type Size } from '@paperdesk/geometry';

import type { RgbaImage } from './plane';

const EVEN_BYTES = 0x00ff00ff;
const ROUNDING = 0x00800080;

/** Interpolates two packed pixels, two channels at a time. `weight` is that of `second`, in 256ths. */
function blendPixels(first: number, second: number, weight: number): number {
  const even = Math.imul(first & EVEN_BYTES, 256 - weight) + Math.imul(second & EVEN_BYTES, weight);
  const odd =
    Math.imul((first >>> 8) & EVEN_BYTES, 256 - weight) +
    Math.imul((second >>> 8) & EVEN_BYTES, weight);
  return (((even + ROUNDING) >>> 8) & EVEN_BYTES) | ((odd + ROUNDING) & ~EVEN_BYTES);
}

/** Maps `quad` of `source` onto a rectangle of `size`, with bilinear interpolation. */
export function warpImage(source: RgbaImage, quad: Quad, { width, height }: Size): RgbaImage {
  const { uAxis, vAxis, origin } = getHomography(quad);
  const [[ux, uy, uw], [vx, vy, vw], [originX, originY]] = [uAxis, vAxis, origin];
  const { width: sourceWidth, height: sourceHeight } = source;
  const input = new Int32Array(source.data.buffer);
  const output = new Int32Array(width * height);
  for (let row = 0; row < height; row++) {
    const v = (row + 0.5) / height;
    for (let column = 0; column < width; column++) {
      const u = (column + 0.5) / width;
      const scale = 1 / (u * uw + v * vw + 1);
      // Fixed point, with 8 fractional bits.
      const x = clampValue(
        (256 * (u * ux + v * vx + originX) * scale - 127.5) | 0,
        0,
        256 * (sourceWidth - 1),
      );
      const y = clampValue(
        (256 * (u * uy + v * vy + originY) * scale - 127.5) | 0,
        0,
        256 * (sourceHeight - 1),
      );
      const top = (y >> 8) * sourceWidth + (x >> 8);
      const bottom = (y & 255) === 0 ? top : top + sourceWidth;
      const step = (x & 255) === 0 ? 0 : 1;
      output[row * width + column] = blendPixels(
        blendPixels(input[top] ?? 0, input[top + step] ?? 0, x & 255),
        blendPixels(input[bottom] ?? 0, input[bottom + step] ?? 0, x & 255),
        y & 255,
      );
    }
  }
  return { width, height, data: new Uint8ClampedArray(output.buffer) };
}
