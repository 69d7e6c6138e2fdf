import fc from 'fast-check';
import { expect, test } from 'vitest';

import { createOperationQueue } from '../src/files/operationQueue';

function createAppend(base64Length, index) {
  const batch = { inlineBase64: 'A'.repeat(base64Length), ranges: [] };
  return { name: 'appendOutput', path: String(index), batch };
}

async function runAppends(base64Lengths) {
  const groups = [];
  const runOperation = createOperationQueue(async ({ operations }) => {
    groups.push(operations.map(({ path }) => Number(path)));
    return groups.at(-1);
  });
  const results = await Promise.all(base64Lengths.map(createAppend).map(runOperation));
  return { groups, results };
}

test('operations of any size are sent in order and receive their own results', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(fc.nat(40_000), { maxLength: 40, size: 'max' }), async (lengths) => {
      const { groups, results } = await runAppends(lengths);

      expect([groups.flat(), results]).toEqual([[...lengths.keys()], [...lengths.keys()]]);
    }),
    { seed: 1 },
  );
});

test('small operations share a message while an earlier one is unanswered', async () => {
  const { groups } = await runAppends([4, 4, 4, 4]);

  expect(groups).toEqual([[0], [1, 2, 3]]);
});

test('a failure rejects every operation of its group', async () => {
  const runOperation = createOperationQueue(() => Promise.reject(new Error('refused')));

  const outcomes = await Promise.allSettled([4, 4, 4].map(createAppend).map(runOperation));

  expect(outcomes.map(({ status }) => status)).toEqual(['rejected', 'rejected', 'rejected']);
});
