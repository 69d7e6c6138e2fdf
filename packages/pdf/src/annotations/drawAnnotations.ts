import {
  colorString,
  popGraphicsState,
  pushGraphicsState,
  setFillingColor,
  type PDFDocument,
  type PDFOperator,
} from '@cantoo/pdf-lib';
import type { AnnotationContent } from '@paperdesk/contracts';
import { getTextBlock, getUprightFrame, type UprightFrame } from '@paperdesk/geometry';

import { appendPageContent } from '../document/appendPageContent';
import { lowerAnnotations } from '../document/lowerAnnotations';
import { getPage, readPageGeometry } from '../document/pages';
import { appendToGroup } from '../pages/assemblyInput';
import type { LoadFont } from '../text/fonts';
import { layoutText } from '../text/layoutText';
import { createTextWriter, type TextWriter } from '../text/textWriter';
import { addNoteAnnotation } from './addNoteAnnotation';
import { drawHighlight, drawInk, drawNotePin, HIGHLIGHT_GRAPHICS_STATES } from './drawShapes';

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

async function drawAnnotation(
  annotation: AnnotationContent,
  frame: UprightFrame,
  loadFont: LoadFont,
  textWriter: TextWriter,
): Promise<PDFOperator[]> {
  switch (annotation.type) {
    case 'highlight':
      return drawHighlight(annotation);
    case 'ink':
      return drawInk(annotation);
    case 'note':
      return drawNotePin(annotation, frame);
    case 'text':
      return [
        setFillingColor(colorString(annotation.color).rgb),
        ...textWriter.drawText(
          await layoutText(loadFont, getTextBlock(annotation, frame)),
          frame.matrix,
        ),
      ];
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
    const drawnRects = pageAnnotations.map(({ rect }) => rect);
    const drawings = [lowerAnnotations(page, drawnRects)];
    for (const annotation of pageAnnotations) {
      const frame = getUprightFrame(annotation, rotationDegrees);
      const operators = await drawAnnotation(annotation, frame, loadFont, textWriter);
      drawings.push([pushGraphicsState(), ...operators, popGraphicsState()]);
      if (annotation.type === 'note') addNoteAnnotation(page, annotation);
    }
    // A blend mode in the resources makes some readers and printers rasterize the page.
    const hasHighlight = pageAnnotations.some(({ type }) => type === 'highlight');
    const resources = { Font: fontsRef, ExtGState: hasHighlight ? HIGHLIGHT_GRAPHICS_STATES : {} };
    appendPageContent(page, drawings.flat(), context.obj(resources));
  }
  context.assign(fontsRef, textWriter.embedFonts(context));
}
