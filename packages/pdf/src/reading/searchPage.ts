import type { Rect, TextMatch } from '@paperdesk/contracts';
import { getCoveredFraction } from '@paperdesk/geometry';

import type { PdfiumDocument } from '../pdfium/openDocument';
import { getPageGeometry } from '../pdfium/pageGeometry';
import { placeCharacters, readCharacters } from './characters';
import { foldText } from './foldText';
import { groupLines } from './groupLines';
import { findMatchRanges } from './matchText';
import { getTextDocument } from './textDocument';
import { withUprightTextPage } from './uprightTextPage';

const MIN_DUPLICATE_OVERLAP = 0.9;

/** The latest search of a page. */
interface PageSearch {
  foldedText: string;
  patternSource: string;
  matches: TextMatch[];
}

/** By page index. The text is released with its document. */
const searchCaches = new WeakMap<PdfiumDocument, Map<number, PageSearch>>();

function searchContent(document: PdfiumDocument, pageIndex: number, pattern: RegExp): PageSearch {
  const { cropBox } = getPageGeometry(document, pageIndex);
  return withUprightTextPage(document, pageIndex, (page) => {
    const characters = readCharacters(page);
    const folded = foldText(characters);
    const matches = findMatchRanges(folded, pattern)
      .map((range) => groupLines(placeCharacters(page, characters, range), cropBox).lines)
      .filter((lines) => lines.length > 0)
      .map((lines) => ({ pageIndex, rects: lines.map(({ rect }) => rect) }));
    return { foldedText: folded.text, patternSource: pattern.source, matches };
  });
}

/** PDFium can sort a stamp's text into the line below it, so the page is also searched alone. */
function parseAndSearch(document: PdfiumDocument, pageIndex: number, pattern: RegExp): PageSearch {
  const content = searchContent(document, pageIndex, pattern);
  const textDocument = getTextDocument(document, pageIndex);
  if (textDocument === document) return content;

  const flattened = searchContent(textDocument, pageIndex, pattern);
  const contentRects = content.matches.flatMap(({ rects }) => rects);
  const isNew = (rect: Rect): boolean =>
    contentRects.every(
      (contentRect) => getCoveredFraction(rect, contentRect) < MIN_DUPLICATE_OVERLAP,
    );
  return {
    foldedText: `${content.foldedText}\n${flattened.foldedText}`.trim(),
    patternSource: pattern.source,
    matches: [...content.matches, ...flattened.matches.filter(({ rects }) => rects.some(isNew))],
  };
}

/**
 * Finds a `createQueryPattern` result inside the page's crop box. A page is parsed again only for
 * the geometry of new matches.
 */
export function searchPage(
  document: PdfiumDocument,
  pageIndex: number,
  pattern: RegExp,
): { matches: TextMatch[]; hasText: boolean } {
  const cache = searchCaches.get(document) ?? new Map<number, PageSearch>();
  searchCaches.set(document, cache);

  let search = cache.get(pageIndex);
  if (search?.foldedText.search(pattern) === -1) {
    return { matches: [], hasText: search.foldedText !== '' };
  }
  if (search?.patternSource !== pattern.source) {
    search = parseAndSearch(document, pageIndex, pattern);
    cache.set(pageIndex, search);
  }
  return { matches: search.matches, hasText: search.foldedText !== '' };
}
