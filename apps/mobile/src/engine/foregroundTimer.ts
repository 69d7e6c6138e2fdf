import type { Lifecycle } from '../platform/lifecycle';

/**
 * Calls `onTimeout` after `durationMs` of uninterrupted foreground time, because the engine's page
 * is suspended in the background. Returns the function that stops the timer.
 */
export function startForegroundTimer(
  lifecycle: Lifecycle,
  durationMs: number,
  onTimeout: () => void,
): () => void {
  let timer = lifecycle.getState() === 'active' ? setTimeout(onTimeout, durationMs) : undefined;
  const removeListener = lifecycle.addStateListener((state) => {
    clearTimeout(timer);
    if (state === 'active') timer = setTimeout(onTimeout, durationMs);
  });
  return () => {
    clearTimeout(timer);
    removeListener();
  };
}
