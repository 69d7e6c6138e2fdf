import { once } from 'node:events';
import { copyFileSync, rmSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:http';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

import { createTemporaryDirectory } from '@paperdesk/test-support/temporaryDirectory';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';

import { CHUNK_LENGTH } from '../src/chromiumRestrictions';
import { createChromiumTransport } from '../src/chromiumTransport';
import { getEnginePageDirectory } from '../src/enginePage';

/** Replaces the engine's scripts under the engine's own page and Content-Security-Policy. */
const PROBE_SCRIPT = `
  const probes = {
    readUri: (uri) => new Promise((onload, onerror) => {
      const request = Object.assign(new XMLHttpRequest(), { onload, onerror });
      request.open('GET', uri);
      request.send();
    }),
    compileCode: (source) => new Function(source),
    fetchUri: (uri) => fetch(uri),
    postValue: (value) => ReactNativeWebView.postMessage(value),
    createCanvas: (size) => Object.assign(document.createElement('canvas'), size).getContext('2d'),
    requestFrame: (timeoutMs) => new Promise((resolve, reject) => {
      requestAnimationFrame(resolve);
      setTimeout(reject, timeoutMs);
    }),
  };
  addEventListener('message', async ({ data }) => {
    const [name, argument] = JSON.parse(data);
    const [{ status }] = await Promise.allSettled([Promise.resolve(argument).then(probes[name])]);
    ReactNativeWebView.postMessage(status);
  }, { capture: true });
  ReactNativeWebView.postMessage('ready');`;

const rootDirectory = createTemporaryDirectory();
const otherDirectory = createTemporaryDirectory('linked-form-a.pdf');
const transport = createChromiumTransport(rootDirectory, { bundleDirectory: rootDirectory });
let resolveMessage;
const receiveMessage = () => new Promise((resolve) => (resolveMessage = resolve));

function runProbe(name, argument) {
  transport.sendMessage(JSON.stringify([name, argument]));
  return receiveMessage();
}

beforeAll(async () => {
  copyFileSync(
    path.join(getEnginePageDirectory(), 'index.html'),
    path.join(rootDirectory, 'index.html'),
  );
  writeFileSync(path.join(rootDirectory, 'bootstrap.js'), PROBE_SCRIPT);
  transport.loadPage({
    onMessage: (text) => resolveMessage(text),
    onTerminated: (cause) => resolveMessage(cause),
  });
  expect(await receiveMessage()).toBe('ready');
});

afterAll(async () => {
  await transport.close();
  for (const directory of [rootDirectory, otherDirectory]) rmSync(directory, { recursive: true });
});

test.each([
  ['a read inside the root directory', 'readUri', 'index.html'],
  ['a canvas at the pixel limit', 'createCanvas', { width: 4096, height: 4096 }],
])('the host allows %s', async (_description, name, argument) => {
  expect(await runProbe(name, argument)).toBe('fulfilled');
});

test.each([
  [
    'a read outside the root directory',
    'readUri',
    pathToFileURL(path.join(otherDirectory, 'linked-form-a.pdf')),
  ],
  ['code generation', 'compileCode', 'return 1'],
  ['fetch', 'fetchUri', 'index.html'],
  ['a message that is not a string', 'postValue', {}],
  ['a canvas above the pixel limit', 'createCanvas', { width: 4097, height: 4096 }],
  ['animation frames', 'requestFrame', 200],
])('the host refuses %s', async (_description, name, argument) => {
  expect(await runProbe(name, argument)).toBe('rejected');
});

test.each([
  ['no characters', ''],
  ['exactly one chunk', 'a'.repeat(CHUNK_LENGTH)],
  ['exactly two chunks', 'ab'.repeat(CHUNK_LENGTH)],
  ['a surrogate pair across two chunks', `${'a'.repeat(CHUNK_LENGTH - 1)}😀`],
])('the host delivers a message with %s unchanged', async (_description, message) => {
  const receivedMessages = [];
  resolveMessage = (text) => receivedMessages.push(text);

  transport.sendMessage(JSON.stringify(['postValue', message]));

  await expect.poll(() => receivedMessages).toEqual([message, 'fulfilled']);
});

test("the engine's page cannot send a network request", async () => {
  const requestUrls = [];
  const server = createServer((request, response) => {
    requestUrls.push(request.url);
    response.end();
  }).listen(0, '127.0.0.1');
  onTestFinished(() => void server.close());
  await once(server, 'listening');

  await runProbe('readUri', `http://127.0.0.1:${server.address().port}/`);

  expect(requestUrls).toEqual([]);
});
