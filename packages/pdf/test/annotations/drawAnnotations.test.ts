import { readFileSync } from 'node:fs';

import { findChangedRect, getPixel } from '@paperdesk/test-support/bitmap';
import { runCommand } from '@paperdesk/test-support/command';
import { getFixturePath } from '@paperdesk/test-support/fixtures';
import { extractText, renderWithPoppler } from '@paperdesk/test-support/poppler';
import { getQpdfWarnings, readQpdfJson } from '@paperdesk/test-support/qpdf';
import { expect, test } from 'vitest';

import { buildPdf, formatStream, writeRawPdf } from '../support/rawPdf';
import { createBlankPdf, flattenPdf, flattenText } from './flattenPdf';

const FORM_PATH = getFixturePath('linked-form-a.pdf');
const rect = { x: 100, y: 100, width: 48, height: 48 };
const NOTE = { type: 'note', rect, color: '#FFD23F', text: 'Call (Zoë) \\ 电话 😀\nby Friday' };
const TEXT_BOX = { type: 'text', rect, text: 'Paid' };

test('flattening appends a well-formed update to the original bytes', async () => {
  const ink = {
    type: 'ink',
    rect,
    points: [
      [100, 100],
      [148, 148],
    ],
  };

  const outputPath = await flattenPdf(FORM_PATH, [
    { type: 'highlight', rect },
    ink,
    TEXT_BOX,
    NOTE,
  ]);

  expect(readFileSync(outputPath).indexOf(readFileSync(FORM_PATH))).toBe(0);
  expect(getQpdfWarnings(outputPath)).toEqual([]);
});

test('a highlight tints white and leaves black unchanged', async () => {
  const inputPath = await writeRawPdf(buildPdf({ 4: formatStream('0 0 120 300 re f') }));

  const bitmap = renderWithPoppler(
    await flattenPdf(inputPath, [{ type: 'highlight', rect, color: '#FFFF00' }]),
  );

  expect(getPixel(bitmap, 110, 180)).toEqual([0, 0, 0]);
  expect(getPixel(bitmap, 140, 180)).toEqual([255, 255, 127]);
});

test('a stroke of one point is a dot', async () => {
  const inputPath = await createBlankPdf();

  const outputPath = await flattenPdf(inputPath, [
    { type: 'ink', rect, points: [[100, 100]], strokeWidth: 8 },
  ]);

  expect(getPixel(renderWithPoppler(outputPath), 100, 500)).toEqual([0, 0, 0]);
});

test.each([90, 180, 270])(
  'text is upright by default on a page rotated by %i',
  async (rotationDegrees) => {
    const expected = renderWithPoppler(await flattenText('Upright\ntext'));

    const actual = renderWithPoppler(await flattenText('Upright\ntext', rotationDegrees));

    expect(findChangedRect(expected, actual, 100)).toBeNull();
  },
);

test('a note becomes a /Text annotation with its exact text', async () => {
  const [, objects] = readQpdfJson(await flattenPdf(await createBlankPdf(), [NOTE]), 'qpdf');

  const notes = Object.values(objects).filter(({ value }) => value?.['/Subtype'] === '/Text');
  expect(notes).toMatchObject([
    { value: { '/Contents': `u:${NOTE.text}`, '/Rect': [100, 100, 148, 148] } },
  ]);
});

test("a reader draws no icon of its own over a note's pin", async () => {
  const outputPath = await flattenPdf(await createBlankPdf(), [NOTE]);

  const [withAnnotations, withoutAnnotations] = [[], ['-hide-annotations']].map(
    (args) => runCommand('pdftoppm', [...args, '-r', '72', outputPath]).stdout,
  );
  expect(withAnnotations.equals(withoutAnnotations)).toBe(true);
});

test('text on several pages shares one font subset', async () => {
  const outputPath = await flattenPdf(FORM_PATH, [TEXT_BOX, { ...TEXT_BOX, pageIndex: 2 }]);

  expect(
    runCommand('pdffonts', [outputPath])
      .stdout.toString()
      .match(/NotoSans/g),
  ).toHaveLength(1);
});

test('a second flatten keeps the text of the first', async () => {
  const firstPath = await flattenPdf(FORM_PATH, [TEXT_BOX]);

  const secondPath = await flattenPdf(firstPath, [
    { type: 'text', rect: { ...rect, y: 20 }, text: 'Void' },
  ]);

  expect(extractText(secondPath)).toMatch(/Paid\s+Void/);
});

test.each([
  ['unsupported_character', { ...TEXT_BOX, text: 'Thanks 😀' }],
  ['invalid_request', { ...TEXT_BOX, pageIndex: 3 }],
])('flattening rejects with %s', async (code, annotation) => {
  await expect(flattenPdf(FORM_PATH, [annotation])).rejects.toMatchObject({ code });
});
