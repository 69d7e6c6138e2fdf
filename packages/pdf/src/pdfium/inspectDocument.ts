import { PDFContext } from '@cantoo/pdf-lib';
import type { DocumentInfo, DocumentSummary, PageGeometry } from '@paperdesk/contracts';

import { openOriginal } from '../document/indexedFile';
import { inspectSignatures } from '../signatures/certificateSignatures';
import { hasEndMarker } from './fileStructure';
import type { PdfiumDocument } from './openDocument';
import { getPageGeometry, hasPageDictionary } from './pageGeometry';

/** 1-based bit positions in /P (ISO 32000-2, table 22). */
const PERMISSION_BITS = { modify: 4, annotate: 6, fillForms: 9, assemble: 11 };

/** The app verifies a file when it stores it, and inspects it for each screen and edit. */
const pageCache = new WeakMap<PdfiumDocument, PageGeometry[]>();
const infoCache = new WeakMap<PdfiumDocument, DocumentInfo>();

function readPermissions({ pdfium, handle }: PdfiumDocument): DocumentInfo['permissions'] {
  const flags = pdfium.FPDF_GetDocPermissions(handle);
  const isSet = (position: number): boolean => (flags & (1 << (position - 1))) !== 0;
  const hasExtendedBits = pdfium.FPDF_GetSecurityHandlerRevision(handle) >= 3;
  const canModify = isSet(PERMISSION_BITS.modify);
  const canAnnotate = isSet(PERMISSION_BITS.annotate);
  return {
    canModify,
    canAnnotate,
    canFillForms: canAnnotate || (hasExtendedBits && isSet(PERMISSION_BITS.fillForms)),
    canAssemble: canModify || (hasExtendedBits && isSet(PERMISSION_BITS.assemble)),
  };
}

/** PDFium trusts /Count. In a complete file, pages missing from the end mean that it is too high. */
function countPages(document: PdfiumDocument): number {
  let { pageCount } = document;
  if (!hasEndMarker(document.bytes)) return pageCount;
  while (pageCount > 1 && !hasPageDictionary(document, pageCount - 1)) pageCount--;
  return pageCount;
}

function readPages(document: PdfiumDocument): PageGeometry[] {
  const pages =
    pageCache.get(document) ??
    Array.from({ length: countPages(document) }, (_, index) => getPageGeometry(document, index));
  pageCache.set(document, pages);
  return pages;
}

function readDocumentInfo(document: PdfiumDocument): DocumentInfo {
  const { pdfium, handle, needsPassword } = document;
  const pages = readPages(document);
  const original = openOriginal(document, PDFContext.create());
  return {
    pageCount: pages.length,
    pages,
    isEncrypted: pdfium.EPDF_IsEncrypted(handle),
    needsPassword,
    permissions: readPermissions(document),
    ...inspectSignatures(document, original),
    supportsIncrementalUpdate: original !== undefined,
  };
}

/** Throws `corrupt_file` if a page is missing. Parses no page content. */
export function inspectDocument(document: PdfiumDocument): DocumentInfo {
  const info = infoCache.get(document) ?? readDocumentInfo(document);
  infoCache.set(document, info);
  return info;
}

/** Makes the checks of `inspectDocument`, without a second parse in pdf-lib. */
export function verifyDocument(document: PdfiumDocument): DocumentSummary {
  return {
    pageCount: readPages(document).length,
    needsPassword: document.needsPassword,
    firstPage: getPageGeometry(document, 0),
  };
}
