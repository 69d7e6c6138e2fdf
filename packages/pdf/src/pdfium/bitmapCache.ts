import { AppError } from '@paperdesk/contracts';
import type { Size } from '@paperdesk/geometry';

import type { Pdfium } from './pdfium';

const OPAQUE_WHITE = 0xffffffff;
/** FPDFBitmap_Gray, FPDFBitmap_BGRx and FPDFBitmap_BGRA. */
const FORMAT_CODES = { gray: 1, opaque: 3, alpha: 4 };

/**
 * Keeps one bitmap for consecutive pages of the same size. Parsing a page fragments the block of a
 * destroyed bitmap, so the next one would grow the heap, which never shrinks.
 */
export class BitmapCache {
  private bitmap = { handle: 0, width: 0, height: 0, format: '' };

  constructor(private readonly pdfium: Pdfium) {}

  /** Returns an FPDF_BITMAP, which is valid until the next call. */
  getWhiteBitmap({ width, height }: Size, format: keyof typeof FORMAT_CODES): number {
    const { pdfium, bitmap } = this;
    const isReusable =
      bitmap.width === width && bitmap.height === height && bitmap.format === format;
    if (bitmap.handle === 0 || !isReusable) {
      if (bitmap.handle !== 0) pdfium.FPDFBitmap_Destroy(bitmap.handle);
      const newHandle = pdfium.FPDFBitmap_CreateEx(width, height, FORMAT_CODES[format], 0, 0);
      this.bitmap = { handle: newHandle, width, height, format };
    }
    const { handle } = this.bitmap;
    if (handle === 0) {
      throw new AppError(
        'limit_exceeded',
        `FPDFBitmap_CreateEx failed for ${width}x${height} pixels`,
      );
    }
    pdfium.FPDFBitmap_FillRect(handle, 0, 0, width, height, OPAQUE_WHITE);
    return handle;
  }
}
