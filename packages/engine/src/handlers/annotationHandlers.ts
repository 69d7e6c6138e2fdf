import { drawAnnotations } from '@paperdesk/pdf/annotations/drawAnnotations';
import { convertLayoutToSvgPath, layoutText } from '@paperdesk/pdf/text/layoutText';

import type { Handlers } from '../requestContext';
import { loadFont } from './loadFont';
import { writeEditedDocument } from './writeEditedDocument';

export const annotationHandlers: Handlers<'flattenAnnotations' | 'layoutText'> = {
  flattenAnnotations({ annotations, ...paths }, context) {
    return writeEditedDocument(context, paths, (document) =>
      drawAnnotations(document, annotations, {
        loadFont: (assetName) => loadFont(assetName, context),
        reportProgress: context.reportProgress,
      }),
    );
  },

  async layoutText(block, context) {
    const layout = await layoutText((assetName) => loadFont(assetName, context), block);
    const { width, height, unsupportedCharacters } = layout;
    return { svgPath: convertLayoutToSvgPath(layout), width, height, unsupportedCharacters };
  },
};
