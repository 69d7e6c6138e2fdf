import type { PDFDocument } from '@cantoo/pdf-lib';

import type { LoadFont } from '../text/fonts';
import { needsAppearances } from './fieldEntries';
import { fillFields } from './fillFields';
import { listFields } from './readForm';
import { losesContentInRedraw } from './redrawLoss';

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
  for (const document of flaggedDocuments) {
    await fillFields(document, listFields(document), {}, loadFont);
  }
}
