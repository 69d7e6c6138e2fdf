import { AppError, MAX_CANVAS_PIXELS } from '@paperdesk/contracts';
import { limitPixelSize, scalePixelSize, type Size } from '@paperdesk/geometry';
import type { Bytes } from '@paperdesk/pdf/images/imageBytes';

import { encodeDrawing } from './canvas';
import { withReducedBitmap } from './imageBitmaps';

/** A smaller image takes more bytes per pixel, so each attempt aims below the limit. */
const SCALE_MARGIN = 0.95;
/** A smaller reduction needs no mipmaps, which only the higher smoothing qualities build. */
const MAX_BILINEAR_RATIO = 1.5;

export function drawJpeg(
  size: Size,
  jpgQuality: number,
  drawContent: (context: CanvasRenderingContext2D) => void,
): Bytes {
  const binary = atob(encodeDrawing(size, { imageFormat: 'jpg', jpgQuality }, drawContent));
  const bytes = new Uint8Array(binary.length);
  for (let index = 0; index < binary.length; index++) bytes[index] = binary.charCodeAt(index);
  return bytes;
}

/** Encodes `bitmap` at the resolution that fits in `maxBytes`, `maxLength` pixels and a canvas. */
export async function encodeJpeg(
  bitmap: ImageBitmap,
  jpgQuality: number,
  { maxBytes = Infinity, maxLength = Infinity } = {},
): Promise<Bytes> {
  const maxSize = limitPixelSize(bitmap, MAX_CANVAS_PIXELS, maxLength);
  let scale = 1;
  while (scale * Math.max(maxSize.width, maxSize.height) >= 1) {
    const size = scalePixelSize(maxSize, scale);
    const jpeg = await withReducedBitmap(bitmap, Math.max(size.width, size.height), (source) =>
      drawJpeg(size, jpgQuality, (context) => {
        if (source.width < MAX_BILINEAR_RATIO * size.width) context.imageSmoothingQuality = 'low';
        context.drawImage(source, 0, 0, size.width, size.height);
      }),
    );
    if (jpeg.length <= maxBytes) return jpeg;
    scale *= SCALE_MARGIN * Math.sqrt(maxBytes / jpeg.length);
  }
  throw new AppError('limit_exceeded', `no resolution fits in maxBytes ${maxBytes}`);
}
