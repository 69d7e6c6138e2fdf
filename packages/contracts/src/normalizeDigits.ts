/** The code point of zero in Arabic, Persian, Devanagari, Bengali and full-width digits. */
const ZERO_CODE_POINTS = [0x0660, 0x06f0, 0x0966, 0x09e6, 0xff10];
const NON_ASCII_DIGIT = /(?!\d)\p{Nd}/gu;

function convertDigit(character: string): string {
  const offsets = ZERO_CODE_POINTS.map((zero) => character.charCodeAt(0) - zero);
  return String(offsets.find((offset) => offset >= 0 && offset <= 9) ?? character);
}

/** Replaces the digits that localized keyboards type with ASCII digits. */
export function normalizeDigits(text: string): string {
  return text.replace(NON_ASCII_DIGIT, convertDigit);
}
