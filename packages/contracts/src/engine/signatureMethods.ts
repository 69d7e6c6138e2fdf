import { z } from 'zod';

import { hexColorSchema } from '../color';
import { pageIndexSchema, rectSchema } from '../coordinates';
import { inputFileSchema, relativePathSchema, writeResultSchema } from '../files';

export const signaturePlacementSchema = z.object({
  pageIndex: pageIndexSchema,
  /** The bounding box of `svgPath` fills this rectangle, upright as the page is displayed. */
  rect: rectSchema,
  /** Stroke centerlines, y downward. They are drawn with round caps and joins. */
  svgPath: z.string().min(1),
  color: hexColorSchema,
  /** In points. */
  strokeWidth: z.number().positive().default(1.5),
});
export type SignaturePlacement = z.infer<typeof signaturePlacementSchema>;

export const signatureMethods = {
  applySignatures: {
    params: z.object({
      inputFile: inputFileSchema,
      signatures: z.array(signaturePlacementSchema).min(1),
      outputPath: relativePathSchema,
    }),
    result: writeResultSchema,
  },
};
