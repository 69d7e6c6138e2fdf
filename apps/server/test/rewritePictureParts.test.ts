import { expect, test } from 'vitest';

import { rewritePictureParts } from '../src/input/pictures/rewritePictureParts';
import { WORD_NAMESPACES } from './support/officeFiles';
import { formatPictureParagraph } from './support/pictureFiles';

const PART_NAME = 'word/document.xml';
const ROUND_PICTURE = formatPictureParagraph({ geometry: 'ellipse' });
const PADDING = ' '.repeat(10_000_000);

function rewriteBody(bodyXml: string) {
  const xml = `<w:document ${WORD_NAMESPACES}><w:body>${bodyXml}</w:body></w:document>`;
  return String(rewritePictureParts(new Map([[PART_NAME, Buffer.from(xml)]])).get(PART_NAME));
}

test('copies the XML outside drawings without serializing it', () => {
  const paragraph = `<w:p w:rsidR='01'><w:r><w:t><![CDATA[${ROUND_PICTURE}]]></w:t></w:r></w:p>`;

  expect(rewriteBody(paragraph + ROUND_PICTURE + paragraph).split(paragraph)).toHaveLength(3);
});

test('rewrites a picture in a part of more than 10 MB', () => {
  expect(rewriteBody(PADDING + ROUND_PICTURE).slice(PADDING.length)).toContain(':wsp ');
});

test('refuses a drawing of more than 10 MB', () => {
  const bodyXml = ROUND_PICTURE.replace('<a:graphic>', `<a:graphic>${PADDING}`);

  expect(() => rewriteBody(bodyXml)).toThrow(expect.objectContaining({ code: 'too_large' }));
});
