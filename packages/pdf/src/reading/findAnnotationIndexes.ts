import type { PdfiumDocument } from '../pdfium/openDocument';

/** FPDF_ANNOT_*. */
export const ANNOTATION_SUBTYPES = { freeText: 3, stamp: 13, widget: 20 };

/** Returns the indexes in /Annots of the annotations with one of `subtypes`. Parses no content. */
export function findAnnotationIndexes(
  { pdfium, handle }: PdfiumDocument,
  pageIndex: number,
  subtypes: readonly number[],
): number[] {
  const length = pdfium.EPDFPage_GetAnnotCountRaw(handle, pageIndex);
  return Array.from({ length }, (_, index) => index).filter((index) => {
    const annotation = pdfium.EPDFPage_GetAnnotRaw(handle, pageIndex, index);
    const subtype = pdfium.FPDFAnnot_GetSubtype(annotation);
    pdfium.FPDFPage_CloseAnnot(annotation);
    return subtypes.includes(subtype);
  });
}
