import { setImmediate } from 'node:timers/promises';

import { expect, test } from 'vitest';

import { runWithinPixelBudget } from '../../src/images/pixelBudget';

const SIZES = { 12: { width: 4032, height: 3024 }, 48: { width: 8064, height: 6048 } };

test.each([
  [12, 12, ['start', 'start', 'end', 'end']],
  [12, 48, ['start', 'end', 'start', 'end']],
  [48, 12, ['start', 'end', 'start', 'end']],
])('images of %i and %i megapixels run as %j', async (first, second, expectedEvents) => {
  const events = [];
  async function recordEvents() {
    events.push('start');
    await setImmediate();
    events.push('end');
  }

  await Promise.all([first, second].map((key) => runWithinPixelBudget(SIZES[key], recordEvents)));

  expect(events).toEqual(expectedEvents);
});

test('a failed action releases its pixels', async () => {
  const results = await Promise.allSettled([
    runWithinPixelBudget(SIZES[48], () => Promise.reject(new Error('decoding failed'))),
    runWithinPixelBudget(SIZES[48], () => Promise.resolve()),
  ]);

  expect(results.map(({ status }) => status)).toEqual(['rejected', 'fulfilled']);
});
