import {
  clip,
  clipEvenOdd,
  concatTransformationMatrix,
  drawObject,
  endPath,
  PDFDict,
  PDFName,
  PDFStream,
  popGraphicsState,
  pushGraphicsState,
  rectangle,
  setGraphicsState,
  type PDFObject,
  type PDFOperator,
  type PDFRef,
} from '@cantoo/pdf-lib';
import type { Rect } from '@paperdesk/contracts';
import { inflateRect, transformRect, type Matrix } from '@paperdesk/geometry';

import { lookupNumbers, lookupRect } from './lookupGeometry';

/** /AP holds streams, or dictionaries with one stream per state (ISO 32000-2, 12.5.5). */
const APPEARANCE_DICTIONARY_DEPTH = 2;
/** Keeps a clipping path's antialiased edge away from the edge of the appearance. */
const CLIP_MARGIN_POINTS = 10;

export function traceRect({ x, y, width, height }: Rect): PDFOperator {
  return rectangle(x, y, width, height);
}

/** Returns the transform with which a reader fits `appearance` to the annotation's `rect`. */
function getAppearanceMatrix({ dict }: PDFStream, rect: Rect): Matrix {
  const [a = 1, b = 0, c = 0, d = 1, e = 0, f = 0] = lookupNumbers(dict, 'Matrix');
  const box = transformRect(lookupRect(dict, 'BBox'), [a, b, c, d, e, f]);
  const [scaleX, scaleY] = [rect.width / box.width, rect.height / box.height];
  return [scaleX, 0, 0, scaleY, rect.x - box.x * scaleX, rect.y - box.y * scaleY];
}

function wrapAppearance(appearance: PDFStream, rect: Rect, region: Rect): PDFRef | undefined {
  const matrix = getAppearanceMatrix(appearance, rect);
  if (!matrix.every(Number.isFinite)) return undefined;
  const { context } = appearance.dict;
  // Readers accept an appearance without /Subtype, but the Do operator requires it.
  const original = appearance.clone();
  original.dict.set(PDFName.of('Subtype'), PDFName.of('Form'));

  const drawOriginal = [concatTransformationMatrix(...matrix), drawObject('Original')];
  const clipOutside = [
    traceRect(inflateRect(rect, CLIP_MARGIN_POINTS)),
    traceRect(region),
    clipEvenOdd(),
  ];
  const operators = [
    ...[pushGraphicsState(), ...clipOutside, endPath(), ...drawOriginal, popGraphicsState()],
    ...[traceRect(region), clip(), endPath(), setGraphicsState('Darken'), ...drawOriginal],
  ];
  return context.register(
    context.formXObject(operators, {
      BBox: [rect.x, rect.y, rect.x + rect.width, rect.y + rect.height],
      Resources: {
        ExtGState: { Darken: { BM: 'Darken' } },
        XObject: { Original: context.register(original) },
      },
    }),
  );
}

/** Gives the annotation the Darken blend mode inside `region`, so darker page content shows. */
export function darkenAppearances(annotation: PDFDict, region: Rect): void {
  const rect = lookupRect(annotation, 'Rect');

  // The dictionaries are copied, because other annotations may share them.
  function mapEntry(entry: PDFObject, depth: number): PDFObject {
    const value = annotation.context.lookup(entry);
    if (value instanceof PDFStream) return wrapAppearance(value, rect, region) ?? entry;
    if (!(value instanceof PDFDict) || depth === APPEARANCE_DICTIONARY_DEPTH) return entry;
    const copy = value.clone();
    for (const [key, child] of copy.entries()) copy.set(key, mapEntry(child, depth + 1));
    return copy;
  }

  const appearances = annotation.get(PDFName.of('AP'));
  if (appearances) annotation.set(PDFName.of('AP'), mapEntry(appearances, 0));
}
