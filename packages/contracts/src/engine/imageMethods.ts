import { z } from 'zod';

import { rotationDegreesSchema } from '../coordinates';
import { relativePathSchema, writeResultSchema } from '../files';

/** Leaves room for an image on A4, the narrowest paper. */
const MAX_MARGIN_POINTS = 297;

export const pageSizeSchema = z.enum(['A4', 'Letter', 'Fit']);
export type PageSize = z.infer<typeof pageSizeSchema>;

const sourceImageSchema = z.object({
  path: relativePathSchema,
  /** Applied after the image's own EXIF orientation. */
  rotationDegrees: rotationDegreesSchema.default(0),
});

export const imageMethods = {
  createFromImages: {
    params: z.object({
      images: z.array(sourceImageSchema).min(1),
      pageSize: pageSizeSchema,
      /** Ignored for the page size `Fit`. */
      marginPoints: z.number().min(0).max(MAX_MARGIN_POINTS),
      /** Applies only to the images that must be encoded as JPEG. */
      jpgQuality: z.int().min(1).max(100).default(90),
      outputPath: relativePathSchema,
    }),
    result: writeResultSchema,
  },
  /** Validates an image and writes a small upright JPEG of it. */
  createImagePreview: {
    params: z.object({ imagePath: relativePathSchema, outputPath: relativePathSchema }),
    /** The upright size of the source image in pixels. */
    result: z.object({ width: z.int().positive(), height: z.int().positive() }),
  },
};
