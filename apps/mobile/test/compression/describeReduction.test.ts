import { expect, test } from 'vitest';

import { describeReduction } from '../../src/features/compress/describeReduction';

test.each([
  [1_500_000, 'Reduced to 1.5 MB'],
  [1_970_000, 'Reduced to under 2 MB'],
  [2_000_000, 'Reduced to 2 MB'],
])('with a limit of 2 MB, %i bytes have the title "%s"', (sizeBytes, expectedTitle) => {
  const copy = { goal: { maxBytes: 2_000_000 }, sizeBytes, originalSizeBytes: 4_000_000 };

  expect(describeReduction(copy).title).toBe(expectedTitle);
});
