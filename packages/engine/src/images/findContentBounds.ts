import type { Rect } from '@paperdesk/contracts';
import type { PageBitmap } from '@paperdesk/pdf/pdfium/pageRenderer';

const OPAQUE_WHITE = 0xffffffff;

/** Returns the bounds, in pixels, of everything that is not white; one pixel for a blank page. */
export function findContentBounds({ width, height, pixels }: PageBitmap): Rect {
  const colors = new Uint32Array(pixels.buffer, pixels.byteOffset, width * height);
  let [left, top, right, bottom] = [width, height, 0, 0];
  for (let y = 0; y < height; y++) {
    const rowOffset = y * width;
    let start = 0;
    while (start < width && colors[rowOffset + start] === OPAQUE_WHITE) start++;
    if (start === width) continue;
    let end = width;
    while (end > right && colors[rowOffset + end - 1] === OPAQUE_WHITE) end--;
    [left, top, right, bottom] = [Math.min(left, start), Math.min(top, y), end, y + 1];
  }
  if (bottom === 0) return { x: 0, y: 0, width: 1, height: 1 };
  return { x: left, y: top, width: right - left, height: bottom - top };
}
