import { z } from 'zod';

import { rotationDegreesSchema } from '../coordinates';
import { relativePathSchema, writeResultSchema } from '../files';
import { jpgQualitySchema } from '../imageFormat';
import { qualityPresetSchema } from './compressionMethods';
import { DEFAULT_SCAN_SETTINGS, scanSettingsSchema } from './scanMethods';

/** Leaves room for an image on A4, the narrowest paper. */
const MAX_MARGIN_POINTS = 297;

export const pageSizeSchema = z.enum(['A4', 'Letter', 'Fit']);
export type PageSize = z.infer<typeof pageSizeSchema>;

const sourceImageSchema = z.object({
  path: relativePathSchema,
  scan: scanSettingsSchema.default(DEFAULT_SCAN_SETTINGS),
  /** Applied after the image's own EXIF orientation and after `scan`. */
  rotationDegrees: rotationDegreesSchema.default(0),
});

const pageImagesSchema = z.object({
  images: z.array(sourceImageSchema).min(1),
  /** Applies only to the images that must be encoded as JPEG. */
  jpgQuality: jpgQualitySchema,
  /** Null keeps the full resolution. */
  preset: qualityPresetSchema.nullable().default(null),
});

export const imageMethods = {
  createFromImages: {
    params: pageImagesSchema.extend({
      pageSize: pageSizeSchema,
      /** Ignored for the page size `Fit`. */
      marginPoints: z.number().min(0).max(MAX_MARGIN_POINTS),
      outputPath: relativePathSchema,
    }),
    result: writeResultSchema,
  },
  /** Estimates the result of `createFromImages` from a sample of the images. */
  estimatePdfSize: { params: pageImagesSchema, result: writeResultSchema },
  /** Validates an image and writes a small upright JPEG of it. */
  createImagePreview: {
    params: z.object({
      imagePath: relativePathSchema,
      scan: sourceImageSchema.shape.scan,
      outputPath: relativePathSchema,
    }),
    /** The upright size of the image after `scan`, in pixels. */
    result: z.object({ width: z.int().positive(), height: z.int().positive() }),
  },
};
