import { AppError } from '@paperdesk/contracts';

import type { PdfiumDocument } from './openDocument';
import type { Pdfium } from './pdfium';

export interface TextPage {
  pdfium: Pdfium;
  /** The FPDF_PAGE. */
  pageHandle: number;
  /** The FPDF_TEXTPAGE. */
  textHandle: number;
}

/** Parses a page and its text for the duration of the synchronous `callback`. */
export function withTextPage<T>(
  { pdfium, handle }: PdfiumDocument,
  pageIndex: number,
  callback: (page: TextPage) => T,
): T {
  const pageHandle = pdfium.FPDF_LoadPage(handle, pageIndex);
  if (pageHandle === 0) {
    throw new AppError('corrupt_file', `FPDF_LoadPage failed for pageIndex ${pageIndex}`);
  }
  const textHandle = pdfium.FPDFText_LoadPage(pageHandle);
  try {
    return callback({ pdfium, pageHandle, textHandle });
  } finally {
    pdfium.FPDFText_ClosePage(textHandle);
    pdfium.FPDF_ClosePage(pageHandle);
  }
}
