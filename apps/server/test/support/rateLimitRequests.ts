import type { RunningServer } from '@paperdesk/test-support/conversionServer';

import { postForm } from './client';

/** The status of a request that passes the rate limit, and then fails because it has no file. */
const ACCEPTED_STATUS = 415;

export function postWithoutFile(server: RunningServer, headers: Record<string, string> = {}) {
  return postForm(`${server.url}/convert`, { kind: 'word' }, { headers });
}

/** Sends `requestCount` requests in turn and returns how many passed the rate limit. */
export async function countAcceptedRequests(
  requestCount: number,
  sendRequest: (requestIndex: number) => Promise<Response>,
) {
  let acceptedCount = 0;
  for (let requestIndex = 0; requestIndex < requestCount; requestIndex += 1) {
    if ((await sendRequest(requestIndex)).status === ACCEPTED_STATUS) acceptedCount += 1;
  }
  return acceptedCount;
}
