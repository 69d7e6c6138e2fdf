import { dumpSearchableObjects } from '@paperdesk/test-support/objectDump';
import { expect, test } from 'vitest';
import { formatStream, writeRawPdf } from '../support/rawPdf';
import { buildLease, redactPdf, REGION } from './redactPdf';

const NAME = 'Löwenthal';
const ASCII_SUFFIX = 'wenthal';
const UTF8_NAME = Buffer.from(NAME).toString('latin1');
const HEX_SUFFIX = Buffer.from(ASCII_SUFFIX).toString('hex');

function addAnnotation(entries) {
  return { secondPage: `/Annots[<</Rect[20 20 120 40]${entries}>>]` };
}

test.each([
  ['a UTF-8 name', addAnnotation('/Subtype/Stamp/Name/L#C3#B6wenthal')],
  ['a Latin-1 name', addAnnotation('/Subtype/Stamp/Name/L#F6wenthal')],
  ['a UTF-8 button state', addAnnotation('/Subtype/Widget/AP<</N<</L#C3#B6wenthal 8 0 R>>>>')],
  ['a UTF-8 URI', addAnnotation(`/Subtype/Link/A<</S/URI/URI(mailto:${UTF8_NAME}@example.com)>>`)],
  ['a percent-encoded UTF-8 URI', addAnnotation('/Subtype/Link/A<</S/URI/URI(L%C3%B6wenthal)>>')],
  ['a percent-encoded Latin-1 URI', addAnnotation('/Subtype/Link/A<</S/URI/URI(L%F6wenthal)>>')],
  [
    'a percent-encoded destination',
    {
      ...addAnnotation('/Subtype/Link/Dest/L#25C3#25B6wenthal'),
      catalog: '/Dests<</L#25C3#25B6wenthal[7 0 R/Fit]>>',
    },
  ],
  ['a UTF-8 destination', { catalog: `/Names<</Dests<</Names[(${UTF8_NAME})[7 0 R/Fit]]>>>>` }],
  [
    'a hexadecimal string with spaces in page content',
    { objects: { 8: formatStream(`/Figure<</Alt<4C F6 ${HEX_SUFFIX}>>>BDC 0 0 9 9 re f EMC`) } },
  ],
])('covered text with an accent is removed from %s', async (_description, parts) => {
  const inputPath = await writeRawPdf(buildLease(parts));
  const blankRegion = { pageIndex: 0, rect: { ...REGION.rect, y: 50 } };

  const { outputPath } = await redactPdf(inputPath, [blankRegion], { recognizedText: NAME });

  expect(dumpSearchableObjects(outputPath).includes(ASCII_SUFFIX)).toBe(false);
});
