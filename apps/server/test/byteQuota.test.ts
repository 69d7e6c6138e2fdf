import { beforeEach, expect, test } from 'vitest';

import { ByteQuota } from '../src/http/byteQuota';

const { signal } = new AbortController();
let quota: ByteQuota;
let firstRequest: AbortController;

beforeEach(() => {
  quota = new ByteQuota();
  firstRequest = new AbortController();
  quota.reserveBytes('192.0.2.1', 500_000_000, firstRequest.signal);
});

test('an address cannot reserve more than 500 MB', () => {
  expect(() => quota.reserveBytes('192.0.2.1', 1, signal)).toThrow(
    expect.objectContaining({ code: 'server_busy' }),
  );
});

test('another address has its own quota', () => {
  expect(() => quota.reserveBytes('192.0.2.2', 500_000_000, signal)).not.toThrow();
});

test('a finished request releases its bytes', () => {
  firstRequest.abort();

  expect(() => quota.reserveBytes('192.0.2.1', 500_000_000, signal)).not.toThrow();
});
