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

// An uppercase letter names a file of 100 MB.
test.each([
  { description: 'an open file is not read again', opens: 'abab', reads: 'ab' },
  { description: 'the least recently used file is evicted', opens: 'abcdaeab', reads: 'abcdeb' },
  { description: 'only one large file stays open', opens: 'AABA', reads: 'ABA' },
  { description: 'a large file stays open beside small ones', opens: 'AbcA', reads: 'Abc' },
  { description: 'an unused large file is evicted', opens: 'AbcdeA', reads: 'AbcdeA' },
])('$description', async ({ opens, reads }) => {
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
    const client = createClient(path === path.toUpperCase() ? 1e8 : 1);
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
