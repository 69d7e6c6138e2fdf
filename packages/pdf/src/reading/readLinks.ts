import type { PageLink, Point, Rect } from '@paperdesk/contracts';
import { getBoundingRect, getCoveredFraction, intersectRects } from '@paperdesk/geometry';

import { withMemory } from '../pdfium/memory';
import type { PdfiumDocument } from '../pdfium/openDocument';
import { readNumbers } from '../pdfium/outParameters';
import type { Pdfium } from '../pdfium/pdfium';
import type { TextPage } from '../pdfium/textPage';
import { readLinkTarget } from './linkTargets';

const POINT_BYTES = 8;
const POINTER_BYTES = 4;
const UTF16_BYTES = 2;

function mapIndexes<T>(length: number, readItem: (index: number) => T): T[] {
  return Array.from({ length }, (_, index) => readItem(index));
}

/** Returns the bounds of the `pointCount` pairs of floats that `fill` writes. */
function readBounds(pdfium: Pdfium, pointCount: number, fill: (pointer: number) => unknown): Rect {
  return withMemory(pdfium, pointCount * POINT_BYTES, (pointer) => {
    fill(pointer);
    const readPoint = (index: number): Point => [
      pdfium.pdfium.getValue(pointer + index * POINT_BYTES, 'float'),
      pdfium.pdfium.getValue(pointer + index * POINT_BYTES + POINT_BYTES / 2, 'float'),
    ];
    return getBoundingRect(mapIndexes(pointCount, readPoint));
  });
}

function listLinkHandles({ pdfium, pageHandle }: TextPage): number[] {
  return withMemory(pdfium, 2 * POINTER_BYTES, (position) => {
    const handles: number[] = [];
    while (pdfium.FPDFLink_Enumerate(pageHandle, position, position + POINTER_BYTES)) {
      handles.push(pdfium.pdfium.getValue(position + POINTER_BYTES, 'i32'));
    }
    return handles;
  });
}

/** A link that wraps has a quadrilateral for each line (ISO 32000-2, table 176). */
function readLinkRects(pdfium: Pdfium, link: number): Rect[] {
  const rect = readBounds(pdfium, 2, (pointer) => pdfium.FPDFLink_GetAnnotRect(link, pointer));
  const lineRects = mapIndexes(pdfium.FPDFLink_CountQuadPoints(link), (index) =>
    readBounds(pdfium, 4, (pointer) => pdfium.FPDFLink_GetQuadPoints(link, index, pointer)),
  ).filter((lineRect) => getCoveredFraction(lineRect, rect) > 0);
  return lineRects.length > 0 ? lineRects : [rect];
}

function readLinkAnnotations(document: PdfiumDocument, page: TextPage): PageLink[] {
  const { pdfium, handle } = document;
  return listLinkHandles(page).flatMap((link) => {
    const action = pdfium.FPDFLink_GetAction(link);
    const target = readLinkTarget(document, action, pdfium.FPDFLink_GetDest(handle, link));
    return target ? [{ rects: readLinkRects(pdfium, link), target }] : [];
  });
}

/** Returns the web and email addresses that the page's text spells out. */
function detectTextLinks({ pdfium, textHandle }: TextPage): PageLink[] {
  const webLinks = pdfium.FPDFLink_LoadWebLinks(textHandle);
  try {
    return mapIndexes(pdfium.FPDFLink_CountWebLinks(webLinks), (linkIndex) => {
      const length = pdfium.FPDFLink_GetURL(webLinks, linkIndex, 0, 0);
      const uri = withMemory(pdfium, (length + 1) * UTF16_BYTES, (pointer) => {
        pdfium.FPDFLink_GetURL(webLinks, linkIndex, pointer, length);
        return pdfium.pdfium.UTF16ToString(pointer);
      });
      const rects = mapIndexes(pdfium.FPDFLink_CountRects(webLinks, linkIndex), (rectIndex) => {
        const [left, top, right, bottom] = readNumbers(pdfium, 'double', (a, b, c, d) =>
          pdfium.FPDFLink_GetRect(webLinks, linkIndex, rectIndex, a, b, c, d),
        );
        return getBoundingRect([
          [left, top],
          [right, bottom],
        ]);
      });
      return { rects, target: { type: 'uri', uri } };
    });
  } finally {
    pdfium.FPDFLink_CloseWebLinks(webLinks);
  }
}

/** Returns the page's links, clipped to `cropBox`. */
export function readLinks(document: PdfiumDocument, page: TextPage, cropBox: Rect): PageLink[] {
  const annotations = readLinkAnnotations(document, page);
  const annotationRects = annotations.flatMap(({ rects }) => rects);
  const isAnnotated = (rect: Rect): boolean =>
    annotationRects.some((annotationRect) => getCoveredFraction(rect, annotationRect) > 0);
  return [...annotations, ...detectTextLinks(page).filter(({ rects }) => !rects.some(isAnnotated))]
    .map(({ rects, target }) => ({
      rects: rects
        .map((rect) => intersectRects(rect, cropBox))
        .filter(({ width, height }) => width * height > 0),
      target,
    }))
    .filter(({ rects }) => rects.length > 0);
}
