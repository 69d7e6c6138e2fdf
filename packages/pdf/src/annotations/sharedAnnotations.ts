import type { PDFDict, PDFDocument, PDFObject } from '@cantoo/pdf-lib';

import { lookupElements } from '../document/lookup';

const sharedAnnotationsByDocument = new WeakMap<PDFDocument, Set<PDFObject | undefined>>();

/** Compares references, so it parses every page but only the annotations that it returns. */
function findSharedAnnotations(document: PDFDocument): Set<PDFObject | undefined> {
  const visitedEntries = new Set<PDFObject>();
  const sharedAnnotations = new Set<PDFObject | undefined>();
  for (const { node } of document.getPages()) {
    for (const entry of new Set(lookupElements(node, 'Annots'))) {
      if (visitedEntries.has(entry)) sharedAnnotations.add(document.context.lookup(entry));
      visitedEntries.add(entry);
    }
  }
  return sharedAnnotations;
}

/**
 * Returns true if several pages list `annotation`. ISO 32000-2, 12.5.2 forbids that, but some tools
 * duplicate a page this way, and leave /P referring to the original.
 */
export function isSharedAnnotation(document: PDFDocument, annotation: PDFDict): boolean {
  const annotations = sharedAnnotationsByDocument.get(document) ?? findSharedAnnotations(document);
  sharedAnnotationsByDocument.set(document, annotations);
  return annotations.has(annotation);
}
