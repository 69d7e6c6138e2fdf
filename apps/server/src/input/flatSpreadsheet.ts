import { escapeUTF8 } from 'entities';

import { getColumnCount, type Cell, type Row } from './table';

const FONT_SIZE_POINTS = 10;
const CELL_PADDING_POINTS = 3;
/** Longer text wraps. */
const MAX_TEXT_WIDTH_POINTS = 260;

const AMOUNT_PATTERN = /^[-+(]?\p{Sc}? ?-?\d[\d.,'\s]*\p{Sc}?[-%)]?$/u;
/** Exports write `="007"` to keep Excel from parsing a number. */
const TEXT_FORMULA_PATTERN = /^="([^"]*)"$/;

const NAMESPACES = Object.entries({
  office: 'office',
  style: 'style',
  table: 'table',
  text: 'text',
  fo: 'xsl-fo-compatible',
}).map(([prefix, name]) => `xmlns:${prefix}="urn:oasis:names:tc:opendocument:xmlns:${name}:1.0"`);

const CELL_BORDER = '0.5pt solid #b0b0b0';
const CELL_STYLES = [
  { name: 'title', alignment: 'start', border: 'none' },
  { name: 'text', alignment: 'start', border: CELL_BORDER },
  { name: 'amount', alignment: 'end', border: CELL_BORDER },
].flatMap(({ name, alignment, border }) =>
  ['normal', 'bold'].map(
    (weight) => `<style:style style:name="${name}-${weight}" style:family="table-cell">
<style:table-cell-properties fo:wrap-option="wrap" fo:border="${border}" fo:padding="${CELL_PADDING_POINTS}pt" style:vertical-align="top" style:text-align-source="fix"/>
<style:paragraph-properties fo:text-align="${alignment}"/>
<style:text-properties fo:font-family="Liberation Sans" fo:font-size="${FONT_SIZE_POINTS}pt" fo:font-weight="${weight}"/>
</style:style>`,
  ),
);

/** An upper estimate in ems that covers the fallback, DejaVu Sans, so a number never wraps. */
function estimateCharacterWidth(character: string): number {
  if (character > '\u2DFF' || 'MWmw@%'.includes(character)) return 1;
  return character === character.toLowerCase() ? 0.66 : 0.78;
}

function estimateTextWidth(text: string): number {
  let maxWidth = 0;
  let lineWidth = 0;
  for (const character of text) {
    lineWidth = character === '\n' ? 0 : lineWidth + estimateCharacterWidth(character);
    maxWidth = Math.max(maxWidth, lineWidth);
  }
  return Math.min((maxWidth + 0.5) * FONT_SIZE_POINTS, MAX_TEXT_WIDTH_POINTS);
}

/** A cell that spans columns widens them only if their total width is too small. */
function measureColumns(rows: Row[], columnCount: number): number[] {
  const widths = new Array<number>(columnCount).fill(0);
  const cells = rows.flat().sort((a, b) => a.columnSpan - b.columnSpan);
  for (const { text, columnIndex, columnSpan } of cells) {
    const spannedWidths = widths.slice(columnIndex, columnIndex + columnSpan);
    const deficit = estimateTextWidth(text) - spannedWidths.reduce((sum, width) => sum + width);
    if (deficit <= 0) continue;
    spannedWidths.forEach((width, offset) => {
      widths[columnIndex + offset] = width + deficit / columnSpan;
    });
  }
  return widths.map((width) => Math.ceil(width) + 2 * CELL_PADDING_POINTS);
}

/** A row with text in its first cell only is a title or a note, and spans the table. */
function normalizeRow(row: Row, columnCount: number): Row {
  const isTitle = row.slice(1).every((cell) => cell.text.trim() === '');
  return (isTitle ? row.slice(0, 1) : row).map((cell) => ({
    ...cell,
    text: cell.text.trim().replaceAll('\t', ' ').replace(TEXT_FORMULA_PATTERN, '$1').normalize(),
    columnSpan: isTitle ? columnCount - cell.columnIndex : cell.columnSpan,
  }));
}

function formatCell({ text, columnSpan, isBold }: Cell, isTitle: boolean): string {
  const dataStyleName = AMOUNT_PATTERN.test(text) ? 'amount' : 'text';
  const styleName = `${isTitle ? 'title' : dataStyleName}-${isBold ? 'bold' : 'normal'}`;
  const span = columnSpan > 1 ? ` table:number-columns-spanned="${columnSpan}"` : '';
  // XML forbids every separator here but the line feed.
  const lines = escapeUTF8(text).split(/[\n\v\f\uFFFE\uFFFF]/);
  return (
    `<table:table-cell table:style-name="${styleName}" office:value-type="string"${span}>` +
    `<text:p>${lines.join('</text:p><text:p>')}</text:p></table:table-cell>` +
    '<table:covered-table-cell/>'.repeat(columnSpan - 1)
  );
}

function formatRow(row: Row): string {
  let xml = '';
  let nextColumnIndex = 0;
  for (const cell of row) {
    xml += '<table:table-cell/>'.repeat(cell.columnIndex - nextColumnIndex);
    xml += formatCell(cell, row.length === 1);
    nextColumnIndex = cell.columnIndex + cell.columnSpan;
  }
  return `<table:table-row>${xml}</table:table-row>`;
}

/**
 * Returns a flat OpenDocument spreadsheet in which every cell is a string, so that LibreOffice
 * neither reformats a number or date nor evaluates a formula.
 */
export function formatFlatSpreadsheet(sourceRows: Row[]): string {
  const columnCount = sourceRows.reduce((count, row) => Math.max(count, getColumnCount(row)), 1);
  const rows = sourceRows.map((row) => normalizeRow(row, columnCount));
  const widths = measureColumns(rows, columnCount);
  const columnStyles = widths.map(
    (width, index) =>
      `<style:style style:name="column${index}" style:family="table-column"><style:table-column-properties style:column-width="${width}pt"/></style:style>`,
  );
  const columns = widths.map(
    (_, index) => `<table:table-column table:style-name="column${index}"/>`,
  );
  return `<?xml version="1.0" encoding="UTF-8"?>
<office:document ${NAMESPACES.join(' ')} office:version="1.2" office:mimetype="application/vnd.oasis.opendocument.spreadsheet">
<office:automatic-styles>
${CELL_STYLES.join('')}${columnStyles.join('')}
<style:page-layout style:name="page"><style:page-layout-properties fo:margin="15mm"/></style:page-layout>
</office:automatic-styles>
<office:master-styles><style:master-page style:name="Default" style:page-layout-name="page"/></office:master-styles>
<office:body><office:spreadsheet><table:table table:name="Sheet1">
${columns.join('')}
${rows.map(formatRow).join('\n')}
</table:table></office:spreadsheet></office:body>
</office:document>`;
}
