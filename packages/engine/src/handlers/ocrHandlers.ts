import { editDocument } from '@paperdesk/pdf/document/editDocument';
import { getPage } from '@paperdesk/pdf/document/pages';
import { createTextLayerWriter } from '@paperdesk/pdf/ocr/textLayer';

import { recognizeDocument } from '../ocr/recognizeDocument';
import type { Handlers } from '../requestContext';
import { loadFont } from './loadFont';

export const ocrHandlers: Handlers<'recognizeText'> = {
  async recognizeText({ inputFile, language, outputPath }, context) {
    const source = await context.openDocument(inputFile);
    const input = { document: source, language };
    const font = await loadFont('NotoSans.ttf', context);
    let counts = { recognizedPageCount: 0, skippedPageCount: 0 };
    const chunks = await editDocument(source, async (document) => {
      const writer = createTextLayerWriter(document.context, font);
      counts = await recognizeDocument(context, input, (pageIndex, words) =>
        writer.addLayer(getPage(document, pageIndex), words),
      );
      writer.embedFont();
    });
    return { ...counts, sizeBytes: await context.writeFile(outputPath, chunks) };
  },
};
