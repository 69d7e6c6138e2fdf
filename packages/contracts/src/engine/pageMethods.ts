import { z } from 'zod';

import { pageIndexSchema, rotationDegreesSchema } from '../coordinates';
import { inputFileSchema, relativePathSchema, writeResultSchema } from '../files';

const pageReferenceSchema = z.object({
  inputIndex: z.int().nonnegative(),
  pageIndex: pageIndexSchema,
  /** Added to the page's /Rotate. */
  rotationDegrees: rotationDegreesSchema.default(0),
});
export type PageReference = z.infer<typeof pageReferenceSchema>;

const assemblyOutputSchema = z.object({
  path: relativePathSchema,
  pages: z.array(pageReferenceSchema).min(1),
  /**
   * True if the output replaces input 0. It then keeps that input's attachments and tags even if
   * pages are removed or added.
   */
  isRevision: z.boolean().default(false),
});

export const pageMethods = {
  assemblePages: {
    params: z.object({
      inputFiles: z.array(inputFileSchema).min(1),
      outputs: z
        .array(assemblyOutputSchema)
        .min(1)
        .refine(
          (outputs) => new Set(outputs.map(({ path }) => path)).size === outputs.length,
          'expected a distinct path for each output',
        ),
    }),
    result: z.object({ outputs: z.array(writeResultSchema) }),
  },
};
