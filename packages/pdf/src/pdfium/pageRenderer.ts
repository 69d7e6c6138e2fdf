import { AppError, getRenderSize, type Rect } from '@paperdesk/contracts';

import type { FontAssetName } from '../text/fontAssets';
import { hideOtherAnnotations } from './annotationAppearances';
import { BitmapCache } from './bitmapCache';
import { chooseGlyphFont, DEFAULT_GLYPH_FONT } from './chooseGlyphFont';
import { installFallbackFonts, type ReadAsset } from './fallbackFonts';
import { openDocument, type PdfiumDocument } from './openDocument';
import { getPageGeometry } from './pageGeometry';
import { PageLoader } from './pageLoader';
import type { Pdfium } from './pdfium';

const FPDF_ANNOT = 0x01;
const FPDF_REVERSE_BYTE_ORDER = 0x10;
const RECT_OUTSIDE_BITMAP: Viewport['pageRect'] = [-1000, -1000, 1, 1];
const MAX_INT32 = 2 ** 31 - 1;

interface RenderOptions {
  pageIndex: number;
  /** Pixels per point. */
  scale: number;
  /** Part of the displayed page, in points from its top left. */
  region?: Rect;
  /** The annotations to draw, by index in /Annots. Defaults to all. */
  annotationIndexes?: readonly number[];
  /** Opaque pixels of the result's size, which already show the page's first object. */
  backdrop?: Uint8ClampedArray;
  /** Gives 1 byte per pixel, in rows that are padded to a multiple of 4. Excludes `backdrop`. */
  isGray?: boolean;
}

/** Opaque RGBA pixels, unless rendered with `isGray`. `pixels` is a view of PDFium's heap. */
export interface PageBitmap {
  width: number;
  height: number;
  pixels: Uint8ClampedArray<ArrayBuffer>;
}

export interface PageRenderer {
  /** Returns the FPDF_PAGE that `renderPage` draws. It is valid until the next `await`. */
  loadPage(document: PdfiumDocument, pageIndex: number): number;
  /**
   * Draws a page on white, with its annotations and form values, and returns the result of
   * `consumeBitmap`. The bitmap is valid only during that synchronous call.
   */
  renderPage<T>(
    document: PdfiumDocument,
    options: RenderOptions,
    consumeBitmap: (bitmap: PageBitmap) => T,
  ): Promise<T>;
}

/** The bitmap's size, and the whole page's rectangle in the bitmap's pixel coordinates. */
interface Viewport {
  width: number;
  height: number;
  pageRect: [left: number, top: number, width: number, height: number];
}

function getViewport(document: PdfiumDocument, options: RenderOptions): Viewport {
  const page = getPageGeometry(document, options.pageIndex);
  const region = options.region ?? { x: 0, y: 0, width: page.width, height: page.height };
  const { width, height } = getRenderSize(region, options.scale);
  const scaleX = (points: number): number => Math.round((points * width) / region.width);
  const scaleY = (points: number): number => Math.round((points * height) / region.height);
  const pageRect: Viewport['pageRect'] = [
    scaleX(-region.x),
    scaleY(-region.y),
    scaleX(page.width),
    scaleY(page.height),
  ];
  if (pageRect.some((value) => Math.abs(value) > MAX_INT32)) {
    throw new AppError('invalid_request', `region at scale ${options.scale} overflows int32`);
  }
  return { width, height, pageRect };
}

function viewBitmap(pdfium: Pdfium, bitmap: number, { width, height }: Viewport): PageBitmap {
  const pointer = pdfium.FPDFBitmap_GetBuffer(bitmap);
  const heap = pdfium.pdfium.HEAPU8.buffer as ArrayBuffer;
  return {
    width,
    height,
    pixels: new Uint8ClampedArray(heap, pointer, pdfium.FPDFBitmap_GetStride(bitmap) * height),
  };
}

