import { z } from 'zod';

import { hexColorSchema } from '../color';
import { pageIndexSchema, rectSchema } from '../coordinates';
import { inputFileSchema, relativePathSchema, writeResultSchema } from '../files';
import {
  fieldValueSchema,
  fieldValuesSchema,
  formFieldSchema,
  formSchema,
  formWidgetSchema,
} from '../form';
import { signaturePlacementSchema } from './signatureMethods';

/** The text starts at the displayed top left corner of `rect` and wraps at its width. */
const textStampSchema = z.object({
  pageIndex: pageIndexSchema,
  rect: rectSchema,
  text: z.string(),
  fontSize: z.number().positive(),
  color: hexColorSchema,
});

const formEditSchema = z.object({
  fieldValues: fieldValuesSchema,
  textStamps: z.array(textStampSchema).default([]),
  /** Stroked paths: signatures, check marks and crosses. */
  signatures: z.array(signaturePlacementSchema).default([]),
  /** Applies to every field but the signature fields that remain empty. */
  makesReadOnly: z.boolean().default(false),
});
export type FormEdit = z.infer<typeof formEditSchema>;

/** In points from the upright top left corner of the widget, y downward. */
const fieldOutlineSchema = z.object({
  /** To fill with the widget's text color. */
  svgPath: z.string(),
  /** The selected rows of a list. */
  highlights: z.array(rectSchema),
  /** True if the text overflows the widget even at the smallest font size. */
  isClipped: z.boolean(),
  unsupportedCharacters: z.array(z.string()),
});
export type FieldOutline = z.infer<typeof fieldOutlineSchema>;

export const formMethods = {
  readForm: { params: z.object({ inputFile: inputFileSchema }), result: formSchema },
  fillForm: {
    params: formEditSchema.extend({ inputFile: inputFileSchema, outputPath: relativePathSchema }),
    result: writeResultSchema,
  },
  /** Returns `value` as `fillForm` would draw it, for the overlay. */
  layoutField: {
    params: z.object({ field: formFieldSchema, widget: formWidgetSchema, value: fieldValueSchema }),
    result: fieldOutlineSchema,
  },
};
