import { BYTES_PER_MEGABYTE, normalizeDigits } from '@paperdesk/contracts';

const UNIT_BYTES = { KB: BYTES_PER_MEGABYTE / 1000, MB: BYTES_PER_MEGABYTE };
export type SizeUnit = keyof typeof UNIT_BYTES;

export type TargetSizeError = 'invalid' | 'ambiguous';

const ARABIC_DECIMAL_SEPARATOR = '\u066b';
const THOUSANDS_SPACE = / (?=\d{3})/g;
const NUMBER_AND_UNIT = /^(\d*[.,]?\d*) *(?:([km])[bo]?)?$/;
const GROUPED_THOUSANDS = /^[1-9]\d{0,2}[.,]\d{3}$/;

/** Accepts a decimal comma or point. A unit in `text` overrides `selectedUnit`. */
export function parseTargetSize(
  text: string,
  selectedUnit: SizeUnit,
): { maxBytes: number } | { error: TargetSizeError } {
  const asciiText = normalizeDigits(text.normalize('NFKC'))
    .replace(ARABIC_DECIMAL_SEPARATOR, '.')
    .replace(THOUSANDS_SPACE, '')
    .trim()
    .toLowerCase();
  const [, numberText = '', prefix] = NUMBER_AND_UNIT.exec(asciiText) ?? [];
  const typedUnit = prefix === 'k' ? 'KB' : 'MB';
  const unit = prefix === undefined ? selectedUnit : typedUnit;

  // No PDF is as large as 1,500 MB, but one can be either 1.5 KB or 1,500 KB.
  if (unit === 'KB' && GROUPED_THOUSANDS.test(numberText)) return { error: 'ambiguous' };
  const maxBytes = Math.round(Number(numberText.replace(',', '.')) * UNIT_BYTES[unit]);
  return Number.isFinite(maxBytes) && maxBytes > 0 ? { maxBytes } : { error: 'invalid' };
}
