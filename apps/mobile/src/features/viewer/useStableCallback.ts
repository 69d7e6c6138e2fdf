import { useCallback, useLayoutEffect, useRef } from 'react';

/**
 * Returns a function of constant identity that calls the latest `callback`. A gesture that
 * schedules it is not replaced, possibly during a touch, whenever `callback` changes.
 */
export function useStableCallback<Argument>(
  callback: ((argument: Argument) => void) | undefined,
): (argument: Argument) => void {
  const callbackRef = useRef(callback);
  useLayoutEffect(() => {
    callbackRef.current = callback;
  });
  return useCallback((argument) => callbackRef.current?.(argument), []);
}
