import { dumpObjects } from '@paperdesk/test-support/qpdf';
import { describe, expect, test } from 'vitest';

import {
  convertToText,
  postDocument,
  readMetric,
  readOfficeFixture,
  readSharedFixture,
  savePdf,
  setUpServer,
} from './support/client';
import { createDocx, createXlsx, encryptWithDefaultPassword } from './support/officeFiles';
import { createWebArchive } from './support/webArchive';

const server = setUpServer();

const PAYEE = 'Café Müller €';
const ACCOUNT = '00123456789012345678';
const WIDE_ROW = Array.from({ length: 16 }, (_, index) => `Col${index + 1}`);
const SHEET_PROTECTION = '<sheetProtection password="CC1A" sheet="1"/>';
const SPREADSHEET_NAMESPACE = 'urn:schemas-microsoft-com:office:spreadsheet';

function encodeWindows1252(text: string) {
  return Buffer.from(text.replace('€', '\x80'), 'latin1');
}

function formatXmlWorkbook(sheetsXml: string) {
  return `<?xml version="1.0" encoding="windows-1252"?><Workbook xmlns="${SPREADSHEET_NAMESPACE}" xmlns:ss="${SPREADSHEET_NAMESPACE}">${sheetsXml}</Workbook>`;
}

function formatXmlSheet(text: string, visibility = 'SheetVisible') {
  return `<Worksheet ss:Name="${visibility}"><Table><Row><Cell><Data ss:Type="String">${text}</Data></Cell><Cell><Data ss:Type="Number">${ACCOUNT}</Data></Cell></Row></Table><WorksheetOptions xmlns="urn:schemas-microsoft-com:office:excel"><Visible>${visibility}</Visible></WorksheetOptions></Worksheet>`;
}

function createWorkbook(...sheets: Parameters<typeof createXlsx>[0]) {
  return new File([createXlsx(sheets)], 'book.xlsx');
}

async function convertToPages(file: File) {
  return (await convertToText(server, file)).split('\f').slice(0, -1);
}

test.each([
  { file: readSharedFixture('letter.docx'), expected: /Dear Sir/ },
  { file: readOfficeFixture('letter.doc'), expected: /Binary letter/ },
  { file: readSharedFixture('rtf-content.doc'), expected: /Hello bold RTF/ },
  { file: readSharedFixture('default-password.xlsx'), expected: /\w/ },
  { file: readSharedFixture('tracked-changes.docx'), expected: /^Price is INSERTED\s+$/ },
])('converts $file.name', async ({ file, expected }) => {
  expect(await convertToText(server, file)).toMatch(expected);
});

test('a file name field shows the decoded name of the upload', async () => {
  const docx = createDocx(
    '<w:p><w:fldSimple w:instr="FILENAME"><w:r><w:t>x</w:t></w:r></w:fldSimple></w:p>',
  );

  expect(await convertToText(server, new File([docx], 'Caf%C3%A9.docx'))).toContain('Café');
});

