import { drawAnnotations } from '@paperdesk/pdf/annotations/drawAnnotations';
import { editDocument } from '@paperdesk/pdf/document/editDocument';
import { convertLayoutToSvgPath, layoutText } from '@paperdesk/pdf/text/layoutText';

import type { Handlers } from '../requestContext';
import { loadFont } from './loadFont';

export const annotationHandlers: Handlers<'flattenAnnotations' | 'layoutText'> = {
  async flattenAnnotations({ inputFile, annotations, outputPath }, context) {
    const source = await context.openDocument(inputFile);
    const chunks = await editDocument(source, (document) =>
      drawAnnotations(document, annotations, {
        loadFont: (assetName) => loadFont(assetName, context),
        reportProgress: context.reportProgress,
      }),
    );
    return { sizeBytes: await context.writeFile(outputPath, chunks) };
  },

  async layoutText(block, context) {
    const layout = await layoutText((assetName) => loadFont(assetName, context), block);
    const { width, height, unsupportedCharacters } = layout;
    return { svgPath: convertLayoutToSvgPath(layout), width, height, unsupportedCharacters };
  },
};
