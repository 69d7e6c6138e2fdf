import type { readMethods } from '@paperdesk/contracts';
import { inspectDocument } from '@paperdesk/pdf/pdfium/inspectDocument';

import { encodeDrawing } from '../images/canvas';
import type { Handlers } from '../requestContext';

export const readHandlers: Handlers<keyof typeof readMethods> = {
  async inspectDocument({ inputFile }, context) {
    return inspectDocument(await context.openDocument(inputFile));
  },

  async renderPage({ inputFile, imageFormat, jpgQuality, ...options }, context) {
    const document = await context.openDocument(inputFile);
    return context.pageRenderer.renderPage(document, options, ({ width, height, pixels }) => {
      const imageBase64 = encodeDrawing({ width, height }, { imageFormat, jpgQuality }, (canvas) =>
        canvas.putImageData(new ImageData(pixels, width, height), 0, 0),
      );
      return { imageBase64, width, height };
    });
  },

  async closeDocument({ inputFile }, context) {
    context.evictDocument(inputFile.path);
    return {};
  },
};