describe('exports from other systems', () => {
  const html = `<meta charset="windows-1252"><table><tr><td>${PAYEE}<td>${ACCOUNT}</table>`;
  const wordXml = `<w:wordDocument xmlns:w="http://schemas.microsoft.com/office/word/2003/wordml"><w:body><w:p><w:r><w:t>${PAYEE} ${ACCOUNT}</w:t></w:r></w:p></w:body></w:wordDocument>`;

  test.each([
    ['HTML', '.xls', readSharedFixture('bank-export-html.xls')],
    ['commas', '.xls', readSharedFixture('bank-export-csv.xls')],
    ['Windows-1252 semicolons', '.xls', encodeWindows1252(`${PAYEE};${ACCOUNT};1,50\r\n`)],
    ['UTF-16 tabs', '.xls', Buffer.from(`\uFEFF${PAYEE}\t${ACCOUNT}\r\n`, 'utf16le')],
    ['60 columns', '.xls', `${PAYEE},${'12.50,'.repeat(58)}${ACCOUNT}`],
    ['Excel 2003 XML', '.xls', encodeWindows1252(formatXmlWorkbook(formatXmlSheet(PAYEE)))],
    ['Windows-1252 HTML', '.xls', encodeWindows1252(html)],
    ['Windows-1252 HTML', '.doc', encodeWindows1252(html)],
    ['MHTML', '.xls', createWebArchive(['main.htm', html])],
    ['MHTML after a blank line', '.doc', `\r\n${createWebArchive(['main.htm', html])}`],
    ['Word 2003 XML', '.doc', wordXml],
    ['plain text', '.doc', `${PAYEE}\n${ACCOUNT}`],
    ['RTF after a blank line', '.doc', `\r\n{\\rtf1\\ansi Caf\\'e9 M\\'fcller \\'80 ${ACCOUNT}}`],
  ])('%s named %s keeps every digit and accent', async (_format, extension, content) => {
    const text = await convertToText(server, new File([content], `export${extension}`));

    expect(text).toContain(PAYEE);
    expect(text).toMatch(new RegExp(`\\s${ACCOUNT}\\s`));
  });

  test('MHTML named .doc keeps its image', async () => {
    const image = Buffer.from(await readSharedFixture('orientation-zero.jpg').arrayBuffer());
    const archive = createWebArchive(['main.htm', '<p><img src="a1"></p>'], ['a1', image]);

    const response = await postDocument(server, new File([archive], 'export.doc'));

    expect(dumpObjects(await savePdf(response))).toContain('/DCTDecode');
  });

  test.each(['=1+41', '<b>R&D</b>', '1E5', '03/04/26'])(
    'prints the cell %s as typed',
    async (cell) => {
      expect(await convertToText(server, new File([`Value,${cell}`], 'a.xls'))).toContain(cell);
    },
  );
});

