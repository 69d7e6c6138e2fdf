import { compressDocument } from '@paperdesk/pdf/compression/compressDocument';

import { openJpegEncoder } from '../images/openJpegEncoder';
import type { Handlers } from '../requestContext';
import { readPdfSource } from './readPdfSource';

export const compressionHandlers: Handlers<'compressDocument'> = {
  async compressDocument({ inputFile, maxBytes, preset, outputPath }, context) {
    const { pageCount } = await context.openDocument(inputFile);
    const chunks = await compressDocument(await readPdfSource(inputFile, context), {
      maxBytes,
      preset,
      openJpegEncoder,
      onProgress: (fraction) => context.reportProgress(Math.floor(fraction * pageCount), pageCount),
    });
    return { sizeBytes: await context.writeFile(outputPath, chunks) };
  },
};
