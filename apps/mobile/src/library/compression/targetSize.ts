import { BYTES_PER_MEGABYTE } from '@paperdesk/contracts';

const UNIT_BYTES = { KB: BYTES_PER_MEGABYTE / 1000, MB: BYTES_PER_MEGABYTE };
export type SizeUnit = keyof typeof UNIT_BYTES;

export type TargetSizeError = 'invalid' | 'ambiguous';

/** The zeros of the scripts whose number pads do not type ASCII digits. */
const DIGIT_ZEROS = [0x0660, 0x06f0, 0x0966, 0x09e6];
const GROUPED_THOUSANDS = /^[1-9]\d{0,2}[.,]\d{3}$/;

function convertDigit(character: string): string {
  const values = DIGIT_ZEROS.map((zero) => character.charCodeAt(0) - zero);
  return String(values.find((value) => value >= 0 && value <= 9) ?? character);
}

/** Accepts a decimal comma or point. A unit in `text` overrides `selectedUnit`. */
export function parseTargetSize(
  text: string,
  selectedUnit: SizeUnit,
): { maxBytes: number } | { error: TargetSizeError } {
  const asciiText = Array.from(text.normalize('NFKC').replace('\u066b', '.'), convertDigit).join(
    '',
  );
  const match = /^(\d*[.,]?\d*) *(?:([km])[bo]?)?$/.exec(
    asciiText
      .trim()
      .toLowerCase()
      .replace(/ (?=\d{3})/g, ''),
  );
  const [, numberText = '', prefix] = match ?? [];
  const typedUnit = prefix === 'k' ? 'KB' : 'MB';
  const unit = prefix === undefined ? selectedUnit : typedUnit;

  // No PDF is as large as 1,500 MB, but one can be either 1.5 KB or 1,500 KB.
  if (unit === 'KB' && GROUPED_THOUSANDS.test(numberText)) return { error: 'ambiguous' };
  const maxBytes = Math.round(Number(numberText.replace(',', '.')) * UNIT_BYTES[unit]);
  return Number.isFinite(maxBytes) && maxBytes > 0 ? { maxBytes } : { error: 'invalid' };
}
