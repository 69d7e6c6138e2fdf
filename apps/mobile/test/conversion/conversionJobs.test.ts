import { readFileSync, truncateSync, writeFileSync } from 'node:fs';

import { MAX_UPLOAD_BYTES } from '@paperdesk/contracts';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';

import { failInterruptedJobs, runConversionJob } from '../../src/library/conversion/conversionJobs';
import { setUpTestLibrary } from '../library/testLibrary';
import { createErrorReply, NO_REPLY, PDF_REPLY, startStandInServer } from './standInServer';

const INPUT_PATH = 'input.bin';
const context = setUpTestLibrary();
let server: Awaited<ReturnType<typeof startStandInServer>>;

beforeEach(async () => {
  server = await startStandInServer();
  writeFileSync(context.resolvePath(INPUT_PATH), Buffer.alloc(1_000_000, 'x'));
});
afterEach(() => {
  vi.useRealTimers();
  server.stop();
});

function runJob(options = {}) {
  const input = {
    kind: 'excel',
    inputPath: INPUT_PATH,
    inputName: 'Salaries.xlsx',
    serverUrl: `${server.url}/`,
  } as const;
  const defaults = { signal: new AbortController().signal, onProgress: () => undefined };
  return runConversionJob(context.library, input, { ...defaults, ...options });
}

function getJobs() {
  return context.library.store.getRows('conversionJobs');
}

async function expectFailure(job: Promise<unknown>, errorCode: string) {
  await expect(job).rejects.toMatchObject({ code: errorCode });
  expect(context.getState()).toMatchObject({
    conversionJobs: [{ state: 'failed', errorCode }],
    documents: [],
    files: [INPUT_PATH],
  });
  expect(context.findFilesContaining('Salaries')).toEqual([]);
}

test('a job adds the returned PDF under the name of its input', async () => {
  const document = await runJob();

  expect(document).toMatchObject({ name: 'Salaries', source: 'excel', pageCount: 1 });
  expect(readFileSync(context.resolvePath(document.filePath))).toEqual(PDF_REPLY.body);
  expect(getJobs()).toMatchObject([{ resultDocumentId: document.id, inputName: '' }]);
});

test('a job passes through its states in order', async () => {
  const states = [];
  context.library.store.addListener('conversionJobs', null, () => states.push(getJobs()[0].state));

  await runJob();

  expect(states).toEqual(['queued', 'uploading', 'processing', 'done']);
});

test('upload progress rises in steps to the total', async () => {
  const fractions = [];

  await runJob({ onProgress: (sentBytes, totalBytes) => fractions.push(sentBytes / totalBytes) });

  expect(fractions[0]).toBeLessThan(0.5);
  expect(fractions.at(-1)).toBe(1);
});

test("Accept-Language has the phone's language and region", async () => {
  context.platform.getLocale = () => ({ languageTag: 'en-US', regionCode: 'DE' });

  await runJob();

  expect(server.requests[0].headers['accept-language']).toBe('en-DE');
});

test('the request posts the kind and the file to /convert', async () => {
  await runJob();

  const [{ url, headers, body }] = server.requests;
  const form = await new Response(body, { headers }).formData();
  expect(url).toBe('/convert');
  expect([form.get('kind'), form.get('file').name, form.get('file').size]).toEqual([
    'excel',
    'Salaries.xlsx',
    1_000_000,
  ]);
});

test('the install id is the same after a restart', async () => {
  await runJob();
  await context.restart();

  await runJob();

  const [firstId, secondId] = server.requests.map(({ headers }) => headers['x-install-id']);
  expect(firstId).toHaveLength(36);
  expect(secondId).toBe(firstId);
});

test.each([
  ['too_large', createErrorReply(413, 'too_large'), 'too_large'],
  ['encrypted_input', createErrorReply(422, 'encrypted_input'), 'encrypted_input'],
  ['unsupported', createErrorReply(400, 'unsupported'), 'unsupported'],
  ['failed', createErrorReply(500, 'failed'), 'conversion_failed'],
  ['a rate limit', createErrorReply(429, 'failed', { 'Retry-After': '60' }), 'rate_limited'],
  ['a full queue', createErrorReply(503, 'failed'), 'server_busy'],
  ['a job timeout', createErrorReply(504, 'failed'), 'conversion_timeout'],
  ['a login page', { status: 200, body: '<html>Sign in</html>' }, 'invalid_response'],
  ['a redirect', { status: 302, body: '' }, 'invalid_response'],
  ["a proxy's error page", { status: 502, body: 'Bad Gateway' }, 'server_unreachable'],
  ['a truncated PDF', { status: 200, body: PDF_REPLY.body.subarray(0, 60) }, 'conversion_failed'],
])('a reply of %s fails the job and leaves nothing', async (_description, reply, errorCode) => {
  server.queueReply(reply);

  await expectFailure(runJob(), errorCode);
});

test.each([
  [MAX_UPLOAD_BYTES + 1, 'too_large'],
  [0, 'unsupported'],
])('an input of %i bytes fails with %s before the upload', async (sizeBytes, errorCode) => {
  truncateSync(context.resolvePath(INPUT_PATH), sizeBytes);

  await expectFailure(runJob(), errorCode);
  expect(server.requests).toEqual([]);
});

test.each([
  { isConnected: true, errorCode: 'server_unreachable' },
  { isConnected: false, errorCode: 'offline' },
])(
  'a dropped request with isConnected $isConnected is $errorCode',
  async ({ isConnected, errorCode }) => {
    server.queueReply(NO_REPLY);
    const job = runJob();
    await vi.waitUntil(() => server.requests.length > 0, { timeout: 30_000 });

    context.device.isConnected = isConnected;
    server.stop();

    await expectFailure(job, errorCode);
  },
);

test('a request without a reply times out after 90 seconds', async () => {
  server.queueReply(NO_REPLY);
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  let job;
  await new Promise((resolve) => (job = runJob({ onProgress: resolve })));

  vi.advanceTimersByTime(90_000);

  vi.useRealTimers();
  await expectFailure(job, 'conversion_timeout');
});

test('a job that is cancelled before its upload sends nothing', async () => {
  await expectFailure(runJob({ signal: AbortSignal.abort() }), 'cancelled');

  expect(server.requests).toEqual([]);
});

test('the next start deletes a finished job without reporting it', async () => {
  await runJob();

  expect(await failInterruptedJobs(context.library)).toEqual([]);
  expect(getJobs()).toEqual([]);
});
