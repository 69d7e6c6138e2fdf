import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { deflateSync } from 'node:zlib';

import { openDocument } from '../../src/pdfium/openDocument';
import { createPageRenderer } from '../../src/pdfium/pageRenderer';
import { redactDocument } from '../../src/redaction/redactDocument';
import { fontAssets } from '../../src/text/fontAssets';
import { parseFont } from '../../src/text/fonts';
import { pdfium, writePdf } from '../support/pdfFiles';
import { buildPdf, formatPage, formatPageTree, formatStream, formatText } from '../support/rawPdf';

export const SECRET = 'Okafor';
/** Covers SECRET on the first page of `buildLease`. */
export const REGION = { pageIndex: 0, rect: { x: 59, y: 246, width: 39, height: 15 } };

function readAsset(assetName) {
  return readFileSync(createRequire(import.meta.url).resolve(fontAssets[assetName]));
}

/** Stores the green channel as unfiltered PNG rows, since Node has no canvas. */
async function encodeBitmap({ width, height, pixels }) {
  const rows = new Uint8Array(height * (width + 1));
  for (let index = 0; index < width * height; index++) {
    rows[index + Math.floor(index / width) + 1] = pixels[4 * index + 1];
  }
  const chunks = [deflateSync(rows, { level: 1 })];
  return { width, height, compression: 'png', chunks, bitsPerComponent: 8, componentCount: 1 };
}

export const services = {
  pageRenderer: createPageRenderer(pdfium, async (assetName) => readAsset(assetName)),
  font: parseFont(readAsset('NotoSans.ttf')),
  encodeBitmap,
  freeBytes: (bytes) => bytes.fill(0),
  reportProgress: async () => {},
};

/** Returns two pages, objects 3 and 7. The parameters add entries and objects. */
export function buildLease({ catalog = '', firstPage = '', secondPage = '', objects = {} } = {}) {
  return buildPdf({
    1: `<</Type/Catalog/Pages 2 0 R${catalog}>>`,
    2: formatPageTree('3 0 R 7 0 R', 2),
    3: formatPage(`/Contents 4 0 R${firstPage}`),
    4: formatStream(
      `${formatText(`Tenant ${SECRET} pays rent`)} ${formatText('every month', 236)}`,
    ),
    7: formatPage(`/Contents 8 0 R${secondPage}`),
    8: formatStream(formatText('House rules')),
    ...objects,
  });
}

export async function redactPdf(
  inputPath,
  regions = [REGION],
  { password = '', recognizedText = '' } = {},
) {
  const source = openDocument(pdfium, readFileSync(inputPath), password);
  try {
    const { bytes, ...result } = await redactDocument(source, regions, {
      ...services,
      withRecognizer: (callback) => callback(async () => recognizedText),
    });
    return { outputPath: await writePdf(bytes), ...result };
  } finally {
    source.close();
  }
}
