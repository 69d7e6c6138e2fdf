import {
  getPdfToDisplayMatrix,
  getRotatedSize,
  transformPoint,
  transformRect,
} from '@paperdesk/geometry';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { snapToText } from '../../src/features/annotate/snapToText';
import { findLinkAt, listParagraphs } from '../../src/features/reading/pageElements';
import {
  getHandlePosition,
  getSelectedText,
  moveSelectionEdge,
} from '../../src/features/reading/selectionGeometry';

fc.configureGlobal({ seed: 1 });

/** Each row is its text and its y. Code units are 10 points square and start at x = 100. */
function createContent(rows, { isRightToLeft = false } = {}) {
  const text = rows.map(([rowText]) => rowText).join('\n');
  const lines = rows.map(([rowText, y]) => {
    const { length } = rowText;
    const extents = Array.from({ length }, (_, index) => [100 + 10 * index, 110 + 10 * index]);
    if (isRightToLeft) extents.reverse();
    const rect = { x: 100, y, width: 10 * length, height: 10 };
    return { startOffset: text.indexOf(rowText), rect, isVertical: false, extents };
  });
  return {
    text,
    lines,
    wordBoundaries: Array.from(text.matchAll(/\S+|\s/g), ({ index }) => index),
  };
}

function createPage(rotationDegrees = 0, cropOffset = 0) {
  const cropBox = { x: cropOffset, y: cropOffset, width: 500, height: 700 };
  return { cropBox, rotationDegrees, ...getRotatedSize(cropBox, rotationDegrees) };
}

const content = createContent([
  ['pay the rent', 500],
  ['footer', 100],
  ['on time', 486],
]);
const pages = fc
  .tuple(fc.constantFrom(0, 90, 180, 270), fc.nat(50))
  .map((args) => createPage(...args));
const characters = fc.constantFrom(
  ...content.lines.flatMap(({ startOffset, rect, extents }) =>
    extents.map(([x], index) => ({ offset: startOffset + index, center: [x + 5, rect.y + 5] })),
  ),
);

const convertPoint = (point, page) => transformPoint(point, getPdfToDisplayMatrix(page));

function snapDrag(startPoint, endPoint, page = createPage()) {
  const start = { pageIndex: 0, point: convertPoint(startPoint, page), scale: 1 };
  return snapToText({ start, end: convertPoint(endPoint, page) }, content, page);
}

test('a handle selects up to the character under it, on any page', () => {
  fc.assert(
    fc.property(pages, characters, characters, (page, fixed, target) => {
      const selection = { page, content, startOffset: fixed.offset, endOffset: fixed.offset + 1 };

      const moved = moveSelectionEdge(selection, 'end', convertPoint(target.center, page));

      const offsets = [fixed.offset, target.offset];
      expect(getSelectedText(moved)).toBe(
        content.text.slice(Math.min(...offsets), Math.max(...offsets) + 1),
      );
    }),
  );
});

test.each([
  { rotationDegrees: 0, isRightToLeft: false, corner: [100, 200], side: 'left' },
  { rotationDegrees: 0, isRightToLeft: true, corner: [140, 200], side: 'right' },
  { rotationDegrees: 90, isRightToLeft: false, corner: [500, 100], side: 'left' },
  { rotationDegrees: 180, isRightToLeft: false, corner: [400, 510], side: 'right' },
])('the start handle is at $corner for /Rotate $rotationDegrees', (row) => {
  const selection = {
    page: createPage(row.rotationDegrees),
    content: createContent([['rent', 500]], row),
    startOffset: 0,
    endOffset: 4,
  };

  expect(getHandlePosition(selection, 'start')).toMatchObject({
    corner: row.corner,
    side: row.side,
  });
});

test('a selection never splits a surrogate pair', () => {
  expect(getSelectedText({ content: { text: 'a𠮷𠮷b' }, startOffset: 2, endOffset: 4 })).toBe(
    '𠮷𠮷',
  );
});

test('a highlight covers whole words on the lines that it spans, on any page', () => {
  const expectedRects = [
    { x: 140, y: 500, width: 80, height: 10 },
    { x: 100, y: 486, width: 20, height: 10 },
  ];
  fc.assert(
    fc.property(pages, (page) => {
      expect(snapDrag([155, 505], [105, 490], page)).toEqual(
        expectedRects.map((rect) => transformRect(rect, getPdfToDisplayMatrix(page))),
      );
    }),
  );
});

test('a highlight that ends past a short line includes that line', () => {
  expect(snapDrag([105, 505], [219, 491])).toMatchObject([{ width: 120 }, { width: 70 }]);
});

test.each([
  { name: 'starts in a blank area', start: [300, 505], end: [150, 505] },
  { name: 'starts above the text', start: [105, 525], end: [150, 505] },
  { name: 'ends below the text', start: [105, 505], end: [150, 400] },
])('a drag that $name stays a box', ({ start, end }) => {
  expect(snapDrag(start, end)).toBeNull();
});

test('adjacent lines form one paragraph', () => {
  const paragraphs = listParagraphs(
    createContent([
      ['pay the', 500],
      ['rent', 486],
      ['footer', 100],
    ]),
  );

  expect(paragraphs.map(({ text }) => text)).toEqual(['pay the rent', 'footer']);
});

test.each([
  { y: 12, linkIndex: 0 },
  { y: 18, linkIndex: 1 },
  { y: 45, linkIndex: -1 },
])('a tap at y = $y finds link $linkIndex', ({ y, linkIndex }) => {
  const links = [0, 20].map((linkY) => ({ rects: [{ x: 0, y: linkY, width: 50, height: 10 }] }));

  expect(findLinkAt(links, [5, y], 10)).toBe(links[linkIndex]);
});
