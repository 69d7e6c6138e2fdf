import { AppError, type PageGeometry, type Rect } from '@paperdesk/contracts';
import { getBoundingRect } from '@paperdesk/geometry';

import { computePageGeometry } from '../document/pageBoxes';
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
  const quarterTurnCount = pdfium.EPDF_GetPageRotationByIndex(handle, pageIndex);
  return computePageGeometry(mediaBox, declaredCropBox, quarterTurnCount);
}
