import { once } from 'node:events';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { createServer, request } from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { text } from 'node:stream/consumers';

import { afterAll, beforeAll, expect, test } from 'vitest';

import { startPreviewServer } from '../../dev/server/previewServer';

const storageDirectory = mkdtempSync(path.join(tmpdir(), '.paperdesk-preview-'));
const metro = createServer((_request, response) => response.end('bundle'));
let preview;

beforeAll(async () => {
  await once(metro.listen(0, '127.0.0.1'), 'listening');
  const metroUrl = `http://127.0.0.1:${metro.address().port}`;
  preview = await startPreviewServer({ port: 0, storageDirectory, metroUrl, serverUrl: '' });
  writeFileSync(path.join(storageDirectory, 'documents/lease.pdf'), 'lease');
});

afterAll(async () => {
  await preview.stop();
  metro.close();
  rmSync(storageDirectory, { recursive: true });
});

/** Sends a GET request, or a POST request if `args` is given. */
async function sendRequest(urlPath, headers = {}, args = undefined) {
  const outgoing = request(preview.url + urlPath, {
    method: args ? 'POST' : 'GET',
    headers: args ? { 'Content-Type': 'application/json', ...headers } : headers,
  });
  const [response] = await once(outgoing.end(JSON.stringify(args)), 'response');
  return { status: response.statusCode, body: await text(response) };
}

async function callAdapter(methodName, args) {
  const { body } = await sendRequest(`/api/calls/${methodName}`, { Origin: preview.url }, args);
  return JSON.parse(body);
}

test.each([
  ['/files/lease.pdf', 'lease'],
  ['/index.bundle', 'bundle'],
])('serves %s to its own origin', async (urlPath, expectedBody) => {
  const response = await sendRequest(urlPath, { 'Sec-Fetch-Site': 'same-origin' });

  expect(response).toEqual({ status: 200, body: expectedBody });
});

test('returns the result of an adapter call', async () => {
  expect(await callAdapter('getFileSize', ['lease.pdf'])).toEqual({ result: 5 });
});

test.each([
  { 'Sec-Fetch-Site': 'cross-site' },
  { 'Sec-Fetch-Site': 'same-site' },
  { Origin: 'https://other.invalid' },
  { Host: 'other.invalid', 'Sec-Fetch-Site': 'same-origin' },
])('refuses a document request with headers %o', async (headers) => {
  expect(await sendRequest('/files/lease.pdf', headers)).toMatchObject({ status: 403 });
});

test.each([
  {},
  { Origin: 'null' },
  { Origin: 'http://127.0.0.1:1' },
  { Host: 'other.invalid', Origin: 'http://other.invalid' },
])('refuses an adapter call with headers %o', async (headers) => {
  const response = await sendRequest('/api/calls/readText', headers, ['lease.pdf']);

  expect(response.status).toBe(403);
});

test.each([
  ['readText', ['../outside.txt']],
  ['readText', [path.join(storageDirectory, 'outside.txt')]],
  ['copyFile', ['lease.pdf', '../outside.txt']],
  ['appendRanges', ['copy.pdf', [{ path: '../outside.txt', offset: 0, length: 1 }]]],
  ['importFile', ['../outside.txt', 'copy.pdf']],
])('%s refuses a path outside the document directory: %j', async (methodName, args) => {
  const { error } = await callAdapter(methodName, args);

  expect(error.message).toContain('expected a relative path');
});

test('a new session releases the transaction that a closed page left open', async () => {
  const { result: oldConnectionId } = await callAdapter('openDatabase', ['test.db']);
  await callAdapter('executeSql', [oldConnectionId, 'BEGIN EXCLUSIVE', []]);

  await sendRequest('/api/sessions', { Origin: preview.url }, []);

  const { result: connectionId } = await callAdapter('openDatabase', ['test.db']);
  const response = await callAdapter('executeSql', [connectionId, 'CREATE TABLE t (id)', []]);
  expect(response).toEqual({ result: [] });
});
