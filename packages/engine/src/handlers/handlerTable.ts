import type { EngineMethod } from '@paperdesk/contracts';

import type { Handlers } from '../requestContext';
import { annotationHandlers } from './annotationHandlers';
import { compressionHandlers } from './compressionHandlers';
import { encryptionHandlers } from './encryptionHandlers';
import { exportHandlers } from './exportHandlers';
import { formHandlers } from './formHandlers';
import { imageHandlers } from './imageHandlers';
import { ocrHandlers } from './ocrHandlers';
import { pageHandlers } from './pageHandlers';
import { readHandlers } from './readHandlers';
import { redactionHandlers } from './redactionHandlers';
import { scanHandlers } from './scanHandlers';
import { signatureHandlers } from './signatureHandlers';
import { textHandlers } from './textHandlers';

export const handlerTable: Handlers<EngineMethod> = {
  ...readHandlers,
  ...imageHandlers,
  ...signatureHandlers,
  ...encryptionHandlers,
  ...annotationHandlers,
  ...pageHandlers,
  ...exportHandlers,
  ...formHandlers,
  ...textHandlers,
  ...scanHandlers,
  ...compressionHandlers,
  ...ocrHandlers,
  ...redactionHandlers,
};
