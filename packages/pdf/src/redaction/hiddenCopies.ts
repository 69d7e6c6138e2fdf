/** Pages can share content and crop it differently, as the halves of a scanned spread do. */
import { type PDFPage, PDFStream } from '@cantoo/pdf-lib';
import type { Rect } from '@paperdesk/contracts';
import {
  getCoveredFraction,
  intersectRects,
  invertMatrix,
  transformRect,
} from '@paperdesk/geometry';

import { lookupElements } from '../document/lookup';
import type { PdfiumDocument } from '../pdfium/openDocument';
import { getPageGeometry } from '../pdfium/pageGeometry';
import { listPageImages } from '../pdfium/pageImages';
import { type TextPage, withTextPage } from '../pdfium/textPage';
import type { MarkedPage } from './markedPage';

const MIN_VISIBLE_FRACTION = 0.98;

export interface CoveredImagePart {
  fingerprint: string;
  /** In the image's unit square. */
  rect: Rect;
}

export function findCoveredImageParts(
  page: TextPage,
  cropBox: Rect,
  rects: readonly Rect[],
): CoveredImagePart[] {
  return listPageImages(page, cropBox).flatMap(({ fingerprint, matrix, visibleRect }) =>
    rects
      .filter((rect) => getCoveredFraction(rect, visibleRect) > 0)
      .map((rect) => ({
        fingerprint,
        rect: transformRect(intersectRects(rect, visibleRect), invertMatrix(matrix)),
      })),
  );
}

/** Returns true if the page draws the image of one of `parts` but crops that part away. */
export function hidesImagePart(
  source: PdfiumDocument,
  pageIndex: number,
  parts: readonly CoveredImagePart[],
): boolean {
  if (parts.length === 0) return false;
  const { cropBox } = getPageGeometry(source, pageIndex);
  const images = withTextPage(source, pageIndex, (page) => listPageImages(page, cropBox));
  return images.some(({ fingerprint, matrix, visibleRect }) =>
    parts.some(
      (part) =>
        part.fingerprint === fingerprint &&
        getCoveredFraction(transformRect(part.rect, matrix), visibleRect) < MIN_VISIBLE_FRACTION,
    ),
  );
}

/** The smaller streams can be the `q` and `Q` that an editor adds to every page. */
function findMainContent({ node, doc }: PDFPage): PDFStream | undefined {
  return lookupElements(node, 'Contents')
    .map((entry) => doc.context.lookup(entry))
    .filter((stream) => stream instanceof PDFStream)
    .sort((first, second) => second.getContentsSize() - first.getContentsSize())[0];
}

/** Returns true if `page` has the content stream of one of `markedPages` but crops a region away. */
export function cropsMarkedContent(
  source: PdfiumDocument,
  { page, pageIndex }: MarkedPage,
  markedPages: readonly MarkedPage[],
): boolean {
  const content = findMainContent(page);
  const { cropBox } = getPageGeometry(source, pageIndex);
  return markedPages.some(
    (markedPage) =>
      markedPage.rects.some((rect) => getCoveredFraction(rect, cropBox) < MIN_VISIBLE_FRACTION) &&
      content !== undefined &&
      findMainContent(markedPage.page) === content,
  );
}
