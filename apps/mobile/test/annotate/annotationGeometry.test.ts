import { getRotatedSize } from '@paperdesk/geometry';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { getHighlightRect } from '../../src/features/annotate/highlightDrag';
import {
  createHighlight,
  createInk,
  createNote,
  createTextBox,
  getDisplayRect,
} from '../../src/library/annotations/annotationContent';
import { findAnnotationAt } from '../../src/library/annotations/hitTest';

function createPage(rotationDegrees = 0, cropBox = { x: 0, y: 0, width: 400, height: 400 }) {
  return { pageIndex: 0, cropBox, rotationDegrees, ...getRotatedSize(cropBox, rotationDegrees) };
}

describe('findAnnotationAt', () => {
  // On this page, display points and PDF points differ only by swapping x and y.
  const page = createPage(90);
  const corner = [
    [100, 300],
    [100, 100],
    [300, 100],
  ];
  const annotations = [
    createInk(page, corner, { color: '#000000', strokeWidth: 2 }),
    createHighlight(page, { x: 90, y: 90, width: 60, height: 60 }, '#FFE600'),
  ];

  test.each([
    ['near a line between its samples', [200, 108], 'ink'],
    ['inside the bounds of a stroke but far from its line', [200, 200], undefined],
    ['almost on a line that crosses a highlight', [120, 103], 'ink'],
    ['on a highlight', [130, 130], 'highlight'],
    ['outside the tolerance', [200, 88], undefined],
  ])('%s', (_description, point, expectedType) => {
    expect(findAnnotationAt(annotations, point, 10)?.type).toBe(expectedType);
  });
});

test.each([
  ['a tap is no highlight', [52, 51], null],
  ['a horizontal swipe covers a line of text', [150, 50], { x: 50, y: 45, width: 100, height: 10 }],
  ['a drag up and left is a box', [10, 20], { x: 10, y: 20, width: 40, height: 30 }],
])('%s', (_description, end, expected) => {
  expect(getHighlightRect({ start: { pageIndex: 0, point: [50, 50], scale: 1 }, end })).toEqual(
    expected,
  );
});

test('a note is inside the page wherever the page is tapped', () => {
  const fraction = fc.double({ min: 0, max: 1, noNaN: true });
  fc.assert(
    fc.property(
      fc.constantFrom(0, 90, 180, 270),
      fraction,
      fraction,
      (rotationDegrees, fractionX, fractionY) => {
        const page = createPage(rotationDegrees, { x: 60, y: 110, width: 400, height: 600 });

        const note = createNote(page, [fractionX * page.width, fractionY * page.height]);

        const { x, y, width, height } = getDisplayRect(note, page);
        expect(Math.min(x, y, page.width - x - width, page.height - y - height)).toBeGreaterThan(
          -1e-9,
        );
      },
    ),
    { seed: 4 },
  );
});

test('text on the page of a full-size photo starts at a legible size', () => {
  const page = createPage(0, { x: 0, y: 0, width: 3024, height: 4032 });

  expect(createTextBox(page, [100, 100], []).fontSize).toBe(60);
});
