import { compressDocument } from '@paperdesk/pdf/compression/compressDocument';

import { openJpegEncoder } from '../images/openJpegEncoder';
import type { Handlers } from '../requestContext';

export const compressionHandlers: Handlers<'compressDocument'> = {
  async compressDocument({ inputFile, maxBytes, preset, outputPath }, context) {
    const source = await context.openDocument(inputFile);
    const { pageCount } = source;
    const chunks = await compressDocument(source, {
      maxBytes,
      preset,
      openJpegEncoder,
      onProgress: (fraction) => context.reportProgress(Math.floor(fraction * pageCount), pageCount),
    });
    return { sizeBytes: await context.writeFile(outputPath, chunks) };
  },
};
