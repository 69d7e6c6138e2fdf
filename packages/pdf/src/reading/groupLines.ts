import type { PageLine, PageText, Rect } from '@paperdesk/contracts';
import { getDistanceToRect, getExtent, getRectCenter, uniteRects } from '@paperdesk/geometry';

import type { MeasuredCharacter } from './characters';
import { OPTIONAL_HYPHEN } from './foldText';

/** A wider gap, relative to the line's thickness, separates columns or table cells. */
const MAX_WORD_GAP = 2;
/** The fraction of the thinner box that must lie beside the other on one line. */
const MIN_LINE_OVERLAP = 0.3;

function isContinuation(line: PageLine, box: Rect): boolean {
  const [lineStart, lineEnd] = getExtent(line.rect, line.isVertical);
  const [lineBottom, lineTop] = getExtent(line.rect, !line.isVertical);
  const [start, end] = getExtent(box, line.isVertical);
  const [bottom, top] = getExtent(box, !line.isVertical);
  const overlap = Math.min(top, lineTop) - Math.max(bottom, lineBottom);
  const gap = Math.max(start - lineEnd, lineStart - end);
  return (
    overlap >= MIN_LINE_OVERLAP * Math.min(top - bottom, lineTop - lineBottom) &&
    gap <= MAX_WORD_GAP * Math.max(top - bottom, lineTop - lineBottom)
  );
}

/** Appends a space that fills the gap between the line's last character and `box`. */
function appendSpace(line: PageLine, box: Rect): void {
  const [start, end] = getExtent(box, line.isVertical);
  const [previousStart, previousEnd] = line.extents.at(-1) ?? [start, end];
  const gapStart = Math.min(end, previousEnd);
  line.extents.push([gapStart, Math.max(gapStart, start, previousStart)]);
}

/** Joins the `characters` that are inside `cropBox` into lines, with single separators. */
export function groupLines(
  characters: readonly MeasuredCharacter[],
  cropBox: Rect,
): Pick<PageText, 'text' | 'lines'> {
  const lines: PageLine[] = [];
  let text = '';
  let separator = '';
  let isAfterHyphen = false;
  for (const { text: character, box, isVertical } of characters) {
    if (box === null) {
      if (character !== '' && separator !== '\n') separator = character === '\n' ? '\n' : ' ';
      continue;
    }
    if (getDistanceToRect(getRectCenter(box), cropBox) !== 0) continue;

    let line = lines.at(-1);
    if (line?.isVertical !== isVertical || !isContinuation(line, box)) {
      if (line) text += isAfterHyphen ? '\n' : separator;
      line = { startOffset: text.length, rect: box, isVertical, extents: [] };
      lines.push(line);
    } else if (separator !== '') {
      appendSpace(line, box);
      text += ' ';
    }
    isAfterHyphen = character === OPTIONAL_HYPHEN;
    text += isAfterHyphen ? '-' : character;
    line.rect = uniteRects([line.rect, box]);
    while (line.startOffset + line.extents.length < text.length) {
      line.extents.push(getExtent(box, isVertical));
    }
    separator = '';
  }
  return { text, lines };
}
