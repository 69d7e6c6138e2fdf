import type { z } from 'zod';

import { annotationMethods } from './annotationMethods';
import { encryptionMethods } from './encryptionMethods';
import { imageMethods } from './imageMethods';
import { readMethods } from './readMethods';
import { signatureMethods } from './signatureMethods';

/** The engine protocol. The client and the engine both derive their types from this table. */
export const engineMethods = {
  ...readMethods,
  ...imageMethods,
  ...signatureMethods,
  ...encryptionMethods,
  ...annotationMethods,
};

type MethodTable = typeof engineMethods;

export type EngineMethod = keyof MethodTable;
/** Parameters as a caller passes them. */
export type EngineParams<M extends EngineMethod> = z.input<MethodTable[M]['params']>;
/** Parameters after validation, with defaults applied. */
export type ParsedEngineParams<M extends EngineMethod> = z.output<MethodTable[M]['params']>;
export type EngineResult<M extends EngineMethod> = z.output<MethodTable[M]['result']>;
