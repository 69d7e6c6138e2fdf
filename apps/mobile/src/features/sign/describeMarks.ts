import type { PlacedMark } from '../../library/signatures/placedMarks';
import { formatCount, formatList } from '../../ui/format';

type Marks = readonly Pick<PlacedMark, 'mark'>[];

export function countSignatures(marks: Marks): number {
  return marks.filter(({ mark }) => mark.kind === 'signature').length;
}

/** Returns, for example, "1 signature and 2 stamps". */
export function describeMarks(marks: Marks): string {
  const signatureCount = countSignatures(marks);
  const counts = Object.entries({
    signature: signatureCount,
    stamp: marks.length - signatureCount,
  }).flatMap(([noun, count]) => (count > 0 ? formatCount(count, noun) : []));
  return formatList(counts);
}

/** Names the pages, since a placed mark may have been scrolled out of view. */
export function describePages(marks: readonly PlacedMark[]): string {
  const pageNumbers = [...new Set(marks.map(({ pageIndex }) => pageIndex + 1))];
  pageNumbers.sort((first, second) => first - second);
  return `${pageNumbers.length === 1 ? 'page' : 'pages'} ${formatList(pageNumbers)}`;
}
