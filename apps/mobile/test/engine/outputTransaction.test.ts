import { truncateSync } from 'node:fs';

import { MAX_PDF_BYTES } from '@paperdesk/contracts';
import { listFiles } from '@paperdesk/test-support/temporaryDirectory';
import { describe, expect, test } from 'vitest';

import { createClientWithFakePage } from './fakeEnginePage';

/** Starts the request `a` in a root directory that has `files`. */
async function startRequest(files = {}, options?) {
  const harness = createClientWithFakePage();
  for (const [path, text] of Object.entries(files)) {
    await harness.fileSystem.writeFile(path, text, 'utf8');
  }
  const outcome = harness.startCall('a', options);
  harness.page.emitReady();
  const readEntry = async (path) => [path, await harness.fileSystem.readText(path)];
  const readFiles = async () =>
    Object.fromEntries(await Promise.all(listFiles(harness.rootDirectory).map(readEntry)));
  return { ...harness, outcome, readFiles };
}

test.each([
  ['all', { offset: 0, length: 8 }, 'original+'],
  ['part', { offset: 3, length: 3 }, 'gin+'],
])('an output that copies %s of its input can replace it', async (_extent, range, expectedText) => {
  const { page, outcome, readFiles } = await startRequest({ input: 'original' });
  const ranges = [
    { path: 'input', ...range },
    { offset: 0, length: 1 },
  ];

  await page.writeOutput('a', 'input', '+', ranges);
  await page.respondTo('a');

  expect(await outcome).toBe('success');
  expect(await readFiles()).toEqual({ input: expectedText });
});

test('a failed request keeps the existing file and leaves no partial output', async () => {
  const { page, outcome, readFiles } = await startRequest({ out: 'original' });
  await page.writeOutput('a', 'out', 'partial');

  await page.respondTo('a', { type: 'error', error: { code: 'corrupt_file', message: '' } });

  expect(await outcome).toBe('corrupt_file');
  expect(await readFiles()).toEqual({ out: 'original' });
});

test('a cancelled request leaves no output, even if the page completes it', async () => {
  const controller = new AbortController();
  const { page, outcome, readFiles } = await startRequest({}, { signal: controller.signal });
  await page.writeOutput('a', 'out', 'first');

  controller.abort();
  await page.writeOutput('a', 'out', 'second');
  await page.respondTo('a');

  expect(await outcome).toBe('cancelled');
  expect(await readFiles()).toEqual({});
});

test('a repeated request writes its output from the start', async () => {
  const { page, outcome, readFiles } = await startRequest();
  await page.writeOutput('a', 'out', 'interrupted');

  page.terminate();
  page.emitReady();
  await page.writeOutput('a', 'out', 'complete');
  await page.respondTo('a');

  expect(await outcome).toBe('success');
  await expect.poll(readFiles).toEqual({ out: 'complete' });
});

test('a failed write is reported as storage_full', async () => {
  const { page, fileSystem } = await startRequest();
  fileSystem.writeFile = () => Promise.reject(new Error('ENOSPC'));

  const acknowledgement = await page.writeOutput('a', 'out', 'text');

  expect(acknowledgement.error.code).toBe('storage_full');
});

test('a copy from a deleted file is reported as file_not_found', async () => {
  const { page } = await startRequest();

  const acknowledgement = await page.writeOutput('a', 'out', '', [
    { path: 'deleted', offset: 0, length: 9 },
  ]);

  expect(acknowledgement.error.code).toBe('file_not_found');
});

test.each([0, 1, 2])('a failure of move %i in a commit restores every path', async (moveIndex) => {
  const { page, fileSystem, outcome, readFiles } = await startRequest({ second: 'original' });
  await page.writeOutput('a', 'first', 'new');
  await page.writeOutput('a', 'second', 'new');
  const { moveFile } = fileSystem;
  let moveCount = 0;
  fileSystem.moveFile = (...paths) =>
    moveCount++ === moveIndex ? Promise.reject(new Error('ENOSPC')) : moveFile(...paths);

  await page.respondTo('a');

  expect(await outcome).toBe('storage_full');
  expect(await readFiles()).toEqual({ second: 'original' });
});

test('partial output from an earlier run of the app is deleted', async () => {
  const { page, outcome, readFiles } = await startRequest({ 'engine/partial/1/0': 'stale' });

  await page.respondTo('a');
  await outcome;

  expect(await readFiles()).toEqual({});
});

describe('a prepared copy', () => {
  const PREPARE_COPY = { name: 'prepareCopy', path: 'input' };

  test.each([
    ['the whole input', [{ path: 'input', offset: 0, length: 8 }], 'original+'],
    ['part of the input', [{ path: 'input', offset: 0, length: 4 }], 'orig+'],
    ['another file', [{ path: 'other', offset: 0, length: 8 }], 'replaced+'],
    ['no file', [], '+'],
  ])('does not alter an output that starts with %s', async (_start, ranges, expectedText) => {
    const inputFiles = { input: 'original', other: 'replaced' };
    const { page, outcome, readFiles } = await startRequest(inputFiles);
    await page.requestOperation('a', PREPARE_COPY);

    await page.writeOutput('a', 'out', '+', [...ranges, { offset: 0, length: 1 }]);
    await page.respondTo('a');
    await outcome;

    expect(await readFiles()).toEqual({ ...inputFiles, out: expectedText });
  });

  test('is deleted if the request fails', async () => {
    const { page, outcome, readFiles } = await startRequest({ input: 'original' });
    await page.requestOperation('a', PREPARE_COPY);

    await page.respondTo('a', { type: 'error', error: { code: 'corrupt_file', message: '' } });
    await outcome;

    expect(await readFiles()).toEqual({ input: 'original' });
  });

  test('is not made of a file past the size limit', async () => {
    const { page, rootDirectory } = await startRequest({ input: '' });
    truncateSync(`${rootDirectory}/input`, MAX_PDF_BYTES + 1);

    await page.requestOperation('a', PREPARE_COPY);

    expect(listFiles(rootDirectory)).toEqual(['input']);
  });
});
