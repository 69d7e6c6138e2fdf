import {
  listSelectedValues,
  type FieldValue,
  type FieldValues,
  type Form,
  type FormField,
  type FormWidget,
  type PageGeometry,
  type Point,
  type Rect,
} from '@paperdesk/contracts';
import {
  getDistanceToRect,
  getPageGeometry,
  getPdfToDisplayMatrix,
  transformRect,
} from '@paperdesk/geometry';

/** A widget that the user can fill or sign. `rect` is in display points. */
export interface EditableField {
  field: FormField;
  widget: FormWidget;
  pageIndex: number;
  rect: Rect;
}

/** The index that XFA appends to a partial field name. */
const NAME_INDEX = /\[\d+\]$/;
/** Boxes with other export values can be a list of which several apply. */
const EXCLUSIVE_EXPORT_VALUE = /^(\d+|y|n|yes|no)$/i;

/** Returns one entry for each editable widget, in tab order. */
export function listEditableFields(form: Form, pages: readonly PageGeometry[]): EditableField[] {
  if (form.xfaKind === 'dynamic') return [];
  const fieldsByName = new Map(form.fields.map((field) => [field.name, field]));
  return form.widgets.flatMap((widget) => {
    const { fieldName, pageIndex } = widget;
    const field = fieldsByName.get(fieldName);
    if (!field || field.isReadOnly || (field.type === 'signature' && field.value)) return [];
    const matrix = getPdfToDisplayMatrix(getPageGeometry(pages, pageIndex));
    return { field, widget, pageIndex, rect: transformRect(widget.rect, matrix) };
  });
}

/** Returns the first widget of each field, so that Next passes a radio group in one step. */
export function listTabStops(fields: readonly EditableField[]): EditableField[] {
  const stops = new Map<FormField, EditableField>();
  for (const entry of fields) if (!stops.has(entry.field)) stops.set(entry.field, entry);
  return [...stops.values()];
}

/** Returns the nearest field within `tolerance` points, and of nested fields the smallest. */
export function findFieldAt(
  fields: readonly EditableField[],
  { pageIndex, point }: { pageIndex: number; point: Point },
  tolerance: number,
): EditableField | undefined {
  const getDistance = ({ rect }: EditableField): number => getDistanceToRect(point, rect);
  const getArea = ({ rect }: EditableField): number => rect.width * rect.height;
  return fields
    .filter((entry) => entry.pageIndex === pageIndex && getDistance(entry) <= tolerance)
    .sort(
      (first, second) =>
        getDistance(first) - getDistance(second) || getArea(first) - getArea(second),
    )[0];
}

/**
 * XFA forms store an exclusive choice as check boxes whose names differ only in their index and
 * whose export values differ, and leave the exclusion to a script.
 */
function areExclusive(first: FormField, second: FormField): boolean {
  const isAlternative = ({ type, options }: FormField): boolean =>
    type === 'checkbox' && EXCLUSIVE_EXPORT_VALUE.test(options[0]?.value ?? '');
  return (
    [first, second].every(isAlternative) &&
    first.name.replace(NAME_INDEX, '') === second.name.replace(NAME_INDEX, '') &&
    first.options[0]?.value !== second.options[0]?.value
  );
}

export function getUnsavedValue(values: FieldValues, { name }: FormField): FieldValue | undefined {
  return Object.hasOwn(values, name) ? values[name] : undefined;
}

/** Returns `value` after a tap on an option. A second tap clears a choice made by mistake. */
export function toggleOption(field: FormField, value: FieldValue, optionValue: string): FieldValue {
  if (field.type === 'checkbox') return !value;
  if (!field.isMultiSelect) return value === optionValue ? '' : optionValue;
  const selectedValues = listSelectedValues(value);
  return field.options
    .map((option) => option.value)
    .filter((other) => selectedValues.includes(other) !== (other === optionValue));
}

/** Returns the unsaved values after an edit. A value that equals the stored one is omitted. */
export function applyFieldEdit(
  values: FieldValues,
  fields: readonly EditableField[],
  editedField: FormField,
  editedValue: FieldValue,
): FieldValues {
  const edits = new Map([[editedField, editedValue]]);
  for (const { field } of editedValue === true ? fields : []) {
    if (areExclusive(field, editedField)) edits.set(field, false);
  }
  const entries = new Map(Object.entries(values));
  for (const [field, value] of edits) {
    if (JSON.stringify(value) === JSON.stringify(field.value)) entries.delete(field.name);
    else entries.set(field.name, value);
  }
  return Object.fromEntries(entries);
}
