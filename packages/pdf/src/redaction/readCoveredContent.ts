import type { PDFDict } from '@cantoo/pdf-lib';

import { isWhitespace } from '../ocr/pageCharacters';
import type { PdfiumDocument } from '../pdfium/openDocument';
import { getPageGeometry } from '../pdfium/pageGeometry';
import { withTextPage } from '../pdfium/textPage';
import { type CoveredImagePart, findCoveredImageParts } from './hiddenCopies';
import { type MarkedPage, readRenderedCharacters } from './markedPage';
import type { RecognizeRegion } from './redactionServices';
import { findCoveredAnnotations } from './removeAnnotations';
import { hasReliableText, isAnchoredIn, splitPageText } from './splitPageText';

export interface CoveredContent {
  /** From the page's text and annotations. */
  extractedTexts: string[];
  /** From the pixels of the rectangles that have little or no text. */
  recognizedTexts: string[];
  imageParts: CoveredImagePart[];
  annotations: PDFDict[];
}

/** Returns what the rectangles of a page cover, so that its copies elsewhere can be found. */
export async function readCoveredContent(
  source: PdfiumDocument,
  markedPage: MarkedPage,
  recognizeRegion: RecognizeRegion,
): Promise<CoveredContent> {
  const { page, pageIndex, rects } = markedPage;
  const { cropBox } = getPageGeometry(source, pageIndex);
  const { characters, annotationCharacters } = readRenderedCharacters(source, markedPage);
  const recognizedTexts: string[] = [];
  for (const rect of rects.filter((candidate) => !hasReliableText(characters, candidate))) {
    recognizedTexts.push(await recognizeRegion({ pageIndex, rect }));
  }

  // A value can be longer than what its field shows. All of it is covered unless a part remains.
  const { remainingCharacters } = splitPageText(annotationCharacters, rects, cropBox);
  const remainder = remainingCharacters.filter((character) => !isWhitespace(character));
  const annotations = findCoveredAnnotations(page, rects);
  const values = annotations
    .filter(({ bounds }) => !remainder.some((character) => isAnchoredIn(character, bounds)))
    .map(({ coveredText }) => coveredText);
  return {
    extractedTexts: [...splitPageText(characters, rects, cropBox).coveredTexts, ...values],
    recognizedTexts,
    imageParts: withTextPage(source, pageIndex, (textPage) =>
      findCoveredImageParts(textPage, cropBox, rects),
    ),
    annotations: annotations.map(({ annotation }) => annotation),
  };
}
