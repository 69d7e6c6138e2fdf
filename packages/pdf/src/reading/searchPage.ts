import type { Rect, TextMatch } from '@paperdesk/contracts';
import { getCoveredFraction } from '@paperdesk/geometry';

import { inspectPageText } from '../ocr/inspectPageText';
import type { PdfiumDocument } from '../pdfium/openDocument';
import { getPageGeometry } from '../pdfium/pageGeometry';
import { measureCharacters, readCharacters } from './characters';
import { foldText } from './foldText';
import { groupLines } from './groupLines';
import { findMatchRanges } from './matchText';
import { getTextDocument } from './textDocument';
import { withUprightTextPage } from './uprightTextPage';

const MIN_DUPLICATE_OVERLAP = 0.9;
/** A page with less text may be a scan with only a page number or a watermark. */
const MAX_SPARSE_TEXT_LENGTH = 200;

interface TextSearch {
  foldedText: string;
  matches: TextMatch[];
}

/** The latest search of a page. */
interface PageSearch extends TextSearch {
  patternSource: string;
  /** False for a scan, also if a stamp or a field on it has text. */
  hasText: boolean;
}

/** By page index. The text is released with its document. */
const searchCaches = new WeakMap<PdfiumDocument, Map<number, PageSearch>>();

function searchContent(document: PdfiumDocument, pageIndex: number, pattern: RegExp): TextSearch {
  const { cropBox } = getPageGeometry(document, pageIndex);
  return withUprightTextPage(document, pageIndex, (page) => {
    const characters = readCharacters(page);
    const folded = foldText(characters);
    const matches = findMatchRanges(folded, pattern)
      .map((range) => groupLines(measureCharacters(page, characters, range), cropBox).lines)
      .filter((lines) => lines.length > 0)
      .map((lines) => ({ pageIndex, rects: lines.map(({ rect }) => rect) }));
    return { foldedText: folded.text, matches };
  });
}

function hasBodyText(document: PdfiumDocument, pageIndex: number, foldedText: string): boolean {
  if (foldedText.length > MAX_SPARSE_TEXT_LENGTH) return true;
  return foldedText !== '' && !inspectPageText(document, pageIndex).needsRecognition;
}

/** `candidates` can also repeat each other, because a darkened appearance draws its text twice. */
function appendNewMatches(matches: TextMatch[], candidates: TextMatch[]): TextMatch[] {
  const result = [...matches];
  const isDuplicate = (rect: Rect): boolean =>
    result.some(({ rects }) =>
      rects.some((otherRect) => getCoveredFraction(rect, otherRect) >= MIN_DUPLICATE_OVERLAP),
    );
  for (const candidate of candidates) {
    if (!candidate.rects.every(isDuplicate)) result.push(candidate);
  }
  return result;
}

/** PDFium can sort a stamp's text into the line below it, so the page is also searched alone. */
function parseAndSearch(document: PdfiumDocument, pageIndex: number, pattern: RegExp): PageSearch {
  const content = searchContent(document, pageIndex, pattern);
  const hasText = hasBodyText(document, pageIndex, content.foldedText);
  const textDocument = getTextDocument(document, pageIndex);
  if (textDocument === document) return { ...content, patternSource: pattern.source, hasText };

  const flattened = searchContent(textDocument, pageIndex, pattern);
  return {
    foldedText: `${content.foldedText}\n${flattened.foldedText}`.trim(),
    patternSource: pattern.source,
    hasText,
    matches: appendNewMatches(content.matches, flattened.matches),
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
    return { matches: [], hasText: search.hasText };
  }
  if (search?.patternSource !== pattern.source) {
    search = parseAndSearch(document, pageIndex, pattern);
    cache.set(pageIndex, search);
  }
  return { matches: search.matches, hasText: search.hasText };
}
