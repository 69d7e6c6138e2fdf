/** Tools that copy pages often keep their widgets and drop the /AcroForm that lists them. */
import { PDFName, type PDFDocument } from '@cantoo/pdf-lib';

import { lookupElements } from '../document/lookup';
import type { PdfiumDocument } from '../pdfium/openDocument';
import { ANNOTATION_SUBTYPES, findAnnotationIndexes } from '../reading/findAnnotationIndexes';
import { getFormDict, listAncestry } from './fieldEntries';
import type { StoredField } from './readForm';

const FORMTYPE_NONE = 0;
/** Parsing every link of a long book would delay its first pages. */
const MAX_SCANNED_PAGE_COUNT = 20;

export function hasFormDict({ pdfium, handle }: PdfiumDocument): boolean {
  return pdfium.FPDF_GetFormType(handle) !== FORMTYPE_NONE;
}

/** Returns true if the document has /AcroForm, or a widget on one of its first pages. */
export function hasForm(document: PdfiumDocument): boolean {
  if (hasFormDict(document)) return true;
  const pageIndexes = [...Array(Math.min(document.pageCount, MAX_SCANNED_PAGE_COUNT)).keys()];
  return pageIndexes.some(
    (pageIndex) =>
      findAnnotationIndexes(document, pageIndex, [ANNOTATION_SUBTYPES.widget]).length > 0,
  );
}

/** Rebuilds a missing or empty /Fields, so that other software finds the values. */
export function registerOrphanFields(document: PDFDocument, fields: readonly StoredField[]): void {
  const { catalog, context } = document;
  const formDict = getFormDict(document);
  if (fields.length === 0 || lookupElements(formDict, 'Fields').length > 0) return;

  const roots = new Set(
    fields.flatMap(({ widgets }) => widgets.flatMap(({ dict }) => listAncestry(dict).slice(-1))),
  );
  const refs = new Map(context.enumerateIndirectObjects().map(([ref, object]) => [object, ref]));
  const Fields = context.obj([...roots].map((root) => refs.get(root) ?? root));
  if (formDict) formDict.set(PDFName.of('Fields'), Fields);
  else catalog.set(PDFName.of('AcroForm'), context.obj({ Fields }));
}
