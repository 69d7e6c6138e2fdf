/** XFA resources of an interactive form (ISO 32000-1, 12.7.8). */
import { PDFBool, PDFName, PDFRawStream, type PDFDocument } from '@cantoo/pdf-lib';
import { AppError, type Form } from '@paperdesk/contracts';

import { decodeStream } from '../document/decodeStream';
import { isPdfString, lookupDict, lookupElements, lookupValue } from '../document/lookup';
import { getFormDict } from './fieldEntries';

export function getXfaKind(document: PDFDocument): Form['xfaKind'] {
  const formDict = getFormDict(document);
  if (lookupElements(formDict, 'XFA').length === 0) return 'none';
  // Empty /Fields is no evidence: some tools flatten a form and leave its XFA behind.
  return lookupValue(document.catalog, 'NeedsRendering') === PDFBool.True ? 'dynamic' : 'hybrid';
}

/** Returns the XML that contains the template: its packet, or the whole of an undivided resource. */
export function readXfaTemplate(document: PDFDocument): Uint8Array | undefined {
  const elements = lookupElements(getFormDict(document), 'XFA').map((element) =>
    document.context.lookup(element),
  );
  const nameIndex = elements.findIndex(
    (element) => isPdfString(element) && element.decodeText() === 'template',
  );
  const stream = elements[nameIndex + 1];
  return stream instanceof PDFRawStream ? decodeStream(stream) : undefined;
}

/**
 * Acrobat shows the XFA copy of a hybrid form's pages and values. Without it, all readers show the
 * same. Throws `unsupported` for a dynamic form, which has no other copy.
 */
export function removeXfa(document: PDFDocument): void {
  const xfaKind = getXfaKind(document);
  if (xfaKind === 'none') return;
  if (xfaKind === 'dynamic') {
    throw new AppError('unsupported', 'inputFile is a dynamic XFA form, which cannot be filled');
  }
  getFormDict(document)?.delete(PDFName.of('XFA'));
  // The removal invalidates a usage rights signature (12.8.2.3), about which Acrobat would warn.
  const permissions = lookupDict(document.catalog, 'Perms');
  for (const key of ['UR', 'UR3']) permissions?.delete(PDFName.of(key));
}
