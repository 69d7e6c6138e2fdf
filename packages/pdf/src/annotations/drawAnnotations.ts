import {
  colorString,
  concatTransformationMatrix,
  fill,
  setFillingColor,
  type PDFDocument,
} from '@cantoo/pdf-lib';
import type { AnnotationContent } from '@paperdesk/contracts';
import {
  DEFAULT_STROKE_WIDTH,
  getBoundingRect,
  getTextBlock,
  getUprightFrame,
  inflateRect,
  transformRect,
  type UprightFrame,
} from '@paperdesk/geometry';

import { convertSvgPathToOperators } from '../document/drawing';
import { getPage, readPageGeometry } from '../document/pages';
import { appendToGroup } from '../pages/assemblyInput';
import type { LoadFont } from '../text/fonts';
import { convertLayoutToSvgPath, layoutText } from '../text/layoutText';
import { createTextWriter, type TextWriter } from '../text/textWriter';
import { addNoteAnnotation } from './addNoteAnnotation';
import { appendMarks, type Mark } from './appendMarks';
import { drawHighlight, drawInk, drawNotePin, HIGHLIGHT_GRAPHICS_STATES } from './drawShapes';

/** Stacked accents and the tails of some scripts extend beyond their line. */
const GLYPH_OVERHANG_EM = 0.25;

export interface DrawOptions {
  loadFont: LoadFont;
  /** Called before each annotated page. */
  reportProgress: (completedCount: number, totalCount: number) => Promise<void>;
}

/** Groups by `pageIndex`. Highlights come first, because the overlay draws them below the rest. */
function groupByPage(annotations: readonly AnnotationContent[]): Map<number, AnnotationContent[]> {
  const highlights = annotations.filter(({ type }) => type === 'highlight');
  const others = annotations.filter(({ type }) => type !== 'highlight');
  const groups = new Map<number, AnnotationContent[]>();
  for (const annotation of [...highlights, ...others]) {
    appendToGroup(groups, annotation.pageIndex, annotation);
  }
  return groups;
}

async function createMark(
  annotation: AnnotationContent,
  frame: UprightFrame,
  loadFont: LoadFont,
  textWriter: TextWriter,
): Promise<Mark> {
  const { rect, color, points, strokeWidth } = annotation;
  switch (annotation.type) {
    case 'highlight':
      return { bounds: rect, operators: drawHighlight(annotation), isHighlight: true };
    case 'ink':
      return {
        bounds: inflateRect(
          points?.length ? getBoundingRect(points) : rect,
          strokeWidth ?? DEFAULT_STROKE_WIDTH,
        ),
        operators: drawInk(annotation),
      };
    case 'note':
      return { bounds: rect, operators: drawNotePin(annotation, frame) };
    case 'text': {
      const layout = await layoutText(loadFont, getTextBlock(annotation, frame));
      const { width, height, fontSize } = layout;
      const box = inflateRect({ x: 0, y: 0, width, height }, GLYPH_OVERHANG_EM * fontSize);
      const colorOperator = setFillingColor(colorString(color).rgb);
      return {
        bounds: transformRect(box, frame.matrix),
        operators: [colorOperator, ...textWriter.drawText(layout, frame.matrix)],
        drawOutlines: () => [
          colorOperator,
          concatTransformationMatrix(...frame.matrix),
          ...convertSvgPathToOperators(convertLayoutToSvgPath(layout)),
          fill(),
        ],
      };
    }
  }
}

/** Adds `annotations` to the page content. Throws `unsupported_character` or `invalid_request`. */
export async function drawAnnotations(
  document: PDFDocument,
  annotations: readonly AnnotationContent[],
  { loadFont, reportProgress }: DrawOptions,
): Promise<void> {
  const { context } = document;
  const textWriter = createTextWriter();
  // The subsets are complete only after the last page, so the pages refer to them indirectly.
  const fontsRef = context.nextRef();
  const groups = [...groupByPage(annotations)];

  for (const [groupIndex, [pageIndex, pageAnnotations]] of groups.entries()) {
    await reportProgress(groupIndex, groups.length);
    const page = getPage(document, pageIndex);
    const { rotationDegrees } = readPageGeometry(page);
    const marks: Mark[] = [];
    for (const annotation of pageAnnotations) {
      const frame = getUprightFrame(annotation, rotationDegrees);
      marks.push(await createMark(annotation, frame, loadFont, textWriter));
      if (annotation.type === 'note') addNoteAnnotation(page, annotation);
    }
    // A blend mode in the resources makes some readers and printers rasterize the page.
    const hasHighlight = pageAnnotations.some(({ type }) => type === 'highlight');
    const resources = { Font: fontsRef, ExtGState: hasHighlight ? HIGHLIGHT_GRAPHICS_STATES : {} };
    appendMarks(page, marks, context.obj(resources));
  }
  context.assign(fontsRef, textWriter.embedFonts(context));
}
