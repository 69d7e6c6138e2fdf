import { openDocument, type PdfiumDocument } from '../pdfium/openDocument';
import { PageLoader } from '../pdfium/pageLoader';

/** FPDF_ANNOT_FREETEXT, FPDF_ANNOT_STAMP and FPDF_ANNOT_WIDGET. */
const TEXT_ANNOTATION_SUBTYPES = [3, 13, 20];
const FLAT_NORMALDISPLAY = 0;

/** A second handle of a file, which is modified in memory and never saved. */
interface FlattenedCopy {
  document: PdfiumDocument;
  loader: PageLoader;
  pageIndexes: Set<number>;
}

const flattenedCopies = new WeakMap<PdfiumDocument, FlattenedCopy>();

/** Parses no page content. */
function hasTextAnnotation({ pdfium, handle }: PdfiumDocument, pageIndex: number): boolean {
  const annotationCount = pdfium.EPDFPage_GetAnnotCountRaw(handle, pageIndex);
  for (let index = 0; index < annotationCount; index++) {
    const annotation = pdfium.EPDFPage_GetAnnotRaw(handle, pageIndex, index);
    const subtype = pdfium.FPDFAnnot_GetSubtype(annotation);
    pdfium.FPDFPage_CloseAnnot(annotation);
    if (TEXT_ANNOTATION_SUBTYPES.includes(subtype)) return true;
  }
  return false;
}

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
  if (!hasTextAnnotation(original, pageIndex)) return original;
  const { document, loader, pageIndexes } =
    flattenedCopies.get(original) ?? createFlattenedCopy(original);
  if (!pageIndexes.has(pageIndex)) {
    document.pdfium.FPDFPage_Flatten(loader.loadPage(pageIndex), FLAT_NORMALDISPLAY);
    loader.closePage();
    pageIndexes.add(pageIndex);
  }
  return document;
}
