import { init, type WrappedPdfiumModule } from '@embedpdf/pdfium';

export type Pdfium = WrappedPdfiumModule;

/** These are called for every character, and Emscripten's wrapper costs more than they do. */
const UNWRAPPED_FUNCTION_NAMES = [
  'FPDFText_GetCharBox',
  'FPDFText_GetCharOrigin',
  'FPDFText_GetFontSize',
  'FPDFText_GetMatrix',
  'FPDFText_GetTextObject',
  'FPDFText_GetUnicode',
  'FPDFText_HasUnicodeMapError',
  'FPDFTextObj_GetTextRenderMode',
] as const satisfies (keyof Pdfium)[];

/**
 * Instantiates PDFium. The caller supplies `wasmBinary`, which must span its whole buffer, because
 * the default source is a CDN.
 */
export async function loadPdfium(wasmBinary: Uint8Array<ArrayBuffer>): Promise<Pdfium> {
  const pdfium = await init({
    wasmBinary: wasmBinary.buffer,
    // The default resolves against `import.meta.url`, which a classic script does not have.
    locateFile: (fileName) => fileName,
  });
  pdfium.PDFiumExt_Init();
  const unwrappedFunctions = Object.fromEntries(
    UNWRAPPED_FUNCTION_NAMES.map((name) => [name, Reflect.get(pdfium.pdfium.wasmExports, name)]),
  );
  return { ...pdfium, ...unwrappedFunctions };
}
