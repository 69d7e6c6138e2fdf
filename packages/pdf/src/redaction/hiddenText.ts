/** The user cannot mark a copy of covered text that a page contains but does not show. */
import type { PDFPage } from '@cantoo/pdf-lib';
import type { PageGeometry, Rect } from '@paperdesk/contracts';
import { transformRect } from '@paperdesk/geometry';

import { type PageCharacter, readPageCharacters, readPlainText } from '../ocr/pageCharacters';
import { getBaselineMatrix } from '../ocr/textLayer';
import type { PdfiumDocument } from '../pdfium/openDocument';
import { getPageGeometry } from '../pdfium/pageGeometry';
import type { PageBitmap, PageRenderer } from '../pdfium/pageRenderer';
import { getRasterScale } from '../pdfium/rasterScale';
import { withTextPage } from '../pdfium/textPage';
import { readTagText } from './contentText';
import type { CoveredTerms } from './coveredTerms';
import { haveOneColor } from './regionPixels';
import { blankMatches, joinCharacters, splitPageText } from './splitPageText';
import type { TermMatcher } from './termMatcher';

const PIXELS_PER_INCH = 72;
/** In em from the origin: an area inside the advance of nearly every letter and digit. */
const SAMPLE_SIZE = { width: 0.25, height: 0.5 };

interface PageText {
  shownText: string;
  /** The terms that occur on the page, but not in `shownText`. */
  hiddenTerms: string[];
}

function getSampleRect(character: PageCharacter): Rect {
  const width = SAMPLE_SIZE.width * character.fontSize;
  const height = SAMPLE_SIZE.height * character.fontSize;
  return transformRect({ x: 0, y: 0, width, height }, getBaselineMatrix(character));
}

/** Blanks each match that leaves no ink in `bitmap`: clipped, white, painted over or in a hidden layer. */
export function blankHiddenMatches(
  characters: readonly PageCharacter[],
  matcher: TermMatcher,
  bitmap: PageBitmap,
  geometry: PageGeometry,
): PageCharacter[] {
  return blankMatches(characters, matcher, (match) =>
    haveOneColor(bitmap, geometry, match.map(getSampleRect)),
  );
}

/** Reads a page that has no region. Renders it only if it contains a covered phrase. */
export async function readUnmarkedText(
  source: PdfiumDocument,
  { page, pageIndex }: { page: PDFPage; pageIndex: number },
  terms: CoveredTerms,
  pageRenderer: PageRenderer,
): Promise<PageText> {
  const matcher = terms.createMatcher();
  const plainText = withTextPage(source, pageIndex, readPlainText);
  const pageTerms = matcher.findTerms(`${plainText}\n${readTagText(page)}`);
  if (pageTerms.size === 0) return { shownText: plainText, hiddenTerms: [] };

  const geometry = getPageGeometry(source, pageIndex);
  const characters = withTextPage(source, pageIndex, readPageCharacters);
  const { remainingCharacters } = splitPageText(characters, [], geometry.cropBox);
  let shownText = joinCharacters(remainingCharacters);
  if (terms.phraseMatcher.hasMatch(shownText)) {
    const scale = getRasterScale(geometry, PIXELS_PER_INCH);
    const options = { pageIndex, scale, annotationIndexes: [] };
    shownText = await pageRenderer.renderPage(source, options, (bitmap) =>
      joinCharacters(
        blankHiddenMatches(remainingCharacters, terms.phraseMatcher, bitmap, geometry),
      ),
    );
  }
  const shownTerms = matcher.findTerms(shownText);
  return { shownText, hiddenTerms: [...pageTerms].filter((term) => !shownTerms.has(term)) };
}
