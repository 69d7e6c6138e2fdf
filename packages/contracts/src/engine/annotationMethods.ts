import { z } from 'zod';

import { annotationContentSchema, type AnnotationContent } from '../annotation';
import { inputFileSchema, relativePathSchema, writeResultSchema } from '../files';

const textBlockSchema = z.object({
  text: z.string(),
  fontSize: z.number().positive(),
  /** Lines wrap at this width, in points. */
  maxWidth: z.number().nonnegative(),
});
export type TextBlock = z.infer<typeof textBlockSchema>;

const textOutlineSchema = z.object({
  /** Glyph outlines to fill, in points from the top left of the text, y downward. */
  svgPath: z.string(),
  /** The width of the longest line. As `maxWidth`, it reproduces the same line breaks. */
  width: z.number(),
  height: z.number(),
  /** The distinct grapheme clusters that no bundled font covers. They have no outline. */
  unsupportedCharacters: z.array(z.string()),
});
export type TextOutline = z.infer<typeof textOutlineSchema>;

function hasRequiredContent({ type, points, text }: AnnotationContent): boolean {
  if (type === 'ink') return points !== null && points.length > 0;
  return type !== 'text' || text !== null;
}

export const annotationMethods = {
  flattenAnnotations: {
    params: z.object({
      inputFile: inputFileSchema,
      annotations: z.array(
        annotationContentSchema.refine(
          hasRequiredContent,
          'expected points for type ink and text for type text',
        ),
      ),
      outputPath: relativePathSchema,
    }),
    result: writeResultSchema,
  },
  layoutText: { params: textBlockSchema, result: textOutlineSchema },
};
