import { expect, test } from 'vitest';

import { parseConfig } from '../src/config';

test.each([
  ['PORT', '70000'],
  ['WORKER_COUNT', '0'],
  ['JOB_TIMEOUT_SECONDS', '90'],
  ['TRUSTED_PROXIES', 'true'],
  ['TRUSTED_PROXIES', '10.0.0.0/33'],
  ['REDIS_URL', 'localhost:6379'],
])('refuses %s=%s and names the variable', (name, value) => {
  expect(() => parseConfig({ [name]: value })).toThrow(name);
});

test('an empty variable has its default value', () => {
  expect(parseConfig({ RATE_LIMIT_PER_IP: '', TRUSTED_PROXIES: '' })).toMatchObject({
    RATE_LIMIT_PER_IP: 600,
    TRUSTED_PROXIES: [],
  });
});

test('TRUSTED_PROXIES is a comma-separated list', () => {
  expect(parseConfig({ TRUSTED_PROXIES: '10.0.0.0/8, ::1' }).TRUSTED_PROXIES).toEqual([
    '10.0.0.0/8',
    '::1',
  ]);
});
