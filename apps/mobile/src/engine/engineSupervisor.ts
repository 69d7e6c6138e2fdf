import {
  AppError,
  type AppMessage,
  type EngineMessage,
  engineMessageSchema,
  serializeError,
} from '@paperdesk/contracts';

import type { EngineTransport } from '../platform/engineTransport';
import type { Lifecycle } from '../platform/lifecycle';
import { startForegroundTimer } from './foregroundTimer';

/** How long the page may send no message while it starts or serves a request. */
export const ENGINE_TIMEOUT_MS = 90_000;
const MAX_LOAD_COUNT = 3;

export type RequestMessage = Extract<EngineMessage, { requestId: number }>;

interface SupervisorListener {
  onReady(): void;
  onMessage(message: RequestMessage): void;
  /** The page did not become ready. */
  onStartFailed(error: AppError): void;
  /** A ready page ended, or stopped responding, with its running requests. */
  onStopped(error: AppError): void;
}

/** Owns the engine's page: readiness, timeout and termination. */
export class EngineSupervisor {
  private page: { isReady: boolean; loadCount: number } | null = null;
  private stopTimer: (() => void) | null = null;

  constructor(
    private readonly transport: EngineTransport,
    private readonly lifecycle: Lifecycle,
    private readonly listener: SupervisorListener,
  ) {}

  get isReady(): boolean {
    return this.page?.isReady ?? false;
  }

  /** Does nothing if the page is loading or ready. */
  startPage(): void {
    if (this.page === null) this.loadPage(1);
  }

  /** Does nothing unless the page is ready. */
  sendMessage(message: AppMessage): void {
    if (this.isReady) this.transport.sendMessage(JSON.stringify(message));
  }

  /** While the timeout is enabled, every message from the page renews it. */
  setTimeoutEnabled(isEnabled: boolean): void {
    if (isEnabled) {
      this.stopTimer ??= startForegroundTimer(this.lifecycle, ENGINE_TIMEOUT_MS, () =>
        this.handleFailure(new AppError('engine_timeout', `no message in ${ENGINE_TIMEOUT_MS} ms`)),
      );
    } else {
      this.stopTimer?.();
      this.stopTimer = null;
    }
  }

  private loadPage(loadCount: number): void {
    const page = { isReady: false, loadCount };
    this.page = page;
    this.setTimeoutEnabled(true);
    this.transport.loadPage({
      onMessage: (text) => {
        if (this.page === page) this.handleMessage(parseMessage(text));
      },
      onTerminated: (cause = 'its process ended') => {
        if (this.page !== page) return;
        const error = new AppError('engine_terminated', `the page stopped: ${String(cause)}`);
        this.handleFailure(cause instanceof AppError ? cause : error);
      },
    });
  }

  private handleMessage(message: EngineMessage): void {
    const wasTimeoutEnabled = this.stopTimer !== null;
    this.setTimeoutEnabled(false);
    if (message.type === 'fatalError') {
      this.handleFailure(new AppError(message.error.code, message.error.message));
    } else if (message.type !== 'ready') {
      this.setTimeoutEnabled(wasTimeoutEnabled);
      this.listener.onMessage(message);
    } else if (this.page?.isReady === false) {
      this.page.isReady = true;
      this.listener.onReady();
    } else {
      this.handleFailure(new AppError('engine_terminated', 'the page was reloaded'));
    }
  }

  private handleFailure(error: AppError): void {
    if (this.page === null) return;
    const { isReady, loadCount } = this.page;
    this.page = null;
    this.setTimeoutEnabled(false);
    if (isReady) {
      this.listener.onStopped(error);
    } else if (error.code === 'engine_terminated' && loadCount < MAX_LOAD_COUNT) {
      this.loadPage(loadCount + 1);
    } else {
      this.listener.onStartFailed(error);
    }
  }
}

/** An invalid message belongs to no known request, so it fails the page. */
function parseMessage(text: string): EngineMessage {
  try {
    return engineMessageSchema.parse(JSON.parse(text));
  } catch (error) {
    return { type: 'fatalError', error: serializeError(error) };
  }
}
