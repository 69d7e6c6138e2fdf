/** The appearance of annotations, shared by the overlay and the flattened PDF. */
import type { AnnotationContent, TextBlock } from '@paperdesk/contracts';

import { multiplyMatrices, type Matrix } from './matrix';
import { getRotatedSize, getUprightToPdfMatrix } from './pageTransform';

export const HIGHLIGHT_OPACITY = 0.5;
export const DEFAULT_STROKE_WIDTH = 2;
export const DEFAULT_FONT_SIZE = 12;
export const LINE_HEIGHT_EM = 1.4;

/** A note's pin, in a square of `size` units with y downward. */
export const NOTE_PIN = {
  size: 24,
  /** Filled with the note's color, then stroked. */
  bodySvgPath:
    'M12 23.4 C9 19.9 2.6 15.9 2.6 10 C2.6 4.8 6.8 0.6 12 0.6 C17.2 0.6 21.4 4.8 21.4 10 C21.4 15.9 15 19.9 12 23.4 Z',
  /** Stroked. */
  detailSvgPath: 'M7.8 7 L16.2 7 M7.8 10 L16.2 10 M7.8 13 L13 13',
  strokeColor: '#262117',
  strokeWidth: 1.2,
};

export interface UprightFrame {
  width: number;
  height: number;
  /** From the frame (origin at its top left, y downward) to PDF user space. */
  matrix: Matrix;
}

/** Returns the annotation's rectangle in the orientation in which its text or pin is upright. */
export function getUprightFrame(
  annotation: Pick<AnnotationContent, 'rect' | 'rotationDegrees'>,
  pageRotationDegrees: number,
): UprightFrame {
  const { rect, rotationDegrees = pageRotationDegrees } = annotation;
  return {
    ...getRotatedSize(rect, rotationDegrees),
    matrix: getUprightToPdfMatrix(rect, rotationDegrees),
  };
}

/** Returns the layout input of a text annotation. */
export function getTextBlock(annotation: AnnotationContent, frame: UprightFrame): TextBlock {
  return {
    text: annotation.text ?? '',
    fontSize: annotation.fontSize ?? DEFAULT_FONT_SIZE,
    maxWidth: frame.width,
  };
}

/** Returns the transform from NOTE_PIN's square, centered in `frame`, to PDF user space. */
export function getNotePinMatrix({ width, height, matrix }: UprightFrame): Matrix {
  const size = Math.min(width, height);
  const scale = size / NOTE_PIN.size;
  return multiplyMatrices([scale, 0, 0, scale, (width - size) / 2, (height - size) / 2], matrix);
}
