import { init, type WrappedPdfiumModule } from '@embedpdf/pdfium';

export type Pdfium = WrappedPdfiumModule;

type WasmExports = Pdfium['pdfium']['wasmExports'] & Pick<Pdfium, 'FPDFText_GetUnicode'>;

/** Instantiates PDFium. The caller supplies `wasmBinary`, because the default source is a CDN. */
export async function loadPdfium(wasmBinary: Uint8Array): Promise<Pdfium> {
  const pdfium = await init({
    wasmBinary: new Uint8Array(wasmBinary).buffer,
    // The default resolves against `import.meta.url`, which a classic script does not have.
    locateFile: (fileName) => fileName,
  });
  pdfium.PDFiumExt_Init();
  // It is called for every character, and Emscripten's wrapper costs more than the function.
  const { FPDFText_GetUnicode } = pdfium.pdfium.wasmExports as WasmExports;
  return { ...pdfium, FPDFText_GetUnicode };
}
