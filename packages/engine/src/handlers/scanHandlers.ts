import type { scanMethods } from '@paperdesk/contracts';

import { encodeBase64 } from '../base64';
import { readImage } from '../images/readImage';
import { renderPreview } from '../images/renderPreview';
import type { Handlers } from '../requestContext';
import { findCorners, getScanSize } from '../scan/scanImage';

const SCREEN_LENGTH_PIXELS = 1600;

export const scanHandlers: Handlers<keyof typeof scanMethods> = {
  async detectCorners({ imagePath }, context) {
    return { corners: await findCorners(await readImage(imagePath, context)) };
  },

  async renderScan({ imagePath, scan }, context) {
    const file = await readImage(imagePath, context);
    const jpeg = await renderPreview(file, scan, SCREEN_LENGTH_PIXELS);
    return { imageBase64: encodeBase64(jpeg), ...getScanSize(file, scan) };
  },
};
