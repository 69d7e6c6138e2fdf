import { AppError, type PageGeometry, type Rect } from '@paperdesk/contracts';
import { getBoundingRect, getRotatedSize, normalizeRotation } from '@paperdesk/geometry';

import { withMemory } from './memory';
import type { PdfiumDocument } from './openDocument';

const EPDF_PAGE_BOX_MEDIA = 0;
const EPDF_PAGE_BOX_CROP = 1;
const FS_RECTF_BYTES = 16;
const FLOAT_SIGNIFICANT_DIGITS = 7;

export function hasPageDictionary({ pdfium, handle }: PdfiumDocument, pageIndex: number): boolean {
  return withMemory(pdfium, FS_RECTF_BYTES, (pointer) =>
    pdfium.EPDF_GetPageBoxByIndex(handle, pageIndex, EPDF_PAGE_BOX_MEDIA, pointer),
  );
}

function readPageBox({ pdfium, handle }: PdfiumDocument, pageIndex: number, boxType: number): Rect {
  return withMemory(pdfium, FS_RECTF_BYTES, (pointer) => {
    if (!pdfium.EPDF_GetPageBoxByIndex(handle, pageIndex, boxType, pointer)) {
      throw new AppError('corrupt_file', `pageIndex ${pageIndex} has no page dictionary`);
    }
    // Restores the file's decimal: 595.28 is 595.280029296875 as a float.
    const readFloat = (offset: number): number =>
      Number(
        pdfium.pdfium.getValue(pointer + offset, 'float').toPrecision(FLOAT_SIGNIFICANT_DIGITS),
      );
    return getBoundingRect([
      [readFloat(0), readFloat(4)],
      [readFloat(8), readFloat(12)],
    ]);
  });
}

/** Returns null if the intersection has no area. */
function intersectRects(first: Rect, second: Rect): Rect | null {
  const x = Math.max(first.x, second.x);
  const y = Math.max(first.y, second.y);
  const width = Math.min(first.x + first.width, second.x + second.width) - x;
  const height = Math.min(first.y + first.height, second.y + second.height) - y;
  return width > 0 && height > 0 ? { x, y, width, height } : null;
}

/**
 * Reads the page dictionary and its ancestors, but no content. /UserUnit is not applied, so the
 * result is in the units of the page's own coordinates.
 */
export function getPageGeometry(document: PdfiumDocument, pageIndex: number): PageGeometry {
  const { pdfium, handle, pageCount } = document;
  if (pageIndex >= pageCount) {
    throw new AppError(
      'invalid_request',
      `pageIndex ${pageIndex} is out of range for pageCount ${pageCount}`,
    );
  }
  const mediaBox = readPageBox(document, pageIndex, EPDF_PAGE_BOX_MEDIA);
  const declaredCropBox = readPageBox(document, pageIndex, EPDF_PAGE_BOX_CROP);
  const cropBox = intersectRects(mediaBox, declaredCropBox) ?? mediaBox;
  const quarterTurnCount = pdfium.EPDF_GetPageRotationByIndex(handle, pageIndex);
  const rotationDegrees = normalizeRotation(quarterTurnCount * 90);
  return { ...getRotatedSize(cropBox, rotationDegrees), rotationDegrees, cropBox };
}
