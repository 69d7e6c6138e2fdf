import { expect, test } from 'vitest';

import { createClientWithFakePage } from './fakeEnginePage';

test('closeDocument does not load the page', async () => {
  const { client, page } = createClientWithFakePage();

  await client.call('closeDocument', { inputFile: { path: 'a' } });

  expect(page.loadCount).toBe(0);
});

test('calls share one page and wait until it is ready', () => {
  const { page, startCall } = createClientWithFakePage();

  startCall('a');
  startCall('b');

  expect(page).toMatchObject({ loadCount: 1, messages: [] });
});

test('requests run by priority, then by arrival', async () => {
  const { page, startCall } = createClientWithFakePage();
  startCall('thumbnail', { priority: 'low' });
  startCall('edit');
  startCall('page1', { priority: 'high' });
  startCall('page2', { priority: 'high' });
  const expectedNames = ['page1', 'page2', 'edit', 'thumbnail'];

  page.emitReady();
  await Promise.all(expectedNames.map((name) => page.respondTo(name)));

  expect(page.getRequestNames()).toEqual(expectedNames);
});

test('a request that reports progress lets a lower priority run', async () => {
  const { page, startCall } = createClientWithFakePage();
  startCall('edit');
  startCall('secondEdit');
  startCall('thumbnail', { priority: 'low' });
  page.emitReady();

  await page.reportProgress('edit');

  expect(page.getRequestNames()).toEqual(['edit', 'thumbnail']);
});

function startPreviews(imagePaths) {
  const { client, page } = createClientWithFakePage();
  for (const imagePath of imagePaths) {
    void client.call('createImagePreview', { imagePath, outputPath: 'out' }).catch(() => undefined);
  }
  page.emitReady();
  return page;
}

test('two previews run together, and a third waits', () => {
  const page = startPreviews(['a', 'b', 'c']);

  expect(page.messages.map(({ params }) => params.imagePath)).toEqual(['a', 'b']);
});

test('a preview is repeated alone after the page is terminated', () => {
  const page = startPreviews(['a', 'b']);

  page.terminate();
  page.emitReady();

  expect(page.messages.map(({ params }) => params.imagePath)).toEqual(['a']);
});

test('progress reaches the caller', async () => {
  const { page, startCall } = createClientWithFakePage();
  const reports = [];
  startCall('a', { onProgress: (progress) => reports.push(progress) });
  page.emitReady();

  await page.reportProgress('a');

  expect(reports).toEqual([{ completedCount: 1, totalCount: 2 }]);
});

test('a request that is cancelled in the queue is never sent', async () => {
  const { page, startCall } = createClientWithFakePage();
  const controller = new AbortController();
  const outcome = startCall('a', { signal: controller.signal });

  controller.abort();
  page.emitReady();

  expect(await outcome).toBe('cancelled');
  expect(page.messages).toEqual([]);
});

test.each([
  ['corrupt_file', { type: 'error', error: { code: 'corrupt_file', message: '' } }],
  ['internal_error', { type: 'result', result: { sizeBytes: 'many' } }],
])('the call rejects with %s after the response %j', async (expectedCode, response) => {
  const { page, startCall } = createClientWithFakePage();
  const outcome = startCall('a');
  page.emitReady();

  await page.respondTo('a', response);

  expect(await outcome).toBe(expectedCode);
});

test('a memory warning evicts every cached document', () => {
  const { page, lifecycle, startCall } = createClientWithFakePage();
  startCall('a');
  page.emitReady();

  lifecycle.emitMemoryWarning();

  expect(page.messages.at(-1)).toEqual({ type: 'evictDocuments' });
});
