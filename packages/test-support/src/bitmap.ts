import type { Rect } from '@paperdesk/contracts';

/** 8-bit RGB pixels in rows from the top left. */
export interface Bitmap {
  width: number;
  height: number;
  data: Buffer;
}

export type RgbColor = [red: number, green: number, blue: number];

export function getPixel({ data, width }: Bitmap, x: number, y: number): RgbColor {
  const offset = (Math.floor(y) * width + Math.floor(x)) * 3;
  return [data.readUInt8(offset), data.readUInt8(offset + 1), data.readUInt8(offset + 2)];
}

function assertEqualSize(first: Bitmap, second: Bitmap): void {
  if (first.width !== second.width || first.height !== second.height) {
    throw new RangeError(
      `bitmap sizes differ: ${first.width}x${first.height} and ${second.width}x${second.height}`,
    );
  }
}

/**
 * Returns the bounding box, in pixels from the top left, of the pixels with a channel that differs
 * by more than `tolerance`. Returns null if there is no such pixel.
 */
export function findChangedRect(before: Bitmap, after: Bitmap, tolerance = 0): Rect | null {
  assertEqualSize(before, after);
  let [left, top, right, bottom] = [Infinity, Infinity, 0, 0];
  for (let offset = 0; offset < before.data.length; offset++) {
    if (Math.abs(before.data.readUInt8(offset) - after.data.readUInt8(offset)) <= tolerance)
      continue;
    const pixelIndex = Math.floor(offset / 3);
    const x = pixelIndex % before.width;
    const y = Math.floor(pixelIndex / before.width);
    left = Math.min(left, x);
    top = Math.min(top, y);
    right = Math.max(right, x + 1);
    bottom = Math.max(bottom, y + 1);
  }
  return right === 0 ? null : { x: left, y: top, width: right - left, height: bottom - top };
}

/** Returns the mean absolute channel difference, from 0 to 255. */
export function getMeanDifference(first: Bitmap, second: Bitmap): number {
  assertEqualSize(first, second);
  const differenceSum = first.data.reduce(
    (sum, value, offset) => sum + Math.abs(value - second.data.readUInt8(offset)),
    0,
  );
  return differenceSum / first.data.length;
}
