import { z } from 'zod';

import { inputFileSchema, relativePathSchema, writeResultSchema } from '../files';

/** The ISO 639-1 codes of the bundled recognition models. */
export const ocrLanguageSchema = z.enum(['en', 'es', 'fr', 'de', 'pt']);
export type OcrLanguage = z.infer<typeof ocrLanguageSchema>;

export const ocrMethods = {
  findScannedPage: {
    params: z.object({ inputFile: inputFileSchema }),
    /** The first page that `recognizeText` would not skip, or null if there is none. */
    result: z.object({ pageIndex: z.int().nonnegative().nullable() }),
  },
  recognizeText: {
    params: z.object({
      inputFile: inputFileSchema,
      language: ocrLanguageSchema.default('en'),
      outputPath: relativePathSchema,
    }),
    result: writeResultSchema.extend({
      /** Pages that got a text layer. */
      recognizedPageCount: z.int().nonnegative(),
      /** Pages that already had text. */
      skippedPageCount: z.int().nonnegative(),
    }),
  },
};
