import type { readMethods } from '@paperdesk/contracts';
import { inspectDocument } from '@paperdesk/pdf/pdfium/inspectDocument';

import { encodeBitmap } from '../encodeBitmap';
import type { Handlers } from '../requestContext';

export const readHandlers: Handlers<keyof typeof readMethods> = {
  async inspectDocument({ inputFile }, context) {
    return inspectDocument(await context.openDocument(inputFile));
  },

  async renderPage({ inputFile, imageFormat, jpgQuality, ...options }, context) {
    const document = await context.openDocument(inputFile);
    return context.pageRenderer.renderPage(document, options, (bitmap) => ({
      imageBase64: encodeBitmap(bitmap, imageFormat, jpgQuality),
      width: bitmap.width,
      height: bitmap.height,
    }));
  },

  async closeDocument({ inputFile }, context) {
    context.evictDocument(inputFile.path);
    return {};
  },
};
