import type { FontAssetName } from '../text/fontAssets';
import { allocateStruct } from './memory';
import type { Pdfium } from './pdfium';

export type ReadAsset = (assetName: string) => Promise<Uint8Array>;

/** Font assets by FXFONT_*_CHARSET. */
const CJK_ASSET_NAMES = new Map<number, FontAssetName>([
  [128, 'NotoSansSC.ttf'], // Shift JIS
  [129, 'NotoSansKR.ttf'], // Hangul
  [134, 'NotoSansSC.ttf'], // GB 2312
  [136, 'NotoSansSC.ttf'], // Big5
]);

/**
 * PDFium's own substitutes have the standard fonts' metrics but only Western European letters. For
 * any other glyph it requests this face, as it draws. A PDF's fonts are requested earlier, as
 * content is parsed.
 */
const MISSING_GLYPH_FACE_NAME = 'Helvetica';

export interface FallbackFonts {
  /**
   * Supplies missing glyphs from `assetName` while `draw` runs, and returns true if any was
   * requested. `draw` must draw only content that is already parsed.
   */
  withGlyphFallback(assetName: FontAssetName, draw: () => void): boolean;
  /** True if PDFium has requested a font that is not loaded, so that text is missing. */
  hasMissingFonts(): boolean;
  loadMissingFonts(): Promise<void>;
}

/**
 * Supplies fonts for text whose font a PDF does not embed. PDFium requests them synchronously, so a
 * first request is only recorded; the caller then loads the font and opens the file again.
 */
export function installFallbackFonts(pdfium: Pdfium, readAsset: ReadAsset): FallbackFonts {
  const runtime = pdfium.pdfium;
  /** A font's handle is its index plus 1. */
  const loadedFonts: { assetName: FontAssetName; bytes: Uint8Array }[] = [];
  const missingAssetNames = new Set<FontAssetName>();
  let glyphFallback: { assetName: FontAssetName; isRequested: boolean } | null = null;

  function mapFont(
    _self: number,
    _weight: number,
    _isItalic: number,
    charset: number,
    _pitchFamily: number,
    facePointer: number,
  ): number {
    let assetName = CJK_ASSET_NAMES.get(charset);
    if (glyphFallback && runtime.UTF8ToString(facePointer) === MISSING_GLYPH_FACE_NAME) {
      glyphFallback.isRequested = true;
      assetName = glyphFallback.assetName;
    }
    if (assetName === undefined) return 0;
    const fontHandle = loadedFonts.findIndex((font) => font.assetName === assetName) + 1;
    if (fontHandle === 0) missingAssetNames.add(assetName);
    return fontHandle;
  }

  /** `tableTag` 0 requests the whole file. PDFium's only other request probes for a collection. */
  function getFontData(
    _self: number,
    fontHandle: number,
    tableTag: number,
    pointer: number,
    capacity: number,
  ): number {
    const bytes = loadedFonts[fontHandle - 1]?.bytes;
    if (bytes === undefined || tableTag !== 0) return 0;
    if (capacity >= bytes.length) runtime.HEAPU8.set(bytes, pointer);
    return bytes.length;
  }

  /** PDFium shares one copy of the font data among the fonts with the same face name. */
  function getFaceName(
    _self: number,
    fontHandle: number,
    pointer: number,
    capacity: number,
  ): number {
    const faceName = loadedFonts[fontHandle - 1]?.assetName ?? '';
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
    withGlyphFallback(assetName, draw) {
      glyphFallback = { assetName, isRequested: false };
      try {
        draw();
        return glyphFallback.isRequested;
      } finally {
        glyphFallback = null;
      }
    },
    hasMissingFonts: () => missingAssetNames.size > 0,
    async loadMissingFonts() {
      const assetNames = [...missingAssetNames];
      missingAssetNames.clear();
      for (const assetName of assetNames) {
        const bytes = await readAsset(assetName);
        // A concurrent rendering can have loaded the same font in the meantime.
        if (loadedFonts.some((font) => font.assetName === assetName)) continue;
        loadedFonts.push({ assetName, bytes });
      }
    },
  };
}
