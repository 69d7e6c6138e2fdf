import { AnnotationFlags, PDFDict, PDFName, type PDFPage } from '@cantoo/pdf-lib';
import type { Rect } from '@paperdesk/contracts';
import { getCoveredFraction, intersectRects } from '@paperdesk/geometry';

import { lookupDict, lookupDicts, lookupElements } from '../document/lookup';
import { lookupNumbers, lookupRect } from '../document/lookupGeometry';
import { listPathBounds } from './annotationPaths';
import {
  findValueOwner,
  hasSubtype,
  readDrawnText,
  readFieldValue,
  readTypedText,
} from './annotationText';
import type { CoveredTerms } from './coveredTerms';

const UNDISPLAYED_FLAGS = AnnotationFlags.Hidden | AnnotationFlags.NoView;
/** These embed files, whose content cannot be checked. */
const FILE_SUBTYPES = ['FileAttachment', 'Sound', 'Movie', 'Screen', 'RichMedia', '3D'];
/** A thinner overlap, in points, is the margin of a box that covers something adjacent. */
const MIN_TEXT_OVERLAP = 4;

export interface CoveredAnnotation {
  annotation: PDFDict;
  /** Its index in /Annots. */
  annotationIndex: number;
  bounds: Rect;
  coveredText: string;
}

export function findCoveredAnnotations(page: PDFPage, rects: readonly Rect[]): CoveredAnnotation[] {
  return lookupElements(page.node, 'Annots').flatMap((entry, annotationIndex) => {
    const annotation = page.doc.context.lookup(entry);
    if (!(annotation instanceof PDFDict)) return [];
    const bounds = lookupRect(annotation, 'Rect');
    const areas = [bounds, ...listPathBounds(annotation)];
    const isCovered = areas.some((area) =>
      rects.some((rect) => getCoveredFraction(area, rect) > 0),
    );
    if (!isCovered) return [];
    const coversText = rects
      .map((rect) => intersectRects(bounds, rect))
      .some(({ width, height }) => Math.min(width, height) >= MIN_TEXT_OVERLAP);
    const coveredText = coversText ? readTypedText(annotation) : '';
    return { annotation, annotationIndex, bounds, coveredText };
  });
}

function isDisplayed(annotation: PDFDict): boolean {
  const [flags = 0] = lookupNumbers(annotation, 'F');
  const { width, height } = lookupRect(annotation, 'Rect');
  return (flags & UNDISPLAYED_FLAGS) === 0 && width * height > 0;
}

/** Returns those of `annotations` that draw covered text or belong to a covered text field. */
function findDuplicates(
  annotations: readonly PDFDict[],
  covered: ReadonlySet<PDFDict>,
  terms: CoveredTerms,
): PDFDict[] {
  const coveredFields = new Set([...covered].filter(readFieldValue).map(findValueOwner));
  const wordMatcher = terms.createMatcher();
  return annotations.filter((annotation) => {
    if (covered.has(annotation)) return false;
    if (coveredFields.has(findValueOwner(annotation))) return true;
    const matcher = isDisplayed(annotation) ? terms.phraseMatcher : wordMatcher;
    return matcher.hasMatch(readDrawnText(annotation));
  });
}

/**
 * Returns the `covered` annotations, their duplicates, those with files, and the pop-ups and replies
 * of all of these. The values of the other annotations become exempt in `terms`.
 */
export function selectRemovedAnnotations(
  pages: readonly PDFPage[],
  covered: ReadonlySet<PDFDict>,
  terms: CoveredTerms,
): { removed: Set<PDFDict>; duplicateCount: number } {
  const annotations = pages.flatMap(({ node }) => lookupDicts(node, 'Annots'));
  const duplicates = findDuplicates(annotations, covered, terms);
  const files = annotations.filter((annotation) => hasSubtype(annotation, ...FILE_SUBTYPES));
  const removed = new Set([...covered, ...duplicates, ...files]);
  const dependents = annotations.flatMap((annotation) => {
    const parent = lookupDict(annotation, hasSubtype(annotation, 'Popup') ? 'Parent' : 'IRT');
    return parent ? { annotation, parent } : [];
  });
  for (const removedAnnotation of removed) {
    for (const { annotation, parent } of dependents) {
      if (parent === removedAnnotation) removed.add(annotation);
    }
  }
  const remaining = annotations.filter((annotation) => !removed.has(annotation));
  terms.exemptValues(remaining.map(readTypedText));
  return { removed, duplicateCount: duplicates.filter(isDisplayed).length };
}

/** Appends the annotations of `source` for which `isMoved` is true to those of `target`. */
export function moveAnnotations(
  source: PDFPage,
  target: PDFPage,
  isMoved: (annotation: PDFDict) => boolean,
): void {
  const { context } = source.doc;
  const entries = lookupElements(source.node, 'Annots');
  const movedEntries = new Set(
    entries.filter((entry) => {
      const annotation = context.lookup(entry);
      return annotation instanceof PDFDict && isMoved(annotation);
    }),
  );
  if (movedEntries.size === 0) return;
  source.node.set(PDFName.Annots, context.obj(entries.filter((entry) => !movedEntries.has(entry))));
  const targetEntries = [...lookupElements(target.node, 'Annots'), ...movedEntries];
  target.node.set(PDFName.Annots, context.obj(targetEntries));
}
