import type { PageGeometry, Rect } from '@paperdesk/contracts';
import {
  clipRect,
  getPdfToDisplayMatrix,
  inflateRect,
  multiplyMatrices,
  transformRect,
} from '@paperdesk/geometry';

import type { PageBitmap } from '../pdfium/pageRenderer';

/** RGBA in little-endian order, which is that of WebAssembly. */
const OPAQUE_BLACK = 0xff000000;
/** Antialiasing spreads covered content into the adjacent pixel. */
const PAINT_OUTSET_PIXELS = 1;
/** Resampling blends the edge of a box with the page. */
const CHECK_INSET_PIXELS = 3;
/** Selects the bits that are zero in a channel below 64. JPEG does not keep black exact. */
const BRIGHT_BITS = 0xc0c0c0;

/** Yields a view of each pixel row of `rect`, grown by `outset` pixels, in a whole page's bitmap. */
function* listRows(
  bitmap: PageBitmap,
  page: PageGeometry,
  rect: Rect,
  outset: number,
): Generator<Uint32Array> {
  const { buffer, byteOffset } = bitmap.pixels;
  const pixels = new Uint32Array(buffer, byteOffset, bitmap.width * bitmap.height);
  const [scaleX, scaleY] = [bitmap.width / page.width, bitmap.height / page.height];
  const matrix = multiplyMatrices(getPdfToDisplayMatrix(page), [scaleX, 0, 0, scaleY, 0, 0]);
  const area = clipRect(inflateRect(transformRect(rect, matrix), outset), bitmap);
  if (area.width <= 0 || area.height <= 0) return;
  const [left, right] = [
    Math.floor(area.x),
    Math.min(Math.ceil(area.x + area.width), bitmap.width),
  ];
  for (let y = Math.floor(area.y); y < area.y + area.height; y++) {
    yield pixels.subarray(y * bitmap.width + left, y * bitmap.width + right);
  }
}

export function paintRegion(bitmap: PageBitmap, page: PageGeometry, rect: Rect): void {
  for (const row of listRows(bitmap, page, rect, PAINT_OUTSET_PIXELS)) row.fill(OPAQUE_BLACK);
}

export function haveOneColor(
  bitmap: PageBitmap,
  page: PageGeometry,
  rects: readonly Rect[],
): boolean {
  const rows = rects.flatMap((rect) => [...listRows(bitmap, page, rect, 0)]);
  const color = rows[0]?.[0];
  return rows.every((row) => row.every((pixel) => pixel === color));
}

export function isRegionBlack(bitmap: PageBitmap, page: PageGeometry, rect: Rect): boolean {
  return [...listRows(bitmap, page, rect, -CHECK_INSET_PIXELS)].every((row) =>
    row.every((pixel) => (pixel & BRIGHT_BITS) === 0),
  );
}
