import { formatCount } from '../../ui/format';
import type { Mark } from './useMarks';

/** Returns, for example, "1 area on page 3" or "5 areas on 2 pages". */
export function describeAreas(marks: readonly Mark[]): string {
  const pageNumbers = [...new Set(marks.map(({ pageIndex }) => pageIndex + 1))];
  const pageText =
    pageNumbers.length === 1 ? `page ${pageNumbers[0]}` : formatCount(pageNumbers.length, 'page');
  return `${formatCount(marks.length, 'area')} on ${pageText}`;
}
