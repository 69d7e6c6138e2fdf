import { fontAssets } from '@paperdesk/pdf/text/fontAssets';

/** The files that ship beside the engine's scripts: module specifiers by asset name. */
export const assetList: Record<string, string> = {
  'pdfium.wasm': '@embedpdf/pdfium/pdfium.wasm',
  ...fontAssets,
};
