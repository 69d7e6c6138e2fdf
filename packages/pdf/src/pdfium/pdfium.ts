import { init, type WrappedPdfiumModule } from '@embedpdf/pdfium';

export type Pdfium = WrappedPdfiumModule;

/** Instantiates PDFium. The caller supplies `wasmBinary`, because the default source is a CDN. */
export async function loadPdfium(wasmBinary: Uint8Array): Promise<Pdfium> {
  const pdfium = await init({
    wasmBinary: new Uint8Array(wasmBinary).buffer,
    // The default resolves against `import.meta.url`, which a classic script does not have.
    locateFile: (fileName) => fileName,
  });
  pdfium.PDFiumExt_Init();
  return pdfium;
}
