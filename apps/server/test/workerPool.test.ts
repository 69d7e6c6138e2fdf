import { setImmediate } from 'node:timers/promises';

import { expect, onTestFinished, test } from 'vitest';

import { WorkerPool } from '../src/office/workerPool';

function createFakeWorker(locale: string) {
  const controller = new AbortController();
  return {
    locale,
    isRunning: () => !controller.signal.aborted,
    exit: new Promise((resolve) => controller.signal.addEventListener('abort', resolve)),
    terminateProcess: () => controller.abort(),
  };
}

async function startPool(maxSize: number) {
  const workers = [];
  const pool = new WorkerPool({
    async startWorker(locale) {
      const worker = createFakeWorker(locale);
      workers.push(worker);
      return worker;
    },
    minSize: 1,
    maxSize,
    initialLocale: 'en',
    onStartError: expect.unreachable,
  });
  await pool.start();
  onTestFinished(() => pool.close());
  const runJob = (locale: string, signal = new AbortController().signal) =>
    pool.useWorker(locale, signal, () => setImmediate());
  return { pool, workers, runJob };
}

test('a full pool replaces the least recently used worker', async () => {
  const { workers, runJob } = await startPool(3);
  for (const locale of ['de', 'fr', 'en']) await runJob(locale);

  await runJob('ja');

  const runningWorkers = workers.filter((worker) => worker.isRunning());
  expect(runningWorkers.map((worker) => worker.locale)).toEqual(['en', 'fr', 'ja']);
});

test('a full pool waits for a busy worker of the same locale', async () => {
  const { workers, runJob } = await startPool(2);
  await runJob('de');

  await Promise.all([runJob('de'), runJob('de')]);

  expect(workers).toHaveLength(2);
});

test('a job that is cancelled before it starts keeps its worker', async () => {
  const { workers, runJob } = await startPool(1);

  await expect(runJob('en', AbortSignal.abort())).rejects.toThrow();

  expect(workers.map((worker) => worker.isRunning())).toEqual([true]);
});

test('a terminated worker is not counted while its exit is pending', async () => {
  const { pool, workers } = await startPool(1);

  workers[0].terminateProcess();

  expect(pool.getWorkerCount()).toBe(0);
});

test('a worker is replaced after 1,000 jobs', async () => {
  const { workers, runJob } = await startPool(1);

  for (let jobIndex = 0; jobIndex <= 1_000; jobIndex += 1) await runJob('en');

  expect(workers.map((worker) => worker.isRunning())).toEqual([false, true]);
});
