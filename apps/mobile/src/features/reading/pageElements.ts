/** Finds the links and paragraphs of a page. Coordinates are in PDF user space. */
import type { PageLink, PageText, Point, Rect } from '@paperdesk/contracts';
import {
  getCoveredFraction,
  getDistanceToRect,
  getExtent,
  inflateRect,
  uniteRects,
} from '@paperdesk/geometry';

/** A wider gap, relative to the line's thickness, starts a paragraph. */
const MAX_LINE_GAP = 0.7;

/** Returns the link nearest to `point` within `tolerance` points. */
export function findLinkAt(
  links: readonly PageLink[],
  point: Point,
  tolerance: number,
): PageLink | undefined {
  const distances = links.map(({ rects }) =>
    Math.min(...rects.map((rect) => getDistanceToRect(point, rect))),
  );
  return links[distances.lastIndexOf(Math.min(tolerance, ...distances))];
}

function isCenteredIn([start, end]: [number, number], [min, max]: [number, number]): boolean {
  const center = (start + end) / 2;
  return center >= min && center <= max;
}

/** Returns the characters whose center is inside `rect`. */
export function getTextInRect({ text, lines }: PageText, rect: Rect): string {
  return lines
    .filter((line) =>
      isCenteredIn(getExtent(line.rect, !line.isVertical), getExtent(rect, !line.isVertical)),
    )
    .map(({ startOffset, extents, isVertical }) =>
      extents
        .map((extent, index) =>
          isCenteredIn(extent, getExtent(rect, isVertical)) ? text[startOffset + index] : '',
        )
        .join(''),
    )
    .join(' ')
    .trim();
}

/** Joins consecutive lines that are close to each other. */
export function listParagraphs({ text, lines }: PageText): { text: string; rect: Rect }[] {
  const paragraphs: { startOffset: number; rect: Rect }[] = [];
  for (const [index, { startOffset, rect }] of lines.entries()) {
    const paragraph = paragraphs.at(-1);
    const previousRect = lines[index - 1]?.rect;
    const paddedRect = inflateRect(rect, MAX_LINE_GAP * Math.min(rect.width, rect.height));
    if (paragraph && previousRect && getCoveredFraction(previousRect, paddedRect) > 0) {
      paragraph.rect = uniteRects([paragraph.rect, rect]);
    } else {
      paragraphs.push({ startOffset, rect });
    }
  }
  return paragraphs.map(({ startOffset, rect }, index) => {
    const paragraphText = text.slice(startOffset, paragraphs[index + 1]?.startOffset);
    return { text: paragraphText.replaceAll('-\n', '-').replaceAll('\n', ' ').trim(), rect };
  });
}
