const PRIORITY_RANKS = { low: 0, normal: 1, high: 2 };

export type Priority = keyof typeof PRIORITY_RANKS;

export interface Schedulable {
  priority: Priority;
  /** Number of pages that stopped while they served this request. */
  failureCount: number;
  hasReportedProgress: boolean;
  /** Two such requests may run together, because most of their work is on other threads. */
  isPairable: boolean;
}

/**
 * The page has one thread and limited memory, so it serves one request of each priority at most.
 * A request waits for those of a higher priority, except for long ones, which report progress. A
 * repeated request runs alone, so that a file that stops the page fails no other request.
 */
function canRunBeside(request: Schedulable, running: Schedulable): boolean {
  if (request.failureCount > 0 || running.failureCount > 0) return false;
  const rankDifference = PRIORITY_RANKS[request.priority] - PRIORITY_RANKS[running.priority];
  return rankDifference > 0 || (rankDifference < 0 && running.hasReportedProgress);
}

/** A pair is the only exception to `canRunBeside`. */
function canRunAsPair(requests: readonly Schedulable[]): boolean {
  return (
    requests.length === 2 &&
    requests.every(({ isPairable, failureCount }) => isPairable && failureCount === 0)
  );
}

function canStart(request: Schedulable, runningRequests: readonly Schedulable[]): boolean {
  if (canRunAsPair([request, ...runningRequests])) return true;
  return runningRequests.every((running) => canRunBeside(request, running));
}

/** Waiting requests by priority, then by arrival. */
export class RequestQueue<Request extends Schedulable> {
  private requests: Request[] = [];

  get isEmpty(): boolean {
    return this.requests.length === 0;
  }

  addRequest(request: Request): void {
    const insertionIndex = this.requests.findIndex((queued) => getRank(queued) < getRank(request));
    this.requests.splice(insertionIndex === -1 ? this.requests.length : insertionIndex, 0, request);
  }

  removeRequest(request: Request): void {
    this.requests = this.requests.filter((queued) => queued !== request);
  }

  /** Removes and returns the first request that may start beside `runningRequests`. */
  takeNextRequest(runningRequests: readonly Schedulable[]): Request | undefined {
    for (const request of this.requests) {
      if (canStart(request, runningRequests)) {
        this.removeRequest(request);
        return request;
      }
      // A repeated request waits for an idle page, so nothing may start ahead of it.
      if (request.failureCount > 0) return undefined;
    }
    return undefined;
  }

  takeAllRequests(): Request[] {
    return this.requests.splice(0);
  }
}

/** A repeated request precedes the others of its priority, which arrived after it. */
function getRank({ priority, failureCount }: Schedulable): number {
  return PRIORITY_RANKS[priority] * 2 + Math.min(failureCount, 1);
}
