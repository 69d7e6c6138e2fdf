import type { PDFDocument } from '@cantoo/pdf-lib';
import { AppError } from '@paperdesk/contracts';
import { inflateRect } from '@paperdesk/geometry';

import { loadDocument, type PdfSource } from '../document/loadDocument';
import { getPage } from '../document/pages';
import { isWhitespace, readPageCharacters } from '../ocr/pageCharacters';
import { listsUndrawnStream } from '../pages/pageResources';
import { type PdfiumDocument, withDocument } from '../pdfium/openDocument';
import { getPageGeometry } from '../pdfium/pageGeometry';
import type { PageRenderer } from '../pdfium/pageRenderer';
import { withTextPage } from '../pdfium/textPage';
import { visitPages } from '../pdfium/visitPages';
import { hasCoveredMarkCopy } from './markCopies';
import type { MarkedPage } from './markedPage';
import { isRegionBlack } from './regionPixels';
import { findCoveredAnnotations } from './removeAnnotations';
import { listOpaqueKeys } from './scrubDocument';
import { isAnchoredIn } from './splitPageText';
import type { TermMatcher } from './termMatcher';
import { listDictionaries, listTextEntries } from './textEntries';

const CHECK_SIDE_PIXELS = 1_200;
/** In em. A text layer rounds the positions of characters. */
const POSITION_TOLERANCE = 0.25;

interface Expectations {
  pageCount: number;
  markedPages: readonly Pick<MarkedPage, 'pageIndex' | 'rects'>[];
  matcher: TermMatcher;
}

/** `description` goes to the log, so it must not quote the document. */
function assertAbsent(isPresent: boolean, description: string): void {
  if (isPresent) throw new AppError('redaction_failed', `the output has ${description}`);
}

function verifyObjects(document: PDFDocument, { markedPages, matcher }: Expectations): void {
  const dictionaries = listDictionaries(document);
  const opaqueKeys = dictionaries.flatMap(listOpaqueKeys);
  assertAbsent(opaqueKeys.length > 0, `an entry /${opaqueKeys[0]}`);
  for (const { text } of listTextEntries(dictionaries)) {
    assertAbsent(matcher.hasMatch(text), 'a string with covered text');
  }
  // Assembly removes every such stream, so one that remains can be the content of a marked page.
  assertAbsent(listsUndrawnStream(document.getPages()), 'a resource that no page draws');
  for (const { pageIndex, rects } of markedPages) {
    const page = getPage(document, pageIndex);
    const annotations = findCoveredAnnotations(page, rects);
    assertAbsent(annotations.length > 0, `an annotation in a region of pageIndex ${pageIndex}`);
    assertAbsent(hasCoveredMarkCopy(page, rects), `a mark in a region of pageIndex ${pageIndex}`);
  }
}

async function verifyPage(
  output: PdfiumDocument,
  { pageIndex, rects }: Expectations['markedPages'][number],
  pageRenderer: PageRenderer,
): Promise<void> {
  const hasCoveredText = withTextPage(output, pageIndex, readPageCharacters)
    .filter((character) => !isWhitespace(character))
    .some((character) =>
      rects.some((rect) =>
        isAnchoredIn(character, inflateRect(rect, -POSITION_TOLERANCE * character.fontSize)),
      ),
    );
  assertAbsent(hasCoveredText, `text in a region of pageIndex ${pageIndex}`);

  const geometry = getPageGeometry(output, pageIndex);
  const scale = CHECK_SIDE_PIXELS / Math.max(geometry.width, geometry.height);
  const isBlack = await pageRenderer.renderPage(output, { pageIndex, scale }, (bitmap) =>
    rects.every((rect) => isRegionBlack(bitmap, geometry, rect)),
  );
  assertAbsent(!isBlack, `bright pixels in a region of pageIndex ${pageIndex}`);
}

/**
 * Parses the serialized `file` anew and throws `redaction_failed` unless the covered content is
 * absent from it. Calls `onPageVerified` after each marked page.
 */
export async function verifyRedaction(
  file: PdfSource,
  expectations: Expectations,
  pageRenderer: PageRenderer,
  onPageVerified: () => Promise<void>,
): Promise<void> {
  const pageCount = withDocument(
    file.pdfium,
    file.bytes,
    file.password,
    (output) => output.pageCount,
  );
  assertAbsent(pageCount !== expectations.pageCount, `pageCount ${pageCount}`);
  verifyObjects((await loadDocument(file)).document, expectations);
  await visitPages(file, expectations.markedPages, async (output, markedPage) => {
    await verifyPage(output, markedPage, pageRenderer);
    await onPageVerified();
  });
}
