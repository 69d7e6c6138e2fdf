import { once } from 'node:events';

import { afterEach, beforeEach, expect, test, vi } from 'vitest';

import { createJobQueue, type JobQueue } from '../src/jobQueue';

let queue: JobQueue;
beforeEach(() => {
  vi.useFakeTimers();
  queue = createJobQueue({ WORKER_COUNT: 1, QUEUE_SIZE: 1, JOB_TIMEOUT_SECONDS: 60 });
});
afterEach(() => vi.useRealTimers());

/** Returns the error code of a job that ends only when it is aborted. */
function runHungJob(cancelSignal = new AbortController().signal) {
  return queue.runJob((signal) => once(signal, 'abort'), cancelSignal).catch((error) => error.code);
}

test('a job behind a hung job runs after that one times out', async () => {
  const jobs = [runHungJob(), queue.runJob(async () => 'done', new AbortController().signal)];

  await vi.advanceTimersByTimeAsync(60_000);

  expect(await Promise.all(jobs)).toEqual(['conversion_timeout', 'done']);
});

test("a job that has waited still ends before the client's timeout", async () => {
  const jobs = [runHungJob(), runHungJob()];

  await vi.advanceTimersByTimeAsync(89_000);

  expect(await jobs[1]).toBe('conversion_timeout');
});

test('cancelling a waiting job removes it from the queue', async () => {
  const controller = new AbortController();
  const jobs = [runHungJob(), runHungJob(controller.signal)];

  controller.abort();

  await jobs[1];
  expect(queue.getWaitingCount()).toBe(0);
});
