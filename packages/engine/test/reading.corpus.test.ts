import { symlinkSync } from 'node:fs';

import { getCorpusPath, listCorpusFiles } from '@paperdesk/test-support/corpus';
import { extractText } from '@paperdesk/test-support/poppler';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { setUpEngine } from './support/setUpEngine';

const SAMPLED_PAGES_PER_FILE = 3;
const SAMPLED_WORDS_PER_PAGE = 15;
const SEARCH_TIMEOUT_MS = 900_000;

const files = listCorpusFiles('pdf');
const { engine, resolvePath } = await setUpEngine();
symlinkSync(getCorpusPath('pdf'), resolvePath('pdf'), 'junction');

function sampleItems(items, maxCount, seed) {
  const count = Math.min(maxCount, items.length);
  const subarray = fc.subarray(items, { minLength: count, maxLength: count });
  return fc.sample(subarray, { seed, numRuns: 1, unbiased: true })[0];
}

function sampleWords(file, seed) {
  const { absolutePath, password, pageCount } = file;
  const pageIndexes = sampleItems([...Array(pageCount).keys()], SAMPLED_PAGES_PER_FILE, seed);
  return pageIndexes.flatMap((pageIndex) => {
    const text = extractText(absolutePath, { pageIndex, password });
    const words = [...new Set(text.match(/[\p{L}\p{N}][\p{L}\p{N}\p{M}]{2,}/gu))];
    return sampleItems(words, SAMPLED_WORDS_PER_PAGE, seed).map((word) => ({
      file,
      pageIndex,
      word,
    }));
  });
}

async function isFound({ file, pageIndex, word }) {
  const { matches } = await engine.call('searchText', {
    inputFile: { path: file.path, password: file.password },
    query: word,
    startPageIndex: pageIndex,
    endPageIndex: pageIndex + 1,
  });
  return matches.some((match) => match.pageIndex === pageIndex);
}

test(
  "search finds 98% of a sample of pdftotext's words on their page",
  { timeout: SEARCH_TIMEOUT_MS },
  async ({ annotate }) => {
    const samples = files.flatMap(sampleWords);

    const misses = [];
    for (const sample of samples) {
      if (!(await isFound(sample)))
        misses.push(`${sample.file.path}:${sample.pageIndex}:${sample.word}`);
    }

    await annotate(
      `found ${samples.length - misses.length} of ${samples.length}; missed ${misses.join(' ')}`,
    );
    expect(1 - misses.length / samples.length).toBeGreaterThanOrEqual(0.98);
  },
);

describe.each(files)('$path', (file) => {
  const inputFile = { path: file.path, password: file.password };

  test("the outline has the manifest's item count", async () => {
    const { items } = await engine.call('readOutline', { inputFile });

    expect(items).toHaveLength(file.outlineCount);
  });

  test('every character of the first page is in a line', async () => {
    const { text, lines } = await engine.call('readPage', { inputFile, pageIndex: 0 });

    const lineTexts = lines.map(({ startOffset, extents }) =>
      text.slice(startOffset, startOffset + extents.length),
    );
    expect(lineTexts.join('').replace(/\s/g, '')).toBe(text.replace(/\s/g, ''));
  });
});
