import type { z } from 'zod';

import { annotationMethods } from './annotationMethods';
import { compressionMethods } from './compressionMethods';
import { encryptionMethods } from './encryptionMethods';
import { exportMethods } from './exportMethods';
import { formMethods } from './formMethods';
import { imageMethods } from './imageMethods';
import { ocrMethods } from './ocrMethods';
import { pageMethods } from './pageMethods';
import { readMethods } from './readMethods';
import { redactionMethods } from './redactionMethods';
import { scanMethods } from './scanMethods';
import { signatureMethods } from './signatureMethods';
import { textMethods } from './textMethods';

/** The engine protocol. The client and the engine both derive their types from this table. */
export const engineMethods = {
  ...readMethods,
  ...imageMethods,
  ...signatureMethods,
  ...encryptionMethods,
  ...annotationMethods,
  ...pageMethods,
  ...exportMethods,
  ...formMethods,
  ...textMethods,
  ...scanMethods,
  ...compressionMethods,
  ...ocrMethods,
  ...redactionMethods,
};

type MethodTable = typeof engineMethods;

export type EngineMethod = keyof MethodTable;
/** Parameters as a caller passes them. */
export type EngineParams<M extends EngineMethod> = z.input<MethodTable[M]['params']>;
/** Parameters after validation, with defaults applied. */
export type ParsedEngineParams<M extends EngineMethod> = z.output<MethodTable[M]['params']>;
export type EngineResult<M extends EngineMethod> = z.output<MethodTable[M]['result']>;
