import type { PageSize, Rect } from '@paperdesk/contracts';

import type { Size } from './rect';

export interface ImageLayoutOptions {
  pageSize: PageSize;
  marginPoints: number;
}

/** The page's size and the image's position on it, in points. */
export interface ImagePageLayout extends Size {
  imageRect: Rect;
}

/** In points. */
export const PAPER_SIZES = { A4: { width: 595, height: 842 }, Letter: { width: 612, height: 792 } };

/** Lays out an upright image of `imageSize` pixels on its page. */
export function layOutImagePage(
  imageSize: Size,
  { pageSize, marginPoints }: ImageLayoutOptions,
): ImagePageLayout {
  if (pageSize === 'Fit') return { ...imageSize, imageRect: { x: 0, y: 0, ...imageSize } };

  const paper = PAPER_SIZES[pageSize];
  const scale = Math.min(
    (paper.width - 2 * marginPoints) / imageSize.width,
    (paper.height - 2 * marginPoints) / imageSize.height,
  );
  const width = imageSize.width * scale;
  const height = imageSize.height * scale;
  const imageRect = { x: (paper.width - width) / 2, y: (paper.height - height) / 2, width, height };
  return { ...paper, imageRect };
}
