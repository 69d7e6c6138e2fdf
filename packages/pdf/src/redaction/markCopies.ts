/**
 * An annotation that repeats a mark stores all of it, also the part outside its /Rect. So a region
 * can cover a part of the copy without touching the annotation.
 */
import { arrayAsString, type PDFPage, type PDFStream } from '@cantoo/pdf-lib';
import type { Point, Rect } from '@paperdesk/contracts';
import { getCoveredFraction, type Matrix, transformPoint } from '@paperdesk/geometry';

import { listRepeatedMarks, replaceRepeatedMarks } from '../annotations/repeatedMarks';
import { decodeContentStream } from '../document/decodeStream';
import { lookupDicts, lookupValue } from '../document/lookup';
import { getPathBounds, pairCoordinates } from './annotationPaths';

/** An operator with its operands, which in the copy of a mark are all numbers. */
const OPERATION_PATTERN = /([^a-z]*)([a-z]+)/gi;
const NUMBER_PATTERN = /\S+/g;
const POINT_OPERATORS = ['m', 'l', 'c'];

/** Returns `copy` without the path segments that touch `rects`, or undefined if none does. */
function removeCoveredSegments(copy: PDFStream, rects: readonly Rect[]): PDFStream | undefined {
  const content = arrayAsString(decodeContentStream(copy));
  const operations: string[] = [];
  // A copy has at most one `cm`.
  let matrix: Matrix = [1, 0, 0, 1, 0, 0];
  let currentPoint: Point = [0, 0];
  let isAfterGap = false;
  let hasGap = false;
  for (const [operation, operandText = '', operator = ''] of content.matchAll(OPERATION_PATTERN)) {
    const operands = operandText.match(NUMBER_PATTERN)?.map(Number) ?? [];
    const [a = 1, b = 0, c = 0, d = 1, e = 0, f = 0] = operands;
    if (operator === 'cm') matrix = [a, b, c, d, e, f];
    if (!POINT_OPERATORS.includes(operator)) {
      // After a gap, `h` would draw a line to another point. A fill closes its path anyway.
      if (operator !== 'h' || !hasGap) operations.push(operation);
      continue;
    }
    const points = [...(operator === 'm' ? [] : [currentPoint]), ...pairCoordinates(operands)];
    const bounds = getPathBounds(points.map((point) => transformPoint(point, matrix)));
    const isCovered = rects.some((rect) => getCoveredFraction(bounds, rect) > 0);
    if (!isCovered && isAfterGap && operator !== 'm')
      operations.push(`${currentPoint.join(' ')} m`);
    if (!isCovered) operations.push(operation);
    currentPoint = points.at(-1) ?? currentPoint;
    isAfterGap = isCovered;
    hasGap ||= isCovered;
  }
  const entries = { Subtype: 'Form', BBox: lookupValue(copy.dict, 'BBox'), Resources: {} };
  return hasGap ? copy.dict.context.flateStream(operations.join(' '), entries) : undefined;
}

/** Removes what `rects` cover from the marks that the annotations of `page` repeat. */
export function redactMarkCopies(page: PDFPage, rects: readonly Rect[]): void {
  for (const annotation of lookupDicts(page.node, 'Annots')) {
    replaceRepeatedMarks(annotation, (copy) => removeCoveredSegments(copy, rects));
  }
}

export function hasCoveredMarkCopy(page: PDFPage, rects: readonly Rect[]): boolean {
  return lookupDicts(page.node, 'Annots')
    .flatMap(listRepeatedMarks)
    .some((copy) => removeCoveredSegments(copy, rects) !== undefined);
}
