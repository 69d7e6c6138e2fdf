import type { Size } from '@paperdesk/geometry';

/** Two 12-megapixel photos. */
const MAX_CONCURRENT_PIXELS = 2 * 4096 * 3072;

/** The pixel count of each running action. */
const pixelCounts = new Map<Promise<unknown>, number>();

function fitsInBudget(pixelCount: number): boolean {
  const totalCount = [...pixelCounts.values()].reduce((sum, count) => sum + count, pixelCount);
  return pixelCounts.size === 0 || totalCount <= MAX_CONCURRENT_PIXELS;
}

/** Starts `action` once an image of `size` fits beside those of the running actions, or is alone. */
export async function runWithinPixelBudget<Result>(
  size: Size,
  action: () => Promise<Result>,
): Promise<Result> {
  const pixelCount = size.width * size.height;
  while (!fitsInBudget(pixelCount)) await Promise.allSettled(pixelCounts.keys());
  const result = action();
  pixelCounts.set(result, pixelCount);
  return result.finally(() => pixelCounts.delete(result));
}
