import { readFileSync } from 'node:fs';

import { listCorpusFiles } from '@paperdesk/test-support/corpus';
import { expect, test } from 'vitest';

import { setUpTestLibrary } from './testLibrary';

const context = setUpTestLibrary();

test.each(listCorpusFiles('pdf'))('$path is imported unchanged', async (file) => {
  const { absolutePath: sourcePath, password, pageCount, needsPassword } = file;

  const document = await context.addDocument({ sourcePath, password });

  const { filePath, thumbnailPath } = document;
  expect(document).toMatchObject({ pageCount, isProtected: needsPassword });
  expect(context.listFiles()).toEqual(needsPassword ? [filePath] : [filePath, thumbnailPath]);
  expect(readFileSync(context.resolvePath(filePath)).equals(readFileSync(sourcePath))).toBe(true);
});
