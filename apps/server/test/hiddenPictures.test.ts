import { extractText } from '@paperdesk/test-support/poppler';
import { listEmbeddedImages } from '@paperdesk/test-support/testImages';
import { expect, test } from 'vitest';

import { png } from './support/borderedImages';
import { postDocument, savePdf, setUpServer } from './support/client';
import { createPictureDocx, formatPictureParagraph } from './support/pictureFiles';

const HIDDEN = '<w:rPr><w:vanish/></w:rPr>';
const PICTURE = formatPictureParagraph();
const VML_PICTURE =
  '<w:p><w:r><w:pict><v:shape type="#_x0000_t75" style="width:2in;height:2in"><v:imagedata r:id="rId1"/></v:shape></w:pict></w:r></w:p>';

const server = setUpServer();

function addRunProperties(paragraphXml: string, properties = HIDDEN) {
  return paragraphXml.replace('<w:r>', `<w:r>${properties}`);
}

async function convertDocx(bodyXml: string, headerXml?: string) {
  return savePdf(await postDocument(server, createPictureDocx(png, bodyXml, headerXml)));
}

test.each([
  ['picture', PICTURE],
  ['round picture', formatPictureParagraph({ geometry: 'ellipse' })],
  [
    'group with a fallback',
    formatPictureParagraph({ isGrouped: true }).replace(
      /<w:drawing>.*<\/w:drawing>/,
      '<mc:AlternateContent xmlns:mc="http://schemas.openxmlformats.org/markup-compatibility/2006"><mc:Choice Requires="wpg">$&</mc:Choice><mc:Fallback/></mc:AlternateContent>',
    ),
  ],
  ['VML picture', VML_PICTURE],
  ['embedded object', VML_PICTURE.replaceAll('w:pict', 'w:object')],
])('a hidden %s is omitted from its paragraph', async (_, paragraphXml) => {
  const bodyXml = paragraphXml.replace('</w:p>', '<w:r><w:t>Visible</w:t></w:r></w:p>');

  const pdfPath = await convertDocx(addRunProperties(bodyXml));

  expect(listEmbeddedImages(pdfPath)).toEqual([]);
  expect(extractText(pdfPath).trim()).toBe('Visible');
});

test('a hidden picture is omitted from a header', async () => {
  expect(listEmbeddedImages(await convertDocx('<w:p/>', addRunProperties(PICTURE)))).toEqual([]);
});

test.each([
  ['w:vanish is off', addRunProperties(PICTURE, '<w:rPr><w:vanish w:val="0"/></w:rPr>')],
  [
    'a tracked change removed w:vanish',
    addRunProperties(PICTURE, `<w:rPr><w:rPrChange w:id="1">${HIDDEN}</w:rPrChange></w:rPr>`),
  ],
  ['only its paragraph mark is hidden', PICTURE.replace('<w:p>', `$&<w:pPr>${HIDDEN}</w:pPr>`)],
  ['it follows a hidden picture', (addRunProperties(PICTURE) + PICTURE).replace('</w:p><w:p>', '')],
  [
    'it is round and follows a hidden picture',
    (addRunProperties(PICTURE) + formatPictureParagraph({ geometry: 'ellipse' })).replace(
      '</w:p><w:p>',
      '',
    ),
  ],
  ['only its anchor is hidden', addRunProperties(formatPictureParagraph({ isFloating: true }))],
  [
    'only its VML anchor is hidden',
    addRunProperties(VML_PICTURE.replace('style="', '$&position:absolute;')),
  ],
])('a picture is printed if %s', async (_, bodyXml) => {
  const images = listEmbeddedImages(await convertDocx(bodyXml));

  // The soft mask of a round picture is gray.
  expect(images.filter(({ colorSpace }) => colorSpace === 'rgb')).toHaveLength(1);
});
