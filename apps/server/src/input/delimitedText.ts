import Papa from 'papaparse';

import { assertTableSize, MAX_ROW_COUNT, type Row } from './table';

/** In order of precedence: commas also occur in amounts and names, and tabs almost never do. */
const DELIMITERS = ['\t', ';', '|', ','];
const SAMPLE_LINE_COUNT = 200;
const QUOTED_FIELD_PATTERN = /"[^"]*"/g;
const DECIMAL_COMMA_FIELD_PATTERN = /(?<=[\t;|])[-+\d. ]+,\d+(?=[\t;| ]|$)/g;
/** Excel's directive that names the delimiter. */
const SEPARATOR_LINE_PATTERN = /^"?sep=(.)"?\n/i;

/** Returns the largest number of `lines` that `delimiter` splits into equally many fields. */
function countTableLines(lines: string[], delimiter: string): number {
  const fieldCounts = lines
    .map((line) => line.split(delimiter).length)
    .filter((count) => count > 1);
  const frequencies = fieldCounts.map(
    (count) => fieldCounts.filter((other) => other === count).length,
  );
  return Math.max(0, ...frequencies);
}

/** Papa Parse's own guess is misled by title rows and decimal commas. */
function selectDelimiter(text: string): string {
  const lines = text
    .replace(QUOTED_FIELD_PATTERN, '')
    .split('\n', SAMPLE_LINE_COUNT)
    .map((line) => line.replace(DECIMAL_COMMA_FIELD_PATTERN, ''));
  const countLines = (delimiter: string): number => countTableLines(lines, delimiter);
  return DELIMITERS.reduce((best, next) => (countLines(next) > countLines(best) ? next : best));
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
  const delimiter = SEPARATOR_LINE_PATTERN.exec(text)?.[1] ?? selectDelimiter(text);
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
