import { getRectCenter, getRotatedSize } from '@paperdesk/geometry';
import { expect, test } from 'vitest';

import { convertToPdfRect, getDisplayRect } from '../../src/library/annotations/annotationContent';
import {
  addHighlights,
  createMarginNote,
  isHighlighted,
  removeHighlights,
} from '../../src/library/annotations/textMarkup';

const CROP_BOX = { x: 20, y: 30, width: 600, height: 800 };
const FIRST_LINE = { x: 100, y: 500, width: 300, height: 12 };
const SECOND_LINE = { ...FIRST_LINE, y: 486 };
const WORD = { ...FIRST_LINE, width: 40 };

function createPage(rotationDegrees = 0) {
  return {
    pageIndex: 0,
    cropBox: CROP_BOX,
    rotationDegrees,
    ...getRotatedSize(CROP_BOX, rotationDegrees),
  };
}

function createRegion(...rects) {
  return { pageIndex: 0, rects };
}

function createHighlightRow(rect, id = 'highlight', pageIndex = 0) {
  return { id, type: 'highlight', pageIndex, rect };
}

test.each([
  ['a word in a highlighted line', createHighlightRow(FIRST_LINE), WORD, true],
  ['a line with one highlighted word', createHighlightRow(WORD), FIRST_LINE, false],
  ['the same position on another page', createHighlightRow(WORD, 'other', 1), WORD, false],
])('isHighlighted of %s', (_description, row, rect, expected) => {
  expect(isHighlighted([row], createRegion(rect))).toBe(expected);
});

test('addHighlights skips a line that is already highlighted', () => {
  const region = createRegion(FIRST_LINE, SECOND_LINE);

  const markup = addHighlights([createHighlightRow(FIRST_LINE)], region, createPage(), '#FFE600');

  expect(markup).toMatchObject({ addedContents: [{ rect: SECOND_LINE }], deletedIds: [] });
});

test('addHighlights replaces a shorter highlight', () => {
  const region = createRegion(FIRST_LINE);

  const markup = addHighlights([createHighlightRow(WORD, 'word')], region, createPage(), '#FFE600');

  expect(markup).toMatchObject({ addedContents: [{ rect: FIRST_LINE }], deletedIds: ['word'] });
});

test('removeHighlights leaves the adjacent line', () => {
  const rows = [createHighlightRow(FIRST_LINE, 'first'), createHighlightRow(SECOND_LINE, 'second')];

  expect(removeHighlights(rows, createRegion(WORD)).deletedIds).toEqual(['first']);
});

test.each([0, 90, 180, 270])(
  'a note is in the displayed left margin at /Rotate %i',
  (rotationDegrees) => {
    const page = createPage(rotationDegrees);
    const region = createRegion(convertToPdfRect(FIRST_LINE, page));

    const note = createMarginNote([], region, page);

    expect(getRectCenter(getDisplayRect(note, page))).toEqual([18, 506]);
  },
);

test('a second note on a line is beside the first', () => {
  const first = createMarginNote([], createRegion(WORD), createPage());

  const second = createMarginNote([first], createRegion(WORD), createPage());

  expect(second.rect).toEqual({ ...first.rect, x: first.rect.x + first.rect.width });
});
