import type { EngineResult } from '@paperdesk/contracts';

import type { PdfiumDocument } from '../pdfium/openDocument';
import { getPageGeometry } from '../pdfium/pageGeometry';
import { withTextPage } from '../pdfium/textPage';
import { measureCharacters, readCharacters } from './characters';
import { groupLines } from './groupLines';
import { readLinks } from './readLinks';
import { getTextDocument } from './textDocument';
import { withUprightTextPage } from './uprightTextPage';

/** Two decimals take a third of the bytes of a full double on the bridge. */
function roundExtent([start, end]: [number, number]): [number, number] {
  return [Math.round(start * 100) / 100, Math.round(end * 100) / 100];
}

/** Returns the text and the links inside the page's crop box. */
export function readPage(document: PdfiumDocument, pageIndex: number): EngineResult<'readPage'> {
  const { cropBox } = getPageGeometry(document, pageIndex);
  const textDocument = getTextDocument(document, pageIndex);
  return withUprightTextPage(textDocument, pageIndex, (page) => {
    const characters = readCharacters(page);
    const range = { startIndex: 0, endIndex: characters.length };
    const { text, lines } = groupLines(measureCharacters(page, characters, range), cropBox);
    const words = new Intl.Segmenter(undefined, { granularity: 'word' }).segment(text);
    return {
      text,
      lines: lines.map((line) => ({ ...line, extents: line.extents.map(roundExtent) })),
      wordBoundaries: Array.from(words, ({ index }) => index),
      links:
        textDocument === document
          ? readLinks(document, page, cropBox)
          : withTextPage(document, pageIndex, (original) => readLinks(document, original, cropBox)),
    };
  });
}
