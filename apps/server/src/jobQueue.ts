import { AppError, RetryLaterError } from '@paperdesk/contracts';
import PQueue from 'p-queue';

import type { Config } from './config';

const BUSY_RETRY_AFTER_SECONDS = 5;

type QueueConfig = Pick<Config, 'WORKER_COUNT' | 'QUEUE_SIZE' | 'JOB_TIMEOUT_SECONDS'>;

export interface JobQueue {
  /** Throws `server_busy` if the queue is full. */
  assertCapacity(): void;
  /**
   * Runs `job` with a signal that aborts on `cancelSignal` or the job timeout, which includes the
   * time in the queue. Settles only after `job` has, so the caller can then delete its files.
   */
  runJob<Result>(
    job: (signal: AbortSignal) => Promise<Result>,
    cancelSignal: AbortSignal,
  ): Promise<Result>;
  getWaitingCount(): number;
  getRunningCount(): number;
}

export function createJobQueue(config: QueueConfig): JobQueue {
  const queue = new PQueue({ concurrency: config.WORKER_COUNT });

  function assertCapacity(): void {
    if (queue.size + queue.pending >= config.WORKER_COUNT + config.QUEUE_SIZE) {
      throw new RetryLaterError('server_busy', BUSY_RETRY_AFTER_SECONDS);
    }
  }

  return {
    assertCapacity,
    async runJob(job, cancelSignal) {
      cancelSignal.throwIfAborted();
      assertCapacity();
      const controller = new AbortController();
      const { signal } = controller;
      cancelSignal.addEventListener('abort', () => controller.abort(cancelSignal.reason));
      const timer = setTimeout(() => {
        const message = `job exceeded JOB_TIMEOUT_SECONDS ${config.JOB_TIMEOUT_SECONDS}`;
        controller.abort(new AppError('conversion_timeout', message));
      }, config.JOB_TIMEOUT_SECONDS * 1_000);

      let runningJob: ReturnType<typeof job> | undefined;
      try {
        return await queue.add(() => (runningJob = job(signal)), { signal });
      } finally {
        clearTimeout(timer);
        await Promise.allSettled([runningJob]);
      }
    },
    getWaitingCount: () => queue.size,
    getRunningCount: () => queue.pending,
  };
}
