/** Highlights and notes for text that the user has selected or found. */
import type { AnnotationContent, Rect, TextMatch } from '@paperdesk/contracts';
import { getCoveredFraction, getRectCenter } from '@paperdesk/geometry';

import type { Annotations } from './annotationChanges';
import { createHighlight, createNote, getDisplayRect, type Page } from './annotationContent';

/** A match can be lower than its line, whose height a selection takes. */
const MIN_COVERED_FRACTION = 0.75;
/** From the left edge of the page to a note's pin, in pin widths. */
const PIN_MARGIN = 0.25;

/** Text on one page, with a rectangle in PDF user space for each of its lines. */
export type TextRegion = TextMatch;

export interface Markup {
  addedContents: AnnotationContent[];
  deletedIds: string[];
}

function isCovered(rect: Rect, coverRect: Rect): boolean {
  return getCoveredFraction(rect, coverRect) >= MIN_COVERED_FRACTION;
}

function listByType(
  annotations: Annotations,
  type: AnnotationContent['type'],
  pageIndex: number,
): Annotations {
  return annotations.filter((row) => row.type === type && row.pageIndex === pageIndex);
}

function listUnhighlightedRects(annotations: Annotations, region: TextRegion): Rect[] {
  const highlights = listByType(annotations, 'highlight', region.pageIndex);
  return region.rects.filter((line) => !highlights.some(({ rect }) => isCovered(line, rect)));
}

export function isHighlighted(annotations: Annotations, region: TextRegion): boolean {
  return listUnhighlightedRects(annotations, region).length === 0;
}

/** Replaces the shorter highlights inside `region`, because stacked highlights are darker. */
export function addHighlights(
  annotations: Annotations,
  region: TextRegion,
  page: Page,
  color: string,
): Markup {
  const lines = listUnhighlightedRects(annotations, region);
  return {
    addedContents: lines.map((rect) =>
      createHighlight(page, getDisplayRect({ rect }, page), color),
    ),
    deletedIds: listByType(annotations, 'highlight', region.pageIndex)
      .filter(({ rect }) => lines.some((line) => isCovered(rect, line)))
      .map(({ id }) => id),
  };
}

/** Deletes each highlight that covers a line of `region`, also where it extends beyond it. */
export function removeHighlights(annotations: Annotations, region: TextRegion): Markup {
  const deletedIds = listByType(annotations, 'highlight', region.pageIndex)
    .filter(({ rect }) => region.rects.some((line) => isCovered(line, rect)))
    .map(({ id }) => id);
  return { addedContents: [], deletedIds };
}

/**
 * Returns a blank note in the left margin, where its flattened pin hides no text. It is level with
 * the first line of `region`, and to the right of the pins that are already there.
 */
export function createMarginNote(
  annotations: Annotations,
  region: TextRegion,
  page: Page,
): AnnotationContent {
  const [rect = page.cropBox] = region.rects;
  const [, lineY] = getRectCenter(getDisplayRect({ rect }, page));
  const pinSize = createNote(page, [0, 0]).rect.width;
  const notes = listByType(annotations, 'note', region.pageIndex);
  for (let columnIndex = 0; ; columnIndex++) {
    const tipX = (PIN_MARGIN + columnIndex + 0.5) * pinSize;
    const note = createNote(page, [tipX, lineY + pinSize / 2]);
    const isHidden = notes.some((other) => isCovered(note.rect, other.rect));
    if (!isHidden || tipX > page.width) return note;
  }
}
