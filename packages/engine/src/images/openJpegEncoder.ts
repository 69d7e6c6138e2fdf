import type { ImageSource, JpegEncoder } from '@paperdesk/pdf/compression/imageSource';

import { decodeImage, getScaleForLength } from './decodeImage';
import { encodeJpeg } from './encodeJpeg';
import { convertToBitmap } from './imageBitmaps';

/** The decoded scale is rounded up to these steps, so that most searches decode only once. */
const SCALE_STEP_COUNT = 8;

function decodeSource(source: ImageSource, scale: number): Promise<ImageBitmap> {
  if ('fileChunks' in source) {
    return decodeImage({ ...source, path: 'image XObject', mimeType: 'image/jpeg' }, scale);
  }
  const { pixels, width, height } = source.renderPixels(scale);
  return convertToBitmap(new ImageData(pixels, width, height));
}

/** Decodes `source` again only for an encoding that needs more pixels than the bitmap has. */
export function openJpegEncoder(source: ImageSource): JpegEncoder {
  let bitmap: ImageBitmap | undefined;
  let decodedScale = 0;
  return {
    async encode({ jpgQuality, maxLength }) {
      const stepCount = Math.ceil(getScaleForLength(source, maxLength) * SCALE_STEP_COUNT);
      const scale = Math.min(1, stepCount / SCALE_STEP_COUNT);
      if (bitmap === undefined || decodedScale < scale) {
        bitmap?.close();
        bitmap = await decodeSource(source, scale);
        decodedScale = bitmap.width === source.width && bitmap.height === source.height ? 1 : scale;
      }
      return encodeJpeg(bitmap, jpgQuality, { maxLength });
    },
    close: () => bitmap?.close(),
  };
}
