import { z } from 'zod';

import {
  nonemptyRectSchema,
  pageGeometrySchema,
  pageIndexSchema,
  rectSchema,
} from '../coordinates';
import { inputFileSchema, relativePathSchema } from '../files';
import { jpgQualitySchema } from '../imageFormat';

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
  /** The DocMDP permission of a certified document (ISO 32000-2, table 257), from 1 to 3. */
  certificationLevel: z.int().optional(),
  /** False if even an additive edit rewrites the file, because it is encrypted or damaged. */
  supportsIncrementalUpdate: z.boolean(),
});
export type DocumentInfo = z.infer<typeof documentInfoSchema>;

const verificationSchema = z.object({
  documents: z.array(
    documentInfoSchema
      .pick({ pageCount: true, needsPassword: true })
      .extend({ firstPage: pageGeometrySchema }),
  ),
});
export type DocumentSummary = z.infer<typeof verificationSchema>['documents'][number];

export const readMethods = {
  inspectDocument: {
    params: z.object({ inputFile: inputFileSchema }),
    result: documentInfoSchema,
  },
  /** Makes the checks of `inspectDocument` on each file. The files are in memory together. */
  verifyDocuments: {
    params: z.object({ inputFiles: z.array(inputFileSchema) }),
    result: verificationSchema,
  },
  /** Like `verifyDocuments`, for consecutive PDFs in the one file at `path`. */
  verifyConcatenation: {
    params: z.object({
      path: relativePathSchema,
      parts: z.array(z.object({ sizeBytes: z.int().positive(), password: z.string().optional() })),
    }),
    result: verificationSchema,
  },
  renderPage: {
    params: z.object({
      inputFile: inputFileSchema,
      pageIndex: pageIndexSchema,
      /** Pixels per point. */
      scale: z.number().positive(),
      imageFormat: z.enum(['png', 'jpg']),
      jpgQuality: jpgQualitySchema,
      /** Part of the displayed page, in points from its top left. Defaults to the whole page. */
      region: nonemptyRectSchema.optional(),
      /** Leaves white margins out of the image, which shortens its encoding and decoding. */
      trimsMargins: z.boolean().default(false),
    }),
    result: z.object({
      imageBase64: z.string(),
      /** In pixels, with the margins. */
      width: z.int(),
      height: z.int(),
      /** With `trimsMargins`, the pixels that the image has. */
      contentBounds: rectSchema.optional(),
    }),
  },
  closeDocument: {
    params: z.object({ inputFile: z.object({ path: relativePathSchema }) }),
    result: z.object({}),
  },
};
