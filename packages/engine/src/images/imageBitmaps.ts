import type { Size } from '@paperdesk/geometry';

import { freeBytes } from '../freeBytes';

/** If WebKit cannot allocate a bitmap, it resolves with one blank pixel instead of rejecting. */
function checkAllocation(bitmap: ImageBitmap, { width, height }: Size): ImageBitmap {
  if (bitmap.width === width && bitmap.height === height) return bitmap;
  throw new Error(`allocating a bitmap of ${width}x${height} pixels failed`);
}

/** Takes ownership of the pixels of `image`. */
export async function convertToBitmap(image: ImageData): Promise<ImageBitmap> {
  const bitmap = checkAllocation(await createImageBitmap(image), image);
  freeBytes(image.data);
  return bitmap;
}

/** Runs `useBitmap` and then releases `bitmap`. */
export async function withBitmap<Result>(
  bitmap: ImageBitmap,
  useBitmap: (bitmap: ImageBitmap) => Result | Promise<Result>,
): Promise<Result> {
  try {
    return await useBitmap(bitmap);
  } finally {
    bitmap.close();
  }
}

function isReducible({ width, height }: Size, minLength: number): boolean {
  return Math.max(width, height) >= 2 * Math.max(1, minLength);
}

async function halveBitmap(bitmap: ImageBitmap): Promise<ImageBitmap> {
  const size = { width: Math.ceil(bitmap.width / 2), height: Math.ceil(bitmap.height / 2) };
  const options = { resizeWidth: size.width, resizeHeight: size.height };
  return checkAllocation(await createImageBitmap(bitmap, options), size);
}

/**
 * Takes ownership of `bitmap`, and halves it while its longer side keeps `minLength` pixels. In a
 * larger step, a WebKit canvas can skip pixels at any smoothing quality.
 */
export async function reduceBitmap(bitmap: ImageBitmap, minLength: number): Promise<ImageBitmap> {
  if (!isReducible(bitmap, minLength)) return bitmap;
  return reduceBitmap(await withBitmap(bitmap, halveBitmap), minLength);
}

/** Runs `useBitmap` on the result of `reduceBitmap`, and leaves `bitmap` open. */
export async function withReducedBitmap<Result>(
  bitmap: ImageBitmap,
  minLength: number,
  useBitmap: (bitmap: ImageBitmap) => Result,
): Promise<Result> {
  if (!isReducible(bitmap, minLength)) return useBitmap(bitmap);
  return withBitmap(await reduceBitmap(await halveBitmap(bitmap), minLength), useBitmap);
}
