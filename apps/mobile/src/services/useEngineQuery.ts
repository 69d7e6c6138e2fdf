import {
  getErrorCode,
  type EngineMethod,
  type EngineParams,
  type EngineResult,
  type ErrorCode,
} from '@paperdesk/contracts';
import { useEffect, useEffectEvent, useState } from 'react';

import type { CallOptions } from '../engine/engineClient';
import { useOverlays } from '../ui/overlays/overlayContext';
import { useServices } from './services';
import { startCancellableCall } from './startCancellableCall';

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
    return startCancellableCall(
      (signal) => callEngine(signal),
      (result) => setOutcome({ queryKey, result }),
      (error) => {
        reportError(error);
        setOutcome({ queryKey, errorCode: getErrorCode(error) });
      },
    );
  }, [queryKey, reportError]);

  const isPending = outcome.queryKey !== queryKey;
  return {
    result: outcome.result,
    errorCode: isPending ? undefined : outcome.errorCode,
    isPending,
    retry: () => setAttemptCount(attemptCount + 1),
  };
}
