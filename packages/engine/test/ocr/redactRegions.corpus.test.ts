import { copyFileSync } from 'node:fs';
import path from 'node:path';

import { getMeanDifference } from '@paperdesk/test-support/bitmap';
import { runCommand } from '@paperdesk/test-support/command';
import { listCorpusFiles } from '@paperdesk/test-support/corpus';
import { dumpSearchableObjects } from '@paperdesk/test-support/objectDump';
import { extractText, renderWithPoppler } from '@paperdesk/test-support/poppler';
import { getPageCount } from '@paperdesk/test-support/qpdf';
import { expect, test } from 'vitest';
import { setUpEngine } from '../support/setUpEngine';

/** A shorter word occurs in binary data by chance. */
const MIN_DUMP_WORD_LENGTH = 4;
/** These also occur in PDF syntax and in embedded fonts and color profiles. */
const SYNTAX_WORDS =
  /annot|color|content|copyright|document|encod|font|form|identity|image|length|page|stream|text|type|version|width/;
/** The tag, annotation and action types that contain a chosen word. Every other name is searched. */
const TYPE_NAME = /\/(caption|tablecaption|highlight|stamp|foxit_stamp|submitform)\b/g;
/** Its second page has the content of the first outside its crop box, so it is rendered too. */
const SHARED_CONTENT_PATH = 'pdf/pdfplumber-issue-1181.pdf';

const { engine, resolvePath } = await setUpEngine();

/** Prefers a long word on few pages, because each page with the word is rendered. */
function chooseWord(file) {
  const pageTexts = extractText(file.absolutePath, file).toLowerCase().split('\f');
  const words = [...new Set(pageTexts.join(' ').match(/[\p{L}\p{N}]+/gu))].slice(0, 300);
  const getRank = ({ word, pageIndexes }) =>
    SYNTAX_WORDS.test(word) ? 0 : Math.min(word.length, 9) + 3 / pageIndexes.length;
  return words
    .map((word) => ({
      word,
      pageIndexes: pageTexts.flatMap((text, pageIndex) => (text.includes(word) ? pageIndex : [])),
    }))
    .sort((first, second) => getRank(second) - getRank(first))[0];
}

const cases = listCorpusFiles('pdf')
  .map((file) => ({ ...file, ...chooseWord(file) }))
  .filter(({ word }) => word !== undefined);

test.each(cases)('no reader finds $word in $path after its redaction', async (file) => {
  const { word, password = '' } = file;
  const inputFile = { path: path.basename(file.path), password };
  const outputPath = resolvePath(`redacted-${inputFile.path}`);
  copyFileSync(file.absolutePath, resolvePath(inputFile.path));
  const { matches } = await engine.call('searchText', { inputFile, query: word });
  const regions = matches.flatMap(({ pageIndex, rects }) =>
    rects.map((rect) => ({ pageIndex, rect })),
  );

  await engine.call('redactRegions', { inputFile, regions, outputPath: path.basename(outputPath) });

  const mutoolArgs = ['draw', '-q', '-p', password, '-F', 'text', '-o', '-', outputPath];
  const texts = {
    poppler: extractText(outputPath, file).toLowerCase(),
    mupdf: runCommand('mutool', mutoolArgs).stdout.toString().toLowerCase(),
    objects:
      word.length >= MIN_DUMP_WORD_LENGTH
        ? dumpSearchableObjects(outputPath, file).replaceAll(TYPE_NAME, '')
        : '',
  };
  const leaks = Object.entries(texts)
    .filter(([, text]) => text.includes(word))
    .map(([reader, text]) => [reader, text.substr(Math.max(0, text.indexOf(word) - 80), 160)]);
  expect(leaks).toEqual([]);
  expect(getPageCount(outputPath, file)).toBe(file.pageCount);
  const unmarkedIndexes = [...Array(file.pageCount).keys()].filter((pageIndex) =>
    regions.every((region) => region.pageIndex !== pageIndex),
  );
  // Poppler widens thin lines to a pixel, so a rendered page is compared at its own resolution.
  const [scale, tolerance] = file.path === SHARED_CONTENT_PATH ? [3, 3] : [0.337, 0];
  for (const pageIndex of unmarkedIndexes.slice(0, 1)) {
    const [before, after] = [file.absolutePath, outputPath].map((pdfPath) =>
      renderWithPoppler(pdfPath, { pageIndex, password, scale }),
    );
    expect(getMeanDifference(before, after)).toBeLessThanOrEqual(tolerance);
  }
});
