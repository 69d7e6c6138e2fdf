import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:net';

import { expect, onTestFinished, test } from 'vitest';

import { startTestServer } from './support/client';
import { countAcceptedRequests, postWithoutFile } from './support/rateLimitRequests';

const { REDIS_URL } = process.env;
if (!REDIS_URL) throw new Error('REDIS_URL must name a running Redis server');

test('two replicas share the limit of an install id', async () => {
  const environment = { REDIS_URL, RATE_LIMIT_PER_IP: '1000000' };
  const replicas = [await startTestServer({ environment }), await startTestServer({ environment })];
  const headers = { 'X-Install-Id': randomUUID() };

  const acceptedCount = await countAcceptedRequests(40, (index) =>
    postWithoutFile(replicas[index % 2], headers),
  );

  expect(acceptedCount).toBe(30);
});

test('a replica counts requests itself while Redis is unavailable', async () => {
  const failingRedis = createServer((socket) => socket.destroy()).listen(0, '127.0.0.1');
  onTestFinished(() => void failingRedis.close());
  await once(failingRedis, 'listening');
  const environment = { REDIS_URL: `redis://127.0.0.1:${failingRedis.address().port}` };
  const server = await startTestServer({ environment });

  const acceptedCount = await countAcceptedRequests(40, () =>
    postWithoutFile(server, { 'X-Install-Id': 'install' }),
  );

  expect(acceptedCount).toBe(30);
});
