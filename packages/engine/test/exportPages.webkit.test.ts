import { rmSync } from 'node:fs';
import path from 'node:path';

import { createEngineClient } from '@paperdesk/mobile/engine/engineClient';
import { foregroundLifecycle } from '@paperdesk/node-host/engineHost';
import { createNodeFileSystem } from '@paperdesk/node-host/nodeFileSystem';
import { getMeanDifference } from '@paperdesk/test-support/bitmap';
import { decodeImage } from '@paperdesk/test-support/decodeImage';
import { renderWithPoppler } from '@paperdesk/test-support/poppler';
import { createTemporaryDirectory } from '@paperdesk/test-support/temporaryDirectory';
import { afterAll, expect, test } from 'vitest';

import { startWebKitTransport } from './support/webkitTransport';

const inputFile = { path: 'geometry-matrix.pdf' };
const rootDirectory = createTemporaryDirectory(inputFile.path);
const transport = await startWebKitTransport(rootDirectory);
const fileSystem = createNodeFileSystem(rootDirectory);
const engine = createEngineClient({ transport, fileSystem, lifecycle: foregroundLifecycle });

afterAll(async () => {
  await transport.close();
  rmSync(rootDirectory, { recursive: true });
});

test.each(['png', 'jpg'])('WebKit encodes pages as %s in workers', async (imageFormat) => {
  const pages = [0, 1, 2, 3, 4].map((pageIndex) => ({
    pageIndex,
    outputPath: `${pageIndex}.${imageFormat}`,
  }));

  await engine.call('exportPages', { inputFile, pages, scale: 1, imageFormat });

  for (const { pageIndex, outputPath } of pages) {
    const bitmap = await decodeImage(path.join(rootDirectory, outputPath));
    const expected = renderWithPoppler(path.join(rootDirectory, inputFile.path), { pageIndex });
    expect(getMeanDifference(bitmap, expected)).toBeLessThan(1);
  }
});
