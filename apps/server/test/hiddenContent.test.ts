import { runCommand } from '@paperdesk/test-support/command';
import { extractText } from '@paperdesk/test-support/poppler';
import { listEmbeddedImages } from '@paperdesk/test-support/testImages';
import { expect, test } from 'vitest';

import { png } from './support/borderedImages';
import { convertToText, postDocument, savePdf, setUpServer } from './support/client';
import {
  createDocx,
  createXlsx,
  formatParagraph,
  formatRelationships,
  SHEET_NAMESPACES,
  WORD_NAMESPACES,
} from './support/officeFiles';
import {
  addParts,
  createPictureXlsx,
  editPart,
  formatPictureParagraph,
} from './support/pictureFiles';

const HIDDEN = '<w:rPr><w:vanish/></w:rPr>';
const HIDDEN_BY_STYLE = '<w:rPr><w:rStyle w:val="Derived"/></w:rPr>';
const HIDDEN_RUN = `<w:r>${HIDDEN}<w:t>SECRET</w:t></w:r>`;
const PICTURE = formatPictureParagraph();
const FLOATING_PICTURE = formatPictureParagraph({ isFloating: true });
const VML_RUN =
  '<w:r><w:pict><v:shape type="#_x0000_t75" style="position:absolute;width:2in;height:2in"><v:imagedata r:id="rId1"/></v:shape></w:pict></w:r>';
const STYLES = `<w:style w:type="character" w:styleId="Base"><w:name w:val="Base"/>${HIDDEN}</w:style><w:style w:type="character" w:styleId="Derived"><w:name w:val="Derived"/><w:basedOn w:val="Base"/></w:style><w:style w:type="paragraph" w:styleId="Aside"><w:name w:val="Aside"/>${HIDDEN}</w:style>`;
const FOOTNOTES = `<w:footnote w:type="separator" w:id="-1"><w:p/></w:footnote><w:footnote w:type="continuationSeparator" w:id="0"><w:p/></w:footnote><w:footnote w:id="1">${formatParagraph('SECRET')}</w:footnote><w:footnote w:id="2">${formatParagraph('Source')}</w:footnote>`;
const NO_HIDDEN_CONTENT = { hasVisibleText: true, hasSecret: false, imageCount: 0 };

const server = setUpServer();

function createDocument(bodyXml: string) {
  const docx = createDocx(formatParagraph('Total') + bodyXml + formatParagraph('End'), [
    ['image', 'image.png'],
    ['styles', 'styles.xml'],
    ['footnotes', 'footnotes.xml'],
  ]);
  const parts = {
    'word/image.png': png.content,
    'word/styles.xml': `<w:styles ${WORD_NAMESPACES}>${STYLES}</w:styles>`,
    'word/footnotes.xml': `<w:footnotes ${WORD_NAMESPACES}>${FOOTNOTES}</w:footnotes>`,
  };
  return new File([addParts(docx, parts)], 'letter.docx');
}

function formatRun(text: string, properties = '') {
  return `<w:r>${properties}<w:t>${text}</w:t></w:r>`;
}

function createWorkbook(sheet: Parameters<typeof createXlsx>[0][0], parts = {}) {
  return new File([addParts(createXlsx([sheet]), parts)], 'book.xlsx');
}

/** A1 has a note that is displayed on the sheet, and A2 one that is closed. */
function createNoteWorkbook(cellComments: string, displayedNote: string) {
  const comments = [displayedNote, 'SECRET'].map(
    (text, index) => `<comment ref="A${index + 1}"><text><t>${text}</t></text></comment>`,
  );
  const shapes = ['visible', 'hidden'].map(
    (visibility, index) =>
      `<v:shape style="visibility:${visibility}"><x:ClientData ObjectType="Note"><x:Anchor>2, 0, 0, 0, 4, 0, 3, 0</x:Anchor><x:Row>${index}</x:Row><x:Column>0</x:Column></x:ClientData></v:shape>`,
  );
  const urn = 'urn:schemas-microsoft-com';
  const xmlAfterRows = `<pageSetup cellComments="${cellComments}"/><legacyDrawing r:id="rId2"/>`;
  return createWorkbook(
    { rows: [['Total']], xmlAfterRows },
    {
      'xl/_rels/sheet0.xml.rels': formatRelationships([
        ['comments', 'comments.xml'],
        ['vmlDrawing', 'notes.vml'],
      ]),
      'xl/comments.xml': `<comments ${SHEET_NAMESPACES}><commentList>${comments.join('')}</commentList></comments>`,
      'xl/notes.vml': `<xml xmlns:v="${urn}:vml" xmlns:x="${urn}:office:excel">${shapes.join('')}</xml>`,
    },
  );
}

