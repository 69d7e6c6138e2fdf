import sharp from 'sharp';

import { renderWithPoppler } from './poppler';
import { createRandom } from './random';

/**
 * Returns a JPEG of a PDF page as a phone would photograph it: soft, unevenly lit and noisy. At a
 * `scale` of 4.9 pixels per point, A4 has 12 megapixels and takes about 3 MB.
 */
export async function photographPage(
  pdfPath: string,
  { pageIndex = 0, scale = 4.9 } = {},
): Promise<Buffer> {
  const { data, width, height } = renderWithPoppler(pdfPath, { pageIndex, scale });
  const raw = { width, height, channels: 3 } as const;
  const samples = new Uint8ClampedArray(await sharp(data, { raw }).blur(1).raw().toBuffer());
  const random = createRandom(pageIndex);
  for (let offset = 0; offset < samples.length; offset++) {
    const gain = 0.78 - (0.15 * offset) / samples.length - 0.03 * (offset % 3);
    samples[offset] = 30 + gain * (samples[offset] ?? 0) + random(-9, 9);
  }
  return sharp(Buffer.from(samples), { raw }).jpeg({ quality: 91 }).toBuffer();
}
