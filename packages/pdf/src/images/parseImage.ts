import { AppError, detectImageFormat } from '@paperdesk/contracts';

import type { Bytes } from './imageBytes';
import { parseJpeg } from './parseJpeg';
import { parsePng } from './parsePng';
import { parseWebp } from './parseWebp';
import type { SourceImage } from './sourceImage';

const PARSERS = { jpeg: parseJpeg, png: parsePng, webp: parseWebp };

/** Above the 200 megapixels of the largest phone cameras. Decoded, it takes 1 GB. */
const MAX_IMAGE_PIXELS = 2 ** 28;

function parseByContent(bytes: Bytes): SourceImage {
  const format = detectImageFormat(bytes);
  if (format === null || format === 'heic') {
    throw new AppError('unreadable_image', 'expected JPEG, PNG or WebP content');
  }
  try {
    return PARSERS[format](bytes);
  } catch (cause) {
    const message = `the ${format} data is truncated or invalid (${String(cause)})`;
    throw new AppError('unreadable_image', message, { cause });
  }
}

/** Reads an image's structure without decoding it. Throws `unreadable_image` or `limit_exceeded`. */
export function parseImage(bytes: Bytes): SourceImage {
  const image = parseByContent(bytes);
  const pixelCount = image.width * image.height;
  if (pixelCount === 0) throw new AppError('unreadable_image', 'width or height is 0');
  if (pixelCount > MAX_IMAGE_PIXELS) {
    throw new AppError('limit_exceeded', `pixelCount ${pixelCount} exceeds ${MAX_IMAGE_PIXELS}`);
  }
  return image;
}
