import {
  AppError,
  type EngineMethod,
  engineMethods,
  type EngineParams,
  type EngineResult,
  type Progress,
} from '@paperdesk/contracts';

import { setJobKind } from '../diagnostics/jobKind';
import type { Priority } from './requestQueue';
import { type EngineDependencies, type EngineRequest, RequestRunner } from './requestRunner';

export interface CallOptions {
  /** Aborting rejects the call with the code `cancelled`. */
  signal?: AbortSignal;
  onProgress?: (progress: Progress) => void;
  /** `high` for visible pages, `low` for thumbnails and prefetching. Defaults to `normal`. */
  priority?: Priority;
}

export interface EngineClient {
  /** Rejects with an AppError. A failed call leaves no output file. */
  call<M extends EngineMethod>(
    method: M,
    params: EngineParams<M>,
    options?: CallOptions,
  ): Promise<EngineResult<M>>;
  /** Starts loading the engine's page, which the first call would otherwise wait for. */
  preloadPage(): void;
}

function parseResult<M extends EngineMethod>(method: M, result: unknown): EngineResult<M> {
  const { data, error } = engineMethods[method].result.safeParse(result);
  if (error) throw new AppError('internal_error', `invalid ${method} result: ${error.message}`);
  return data as EngineResult<M>;
}

export function createEngineClient(dependencies: EngineDependencies): EngineClient {
  const runner = new RequestRunner(dependencies);
  dependencies.lifecycle.addMemoryWarningListener(() =>
    runner.supervisor.sendMessage({ type: 'evictDocuments' }),
  );

  return {
    preloadPage: () => runner.supervisor.startPage(),

    async call(method, params, { signal, onProgress, priority = 'normal' } = {}) {
      if (signal?.aborted) throw new AppError('cancelled', `${method} was cancelled`);
      // A page that is not running has no open document.
      if (method === 'closeDocument' && !runner.supervisor.isReady) return parseResult(method, {});

      let request: EngineRequest;
      const cancelRequest = (): void => void runner.cancelRequest(request);
      signal?.addEventListener('abort', cancelRequest);
      try {
        return await new Promise((resolve, reject) => {
          request = {
            method,
            params,
            // A locked document must not stay decrypted until a long request ends.
            priority: method === 'closeDocument' ? 'high' : priority,
            onProgress,
            failureCount: 0,
            hasReportedProgress: false,
            isPairable: method === 'createImagePreview',
            validateResult(result) {
              const parsedResult = parseResult(method, result);
              return () => resolve(parsedResult);
            },
            reject,
          };
          runner.addRequest(request);
        });
      } catch (error) {
        throw setJobKind(error, method === 'encryptDocument' ? 'protect' : method);
      } finally {
        signal?.removeEventListener('abort', cancelRequest);
      }
    },
  };
}
