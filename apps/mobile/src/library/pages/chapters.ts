import type { OutlineItem, PageGeometry } from '@paperdesk/contracts';

import type { PageRange } from './pageRanges';

/** A heading below this fraction of the page height shares its page with the previous chapter. */
const MAX_PAGE_TOP_FRACTION = 0.25;
/** Deeper outline items are usually shorter than a page. */
const MAX_DEPTH = 1;

export interface Chapter extends PageRange {
  title: string;
}

/** Returns the chapter and the section of the outline `items` that contain `pageIndex`. */
export function findChapters(
  items: readonly OutlineItem[],
  pages: readonly Pick<PageGeometry, 'height'>[],
  pageIndex: number,
): Chapter[] {
  const headings = items.flatMap(({ title, depth, target }) =>
    target?.type === 'page' && depth <= MAX_DEPTH ? { title, depth, ...target } : [],
  );
  const chapters = headings.flatMap(({ title, depth, pageIndex: startIndex }, index) => {
    if (startIndex > pageIndex) return [];
    const next = headings.slice(index + 1).find((heading) => heading.depth <= depth);
    if (next === undefined) return { title, startIndex, endIndex: pages.length };
    if (next.pageIndex <= pageIndex) return [];
    const sharesPage = next.offsetY > (pages[next.pageIndex]?.height ?? 0) * MAX_PAGE_TOP_FRACTION;
    return { title, startIndex, endIndex: next.pageIndex + Number(sharesPage) };
  });
  // An outline that is not in page order has several matches at one depth.
  return chapters.slice(0, MAX_DEPTH + 1);
}
