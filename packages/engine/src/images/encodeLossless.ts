import type { Bytes } from '@paperdesk/pdf/images/imageBytes';
import type { EmbeddableImage } from '@paperdesk/pdf/images/sourceImage';

import { freeBytes } from '../freeBytes';
import { withCanvas } from './canvas';
import { deflateBuffers } from './deflateBuffers';

/** Strips keep memory low and let an image exceed the canvas limit at full resolution. */
const STRIP_ROW_COUNT = 256;
const PNG_SUB_FILTER = 1;

/** Returns RGB rows in which each sample is its difference from the one to its left. */
export function filterRows({ data, width, height }: ImageData): Bytes {
  const pixels = new DataView(data.buffer, data.byteOffset, data.length);
  const rows = new Uint8Array(height * (1 + 3 * width));
  let outputOffset = 0;
  for (let y = 0; y < height; y++) {
    rows[outputOffset++] = PNG_SUB_FILTER;
    let leftPixel = 0;
    for (let x = 0; x < width; x++) {
      const pixel = pixels.getUint32(4 * (y * width + x), true);
      rows[outputOffset++] = pixel - leftPixel;
      rows[outputOffset++] = (pixel >>> 8) - (leftPixel >>> 8);
      rows[outputOffset++] = (pixel >>> 16) - (leftPixel >>> 16);
      leftPixel = pixel;
    }
  }
  return rows;
}

function* generateStrips(bitmap: ImageBitmap): Generator<Bytes> {
  const { width } = bitmap;
  for (let top = 0; top < bitmap.height; top += STRIP_ROW_COUNT) {
    const height = Math.min(STRIP_ROW_COUNT, bitmap.height - top);
    const strip = withCanvas({ width, height }, (context) => {
      context.drawImage(bitmap, 0, top, width, height, 0, 0, width, height);
      return context.getImageData(0, 0, width, height);
    });
    yield filterRows(strip);
    freeBytes(strip.data);
  }
}

/** Composites `bitmap` on white, the color of the page, and compresses it without loss. */
export async function encodeLossless(bitmap: ImageBitmap): Promise<EmbeddableImage> {
  const { width, height } = bitmap;
  const chunks = [await deflateBuffers(generateStrips(bitmap))];
  return { width, height, compression: 'png', chunks, bitsPerComponent: 8, componentCount: 3 };
}
