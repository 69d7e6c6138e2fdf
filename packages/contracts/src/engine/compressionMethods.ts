import { z } from 'zod';

import { inputFileSchema, relativePathSchema, writeResultSchema } from '../files';

/** Named by the image quality that remains. */
export const qualityPresetSchema = z.enum(['high', 'medium', 'low']);
export type QualityPreset = z.infer<typeof qualityPresetSchema>;

export const compressionMethods = {
  /**
   * The output is never larger than the input. If `maxBytes` cannot be met legibly, it is the
   * smallest legible file, and `sizeBytes` exceeds `maxBytes`.
   */
  compressDocument: {
    params: z.object({
      inputFile: inputFileSchema,
      maxBytes: z.number().positive().optional(),
      /** Applies only without `maxBytes`. */
      preset: qualityPresetSchema.default('medium'),
      outputPath: relativePathSchema,
    }),
    result: writeResultSchema,
  },
};
