import type { Point } from '@paperdesk/contracts';
import { getBoundingRect } from '@paperdesk/geometry';

import { withMemory } from './memory';
import type { Pdfium } from './pdfium';

const FPDF_ANNOT_APPEARANCEMODE_NORMAL = 0;
const FPDF_ANNOT_FLAG_HIDDEN = 2;
const FPDF_ANNOT_INK = 15;
const FLOAT_BYTES = 4;

/** The FPDF_ANNOT_* subtypes for which rendering does not generate an appearance by itself. */
const SUBTYPES = Object.values({ freeText: 3, line: 4, polygon: 7, polyline: 8 });

function readInkPoints(pdfium: Pdfium, annotation: number, pathIndex: number): Point[] {
  const pointCount = pdfium.FPDFAnnot_GetInkListPath(annotation, pathIndex, 0, 0);
  return withMemory(pdfium, 2 * FLOAT_BYTES * pointCount, (pointer) => {
    pdfium.FPDFAnnot_GetInkListPath(annotation, pathIndex, pointer, pointCount);
    const readFloat = (index: number): number =>
      pdfium.pdfium.getValue(pointer + index * FLOAT_BYTES, 'float');
    return Array.from({ length: pointCount }, (_, index): Point => [
      readFloat(2 * index),
      readFloat(2 * index + 1),
    ]);
  });
}

/** PDFium clips generated ink to /Rect plus the line width, and some writers miscalculate /Rect. */
function fitRectToInk(pdfium: Pdfium, annotation: number): void {
  const points = Array.from(
    { length: pdfium.FPDFAnnot_GetInkListCount(annotation) },
    (_, pathIndex) => readInkPoints(pdfium, annotation, pathIndex),
  ).flat();
  if (points.length === 0) return;
  const { x, y, width, height } = getBoundingRect(points);
  withMemory(pdfium, 4 * FLOAT_BYTES, (pointer) => {
    // FS_RECTF: left, top, right, bottom.
    [x, y + height, x + width, y].forEach((value, index) =>
      pdfium.pdfium.setValue(pointer + index * FLOAT_BYTES, value, 'float'),
    );
    pdfium.FPDFAnnot_SetRect(annotation, pointer);
  });
}

/** Makes annotations without /AP visible. Changes only the loaded objects, not the file. */
export function generateMissingAppearances(pdfium: Pdfium, pageHandle: number): void {
  const annotationCount = pdfium.FPDFPage_GetAnnotCount(pageHandle);
  for (let annotationIndex = 0; annotationIndex < annotationCount; annotationIndex++) {
    const annotation = pdfium.FPDFPage_GetAnnot(pageHandle, annotationIndex);
    if (!pdfium.EPDFAnnot_HasAppearanceStream(annotation, FPDF_ANNOT_APPEARANCEMODE_NORMAL)) {
      const subtype = pdfium.FPDFAnnot_GetSubtype(annotation);
      if (subtype === FPDF_ANNOT_INK) fitRectToInk(pdfium, annotation);
      if (SUBTYPES.includes(subtype)) pdfium.EPDFAnnot_GenerateAppearance(annotation);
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
