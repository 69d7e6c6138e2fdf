/**
 * The app displays marks above everything else, but readers draw annotations above the page content.
 * So each annotation that could hide a mark repeats it.
 */
import {
  AnnotationFlags,
  type PDFContext,
  type PDFDict,
  PDFName,
  type PDFOperator,
  type PDFPage,
  type PDFRef,
} from '@cantoo/pdf-lib';
import type { Rect } from '@paperdesk/contracts';
import { getCoveredFraction, uniteRects } from '@paperdesk/geometry';

import {
  appendPageAnnotation,
  appendPageContent,
  registerForm,
} from '../document/appendPageContent';
import { lookupDicts, lookupValue } from '../document/lookup';
import { hasAnyFlag, lookupRect } from '../document/lookupGeometry';
import { lowerFieldBackground } from '../forms/fieldBackground';
import { findEntry, listAncestry } from '../forms/fieldEntries';
import { listNormalAppearances } from './appearances';
import { HIGHLIGHT_GRAPHICS_STATES, isolateGraphicsState } from './drawShapes';
import { mayHideContent } from './mayHideContent';
import { addRepeatedMarks } from './repeatedMarks';
import { isSharedAnnotation } from './sharedAnnotations';

const { Hidden, Locked, NoRotate, NoZoom, Print, ReadOnly } = AnnotationFlags;

/** A signature, stroke, text, note pin or highlight, in default user space. */
export interface Mark {
  bounds: Rect;
  operators: PDFOperator[];
  isHighlight?: boolean;
  /** Draws a text as paths, so that readers do not extract it again from a copy. */
  drawOutlines?: () => PDFOperator[];
}

function drawCopy(mark: Mark): PDFOperator[] {
  return isolateGraphicsState(mark.drawOutlines?.() ?? mark.operators);
}

function registerCopy(context: PDFContext, mark: Mark): PDFRef {
  // Without a group, MuPDF applies the opacity of a masked highlight twice.
  const entries = mark.isHighlight
    ? { Group: { S: 'Transparency', I: true }, Resources: { ExtGState: HIGHLIGHT_GRAPHICS_STATES } }
    : { Resources: {} };
  return registerForm(context, drawCopy(mark), mark.bounds, entries);
}

function canRepeatMarks(page: PDFPage, annotation: PDFDict): boolean {
  const ancestry = listAncestry(annotation);
  // Validators treat a change to the widget of a signed field as tampering.
  const isSigned = findEntry(ancestry, 'FT') === PDFName.of('Sig') && !!findEntry(ancestry, 'V');
  const isWidget = lookupValue(annotation, 'Subtype') === PDFName.of('Widget');
  const hasPageAlignedAppearance =
    listNormalAppearances(annotation).length > 0 && !hasAnyFlag(annotation, 'F', NoZoom | NoRotate);
  const isEditable = isWidget ? !isSigned : hasPageAlignedAppearance;
  return isEditable && !isSharedAnnotation(page.doc, annotation);
}

/** Repeats `marks` in a locked stamp, above the other annotations. */
function appendStamp(page: PDFPage, marks: readonly Mark[]): void {
  const { context } = page.doc;
  const rect = uniteRects(marks.map(({ bounds }) => bounds));
  const stamp = context.obj({
    Type: 'Annot',
    Subtype: 'Stamp',
    P: page.ref,
    Rect: [rect.x, rect.y, rect.x + rect.width, rect.y + rect.height],
    F: Print | ReadOnly | Locked,
    AP: { N: registerForm(context, marks.flatMap(drawCopy), rect, { Resources: {} }) },
  });
  appendPageAnnotation(page, context.register(stamp));
}

/** Draws `marks`, whose operators refer to `resources`, over the page and its annotations. */
export function appendMarks(page: PDFPage, marks: readonly Mark[], resources?: PDFDict): void {
  const copyRefs = new Map<Mark, PDFRef>();
  function getCopyRef(mark: Mark): PDFRef {
    const ref = copyRefs.get(mark) ?? registerCopy(page.doc.context, mark);
    copyRefs.set(mark, ref);
    return ref;
  }

  const backgrounds: PDFOperator[][] = [];
  const stampedMarks = new Set<Mark>();
  for (const annotation of new Set(lookupDicts(page.node, 'Annots'))) {
    const rect = lookupRect(annotation, 'Rect');
    const coveredMarks = marks.filter(({ bounds }) => getCoveredFraction(bounds, rect) > 0);
    if (coveredMarks.length === 0) continue;
    if (hasAnyFlag(annotation, 'F', Hidden) || !mayHideContent(annotation)) continue;
    const highlights = coveredMarks.filter((mark) => mark.isHighlight);
    const opaqueMarks = coveredMarks.filter((mark) => !mark.isHighlight);
    if (canRepeatMarks(page, annotation)) {
      backgrounds.push(lowerFieldBackground(page, annotation));
      addRepeatedMarks(annotation, highlights.map(getCopyRef), opaqueMarks.map(getCopyRef));
    } else {
      // In the stamp, a highlight would be doubled wherever the annotation is transparent.
      for (const mark of opaqueMarks) stampedMarks.add(mark);
    }
  }

  const drawings = [...backgrounds, ...marks.map(({ operators }) => operators)];
  appendPageContent(page, drawings.flatMap(isolateGraphicsState), resources);
  if (stampedMarks.size > 0) {
    appendStamp(
      page,
      marks.filter((mark) => stampedMarks.has(mark)),
    );
  }
}
