import Papa from 'papaparse';

import { assertTableSize, MAX_ROW_COUNT, type Row } from './table';

/** In order of precedence: commas also occur in amounts and names, and tabs almost never do. */
const DELIMITERS = ['\t', ';', '|', ','];
const SAMPLE_ROW_COUNT = 200;
/** Excel's directive that names the delimiter. */
const SEPARATOR_LINE_PATTERN = /^"?sep=(.)"?\n/i;

function countSplitRows(text: string, delimiter: string): number {
  const { data } = Papa.parse<string[]>(text, { delimiter, preview: SAMPLE_ROW_COUNT });
  return data.filter((fields) => fields.length > 1).length;
}

/** Papa Parse's own guess needs equal field counts, which title rows and decimal commas defeat. */
function selectDelimiter(text: string): string | undefined {
  const counts = DELIMITERS.map((delimiter) => countSplitRows(text, delimiter));
  return DELIMITERS[counts.findIndex((count) => count > Math.max(...counts) * 0.6)];
}

function parseRecords(text: string, delimiter: string): string[][] {
  const options = { delimiter, preview: MAX_ROW_COUNT + 1 };
  const { data, errors } = Papa.parse<string[]>(text, options);
  if (errors.length === 0) return data;
  // Unbalanced quotes are literal text, which is how fast mode treats every quote.
  return Papa.parse<string[]>(text, { ...options, fastMode: true }).data;
}

export function parseDelimitedText(source: string): Row[] {
  const text = source.replace(/\r\n?/g, '\n').trimEnd();
  const delimiter = SEPARATOR_LINE_PATTERN.exec(text)?.[1] ?? selectDelimiter(text) ?? ',';
  const records = parseRecords(text.replace(SEPARATOR_LINE_PATTERN, ''), delimiter);
  return records.map((fields) => {
    assertTableSize(records.length, fields.length);
    return fields.map((field, columnIndex) => ({
      text: field,
      columnIndex,
      columnSpan: 1,
      isBold: false,
    }));
  });
}
