import { describe, expect, test } from 'vitest';

import { readFailure, setUpServer, startTestServer } from './support/client';
import { countAcceptedRequests, postWithoutFile } from './support/rateLimitRequests';

describe('behind a trusted proxy', () => {
  const server = setUpServer({
    environment: { TRUSTED_PROXIES: '127.0.0.1', RATE_LIMIT_PER_IP: '40' },
  });

  test('the 31st request of an install id gets 429 with the remaining time', async () => {
    const headers = { 'X-Install-Id': 'install', 'X-Forwarded-For': '192.0.2.1' };
    expect(await countAcceptedRequests(30, () => postWithoutFile(server, headers))).toBe(30);

    const response = await postWithoutFile(server, headers);

    expect(await readFailure(response)).toEqual({ status: 429, code: 'failed' });
    expect(Number(response.headers.get('Retry-After'))).toBeCloseTo(3_600, -2);
  });

  test.each([
    ['one address', () => '192.0.2.2', 40],
    ['one address behind forged ones', (index) => `198.51.100.${index}, 192.0.2.3`, 40],
    ['one IPv6 network', (index) => `2001:db8::${index}`, 40],
    ['separate addresses', (index) => `203.0.113.${index}`, 42],
  ])('limits 42 install ids from %s', async (_source, getAddress, expectedCount) => {
    const acceptedCount = await countAcceptedRequests(42, (index) =>
      postWithoutFile(server, { 'X-Forwarded-For': getAddress(index) }),
    );

    expect(acceptedCount).toBe(expectedCount);
  });
});

test('X-Forwarded-For is ignored by default', async () => {
  const server = await startTestServer({ environment: { RATE_LIMIT_PER_IP: '2' } });

  const acceptedCount = await countAcceptedRequests(3, (index) =>
    postWithoutFile(server, { 'X-Forwarded-For': `192.0.2.${index}` }),
  );

  expect(acceptedCount).toBe(2);
});
