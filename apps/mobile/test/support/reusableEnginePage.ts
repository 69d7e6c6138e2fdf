import type { AppMessage, EngineMessage } from '@paperdesk/contracts';

import type { EngineListener, EngineTransport } from '../../src/platform/engineTransport';

/**
 * Passes the engine's page from one app process to the next, because a load takes longer than most
 * tests. The page is replaced if it is busy or has failed, or if the same process loads it again.
 */
export class ReusableEnginePage implements EngineTransport {
  private state: 'stopped' | 'loading' | 'ready' = 'stopped';
  /** Undefined while no process uses the page. */
  private listener?: EngineListener;
  private readonly runningRequestIds = new Set<number>();
  private readonly pendingOperationIds = new Set<number>();

  constructor(private readonly transport: EngineTransport) {}

  loadPage(listener: EngineListener) {
    const isIdle = this.listener === undefined && this.runningRequestIds.size === 0;
    this.listener = listener;
    if (!isIdle || this.state === 'stopped') {
      this.replacePage();
    } else if (this.state === 'ready') {
      this.sendMessage(JSON.stringify({ type: 'evictDocuments' }));
      queueMicrotask(() => listener.onMessage(JSON.stringify({ type: 'ready' })));
    }
  }

  sendMessage(text: string) {
    const message: AppMessage = JSON.parse(text);
    if (message.type === 'request') this.runningRequestIds.add(message.requestId);
    if ('operationId' in message) this.pendingOperationIds.delete(message.operationId);
    this.transport.sendMessage(text);
  }

  isBusy() {
    return this.state === 'loading' || this.runningRequestIds.size > 0;
  }

  /** Detaches a terminated process and ends its requests. */
  releasePage() {
    this.listener = undefined;
    for (const requestId of this.runningRequestIds) {
      this.sendMessage(JSON.stringify({ type: 'cancel', requestId }));
    }
    this.failPendingOperations();
  }

  private replacePage() {
    this.state = 'loading';
    this.runningRequestIds.clear();
    this.pendingOperationIds.clear();
    this.transport.loadPage({
      onMessage: (text) => this.handleMessage(text),
      onTerminated: (cause) => {
        this.state = 'stopped';
        this.listener?.onTerminated(cause);
      },
    });
  }

  private handleMessage(text: string) {
    const message: EngineMessage = JSON.parse(text);
    if (message.type === 'ready') this.state = 'ready';
    if (message.type === 'fatalError') this.state = 'stopped';
    if (message.type === 'fileOperation') this.pendingOperationIds.add(message.operationId);
    if (message.type === 'result' || message.type === 'error') {
      this.runningRequestIds.delete(message.requestId);
    }
    if (this.listener) this.listener.onMessage(text);
    else this.failPendingOperations();
  }

  private failPendingOperations() {
    const error = { code: 'cancelled', message: 'the app process was terminated' };
    for (const operationId of this.pendingOperationIds) {
      this.sendMessage(JSON.stringify({ type: 'fileError', operationId, error }));
    }
  }
}
