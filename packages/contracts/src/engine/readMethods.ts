import { z } from 'zod';

import { pageGeometrySchema, pageIndexSchema, rectSchema } from '../coordinates';
import { inputFileSchema, relativePathSchema } from '../files';
import { MAX_CANVAS_PIXELS } from '../limits';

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

/** WebKit refuses a canvas with a longer side. */
const MAX_CANVAS_SIDE_PIXELS = 32_767;
/** Keeps a side such as `width * (1200 / width)` from rounding up to 1,201. */
const ROUNDING_TOLERANCE_PIXELS = 0.001;

/**
 * Returns the pixel size at which `renderPage` draws an area of `width` by `height` points: rounded
 * up, or at the largest scale that fits if `scale` would exceed the canvas limits.
 */
export function getRenderSize(
  { width, height }: { width: number; height: number },
  scale: number,
): { width: number; height: number } {
  const getSize = (toPixels: (points: number) => number): { width: number; height: number } => ({
    width: Math.max(1, toPixels(width)),
    height: Math.max(1, toPixels(height)),
  });
  const fittingScale = Math.min(
    scale,
    Math.sqrt(MAX_CANVAS_PIXELS / (width * height)),
    MAX_CANVAS_SIDE_PIXELS / Math.max(width, height),
  );
  const size = getSize((points) => Math.ceil(points * fittingScale - ROUNDING_TOLERANCE_PIXELS));
  return size.width * size.height <= MAX_CANVAS_PIXELS
    ? size
    : getSize((points) => Math.floor(points * fittingScale));
}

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
      region: rectSchema
        .extend({ width: z.number().positive(), height: z.number().positive() })
        .optional(),
    }),
    result: z.object({ imageBase64: z.string(), width: z.int(), height: z.int() }),
  },
  closeDocument: {
    params: z.object({ inputFile: z.object({ path: relativePathSchema }) }),
    result: z.object({}),
  },
};
