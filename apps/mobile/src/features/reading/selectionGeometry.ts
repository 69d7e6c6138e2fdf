import type { PageGeometry, PageText, Point, Rect } from '@paperdesk/contracts';
import {
  findNearestCharacter,
  getDisplayToPdfMatrix,
  getPdfToDisplayMatrix,
  getRangeRects,
  getRectCenter,
  transformPoint,
  transformRect,
  type TextRange,
} from '@paperdesk/geometry';

import type { TextRegion } from '../../library/annotations/textMarkup';

/** Selected characters of one page. */
export interface TextSelection extends TextRange {
  pageIndex: number;
  page: PageGeometry;
  content: PageText;
}

export type SelectionEdge = 'start' | 'end';

/** In display points. */
export interface HandlePosition {
  /** The corner of the outermost selected character that the handle touches. */
  corner: Point;
  characterCenter: Point;
  /** The side of `corner` on which the handle lies, away from the selection. */
  side: 'left' | 'right';
}

export function getSelectedRegion(selection: TextSelection): TextRegion {
  const { pageIndex, content } = selection;
  return { pageIndex, rects: getRangeRects(content.lines, selection) };
}

/** Returns one rectangle for each selected line, in display points. */
export function getSelectionRects(selection: TextSelection): Rect[] {
  const matrix = getPdfToDisplayMatrix(selection.page);
  return getSelectedRegion(selection).rects.map((rect) => transformRect(rect, matrix));
}

function getEdgeOffset({ startOffset, endOffset }: TextRange, edge: SelectionEdge): number {
  return edge === 'start' ? startOffset : endOffset - 1;
}

/** Follows the displayed direction of the text, which rotation and right-to-left scripts change. */
export function getHandlePosition(selection: TextSelection, edge: SelectionEdge): HandlePosition {
  const offset = getEdgeOffset(selection, edge);
  const lines = selection.content.lines
    .filter(({ startOffset }) => startOffset <= offset)
    .slice(-1);
  const matrix = getPdfToDisplayMatrix(selection.page);
  const [previousBox, box, nextBox] = [offset - 1, offset, offset + 1].map((startOffset) => {
    const [rect] = getRangeRects(lines, { startOffset, endOffset: startOffset + 1 });
    return rect && transformRect(rect, matrix);
  });
  if (box === undefined) throw new RangeError(`offset ${offset} is not in a line`);

  const [previousX, previousY] = getRectCenter(previousBox ?? box);
  const [nextX, nextY] = getRectCenter(nextBox ?? box);
  const isVertical = Math.abs(nextY - previousY) > Math.abs(nextX - previousX);
  const isAscending = isVertical ? nextY > previousY : nextX >= previousX;
  const isAtMinimum = isAscending === (edge === 'start');
  return {
    corner: [
      isAtMinimum ? box.x : box.x + box.width,
      isAtMinimum && isVertical ? box.y : box.y + box.height,
    ],
    characterCenter: getRectCenter(box),
    side: isAtMinimum ? 'left' : 'right',
  };
}

/** Moves `edge` to the character nearest to `point`, in display points. It may pass the other edge. */
export function moveSelectionEdge(
  selection: TextSelection,
  edge: SelectionEdge,
  point: Point,
): TextSelection {
  const pdfPoint = transformPoint(point, getDisplayToPdfMatrix(selection.page));
  const fixedOffset = getEdgeOffset(selection, edge === 'start' ? 'end' : 'start');
  const offset = findNearestCharacter(selection.content.lines, pdfPoint)?.offset ?? fixedOffset;
  return {
    ...selection,
    startOffset: Math.min(offset, fixedOffset),
    endOffset: Math.max(offset, fixedOffset) + 1,
  };
}

/** An edge inside a surrogate pair, whose halves have one box, takes the whole pair. */
export function getSelectedText({
  content: { text },
  startOffset,
  endOffset,
}: TextSelection): string {
  const isInsidePair = (offset: number): boolean => (text.codePointAt(offset - 1) ?? 0) > 0xffff;
  return text.slice(
    isInsidePair(startOffset) ? startOffset - 1 : startOffset,
    isInsidePair(endOffset) ? endOffset + 1 : endOffset,
  );
}
