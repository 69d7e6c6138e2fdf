import { getRenderSize } from '@paperdesk/contracts';
import type { Size } from '@paperdesk/geometry';

import { getExportFileName } from '../names';
import type { DocumentRow } from '../schema';

/** The pages to export as images, and their encoding. */
export interface ImagePlan {
  pageIndexes: readonly number[];
  imageFormat: 'png' | 'jpg';
  /** Pixels per point. */
  scale: 1 | 2;
}

export interface ImageSize extends Size {
  /** True if the canvas limit makes the image smaller than the scale specifies. */
  isReduced: boolean;
}

/** Returns the size in pixels of the image of a page whose size in points is `pageSize`. */
export function getImageSize(pageSize: Size, scale: number): ImageSize {
  const { width, height } = getRenderSize(pageSize, scale);
  const isReduced =
    width < Math.floor(pageSize.width * scale) || height < Math.floor(pageSize.height * scale);
  return { width, height, isReduced };
}

/** Pads the page number, so that alphabetical order is page order. */
export function getImageFileName(
  { name, pageCount }: Pick<DocumentRow, 'name' | 'pageCount'>,
  pageIndex: number,
  imageFormat: ImagePlan['imageFormat'],
): string {
  const pageNumber = String(pageIndex + 1).padStart(String(pageCount).length, '0');
  return getExportFileName(name, ` page ${pageNumber}.${imageFormat}`);
}
