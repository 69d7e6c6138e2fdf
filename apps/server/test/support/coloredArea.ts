import { findChangedRect } from '@paperdesk/test-support/bitmap';
import { renderWithPoppler } from '@paperdesk/test-support/poppler';
import { getColorName, QUADRANT_COLORS } from '@paperdesk/test-support/testImages';

const PIXELS_PER_INCH = 36;
const COLOR_TOLERANCE = 40;
/** Without the crop, the quadrants would cover 1.2 by 0.8 of the picture's 2 by 2 inches. */
export const CROPPED_PICTURE = { widthInches: 2, heightInches: 2, colors: QUADRANT_COLORS };

/** Describes the bounding box of the pixels on the first page that are not gray. */
export function readColoredArea(pdfPath: string) {
  const page = renderWithPoppler(pdfPath, { scale: PIXELS_PER_INCH / 72 });
  const grayData = Buffer.from(page.data.map((_, offset) => page.data[offset - (offset % 3)]));
  const bounds = findChangedRect(page, { ...page, data: grayData }, COLOR_TOLERANCE);
  if (bounds === null) return null;
  const { x, y, width, height } = bounds;
  const readColor = (xFraction: number, yFraction: number) =>
    getColorName(
      page,
      (x + xFraction * width) / page.width,
      (y + yFraction * height) / page.height,
    );
  return {
    widthInches: Math.round(width / PIXELS_PER_INCH),
    heightInches: Math.round(height / PIXELS_PER_INCH),
    colors: [readColor(0.4, 0.4), readColor(0.6, 0.4), readColor(0.4, 0.6), readColor(0.6, 0.6)],
    cornerColor: readColor(0.05, 0.05),
  };
}
