/** Arabic, Persian and full-width digits. In each range the code point modulo 16 is the value. */
const LOCALIZED_DIGITS = /[\u0660-\u0669\u06F0-\u06F9\uFF10-\uFF19]/g;

/** Returns the 0-based index for a typed page number, or null unless it is in 1..`pageCount`. */
export function parsePageNumber(text: string, pageCount: number): number | null {
  const digits = text.trim().replace(LOCALIZED_DIGITS, (digit) => String(digit.charCodeAt(0) % 16));
  if (!/^\d+$/.test(digits)) return null;
  const pageNumber = Number(digits);
  return pageNumber >= 1 && pageNumber <= pageCount ? pageNumber - 1 : null;
}
