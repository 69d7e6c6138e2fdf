import { isTag, isText, type AnyNode, type Element } from 'domhandler';
import { DomUtils } from 'htmlparser2';
import { parse } from 'parse5';
import { adapter } from 'parse5-htmlparser2-tree-adapter';

import { assertTableSize, getColumnCount, MAX_COLUMN_COUNT, type Row } from './table';

const INVISIBLE_TAG_PATTERN = /^(title|style|script|xml|template)$/;
const BLOCK_TAG_PATTERN = /^(br|p|div|li|h[1-6]|caption|td|th)$/;
const BOLD_TAG_PATTERN = /^(th|b|strong)$/;

function isVisible(element: Element): boolean {
  const { hidden, style = '' } = element.attribs;
  const isHidden = hidden !== undefined || /display\s*:\s*none/i.test(style);
  return !isHidden && !INVISIBLE_TAG_PATTERN.test(element.name);
}

function containsTag(node: AnyNode, pattern: RegExp): boolean {
  return DomUtils.existsOne((element) => pattern.test(element.name), [node]);
}

function getText(node: AnyNode): string {
  if (isText(node)) return node.data.replace(/[ \t\r\n]+/g, ' ');
  if (!isTag(node) || !isVisible(node)) return '';
  if (node.name === 'pre') return `\n${DomUtils.textContent(node)}\n`;
  const text = node.children.map(getText).join('');
  return BLOCK_TAG_PATTERN.test(node.name) ? `\n${text}\n` : text;
}

function splitLines(text: string): string[] {
  return text
    .split('\n')
    .map((line) => line.trim())
    .filter((line) => line !== '');
}

function parseSpan(attribute = ''): number {
  return Math.max(1, Number.parseInt(attribute, 10) || 1);
}

/** Returns the innermost `tr` elements and the text between them, in document order. */
function listBlocks(node: AnyNode): (Element | string)[] {
  if (!isTag(node) || !isVisible(node) || !containsTag(node, /^tr$/)) return [getText(node)];
  const hasNestedRow = node.children.some((child) => containsTag(child, /^tr$/));
  return hasNestedRow ? node.children.flatMap(listBlocks) : [node];
}

/** Returns the indexes of the columns that the `col` elements of a section's table hide. */
function findHiddenColumns(section: AnyNode | null): Set<number> {
  const groups = DomUtils.getElementsByTagName('colgroup', section?.parent?.children ?? [], false);
  const hiddenIndexes = new Set<number>();
  let columnIndex = 0;
  for (const column of DomUtils.getElementsByTagName('col', groups)) {
    const endIndex = Math.min(columnIndex + parseSpan(column.attribs.span), MAX_COLUMN_COUNT);
    for (; columnIndex < endIndex; columnIndex += 1) {
      if (!isVisible(column)) hiddenIndexes.add(columnIndex);
    }
  }
  return hiddenIndexes;
}

interface TableSection {
  /** For each column, the row index at which its rowspan ends. */
  spanEnds: number[];
  hiddenColumns: Set<number>;
}

function appendTableRow(rows: Row[], rowElement: Element, section: TableSection): void {
  const { spanEnds, hiddenColumns } = section;
  const row: Row = [];
  for (const element of DomUtils.findAll(({ name }) => /^t[dh]$/.test(name), rowElement.children)) {
    if (!isVisible(element)) continue;
    let columnIndex = getColumnCount(row);
    while ((spanEnds[columnIndex] ?? 0) > rows.length) columnIndex += 1;
    const columnSpan = parseSpan(element.attribs.colspan);
    assertTableSize(rows.length + 1, columnIndex + columnSpan);
    for (let offset = 0; offset < columnSpan; offset += 1) {
      spanEnds[columnIndex + offset] = rows.length + parseSpan(element.attribs.rowspan);
    }
    const isHidden = columnSpan === 1 && hiddenColumns.has(columnIndex);
    const text = isHidden ? '' : splitLines(getText(element)).join('\n');
    row.push({ text, columnIndex, columnSpan, isBold: containsTag(element, BOLD_TAG_PATTERN) });
  }
  rows.push(row);
}

function appendTextRows(rows: Row[], text: string): void {
  for (const line of splitLines(text)) {
    rows.push([{ text: line, columnIndex: 0, columnSpan: 1, isBold: false }]);
  }
  assertTableSize(rows.length, 1);
}

/** Returns the rows of every table in `html`. Each line of text outside a table is also a row. */
export function parseHtmlRows(html: string): Row[] {
  const rows: Row[] = [];
  const sections = new Map<AnyNode | null, TableSection>();
  let pendingText = '';
  // parse5 repairs unclosed and missing tags as a browser does.
  for (const block of parse(html, { treeAdapter: adapter }).children.flatMap(listBlocks)) {
    if (typeof block === 'string') {
      pendingText += block;
      continue;
    }
    appendTextRows(rows, pendingText);
    pendingText = '';
    const { parent } = block;
    const section = sections.get(parent) ?? {
      spanEnds: [],
      hiddenColumns: findHiddenColumns(parent),
    };
    sections.set(parent, section);
    appendTableRow(rows, block, section);
  }
  appendTextRows(rows, pendingText);
  return rows;
}
