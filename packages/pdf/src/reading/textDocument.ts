import { hideOtherAnnotations } from '../pdfium/annotationAppearances';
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

/** Returns indexes in /Annots. Parses no page content. */
function listTextAnnotations({ pdfium, handle }: PdfiumDocument, pageIndex: number): number[] {
  const length = pdfium.EPDFPage_GetAnnotCountRaw(handle, pageIndex);
  return Array.from({ length }, (_, index) => index).filter((index) => {
    const annotation = pdfium.EPDFPage_GetAnnotRaw(handle, pageIndex, index);
    const subtype = pdfium.FPDFAnnot_GetSubtype(annotation);
    pdfium.FPDFPage_CloseAnnot(annotation);
    return TEXT_ANNOTATION_SUBTYPES.includes(subtype);
  });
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
  const annotationIndexes = listTextAnnotations(original, pageIndex);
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
