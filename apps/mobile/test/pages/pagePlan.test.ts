import { MAX_PAGE_COUNT } from '@paperdesk/contracts';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import {
  arePlansEqual,
  deletePages,
  insertPages,
  listPages,
  movePages,
  rotatePages,
} from '../../src/library/pages/pagePlan';

fc.configureGlobal({ seed: 1 });

function createPlan(pageCount) {
  return listPages({ inputFile: { path: 'a.pdf' }, geometries: Array(pageCount).fill({}) });
}

function getKeys(pages) {
  return new Set(pages.map(({ key }) => key));
}

const plan = createPlan(6);

test('movePages starts the moved pages at the target and keeps the order of the others', () => {
  fc.assert(
    fc.property(fc.subarray([...plan]), fc.nat(5), (pages, targetIndex) => {
      const result = [...movePages(plan, getKeys(pages), targetIndex)];

      const movedPages = result.splice(
        Math.min(targetIndex, plan.length - pages.length),
        pages.length,
      );
      expect(movedPages).toEqual(pages);
      expect(result).toEqual(plan.filter((page) => !pages.includes(page)));
    }),
  );
});

test('deletePages does not delete every page', () => {
  expect(deletePages(plan, getKeys(plan))).toBe(plan);
});

test.each([
  [1, false],
  [4, true],
])('after %i rotations the plan equals the original: %s', (rotationCount, expected) => {
  let result = plan;
  for (let index = 0; index < rotationCount; index++)
    result = rotatePages(result, getKeys([plan[2]]));

  expect(arePlansEqual(result, plan)).toBe(expected);
});

test('insertPages refuses to exceed the page limit', () => {
  expect(() => insertPages(createPlan(MAX_PAGE_COUNT - 5), plan, 0)).toThrow(
    'pageCount 5001 exceeds',
  );
});
