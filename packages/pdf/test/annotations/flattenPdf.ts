import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';

import { annotationContentSchema } from '@paperdesk/contracts';

import { drawAnnotations } from '../../src/annotations/drawAnnotations';
import { editDocument } from '../../src/document/editDocument';
import { fontAssets } from '../../src/text/fontAssets';
import { parseFont } from '../../src/text/fonts';
import { readSource, writePdf } from '../support/pdfFiles';
import { buildPdf, formatPage, writeRawPdf } from '../support/rawPdf';

const fonts = new Map();

export async function loadFont(assetName) {
  if (!fonts.has(assetName)) {
    const fontPath = createRequire(import.meta.url).resolve(fontAssets[assetName]);
    fonts.set(assetName, parseFont(readFileSync(fontPath)));
  }
  return fonts.get(assetName);
}

/** Returns the path of a copy with `annotations`, which are black and on the first page by default. */
export async function flattenPdf(inputPath, annotations, password?) {
  const parsedAnnotations = annotations.map((annotation) =>
    annotationContentSchema.parse({ pageIndex: 0, color: '#000000', ...annotation }),
  );
  const options = { loadFont, reportProgress: async () => {} };
  const chunks = await editDocument(readSource(inputPath, password), (document) =>
    drawAnnotations(document, parsedAnnotations, options),
  );
  return writePdf(chunks);
}

export function createBlankPdf(rotationDegrees = 0) {
  return writeRawPdf(
    buildPdf({ 3: formatPage(`/MediaBox[0 0 600 600]/Rotate ${rotationDegrees}`) }),
  );
}

/** Returns the path of a page that has only `text`. */
export async function flattenText(text, rotationDegrees = 0) {
  const rect = { x: 20, y: 20, width: 560, height: 560 };
  return flattenPdf(await createBlankPdf(rotationDegrees), [{ type: 'text', rect, text }]);
}
