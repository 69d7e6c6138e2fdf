import { symlinkSync } from 'node:fs';

import { getCorpusPath, listCorpusFiles } from '@paperdesk/test-support/corpus';
import { decodeImage } from '@paperdesk/test-support/decodeImage';
import { expect, test } from 'vitest';
import { setUpEngine } from './support/setUpEngine';

const { engine, resolvePath } = await setUpEngine();
symlinkSync(getCorpusPath('pdf'), resolvePath('pdf'), 'junction');

test.each(listCorpusFiles('pdf'))(
  'the first pages of $path are exported with the pixels of renderPage',
  async ({ path: inputPath, password, pageCount }) => {
    const params = { inputFile: { path: inputPath, password }, scale: 0.5, imageFormat: 'png' };
    const pages = Array.from({ length: Math.min(pageCount, 4) }, (_, pageIndex) => ({
      pageIndex,
      outputPath: `images/${inputPath}-${pageIndex}.png`,
    }));

    await engine.call('exportPages', { ...params, pages });

    for (const { pageIndex, outputPath } of pages) {
      const { imageBase64 } = await engine.call('renderPage', { ...params, pageIndex });
      const expected = await decodeImage(Buffer.from(imageBase64, 'base64'));
      const { data } = await decodeImage(resolvePath(outputPath));
      expect(data.equals(expected.data), `pageIndex ${pageIndex}`).toBe(true);
    }
  },
);
