import sharp from 'sharp';

import type { Bitmap } from './bitmap';

/** Decodes an image file or buffer, applies its EXIF orientation and composites it on white. */
export async function decodeImage(input: string | Buffer): Promise<Bitmap> {
  const { data, info } = await sharp(input)
    .autoOrient()
    .flatten({ background: 'white' })
    .toColorspace('srgb')
    .raw()
    .toBuffer({ resolveWithObject: true });
  return { width: info.width, height: info.height, data };
}
