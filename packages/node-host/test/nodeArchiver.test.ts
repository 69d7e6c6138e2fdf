import { mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { createTemporaryDirectory, listFiles } from '@paperdesk/test-support/temporaryDirectory';
import { expect, onTestFinished, test } from 'vitest';

import { createNodeArchiver } from '../src/nodeArchiver';

test.each([
  ['changed content', 'content', 'CONTENT'],
  ['a path outside its root', 'ab/entry', '../entry'],
])('extractArchive rejects an archive with %s', async (_description, text, replacement) => {
  const rootDirectory = createTemporaryDirectory();
  onTestFinished(() => rmSync(rootDirectory, { recursive: true }));
  const archiver = createNodeArchiver(rootDirectory);
  const archivePath = path.join(rootDirectory, 'a.zip');
  mkdirSync(path.join(rootDirectory, 'source/ab'), { recursive: true });
  writeFileSync(path.join(rootDirectory, 'source/ab/entry'), 'content');
  await archiver.createArchive('source', 'a.zip');
  writeFileSync(
    archivePath,
    readFileSync(archivePath, 'latin1').replaceAll(text, replacement),
    'latin1',
  );

  const extraction = archiver.extractArchive('a.zip', 'output');

  await expect(extraction).rejects.toMatchObject({ code: 'corrupt_file' });
  expect(listFiles(rootDirectory)).not.toContain('entry');
});
