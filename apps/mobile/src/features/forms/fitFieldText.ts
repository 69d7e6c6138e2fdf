import { findExceededLength, normalizeDigits, type FormField } from '@paperdesk/contracts';

/** Also the direction marks around a number that is copied from Contacts. */
const OUTER_WHITESPACE = /^[\s\p{Cf}]+|[\s\p{Cf}]+$/gu;
const AREA_CODE = /^\((\p{Nd}+)\) ?(?=\p{Nd})/u;
/** Spaces, hyphens and dashes. A line break separates two values, not two groups. */
const GROUP_SEPARATOR = /[\p{Zs}\p{Pd}]+/u;
const DASH = /\p{Pd}/u;
/** An amount with spaces between its thousands. Its sign and decimal separator are kept. */
const SPACED_AMOUNT = /^[-+\u2212]?\d{1,3}(\p{Zs}\d{3})+([.,]\d+)?$/u;

/** Matches the lengths of a date's groups, such as "124" for 1-12-2027. */
const DATE_GROUP_LENGTHS = /^([12]{2,3}|[12]{1,2}4|4[12]{1,2})$/;
/** A bank sort code. As a date it would be just as legible without its dashes. */
const SORT_CODE_GROUP_LENGTHS = '222';

function isPossibleDate(groups: readonly string[]): boolean {
  const groupLengths = groups.map(({ length }) => Math.min(length, 9)).join('');
  return DATE_GROUP_LENGTHS.test(groupLengths) && groupLengths !== SORT_CODE_GROUP_LENGTHS;
}

/** True for 500-1000, and false for the tax number 12-3456789 and the ZIP code 12345-6789. */
function isPossibleRange([start = '', end = '', ...otherGroups]: readonly string[]): boolean {
  return otherGroups.length === 0 && Number(start) < Number(end) && end.length <= start.length + 2;
}

/** Letters count only in a code that is mostly digits and fills the field, such as an IBAN. */
function isIdentifier(text: string, { maxLength }: FormField): boolean {
  if (/^\+?\d+$/.test(text)) return true;
  const digitCount = text.replace(/\D/g, '').length;
  return /^[\dA-Z]+$/.test(text) && text.length === maxLength && 2 * digitCount >= text.length;
}

/** Returns `text` unchanged unless it is a number whose separators have no meaning. */
function removeSeparators(text: string, field: FormField): string {
  if (SPACED_AMOUNT.test(normalizeDigits(text))) return text.replace(/\s/g, '');
  const typedGroups = text.replace(AREA_CODE, '$1 ').split(GROUP_SEPARATOR);
  const groups = typedGroups.map(normalizeDigits);
  const hasMinusSign = groups.includes('');
  if (hasMinusSign || isPossibleDate(groups)) return text;
  // A comb field has one box for each character of an identifier, and never holds a range.
  if (DASH.test(text) && !field.isComb && isPossibleRange(groups)) return text;
  return isIdentifier(groups.join(''), field) ? typedGroups.join('') : text;
}

/**
 * Returns the value for `typedText`, which can still exceed the field's length limit. An overlong
 * number loses its spaces and dashes if it then fits and has the same meaning.
 */
export function fitFieldText(field: FormField, typedText: string): string {
  if (field.isPassword) return typedText;
  // A number field's format script parses only ASCII digits.
  const text = (field.isNumeric ? normalizeDigits(typedText) : typedText).trimEnd();
  const trimmedText = text.replace(OUTER_WHITESPACE, '');
  const candidates = [text, trimmedText, removeSeparators(trimmedText, field)];
  return candidates.find((value) => findExceededLength(field, value) === undefined) ?? text;
}
