import { z } from 'zod';

import { pageGeometrySchema, pageIndexSchema, rectSchema } from '../coordinates';
import { inputFileSchema, relativePathSchema } from '../files';

const documentInfoSchema = z.object({
  pageCount: z.int().positive(),
  pages: z.array(pageGeometrySchema),
  /** True for owner-password-only files too. */
  isEncrypted: z.boolean(),
  /** True if the file does not open without a password. */
  needsPassword: z.boolean(),
  /** Permission flags (ISO 32000-2, table 22); all true for an unencrypted file. */
  permissions: z.object({
    canModify: z.boolean(),
    canAnnotate: z.boolean(),
    canFillForms: z.boolean(),
    canAssemble: z.boolean(),
  }),
  /** Number of signed certificate signature fields. */
  signatureCount: z.int().nonnegative(),
  /** False if even an additive edit rewrites the file, because it is encrypted or damaged. */
  supportsIncrementalUpdate: z.boolean(),
});
export type DocumentInfo = z.infer<typeof documentInfoSchema>;

export const readMethods = {
  inspectDocument: {
    params: z.object({ inputFile: inputFileSchema }),
    result: documentInfoSchema,
  },
  renderPage: {
    params: z.object({
      inputFile: inputFileSchema,
      pageIndex: pageIndexSchema,
      /** Pixels per point. */
      scale: z.number().positive(),
      imageFormat: z.enum(['png', 'jpg']),
      jpgQuality: z.int().min(1).max(100).default(90),
      /** Part of the displayed page, in points from its top left. Defaults to the whole page. */
      region: rectSchema.optional(),
    }),
    result: z.object({ imageBase64: z.string(), width: z.int(), height: z.int() }),
  },
  closeDocument: {
    params: z.object({ inputFile: z.object({ path: relativePathSchema }) }),
    result: z.object({}),
  },
};
