/**
 * Annotations are drawn above the page content, so an opaque one hides whatever is appended to the
 * page under it. The app's overlay shows marks and signatures above them.
 */
import {
  AnnotationFlags,
  concatTransformationMatrix,
  drawObject,
  type PDFDict,
  PDFName,
  type PDFOperator,
  type PDFPage,
  type PDFStream,
} from '@cantoo/pdf-lib';
import type { Point, Rect } from '@paperdesk/contracts';
import { getBoundingRect, intersectRects } from '@paperdesk/geometry';

import { copyAsFormXObject, getAppearanceMatrix, getNormalAppearance } from './appearances';
import { appendPageContent } from './appendPageContent';
import { findBackgroundFill, mayPaintArea } from './backgroundFill';
import { lookupDict, lookupDicts, lookupValue } from './lookup';
import { hasAnyFlag, lookupNumbers, lookupRect } from './lookupGeometry';
import { lowerFieldBackground } from './lowerFieldBackground';
import { decodeName, decodeText } from './objectText';
import { isSharedAnnotation } from './pages';

/** These paint nothing that hides the page. */
const TRANSPARENT_SUBTYPES = ['Link', 'Popup'];
const TRANSLUCENT_BLEND_MODES = ['Multiply', 'Darken'];

function getSubtype(annotation: PDFDict): string {
  return decodeText(lookupValue(annotation, 'Subtype'));
}

/** Returns the bounds of the parts of `rects` that are inside `annotation`, if there are any. */
function findCoveredRegion(annotation: PDFDict, rects: readonly Rect[]): Rect | undefined {
  const annotationRect = lookupRect(annotation, 'Rect');
  const corners = rects.flatMap((rect): Point[] => {
    const { x, y, width, height } = intersectRects(annotationRect, rect);
    const end: Point = [x + width, y + height];
    return width > 0 && height > 0 ? [[x, y], end] : [];
  });
  return corners.length > 0 ? getBoundingRect(corners) : undefined;
}

function hasTranslucentState({ dict }: PDFStream): boolean {
  const states = lookupDict(lookupDict(dict, 'Resources'), 'ExtGState');
  return (states?.keys() ?? [])
    .flatMap((key) => lookupDicts(states, decodeName(key)))
    .some((state) => {
      const [fillOpacity = 1] = lookupNumbers(state, 'ca');
      return (
        fillOpacity < 1 || TRANSLUCENT_BLEND_MODES.includes(decodeText(lookupValue(state, 'BM')))
      );
    });
}

function mayBeOpaque(annotation: PDFDict, appearance: PDFStream): boolean {
  const [opacity = 1] = lookupNumbers(annotation, 'CA');
  if (opacity < 1 || hasTranslucentState(appearance) || !mayPaintArea(appearance)) return false;
  switch (getSubtype(annotation)) {
    case 'Stamp':
      return true;
    case 'FreeText':
      return lookupNumbers(annotation, 'C').length > 0 || !!findBackgroundFill(appearance);
    case 'Square':
    case 'Circle':
    case 'Polygon':
      return lookupNumbers(annotation, 'IC').length > 0 || !!findBackgroundFill(appearance);
    default:
      return false;
  }
}

/** Moves an opaque appearance into the page content, if it is displayed and printed as that is. */
function lowerAppearance(page: PDFPage, annotation: PDFDict): void {
  const { context } = annotation;
  const appearance = getNormalAppearance(annotation);
  const matrix = appearance && getAppearanceMatrix(appearance, lookupRect(annotation, 'Rect'));
  const isLikeContent =
    hasAnyFlag(annotation, 'F', AnnotationFlags.Print) &&
    !hasAnyFlag(annotation, 'F', AnnotationFlags.NoZoom | AnnotationFlags.NoRotate) &&
    !['OC', 'BM'].some((key) => lookupValue(annotation, key));
  if (!matrix || !isLikeContent || !mayBeOpaque(annotation, appearance)) return;
  if (isSharedAnnotation(page, annotation)) return;

  appendPageContent(
    page,
    [concatTransformationMatrix(...matrix), drawObject('Appearance')],
    context.obj({ XObject: { Appearance: context.register(copyAsFormXObject(appearance)) } }),
  );
  // Without an appearance, readers would generate one.
  const emptyAppearance = context.stream('', { Subtype: 'Form', BBox: [0, 0, 1, 1] });
  annotation.set(PDFName.of('AP'), context.obj({ N: context.register(emptyAppearance) }));
}

/**
 * Moves what would hide `drawnRects` into the page content. Returns operators that paint the
 * backgrounds of fields, to be appended to the page before the content of those rectangles.
 */
export function lowerAnnotations(page: PDFPage, drawnRects: readonly Rect[]): PDFOperator[] {
  const annotations = lookupDicts(page.node, 'Annots').filter(
    (annotation) =>
      !TRANSPARENT_SUBTYPES.includes(getSubtype(annotation)) &&
      !hasAnyFlag(annotation, 'F', AnnotationFlags.Hidden | AnnotationFlags.NoView),
  );
  const earlierRects: Rect[] = [];
  const operators: PDFOperator[] = [];
  for (const annotation of annotations) {
    const region = findCoveredRegion(annotation, drawnRects);
    if (region && getSubtype(annotation) === 'Widget') {
      operators.push(...lowerFieldBackground(page, annotation, region));
    } else if (region && !findCoveredRegion(annotation, earlierRects)) {
      // Above an earlier annotation it has to stay, or that one would be revealed.
      lowerAppearance(page, annotation);
    }
    const isEmpty = getNormalAppearance(annotation)?.getContentsSize() === 0;
    if (!isEmpty) earlierRects.push(lookupRect(annotation, 'Rect'));
  }
  return operators;
}
