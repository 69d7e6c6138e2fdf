import { afterEach, beforeEach, expect, test, vi } from 'vitest';

import { createProgressReporter } from '../src/progressReporter';

const TOTAL_COUNT = 40;

// The clock advances only on request and no timer fires, as in a throttled page.
beforeEach(() => void vi.useFakeTimers());
afterEach(() => {
  vi.useRealTimers();
  vi.unstubAllGlobals();
});

/** Reports steps of 1 ms. Returns each `completedCount` that was sent, and each that yielded. */
async function runSteps(signal = new AbortController().signal) {
  const sentCounts = [];
  const yieldedCounts = [];
  const postMessage = (message) => sentCounts.push(JSON.parse(message).progress.completedCount);
  vi.stubGlobal('window', { ReactNativeWebView: { postMessage } });
  const reportProgress = createProgressReporter(1, signal);
  for (let completedCount = 1; completedCount <= TOTAL_COUNT; completedCount++) {
    vi.advanceTimersByTime(1);
    const report = reportProgress(completedCount, TOTAL_COUNT);
    if ((await Promise.race([report, 'pending'])) === 'pending') yieldedCounts.push(completedCount);
    await report;
  }
  return { sentCounts, yieldedCounts };
}

test('a request yields every 8 ms without a timer', async () => {
  const { yieldedCounts } = await runSteps();

  expect(yieldedCounts).toEqual([1, 9, 17, 25, 33]);
});

test('progress is sent every 30 ms and on completion', async () => {
  const { sentCounts } = await runSteps();

  expect(sentCounts).toEqual([1, 31, TOTAL_COUNT]);
});

test('a report rejects with the reason of an aborted signal', async () => {
  await expect(runSteps(AbortSignal.abort(new Error('cancelled')))).rejects.toThrow('cancelled');
});
