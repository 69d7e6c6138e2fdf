import { buildPdf, formatPage, formatStream, writeRawPdf } from '../support/rawPdf';
import { flattenPdf } from './flattenPdf';

export const TEXT_FIELD = '/Subtype/Widget/T(a)/FT/Tx';
export const APPEARANCE = '/AP<</N 8 0 R>>';
export const LIGHT_FILL = '0.8 0.8 1 rg 0 0 40 100 re f';
export const DARK_FILL = '0 0 .4 rg 0 0 40 100 re f';
export const WHITE_TEXT = ' 1 g BT /F1 9 Tf 2 70 Td (Paid) Tj ET';
export const RED = [255, 0, 0];

/** The annotation covers the page's text. */
export function createPdf(entries, content = LIGHT_FILL, objects = {}) {
  const streamEntries = '/Subtype/Form/BBox[0 0 40 100]/Matrix[0 1 -1 0 0 0]/Resources 5 0 R';
  const fields = entries.includes('/Widget') ? '7 0 R' : '';
  const flags = entries.includes('/F ') ? '' : '/F 4';
  return writeRawPdf(
    buildPdf({
      1: `<</Type/Catalog/Pages 2 0 R/AcroForm<</Fields[${fields}]/DR 5 0 R/DA(/F1 9 Tf)>>>>`,
      3: formatPage('/Contents 4 0 R/Annots[7 0 R]'),
      7: `<<${flags}/Rect[10 240 110 280]${entries}>>`,
      8: formatStream(content, `/Length ${content.length}${streamEntries}`),
      ...objects,
    }),
  );
}

export function drawRedDot(inputPath, x = 90) {
  const rect = { x: x - 4, y: 256, width: 8, height: 8 };
  return flattenPdf(inputPath, [
    { type: 'ink', rect, points: [[x, 260]], strokeWidth: 7, color: '#ff0000' },
  ]);
}
