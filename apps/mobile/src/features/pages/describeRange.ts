import type { PageRange } from '../../library/pages/pageRanges';

export function describeRange({ startIndex, endIndex }: PageRange): string {
  return endIndex - startIndex === 1 ? `Page ${endIndex}` : `Pages ${startIndex + 1}-${endIndex}`;
}
