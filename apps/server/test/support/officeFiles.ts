import { strToU8, zipSync } from 'fflate';
import { encrypt } from 'officecrypto-tool';

const OOXML = 'http://schemas.openxmlformats.org';
const RELATIONSHIPS = `${OOXML}/officeDocument/2006/relationships`;
const CONTENT_TYPE_PREFIX = 'application/vnd.openxmlformats-officedocument';
export const SHEET_NAMESPACES = `xmlns="${OOXML}/spreadsheetml/2006/main" xmlns:r="${RELATIONSHIPS}"`;
export const WORD_NAMESPACES = `xmlns:w="${OOXML}/wordprocessingml/2006/main" xmlns:r="${RELATIONSHIPS}" xmlns:v="urn:schemas-microsoft-com:vml"`;

/** Built-in number formats, in the order of their style indexes. */
const NUMBER_FORMAT_IDS = { general: 0, date: 14, amount: 4 };

type Relationship = [type: string, target: string];
type CellValue = string | { value: number; format: keyof typeof NUMBER_FORMAT_IDS };

interface Sheet {
  rows: CellValue[][];
  state?: 'hidden' | 'veryHidden';
  printArea?: string;
  xmlBeforeRows?: string;
  xmlAfterRows?: string;
}

export function formatRelationships(relationships: Relationship[]) {
  const elements = relationships.map(
    ([type, target], index) =>
      `<Relationship Id="rId${index + 1}" Type="${RELATIONSHIPS}/${type}" Target="${target}" TargetMode="${target.includes(':') ? 'External' : 'Internal'}"/>`,
  );
  return `<Relationships xmlns="${OOXML}/package/2006/relationships">${elements.join('')}</Relationships>`;
}

export function zipTextFiles(files: Record<string, string>) {
  const entries = Object.entries(files).map(([name, text]) => [name, strToU8(text)]);
  return Buffer.from(zipSync(Object.fromEntries(entries)));
}

function createPackage(mainPart: string, contentType: string, parts: Record<string, string>) {
  return zipTextFiles({
    '[Content_Types].xml': `<Types xmlns="${OOXML}/package/2006/content-types"><Default Extension="rels" ContentType="application/vnd.openxmlformats-package.relationships+xml"/><Default Extension="xml" ContentType="application/xml"/><Override PartName="/${mainPart}" ContentType="${CONTENT_TYPE_PREFIX}.${contentType}.main+xml"/></Types>`,
    '_rels/.rels': formatRelationships([['officeDocument', mainPart]]),
    ...parts,
  });
}

export function encryptWithDefaultPassword(archive: Buffer) {
  return encrypt(archive, { password: 'VelvetSweatshop' });
}

export function formatParagraph(text: string) {
  return `<w:p><w:r><w:t>${text}</w:t></w:r></w:p>`;
}

/** `relationships` get the ids rId1, rId2 and so on. */
export function createDocx(bodyXml: string, relationships: Relationship[] = []) {
  return createPackage('word/document.xml', 'wordprocessingml.document', {
    'word/document.xml': `<w:document ${WORD_NAMESPACES}><w:body>${bodyXml}</w:body></w:document>`,
    'word/_rels/document.xml.rels': formatRelationships(relationships),
  });
}

function formatCell(cell: CellValue) {
  if (typeof cell === 'string') return `<c t="inlineStr"><is><t>${cell}</t></is></c>`;
  return `<c s="${Object.keys(NUMBER_FORMAT_IDS).indexOf(cell.format)}"><v>${cell.value}</v></c>`;
}

function formatSheet({ rows, xmlBeforeRows = '', xmlAfterRows = '' }: Sheet) {
  const rowXml = rows.map((row) => `<row>${row.map(formatCell).join('')}</row>`).join('');
  return `<worksheet ${SHEET_NAMESPACES}>${xmlBeforeRows}<sheetData>${rowXml}</sheetData>${xmlAfterRows}</worksheet>`;
}

export function createXlsx(sheets: Sheet[], workbookXml = '') {
  const sheetElements = sheets.map(
    ({ state = 'visible' }, index) =>
      `<sheet name="Sheet${index}" sheetId="${index + 1}" state="${state}" r:id="rId${index + 1}"/>`,
  );
  const printAreas = sheets.map(
    ({ printArea }, index) =>
      printArea &&
      `<definedName name="_xlnm.Print_Area" localSheetId="${index}">Sheet${index}!${printArea}</definedName>`,
  );
  const styles = Object.values(NUMBER_FORMAT_IDS).map(
    (id) => `<xf numFmtId="${id}" fontId="0" xfId="0" applyNumberFormat="1"/>`,
  );
  return createPackage('xl/workbook.xml', 'spreadsheetml.sheet', {
    'xl/workbook.xml': `<workbook ${SHEET_NAMESPACES}>${workbookXml}<sheets>${sheetElements.join('')}</sheets><definedNames>${printAreas.join('')}</definedNames></workbook>`,
    'xl/_rels/workbook.xml.rels': formatRelationships([
      ...sheets.map((_, index): Relationship => ['worksheet', `sheet${index}.xml`]),
      ['styles', 'styles.xml'],
    ]),
    'xl/styles.xml': `<styleSheet ${SHEET_NAMESPACES}><fonts><font><sz val="11"/><name val="Calibri"/></font></fonts><cellStyleXfs><xf numFmtId="0" fontId="0"/></cellStyleXfs><cellXfs>${styles.join('')}</cellXfs></styleSheet>`,
    ...Object.fromEntries(
      sheets.map((sheet, index) => [`xl/sheet${index}.xml`, formatSheet(sheet)]),
    ),
  });
}
