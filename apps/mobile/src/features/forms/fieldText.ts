/** The labels, suggestions and messages of the field editor. */
import type { FormField } from '@paperdesk/contracts';

import { formatCount } from '../../ui/format';

export const DYNAMIC_FORM_MESSAGE = {
  title: "This form can't be filled in here",
  message:
    'It is a dynamic XFA form, which only opens in Adobe Acrobat on a computer. Ask the sender for a standard PDF.',
};

const TYPE_LABELS: Record<FormField['type'], string> = {
  text: 'Text field',
  checkbox: 'Check box',
  radio: 'Choose one',
  dropdown: 'Choose one',
  list: 'Choose from the list',
  signature: 'Signature',
};
const MAX_LISTED_CHARACTER_COUNT = 8;
/** Day, month and year as numbers in any order, such as `MM/DD/YYYY` or `yyyymmdd`. */
const DATE_PATTERN = /\b(?=\S*d)(?=\S*m)(?=\S*y)(?:(?:dd?(?!d)|mm?(?!m)|yyyy|yy)[-./]?){3}\b/i;

/** Falls back to the words of the field's name, and for a name like `f1_02[0]` to its type. */
export function getFieldLabel({ label, name, type }: FormField): string {
  if (label !== '') return label;
  const words = name
    .slice(name.lastIndexOf('.') + 1)
    .replace(/\[\d+\]$/, '')
    .replace(/([a-z])([A-Z])/g, '$1 $2')
    .replace(/_/g, ' ');
  return /[^\d\s]{3}/.test(words) ? words : TYPE_LABELS[type];
}

export function formatLocalDate(date: Date, languageTag: string): string {
  const options = { year: 'numeric', month: '2-digit', day: '2-digit' } as const;
  return new Intl.DateTimeFormat(languageTag, options).format(date);
}

function formatByPattern(date: Date, pattern: string): string {
  const formatNumber = (value: number, { length }: string): string =>
    String(length === 2 ? value % 100 : value).padStart(length, '0');
  return pattern
    .replace(/d+/i, (token) => formatNumber(date.getDate(), token))
    .replace(/m+/i, (token) => formatNumber(date.getMonth() + 1, token))
    .replace(/y+/i, (token) => formatNumber(date.getFullYear(), token));
}

/** Returns `date` as the field asks for it, or undefined if it does not ask for a date. */
export function suggestDate(field: FormField, date: Date, languageTag: string): string | undefined {
  const label = getFieldLabel(field);
  if (field.type !== 'text' || /birth/i.test(label)) return undefined;
  const pattern = DATE_PATTERN.exec(field.dateFormat ?? label)?.[0];
  if (pattern === undefined && !/\b(date|datum|fecha)\b/i.test(label)) return undefined;
  const text = pattern ? formatByPattern(date, pattern) : formatLocalDate(date, languageTag);
  return text.length <= (field.maxLength ?? Infinity) ? text : undefined;
}

export function formatCharacterList(characters: readonly string[]): string {
  return characters.slice(0, MAX_LISTED_CHARACTER_COUNT).join(' ');
}

export function describeUnsupportedCharacters(characters: readonly string[]): string | undefined {
  if (characters.length === 0) return undefined;
  return `${formatCharacterList(characters)} can't be written into a PDF. Remove it to continue.`;
}

export function describeLengthLimit(maxLength: number): string {
  return `Shorten the text to ${formatCount(maxLength, 'character')}.`;
}
