import {
  AppError,
  type AppMessage,
  type FileOperation,
  type Progress,
  serializeError,
} from '@paperdesk/contracts';

import type { EngineTransport } from '../platform/engineTransport';
import type { FileSystem } from '../platform/fileSystem';
import type { Lifecycle } from '../platform/lifecycle';
import { EngineSupervisor, type RequestMessage } from './engineSupervisor';
import { locateFile } from './locateFile';
import { OutputTransaction } from './outputTransaction';
import { RequestQueue, type Schedulable } from './requestQueue';

export const PARTIAL_OUTPUT_DIRECTORY = 'engine/partial';
const MAX_ATTEMPT_COUNT = 3;

export interface EngineDependencies {
  transport: EngineTransport;
  fileSystem: FileSystem;
  lifecycle: Lifecycle;
}

export interface EngineRequest extends Schedulable {
  method: string;
  params: unknown;
  onProgress?: (progress: Progress) => void;
  /** Throws if `result` is invalid. Otherwise returns the function that resolves the call. */
  validateResult(result: unknown): () => void;
  reject(error: unknown): void;
}

/** One run of a request on one page. Each attempt has its own `requestId`. */
interface Attempt {
  requestId: number;
  request: EngineRequest;
  output: OutputTransaction;
  /** A cancelled attempt occupies the page until it answers. A finishing one has its answer. */
  status: 'running' | 'cancelled' | 'finishing';
}

/** Sends queued requests to the page, performs their file operations and repeats interrupted ones. */
export class RequestRunner {
  readonly supervisor: EngineSupervisor;
  private readonly fileSystem: FileSystem;
  private readonly queue = new RequestQueue<EngineRequest>();
  private readonly attempts = new Map<number, Attempt>();
  private staleOutputCleanup: Promise<unknown> | undefined;
  private nextRequestId = 1;

  constructor({ transport, fileSystem, lifecycle }: EngineDependencies) {
    this.fileSystem = fileSystem;
    this.supervisor = new EngineSupervisor(transport, lifecycle, {
      onReady: () => this.startRequests(),
      onMessage: (message) => this.handleMessage(message),
      onStartFailed: (error) => this.queue.takeAllRequests().forEach(({ reject }) => reject(error)),
      onStopped: (error) => this.repeatRequests(error),
    });
  }

  addRequest(request: EngineRequest): void {
    this.queue.addRequest(request);
    this.startRequests();
  }

  /** Does nothing once the request's output is being committed. */
  async cancelRequest(request: EngineRequest): Promise<void> {
    const attempt = [...this.attempts.values()].find((running) => running.request === request);
    if (attempt?.status === 'finishing') return;
    this.queue.removeRequest(request);
    // A repeated request holds back those behind it.
    if (request.failureCount > 0) this.startRequests();
    if (attempt) {
      attempt.status = 'cancelled';
      this.supervisor.sendMessage({ type: 'cancel', requestId: attempt.requestId });
      await attempt.output.discardTemporaryFiles();
    }
    request.reject(new AppError('cancelled', `${request.method} was cancelled`));
  }

  private startRequests(): void {
    if (!this.supervisor.isReady) {
      if (!this.queue.isEmpty) this.supervisor.startPage();
      return;
    }
    const runningRequests = [...this.attempts.values()].map(({ request }) => request);
    this.supervisor.setTimeoutEnabled(runningRequests.length > 0);
    const request = this.queue.takeNextRequest(runningRequests);
    if (request === undefined) return;
    this.startAttempt(request);
    this.startRequests();
  }

  private startAttempt(request: EngineRequest): void {
    const { fileSystem } = this;
    // The app may have exited during a write.
    this.staleOutputCleanup ??= Promise.allSettled([
      fileSystem.deletePath(PARTIAL_OUTPUT_DIRECTORY),
    ]);
    const requestId = this.nextRequestId++;
    const directory = `${PARTIAL_OUTPUT_DIRECTORY}/${requestId}`;
    const output = new OutputTransaction(fileSystem, directory, this.staleOutputCleanup);
    this.attempts.set(requestId, { requestId, request, output, status: 'running' });
    const { method, params } = request;
    this.supervisor.sendMessage({ type: 'request', requestId, method, params });
  }

  private handleMessage(message: RequestMessage): void {
    const attempt = this.attempts.get(message.requestId);
    if (attempt === undefined) return;
    if (message.type === 'fileOperation') return void this.serveFileOperation(attempt, message);
    if (message.type !== 'progress') return void this.finishAttempt(attempt, message);
    attempt.request.hasReportedProgress = true;
    this.startRequests();
    if (attempt.status === 'running') attempt.request.onProgress?.(message.progress);
  }

  private runFileOperation(operation: FileOperation, output: OutputTransaction): Promise<unknown> {
    switch (operation.name) {
      case 'locateFile':
        return locateFile(this.fileSystem, operation.path);
      case 'prepareCopy':
        return output.prepareCopy(operation.path);
      case 'appendOutput':
        return output.appendBatch(operation.path, operation.batch);
      case 'runGroup':
        return Promise.all(operation.operations.map((item) => this.runFileOperation(item, output)));
    }
  }

  private async serveFileOperation(
    { requestId, output }: Attempt,
    { operationId, operation }: Extract<RequestMessage, { type: 'fileOperation' }>,
  ): Promise<void> {
    let response: AppMessage;
    try {
      const result = await this.runFileOperation(operation, output);
      response = { type: 'fileResult', operationId, result };
    } catch (error) {
      response = { type: 'fileError', operationId, error: serializeError(error) };
    }
    // A page that replaced the sender uses the same operation IDs.
    if (this.attempts.has(requestId)) this.supervisor.sendMessage(response);
  }

  private async finishAttempt(
    attempt: Attempt,
    message: Extract<RequestMessage, { type: 'result' | 'error' }>,
  ): Promise<void> {
    const { requestId, request, output } = attempt;
    let settleCall: (() => void) | undefined;
    if (attempt.status === 'running') {
      attempt.status = 'finishing';
      try {
        if (message.type === 'error') throw new AppError(message.error.code, message.error.message);
        settleCall = request.validateResult(message.result);
        await output.commitFiles();
      } catch (error) {
        settleCall = () => request.reject(error);
      }
    }
    const paths = output.outputPaths;
    if (paths.length > 0) this.supervisor.sendMessage({ type: 'evictDocuments', paths });
    await output.discardTemporaryFiles();
    this.attempts.delete(requestId);
    this.startRequests();
    settleCall?.();
  }

  private repeatRequests(error: AppError): void {
    const attempts = [...this.attempts.values()].filter(({ status }) => status !== 'finishing');
    // A request that timed out alone would time out again.
    const isRepeatable = error.code !== 'engine_timeout' || attempts.length > 1;
    for (const { requestId, request, output, status } of attempts) {
      this.attempts.delete(requestId);
      if (status === 'cancelled') continue;
      const cleanup = output.discardTemporaryFiles();
      request.failureCount++;
      if (isRepeatable && request.failureCount < MAX_ATTEMPT_COUNT) this.queue.addRequest(request);
      else void cleanup.then(() => request.reject(error));
    }
    // A page that failed without terminating keeps its work and its documents until it is replaced.
    if (error.code !== 'engine_terminated') this.supervisor.startPage();
    this.startRequests();
  }
}
