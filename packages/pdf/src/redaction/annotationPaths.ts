import { PDFArray, type PDFDict, PDFNumber } from '@cantoo/pdf-lib';
import type { Point, Rect } from '@paperdesk/contracts';
import { getBoundingRect, inflateRect } from '@paperdesk/geometry';

import { lookupElements, lookupValue } from '../document/lookup';

/** In points. Gives a horizontal or vertical line an area. */
const PATH_OUTSET = 0.01;

export function pairCoordinates(coordinates: readonly number[]): Point[] {
  return Array.from({ length: coordinates.length / 2 }, (_, index) => [
    coordinates[2 * index] ?? 0,
    coordinates[2 * index + 1] ?? 0,
  ]);
}

export function getPathBounds(points: readonly Point[]): Rect {
  return inflateRect(getBoundingRect(points), PATH_OUTSET);
}

function readPoints(path: PDFArray): Point[] {
  const values = path.asArray().map((_, index) => path.lookup(index));
  return pairCoordinates(
    values.map((value) => (value instanceof PDFNumber ? value.asNumber() : 0)),
  );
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
    .map(getPathBounds);
}
