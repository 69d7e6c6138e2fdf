import { redactDocument } from '@paperdesk/pdf/redaction/redactDocument';

import { freeBytes } from '../freeBytes';
import { encodePageBitmap } from '../images/encodePageBitmap';
import { recognizePage } from '../ocr/recognizePage';
import { withRecognizer } from '../ocr/recognizer';
import type { Handlers } from '../requestContext';
import { loadFont } from './loadFont';

export const redactionHandlers: Handlers<'redactRegions'> = {
  async redactRegions({ inputFile, regions, relatedTexts, language, outputPath }, context) {
    const { pageRenderer, reportProgress } = context;
    const document = await context.openDocument(inputFile);
    const font = await loadFont('NotoSans.ttf', context);
    const options = { language, onProgress: () => reportProgress(0, document.pageCount) };
    const { bytes, matcher, duplicateCount } = await redactDocument(document, regions, {
      pageRenderer,
      font,
      encodeBitmap: encodePageBitmap,
      freeBytes,
      withRecognizer: (callback) =>
        withRecognizer(context, options, (recognizer) =>
          callback(async (region) => {
            const words = await recognizePage(context, recognizer, { document, ...region });
            return words.map(({ text, isConfident }) => (isConfident ? text : '\n')).join(' ');
          }),
        ),
      reportProgress,
    });
    return {
      sizeBytes: await context.writeFile(outputPath, [bytes]),
      relatedTexts: relatedTexts.map((text) => matcher.replaceMatches(text)),
      removedDuplicateCount: duplicateCount,
    };
  },
};
