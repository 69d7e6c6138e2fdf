import { z } from 'zod';

import { hexColorSchema } from './color';
import { pageIndexSchema, pointSchema, rectSchema, rotationDegreesSchema } from './coordinates';

/** In UTF-16 code units, for one text box or note. */
export const MAX_ANNOTATION_TEXT_LENGTH = 5_000;

/** The drawable fields of an annotation. All coordinates are in PDF user space. */
export const annotationContentSchema = z.object({
  pageIndex: pageIndexSchema,
  type: z.enum(['highlight', 'ink', 'text', 'note']),
  /** Text starts at the upright top left corner and wraps at the upright width. */
  rect: rectSchema,
  color: hexColorSchema,
  strokeWidth: z.number().positive().nullable().default(null),
  points: z.array(pointSchema).nullable().default(null),
  text: z.string().nullable().default(null),
  fontSize: z.number().positive().optional(),
  /** The page rotation at which text or a note is upright. Defaults to the page's /Rotate. */
  rotationDegrees: rotationDegreesSchema.optional(),
});
export type AnnotationContent = z.infer<typeof annotationContentSchema>;