function formatColumnWidth(width: number) {
  return `<cols><col min="2" max="2" width="${width}" customWidth="1"/></cols>`;
}

/** The secret can be in a page's text or in any string of the file. */
async function inspectConversion(file: File) {
  const pdfPath = await savePdf(await postDocument(server, file));
  const text = extractText(pdfPath);
  const strings = runCommand('qpdf', ['--json', pdfPath]).stdout.toString();
  return {
    hasVisibleText: text.includes('Total'),
    hasSecret: (text + strings).includes('SECRET'),
    imageCount: listEmbeddedImages(pdfPath).length,
  };
}

test.each([
  ['a hidden floating picture', FLOATING_PICTURE.replace('<docPr ', '$&hidden="1" ')],
  [
    'a hidden picture in a group',
    formatPictureParagraph({ isGrouped: true }).replace('<cNvPr ', '$&hidden="1" '),
  ],
  ['a hidden VML picture', `<w:p>${VML_RUN.replace('style="', '$&visibility:hidden;')}</w:p>`],
  ['a deleted VML picture', `<w:p><w:del w:id="1" w:author="SECRET">${VML_RUN}</w:del></w:p>`],
  ['a picture whose style inherits w:vanish', PICTURE.replace('<w:r>', `$&${HIDDEN_BY_STYLE}`)],
  [
    'hidden text in a heading',
    `<w:p><w:pPr><w:outlineLvl w:val="0"/></w:pPr><w:r><w:t>Terms</w:t></w:r>${HIDDEN_RUN}</w:p>`,
  ],
  [
    'hidden text in a content control',
    `<w:p><w:sdt><w:sdtPr><w:text/></w:sdtPr><w:sdtContent>${HIDDEN_RUN}</w:sdtContent></w:sdt></w:p>`,
  ],
  ['a hidden footnote', `<w:p><w:r>${HIDDEN}<w:footnoteReference w:id="1"/></w:r></w:p>`],
])('%s is omitted from a document', async (_, bodyXml) => {
  expect(await inspectConversion(createDocument(bodyXml))).toEqual(NO_HIDDEN_CONTENT);
});

test.each([
  ['its hidden attribute is false', FLOATING_PICTURE.replace('<docPr ', '$&hidden="0" ')],
  [
    'direct formatting overrides its hidden style',
    PICTURE.replace('<w:r>', '$&<w:rPr><w:rStyle w:val="Base"/><w:vanish w:val="0"/></w:rPr>'),
  ],
])('a picture is printed if %s', async (_, bodyXml) => {
  expect(await inspectConversion(createDocument(bodyXml))).toMatchObject({ imageCount: 1 });
});

test.each([
  ['direct formatting', HIDDEN],
  ['a style', HIDDEN_BY_STYLE],
])('a footnote that %s hides does not replace the next one', async (_, properties) => {
  const references = `<w:r>${properties}<w:footnoteReference w:id="1"/></w:r><w:r><w:footnoteReference w:id="2"/></w:r>`;

  const text = await convertToText(server, createDocument(`<w:p>${references}</w:p>`));

  expect(text.match(/SECRET|Source/g)).toEqual(['Source']);
});