describe('sheets', () => {
  test('a wide sheet has its first and last column on one page', async () => {
    const [firstPage] = await convertToPages(readSharedFixture('wide-sheet.xlsx'));

    expect(firstPage.split(/\s/)).toEqual(expect.arrayContaining(['Col1', 'Col25']));
  });

  test('a sheet too wide to be legible continues on further pages', async () => {
    const pages = await convertToPages(createWorkbook({ rows: [Array(60).fill('cell')] }));

    expect(pages).toHaveLength(2);
  });

  test.each([
    ['scale', { xmlAfterRows: '<pageSetup scale="90"/>' }],
    ['print area', { printArea: '$A$1:$C$1' }],
    ['column break', { xmlAfterRows: '<colBreaks><brk id="3" man="1"/></colBreaks>' }],
  ])("the author's %s is respected", async (_setting, printSetup) => {
    const [firstPage] = await convertToPages(createWorkbook({ rows: [WIDE_ROW], ...printSetup }));

    expect(firstPage).toContain('Col3');
    expect(firstPage).not.toContain('Col16');
  });

  test("a fitted sheet keeps the author's row break", async () => {
    const xmlAfterRows = '<rowBreaks><brk id="1" man="1"/></rowBreaks>';

    const pages = await convertToPages(
      createWorkbook({ rows: [WIDE_ROW, WIDE_ROW], xmlAfterRows }),
    );

    expect(pages).toEqual([expect.stringContaining('Col16'), expect.stringContaining('Col16')]);
  });

  test.each([
    ['an editable sheet', '', ''],
    ['a protected sheet', SHEET_PROTECTION, ''],
    ['a workbook that recommends read-only', '', '<fileSharing readOnlyRecommended="1"/>'],
    ['a workbook with a password to modify', '', '<fileSharing reservationPassword="CC1A"/>'],
  ])(
    'a number wider than its column is printed in %s',
    async (_kind, xmlAfterRows, workbookXml) => {
      const rows = [[{ value: 123456789.5, format: 'amount' }, 'next']];
      const file = new File(
        [createXlsx([{ rows: [['first']] }, { rows, xmlAfterRows }], workbookXml)],
        'a.xlsx',
      );

      expect(await convertToText(server, file)).toMatch(/first\s+123,456,789\.50\s+next/);
    },
  );

  test.each([
    ['.xls', readOfficeFixture('hidden-sheets.xls')],
    [
      '.xlsx, as the active sheet',
      createWorkbook({ rows: [['SECRET']], state: 'hidden' }, { rows: [['Visible']] }),
    ],
    [
      '.xlsx, as the active sheet under the default password',
      new File(
        [
          encryptWithDefaultPassword(
            createXlsx([{ rows: [['SECRET']], state: 'hidden' }, { rows: [['Visible']] }]),
          ),
        ],
        'a.xlsx',
      ),
    ],
    [
      'MHTML',
      new File(
        [
          createWebArchive(
            [
              'main.htm',
              '<frameset rows="*,39"><frame src="a.htm"><frame src="tabstrip.htm"></frameset>',
            ],
            ['tabstrip.htm', '<a href="a.htm">A</a><a href="b.htm">B</a>'],
            ['a.htm', '<table><tr><td>Visible</table>'],
            ['b.htm', '<xml><x:Visible>SheetHidden</x:Visible></xml><table><tr><td>SECRET</table>'],
            ['c.htm', '<table><tr><td>SECRET</table>'],
          ),
        ],
        'a.xls',
      ),
    ],
    [
      '.xlsx, with a print area',
      createWorkbook(
        { rows: [['Visible']] },
        { rows: [['SECRET']], state: 'veryHidden', printArea: '$A$1:$B$2' },
      ),
    ],
    [
      'Excel 2003 XML',
      new File(
        [formatXmlWorkbook(formatXmlSheet('Visible') + formatXmlSheet('SECRET', 'SheetHidden'))],
        'a.xls',
      ),
    ],
  ])('a hidden sheet stays hidden in %s', async (_description, file) => {
    const text = await convertToText(server, file);

    expect(text).toContain('Visible');
    expect(text).not.toContain('SECRET');
  });

  test('every visible sheet is printed, with or without a print area', async () => {
    const file = createWorkbook(
      { rows: [['first', 'SECRET']], printArea: '$A$1:$A$2' },
      { rows: [['SECRET']], state: 'hidden' },
      { rows: [[], ['', 'last']] },
    );

    expect(await convertToText(server, file)).toMatch(/^first\s+last\s+$/);
  });

  test('a hidden sheet stays hidden in a workbook that is locked against changes', async () => {
    const xmlAfterRows = SHEET_PROTECTION;
    const workbook = createXlsx(
      [
        { rows: [['SECRET']], state: 'hidden', printArea: '$A$1:$B$2', xmlAfterRows },
        { rows: [['first']] },
        { rows: [[], ['', 'last']] },
      ],
      '<fileSharing reservationPassword="CC1A"/><workbookProtection workbookPassword="CC1A" lockStructure="1"/>',
    );

    expect(await convertToText(server, new File([workbook], 'a.xlsx'))).toMatch(
      /^first\s+last\s+$/,
    );
  });
});

describe('locales', () => {
  function convertInLocale(acceptLanguage: string) {
    const headers = { 'Accept-Language': acceptLanguage };
    return convertToText(server, readSharedFixture('locale-formats.xlsx'), { headers });
  }

  test.each([
    ['de-DE', '04.03.2026', '1.234.567,50'],
    ['en-US', '3/4/2026', '1,234,567.50'],
  ])('Accept-Language %s prints %s and %s', async (acceptLanguage, date, amount) => {
    const text = await convertInLocale(acceptLanguage);

    expect(text.split(/\s/)).toEqual(expect.arrayContaining([date, amount]));
  });

  test('alternating locales start one process each', async () => {
    for (const locale of ['de-DE', 'en-US', 'de', 'en', 'de-DE']) await convertInLocale(locale);

    expect(await readMetric(server, 'paperdesk_worker_starts_total')).toBe(2);
  });
});
