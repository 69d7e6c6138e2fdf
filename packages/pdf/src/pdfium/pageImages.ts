import type { Point, Rect } from '@paperdesk/contracts';
import {
  getBoundingRect,
  intersectRects,
  type Matrix,
  multiplyMatrices,
  transformRect,
} from '@paperdesk/geometry';

import { readMatrix, readNumbers } from './outParameters';
import type { Pdfium } from './pdfium';
import type { TextPage } from './textPage';

const FPDF_PAGEOBJ_IMAGE = 3;
const FPDF_PAGEOBJ_FORM = 5;
const UNIT_SQUARE = { x: 0, y: 0, width: 1, height: 1 };

export interface PageImage {
  /** Equal for every use of one image XObject. */
  fingerprint: string;
  /** From the image's unit square to PDF user space. */
  matrix: Matrix;
  /** The bounds of the part that is inside the crop box and the clipping paths. */
  visibleRect: Rect;
}

function mapRange<T>(length: number, getElement: (index: number) => T): T[] {
  return Array.from({ length }, (_, index) => getElement(index));
}

function readClipRects(pdfium: Pdfium, object: number): Rect[] {
  const clipPath = pdfium.FPDFPageObj_GetClipPath(object);
  return mapRange(pdfium.FPDFClipPath_CountPaths(clipPath), (pathIndex) =>
    getBoundingRect(
      mapRange(pdfium.FPDFClipPath_CountPathSegments(clipPath, pathIndex), (index): Point => {
        const segment = pdfium.FPDFClipPath_GetPathSegment(clipPath, pathIndex, index);
        const [x, y] = readNumbers(pdfium, 'float', (a, b) =>
          pdfium.FPDFPathSegment_GetPoint(segment, a, b),
        );
        return [x, y];
      }),
    ),
  );
}

/** PDFium does not expose an image's object number. */
function readFingerprint(pdfium: Pdfium, image: number): string {
  const [width, height] = readNumbers(pdfium, 'i32', (a, b) =>
    pdfium.FPDFImageObj_GetImagePixelSize(image, a, b),
  );
  return `${width} ${height} ${pdfium.FPDFImageObj_GetImageDataRaw(image, 0, 0)}`;
}

/** Lists the images that a page draws, also through form XObjects. It decodes none of them. */
export function listPageImages({ pdfium, pageHandle }: TextPage, cropBox: Rect): PageImage[] {
  function listImages(object: number, parentMatrix: Matrix, parentClip: Rect): PageImage[] {
    const type = pdfium.FPDFPageObj_GetType(object);
    if (type !== FPDF_PAGEOBJ_IMAGE && type !== FPDF_PAGEOBJ_FORM) return [];
    const matrix = multiplyMatrices(
      readMatrix(pdfium, (pointer) => pdfium.FPDFPageObj_GetMatrix(object, pointer)),
      parentMatrix,
    );
    const clip = readClipRects(pdfium, object)
      .map((rect) => transformRect(rect, parentMatrix))
      .reduce(intersectRects, parentClip);
    if (type === FPDF_PAGEOBJ_FORM) {
      return mapRange(pdfium.FPDFFormObj_CountObjects(object), (index) =>
        listImages(pdfium.FPDFFormObj_GetObject(object, index), matrix, clip),
      ).flat();
    }
    const visibleRect = intersectRects(transformRect(UNIT_SQUARE, matrix), clip);
    return [{ fingerprint: readFingerprint(pdfium, object), matrix, visibleRect }];
  }

  return mapRange(pdfium.FPDFPage_CountObjects(pageHandle), (index) =>
    listImages(pdfium.FPDFPage_GetObject(pageHandle, index), [1, 0, 0, 1, 0, 0], cropBox),
  ).flat();
}

/** Returns the page's first object, if it is an image without clipping, transparency or marks. */
export function readBottomImage(
  pdfium: Pdfium,
  pageHandle: number,
): { matrix: Matrix; sizeBytes: number } | null {
  const object = pdfium.FPDFPage_GetObject(pageHandle, 0);
  const isPlainImage =
    pdfium.FPDFPageObj_GetType(object) === FPDF_PAGEOBJ_IMAGE &&
    readClipRects(pdfium, object).length === 0 &&
    !pdfium.FPDFPageObj_HasTransparency(object) &&
    // A mark can put the image in a hidden layer.
    pdfium.FPDFPageObj_CountMarks(object) === 0;
  if (!isPlainImage) return null;
  return {
    matrix: readMatrix(pdfium, (pointer) => pdfium.FPDFPageObj_GetMatrix(object, pointer)),
    sizeBytes: pdfium.FPDFImageObj_GetImageDataRaw(object, 0, 0),
  };
}
