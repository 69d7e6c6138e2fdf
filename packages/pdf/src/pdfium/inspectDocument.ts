import type { DocumentInfo } from '@paperdesk/contracts';

import { supportsIncrementalUpdate } from '../document/crossReference';
import type { PdfiumDocument } from './openDocument';
import { getPageGeometry } from './pageGeometry';

/** 1-based bit positions in /P (ISO 32000-2, table 22). */
const PERMISSION_BITS = { modify: 4, annotate: 6, fillForms: 9, assemble: 11 };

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
function countSignatures({ pdfium, handle }: PdfiumDocument): number {
  const fields = Array.from({ length: pdfium.FPDF_GetSignatureCount(handle) }, (_, fieldIndex) =>
    pdfium.FPDF_GetSignatureObject(handle, fieldIndex),
  );
  return fields.filter((field) => pdfium.FPDFSignatureObj_GetByteRange(field, 0, 0) > 0).length;
}

/** Throws `corrupt_file` if a page is missing. Parses no page content. */
export function inspectDocument(document: PdfiumDocument): DocumentInfo {
  const { pdfium, handle, pageCount, needsPassword } = document;
  const isEncrypted = pdfium.EPDF_IsEncrypted(handle);
  return {
    pageCount,
    pages: Array.from({ length: pageCount }, (_, pageIndex) =>
      getPageGeometry(document, pageIndex),
    ),
    isEncrypted,
    needsPassword,
    permissions: readPermissions(document),
    signatureCount: countSignatures(document),
    supportsIncrementalUpdate: supportsIncrementalUpdate(document.bytes),
  };
}
