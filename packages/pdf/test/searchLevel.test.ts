import fc from 'fast-check';
import { expect, test } from 'vitest';

import { searchLevel } from '../src/compression/searchLevel';

const MIN_BYTES = 10_000;
const fraction = fc.nat(100).map((percentage) => percentage / 100);

function createEncoder(logSizeRange) {
  return async (position) => ({ length: MIN_BYTES * Math.exp(logSizeRange * position) });
}

test('searchLevel uses 80% to 100% of any limit within the scale', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.integer({ min: 1, max: 7 }),
      fraction,
      fraction,
      async (range, limitPosition, initialPosition) => {
        const encodeAt = createEncoder(range);
        const { length: maxBytes } = await encodeAt(limitPosition);

        const { result } = await searchLevel(encodeAt, maxBytes, initialPosition);

        expect(result.length).toBeLessThanOrEqual(maxBytes);
        expect(result.length).toBeGreaterThan(0.8 * maxBytes);
      },
    ),
    { seed: 1, numRuns: 500 },
  );
});

test('searchLevel returns null if the lowest level exceeds the limit', async () => {
  expect(await searchLevel(createEncoder(4), MIN_BYTES - 1, 0.5)).toBeNull();
});
