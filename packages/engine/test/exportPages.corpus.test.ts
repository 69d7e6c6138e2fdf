import { rmSync, symlinkSync } from 'node:fs';
import path from 'node:path';

import { startEngine } from '@paperdesk/node-host/engineHost';
import { getCorpusPath, listCorpusFiles } from '@paperdesk/test-support/corpus';
import { decodeImage } from '@paperdesk/test-support/decodeImage';
import { createTemporaryDirectory } from '@paperdesk/test-support/temporaryDirectory';
import { afterAll, expect, test } from 'vitest';

const rootDirectory = createTemporaryDirectory();
symlinkSync(getCorpusPath('pdf'), path.join(rootDirectory, 'pdf'), 'junction');
const engine = await startEngine(rootDirectory);

afterAll(async () => {
  await engine.close();
  rmSync(rootDirectory, { recursive: true });
});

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
      const { data } = await decodeImage(path.join(rootDirectory, outputPath));
      expect(data.equals(expected.data), `pageIndex ${pageIndex}`).toBe(true);
    }
  },
);
