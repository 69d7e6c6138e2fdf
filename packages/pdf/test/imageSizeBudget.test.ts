import fc from 'fast-check';
import { expect, test } from 'vitest';

import { getImageSizeLimit } from '../src/images/sizeBudget';

test.each([
  { sizes: [10, 90], expected: Infinity },
  { sizes: [80, 80], expected: 50 },
  { sizes: [200, 10, 20], expected: 70 },
])('sizes $sizes in a budget of 100 are limited to $expected', ({ sizes, expected }) => {
  expect(getImageSizeLimit(sizes, 100)).toBe(expected);
});

test('the limited sizes never exceed the budget', () => {
  const property = fc.property(fc.array(fc.nat(1_000)), fc.nat(5_000), (sizes, budgetBytes) => {
    const limit = getImageSizeLimit(sizes, budgetBytes);

    const totalBytes = sizes.reduce((sum, size) => sum + Math.min(size, limit), 0);
    expect(totalBytes).toBeLessThanOrEqual(budgetBytes);
  });
  fc.assert(property, { seed: 1 });
});
