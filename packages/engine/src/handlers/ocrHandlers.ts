import { editDocument } from '@paperdesk/pdf/document/editDocument';
import { getPage } from '@paperdesk/pdf/document/pages';
import { createTextLayerWriter } from '@paperdesk/pdf/ocr/textLayer';

import { recognizeDocument } from '../ocr/recognizeDocument';
import type { Handlers } from '../requestContext';
import { loadFont } from './loadFont';
import { readPdfSource } from './readPdfSource';

export const ocrHandlers: Handlers<'recognizeText'> = {
  async recognizeText({ inputFile, language, outputPath }, context) {
    const input = { document: await context.openDocument(inputFile), language };
    const font = await loadFont('NotoSans.ttf', context);
    let counts = { recognizedPageCount: 0, skippedPageCount: 0 };
    const source = await readPdfSource(inputFile, context);
    const chunks = await editDocument(source, 'additive', async (document) => {
      const writer = createTextLayerWriter(document.context, font);
      counts = await recognizeDocument(context, input, (pageIndex, words) =>
        writer.addLayer(getPage(document, pageIndex), words),
      );
      writer.embedFont();
    });
    return { ...counts, sizeBytes: await context.writeFile(outputPath, chunks) };
  },
};
