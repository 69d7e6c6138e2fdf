import { editDocument } from '@paperdesk/pdf/document/editDocument';
import { loadDocument } from '@paperdesk/pdf/document/loadDocument';
import { copyXfaLabels } from '@paperdesk/pdf/forms/copyXfaLabels';
import { fillForm } from '@paperdesk/pdf/forms/fillForm';
import { layoutField, listUnsupportedCharacters } from '@paperdesk/pdf/forms/layoutField';
import { hasForm } from '@paperdesk/pdf/forms/orphanFields';
import { readForm } from '@paperdesk/pdf/forms/readForm';
import { convertLayoutToSvgPath } from '@paperdesk/pdf/text/layoutText';

import { parseXfaLabels } from '../forms/xfaLabels';
import type { Handlers } from '../requestContext';
import { loadFont } from './loadFont';

export const formHandlers: Handlers<'readForm' | 'fillForm' | 'layoutField'> = {
  async readForm({ inputFile }, context) {
    // Every viewed document is asked for its form, and loading an encrypted one decrypts all of it.
    if (!hasForm(await context.openDocument(inputFile))) {
      return { xfaKind: 'none', fields: [], widgets: [] };
    }
    const { document } = await loadDocument(await context.openDocument(inputFile));
    copyXfaLabels(document, parseXfaLabels);
    return readForm(document);
  },

  async fillForm({ inputFile, outputPath, ...edit }, context) {
    const source = await context.openDocument(inputFile);
    const chunks = await editDocument(source, (document) => {
      copyXfaLabels(document, parseXfaLabels);
      return fillForm(document, edit, {
        loadFont: (assetName) => loadFont(assetName, context),
        reportProgress: context.reportProgress,
      });
    });
    return { sizeBytes: await context.writeFile(outputPath, chunks) };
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
