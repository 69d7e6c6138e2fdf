import { AppError, MAX_PAGE_COUNT } from '@paperdesk/contracts';
import { loadDocument } from '@paperdesk/pdf/document/loadDocument';
import { reconcileAppearances } from '@paperdesk/pdf/forms/reconcileAppearances';
import { assembleDocument } from '@paperdesk/pdf/pages/assembleDocument';

import type { Handlers } from '../requestContext';
import { loadFont } from './loadFont';

/** The engine assembles the next outputs while the app writes up to this many earlier ones. */
const MAX_PENDING_WRITE_COUNT = 24;

export const pageHandlers: Handlers<'assemblePages'> = {
  async assemblePages({ inputFiles, outputs }, context) {
    for (const { pages } of outputs) {
      if (pages.length <= MAX_PAGE_COUNT) continue;
      throw new AppError('limit_exceeded', `pageCount ${pages.length} exceeds ${MAX_PAGE_COUNT}`);
    }
    const inputs = await Promise.all(
      inputFiles.map(async (inputFile) => ({
        ...(await loadDocument(await context.openDocument(inputFile))),
        isShared: outputs.length > 1,
      })),
    );
    const usedInputs = new Set(
      outputs.flatMap(({ pages }) => pages.flatMap(({ inputIndex }) => inputs[inputIndex] ?? [])),
    );
    await reconcileAppearances(
      [...usedInputs].map(({ document }) => document),
      (assetName) => loadFont(assetName, context),
    );

    const writes: Promise<number>[] = [];
    for (const output of outputs) {
      await context.reportProgress(writes.length, outputs.length);
      await writes.at(-MAX_PENDING_WRITE_COUNT);
      const write = context.writeFile(output.path, await assembleDocument(inputs, output));
      // A rejection is rethrown when the write is awaited.
      write.catch(() => undefined);
      writes.push(write);
    }
    const sizes = await Promise.all(writes);
    return { outputs: sizes.map((sizeBytes) => ({ sizeBytes })) };
  },
};
