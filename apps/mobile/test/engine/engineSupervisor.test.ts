import { afterEach, beforeEach, expect, test, vi } from 'vitest';

import { ENGINE_TIMEOUT_MS } from '../../src/engine/engineSupervisor';
import { createClientWithFakePage } from './fakeEnginePage';

const ALMOST_TIMEOUT_MS = ENGINE_TIMEOUT_MS * 0.7;

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

test.each([
  ['is terminated', (page) => page.terminate()],
  ['reloads', (page) => page.emitReady()],
  ['sends an invalid message', (page) => page.emitMessage({ type: 'unknown' })],
])('a request is repeated after the page %s', async (_description, stopPage) => {
  const { page, startCall } = createClientWithFakePage();
  const outcome = startCall('a');
  page.emitReady();

  stopPage(page);
  page.emitReady();
  await page.respondTo('a');

  expect(await outcome).toBe('success');
  expect(page.loadCount).toBe(2);
});

test('a file that terminates every page fails no other request', async () => {
  const { page, startCall } = createClientWithFakePage();
  const editOutcome = startCall('edit');
  page.emitReady();
  const crashingOutcome = startCall('crashing', { priority: 'high' });

  for (let attemptIndex = 0; attemptIndex < 3; attemptIndex++) {
    page.terminate();
    page.emitReady();
  }
  await page.respondTo('edit');

  expect([await crashingOutcome, await editOutcome]).toEqual(['engine_terminated', 'success']);
});

test('a page that never loads is given up after three attempts', async () => {
  const { page, startCall } = createClientWithFakePage();
  const outcome = startCall('a');

  for (let attemptIndex = 0; attemptIndex < 3; attemptIndex++) page.terminate();

  expect(await outcome).toBe('engine_terminated');
  expect(page.loadCount).toBe(3);
});

test('a page that never becomes ready times out', async () => {
  const outcome = createClientWithFakePage().startCall('a');

  vi.advanceTimersByTime(ENGINE_TIMEOUT_MS);

  expect(await outcome).toBe('engine_timeout');
});

test('a timeout fails the running request, and the queued one runs on a new page', async () => {
  const { page, startCall } = createClientWithFakePage();
  const outcomes = Promise.all([startCall('hanging'), startCall('queued')]);
  page.emitReady();

  vi.advanceTimersByTime(ENGINE_TIMEOUT_MS);
  page.emitReady();
  await page.respondTo('queued');

  expect(await outcomes).toEqual(['engine_timeout', 'success']);
});

test('progress renews the timeout', async () => {
  const { page, startCall } = createClientWithFakePage();
  const outcome = startCall('a');
  page.emitReady();

  vi.advanceTimersByTime(ALMOST_TIMEOUT_MS);
  await page.reportProgress('a');
  vi.advanceTimersByTime(ALMOST_TIMEOUT_MS);
  await page.respondTo('a');

  expect(await outcome).toBe('success');
});

test('time in the background does not count toward the timeout', async () => {
  const { page, lifecycle, startCall } = createClientWithFakePage();
  const outcome = startCall('a');
  page.emitReady();

  lifecycle.setState('background');
  vi.advanceTimersByTime(ENGINE_TIMEOUT_MS * 10);
  lifecycle.setState('active');
  await page.respondTo('a');

  expect(await outcome).toBe('success');
});

test('an idle page does not time out', async () => {
  const { page, startCall } = createClientWithFakePage();
  const outcome = startCall('a');
  page.emitReady();
  await page.respondTo('a');
  await outcome;

  vi.advanceTimersByTime(ENGINE_TIMEOUT_MS * 10);

  expect(page.loadCount).toBe(1);
});
