import { z } from 'zod';

import { MAX_ANNOTATION_TEXT_LENGTH } from './annotation';
import { hexColorSchema } from './color';
import { pageIndexSchema, rectSchema, rotationDegreesSchema } from './coordinates';

/** A boolean for a check box, an array for a multi-select list, otherwise a string. */
export const fieldValueSchema = z.union([z.string(), z.boolean(), z.array(z.string())]);
export type FieldValue = z.infer<typeof fieldValueSchema>;

/** By fully qualified field name (ISO 32000-2, 12.7.4.2). */
export const fieldValuesSchema = z.record(z.string(), fieldValueSchema);
export type FieldValues = z.infer<typeof fieldValuesSchema>;

export const formFieldSchema = z.object({
  name: z.string(),
  /** Check boxes that share a name but differ in export value are a radio group. */
  type: z.enum(['text', 'checkbox', 'radio', 'dropdown', 'list', 'signature']),
  /** The author's description, or an empty string. */
  label: z.string(),
  /** For a signature field, whether it has a certificate signature. */
  value: fieldValueSchema,
  /** `value` is the export value. */
  options: z.array(z.object({ value: z.string(), label: z.string() })),
  maxLength: z.int().positive().optional(),
  /** The pattern of a date field's format script, such as `mm/dd/yyyy`. */
  dateFormat: z.string().optional(),
  isReadOnly: z.boolean(),
  isRequired: z.boolean(),
  isMultiline: z.boolean(),
  isComb: z.boolean(),
  isPassword: z.boolean(),
  isNumeric: z.boolean(),
  isMultiSelect: z.boolean(),
  /** True for a text field, and for a drop-down that takes a value outside `options`. */
  acceptsText: z.boolean(),
});
export type FormField = z.infer<typeof formFieldSchema>;

/** Where and how a field is displayed. */
export const formWidgetSchema = z.object({
  /** Unique within one file. */
  id: z.string(),
  fieldName: z.string(),
  pageIndex: pageIndexSchema,
  rect: rectSchema,
  /** The page rotation at which the content is upright. */
  rotationDegrees: rotationDegreesSchema,
  /** The export value of a check box or radio button. */
  optionValue: z.string().optional(),
  /** By default a check box has a check mark, and a radio button a circle. */
  markShape: z.enum(['check', 'cross', 'circle', 'square']).optional(),
  /** 0 selects the size automatically. */
  fontSize: z.number().nonnegative(),
  alignment: z.enum(['left', 'center', 'right']),
  textColor: hexColorSchema,
  backgroundColor: hexColorSchema.optional(),
  /** 0 if the border is invisible. */
  borderWidth: z.number().nonnegative(),
});
export type FormWidget = z.infer<typeof formWidgetSchema>;

export const formSchema = z.object({
  /** A hybrid form has both XFA and AcroForm fields. A dynamic one cannot be filled. */
  xfaKind: z.enum(['none', 'hybrid', 'dynamic']),
  fields: z.array(formFieldSchema),
  /** The visible widgets, in tab order. */
  widgets: z.array(formWidgetSchema),
});
export type Form = z.infer<typeof formSchema>;

/** Returns the length limit that `text` exceeds in the field, if any. */
export function findExceededLength({ maxLength }: FormField, text: string): number | undefined {
  if (maxLength !== undefined && [...text.normalize()].length > maxLength) return maxLength;
  return text.length > MAX_ANNOTATION_TEXT_LENGTH ? MAX_ANNOTATION_TEXT_LENGTH : undefined;
}

export function isButtonOn({ optionValue }: FormWidget, value: FieldValue): boolean {
  return value === true || value === optionValue;
}

/** Returns the export values that `value` selects. */
export function listSelectedValues(value: FieldValue): string[] {
  if (Array.isArray(value)) return value;
  return typeof value === 'string' && value !== '' ? [value] : [];
}

/** The background of a list's selected rows, in the overlay and in the PDF. */
export const LIST_HIGHLIGHT_COLOR = '#99C1DA';
