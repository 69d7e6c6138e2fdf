import type { EmbeddableImage } from '@paperdesk/pdf/images/sourceImage';

import { deflateBuffers } from './deflateBuffers';

/** Stores an image whose pixels are all black or white with one bit for each, without loss. */
export async function encodeBilevel({ data, width, height }: ImageData): Promise<EmbeddableImage> {
  // Each row starts with its PNG filter type, which is 0.
  const rowLength = 1 + Math.ceil(width / 8);
  const rows = new Uint8Array(height * rowLength);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      const offset = y * rowLength + 1 + (x >> 3);
      const highBit = (data[4 * (y * width + x)] ?? 0) & 0x80;
      rows[offset] = (rows[offset] ?? 0) | (highBit >> (x & 7));
    }
  }
  const chunks = [await deflateBuffers([rows])];
  return { width, height, compression: 'png', chunks, bitsPerComponent: 1, componentCount: 1 };
}
