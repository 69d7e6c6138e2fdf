import { fontAssets } from '@paperdesk/pdf/text/fontAssets';

/** The files that ship beside the engine's scripts: module specifiers by asset name. */
export const assetList: Record<string, string> = {
  'pdfium.wasm': '@embedpdf/pdfium/pdfium.wasm',
  ...fontAssets,
  'tesseract.wasm': 'tesseract.js-core/tesseract-core-simd-lstm.wasm',
  'tesseract-en.model': '@tesseract.js-data/eng/4.0.0_best_int/eng.traineddata.gz',
  'tesseract-es.model': '@tesseract.js-data/spa/4.0.0_best_int/spa.traineddata.gz',
  'tesseract-fr.model': '@tesseract.js-data/fra/4.0.0_best_int/fra.traineddata.gz',
  'tesseract-de.model': '@tesseract.js-data/deu/4.0.0_best_int/deu.traineddata.gz',
  'tesseract-pt.model': '@tesseract.js-data/por/4.0.0_best_int/por.traineddata.gz',
};

/** The workers' scripts, which load on first use: entry files under `src` by bundle name. */
export const bundleList: Record<string, string> = {
  encoderWorker: 'export/encoderWorker.ts',
  ocrWorker: 'ocr/ocrWorker.ts',
};
