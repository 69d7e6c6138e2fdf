import { AppError } from '@paperdesk/contracts';
import { Piscina } from 'piscina';

import type { TaskOutcome } from './threadTask';

const IDLE_TIMEOUT_MS = 60_000;
const MAX_HEAP_MEBIBYTES = 1_024;

export interface ThreadPool<Request, Result> {
  /** Aborting `signal` terminates the thread. */
  runTask(request: Request, signal: AbortSignal): Promise<Result>;
  close(): Promise<void>;
}

/** Runs the task that the bundle of `src/entryPoints/<entryPointName>.ts` exports. */
export function createThreadPool<Request, Result>(
  entryPointName: string,
  size: { minThreads: number; maxThreads: number },
): ThreadPool<Request, Result> {
  const pool = new Piscina<Request, TaskOutcome<Result>>({
    ...size,
    filename: new URL(`${entryPointName}.mjs`, import.meta.url).href,
    idleTimeout: IDLE_TIMEOUT_MS,
    resourceLimits: { maxOldGenerationSizeMb: MAX_HEAP_MEBIBYTES },
  });
  return {
    async runTask(request, signal) {
      const outcome = await pool.run(request, { signal });
      if ('errorCode' in outcome) throw new AppError(outcome.errorCode, outcome.message);
      return outcome.result;
    },
    close: () => pool.destroy(),
  };
}
