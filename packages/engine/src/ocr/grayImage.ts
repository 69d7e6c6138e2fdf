import type { Rect } from '@paperdesk/contracts';
import { getRotatedSize, type Matrix } from '@paperdesk/geometry';
import type { PageBitmap } from '@paperdesk/pdf/pdfium/pageRenderer';

/** One byte per pixel, in rows from the top left. */
export interface GrayImage {
  width: number;
  height: number;
  samples: Uint8Array<ArrayBuffer>;
}

/** Copies a bitmap that was rendered with `isGray`, without the padding of its rows. */
export function copyGrayBitmap({ width, height, pixels }: PageBitmap): GrayImage {
  const stride = pixels.length / height;
  const samples = new Uint8Array(width * height);
  for (let y = 0; y < height; y++) {
    samples.set(pixels.subarray(y * stride, y * stride + width), y * width);
  }
  return { width, height, samples };
}

function getViewToImageMatrix({ x, y, width, height }: Rect, rotationDegrees: number): Matrix {
  switch (rotationDegrees) {
    case 90:
      return [0, -1, 1, 0, x, y + height];
    case 180:
      return [-1, 0, 0, -1, x + width, y + height];
    case 270:
      return [0, 1, -1, 0, x + width, y];
    default:
      return [1, 0, 0, 1, x, y];
  }
}

/**
 * Copies `rect`, in whole pixels, and rotates it clockwise. `matrix` converts the coordinates of
 * `view` to those of `image`.
 */
export function extractView(
  image: GrayImage,
  rect: Rect,
  rotationDegrees: number,
): { view: GrayImage; matrix: Matrix } {
  const { width, height } = getRotatedSize(rect, rotationDegrees);
  const matrix = getViewToImageMatrix(rect, rotationDegrees);
  const [a, b, c, d, e, f] = matrix;
  const firstOffset = Math.floor(f + (b + d) / 2) * image.width + Math.floor(e + (a + c) / 2);
  const [columnStep, rowStep] = [b * image.width + a, d * image.width + c];
  const samples = new Uint8Array(width * height);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      samples[y * width + x] = image.samples[firstOffset + y * rowStep + x * columnStep] ?? 0;
    }
  }
  return { view: { width, height, samples }, matrix };
}
