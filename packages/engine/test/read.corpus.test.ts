import { symlinkSync } from 'node:fs';

import { getCorpusPath, listCorpusFiles } from '@paperdesk/test-support/corpus';
import { decodeImage } from '@paperdesk/test-support/decodeImage';
import { renderWithPoppler } from '@paperdesk/test-support/poppler';
import { getCoarseDifference } from '@paperdesk/test-support/testImages';
import { describe, expect, test } from 'vitest';
import { setUpEngine } from './support/setUpEngine';

const { engine, resolvePath } = await setUpEngine();
symlinkSync(getCorpusPath('pdf'), resolvePath('pdf'), 'junction');

/** This file's later pages show Symbol and ZapfDingbats, which Poppler takes from the system. */
const LAST_COMPARABLE_PAGE_INDEXES = { 'pdf/pdfjs-standard_fonts.pdf': 11 };

const isBlank = (bitmap) => bitmap.data.every((value) => value === 255);

describe.each(listCorpusFiles('pdf'))('$path', (file) => {
  const { password, pageCount, isEncrypted, needsPassword, signatureCount } = file;
  const inputFile = { path: file.path, password };
  const lastPageIndex = LAST_COMPARABLE_PAGE_INDEXES[file.path] ?? pageCount - 1;

  test('inspectDocument agrees with the manifest', async () => {
    const info = await engine.call('inspectDocument', { inputFile });

    expect(info).toMatchObject({ pageCount, isEncrypted, needsPassword, signatureCount });
  });

  test.each([...new Set([0, lastPageIndex])])('pageIndex %i matches Poppler', async (pageIndex) => {
    const { imageBase64 } = await engine.call('renderPage', {
      inputFile,
      pageIndex,
      scale: 1,
      imageFormat: 'png',
    });

    const bitmap = await decodeImage(Buffer.from(imageBase64, 'base64'));
    const expected = renderWithPoppler(file.absolutePath, { pageIndex, password });
    expect([bitmap.width, bitmap.height]).toEqual([expected.width, expected.height]);
    expect(isBlank(bitmap)).toBe(isBlank(expected));
    expect(await getCoarseDifference(bitmap, expected)).toBeLessThan(8);
  });
});
