import {
  PDFDict,
  type PDFDocument,
  PDFName,
  type PDFObject,
  PDFPage,
  PDFPageLeaf,
  PDFRef,
} from '@cantoo/pdf-lib';

import type { PdfiumDocument } from '../pdfium/openDocument';
import { lookupElements } from './lookup';
import { lookupNumbers } from './lookupGeometry';
import { normalizePageTree } from './pageTree';

/** By page index. An entry is undefined if only `normalizePageTree` can resolve that page. */
const lazyPageRefs = new WeakMap<PDFDocument, (PDFRef | undefined)[]>();

/**
 * Returns the entries of the /Kids arrays, which have the generation numbers that PDFium omits. It
 * does not load the kids of a node whose /Count is their number, since those are usually pages.
 */
function listKids({ context, catalog }: PDFDocument): Set<PDFObject> {
  const allKids = new Set<PDFObject>();
  // The iteration also visits the entries that it adds, each once.
  const entries = new Set([catalog.get(PDFName.of('Pages'))]);
  for (const entry of entries) {
    const node = context.lookup(entry);
    if (!(node instanceof PDFDict)) continue;
    const kids = lookupElements(node, 'Kids');
    kids.forEach((kid) => allKids.add(kid));
    if (lookupNumbers(node, 'Count')[0] !== kids.length) kids.forEach((kid) => entries.add(kid));
  }
  return allKids;
}

/** Defers `normalizePageTree`, which parses every page, until the pages are listed. */
export function enableLazyPageTree(
  document: PDFDocument,
  { pdfium, handle, pageCount }: PdfiumDocument,
): void {
  const kids = listKids(document);
  const pageRefs = Array.from({ length: pageCount }, (_, pageIndex) => {
    const ref = PDFRef.of(pdfium.EPDFDoc_GetPageObjectNumberByIndex(handle, pageIndex));
    return kids.has(ref) ? ref : undefined;
  });
  lazyPageRefs.set(document, pageRefs);
  const getPages = document.getPages.bind(document);
  document.getPages = () => {
    if (lazyPageRefs.delete(document)) normalizePageTree(document);
    return getPages();
  };
}

/** Returns undefined unless the tree is lazy, and the page is well-formed and listed only once. */
export function findPageLazily(document: PDFDocument, pageIndex: number): PDFPage | undefined {
  const pageRefs = lazyPageRefs.get(document) ?? [];
  const ref = pageRefs[pageIndex];
  if (ref === undefined || pageRefs.indexOf(ref) !== pageRefs.lastIndexOf(ref)) return undefined;
  const node = document.context.lookup(ref);
  return node instanceof PDFPageLeaf ? PDFPage.of(node, ref, document) : undefined;
}
