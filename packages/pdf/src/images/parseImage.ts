import { AppError, detectImageFormat } from '@paperdesk/contracts';

import type { Bytes } from './imageBytes';
import { parseJpeg } from './parseJpeg';
import { parsePng } from './parsePng';
import { parseWebp } from './parseWebp';
import type { SourceImage } from './sourceImage';

const PARSERS = { jpeg: parseJpeg, png: parsePng, webp: parseWebp };

/** Reads the structure of an image without decoding it. Throws `unreadable_image`. */
export function parseImage(bytes: Bytes): SourceImage {
  const format = detectImageFormat(bytes);
  if (format === null || format === 'heic') {
    throw new AppError('unreadable_image', 'expected JPEG, PNG or WebP content');
  }
  try {
    const image = PARSERS[format](bytes);
    if (image.width === 0 || image.height === 0) throw new RangeError('width or height is 0');
    return image;
  } catch (cause) {
    const message = `the ${format} data is truncated or invalid (${String(cause)})`;
    throw new AppError('unreadable_image', message, { cause });
  }
}
