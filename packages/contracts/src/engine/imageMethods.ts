import { z } from 'zod';

import { rotationDegreesSchema } from '../coordinates';
import { relativePathSchema, writeResultSchema } from '../files';

export const pageSizeSchema = z.enum(['A4', 'Letter', 'Fit']);
export type PageSize = z.infer<typeof pageSizeSchema>;

const sourceImageSchema = z.object({
  path: relativePathSchema,
  rotationDegrees: rotationDegreesSchema.default(0),
});

export const imageMethods = {
  createFromImages: {
    params: z.object({
      images: z.array(sourceImageSchema).min(1),
      pageSize: pageSizeSchema,
      marginPoints: z.number().nonnegative(),
      outputPath: relativePathSchema,
    }),
    result: writeResultSchema,
  },
};
