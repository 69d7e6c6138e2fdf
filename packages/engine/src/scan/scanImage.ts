import {
  AppError,
  MAX_CANVAS_PIXELS,
  type Quad,
  type Rect,
  type ScanSettings,
} from '@paperdesk/contracts';
import {
  getBoundingRect,
  getImageQuad,
  getQuadArea,
  getRectifiedSize,
  isConvexQuad,
  limitPixelSize,
  mapQuad,
  scalePixelSize,
  type Size,
} from '@paperdesk/geometry';
import { getUprightSize } from '@paperdesk/pdf/images/orientation';

import { freeBytes } from '../freeBytes';
import { drawUpright, withCanvas } from '../images/canvas';
import { decodeImage } from '../images/decodeImage';
import { withBitmap } from '../images/imageBitmaps';
import type { ImageFile } from '../images/readImage';
import { applyFilter } from './applyFilter';
import { DETECTION_LENGTH_PIXELS, detectPage } from './detection/detectPage';
import { warpImage } from './warpImage';

/** A4 at 360 pixels per inch. It bounds the memory that a 48-megapixel photo takes. */
const MAX_SCAN_PIXELS = 12_600_000;
/** Thresholding breaks up small letters below about 200 pixels per inch of A4. */
const MIN_BILEVEL_PIXELS = 3_900_000;
const MAX_BILEVEL_ENLARGEMENT = 4;

/** Returns `region` of the upright image, resampled to `size`. */
async function readRegion(file: ImageFile, region: Rect, size: Size): Promise<ImageData> {
  const minScale = Math.max(size.width / region.width, size.height / region.height);
  return withBitmap(await decodeImage(file, minScale), (bitmap) =>
    withCanvas(size, (context) => {
      context.scale(size.width / region.width, size.height / region.height);
      context.translate(-region.x, -region.y);
      drawUpright(context, bitmap, file.orientation, getUprightSize(file, file.orientation));
      return context.getImageData(0, 0, size.width, size.height);
    }),
  );
}

export async function findCorners(file: ImageFile): Promise<Quad | null> {
  const { width, height } = getUprightSize(file, file.orientation);
  const size = scalePixelSize({ width, height }, DETECTION_LENGTH_PIXELS / Math.max(width, height));
  const fractions = detectPage(await readRegion(file, { x: 0, y: 0, width, height }, size));
  return fractions && mapQuad(fractions, ([x, y]) => [x * width, y * height]);
}

export function changesPixels({ corners, filter }: ScanSettings): boolean {
  return corners !== null || filter !== 'original';
}

/** Returns the upright size of the scan at the photo's own resolution. */
export function getScanSize(file: ImageFile, { corners }: ScanSettings): Size {
  const imageSize = getUprightSize(file, file.orientation);
  if (corners === null) return imageSize;
  if (!isConvexQuad(corners)) {
    throw new AppError(
      'invalid_request',
      `corners ${corners.join(' ')} are not convex and clockwise`,
    );
  }
  return getRectifiedSize(corners, imageSize);
}

function getOutputSize(file: ImageFile, scan: ScanSettings, maxLength: number): Size {
  const fullSize = getScanSize(file, scan);
  const size = limitPixelSize(fullSize, MAX_SCAN_PIXELS, maxLength);
  if (scan.filter !== 'blackAndWhite' || size.width * size.height >= MIN_BILEVEL_PIXELS)
    return size;
  return limitPixelSize(scalePixelSize(fullSize, MAX_BILEVEL_ENLARGEMENT), MIN_BILEVEL_PIXELS);
}

/** Returns the upright, rectified and filtered image. Black and white can exceed `maxLength`. */
export async function scanImage(
  file: ImageFile,
  scan: ScanSettings,
  maxLength: number,
): Promise<ImageData> {
  const size = getOutputSize(file, scan, maxLength);
  const quad = scan.corners ?? getImageQuad(getUprightSize(file, file.orientation));
  const region = getBoundingRect(quad);
  // The canvas does the scaling, because bilinear interpolation alone would alias.
  const scale = Math.sqrt((size.width * size.height) / getQuadArea(quad));
  const sourceSize = limitPixelSize(scalePixelSize(region, scale), MAX_CANVAS_PIXELS);
  const sourceQuad = mapQuad(quad, ([x, y]) => [
    ((x - region.x) * sourceSize.width) / region.width,
    ((y - region.y) * sourceSize.height) / region.height,
  ]);
  const source = await readRegion(file, region, scan.corners ? sourceSize : size);
  const image = scan.corners ? warpImage(source, sourceQuad, size) : source;
  if (image !== source) freeBytes(source.data);
  applyFilter(image, scan.filter);
  return new ImageData(image.data, size.width, size.height);
}
