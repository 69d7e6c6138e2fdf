import { AppError } from '@paperdesk/contracts';

import type { ImageFile } from './readImage';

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

/** Runs `useBitmap` on the pixels as stored, before the orientation, and then releases them. */
export async function withDecodedImage<Result>(
  { path, fileChunks, mimeType }: ImageFile,
  useBitmap: (bitmap: ImageBitmap) => Result | Promise<Result>,
): Promise<Result> {
  const blob = new Blob(fileChunks, { type: mimeType });
  const bitmap = await createImageBitmap(blob).catch((cause: unknown) => {
    throw new AppError('unreadable_image', `${path}: the ${mimeType} data cannot be decoded`, {
      cause,
    });
  });
  return withBitmap(bitmap, useBitmap);
}
