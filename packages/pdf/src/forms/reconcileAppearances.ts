import type { PDFDocument } from '@cantoo/pdf-lib';

import { lookupDicts, lookupElements } from '../document/lookup';
import { decodeText } from '../document/objectText';
import type { LoadFont } from '../text/fonts';
import { listAncestry, needsAppearances } from './fieldEntries';
import { fillFields } from './fillFields';
import { listFields } from './readForm';

const NON_LATIN1_CHARACTER = /[\u0100-\uffff]/;

function hasNonLatinValue(document: PDFDocument): boolean {
  return document
    .getPages()
    .flatMap(({ node }) => lookupDicts(node, 'Annots'))
    .flatMap(listAncestry)
    .flatMap((field) => lookupElements(field, 'V'))
    .some((value) => NON_LATIN1_CHARACTER.test(decodeText(document.context.lookup(value))));
}

/**
 * Prepares `documents` for a merge. /NeedAppearances in one of them would make readers redraw the
 * fields of all in fonts that lack most scripts, so that document gets its appearances now.
 */
export async function reconcileAppearances(
  documents: readonly PDFDocument[],
  loadFont: LoadFont,
): Promise<void> {
  const flaggedDocuments = documents.filter(needsAppearances);
  const otherDocuments = documents.filter((document) => !needsAppearances(document));
  if (flaggedDocuments.length === 0 || !otherDocuments.some(hasNonLatinValue)) return;
  for (const document of flaggedDocuments) {
    await fillFields(document, listFields(document), {}, loadFont);
  }
}
