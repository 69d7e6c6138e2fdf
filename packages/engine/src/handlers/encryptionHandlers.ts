import { decryptDocument, encryptDocument } from '@paperdesk/pdf/encryption/encryptDocument';

import type { Handlers } from '../requestContext';
import { readPdfSource } from './readPdfSource';

export const encryptionHandlers: Handlers<'encryptDocument' | 'decryptDocument'> = {
  async encryptDocument({ inputFile, newPassword, outputPath }, context) {
    const chunks = await encryptDocument(await readPdfSource(inputFile, context), newPassword);
    return { sizeBytes: await context.writeFile(outputPath, chunks) };
  },

  async decryptDocument({ inputFile, outputPath }, context) {
    const chunks = await decryptDocument(await readPdfSource(inputFile, context));
    return { sizeBytes: await context.writeFile(outputPath, chunks) };
  },
};
