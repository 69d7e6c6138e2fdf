import { AppError, MAX_PAGE_COUNT, type InputFile, type PageGeometry } from '@paperdesk/contracts';
import { normalizeRotation } from '@paperdesk/geometry';

import type { Annotations } from '../annotations/annotationChanges';

export interface PageSource {
  inputFile: InputFile;
  /** The app's annotations, which a copy of a page takes with it. */
  annotations?: Annotations;
}

export interface SourcePage {
  source: PageSource;
  /** The index in `source`. */
  pageIndex: number;
  /** In addition to the page's own rotation. */
  rotationDegrees: number;
}

export interface PlannedPage extends SourcePage {
  /** Unique within a plan. */
  key: string;
  geometry: PageGeometry;
}

/** The pages of a document as they will be saved. An unchanged page keeps its identity. */
export type PagePlan = readonly PlannedPage[];
export type PageKeys = ReadonlySet<string>;

/** `keyPrefix` must be distinct for each source of a plan. */
export function listPages(
  { geometries, ...source }: PageSource & { geometries: readonly PageGeometry[] },
  keyPrefix = '',
): PagePlan {
  return geometries.map((geometry, pageIndex) => ({
    key: `${keyPrefix}:${pageIndex}`,
    source,
    pageIndex,
    rotationDegrees: 0,
    geometry,
  }));
}

/** Rotates the pages with `keys` clockwise by 90 degrees. */
export function rotatePages(plan: PagePlan, keys: PageKeys): PagePlan {
  return plan.map((page) =>
    keys.has(page.key)
      ? { ...page, rotationDegrees: normalizeRotation(page.rotationDegrees + 90) }
      : page,
  );
}

/** Returns `plan` itself if no page would remain. */
export function deletePages(plan: PagePlan, keys: PageKeys): PagePlan {
  const remainingPages = plan.filter(({ key }) => !keys.has(key));
  return remainingPages.length === 0 ? plan : remainingPages;
}

/** Throws `limit_exceeded` if the result would have too many pages. */
export function insertPages(plan: PagePlan, pages: PagePlan, index: number): PagePlan {
  const pageCount = plan.length + pages.length;
  if (pageCount > MAX_PAGE_COUNT) {
    throw new AppError('limit_exceeded', `pageCount ${pageCount} exceeds ${MAX_PAGE_COUNT}`);
  }
  return [...plan.slice(0, index), ...pages, ...plan.slice(index)];
}

/** Makes the pages with `keys` consecutive, starting as near to `targetIndex` as they can. */
export function movePages(plan: PagePlan, keys: PageKeys, targetIndex: number): PagePlan {
  const movedPages = plan.filter(({ key }) => keys.has(key));
  const otherPages = plan.filter(({ key }) => !keys.has(key));
  return insertPages(otherPages, movedPages, targetIndex);
}

export function arePlansEqual(first: PagePlan, second: PagePlan): boolean {
  return (
    first.length === second.length &&
    first.every(({ key, rotationDegrees }, index) => {
      const other = second[index];
      return key === other?.key && rotationDegrees === other.rotationDegrees;
    })
  );
}
