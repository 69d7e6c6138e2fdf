import type { EmbeddableImage } from '@paperdesk/pdf/images/sourceImage';
import type { PageBitmap } from '@paperdesk/pdf/pdfium/pageRenderer';

import { withBitmap } from './decodeImage';
import { encodeJpeg } from './encodeJpeg';
import { deflateStream, encodeLossless } from './encodeLossless';

const JPG_QUALITY = 85;
/** In text and drawings, at least this fraction of the pixels equal the one to their left. */
const MIN_FLAT_FRACTION = 0.7;

function classifyPixels({ pixels, width, height }: PageBitmap): {
  isFlat: boolean;
  isGray: boolean;
} {
  let [flatCount, previousColor, channelDifferences] = [0, 0, 0];
  for (const color of new Int32Array(pixels.buffer, pixels.byteOffset, width * height)) {
    if (color === previousColor) flatCount++;
    channelDifferences |= (color ^ (color >> 8)) & 0xffff;
    previousColor = color;
  }
  return {
    isFlat: flatCount >= MIN_FLAT_FRACTION * width * height,
    isGray: channelDifferences === 0,
  };
}

/** Each row starts with 0, which is the PNG filter None. It compresses text best. */
async function encodeGray({ pixels, width, height }: PageBitmap): Promise<EmbeddableImage> {
  const rows = new Uint8Array(height * (1 + width));
  for (let y = 0; y < height; y++) {
    for (let index = y * width; index < (y + 1) * width; index++) {
      rows[index + y + 1] = pixels[4 * index] ?? 0;
    }
  }
  const chunks = [await deflateStream(new Blob([rows]).stream())];
  return { width, height, compression: 'png', chunks, bitsPerComponent: 8, componentCount: 1 };
}

/** Compresses a rendered page: scans and photographs as JPEG, and anything else without loss. */
export async function encodePageBitmap(page: PageBitmap): Promise<EmbeddableImage> {
  const { width, height } = page;
  const { isFlat, isGray } = classifyPixels(page);
  if (isFlat && isGray) return encodeGray(page);
  const bitmap = await createImageBitmap(new ImageData(page.pixels.slice(), width, height));
  return withBitmap(bitmap, async (): Promise<EmbeddableImage> => {
    if (isFlat) return encodeLossless(bitmap);
    const chunks = [encodeJpeg(bitmap, JPG_QUALITY)];
    return { width, height, compression: 'jpeg', chunks, bitsPerComponent: 8, componentCount: 3 };
  });
}
