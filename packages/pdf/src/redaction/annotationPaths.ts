import { PDFArray, type PDFDict, PDFNumber } from '@cantoo/pdf-lib';
import type { Point, Rect } from '@paperdesk/contracts';
import { getBoundingRect, inflateRect } from '@paperdesk/geometry';

import { lookupElements, lookupValue } from '../document/lookup';

/** In points. Gives a horizontal or vertical line an area. */
const PATH_OUTSET = 0.01;

function readPoints(path: PDFArray): Point[] {
  function readCoordinate(index: number): number {
    const value = path.lookup(index);
    return value instanceof PDFNumber ? value.asNumber() : 0;
  }
  return Array.from({ length: path.size() / 2 }, (_, index) => [
    readCoordinate(2 * index),
    readCoordinate(2 * index + 1),
  ]);
}

/** Returns the bounds of each path of `annotation`. Some writers give it a /Rect elsewhere. */
export function listPathBounds(annotation: PDFDict): Rect[] {
  return [
    ...lookupElements(annotation, 'InkList').map((path) => annotation.context.lookup(path)),
    ...['QuadPoints', 'Vertices', 'L'].map((key) => lookupValue(annotation, key)),
  ]
    .filter((path) => path instanceof PDFArray)
    .map(readPoints)
    .filter((points) => points.length > 0)
    .map((points) => inflateRect(getBoundingRect(points), PATH_OUTSET));
}
