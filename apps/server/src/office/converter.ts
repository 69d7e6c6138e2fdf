import type { FastifyBaseLogger } from 'fastify';
import { z } from 'zod';

import type { Config } from '../config';
import type { InputRequest, PreparedInput } from '../input/prepareInput';
import { createThreadPool } from '../threads/threadPool';
import { exportPdf, type OfficeInput } from './exportPdf';
import type { Launcher } from './launcher';
import { DEFAULT_LOCALE, selectLocale } from './locale';
import { WorkerExitError } from './macroChannel';
import { startOfficeWorker } from './officeWorker';
import { WorkerPool } from './workerPool';

const LIST_LOCALES_TIMEOUT_MS = 30_000;

interface ConversionRequest {
  filePath: string;
  fileName: string;
  acceptLanguage: string | undefined;
}

export interface Converter {
  convertDocument(request: ConversionRequest, signal: AbortSignal): Promise<Buffer>;
  getWorkerCount(): number;
  close(): Promise<void>;
}

interface ConverterOptions {
  config: Config;
  launcher: Launcher;
  logger: FastifyBaseLogger;
  onWorkerStart: () => void;
}

async function listLocales(workers: WorkerPool): Promise<Set<string>> {
  const signal = AbortSignal.timeout(LIST_LOCALES_TIMEOUT_MS);
  const locales = await workers.useWorker(DEFAULT_LOCALE, signal, (worker) =>
    worker.runCommand('listLocales'),
  );
  return new Set(z.array(z.string()).parse(locales));
}

/** Resolves when `WORKER_COUNT` LibreOffice processes are running. */
export async function startConverter(options: ConverterOptions): Promise<Converter> {
  const { config, launcher, logger, onWorkerStart } = options;
  const inputThreads = createThreadPool<InputRequest, PreparedInput>('inputThread', {
    minThreads: 1,
    maxThreads: config.WORKER_COUNT,
  });
  const workers = new WorkerPool({
    startWorker(locale) {
      onWorkerStart();
      return startOfficeWorker(launcher, locale);
    },
    minSize: config.WORKER_COUNT,
    maxSize: config.WORKER_COUNT + config.SPARE_WORKER_COUNT,
    initialLocale: DEFAULT_LOCALE,
    onStartError: (error) => logger.error({ err: error }, 'failed to replace a worker'),
  });
  await workers.start();
  const supportedLocales = await listLocales(workers);

  function runExport(input: OfficeInput, locale: string, signal: AbortSignal): Promise<Buffer> {
    return workers.useWorker(locale, signal, (worker) => exportPdf(worker, input));
  }

  return {
    async convertDocument({ filePath, fileName, acceptLanguage }, signal) {
      const locale = selectLocale(acceptLanguage, supportedLocales);
      const preparedInput = await inputThreads.runTask({ filePath, fileName, locale }, signal);
      const input = { filePath, fileName, ...preparedInput };
      try {
        return await runExport(input, locale, signal);
      } catch (error) {
        if (signal.aborted || !(error instanceof WorkerExitError)) throw error;
        // An earlier document or the kernel may have caused the exit.
        logger.warn({ err: error }, 'retrying the job on another worker');
        return runExport(input, locale, signal);
      }
    },
    getWorkerCount: () => workers.getWorkerCount(),
    async close() {
      await Promise.all([workers.close(), inputThreads.close()]);
    },
  };
}