/** Create one renderer for each PDFium instance. `readAsset` supplies the fallback fonts. */
export function createPageRenderer(pdfium: Pdfium, readAsset: ReadAsset): PageRenderer {
  const fallbackFonts = installFallbackFonts(pdfium, readAsset);
  const bitmapCache = new BitmapCache(pdfium);
  const pageLoaders = new WeakMap<PdfiumDocument, PageLoader>();
  const reopenedDocuments = new WeakMap<PdfiumDocument, PdfiumDocument>();
  /** PDFium takes all missing glyphs from one font. This is the one that a page last needed. */
  const glyphFonts = new WeakMap<PdfiumDocument, FontAssetName>();
  let activeLoader: PageLoader | undefined;

  function getGlyphFont(document: PdfiumDocument): FontAssetName {
    return glyphFonts.get(document) ?? DEFAULT_GLYPH_FONT;
  }

  /** A parsed page holds its decoded images, so only one document keeps one. */
  function activateLoader(document: PdfiumDocument): PageLoader {
    const loader = pageLoaders.get(document) ?? new PageLoader(document);
    pageLoaders.set(document, loader);
    if (loader !== activeLoader) activeLoader?.closePage();
    activeLoader = loader;
    return loader;
  }

  /** A handle keeps the substitute that it first chose for a font, so a new one takes over. */
  function replaceLoader(document: PdfiumDocument): void {
    const reopenedDocument = openDocument(pdfium, document.bytes, document.password);
    document.addCloseListener(reopenedDocument.close);
    reopenedDocuments.get(document)?.close();
    reopenedDocuments.set(document, reopenedDocument);
    pageLoaders.set(document, new PageLoader(reopenedDocument));
  }

  const renderPage: PageRenderer['renderPage'] = async (document, options, consumeBitmap) => {
    const viewport = getViewport(document, options);
    const loader = activateLoader(document);
    const pageHandle = loader.loadPage(options.pageIndex);
    const glyphFont = getGlyphFont(document);
    const { backdrop, isGray } = options;
    // Without an alpha channel, PDFium blends with the objects below and not with the pixels.
    const colorFormat = backdrop ? 'alpha' : 'opaque';
    const bitmap = bitmapCache.getWhiteBitmap(viewport, isGray ? 'gray' : colorFormat);
    const flags = isGray ? FPDF_ANNOT : FPDF_ANNOT | FPDF_REVERSE_BYTE_ORDER;
    const firstObject = pdfium.FPDFPage_GetObject(pageHandle, 0);
    if (backdrop) {
      viewBitmap(pdfium, bitmap, viewport).pixels.set(backdrop);
      pdfium.FPDFPageObj_SetIsActive(firstObject, false);
    }
    const drawPage = (pageRect: Viewport['pageRect']): void => {
      pdfium.FPDF_RenderPageBitmap(bitmap, pageHandle, ...pageRect, 0, flags);
      pdfium.FPDF_FFLDraw(loader.formHandle, bitmap, pageHandle, ...pageRect, 0, flags);
    };
    const restoreAnnotations =
      options.annotationIndexes &&
      hideOtherAnnotations(pdfium, pageHandle, options.annotationIndexes);
    try {
      // Annotations are parsed when they are first drawn, which must precede the glyph fallback.
      drawPage(RECT_OUTSIDE_BITMAP);
      const lacksGlyphs = fallbackFonts.withGlyphFallback(glyphFont, () =>
        drawPage(viewport.pageRect),
      );
      // PDFium requests the fallback once for each font, and later pages may share that font.
      if (lacksGlyphs || glyphFonts.has(document)) {
        glyphFonts.set(document, chooseGlyphFont(pdfium, pageHandle));
      }
      if (getGlyphFont(document) === glyphFont && !fallbackFonts.hasMissingFonts()) {
        return consumeBitmap(viewBitmap(pdfium, bitmap, viewport));
      }
    } finally {
      restoreAnnotations?.();
      if (backdrop) pdfium.FPDFPageObj_SetIsActive(firstObject, true);
    }
    replaceLoader(document);
    if (fallbackFonts.hasMissingFonts()) await fallbackFonts.loadMissingFonts();
    return renderPage(document, options, consumeBitmap);
  };

  return {
    loadPage: (document, pageIndex) => activateLoader(document).loadPage(pageIndex),
    renderPage,
  };
}
