import type { PDFPage } from '@cantoo/pdf-lib';
import type { Rect } from '@paperdesk/contracts';

import { type PageCharacter, readPageCharacters } from '../ocr/pageCharacters';
import type { PdfiumDocument } from '../pdfium/openDocument';
import { getTextDocument } from '../reading/textDocument';
import { withUprightTextPage } from '../reading/uprightTextPage';
import { findCoveredAnnotations } from './removeAnnotations';
import { blankCharacter, isAnchoredIn } from './splitPageText';

export interface MarkedPage {
  page: PDFPage;
  pageIndex: number;
  rects: readonly Rect[];
}

function getCharacterKey({ text, origin }: PageCharacter): string {
  return `${text} ${origin.map(Math.round).join(' ')}`;
}

/**
 * Returns the `characters` of the page's rendering: those of its content, followed by the
 * `annotationCharacters`, which the covered annotations draw.
 */
export function readRenderedCharacters(
  source: PdfiumDocument,
  { page, pageIndex, rects }: MarkedPage,
): { characters: PageCharacter[]; annotationCharacters: PageCharacter[] } {
  const content = withUprightTextPage(source, pageIndex, readPageCharacters);
  const annotations = findCoveredAnnotations(page, rects);
  if (annotations.length === 0) return { characters: content, annotationCharacters: [] };

  const contentKeys = new Set(content.map(getCharacterKey));
  const isInAnnotation = (character: PageCharacter): boolean =>
    !contentKeys.has(getCharacterKey(character)) &&
    annotations.some(({ bounds }) => isAnchoredIn(character, bounds));
  const flattened = getTextDocument(source, pageIndex);
  const annotationCharacters = withUprightTextPage(flattened, pageIndex, readPageCharacters).map(
    (character) => (isInAnnotation(character) ? character : blankCharacter(character)),
  );
  const separator = content.slice(-1).map(blankCharacter);
  return { characters: [...content, ...separator, ...annotationCharacters], annotationCharacters };
}