test.each([
  [
    'a field that refers to a hidden bookmark',
    `<w:bookmarkStart w:id="1" w:name="Price"/>${formatRun('1234', HIDDEN)}<w:bookmarkEnd w:id="1"/><w:fldSimple w:instr=" REF Price \\* CHARFORMAT">${formatRun('1234')}</w:fldSimple>`,
  ],
  [
    'a content control around hidden text',
    `<w:sdt><w:sdtPr><w:text/></w:sdtPr><w:sdtContent>${formatRun('12')}${HIDDEN_RUN}${formatRun('34')}</w:sdtContent></w:sdt>`,
  ],
  [
    'a run that names a hidden paragraph style',
    formatRun('1234', '<w:rPr><w:rStyle w:val="Aside"/></w:rPr>'),
  ],
])('the visible text of %s is unchanged', async (_, runXml) => {
  expect(await convertToText(server, createDocument(`<w:p>${runXml}</w:p>`))).toContain('1234');
});

test.each([
  ['a note that the page setup does not ask for', createNoteWorkbook('none', 'SECRET')],
  ['a closed note', createNoteWorkbook('asDisplayed', 'Estimate')],
  [
    'a column of width 0',
    createWorkbook({ rows: [['Total', 'SECRET']], xmlBeforeRows: formatColumnWidth(0) }),
  ],
  [
    'a row of height 0',
    editPart(createWorkbook({ rows: [['SECRET'], ['Total']] }), 'xl/sheet0.xml', (xml) =>
      xml.replace('<row>', '<row ht="0" customHeight="1" hidden="false">'),
    ),
  ],
  [
    'a picture that is not printed',
    editPart(createPictureXlsx(png, {}), 'xl/drawing.xml', (xml) =>
      xml.replace('<clientData', '$& fPrintsWithSheet="0"'),
    ),
  ],
  [
    'a text box that has collapsed with its rows',
    editPart(createPictureXlsx(png, { isShapeFill: true }), 'xl/drawing.xml', (xml) =>
      xml
        .replaceAll('oneCellAnchor', 'twoCellAnchor')
        .replace(
          /<ext .*?>/,
          '<to><col>3</col><colOff>0</colOff><row>3</row><rowOff>0</rowOff></to>',
        )
        .replace(
          /<a:blipFill>.*<\/spPr>/,
          '</spPr><txBody><a:bodyPr/><a:p><a:r><a:t>SECRET</a:t></a:r></a:p></txBody>',
        ),
    ),
  ],
])('%s is omitted from a workbook', async (_, file) => {
  expect(await inspectConversion(await file)).toEqual(NO_HIDDEN_CONTENT);
});

test('a displayed note is printed if the page setup asks for it', async () => {
  const text = await convertToText(server, createNoteWorkbook('asDisplayed', 'Estimate'));

  expect(text).toContain('Estimate');
});

test('a column too narrow for any character is not widened', async () => {
  const rows = [['Total', { value: 777, format: 'amount' as const }]];

  const text = await convertToText(
    server,
    createWorkbook({ rows, xmlBeforeRows: formatColumnWidth(0.1) }),
  );

  expect(text).not.toContain('777');
});

test.each([
  ['document', createDocument('')],
  ['workbook', createWorkbook({ rows: [['Total']] })],
])('the properties of a %s are omitted', async (_, original) => {
  const namespace = 'http://schemas.openxmlformats.org/package/2006';
  const relationship = `<Relationship Id="core" Type="${namespace}/relationships/metadata/core-properties" Target="core.xml"/>`;
  const properties = ['dc:title', 'dc:creator', 'dc:subject', 'keywords'].map(
    (name) => `<${name}>SECRET</${name}>`,
  );
  const linked = await editPart(original, '_rels/.rels', (xml) =>
    xml.replace('</', `${relationship}</`),
  );
  const archive = addParts(Buffer.from(await linked.arrayBuffer()), {
    'core.xml': `<coreProperties xmlns="${namespace}/metadata/core-properties" xmlns:dc="http://purl.org/dc/elements/1.1/">${properties.join('')}</coreProperties>`,
  });

  expect(await inspectConversion(new File([archive], original.name))).toEqual(NO_HIDDEN_CONTENT);
});
