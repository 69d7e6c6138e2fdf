import { z } from 'zod';

import { annotationContentSchema } from '../annotation';
import { inputFileSchema, relativePathSchema, writeResultSchema } from '../files';

export const annotationMethods = {
  flattenAnnotations: {
    params: z.object({
      inputFile: inputFileSchema,
      annotations: z.array(annotationContentSchema),
      outputPath: relativePathSchema,
    }),
    result: writeResultSchema,
  },
};
