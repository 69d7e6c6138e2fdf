import { type PDFDict, type PDFDocument, PDFName } from '@cantoo/pdf-lib';

import { listNormalAppearances } from '../annotations/appearances';
import { summarizeContent } from '../document/contentSummary';
import type { LoadFont } from '../text/fonts';
import { needsAppearances } from './fieldEntries';
import { fillFields } from './fillFields';
import { listFields } from './readForm';
import { losesContentInRedraw } from './redrawLoss';

const APPEARANCES_KEY = PDFName.of('AP');

function drawsText(widget: PDFDict): boolean {
  return summarizeContent(listNormalAppearances(widget))?.names.has('Font') ?? false;
}

/** A value that the bundled fonts cannot draw keeps its stored appearance, unless that is blank. */
async function generateAppearances(document: PDFDocument, loadFont: LoadFont): Promise<void> {
  const fields = listFields(document);
  const storedAppearances = fields
    .flatMap(({ widgets }) => widgets)
    .filter(({ dict }) => drawsText(dict))
    .map(({ dict }) => ({ dict, appearances: dict.get(APPEARANCES_KEY) }));
  await fillFields(document, fields, {}, loadFont);
  for (const { dict, appearances } of storedAppearances) {
    if (appearances && !dict.has(APPEARANCES_KEY)) dict.set(APPEARANCES_KEY, appearances);
  }
}

/**
 * Prepares `documents` for a merge. /NeedAppearances in one of them makes readers redraw the fields
 * of all. If that would lose content of another, the flagged ones get their appearances now.
 */
export async function reconcileAppearances(
  documents: readonly PDFDocument[],
  loadFont: LoadFont,
): Promise<void> {
  const flaggedDocuments = documents.filter(needsAppearances);
  if (flaggedDocuments.length === 0) return;
  const otherDocuments = documents.filter((document) => !needsAppearances(document));
  const losses = await Promise.all(
    otherDocuments.map((document) => losesContentInRedraw(document, loadFont)),
  );
  if (!losses.includes(true)) return;
  for (const document of flaggedDocuments) await generateAppearances(document, loadFont);
}
