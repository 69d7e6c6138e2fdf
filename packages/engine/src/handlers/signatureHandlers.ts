import { drawSignatures } from '@paperdesk/pdf/signatures/drawSignatures';

import type { Handlers } from '../requestContext';
import { writeEditedDocument } from './writeEditedDocument';

export const signatureHandlers: Handlers<'applySignatures'> = {
  applySignatures: (params, context) =>
    writeEditedDocument(context, params, (document) => drawSignatures(document, params.signatures)),
};
