import { loadDocument } from '@paperdesk/pdf/document/loadDocument';
import { copyXfaLabels } from '@paperdesk/pdf/forms/copyXfaLabels';
import { fillForm } from '@paperdesk/pdf/forms/fillForm';
import { layoutField, listUnsupportedCharacters } from '@paperdesk/pdf/forms/layoutField';
import { hasForm } from '@paperdesk/pdf/forms/orphanFields';
import { readForm } from '@paperdesk/pdf/forms/readForm';
import { convertLayoutToSvgPath } from '@paperdesk/pdf/text/layoutText';

import { getXfaLabels } from '../forms/xfaLabels';
import type { Handlers } from '../requestContext';
import { loadFont } from './loadFont';
import { writeEditedDocument } from './writeEditedDocument';

export const formHandlers: Handlers<'readForm' | 'fillForm' | 'layoutField'> = {
  async readForm({ inputFile }, context) {
    const source = await context.openDocument(inputFile);
    // Every viewed document is asked for its form, and loading an encrypted one decrypts all of it.
    if (!hasForm(source)) {
      return { xfaKind: 'none', fields: [], widgets: [] };
    }
    const { document } = await loadDocument(source);
    copyXfaLabels(document, (readTemplate) => getXfaLabels(source, readTemplate));
    return readForm(document);
  },

  fillForm({ inputFile, outputPath, ...edit }, context) {
    return writeEditedDocument(context, { inputFile, outputPath }, async (document) => {
      const source = await context.openDocument(inputFile);
      copyXfaLabels(document, (readTemplate) => getXfaLabels(source, readTemplate));
      return fillForm(document, edit, {
        loadFont: (assetName) => loadFont(assetName, context),
        reportProgress: context.reportProgress,
      });
    });
  },

  async layoutField({ field, widget, value }, context) {
    const layout = await layoutField((name) => loadFont(name, context), field, widget, value);
    return {
      svgPath: layout.markPath ?? layout.layouts.map(convertLayoutToSvgPath).join(''),
      highlights: layout.highlights ?? [],
      isClipped: layout.isClipped,
      unsupportedCharacters: listUnsupportedCharacters(layout),
    };
  },
};
