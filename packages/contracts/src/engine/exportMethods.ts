import { z } from 'zod';

import { pageIndexSchema } from '../coordinates';
import { relativePathSchema } from '../files';
import { readMethods } from './readMethods';

export const IMAGE_MIME_TYPES = { png: 'image/png', jpg: 'image/jpeg' };

export const exportMethods = {
  /** Writes each of `pages` to its own file, as `renderPage` draws it. */
  exportPages: {
    params: readMethods.renderPage.params.omit({ pageIndex: true, region: true }).extend({
      pages: z
        .array(z.object({ pageIndex: pageIndexSchema, outputPath: relativePathSchema }))
        .min(1),
    }),
    result: z.object({}),
  },
};
