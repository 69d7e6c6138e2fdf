import type { Pdfium } from './pdfium';

const FPDF_ANNOT_APPEARANCEMODE_NORMAL = 0;
const FPDF_ANNOT_FLAG_HIDDEN = 2;

/** The FPDF_ANNOT_* subtypes for which rendering does not generate an appearance by itself. */
const SUBTYPES = Object.values({ freeText: 3, line: 4, polygon: 7, polyline: 8 });

/** Makes annotations without /AP visible. Changes only the loaded objects, not the file. */
export function generateMissingAppearances(pdfium: Pdfium, pageHandle: number): void {
  const annotationCount = pdfium.FPDFPage_GetAnnotCount(pageHandle);
  for (let annotationIndex = 0; annotationIndex < annotationCount; annotationIndex++) {
    const annotation = pdfium.FPDFPage_GetAnnot(pageHandle, annotationIndex);
    if (
      SUBTYPES.includes(pdfium.FPDFAnnot_GetSubtype(annotation)) &&
      !pdfium.EPDFAnnot_HasAppearanceStream(annotation, FPDF_ANNOT_APPEARANCEMODE_NORMAL)
    ) {
      pdfium.EPDFAnnot_GenerateAppearance(annotation);
    }
    pdfium.FPDFPage_CloseAnnot(annotation);
  }
}

/**
 * Hides each annotation whose index in /Annots is not in `visibleIndexes`. Returns a function that
 * restores their flags.
 */
export function hideOtherAnnotations(
  pdfium: Pdfium,
  pageHandle: number,
  visibleIndexes: readonly number[],
): () => void {
  const originalFlags = new Map<number, number>();
  const annotationCount = pdfium.FPDFPage_GetAnnotCount(pageHandle);
  for (let annotationIndex = 0; annotationIndex < annotationCount; annotationIndex++) {
    if (visibleIndexes.includes(annotationIndex)) continue;
    const annotation = pdfium.FPDFPage_GetAnnot(pageHandle, annotationIndex);
    originalFlags.set(annotation, pdfium.FPDFAnnot_GetFlags(annotation));
  }
  originalFlags.forEach((flags, annotation) =>
    pdfium.FPDFAnnot_SetFlags(annotation, flags | FPDF_ANNOT_FLAG_HIDDEN),
  );
  return () =>
    originalFlags.forEach((flags, annotation) => {
      pdfium.FPDFAnnot_SetFlags(annotation, flags);
      pdfium.FPDFPage_CloseAnnot(annotation);
    });
}
