import { getRenderSize, IMAGE_MIME_TYPES, MAX_CANVAS_PIXELS } from '@paperdesk/contracts';
import { clampValue, type Size } from '@paperdesk/geometry';
import { getPageGeometry } from '@paperdesk/pdf/pdfium/pageGeometry';

import { type ImageEncoder, withImageEncoder } from '../export/imageEncoder';
import { renderDisplayedPage } from '../images/renderDisplayedPage';
import type { Handlers } from '../requestContext';

const MAX_ENCODER_COUNT = 3;

/** The images in progress have no more pixels together than a single canvas may have. */
function getEncoderCount(imageSizes: readonly Size[]): number {
  const maxPixelCount = Math.max(...imageSizes.map(({ width, height }) => width * height));
  return clampValue(Math.floor(MAX_CANVAS_PIXELS / maxPixelCount), 1, MAX_ENCODER_COUNT);
}

export const exportHandlers: Handlers<'exportPages'> = {
  async exportPages({ inputFile, pages, scale, imageFormat, jpgQuality }, context) {
    const document = await context.openDocument(inputFile);
    const encoderCount = getEncoderCount(
      pages.map(({ pageIndex }) => getRenderSize(getPageGeometry(document, pageIndex), scale)),
    );
    const options = { type: IMAGE_MIME_TYPES[imageFormat], quality: jpgQuality / 100 };
    const pageQueue = [...pages];
    let completedCount = 0;

    async function consumePageQueue(encodeImage: ImageEncoder): Promise<void> {
      try {
        for (let page = pageQueue.shift(); page; page = pageQueue.shift()) {
          const bitmap = await renderDisplayedPage(
            context.pageRenderer,
            document,
            { pageIndex: page.pageIndex, scale },
            ({ pixels, ...size }) => ({ ...size, pixels: pixels.slice() }),
          );
          await context.writeFile(page.outputPath, [await encodeImage({ bitmap, options })]);
          await context.reportProgress(++completedCount, pages.length);
        }
      } finally {
        // After a failure, this stops the other consumers.
        pageQueue.length = 0;
      }
    }

    await context.reportProgress(0, pages.length);
    // One consumer renders on this thread while the others wait for their encoder or their write.
    const consumers = Array.from({ length: encoderCount }, () =>
      withImageEncoder(consumePageQueue),
    );
    // `document` may be closed when the request ends, so every consumer must have stopped by then.
    await Promise.all(consumers).finally(() => Promise.allSettled(consumers));
    return {};
  },
};
