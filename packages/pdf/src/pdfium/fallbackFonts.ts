import type { FontAssetName } from '../text/fontAssets';
import { allocateStruct } from './memory';
import type { Pdfium } from './pdfium';

export type ReadAsset = (assetName: string) => Promise<Uint8Array>;

/** Font assets by FXFONT_*_CHARSET. PDFium has its own substitutes for Latin text. */
const ASSET_NAMES_BY_CHARSET = new Map<number, FontAssetName>([
  [128, 'NotoSansSC.ttf'], // Shift JIS
  [129, 'NotoSansKR.ttf'], // Hangul
  [134, 'NotoSansSC.ttf'], // GB 2312
  [136, 'NotoSansSC.ttf'], // Big5
]);

interface FallbackFonts {
  /** True if PDFium has requested a font that is not loaded, so that text is missing. */
  hasMissingFonts(): boolean;
  loadMissingFonts(): Promise<void>;
}

/**
 * Supplies fonts for CJK text that a PDF does not embed. PDFium requests them synchronously, so a
 * first request is only recorded; the caller then loads the font and parses the page again.
 */
export function installFallbackFonts(pdfium: Pdfium, readAsset: ReadAsset): FallbackFonts {
  const runtime = pdfium.pdfium;
  const loadedFonts = new Map<string, Uint8Array>();
  const missingAssetNames = new Set<string>();

  /** Returns `charset` as the font handle, or 0 if there is no font. */
  function mapFont(_self: number, _weight: number, _isItalic: number, charset: number): number {
    const assetName = ASSET_NAMES_BY_CHARSET.get(charset);
    if (assetName === undefined) return 0;
    if (loadedFonts.has(assetName)) return charset;
    missingAssetNames.add(assetName);
    return 0;
  }

  /** `tableTag` 0 requests the whole file. PDFium's only other request probes for a collection. */
  function getFontData(
    _self: number,
    charset: number,
    tableTag: number,
    pointer: number,
    capacity: number,
  ): number {
    const font = loadedFonts.get(ASSET_NAMES_BY_CHARSET.get(charset) ?? '');
    if (font === undefined || tableTag !== 0) return 0;
    if (capacity >= font.length) runtime.HEAPU8.set(font, pointer);
    return font.length;
  }

  /** PDFium shares one copy of the font data among the fonts with the same face name. */
  function getFaceName(_self: number, charset: number, pointer: number, capacity: number): number {
    const faceName = ASSET_NAMES_BY_CHARSET.get(charset) ?? '';
    runtime.stringToUTF8(faceName, pointer, capacity);
    return faceName.length + 1;
  }

  // The members of FPDF_SYSFONTINFO, in order.
  const systemFontInfo = {
    version: 1,
    Release: 0,
    EnumFonts: 0,
    MapFont: runtime.addFunction(mapFont, 'iiiiiiii'),
    GetFont: 0,
    GetFontData: runtime.addFunction(getFontData, 'iiiiii'),
    GetFaceName: runtime.addFunction(getFaceName, 'iiiii'),
    GetFontCharset: 0,
    DeleteFont: 0,
  };
  pdfium.FPDF_SetSystemFontInfo(allocateStruct(pdfium, Object.values(systemFontInfo)));

  return {
    hasMissingFonts: () => missingAssetNames.size > 0,
    async loadMissingFonts() {
      const assetNames = [...missingAssetNames];
      missingAssetNames.clear();
      for (const assetName of assetNames) loadedFonts.set(assetName, await readAsset(assetName));
    },
  };
}
