import { getRenderSize, type PageGeometry, type Rect } from '@paperdesk/contracts';
import { getPdfToDisplayMatrix, type Matrix, multiplyMatrices } from '@paperdesk/geometry';
import { type BackgroundPhoto, findBackgroundPhoto } from '@paperdesk/pdf/images/backgroundPhoto';
import type { PdfiumDocument } from '@paperdesk/pdf/pdfium/openDocument';
import { getPageGeometry } from '@paperdesk/pdf/pdfium/pageGeometry';
import type { PageBitmap, PageRenderer } from '@paperdesk/pdf/pdfium/pageRenderer';

import { freeBytes } from '../freeBytes';
import { withCanvas } from './canvas';
import { decodeImage } from './decodeImage';
import { withBitmap } from './imageBitmaps';

/** An image's first row is at the top of its unit square, where y is 1. */
const VERTICAL_FLIP: Matrix = [1, 0, 0, -1, 0, 1];

type Pixels = Uint8ClampedArray<ArrayBuffer>;

/** WebKit decodes a photo at full size, so photos are drawn one at a time. */
let lastDrawing: Promise<void> = Promise.resolve();

async function drawPhoto(
  photo: BackgroundPhoto,
  page: PageGeometry,
  scale: number,
): Promise<Pixels> {
  const size = getRenderSize(page, scale);
  const transforms: Matrix[] = [
    VERTICAL_FLIP,
    photo.matrix,
    getPdfToDisplayMatrix(page),
    [size.width / page.width, 0, 0, size.height / page.height, 0, 0],
  ];
  const [a, b, c, d, e, f] = transforms.reduce(multiplyMatrices);
  const photoScale = Math.max(Math.hypot(a, b) / photo.width, Math.hypot(c, d) / photo.height);
  const bitmap = await decodeImage({ ...photo, path: '', mimeType: 'image/jpeg' }, photoScale);
  return withBitmap(bitmap, () =>
    withCanvas(size, (canvas) => {
      // Bilinear sampling skips no pixel down to half the size, and builds no mipmaps.
      canvas.imageSmoothingQuality = 'low';
      canvas.transform(a, b, c, d, e, f);
      canvas.drawImage(bitmap, 0, 0, 1, 1);
      return canvas.getImageData(0, 0, size.width, size.height).data;
    }),
  );
}

/**
 * Returns the pixels of the page with only its background photo. Returns undefined if it has none,
 * or if pdf-lib or the browser cannot read it, because PDFium tolerates more damage.
 */
async function renderBackdrop(
  pageRenderer: PageRenderer,
  document: PdfiumDocument,
  { pageIndex, scale }: { pageIndex: number; scale: number },
): Promise<Pixels | undefined> {
  const page = getPageGeometry(document, pageIndex);
  const pageHandle = pageRenderer.loadPage(document, pageIndex);
  const photo = await findBackgroundPhoto(document, { pageIndex, pageHandle }).catch(() => null);
  if (photo === null) return undefined;
  const backdrop = lastDrawing.then(() => drawPhoto(photo, page, scale)).catch(() => undefined);
  lastDrawing = backdrop.then(() => undefined);
  return backdrop;
}

/** Like `pageRenderer.renderPage`, but the browser decodes the photo of a scanned page. */
export async function renderDisplayedPage<Result>(
  pageRenderer: PageRenderer,
  document: PdfiumDocument,
  options: { pageIndex: number; scale: number; region?: Rect },
  consumeBitmap: (bitmap: PageBitmap) => Result,
): Promise<Result> {
  // A zoom requests many regions, between which PDFium keeps the decoded photo.
  const backdrop = options.region
    ? undefined
    : await renderBackdrop(pageRenderer, document, options);
  return pageRenderer.renderPage(document, { ...options, backdrop }, (bitmap) => {
    if (backdrop) freeBytes(backdrop);
    return consumeBitmap(bitmap);
  });
}
