import { cpSync, rmSync } from 'node:fs';
import path from 'node:path';

import { startEngine } from '@paperdesk/node-host/engineHost';
import { createTestPlatform } from '@paperdesk/node-host/testPlatform';
import { getQpdfWarnings } from '@paperdesk/test-support/qpdf';
import { expect, onTestFinished, test } from 'vitest';

import { shareDocuments } from '../../src/library/exportDocuments';
import { openLibrary } from '../../src/library/openLibrary';
import { setUpTestLibrary } from '../library/testLibrary';

const context = setUpTestLibrary();

test("the library works after an update has moved the app's container", async () => {
  const { id, thumbnailPath } = await context.addDocument();
  await context.addAnnotation(id);
  expect(context.findFilesContaining(context.documentDirectory)).toEqual([]);
  await context.library.database.close();

  const newDirectory = path.join(context.testDirectory, 'new container');
  cpSync(context.documentDirectory, newDirectory, { recursive: true });
  rmSync(context.resolvePath('library'), { recursive: true });
  const engine = await startEngine(newDirectory);
  onTestFinished(() => engine.close());
  const library = await openLibrary(createTestPlatform(newDirectory, context.device), engine);
  onTestFinished(() => library.database.close());

  await shareDocuments(library, [id]);
  expect(getQpdfWarnings(context.device.sharedFiles[0].absolutePath)).toEqual([]);
  expect(await library.platform.fileSystem.getFileSize(thumbnailPath)).toBeGreaterThan(0);
});
