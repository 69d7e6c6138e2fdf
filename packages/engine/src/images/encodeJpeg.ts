import { AppError, MAX_CANVAS_PIXELS } from '@paperdesk/contracts';
import type { Size } from '@paperdesk/geometry';
import type { Bytes } from '@paperdesk/pdf/images/imageBytes';
import { getUprightSize, type Orientation } from '@paperdesk/pdf/images/orientation';

import { encodeDrawing } from './canvas';

/** A smaller image takes more bytes per pixel, so each attempt aims below the limit. */
const SCALE_MARGIN = 0.95;

const PREVIEW_SIZE_PIXELS = 512;
const PREVIEW_JPG_QUALITY = 80;

function scaleSize({ width, height }: Size, scale: number): Size {
  return {
    width: Math.max(1, Math.floor(width * scale)),
    height: Math.max(1, Math.floor(height * scale)),
  };
}

function drawJpeg(
  size: Size,
  jpgQuality: number,
  drawContent: (context: CanvasRenderingContext2D) => void,
): Bytes {
  const binary = atob(encodeDrawing(size, { imageFormat: 'jpg', jpgQuality }, drawContent));
  const bytes = new Uint8Array(binary.length);
  for (let index = 0; index < binary.length; index++) bytes[index] = binary.charCodeAt(index);
  return bytes;
}

/** Encodes `bitmap` at the resolution that fits in both `maxBytes` and a canvas. */
export function encodeJpeg(bitmap: ImageBitmap, jpgQuality: number, maxBytes = Infinity): Bytes {
  let scale = Math.min(1, Math.sqrt(MAX_CANVAS_PIXELS / (bitmap.width * bitmap.height)));
  while (scale * Math.max(bitmap.width, bitmap.height) >= 1) {
    const size = scaleSize(bitmap, scale);
    const jpeg = drawJpeg(size, jpgQuality, (context) => {
      context.drawImage(bitmap, 0, 0, size.width, size.height);
    });
    if (jpeg.length <= maxBytes) return jpeg;
    scale *= SCALE_MARGIN * Math.sqrt(maxBytes / jpeg.length);
  }
  throw new AppError('limit_exceeded', `no resolution fits in maxBytes ${maxBytes}`);
}

export function encodePreview(bitmap: ImageBitmap, orientation: Orientation): Bytes {
  const scale = Math.min(1, PREVIEW_SIZE_PIXELS / Math.max(bitmap.width, bitmap.height));
  const size = scaleSize(getUprightSize(bitmap, orientation), scale);
  return drawJpeg(size, PREVIEW_JPG_QUALITY, (context) => {
    // An orientation has y upward and a canvas has y downward, hence the two reflections.
    context.transform(size.width, 0, 0, -size.height, 0, size.height);
    context.transform(...orientation);
    context.transform(1, 0, 0, -1, 0, 1);
    context.drawImage(bitmap, 0, 0, 1, 1);
  });
}
