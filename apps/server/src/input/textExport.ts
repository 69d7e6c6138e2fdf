import { AppError } from '@paperdesk/contracts';

import { parseDelimitedText } from './delimitedText';
import { formatFlatSpreadsheet } from './flatSpreadsheet';
import { parseHtmlRows } from './htmlRows';

export type TextFormat = 'html' | 'text' | 'wordXml' | 'excelXml' | 'flatSpreadsheet';

const BYTE_ORDER_MARK = '\uFEFF';

/** An ASCII control character other than white space. */
const CONTROL_CHARACTER_PATTERN = /[^\s -\uFFFF]/;
/** NUL padding or a DOS end-of-file character. */
const PADDING_PATTERN = /^[^ -\uFFFF]*$/;
/** PDF and MIME (web archive) files can be pure ASCII, and would print as source text. */
const OTHER_FORMAT_PATTERN = /^%PDF-|^MIME-Version:/im;
const HTML_PATTERN = /<(!doctype html|html|head|body|meta|style|table|div|p|h[1-6])[\s>]/i;
const XML_DECLARATION_PATTERN = /^<\?xml[^>]*>/;
/** A number cell whose leading zeros or last digits the General format would drop. */
const LONG_NUMBER_CELL_PATTERN = /(Type=["'])Number(["']\s*>\s*(?:0\d+|\d{12,})\s*<)/g;

interface TextExport {
  format: TextFormat;
  content: string;
}

/** Returns `text` without padding. Throws `unsupported` if it is empty or not a text export. */
function validateText(text: string): string {
  const controlIndex = text.search(CONTROL_CHARACTER_PATTERN);
  const content = controlIndex === -1 ? text : text.slice(0, controlIndex);
  const isBinary = !PADDING_PATTERN.test(text.slice(content.length));
  if (isBinary || content.trim() === '' || OTHER_FORMAT_PATTERN.test(content.slice(0, 512))) {
    throw new AppError('unsupported', 'content is empty, binary or of another format');
  }
  return content;
}

function normalizeXml(markup: string): TextExport | null {
  // The output is UTF-8, whatever the declaration said.
  const xml = `<?xml version="1.0"?>${markup.replace(XML_DECLARATION_PATTERN, '')}`;
  if (/<(\w+:)?Workbook[\s>]/.test(markup)) {
    return { format: 'excelXml', content: xml.replace(LONG_NUMBER_CELL_PATTERN, '$1String$2') };
  }
  return /<(\w+:)?wordDocument\s/.test(markup) ? { format: 'wordXml', content: xml } : null;
}

/** Converts the HTML, XML or plain text that a system exported under a Word or Excel name. */
export function normalizeTextExport(decodedText: string, extension: '.doc' | '.xls'): TextExport {
  const text = validateText(decodedText);
  const markup = text.trimStart();
  const isMarkup = markup.startsWith('<');
  const xmlExport = isMarkup ? normalizeXml(markup) : null;
  if (xmlExport !== null) return xmlExport;

  const isHtml = isMarkup ? HTML_PATTERN.test(markup) : /<\/(table|html)>$/i.test(text.trimEnd());
  if (!isHtml && XML_DECLARATION_PATTERN.test(markup)) {
    throw new AppError('unsupported', 'XML is neither a Word 2003 nor an Excel 2003 document');
  }
  if (extension === '.doc') {
    // The byte order mark overrides the charset that the HTML declares.
    return { format: isHtml ? 'html' : 'text', content: BYTE_ORDER_MARK + text };
  }
  const rows = isHtml ? parseHtmlRows(text) : parseDelimitedText(text);
  return { format: 'flatSpreadsheet', content: formatFlatSpreadsheet(rows) };
}
