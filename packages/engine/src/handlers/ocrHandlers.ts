import { editDocument } from '@paperdesk/pdf/document/editDocument';
import { getPage } from '@paperdesk/pdf/document/pages';
import { inspectPageText } from '@paperdesk/pdf/ocr/inspectPageText';
import { createTextLayerWriter } from '@paperdesk/pdf/ocr/textLayer';

import { recognizeDocument } from '../ocr/recognizeDocument';
import type { Handlers } from '../requestContext';
import { loadFont } from './loadFont';

export const ocrHandlers: Handlers<'findScannedPage' | 'recognizeText'> = {
  async findScannedPage({ inputFile }, context) {
    const document = await context.openDocument(inputFile);
    for (let pageIndex = 0; pageIndex < document.pageCount; pageIndex++) {
      if (inspectPageText(document, pageIndex).needsRecognition) return { pageIndex };
      await context.reportProgress(pageIndex + 1, document.pageCount);
    }
    return { pageIndex: null };
  },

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
