import { expect, test } from 'vitest';

import { findChapters } from '../../src/library/pages/chapters';

const PAGES = Array.from({ length: 20 }, () => ({ height: 800 }));

function createItem(title: string, depth: number, pageIndex: number, offsetY = 72) {
  return { title, depth, target: { type: 'page', pageIndex, offsetY } } as const;
}

const ITEMS = [
  createItem('One', 0, 2),
  createItem('One A', 1, 4),
  { title: 'Website', depth: 0, target: { type: 'uri', uri: 'https://example.com' } } as const,
  createItem('Two', 0, 8),
  createItem('Three', 0, 12, 500),
];
const FIRST_CHAPTER = { title: 'One', startIndex: 2, endIndex: 8 };

test.each([
  ['returns nothing before the first heading', 0, []],
  ['ends a chapter before the page of the next one', 2, [FIRST_CHAPTER]],
  ['adds the section', 7, [FIRST_CHAPTER, { title: 'One A', startIndex: 4, endIndex: 8 }]],
  ['includes a shared last page', 8, [{ title: 'Two', startIndex: 8, endIndex: 13 }]],
  ['ends the last chapter at pageCount', 19, [{ title: 'Three', startIndex: 12, endIndex: 20 }]],
])('findChapters %s', (_title, pageIndex, expected) => {
  expect(findChapters(ITEMS, PAGES, pageIndex)).toEqual(expected);
});
