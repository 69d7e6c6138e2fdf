import { readFileSync } from 'node:fs';

import { withDocument } from '../../src/pdfium/openDocument';
import { createQueryPattern } from '../../src/reading/matchText';
import { searchPage } from '../../src/reading/searchPage';
import { pdfium } from '../support/pdfFiles';
import { buildPdf } from '../support/rawPdf';

export function withPdfFile(pdfPath, readDocument) {
  return withDocument(pdfium, readFileSync(pdfPath), undefined, readDocument);
}

/** `objects` are those of `buildPdf`. */
export function withRawPdf(objects, readDocument) {
  return withDocument(pdfium, Buffer.from(buildPdf(objects), 'latin1'), undefined, readDocument);
}

export function searchFirstPage(document, query) {
  return searchPage(document, 0, createQueryPattern(query)).matches;
}
