/** Each draw function returns operators in PDF user space that change the graphics state. */
import {
  colorString,
  concatTransformationMatrix,
  fill,
  fillAndStroke,
  LineCapStyle,
  LineJoinStyle,
  popGraphicsState,
  pushGraphicsState,
  rectangle,
  setFillingColor,
  setGraphicsState,
  setLineCap,
  setLineJoin,
  setLineWidth,
  setStrokingColor,
  stroke,
  type PDFOperator,
} from '@cantoo/pdf-lib';
import type { AnnotationContent, Rect } from '@paperdesk/contracts';
import {
  DEFAULT_STROKE_WIDTH,
  getNotePinMatrix,
  HIGHLIGHT_OPACITY,
  NOTE_PIN,
  traceStroke,
  type UprightFrame,
} from '@paperdesk/geometry';

import { convertSvgPathToOperators } from '../document/drawing';
import { PathWriter } from '../document/pathWriter';

/** Ink is written in integers, which are shorter than fractions and much faster to format. */
const INK_UNITS_PER_POINT = 100;

/** The /ExtGState resources that `drawHighlight` refers to. */
export const HIGHLIGHT_GRAPHICS_STATES = { Highlight: { BM: 'Multiply', ca: HIGHLIGHT_OPACITY } };

export function traceRect({ x, y, width, height }: Rect): PDFOperator {
  return rectangle(x, y, width, height);
}

export function isolateGraphicsState(operators: readonly PDFOperator[]): PDFOperator[] {
  return operators.length > 0 ? [pushGraphicsState(), ...operators, popGraphicsState()] : [];
}

export function setRoundStroke(color: string, strokeWidth: number): PDFOperator[] {
  return [
    setStrokingColor(colorString(color).rgb),
    setLineWidth(strokeWidth),
    setLineCap(LineCapStyle.Round),
    setLineJoin(LineJoinStyle.Round),
  ];
}

export function drawHighlight({ rect, color }: AnnotationContent): PDFOperator[] {
  return [
    setGraphicsState('Highlight'),
    setFillingColor(colorString(color).rgb),
    traceRect(rect),
    fill(),
  ];
}

export function drawInk({ points, color, strokeWidth }: AnnotationContent): PDFOperator[] {
  const [originX = 0, originY = 0] = points?.[0] ?? [];
  const writer = new PathWriter(
    (x) => Math.round((x - originX) * INK_UNITS_PER_POINT),
    (y) => Math.round((y - originY) * INK_UNITS_PER_POINT),
  );
  traceStroke(writer, points ?? []);
  const scale = 1 / INK_UNITS_PER_POINT;
  return [
    concatTransformationMatrix(scale, 0, 0, scale, originX, originY),
    ...setRoundStroke(color, (strokeWidth ?? DEFAULT_STROKE_WIDTH) * INK_UNITS_PER_POINT),
    ...writer.getOperators(),
    stroke(),
  ];
}

export function drawNotePin({ color }: AnnotationContent, frame: UprightFrame): PDFOperator[] {
  return [
    concatTransformationMatrix(...getNotePinMatrix(frame)),
    setFillingColor(colorString(color).rgb),
    ...setRoundStroke(NOTE_PIN.strokeColor, NOTE_PIN.strokeWidth),
    ...convertSvgPathToOperators(NOTE_PIN.bodySvgPath),
    fillAndStroke(),
    ...convertSvgPathToOperators(NOTE_PIN.detailSvgPath),
    stroke(),
  ];
}
