import { getMeanDifference } from '@paperdesk/test-support/bitmap';
import { decodeImage } from '@paperdesk/test-support/decodeImage';
import { renderWithPoppler } from '@paperdesk/test-support/poppler';
import { expect, test } from 'vitest';

import { setUpWebKitEngine } from './support/setUpEngine';

const inputFile = { path: 'geometry-matrix.pdf' };
const { engine, resolvePath } = await setUpWebKitEngine(inputFile.path);

test.each(['png', 'jpg'])('WebKit encodes pages as %s in workers', async (imageFormat) => {
  const pages = [0, 1, 2, 3, 4].map((pageIndex) => ({
    pageIndex,
    outputPath: `${pageIndex}.${imageFormat}`,
  }));

  await engine.call('exportPages', { inputFile, pages, scale: 1, imageFormat });

  for (const { pageIndex, outputPath } of pages) {
    const bitmap = await decodeImage(resolvePath(outputPath));
    const expected = renderWithPoppler(resolvePath(inputFile.path), { pageIndex });
    expect(getMeanDifference(bitmap, expected)).toBeLessThan(1);
  }
});
