import { randomBytes } from 'node:crypto';
import { readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { createTemporaryDirectory } from '@paperdesk/test-support/temporaryDirectory';
import { afterAll, expect, test } from 'vitest';

import { createNodeFileSystem } from '../src/nodeFileSystem';

const rootDirectory = createTemporaryDirectory('letter.docx');
const fileSystem = createNodeFileSystem(rootDirectory);
const source = randomBytes(10_000_000);
writeFileSync(path.join(rootDirectory, 'source'), source);

afterAll(() => rmSync(rootDirectory, { recursive: true }));

test('appendRanges copies ranges smaller and larger than its buffer, in order', async () => {
  const ranges = [
    { path: 'source', offset: 50, length: 3 },
    { path: 'source', offset: 1, length: 9_000_000 },
  ];

  await fileSystem.appendRanges('new/output', ranges);

  const expected = Buffer.concat([source.subarray(50, 53), source.subarray(1, 9_000_001)]);
  expect(readFileSync(path.join(rootDirectory, 'new/output')).equals(expected)).toBe(true);
});

test('appendRanges rejects a range past the end of its file', async () => {
  const range = { path: 'source', offset: source.length - 1, length: 2 };

  await expect(fileSystem.appendRanges('short', [range])).rejects.toThrow(RangeError);
});

test.each(['copyFile', 'moveFile'])('%s does not replace a file', async (method) => {
  await expect(fileSystem[method]('source', 'letter.docx')).rejects.toThrow('exists');
});
