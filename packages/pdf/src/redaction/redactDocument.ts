import type { PDFDocument } from '@cantoo/pdf-lib';
import type { RedactionRegion } from '@paperdesk/contracts';

import { loadDocument } from '../document/loadDocument';
import { getPage } from '../document/pages';
import { getEmbeddedSize } from '../images/sizeBudget';
import { createTextLayerWriter } from '../ocr/textLayer';
import { assertPdfSize, type PdfiumDocument } from '../pdfium/openDocument';
import { copyResourcesToAppearances } from './appearanceResources';
import { assembleRedacted } from './assembleRedacted';
import { CoveredTerms } from './coveredTerms';
import { cropsMarkedContent, hidesImagePart } from './hiddenCopies';
import { readUnmarkedText } from './hiddenText';
import { redactMarkCopies } from './markCopies';
import type { MarkedPage } from './markedPage';
import { type CoveredContent, readCoveredContent } from './readCoveredContent';
import type { RedactionServices } from './redactionServices';
import { selectRemovedAnnotations } from './removeAnnotations';
import { createReplacementPage, type ReplacementPage } from './replacementPage';
import type { TermMatcher } from './termMatcher';
import { verifyRedaction } from './verifyRedaction';

interface Redaction {
  bytes: Uint8Array;
  /** Matches the text that was removed from the file's strings. */
  matcher: TermMatcher;
  /** The number of annotations outside the regions that were removed for showing covered text. */
  duplicateCount: number;
}

function groupRegions(
  document: PDFDocument,
  regions: readonly RedactionRegion[],
): Map<number, MarkedPage> {
  const markedPages = new Map<number, MarkedPage>();
  for (const { pageIndex, rect } of regions) {
    const rects = [...(markedPages.get(pageIndex)?.rects ?? []), rect];
    markedPages.set(pageIndex, { page: getPage(document, pageIndex), pageIndex, rects });
  }
  return markedPages;
}

/**
 * Returns a verified copy of `source`, with the same protection, that lacks the content under
 * `regions`. Throws `redaction_failed` if the verification finds any of it.
 */
export async function redactDocument(
  source: PdfiumDocument,
  regions: readonly RedactionRegion[],
  services: RedactionServices,
): Promise<Redaction> {
  const input = await loadDocument(source);
  const pages = input.document.getPages();
  const pageCount = pages.length;
  const markedPages = groupRegions(input.document, regions);
  for (const { page, rects } of markedPages.values()) redactMarkCopies(page, rects);
  // This follows `redactMarkCopies`, which rebuilds appearances.
  pages.forEach(copyResourcesToAppearances);

  const contents: CoveredContent[] = [];
  await services.withRecognizer(async (recognizeRegion) => {
    for (const markedPage of markedPages.values()) {
      await services.reportProgress(0, pageCount);
      contents.push(await readCoveredContent(source, markedPage, recognizeRegion));
    }
  });
  const extractedTexts = contents.flatMap((content) => content.extractedTexts);
  const recognizedTexts = contents.flatMap((content) => content.recognizedTexts);
  const terms = new CoveredTerms([...extractedTexts, ...recognizedTexts]);
  const imageParts = contents.flatMap((content) => content.imageParts);
  const covered = contents.flatMap(({ annotations }) => annotations);
  const { removed, duplicateCount } = selectRemovedAnnotations(pages, new Set(covered), terms);

  const textWriter = createTextLayerWriter(input.document.context, services.font);
  // Where a region shows words but has no text, the page's text can have them at a wrong position.
  const omittedText = new CoveredTerms(recognizedTexts).phraseMatcher;
  const layerOptions = { textWriter, omittedText, coveredText: terms.phraseMatcher };
  const replacements = new Map<number, ReplacementPage>();
  let imageBytes = 0;
  async function replacePage(markedPage: MarkedPage): Promise<void> {
    const { text, ...replacement } = await createReplacementPage(
      source,
      markedPage,
      layerOptions,
      services,
    );
    replacements.set(markedPage.pageIndex, replacement);
    terms.exemptWords(text);
    imageBytes += getEmbeddedSize(replacement.image);
    assertPdfSize(imageBytes);
  }

  const hiddenTermsByPage = new Map<MarkedPage, string[]>();
  for (const [pageIndex, page] of pages.entries()) {
    await services.reportProgress(pageIndex, pageCount);
    const markedPage = markedPages.get(pageIndex) ?? { page, pageIndex, rects: [] };
    const isReplaced =
      markedPages.has(pageIndex) ||
      cropsMarkedContent(source, markedPage, [...markedPages.values()]) ||
      hidesImagePart(source, pageIndex, imageParts);
    if (isReplaced) {
      await replacePage(markedPage);
    } else {
      const text = await readUnmarkedText(source, markedPage, terms, services.pageRenderer);
      terms.exemptWords(text.shownText);
      hiddenTermsByPage.set(markedPage, text.hiddenTerms);
    }
  }
  // Only now is it known which covered words no page shows.
  const matcher = terms.createMatcher();
  for (const [markedPage, hiddenTerms] of hiddenTermsByPage) {
    if (!hiddenTerms.some((term) => matcher.hasMatch(term))) continue;
    await services.reportProgress(pageCount, pageCount);
    await replacePage(markedPage);
  }
  textWriter.embedFont();

  const plan = { replacements, removedAnnotations: removed, matcher };
  const bytes = await assembleRedacted(input, plan, services);
  await verifyRedaction(
    { pdfium: source.pdfium, bytes, password: source.password },
    { pageCount, markedPages: [...markedPages.values()], matcher },
    services.pageRenderer,
    () => services.reportProgress(pageCount, pageCount),
  );
  return { bytes, matcher, duplicateCount };
}
