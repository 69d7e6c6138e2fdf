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
  const rowLength = before.width * 3;
  for (let y = 0; y < before.height; y++) {
    const beforeRow = before.data.subarray(y * rowLength, (y + 1) * rowLength);
    const afterRow = after.data.subarray(y * rowLength, (y + 1) * rowLength);
    const isChanged = (value: number, offset: number): boolean =>
      Math.abs(value - (afterRow[offset] ?? 0)) > tolerance;
    const firstOffset = beforeRow.equals(afterRow) ? -1 : beforeRow.findIndex(isChanged);
    if (firstOffset === -1) continue;
    left = Math.min(left, Math.floor(firstOffset / 3));
    right = Math.max(right, Math.floor(beforeRow.findLastIndex(isChanged) / 3) + 1);
    top = Math.min(top, y);
    bottom = y + 1;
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
