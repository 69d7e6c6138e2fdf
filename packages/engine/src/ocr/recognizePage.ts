import type { Rect } from '@paperdesk/contracts';
import {
  clipRect,
  getDisplayToPdfMatrix,
  getPdfToDisplayMatrix,
  multiplyMatrices,
  transformPoint,
  transformRect,
} from '@paperdesk/geometry';
import type { LayerWord } from '@paperdesk/pdf/ocr/textLayer';
import type { PdfiumDocument } from '@paperdesk/pdf/pdfium/openDocument';
import { getPageGeometry } from '@paperdesk/pdf/pdfium/pageGeometry';
import { getRasterScale } from '@paperdesk/pdf/pdfium/rasterScale';

import type { RequestContext } from '../requestContext';
import { copyGrayBitmap } from './grayImage';
import type { Recognizer } from './recognizer';

const PIXELS_PER_INCH = 300;
const MIN_SIDE_PIXELS = 10;

interface PageArea {
  document: PdfiumDocument;
  pageIndex: number;
  /** In PDF user space. Defaults to the whole page. */
  rect?: Rect;
}

/** Reads the page's own content. Annotations are left out, because they can change or be removed. */
export async function recognizePage(
  { pageRenderer }: RequestContext,
  recognizer: Recognizer,
  { document, pageIndex, rect }: PageArea,
): Promise<(LayerWord & { isConfident: boolean })[]> {
  const page = getPageGeometry(document, pageIndex);
  const region = clipRect(transformRect(rect ?? page.cropBox, getPdfToDisplayMatrix(page)), page);
  const scale = getRasterScale(page, PIXELS_PER_INCH);
  if (Math.min(region.width, region.height) * scale < MIN_SIDE_PIXELS) return [];

  const options = { pageIndex, scale, region, annotationIndexes: [], isGray: true };
  const image = await pageRenderer.renderPage(document, options, copyGrayBitmap);
  if (image.samples.every((sample) => sample === image.samples[0])) return [];
  const imageToPdf = multiplyMatrices(
    [region.width / image.width, 0, 0, region.height / image.height, region.x, region.y],
    getDisplayToPdfMatrix(page),
  );
  return (await recognizer(image)).map(({ text, start, end, height, isConfident }) => {
    const origin = transformPoint(start, imageToPdf);
    const [endX, endY] = transformPoint(end, imageToPdf);
    const [deltaX, deltaY] = [endX - origin[0], endY - origin[1]];
    return {
      text,
      origin,
      angle: Math.atan2(deltaY, deltaX),
      width: Math.max(Math.hypot(deltaX, deltaY), 1 / scale),
      fontSize: Math.max(height, 1) / scale,
      hasTrailingSpace: true,
      isConfident,
    };
  });
}
