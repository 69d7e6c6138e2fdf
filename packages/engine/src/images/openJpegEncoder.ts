import type { OpenJpegEncoder } from '@paperdesk/pdf/compression/imageSource';

import { encodeJpeg } from './encodeJpeg';

export const openJpegEncoder: OpenJpegEncoder = async (source) => {
  const image =
    'jpegChunks' in source
      ? new Blob(source.jpegChunks, { type: 'image/jpeg' })
      : new ImageData(source.pixels, source.width, source.height);
  const bitmap = await createImageBitmap(image).catch(() => null);
  if (bitmap === null) return null;
  return {
    encode: ({ jpgQuality, maxLength }) => encodeJpeg(bitmap, jpgQuality, { maxLength }),
    close: () => bitmap.close(),
  };
};
