import { z } from 'zod';

export const pointSchema = z.tuple([z.number(), z.number()]);
export type Point = z.infer<typeof pointSchema>;

/** In stored rows and engine messages: PDF user space (points, y upward, before /Rotate). */
export const rectSchema = z.object({
  x: z.number(),
  y: z.number(),
  width: z.number().nonnegative(),
  height: z.number().nonnegative(),
});
export type Rect = z.infer<typeof rectSchema>;

export const nonemptyRectSchema = rectSchema.extend({
  width: z.number().positive(),
  height: z.number().positive(),
});

/** A clockwise rotation by a multiple of 90 degrees. */
export const rotationDegreesSchema = z.int().multipleOf(90);

export const pageIndexSchema = z.int().nonnegative();

export const pageGeometrySchema = z.object({
  /** Displayed size in points, after /Rotate. */
  width: z.number().positive(),
  height: z.number().positive(),
  /** The page's /Rotate: 0, 90, 180 or 270. */
  rotationDegrees: rotationDegreesSchema,
  /** The visible region in PDF user space: CropBox intersected with MediaBox. */
  cropBox: rectSchema,
});
export type PageGeometry = z.infer<typeof pageGeometrySchema>;
