import { z } from 'zod';

import { pointSchema } from '../coordinates';
import { relativePathSchema } from '../files';

/** Clockwise from the top left, in pixels of the image after its EXIF orientation. */
const quadSchema = z.tuple([pointSchema, pointSchema, pointSchema, pointSchema]);
export type Quad = z.infer<typeof quadSchema>;

export const scanSettingsSchema = z.object({
  /** Null keeps the whole image. */
  corners: quadSchema.nullable(),
  /** Every filter but `original` removes shadows. */
  filter: z.enum(['original', 'color', 'grayscale', 'blackAndWhite']),
});
export type ScanSettings = z.infer<typeof scanSettingsSchema>;
export type ScanFilter = ScanSettings['filter'];

/** Leaves an image as it is. */
export const DEFAULT_SCAN_SETTINGS: ScanSettings = { corners: null, filter: 'original' };

export const scanMethods = {
  detectCorners: {
    params: z.object({ imagePath: relativePathSchema }),
    /** Null if the detection is uncertain. */
    result: z.object({ corners: quadSchema.nullable() }),
  },
  /** Returns an upright JPEG for the screen, and the full-resolution size of what it shows. */
  renderScan: {
    params: z.object({ imagePath: relativePathSchema, scan: scanSettingsSchema }),
    result: z.object({
      imageBase64: z.string(),
      width: z.int().positive(),
      height: z.int().positive(),
    }),
  },
};
