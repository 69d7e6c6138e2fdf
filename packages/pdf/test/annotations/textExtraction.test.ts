import { readFileSync, statSync } from 'node:fs';

import { runCommand } from '@paperdesk/test-support/command';
import { extractText } from '@paperdesk/test-support/poppler';
import { describe, expect, test } from 'vitest';

import { withDocument } from '../../src/pdfium/openDocument';
import { pdfium } from '../support/pdfFiles';
import { flattenText } from './flattenPdf';
import { BIDIRECTIONAL_TEXTS, cleanText, removeWhitespace, SAMPLE_TEXTS } from './sampleTexts';

const MAX_BYTES_PER_LINE = 30_000;

function extractWithPdfium(pdfPath) {
  return withDocument(pdfium, readFileSync(pdfPath), undefined, ({ handle }) => {
    const page = pdfium.FPDF_LoadPage(handle, 0);
    const textPage = pdfium.FPDFText_LoadPage(page);
    const codePoints = Array.from({ length: pdfium.FPDFText_CountChars(textPage) }, (_, index) =>
      pdfium.FPDFText_GetUnicode(textPage, index),
    );
    pdfium.FPDFText_ClosePage(textPage);
    pdfium.FPDF_ClosePage(page);
    return String.fromCodePoint(...codePoints);
  });
}

describe.each([
  ['pdftotext', extractText],
  ['PDFium', extractWithPdfium],
])('%s', (_reader, extract) => {
  test.each(SAMPLE_TEXTS)('returns the typed text: %s', async (_script, text) => {
    expect(cleanText(extract(await flattenText(text)))).toBe(cleanText(text));
  });

  test.each(BIDIRECTIONAL_TEXTS)('returns logical order: %s', async (_script, text) => {
    expect(removeWhitespace(extract(await flattenText(text)))).toBe(removeWhitespace(text));
  });

  test.each(SAMPLE_TEXTS)('returns logical order on a rotated page: %s', async (_script, text) => {
    expect(removeWhitespace(extract(await flattenText(text, 90)))).toBe(removeWhitespace(text));
  });

  test('returns decomposed accents composed', async () => {
    const text = 'Zoë Nguyễn 서명';

    expect(extract(await flattenText(text.normalize('NFD'))).trim()).toBe(text);
  });

  test('returns the words of each line of text with tabs and CRLF', async () => {
    const extractedText = extract(await flattenText('Name:\tAda Lovelace\r\nTotal:\t€12'));

    expect(extractedText.trim().split(/\r?\n/)).toEqual(['Name: Ada Lovelace', 'Total: €12']);
  });
});

test.each([
  ...SAMPLE_TEXTS.map(([script, text]) => [script, text.repeat(4).slice(0, 100)]),
  [
    '60 complex ideographs',
    String.fromCodePoint(...Array.from({ length: 60 }, (_, index) => 0x9b00 + index)),
  ],
])('a full line adds less than 30 KB: %s', async (_script, text) => {
  expect(statSync(await flattenText(text)).size).toBeLessThan(MAX_BYTES_PER_LINE);
});

test('each font is an embedded subset with a Unicode map', async () => {
  const { stdout } = runCommand('pdffonts', [await flattenText('a 字 한 ب ש ก ✓')]);

  expect(stdout.toString().match(/^[A-Z]{6}\+Noto.* yes yes yes /gm)).toHaveLength(7);
});

// PDFium returns adjacent right-to-left words of a left-to-right line in visual order.
test('pdftotext returns several Hebrew words in an English line in logical order', async () => {
  const text = 'Please pay דוד כהן the sum of $25';

  expect(removeWhitespace(extractText(await flattenText(text)))).toBe(removeWhitespace(text));
});
