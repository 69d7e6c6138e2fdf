import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { setImmediate } from 'node:timers/promises';

import { loadPdfium } from '@paperdesk/pdf/pdfium/pdfium';
import { getFixturePath } from '@paperdesk/test-support/fixtures';
import { expect, test } from 'vitest';

import { DocumentCache } from '../src/documentCache';

const wasmPath = createRequire(import.meta.url).resolve('@embedpdf/pdfium/pdfium.wasm');
const pdfium = await loadPdfium(readFileSync(wasmPath));
const fileBytes = readFileSync(getFixturePath('linked-form-a.pdf'));

function createClient(sizeBytes = fileBytes.length) {
  return { locateFile: async (uri) => ({ uri, sizeBytes }) };
}

test.each([
  { description: 'an open file is not read again', sizeBytes: 1, opens: 'abab', reads: 'ab' },
  {
    description: 'the least recently used file is evicted',
    sizeBytes: 1,
    opens: 'abcdaeab',
    reads: 'abcdeb',
  },
  { description: 'only one large file stays open', sizeBytes: 1e8, opens: 'aaba', reads: 'aba' },
])('$description', async ({ sizeBytes, opens, reads }) => {
  const readPaths = [];
  const cache = new DocumentCache(
    pdfium,
    async (path) => {
      readPaths.push(path);
      return fileBytes;
    },
    () => {},
  );

  for (const path of opens) {
    const client = createClient(sizeBytes);
    await cache.openDocument({ path }, client);
    cache.releaseClient(client);
  }

  expect(readPaths).toEqual([...reads]);
});

test('an evicted document is closed only when its client is released', async () => {
  const cache = new DocumentCache(
    pdfium,
    async () => fileBytes,
    () => {},
  );
  const client = createClient();
  const events = [];
  const document = await cache.openDocument({ path: 'a' }, client);
  document.addCloseListener(() => events.push('closed'));

  cache.evictFiles();
  events.push('evicted');
  cache.releaseClient(client);

  expect(events).toEqual(['evicted', 'closed']);
});

test('the bytes of an evicted file are freed only when their last reader is released', async () => {
  const events = [];
  const cache = new DocumentCache(
    pdfium,
    async () => fileBytes,
    () => events.push('freed'),
  );
  const [opener, reader] = [createClient(), createClient()];
  await cache.openDocument({ path: 'a' }, opener);
  await cache.getCachedBytes('a', reader);

  cache.evictFiles();
  for (const client of [opener, reader]) {
    cache.releaseClient(client);
    events.push('released');
    await setImmediate();
  }

  expect(events).toEqual(['released', 'released', 'freed']);
});
