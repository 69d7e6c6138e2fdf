import { AppError } from '@paperdesk/contracts';

import { generateMissingAppearances } from './annotationAppearances';
import type { PdfiumDocument } from './openDocument';

/** Keeps one page of a document parsed, so that a zoom does not decode its images again. */
export class PageLoader {
  /** The FPDF_FORMHANDLE, which draws widgets, also in a document without /AcroForm. */
  readonly formHandle: number;
  private page: { pageIndex: number; handle: number } | null = null;

  constructor(private readonly document: PdfiumDocument) {
    const { pdfium, handle } = document;
    const formFillInfo = pdfium.PDFiumExt_OpenFormFillInfo();
    this.formHandle = pdfium.PDFiumExt_InitFormFillEnvironment(handle, formFillInfo);
    document.addCloseListener(() => {
      this.closePage();
      pdfium.PDFiumExt_ExitFormFillEnvironment(this.formHandle);
      pdfium.PDFiumExt_CloseFormFillInfo(formFillInfo);
    });
  }

  /** Returns an FPDF_PAGE, which is valid until the next call of either method. */
  loadPage(pageIndex: number): number {
    if (this.page?.pageIndex === pageIndex) return this.page.handle;
    this.closePage();
    const { pdfium } = this.document;
    const handle = pdfium.FPDF_LoadPage(this.document.handle, pageIndex);
    if (handle === 0) {
      throw new AppError('corrupt_file', `FPDF_LoadPage failed for pageIndex ${pageIndex}`);
    }
    this.page = { pageIndex, handle };
    generateMissingAppearances(pdfium, handle);
    pdfium.FORM_OnAfterLoadPage(handle, this.formHandle);
    return handle;
  }

  closePage(): void {
    if (this.page === null) return;
    this.document.pdfium.FORM_OnBeforeClosePage(this.page.handle, this.formHandle);
    this.document.pdfium.FPDF_ClosePage(this.page.handle);
    this.page = null;
  }
}
