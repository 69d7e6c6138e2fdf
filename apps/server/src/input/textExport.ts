import { AppError } from '@paperdesk/contracts';

import { parseDelimitedText } from './delimitedText';
import { formatFlatSpreadsheet } from './flatSpreadsheet';
import { parseHtmlRows } from './htmlRows';

export type TextFormat = 'html' | 'text' | 'wordXml' | 'excelXml' | 'flatSpreadsheet';

const BYTE_ORDER_MARK = '\uFEFF';

/** An ASCII control character other than white space. */
const CONTROL_CHARACTER_PATTERN = /[^\s -\uFFFF]/g;
/** A tenth of random or compressed bytes are control characters. Exports have a few at most. */
const MAX_CONTROL_CHARACTER_FRACTION = 0.04;
/** A PDF can be pure ASCII, and would print as source text. */
const PDF_PATTERN = /^%PDF-/m;
const HTML_PATTERN = /<(!doctype html|html|head|body|meta|style|table|div|p|h[1-6])[\s>]/i;
const XML_DECLARATION_PATTERN = /^<\?xml[^>]*>/;
/** LibreOffice prefers a declared charset to the byte order mark. */
const CHARSET_PATTERN = /<meta[^<>]*charset[^<>]*>|<\?xml[^<>]*>/gi;
/** A number cell whose leading zeros or last digits the General format would drop. */
const LONG_NUMBER_CELL_PATTERN =
  /(Type=["'])Number(["']\s*>\s*(?:0\d+|-?(?=[\d.]{12})\d+(?:\.\d{1,4})?)\s*<)/g;

interface TextExport {
  format: TextFormat;
  content: string;
}

/** Returns `text` without control characters. Throws `unsupported` unless it is a text export. */
function validateText(text: string): string {
  const content = text.replace(CONTROL_CHARACTER_PATTERN, '');
  const isBinary = content.length < text.length * (1 - MAX_CONTROL_CHARACTER_FRACTION);
  if (isBinary || content.trim() === '' || PDF_PATTERN.test(content.slice(0, 512))) {
    throw new AppError('unsupported', 'content is empty, binary or a PDF');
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
    if (!isHtml) return { format: 'text', content: text };
    return { format: 'html', content: BYTE_ORDER_MARK + text.replace(CHARSET_PATTERN, '') };
  }
  const rows = isHtml ? parseHtmlRows(text) : parseDelimitedText(text);
  return { format: 'flatSpreadsheet', content: formatFlatSpreadsheet(rows) };
}
