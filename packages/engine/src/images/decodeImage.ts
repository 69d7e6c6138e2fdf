import { mergeUint8Arrays } from '@cantoo/pdf-lib';
import { AppError } from '@paperdesk/contracts';
import type { Size } from '@paperdesk/geometry';

import { freeBytes } from '../freeBytes';
import { reduceBitmap } from './imageBitmaps';
import type { ImageFile } from './readImage';

type EncodedImage = Pick<ImageFile, 'path' | 'width' | 'height' | 'mimeType' | 'fileChunks'>;

/** The inverse DCT can reduce each block of this many pixels to any smaller number. */
const JPEG_BLOCK_SIDE = 8;

/** Returns the scale at which the longer side of `size` has `length` pixels. */
export function getScaleForLength({ width, height }: Size, length: number): number {
  return length / Math.max(width, height);
}

async function decodeScaledJpeg(image: EncodedImage, scale: number): Promise<ImageBitmap> {
  const data = mergeUint8Arrays(image.fileChunks) as Uint8Array<ArrayBuffer>;
  const decoder = new ImageDecoder({
    data,
    type: image.mimeType,
    // Chromium rounds the scale down to a multiple of 1/8.
    desiredWidth: Math.floor(scale * image.width) + 1,
    desiredHeight: Math.floor(scale * image.height) + 1,
  });
  freeBytes(data);
  try {
    const { image: frame } = await decoder.decode();
    return await createImageBitmap(frame).finally(() => frame.close());
  } finally {
    decoder.close();
  }
}

function decodeFullImage({ path, fileChunks, mimeType }: EncodedImage): Promise<ImageBitmap> {
  return createImageBitmap(new Blob(fileChunks, { type: mimeType })).catch((cause: unknown) => {
    throw new AppError('unreadable_image', `${path}: the ${mimeType} data cannot be decoded`, {
      cause,
    });
  });
}

/**
 * Returns the pixels as stored, before the orientation, at a scale from `minScale` to twice that,
 * and at most 1. Only ImageDecoder, which iOS 16 lacks, reduces a JPEG without decoding it at full
 * size first.
 */
export async function decodeImage(image: EncodedImage, minScale: number): Promise<ImageBitmap> {
  const scale = Math.ceil(minScale * JPEG_BLOCK_SIDE) / JPEG_BLOCK_SIDE;
  const bitmap =
    scale < 1 && image.mimeType === 'image/jpeg' && 'ImageDecoder' in window
      ? await decodeScaledJpeg(image, scale).catch(() => decodeFullImage(image))
      : await decodeFullImage(image);
  return reduceBitmap(bitmap, minScale * Math.max(image.width, image.height));
}
