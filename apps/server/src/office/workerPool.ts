import { EventEmitter, once } from 'node:events';

import type { OfficeWorker } from './officeWorker';

/** About the duration of a cold start: waiting longer for a warm worker saves nothing. */
const WARM_WORKER_TIMEOUT_MS = 1_500;
const REPLENISH_INTERVAL_MS = 500;
/** LibreOffice grows by about 40 KB with each document. */
const MAX_JOBS_PER_WORKER = 1_000;

interface WorkerPoolOptions {
  startWorker: (locale: string) => Promise<OfficeWorker>;
  /** The pool replaces exited workers to keep this many. */
  minSize: number;
  /** Workers above `minSize` keep further locales warm. */
  maxSize: number;
  initialLocale: string;
  onStartError: (error: unknown) => void;
}

/** Keeps LibreOffice processes warm, each for one locale. The caller limits the concurrency. */
export class WorkerPool {
  private readonly locales = new Map<OfficeWorker, string>();
  private readonly jobCounts = new WeakMap<OfficeWorker, number>();
  /** Least recently used first. */
  private readonly idleWorkers = new Set<OfficeWorker>();
  private readonly pendingStarts = new Set<Promise<OfficeWorker>>();
  /** Emits a locale when one of its workers becomes idle. */
  private readonly idleEvents = new EventEmitter().setMaxListeners(0);
  private latestLocale: string;
  private replenishTimer?: NodeJS.Timeout;

  constructor(private readonly options: WorkerPoolOptions) {
    this.latestLocale = options.initialLocale;
  }

  /** Rejects if any of the first `minSize` workers fails to start. */
  async start(): Promise<void> {
    await this.replenishWorkers();
    this.replenishTimer = setInterval(() => {
      this.replenishWorkers().catch(this.options.onStartError);
    }, REPLENISH_INTERVAL_MS);
  }

  getWorkerCount(): number {
    return [...this.locales.keys()].filter((worker) => worker.isRunning()).length;
  }

  /** Gives `task` exclusive use of a worker for `locale`. Aborting `signal` kills that worker. */
  async useWorker<Result>(
    locale: string,
    signal: AbortSignal,
    task: (worker: OfficeWorker) => Promise<Result>,
  ): Promise<Result> {
    this.latestLocale = locale;
    const worker = await this.acquireWorker(locale);
    const jobCount = (this.jobCounts.get(worker) ?? 0) + 1;
    this.jobCounts.set(worker, jobCount);
    signal.addEventListener('abort', worker.terminateProcess);
    try {
      signal.throwIfAborted();
      return await task(worker);
    } finally {
      signal.removeEventListener('abort', worker.terminateProcess);
      if (jobCount >= MAX_JOBS_PER_WORKER) worker.terminateProcess();
      this.releaseWorker(worker, locale);
    }
  }

  async close(): Promise<void> {
    clearInterval(this.replenishTimer);
    await Promise.allSettled(this.pendingStarts);
    const workers = [...this.locales.keys()];
    for (const worker of workers) worker.terminateProcess();
    await Promise.all(workers.map((worker) => worker.exit));
  }

  private getSize(): number {
    return this.getWorkerCount() + this.pendingStarts.size;
  }

  private findWorker(workers: Iterable<OfficeWorker>, locale: string): OfficeWorker | undefined {
    return [...workers].findLast(
      (worker) => worker.isRunning() && this.locales.get(worker) === locale,
    );
  }

  private async acquireWorker(locale: string): Promise<OfficeWorker> {
    const timeout = AbortSignal.timeout(WARM_WORKER_TIMEOUT_MS);
    for (;;) {
      const idleWorker = this.findWorker(this.idleWorkers, locale);
      if (idleWorker) {
        this.idleWorkers.delete(idleWorker);
        return idleWorker;
      }
      if (this.getSize() < this.options.maxSize) return this.addWorker(locale);
      if (timeout.aborted || !this.findWorker(this.locales.keys(), locale)) {
        [...this.idleWorkers].find((worker) => worker.isRunning())?.terminateProcess();
        return this.addWorker(locale);
      }
      await once(this.idleEvents, locale, { signal: timeout }).catch(() => undefined);
    }
  }

  private releaseWorker(worker: OfficeWorker, locale: string): void {
    if (worker.isRunning()) this.idleWorkers.add(worker);
    this.idleEvents.emit(locale);
  }

  private async addWorker(locale: string): Promise<OfficeWorker> {
    const pendingStart = this.options.startWorker(locale);
    this.pendingStarts.add(pendingStart);
    try {
      const worker = await pendingStart;
      this.locales.set(worker, locale);
      void worker.exit.then(() => {
        this.locales.delete(worker);
        this.idleWorkers.delete(worker);
      });
      return worker;
    } finally {
      this.pendingStarts.delete(pendingStart);
    }
  }

  private async replenishWorkers(): Promise<void> {
    const locale = this.latestLocale;
    const missingCount = this.options.minSize - this.getSize();
    await Promise.all(
      Array.from({ length: missingCount }, async () => {
        this.releaseWorker(await this.addWorker(locale), locale);
      }),
    );
  }
}
