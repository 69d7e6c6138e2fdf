import { decryptDocument, encryptDocument } from '@paperdesk/pdf/encryption/encryptDocument';

import type { Handlers } from '../requestContext';

export const encryptionHandlers: Handlers<'encryptDocument' | 'decryptDocument'> = {
  async encryptDocument({ inputFile, newPassword, outputPath }, context) {
    const chunks = await encryptDocument(await context.openDocument(inputFile), newPassword);
    return { sizeBytes: await context.writeFile(outputPath, chunks) };
  },

  async decryptDocument({ inputFile, outputPath }, context) {
    const chunks = await decryptDocument(await context.openDocument(inputFile));
    return { sizeBytes: await context.writeFile(outputPath, chunks) };
  },
};
