import {
  AppError,
  findExceededLength,
  listSelectedValues,
  type FieldValue,
  type FormField,
} from '@paperdesk/contracts';

import { decodeText } from '../document/objectText';
import { joinLines } from '../text/segmentText';
import { getOnState, OFF_STATE } from './buttonStates';
import type { StoredField } from './readForm';

/** The message omits the value, because it can reach a crash report. */
function createValueError({ name }: FormField, problem: string): AppError {
  return new AppError('invalid_request', `field "${name}" ${problem}`);
}

/** Accepts an export value, a displayed label or the name of a button's state. */
function findExportValue({ field, widgets }: StoredField, text: string): string | undefined {
  const option =
    field.options.find(({ value }) => value === text) ??
    field.options.find(({ label }) => label === text);
  const button = widgets.find((stored) => decodeText(getOnState(stored)) === text);
  return option?.value ?? button?.widget.optionValue;
}

function parseText(field: FormField, text: string): string {
  const normalizedText = field.isMultiline ? text : joinLines(text);
  const limit = findExceededLength(field, normalizedText);
  if (limit === undefined) return normalizedText;
  throw createValueError(field, `has maxLength ${limit}, but the value has length ${text.length}`);
}

function parseOption(stored: StoredField, text: string): string {
  const { field } = stored;
  const exportValue = findExportValue(stored, text);
  if (exportValue !== undefined) return exportValue;
  if (field.acceptsText) return parseText(field, text);
  const isButton = field.type === 'checkbox' || field.type === 'radio';
  if (isButton && text === decodeText(OFF_STATE)) return '';
  throw createValueError(field, 'has no option that matches the value');
}

/** Returns `value` in the form that `readForm` reports. Throws `invalid_request`. */
export function parseFieldValue(stored: StoredField, value: FieldValue): FieldValue {
  const { field } = stored;
  if (field.isReadOnly) throw createValueError(field, 'is read-only');
  if (field.type === 'signature') throw createValueError(field, 'is a signature field');
  if (field.type === 'checkbox' && typeof value === 'boolean') return value;
  if (field.type === 'text' && typeof value === 'string') return parseText(field, value);
  if (field.type === 'text' || typeof value === 'boolean') {
    throw createValueError(field, `has type ${field.type} and expects a string`);
  }

  const values = [...new Set(listSelectedValues(value).map((text) => parseOption(stored, text)))];
  if (field.isMultiSelect) return values;
  if (values.length > 1) throw createValueError(field, `takes 1 value, got ${values.length}`);
  const [selectedValue = ''] = values;
  return field.type === 'checkbox' ? selectedValue !== '' : selectedValue;
}
