import { hideOtherAnnotations } from '../pdfium/annotationAppearances';
import { openDocument, type PdfiumDocument } from '../pdfium/openDocument';
import { PageLoader } from '../pdfium/pageLoader';
import { ANNOTATION_SUBTYPES, findAnnotationIndexes } from './findAnnotationIndexes';

const FLAT_NORMALDISPLAY = 0;

/** A second handle of a file, which is modified in memory and never saved. */
interface FlattenedCopy {
  document: PdfiumDocument;
  loader: PageLoader;
  pageIndexes: Set<number>;
}

const flattenedCopies = new WeakMap<PdfiumDocument, FlattenedCopy>();

function createFlattenedCopy(original: PdfiumDocument): FlattenedCopy {
  const document = openDocument(original.pdfium, original.bytes, original.password);
  original.addCloseListener(document.close);
  const copy = { document, loader: new PageLoader(document), pageIndexes: new Set<number>() };
  flattenedCopies.set(original, copy);
  return copy;
}

/**
 * Returns a document whose page content has all text that the page displays. PDFium extracts none
 * from form fields and annotations, so a page that has those is flattened in a copy, without links.
 */
export function getTextDocument(original: PdfiumDocument, pageIndex: number): PdfiumDocument {
  const { freeText, stamp, widget } = ANNOTATION_SUBTYPES;
  const annotationIndexes = findAnnotationIndexes(original, pageIndex, [freeText, stamp, widget]);
  if (annotationIndexes.length === 0) return original;
  const { document, loader, pageIndexes } =
    flattenedCopies.get(original) ?? createFlattenedCopy(original);
  if (!pageIndexes.has(pageIndex)) {
    const pageHandle = loader.loadPage(pageIndex);
    hideOtherAnnotations(document.pdfium, pageHandle, annotationIndexes);
    document.pdfium.FPDFPage_Flatten(pageHandle, FLAT_NORMALDISPLAY);
    loader.closePage();
    pageIndexes.add(pageIndex);
  }
  return document;
}
