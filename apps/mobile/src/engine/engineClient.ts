import type { EngineMethod, EngineParams, EngineResult, Progress } from '@paperdesk/contracts';

export interface CallOptions {
  /** Aborting rejects the call with the code `cancelled`. */
  signal?: AbortSignal;
  onProgress?: (progress: Progress) => void;
  /** `high` for visible pages, `low` for thumbnails and prefetching. Defaults to `normal`. */
  priority?: 'high' | 'normal' | 'low';
}

export interface EngineClient {
  /** Rejects with an AppError. A failed call leaves no output file. */
  call<M extends EngineMethod>(
    method: M,
    params: EngineParams<M>,
    options?: CallOptions,
  ): Promise<EngineResult<M>>;
}
