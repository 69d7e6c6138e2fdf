import { AppError, CLIENT_TIMEOUT_SECONDS, RetryLaterError } from '@paperdesk/contracts';
import PQueue from 'p-queue';

import type { Config } from './config';

export const BUSY_RETRY_AFTER_SECONDS = 5;
/** Includes the time in the queue. */
const RESPONSE_DEADLINE_SECONDS = CLIENT_TIMEOUT_SECONDS - 5;

type QueueConfig = Pick<Config, 'WORKER_COUNT' | 'QUEUE_SIZE' | 'JOB_TIMEOUT_SECONDS'>;

export interface JobQueue {
  /** Throws `server_busy` if the queue is full. */
  assertCapacity(): void;
  /**
   * Runs `job` with a signal that aborts on `cancelSignal` or a timeout. Settles only after
   * `job` has, so the caller can then delete its files.
   */
  runJob<Result>(
    job: (signal: AbortSignal) => Promise<Result>,
    cancelSignal: AbortSignal,
  ): Promise<Result>;
  getWaitingCount(): number;
  getRunningCount(): number;
}

function scheduleTimeout(controller: AbortController, seconds: number): NodeJS.Timeout {
  return setTimeout(() => {
    controller.abort(new AppError('conversion_timeout', `job exceeded ${seconds} s`));
  }, seconds * 1_000);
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
      const timers = [scheduleTimeout(controller, RESPONSE_DEADLINE_SECONDS)];
      let runningJob: ReturnType<typeof job> | undefined;

      function startJob(): ReturnType<typeof job> {
        timers.push(scheduleTimeout(controller, config.JOB_TIMEOUT_SECONDS));
        runningJob = job(signal);
        return runningJob;
      }

      try {
        return await queue.add(startJob, { signal });
      } finally {
        timers.forEach(clearTimeout);
        await Promise.allSettled([runningJob]);
      }
    },
    getWaitingCount: () => queue.size,
    getRunningCount: () => queue.pending,
  };
}
