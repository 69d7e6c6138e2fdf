import { z } from 'zod';

import { nonemptyRectSchema, pageIndexSchema } from '../coordinates';
import { inputFileSchema, relativePathSchema, writeResultSchema } from '../files';
import { ocrLanguageSchema } from './ocrMethods';

const redactionRegionSchema = z.object({
  pageIndex: pageIndexSchema,
  rect: nonemptyRectSchema,
});
export type RedactionRegion = z.infer<typeof redactionRegionSchema>;

export const redactionMethods = {
  redactRegions: {
    params: z.object({
      inputFile: inputFileSchema,
      regions: z.array(redactionRegionSchema).min(1),
      /** Texts that are stored outside the file, such as its name. */
      relatedTexts: z.array(z.string()).default([]),
      /** Used to read a region that has pixels but no text. */
      language: ocrLanguageSchema.default('en'),
      outputPath: relativePathSchema,
    }),
    result: writeResultSchema.extend({
      /** The parameter of the same name, without the covered text. */
      relatedTexts: z.array(z.string()),
      /** Fields and annotations outside the regions that were removed for showing covered text. */
      removedDuplicateCount: z.int().nonnegative(),
    }),
  },
};
