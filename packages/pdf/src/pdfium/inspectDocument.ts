import type { DocumentInfo } from '@paperdesk/contracts';

import { supportsIncrementalUpdate } from '../document/crossReference';
import { hasEndMarker } from './fileStructure';
import type { PdfiumDocument } from './openDocument';
import { getPageGeometry, hasPageDictionary } from './pageGeometry';

/** 1-based bit positions in /P (ISO 32000-2, table 22). */
const PERMISSION_BITS = { modify: 4, annotate: 6, fillForms: 9, assemble: 11 };

/** The app inspects a file when it validates it, and again for each screen and edit. */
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

/** PDFium also lists signature fields that nobody has signed. Those have no /ByteRange. */
function listSignatures({ pdfium, handle }: PdfiumDocument): number[] {
  const fields = Array.from({ length: pdfium.FPDF_GetSignatureCount(handle) }, (_, fieldIndex) =>
    pdfium.FPDF_GetSignatureObject(handle, fieldIndex),
  );
  return fields.filter((field) => pdfium.FPDFSignatureObj_GetByteRange(field, 0, 0) > 0);
}

/** PDFium returns 0 for a signature that does not certify the document. */
function readCertificationLevel(
  { pdfium }: PdfiumDocument,
  signatures: readonly number[],
): number | undefined {
  const levels = signatures.map((field) => pdfium.FPDFSignatureObj_GetDocMDPPermission(field));
  return levels.find((level) => level > 0);
}

/** PDFium trusts /Count. In a complete file, pages missing from the end mean that it is too high. */
function countPages(document: PdfiumDocument): number {
  let { pageCount } = document;
  if (!hasEndMarker(document.bytes)) return pageCount;
  while (pageCount > 1 && !hasPageDictionary(document, pageCount - 1)) pageCount--;
  return pageCount;
}

function readDocumentInfo(document: PdfiumDocument): DocumentInfo {
  const { pdfium, handle, needsPassword } = document;
  const pageCount = countPages(document);
  const signatures = listSignatures(document);
  return {
    pageCount,
    pages: Array.from({ length: pageCount }, (_, pageIndex) =>
      getPageGeometry(document, pageIndex),
    ),
    isEncrypted: pdfium.EPDF_IsEncrypted(handle),
    needsPassword,
    permissions: readPermissions(document),
    signatureCount: signatures.length,
    certificationLevel: readCertificationLevel(document, signatures),
    supportsIncrementalUpdate: supportsIncrementalUpdate(document.bytes),
  };
}

/** Throws `corrupt_file` if a page is missing. Parses no page content. */
export function inspectDocument(document: PdfiumDocument): DocumentInfo {
  const info = infoCache.get(document) ?? readDocumentInfo(document);
  infoCache.set(document, info);
  return info;
}
