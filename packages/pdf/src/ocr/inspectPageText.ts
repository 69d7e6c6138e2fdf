import type { Rect } from '@paperdesk/contracts';
import { getCoveredFraction } from '@paperdesk/geometry';

import type { PdfiumDocument } from '../pdfium/openDocument';
import { isWhitespace, readPageCharacters, readPlainText } from './pageCharacters';
import { getPageGeometry, hasPageDictionary } from '../pdfium/pageGeometry';
import { listPageImages } from '../pdfium/pageImages';
import { withTextPage } from '../pdfium/textPage';

/** A page number, a date or a scanner's watermark has fewer characters than this. */
const MAX_STAMP_LENGTH = 100;
const MIN_SCAN_COVERAGE = 0.5;

type PageTextStatus = { needsRecognition: false } | { needsRecognition: true; textBoxes: Rect[] };

/** A page needs recognition if it has no text, or is a scan with only a short visible stamp. */
export function inspectPageText(document: PdfiumDocument, pageIndex: number): PageTextStatus {
  // The page tree's /Count can be too high.
  if (!hasPageDictionary(document, pageIndex)) return { needsRecognition: false };
  return withTextPage(document, pageIndex, (page): PageTextStatus => {
    const textLength = readPlainText(page).replaceAll(/\s/g, '').length;
    if (textLength === 0) return { needsRecognition: true, textBoxes: [] };
    if (textLength > MAX_STAMP_LENGTH) return { needsRecognition: false };

    const { cropBox } = getPageGeometry(document, pageIndex);
    const imageCoverage = listPageImages(page, cropBox).reduce(
      (sum, { visibleRect }) => sum + getCoveredFraction(cropBox, visibleRect),
      0,
    );
    const characters = readPageCharacters(page).filter((character) => !isWhitespace(character));
    return imageCoverage < MIN_SCAN_COVERAGE || characters.some(({ isInvisible }) => isInvisible)
      ? { needsRecognition: false }
      : { needsRecognition: true, textBoxes: characters.map(({ box }) => box) };
  });
}
