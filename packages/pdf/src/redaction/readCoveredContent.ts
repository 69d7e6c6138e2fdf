import type { PDFPage } from '@cantoo/pdf-lib';
import type { Rect } from '@paperdesk/contracts';

import type { PdfiumDocument } from '../pdfium/openDocument';
import { readPageCharacters } from '../ocr/pageCharacters';
import { getPageGeometry } from '../pdfium/pageGeometry';
import { withTextPage } from '../pdfium/textPage';
import { type CoveredImagePart, findCoveredImageParts } from './hiddenCopies';
import type { RedactionServices } from './redactionServices';
import { type CoveredAnnotation, findCoveredAnnotations } from './removeAnnotations';
import { hasReliableText, splitPageText } from './splitPageText';

export interface MarkedPage {
  page: PDFPage;
  pageIndex: number;
  rects: readonly Rect[];
}

export interface CoveredContent {
  texts: string[];
  imageParts: CoveredImagePart[];
  annotations: CoveredAnnotation[];
}

/** Returns what the rectangles of a page cover, so that its copies elsewhere can be found. */
export async function readCoveredContent(
  source: PdfiumDocument,
  { page, pageIndex, rects }: MarkedPage,
  services: RedactionServices,
): Promise<CoveredContent> {
  const { cropBox } = getPageGeometry(source, pageIndex);
  const { texts, imageParts, unreadRects } = withTextPage(source, pageIndex, (textPage) => {
    const characters = readPageCharacters(textPage);
    return {
      texts: splitPageText(characters, rects, cropBox).coveredTexts,
      imageParts: findCoveredImageParts(textPage, cropBox, rects),
      unreadRects: rects.filter((rect) => !hasReliableText(characters, rect)),
    };
  });
  for (const rect of unreadRects) texts.push(await services.recognizeRegion({ pageIndex, rect }));
  const annotations = findCoveredAnnotations(page, rects);
  texts.push(...annotations.map(({ coveredText }) => coveredText));
  return { texts, imageParts, annotations };
}
