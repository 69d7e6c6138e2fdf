import { AppError, type readMethods } from '@paperdesk/contracts';
import { inspectDocument, verifyDocument } from '@paperdesk/pdf/pdfium/inspectDocument';
import { withDocument } from '@paperdesk/pdf/pdfium/openDocument';
import { clearShapedRuns } from '@paperdesk/pdf/text/shapeText';

import { encodeDrawing } from '../images/canvas';
import { findContentBounds } from '../images/findContentBounds';
import { renderDisplayedPage } from '../images/renderDisplayedPage';
import type { Handlers } from '../requestContext';

export const readHandlers: Handlers<keyof typeof readMethods> = {
  async inspectDocument({ inputFile }, context) {
    return inspectDocument(await context.openDocument(inputFile));
  },

  async verifyDocuments({ inputFiles }, context) {
    const summaries = inputFiles.map(async (inputFile) =>
      verifyDocument(await context.openDocument(inputFile)),
    );
    return { documents: await Promise.all(summaries) };
  },

  async verifyConcatenation({ path, parts }, context) {
    const bytes = await context.readFile(path);
    const expectedLength = parts.reduce((sum, { sizeBytes }) => sum + sizeBytes, 0);
    if (bytes.length !== expectedLength) {
      const message = `path ${path} has ${bytes.length} bytes, but parts have ${expectedLength}`;
      throw new AppError('corrupt_file', message);
    }
    let offset = 0;
    const documents = parts.map(({ sizeBytes, password }) => {
      const partBytes = bytes.subarray(offset, offset + sizeBytes);
      offset += sizeBytes;
      return withDocument(context.pdfium, partBytes, password, verifyDocument);
    });
    return { documents };
  },

  async renderPage({ inputFile, imageFormat, jpgQuality, trimsMargins, ...options }, context) {
    const document = await context.openDocument(inputFile);
    return renderDisplayedPage(context.pageRenderer, document, options, (bitmap) => {
      const { width, height, pixels } = bitmap;
      const contentBounds = trimsMargins ? findContentBounds(bitmap) : undefined;
      const bounds = contentBounds ?? { x: 0, y: 0, width, height };
      const imageBase64 = encodeDrawing(bounds, { imageFormat, jpgQuality }, (canvas) =>
        canvas.putImageData(new ImageData(pixels, width, height), -bounds.x, -bounds.y),
      );
      return { imageBase64, width, height, contentBounds };
    });
  },

  async closeDocument({ inputFile }, context) {
    context.evictDocument(inputFile.path);
    clearShapedRuns();
    return {};
  },
};
