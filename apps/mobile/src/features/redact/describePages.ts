import { formatCount } from '../../ui/format';
import type { Mark } from './useMarks';

/** Returns "page 3" if all of `marks` are on that page, and otherwise a count such as "2 pages". */
export function describePages(marks: readonly Mark[]): string {
  const pageNumbers = [...new Set(marks.map(({ pageIndex }) => pageIndex + 1))];
  return pageNumbers.length === 1
    ? `page ${pageNumbers[0]}`
    : formatCount(pageNumbers.length, 'page');
}
