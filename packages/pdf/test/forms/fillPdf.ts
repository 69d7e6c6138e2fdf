import { editDocument } from '../../src/document/editDocument';
import { loadDocument } from '../../src/document/loadDocument';
import { fillForm } from '../../src/forms/fillForm';
import { readForm } from '../../src/forms/readForm';
import { loadFont } from '../annotations/flattenPdf';
import { readSource, writePdf } from '../support/pdfFiles';
import { buildPdf, formatPage, writeRawPdf } from '../support/rawPdf';

export async function fillPdf(inputPath, fieldValues, edit = {}, password?) {
  const formEdit = { fieldValues, textStamps: [], signatures: [], makesReadOnly: false, ...edit };
  const chunks = await editDocument(readSource(inputPath, password), (document) =>
    fillForm(document, formEdit, { loadFont, reportProgress: async () => {} }),
  );
  return writePdf(chunks);
}

export async function readPdfForm(pdfPath, password?) {
  return readForm((await loadDocument(readSource(pdfPath, password))).document);
}

/** Writes a blank page of 300 by 300 points with one field for each of `widgets`. */
export function createForm(widgets, { form = '', catalog = '', page = '', objects = {} } = {}) {
  const refs = widgets.map((_, index) => `${10 + index} 0 R`).join(' ');
  const widgetObjects = widgets.map((entries, index) => [
    10 + index,
    `<</Subtype/Widget${entries}>>`,
  ]);
  return writeRawPdf(
    buildPdf({
      1: `<</Type/Catalog/Pages 2 0 R${catalog}/AcroForm<</Fields[${refs}]/DR 5 0 R/DA(/F1 10 Tf)${form}>>>>`,
      3: formatPage(`/Annots[${refs}]${page}`),
      ...Object.fromEntries(widgetObjects),
      ...objects,
    }),
  );
}
