import { once } from 'node:events';
import { mkdirSync, readdirSync, utimesSync } from 'node:fs';
import { connect } from 'node:net';
import path from 'node:path';

import type { RunningServer } from '@paperdesk/test-support/conversionServer';
import { beforeEach, describe, expect, test, vi } from 'vitest';

import {
  convertToText,
  createTestDirectory,
  listJobFiles,
  postDocument,
  readFailure,
  readMetric,
  readSharedFixture,
  setUpServer,
  startTestServer,
} from './support/client';
import { signalWorkers } from './support/workerProcesses';

const POLL_OPTIONS = { timeout: 60_000 };
const letter = readSharedFixture('letter.docx');

/** Suspends the workers and returns once one of them holds the request's document. */
async function startHungRequest(server: RunningServer, signal?: AbortSignal) {
  signalWorkers(server, 'SIGSTOP');
  const response = postDocument(server, letter, { signal });
  await vi.waitUntil(
    () => listJobFiles(server).some((file) => file.endsWith(letter.name)),
    POLL_OPTIONS,
  );
  return { response };
}

describe('a server with one worker and no queue', () => {
  const server = setUpServer({ environment: { QUEUE_SIZE: '0', SPARE_WORKER_COUNT: '0' } });
  beforeEach(async () => {
    await vi.waitUntil(async () => (await fetch(`${server.url}/ready`)).ok, POLL_OPTIONS);
  });

  test('answers a second request at once with 503 and Retry-After', async () => {
    const first = await startHungRequest(server);

    const response = await postDocument(server, letter);

    signalWorkers(server, 'SIGCONT');
    expect(await readFailure(response)).toEqual({ status: 503, code: 'failed' });
    expect(response.headers.get('Retry-After')).toBe('5');
    expect((await first.response).status).toBe(200);
  });

  test('completes a job whose worker crashes', async () => {
    const { response } = await startHungRequest(server);

    signalWorkers(server, 'SIGKILL');

    expect((await response).status).toBe(200);
  });

  test('replaces an idle worker that crashes', async () => {
    const startCount = await readMetric(server, 'paperdesk_worker_starts_total');

    signalWorkers(server, 'SIGKILL');

    await expect
      .poll(() => readMetric(server, 'paperdesk_worker_starts_total'), POLL_OPTIONS)
      .toBe(startCount + 1);
  });

  test('cancels the job of a client that disconnects', async () => {
    const controller = new AbortController();
    const { response } = await startHungRequest(server, controller.signal);

    controller.abort();

    await expect(response).rejects.toThrow();
    await expect.poll(() => listJobFiles(server), POLL_OPTIONS).toEqual([]);
    expect(await convertToText(server, letter)).toContain('Dear Sir');
  });
});

test('a hung job times out with 504 and leaves no file', async () => {
  const server = await startTestServer({ environment: { JOB_TIMEOUT_SECONDS: '1' } });
  signalWorkers(server, 'SIGSTOP');

  const response = await postDocument(server, letter);

  expect(await readFailure(response)).toEqual({ status: 504, code: 'failed' });
  await expect.poll(() => listJobFiles(server), POLL_OPTIONS).toEqual([]);
});

test('shutdown answers the running request, then leaves TMPDIR empty', async () => {
  const temporaryDirectory = createTestDirectory();
  const server = await startTestServer({ environment: { TMPDIR: temporaryDirectory } });
  const { response } = await startHungRequest({ ...server, temporaryDirectory });

  const shutdown = server.stop();
  signalWorkers(server, 'SIGCONT');

  expect(await (await response).text()).toMatch(/^%PDF/);
  await shutdown;
  expect(readdirSync(temporaryDirectory)).toEqual([]);
});

test('shutdown does not wait for a connection that has sent no request', async () => {
  const server = await startTestServer();
  const socket = connect(Number(new URL(server.url).port), '127.0.0.1');
  await once(socket, 'connect');
  await fetch(`${server.url}/health`);

  void server.stop();

  await expect.poll(() => socket.closed, { timeout: 30_000 }).toBe(true);
});

test("the cleanup deletes only the server's directories that are older than 5 minutes", async () => {
  const temporaryDirectory = createTestDirectory();
  const agesInMinutes = { 'paperdesk-upload-old': 6, 'paperdesk-upload-recent': 1, unrelated: 60 };
  for (const [name, age] of Object.entries(agesInMinutes)) {
    const modifiedAt = new Date(Date.now() - age * 60_000);
    mkdirSync(path.join(temporaryDirectory, name));
    utimesSync(path.join(temporaryDirectory, name), modifiedAt, modifiedAt);
  }

  await startTestServer({ environment: { TMPDIR: temporaryDirectory } });

  await expect
    .poll(() => readdirSync(temporaryDirectory).filter((name) => name in agesInMinutes))
    .toEqual(['paperdesk-upload-recent', 'unrelated']);
});

test.each([
  ['bubblewrap', { PATH: '', SOFFICE_PATH: process.execPath }, /with 1: The sandbox needs/],
  ['LibreOffice', { SOFFICE_PATH: 'missing-soffice' }, /with 1: LibreOffice is missing/],
  ['a valid configuration', { WORKER_COUNT: 'many' }, /with 1: .*WORKER_COUNT/s],
])('the production server refuses to start without %s', async (_need, environment, expected) => {
  await expect(startTestServer({ isSandboxed: true, environment })).rejects.toThrow(expected);
});
