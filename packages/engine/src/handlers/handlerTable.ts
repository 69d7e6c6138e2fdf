import type { EngineMethod } from '@paperdesk/contracts';

import type { Handlers } from '../requestContext';
import { annotationHandlers } from './annotationHandlers';
import { encryptionHandlers } from './encryptionHandlers';
import { imageHandlers } from './imageHandlers';
import { readHandlers } from './readHandlers';
import { signatureHandlers } from './signatureHandlers';

export const handlerTable: Handlers<EngineMethod> = {
  ...readHandlers,
  ...imageHandlers,
  ...signatureHandlers,
  ...encryptionHandlers,
  ...annotationHandlers,
};
