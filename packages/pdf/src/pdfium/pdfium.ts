import { init, type WrappedPdfiumModule } from '@embedpdf/pdfium';

export type Pdfium = WrappedPdfiumModule;

/** Instantiates PDFium. The caller supplies `wasmBinary`, because the default source is a CDN. */
export async function loadPdfium(wasmBinary: Uint8Array): Promise<Pdfium> {
  const pdfium = await init({ wasmBinary });
  pdfium.PDFiumExt_Init();
  return pdfium;
}
