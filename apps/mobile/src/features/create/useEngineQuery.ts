import {
  getErrorCode,
  type EngineMethod,
  type EngineParams,
  type EngineResult,
  type ErrorCode,
} from '@paperdesk/contracts';
import { useEffect, useEffectEvent, useState } from 'react';

import type { CallOptions } from '../../engine/engineClient';
import { useServices } from '../../services/services';
import { useOverlays } from '../../ui/overlays/overlayContext';

interface QueryOutcome<Method extends EngineMethod> {
  result?: EngineResult<Method>;
  errorCode?: ErrorCode;
}

/**
 * Calls a read-only engine method whenever the value of `params` changes, and cancels the previous
 * call. While `isPending`, `result` is that of the previous parameters.
 */
export function useEngineQuery<Method extends EngineMethod>(
  method: Method,
  params: EngineParams<Method>,
  priority?: CallOptions['priority'],
): QueryOutcome<Method> & { isPending: boolean; retry: () => void } {
  const { engine } = useServices();
  const { reportError } = useOverlays();
  const [attemptCount, setAttemptCount] = useState(0);
  const [outcome, setOutcome] = useState<QueryOutcome<Method> & { queryKey?: string }>({});
  const queryKey = JSON.stringify([method, params, attemptCount]);
  const callEngine = useEffectEvent((signal: AbortSignal) =>
    engine.call(method, params, { signal, priority }),
  );

  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    callEngine(signal).then(
      (result) => {
        if (!signal.aborted) setOutcome({ queryKey, result });
      },
      (error: unknown) => {
        if (signal.aborted) return;
        reportError(error);
        setOutcome({ queryKey, errorCode: getErrorCode(error) });
      },
    );
    return () => controller.abort();
  }, [queryKey, reportError]);

  const isPending = outcome.queryKey !== queryKey;
  return {
    result: outcome.result,
    errorCode: isPending ? undefined : outcome.errorCode,
    isPending,
    retry: () => setAttemptCount(attemptCount + 1),
  };
}
