import { AppError } from '@paperdesk/contracts';

import type { PdfiumDocument } from './openDocument';

const FORMTYPE_NONE = 0;

export interface LoadedPage {
  /** The FPDF_PAGE. */
  pageHandle: number;
  /** The FPDF_FORMHANDLE, or 0 for a document without a form, which PDFium's functions accept. */
  formHandle: number;
}

/** Keeps one page of a document parsed, so that a zoom does not decode its images again. */
export class PageLoader {
  private form: { infoPointer: number; handle: number } | null = null;
  private page: (LoadedPage & { pageIndex: number }) | null = null;

  constructor(private readonly document: PdfiumDocument) {
    document.addCloseListener(() => this.closePageAndForm());
  }

  /** The result is valid until the next call of any method. */
  loadPage(pageIndex: number): LoadedPage {
    if (this.page?.pageIndex === pageIndex) return this.page;
    this.closePage();
    const { pdfium, handle } = this.document;
    const formHandle = this.loadForm();
    const pageHandle = pdfium.FPDF_LoadPage(handle, pageIndex);
    if (pageHandle === 0) {
      throw new AppError('corrupt_file', `FPDF_LoadPage failed for pageIndex ${pageIndex}`);
    }
    pdfium.FORM_OnAfterLoadPage(pageHandle, formHandle);
    this.page = { pageIndex, pageHandle, formHandle };
    return this.page;
  }

  closePage(): void {
    if (this.page === null) return;
    this.document.pdfium.FORM_OnBeforeClosePage(this.page.pageHandle, this.page.formHandle);
    this.document.pdfium.FPDF_ClosePage(this.page.pageHandle);
    this.page = null;
  }

  /** Also releases the document's fonts, which PDFium keeps only while they are referenced. */
  closePageAndForm(): void {
    this.closePage();
    if (this.form === null) return;
    this.document.pdfium.PDFiumExt_ExitFormFillEnvironment(this.form.handle);
    this.document.pdfium.PDFiumExt_CloseFormFillInfo(this.form.infoPointer);
    this.form = null;
  }

  private loadForm(): number {
    const { pdfium, handle } = this.document;
    if (this.form === null && pdfium.FPDF_GetFormType(handle) !== FORMTYPE_NONE) {
      const infoPointer = pdfium.PDFiumExt_OpenFormFillInfo();
      this.form = {
        infoPointer,
        handle: pdfium.PDFiumExt_InitFormFillEnvironment(handle, infoPointer),
      };
    }
    return this.form?.handle ?? 0;
  }
}
