import type { Bytes } from '@paperdesk/pdf/images/imageBytes';
import type { EmbeddableImage } from '@paperdesk/pdf/images/sourceImage';
import type { PageBitmap } from '@paperdesk/pdf/pdfium/pageRenderer';

import { deflateBuffers } from './deflateBuffers';
import { drawJpeg } from './encodeJpeg';
import { filterRows } from './encodeLossless';

const JPG_QUALITY = 85;
/** In text and drawings, at least this fraction of the pixels equal the one to their left. */
const MIN_FLAT_FRACTION = 0.7;

function classifyPixels({ pixels, width, height }: PageBitmap): {
  isFlat: boolean;
  isGray: boolean;
} {
  const colors = new Int32Array(pixels.buffer, pixels.byteOffset, width * height);
  let [flatCount, previousColor, channelDifferences] = [0, 0, 0];
  // An iterator takes ten times as long as an index.
  for (let index = 0; index < width * height; index++) {
    const color = colors[index] ?? 0;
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
function getGrayRows({ pixels, width, height }: PageBitmap): Bytes {
  const rows = new Uint8Array(height * (1 + width));
  for (let y = 0; y < height; y++) {
    for (let index = y * width; index < (y + 1) * width; index++) {
      rows[index + y + 1] = pixels[4 * index] ?? 0;
    }
  }
  return rows;
}

/** Compresses a rendered page: scans and photographs as JPEG, and anything else without loss. */
export async function encodePageBitmap(page: PageBitmap): Promise<EmbeddableImage> {
  const { width, height, pixels } = page;
  const format = { width, height, bitsPerComponent: 8 };
  const image = new ImageData(pixels, width, height);
  const { isFlat, isGray } = classifyPixels(page);
  if (isFlat) {
    const chunks = [await deflateBuffers([isGray ? getGrayRows(page) : filterRows(image)])];
    return { ...format, compression: 'png', chunks, componentCount: isGray ? 1 : 3 };
  }
  const chunks = [drawJpeg(page, JPG_QUALITY, (context) => context.putImageData(image, 0, 0))];
  return { ...format, compression: 'jpeg', chunks, componentCount: 3 };
}
