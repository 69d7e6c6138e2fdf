import { writeFileSync } from 'node:fs';

import { runCommand } from '@paperdesk/test-support/command';

const REPORT_PAGE_COUNT = 6;
export const OUTLINE_ITEM_COUNT = 300;

/** Courier advances by 0.6 em, so each character has a cell of 12 by 24 points. */
const FIRST_PAGE_LINES = ['The deposit is due before termi-', 'nation of the lease.'];
const LINKS = [
  ['See the terms', { '/S': '/GoTo', '/D': ['14 0 R', '/XYZ', 0, 692, 0] }],
  ['Our website', { '/S': '/URI', '/URI': 'u:https://example.com/lease?id=4' }],
  ['Run this', { '/S': '/URI', '/URI': 'u:javascript:alert(1)' }],
] as const;
export const LINK_ROWS = { page: 5, website: 8, script: 11 };

/** Returns the center of a character, in display points. */
export function getCellCenter(columnIndex: number, rowIndex: number): [number, number] {
  return [78 + 12 * columnIndex, 87 + 24 * rowIndex];
}

function createContent(rows: (readonly [rowIndex: number, text: string])[]) {
  const operators = rows.map(
    ([rowIndex, text]) => `BT /F1 20 Tf 72 ${700 - 24 * rowIndex} Td (${text}) Tj ET`,
  );
  return { stream: { dict: {}, data: Buffer.from(operators.join('\n')).toString('base64') } };
}

function createPageObjects(pageIndex: number, hasText: boolean) {
  const linkRows = Object.values(LINK_ROWS);
  const links = pageIndex === 0 ? LINKS : [];
  const lines = pageIndex === 0 ? FIRST_PAGE_LINES : [`Clause ${pageIndex + 1}: DEPOSIT`];
  const rows = [
    ...lines.entries(),
    ...links.map(([text], index) => [linkRows[index], text] as const),
  ];
  const page = {
    '/Type': '/Page',
    '/Parent': '2 0 R',
    '/MediaBox': [0, 0, 612, 792],
    '/Resources': { '/Font': { '/F1': '3 0 R' } },
    '/Contents': `${20 + pageIndex} 0 R`,
    '/Annots': links.map(([, action], index) => ({
      '/Subtype': '/Link',
      '/Rect': [72, 695 - 24 * linkRows[index], 240, 719 - 24 * linkRows[index]],
      '/A': action,
    })),
  };
  return [
    [10 + pageIndex, { value: page }],
    [20 + pageIndex, createContent(hasText ? rows : [])],
  ];
}

function createOutlineObject(index: number) {
  const item = {
    '/Title': `u:Section ${index + 1}`,
    '/Dest': [`${10 + Math.min(index, REPORT_PAGE_COUNT - 1)} 0 R`, '/Fit'],
    '/Next': index + 1 < OUTLINE_ITEM_COUNT ? `${31 + index} 0 R` : null,
  };
  return [30 + index, { value: item }];
}

/** Writes a report with text, links and an outline, from qpdf's JSON form. */
export function writeReportPdf(outputPath: string, { hasText = true } = {}) {
  const pageIndexes = [...Array(REPORT_PAGE_COUNT).keys()];
  const kids = pageIndexes.map((pageIndex) => `${10 + pageIndex} 0 R`);
  const objects = [
    [1, { value: { '/Type': '/Catalog', '/Pages': '2 0 R', '/Outlines': { '/First': '30 0 R' } } }],
    [2, { value: { '/Type': '/Pages', '/Kids': kids, '/Count': kids.length } }],
    [3, { value: { '/Type': '/Font', '/Subtype': '/Type1', '/BaseFont': '/Courier' } }],
    ...pageIndexes.flatMap((pageIndex) => createPageObjects(pageIndex, hasText)),
    ...[...Array(OUTLINE_ITEM_COUNT).keys()].map(createOutlineObject),
  ].map(([objectNumber, object]) => [`obj:${objectNumber} 0 R`, object]);
  const body = {
    ...Object.fromEntries(objects),
    trailer: { value: { '/Root': '1 0 R', '/Size': 0 } },
  };
  const jsonPath = `${outputPath}.json`;
  writeFileSync(jsonPath, JSON.stringify({ qpdf: [{ jsonversion: 2, pdfversion: '1.7' }, body] }));
  runCommand('qpdf', ['--json-input', jsonPath, outputPath]);
}
