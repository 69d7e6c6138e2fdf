import type { EmbeddableImage } from '@paperdesk/pdf/images/sourceImage';
import type { PageBitmap } from '@paperdesk/pdf/pdfium/pageRenderer';

import { encodeJpeg } from './encodeJpeg';
import { encodeLossless } from './encodeLossless';

const JPG_QUALITY = 85;
/** In text and drawings, at least this fraction of the pixels equal the one to their left. */
const MIN_FLAT_FRACTION = 0.8;

function isPhotographic({ pixels, width, height }: PageBitmap): boolean {
  const colors = new Uint32Array(pixels.buffer, pixels.byteOffset, width * height);
  let flatCount = 0;
  for (let index = 1; index < colors.length; index++) {
    if (colors[index] === colors[index - 1]) flatCount++;
  }
  return flatCount < MIN_FLAT_FRACTION * colors.length;
}

/** Compresses a rendered page: scans and photographs as JPEG, and anything else without loss. */
export async function encodePageBitmap(page: PageBitmap): Promise<EmbeddableImage> {
  const { width, height } = page;
  const usesJpeg = isPhotographic(page);
  const bitmap = await createImageBitmap(new ImageData(page.pixels.slice(), width, height));
  try {
    if (!usesJpeg) return await encodeLossless(bitmap);
    const chunks = [encodeJpeg(bitmap, JPG_QUALITY)];
    return { width, height, compression: 'jpeg', chunks, bitsPerComponent: 8, componentCount: 3 };
  } finally {
    bitmap.close();
  }
}
