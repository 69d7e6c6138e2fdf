import { expect, test } from 'vitest';

import { TermMatcher } from '../../src/redaction/termMatcher';
import { verifyRedaction } from '../../src/redaction/verifyRedaction';
import { formatForm } from '../pages/assemblePdf';
import { readSource } from '../support/pdfFiles';
import { formatStream, formatText, writeRawPdf } from '../support/rawPdf';
import { buildLease, REGION, SECRET, services } from './redactPdf';

const BLACK_BOX = '59 246 39 15 re f';
const FORM_RESOURCES = '/Resources<</XObject<</A 9 0 R>>>>';
const SECRET_FORM = formatForm(formatText(SECRET));

test.each([
  ['text in a region', {}, `${formatText(`Tenant ${SECRET}`)} ${BLACK_BOX}`],
  ['bright pixels', {}, ''],
  ['an annotation', { firstPage: '/Annots[<</Subtype/Link/Rect[60 250 70 260]>>]' }, BLACK_BOX],
  [
    'a mark',
    { firstPage: '/Annots[<</Rect[0 0 9 9]/XXMarks[4 0 R]>>]' },
    `5 5 m 70 250 l S ${BLACK_BOX}`,
  ],
  ['a string', { catalog: `/Note(${SECRET})` }, BLACK_BOX],
  [
    'a resource that no page draws',
    { secondPage: FORM_RESOURCES, objects: { 9: SECRET_FORM } },
    BLACK_BOX,
  ],
  [
    'a resource that no page draws',
    {
      firstPage: FORM_RESOURCES,
      objects: { 9: formatForm('', '/Resources<</XObject<</B 10 0 R>>>>'), 10: SECRET_FORM },
    },
    `/A Do ${BLACK_BOX}`,
  ],
  ['/Thumb', { firstPage: '/Thumb 8 0 R' }, BLACK_BOX],
])('verifyRedaction rejects a file with %s', async (description, entries, content) => {
  const lease = buildLease({
    ...entries,
    objects: { ...entries.objects, 4: formatStream(content) },
  });
  const markedPages = [{ pageIndex: 0, rects: [REGION.rect] }];

  const result = verifyRedaction(
    readSource(await writeRawPdf(lease)),
    { pageCount: 2, markedPages, matcher: new TermMatcher(['OKAFOR']) },
    services.pageRenderer,
    services.reportProgress,
  );

  await expect(result).rejects.toMatchObject({
    code: 'redaction_failed',
    message: expect.stringContaining(description),
  });
});
