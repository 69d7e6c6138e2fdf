import { z } from 'zod';

import { inputFileSchema, relativePathSchema, writeResultSchema } from '../files';

export const encryptionMethods = {
  encryptDocument: {
    params: z.object({
      inputFile: inputFileSchema,
      newPassword: z.string(),
      outputPath: relativePathSchema,
    }),
    result: writeResultSchema,
  },
  decryptDocument: {
    params: z.object({ inputFile: inputFileSchema, outputPath: relativePathSchema }),
    result: writeResultSchema,
  },
};
