import { expect, test } from 'vitest';

import { readOutline } from '../../src/reading/readOutline';
import { readPage } from '../../src/reading/readPage';
import { formatPage, formatPageTree, formatStream, formatText } from '../support/rawPdf';
import { withRawPdf } from './readPdf';

const LINK_RECT = { x: 20, y: 30, width: 100, height: 40 };

/** Object 7 is the second page, which shows x from 10 to 210 and y from 20 to 280. */
function readLinks(linkEntries, rotationDegrees = 0) {
  const objects = {
    1: '<</Type/Catalog/Pages 2 0 R/Names<</Dests<</Names[(terms)[7 0 R/FitH 200]]>>>>>>',
    2: formatPageTree('3 0 R 7 0 R', 2),
    3: formatPage(`/Annots[<</Subtype/Link/Rect[120 70 20 30]${linkEntries}>>]`),
    7: formatPage(`/CropBox[10 20 210 280]/Rotate ${rotationDegrees}`),
  };
  return withRawPdf(objects, (document) => readPage(document, 0).links);
}

test.each([
  ['/Dest[7 0 R/XYZ 50 200 0]', 0, 80],
  ['/Dest[7 0 R/XYZ 50 200 0]', 90, 40],
  ['/Dest[7 0 R/XYZ 50 200 0]', 180, 180],
  ['/Dest[7 0 R/XYZ 50 200 0]', 270, 160],
  ['/Dest[7 0 R/XYZ null null null]', 270, 0],
  ['/Dest[7 0 R/XYZ 0 900 0]', 0, 0],
  ['/Dest[7 0 R/Fit]', 180, 0],
  ['/Dest[7 0 R/FitH null]', 0, 0],
  ['/Dest[7 0 R/FitV 60]', 90, 50],
  ['/Dest[7 0 R/FitR 30 100 90 250]', 0, 30],
  ['/Dest(terms)', 0, 80],
  ['/A<</S/GoTo/D(terms)>>', 0, 80],
])('%s on a page with /Rotate %i is %i points from its top', (entries, rotation, offsetY) => {
  expect(readLinks(entries, rotation)).toEqual([
    { rects: [LINK_RECT], target: { type: 'page', pageIndex: 1, offsetY } },
  ]);
});

test.each([
  '/Dest(missing)',
  '/Dest[9/Fit]',
  '/A<</S/GoToR/F(other.pdf)/D[0/Fit]>>',
  '/A<</S/Launch/F(other.pdf)>>',
  '/A<</S/JavaScript/JS(1)>>',
  '',
])('a link with %j is omitted', (entries) => {
  expect(readLinks(entries)).toEqual([]);
});

test('a wrapped link has the rectangle of each line', () => {
  const quadPoints = '/QuadPoints[90 70 120 70 90 50 120 50 20 50 40 50 20 30 40 30]';

  expect(readLinks(`/A<</S/URI/URI(tel:555)>>${quadPoints}`)).toEqual([
    {
      rects: [
        { x: 90, y: 50, width: 30, height: 20 },
        { x: 20, y: 30, width: 20, height: 20 },
      ],
      target: { type: 'uri', uri: 'tel:555' },
    },
  ]);
});

test('addresses in the text are links', () => {
  const objects = { 4: formatStream(formatText('See https://example.com/a or jo@example.com')) };

  const { links } = withRawPdf(objects, (document) => readPage(document, 0));

  expect(links.map(({ target }) => target.uri)).toEqual([
    'https://example.com/a',
    'mailto:jo@example.com',
  ]);
});

test('the outline is listed depth first, and a cycle once', () => {
  const objects = {
    1: '<</Type/Catalog/Pages 2 0 R/Outlines<</First 7 0 R>>>>',
    7: '<</Title(Part\\r1)/First 8 0 R/Next 9 0 R>>',
    8: '<</Title<FEFF79DF91D1>/Dest[3 0 R/FitH 200]>>',
    9: '<</Title(Site)/A<</S/URI/URI(https://example.com)>>/Next 7 0 R>>',
  };

  expect(withRawPdf(objects, readOutline)).toEqual([
    { title: 'Part 1', depth: 0, target: null },
    { title: '租金', depth: 1, target: { type: 'page', pageIndex: 0, offsetY: 100 } },
    { title: 'Site', depth: 0, target: { type: 'uri', uri: 'https://example.com' } },
  ]);
});
