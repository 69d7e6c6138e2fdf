import type { FontAssetName } from '../text/fontAssets';
import type { Pdfium } from './pdfium';

export const DEFAULT_GLYPH_FONT: FontAssetName = 'NotoSans.ttf';

/** The scripts that DEFAULT_GLYPH_FONT lacks. */
const SCRIPT_FONTS: { pattern: RegExp; assetName: FontAssetName }[] = [
  { pattern: /\p{Script=Arabic}/u, assetName: 'NotoSansArabic.ttf' },
  { pattern: /\p{Script=Hebrew}/u, assetName: 'NotoSansHebrew.ttf' },
  { pattern: /\p{Script=Thai}/u, assetName: 'NotoSansThai.ttf' },
];

/** Returns the font for the first of those scripts that the page uses without embedding a font. */
export function chooseGlyphFont(pdfium: Pdfium, pageHandle: number): FontAssetName {
  const textHandle = pdfium.FPDFText_LoadPage(pageHandle);
  try {
    const characterCount = pdfium.FPDFText_CountChars(textHandle);
    for (let index = 0; index < characterCount; index++) {
      const character = String.fromCharCode(pdfium.FPDFText_GetUnicode(textHandle, index));
      const scriptFont = SCRIPT_FONTS.find(({ pattern }) => pattern.test(character));
      if (scriptFont === undefined) continue;
      const font = pdfium.FPDFTextObj_GetFont(pdfium.FPDFText_GetTextObject(textHandle, index));
      if (pdfium.FPDFFont_GetIsEmbedded(font) === 0) return scriptFont.assetName;
    }
    return DEFAULT_GLYPH_FONT;
  } finally {
    pdfium.FPDFText_ClosePage(textHandle);
  }
}
