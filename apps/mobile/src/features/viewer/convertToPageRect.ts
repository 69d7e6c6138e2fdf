import type { PageGeometry, Rect } from '@paperdesk/contracts';
import { getPageGeometry } from '@paperdesk/geometry';

import { getDisplayRect } from '../../library/annotations/annotationContent';
import type { PageRect } from './pageLayout';

/** Converts `region`, whose `rect` is in PDF user space, to display points. */
export function convertToPageRect(
  region: { pageIndex: number; rect: Rect },
  pages: readonly PageGeometry[],
): PageRect {
  const { pageIndex } = region;
  return { pageIndex, rect: getDisplayRect(region, getPageGeometry(pages, pageIndex)) };
}
