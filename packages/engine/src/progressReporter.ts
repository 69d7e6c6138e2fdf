import { sendMessage } from './bridge';
import type { RequestContext } from './requestContext';

/** Each report renders a React update, so a loop over thousands of pages reports only some. */
const MIN_REPORT_INTERVAL_MS = 30;
/** A request for a visible page waits for the next yield. */
const MIN_YIELD_INTERVAL_MS = 8;

/** Lets pending messages run. A hidden page throttles timers, but not a MessageChannel. */
function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => {
    const { port1, port2 } = new MessageChannel();
    port1.onmessage = () => {
      port1.close();
      resolve();
    };
    port2.postMessage(null);
  });
}

export function createProgressReporter(
  requestId: number,
  signal: AbortSignal,
): RequestContext['reportProgress'] {
  let lastReportTime = -Infinity;
  let lastYieldTime = -Infinity;
  return async (completedCount, totalCount) => {
    const isDue = performance.now() - lastReportTime >= MIN_REPORT_INTERVAL_MS;
    if (isDue || completedCount === totalCount) {
      sendMessage({ type: 'progress', requestId, progress: { completedCount, totalCount } });
      lastReportTime = performance.now();
    }
    if (performance.now() - lastYieldTime >= MIN_YIELD_INTERVAL_MS) {
      await yieldToEventLoop();
      lastYieldTime = performance.now();
    }
    signal.throwIfAborted();
  };
}
