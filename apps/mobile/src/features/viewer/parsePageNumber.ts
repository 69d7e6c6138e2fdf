import { normalizeDigits } from '@paperdesk/contracts';

/** Returns the 0-based index for a typed page number, or null unless it is in 1..`pageCount`. */
export function parsePageNumber(text: string, pageCount: number): number | null {
  const digits = normalizeDigits(text.trim());
  if (!/^\d+$/.test(digits)) return null;
  const pageNumber = Number(digits);
  return pageNumber >= 1 && pageNumber <= pageCount ? pageNumber - 1 : null;
}
