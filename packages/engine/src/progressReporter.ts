import { sendMessage } from './bridge';
import type { RequestContext } from './requestContext';

/** Each report renders a React update, so a loop over thousands of pages reports only some. */
const MIN_REPORT_INTERVAL_MS = 30;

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
  return async (completedCount, totalCount) => {
    const isDue = performance.now() - lastReportTime >= MIN_REPORT_INTERVAL_MS;
    if (isDue || completedCount === totalCount) {
      sendMessage({ type: 'progress', requestId, progress: { completedCount, totalCount } });
      await yieldToEventLoop();
      lastReportTime = performance.now();
    }
    signal.throwIfAborted();
  };
}
