import { AppError } from '@paperdesk/contracts';
import type { SourceImage } from '@paperdesk/pdf/images/sourceImage';

/** Runs `useBitmap` on the pixels as stored, before the orientation, and then releases them. */
export async function withDecodedImage<Result>(
  { fileChunks, mimeType }: SourceImage,
  useBitmap: (bitmap: ImageBitmap) => Result | Promise<Result>,
): Promise<Result> {
  const blob = new Blob(fileChunks, { type: mimeType });
  const bitmap = await createImageBitmap(blob).catch((cause: unknown) => {
    throw new AppError('unreadable_image', `the ${mimeType} data cannot be decoded`, { cause });
  });
  try {
    return await useBitmap(bitmap);
  } finally {
    bitmap.close();
  }
}
