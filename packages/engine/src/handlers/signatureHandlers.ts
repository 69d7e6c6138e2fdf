import { editDocument } from '@paperdesk/pdf/document/editDocument';
import { drawSignatures } from '@paperdesk/pdf/signatures/drawSignatures';

import type { Handlers } from '../requestContext';

export const signatureHandlers: Handlers<'applySignatures'> = {
  async applySignatures({ inputFile, signatures, outputPath }, context) {
    const source = await context.openDocument(inputFile);
    const chunks = await editDocument(source, (document) => drawSignatures(document, signatures));
    return { sizeBytes: await context.writeFile(outputPath, chunks) };
  },
};
