import {
  MAX_ANNOTATION_TEXT_LENGTH,
  type AnnotationContent,
  type PageGeometry,
} from '@paperdesk/contracts';
import { DEFAULT_FONT_SIZE, getRotatedSize, moveInsidePage } from '@paperdesk/geometry';

import type { CallOptions, EngineClient } from '../../engine/engineClient';
import { convertToPdfRect, getDisplayRect } from './annotationContent';

/** Text wraps this far from the right edge, inside the area that printers reach. */
const PAGE_MARGIN_POINTS = 18;
/** A box near the right edge grows to the left until it has this width, and only then wraps. */
const MIN_WRAP_WIDTH_EM = 10;

export type TextProblem =
  { code: 'unsupported_characters'; characters: string[] } | { code: 'too_long' | 'exceeds_page' };

type FitResult<Annotation> = { annotation: Annotation } | { problem: TextProblem };

/** Validates the text, and resizes a text box to it from its upright top left corner. */
export async function fitText<Annotation extends AnnotationContent>(
  engine: EngineClient,
  annotation: Annotation,
  page: PageGeometry,
  options?: CallOptions,
): Promise<FitResult<Annotation>> {
  const text = annotation.text ?? '';
  if (text.length > MAX_ANNOTATION_TEXT_LENGTH) return { problem: { code: 'too_long' } };
  if (annotation.type !== 'text') return { annotation };

  const { fontSize = DEFAULT_FONT_SIZE, rotationDegrees = page.rotationDegrees } = annotation;
  const uprightPage = {
    ...page,
    ...getRotatedSize(page.cropBox, rotationDegrees),
    rotationDegrees,
  };
  const { x, y } = getDisplayRect(annotation, uprightPage);
  const wrapWidth = Math.max(
    uprightPage.width - PAGE_MARGIN_POINTS - x,
    MIN_WRAP_WIDTH_EM * fontSize,
  );
  const { width, height, unsupportedCharacters } = await engine.call(
    'layoutText',
    { text, fontSize, maxWidth: Math.min(wrapWidth, uprightPage.width) },
    { ...options, priority: 'high' },
  );

  if (unsupportedCharacters.length > 0) {
    return { problem: { code: 'unsupported_characters', characters: unsupportedCharacters } };
  }
  if (width > uprightPage.width || height > uprightPage.height)
    return { problem: { code: 'exceeds_page' } };
  const displayRect = moveInsidePage({ x, y, width, height }, uprightPage);
  return { annotation: { ...annotation, rect: convertToPdfRect(displayRect, uprightPage) } };
}
