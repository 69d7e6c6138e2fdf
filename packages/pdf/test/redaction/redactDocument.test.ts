import { findChangedRect, getMeanDifference, getPixel } from '@paperdesk/test-support/bitmap';
import { getFixturePath } from '@paperdesk/test-support/fixtures';
import { extractText, renderWithPoppler } from '@paperdesk/test-support/poppler';
import { dumpObjects, getQpdfWarnings, readQpdfJson } from '@paperdesk/test-support/qpdf';
import { extractWordBoxes } from '@paperdesk/test-support/wordBoxes';
import { getDisplayToPdfMatrix, transformRect } from '@paperdesk/geometry';
import { expect, test } from 'vitest';

import { inspectDocument } from '../../src/pdfium/inspectDocument';
import { withDocument } from '../../src/pdfium/openDocument';
import { pdfium, readSource, transformWithQpdf } from '../support/pdfFiles';
import { formatPage, formatStream, formatText, writeRawPdf } from '../support/rawPdf';
import { buildLease, redactPdf, REGION, SECRET } from './redactPdf';

function formatField(name, value, rect) {
  return `<</Type/Annot/Subtype/Widget/FT/Tx/F 4/T(${name})/V(${value})/Rect[${rect}]>>`;
}

test('the remaining words keep their text and positions', async () => {
  const inputPath = await writeRawPdf(buildLease());

  const { outputPath } = await redactPdf(inputPath);

  const expectedWords = extractWordBoxes(inputPath)
    .filter(({ text }) => text !== SECRET)
    .map(({ text, rect }) => ({ text, rect: { x: expect.closeTo(rect.x, 1) } }));
  expect(extractWordBoxes(outputPath)).toHaveLength(5);
  expect(
    extractWordBoxes(outputPath).toSorted((a, b) => a.text.localeCompare(b.text)),
  ).toMatchObject(expectedWords.toSorted((a, b) => a.text.localeCompare(b.text)));
  expect(getQpdfWarnings(outputPath)).toEqual([]);
});

test('a page without a region is unchanged, even if it shows the covered word', async () => {
  const inputPath = await writeRawPdf(
    buildLease({ objects: { 8: formatStream(formatText(SECRET)) } }),
  );

  const { outputPath } = await redactPdf(inputPath);

  const [before, after] = [inputPath, outputPath].map((path) =>
    renderWithPoppler(path, { pageIndex: 1 }),
  );
  expect(findChangedRect(before, after)).toBeNull();
  expect(extractText(outputPath, { pageIndex: 1 })).toContain(SECRET);
});

test('the box is at the region for every rotation and crop box', async () => {
  const inputPath = getFixturePath('geometry-matrix.pdf');
  const { pages } = withDocument(pdfium, readSource(inputPath).bytes, '', inspectDocument);
  const regions = pages.map((page, pageIndex) => ({
    pageIndex,
    rect: transformRect({ x: 60, y: 90, width: 12, height: 8 }, getDisplayToPdfMatrix(page)),
  }));

  const { outputPath } = await redactPdf(inputPath, regions);

  for (const { pageIndex } of regions) {
    const after = renderWithPoppler(outputPath, { pageIndex });
    expect(getPixel(after, 66, 94)).toEqual([0, 0, 0]);
    expect(getMeanDifference(renderWithPoppler(inputPath, { pageIndex }), after)).toBeLessThan(3);
  }
});

test('links and outline items still lead to a redacted page', async () => {
  const lease = buildLease({
    catalog: '/Outlines 9 0 R',
    secondPage: '/Annots[<</Subtype/Link/Rect[0 0 9 9]/Dest[3 0 R/FitH 77]>>]',
    objects: {
      9: '<</First 10 0 R/Last 10 0 R>>',
      10: `<</Title(Rent of ${SECRET})/Parent 9 0 R/Dest[3 0 R/Fit]>>`,
    },
  });

  const { outputPath } = await redactPdf(await writeRawPdf(lease));

  expect(readQpdfJson(outputPath, 'outlines')).toMatchObject([
    { title: 'Rent of ***', destpageposfrom1: 1 },
  ]);
  const [{ object: pageRef }] = readQpdfJson(outputPath, 'pages');
  expect(JSON.stringify(readQpdfJson(outputPath, 'qpdf'))).toContain(`["${pageRef}","/FitH",77]`);
});

test('only the fields that are covered or repeat covered text are removed', async () => {
  const refs = '[9 0 R 10 0 R 11 0 R]';
  const lease = buildLease({
    catalog: `/AcroForm<</Fields${refs}>>`,
    firstPage: `/Annots${refs}`,
    objects: {
      9: formatField('covered', '12 Main Street', '60 240 160 260'),
      10: formatField('duplicate', `Ms ${SECRET}`, '20 100 160 120'),
      11: formatField('other', '5 Oak Street', '20 50 160 70'),
    },
  });

  const { outputPath, duplicateCount } = await redactPdf(await writeRawPdf(lease));

  expect(readQpdfJson(outputPath, 'acroform').fields).toMatchObject([
    { fullname: 'other', value: 'u:5 Oak Street', pageposfrom1: 1 },
  ]);
  expect(duplicateCount).toBe(1);
});

test('the uncovered part of a covered annotation stays visible', async () => {
  const lease = buildLease({
    firstPage: '/Annots[<</Subtype/Square/F 4/Rect[70 150 90 255]/AP<</N 9 0 R>>>>]',
    objects: { 9: formatStream('0 0 1 1 re f', '/Subtype/Form/BBox[0 0 1 1]/Length 12') },
  });

  const { outputPath } = await redactPdf(await writeRawPdf(lease));

  expect(getPixel(renderWithPoppler(outputPath), 80, 120)).toEqual([0, 0, 0]);
  expect(dumpObjects(outputPath)).not.toContain('/Square');
});

test('the uncovered words of a covered field stay searchable', async () => {
  const lease = buildLease({
    catalog: '/AcroForm<</Fields[9 0 R]/DR 5 0 R/DA(/F1 12 Tf)>>',
    firstPage: '/Annots[9 0 R]',
    objects: {
      4: formatStream(''),
      9: formatField('a', `Tenant ${SECRET} pays`, '19 245 160 263'),
    },
  });

  const { outputPath } = await redactPdf(await writeRawPdf(lease));

  expect(extractText(outputPath, { pageIndex: 0 }).match(/\w+/g)).toEqual(['Tenant', 'pays']);
});

test('text that a region shows is removed from a wrong position of the same page', async () => {
  const region = { pageIndex: 0, rect: { ...REGION.rect, y: 50 } };

  const { outputPath } = await redactPdf(await writeRawPdf(buildLease()), [region], {
    recognizedText: SECRET,
  });

  expect(extractText(outputPath).match(/Okafor|pays/g)).toEqual(['pays']);
});

test('a short covered word is removed from outside the crop box of another page', async () => {
  const lease = buildLease({
    secondPage: '/CropBox[0 0 300 100]',
    objects: { 4: formatStream(formatText('Tenant Kim')), 8: formatStream(formatText('Ms Kim')) },
  });

  const { outputPath } = await redactPdf(await writeRawPdf(lease));

  expect(dumpObjects(outputPath)).not.toContain('Ms Kim');
});

test('a page is unchanged if it hides only a covered word that the document still shows', async () => {
  const lease = buildLease({
    secondPage: '/CropBox[0 0 300 100]',
    objects: {
      4: formatStream(`${formatText('Tenant the')} ${formatText('the rent', 100)}`),
      8: formatStream(formatText('the rules')),
    },
  });

  const { outputPath } = await redactPdf(await writeRawPdf(lease));

  expect(dumpObjects(outputPath)).toContain('the rules');
});

test('a covered drawing is removed from another page that crops the same content', async () => {
  const path = '61 248 m 77 259 l 95 249 l S';
  const lease = buildLease({
    objects: { 4: formatStream(path), 7: formatPage('/Contents 4 0 R/CropBox[0 0 300 100]') },
  });

  const { outputPath } = await redactPdf(await writeRawPdf(lease));

  expect(dumpObjects(outputPath)).not.toContain(path);
});

test('pictured words are covered text even if their region also has a little text', async () => {
  const region = { pageIndex: 0, rect: { x: 59, y: 100, width: 200, height: 161 } };

  const { matcher } = await redactPdf(await writeRawPdf(buildLease()), [region], {
    recognizedText: 'Lindqvist',
  });

  expect(matcher.replaceMatches(`Lindqvist and ${SECRET}`)).toBe('*** and ***');
});

test('a word that is hyphenated across two covered lines is covered text', async () => {
  const content = `${formatText('Tenant Lind-')} ${formatText('qvist pays', 236)}`;
  const lease = buildLease({ objects: { 4: formatStream(content) } });
  const secondLine = { pageIndex: 0, rect: { x: 19, y: 233, width: 27, height: 12 } };

  const { matcher } = await redactPdf(await writeRawPdf(lease), [REGION, secondLine]);

  expect(matcher.replaceMatches('Ms Lindqvist')).toMatch(/^Ms \*+$/);
});

test('a protected file stays protected', async () => {
  const password = 'abcd1234';
  const encryption = ['--encrypt', password, 'owner', '256', '--'];
  const inputPath = transformWithQpdf(await writeRawPdf(buildLease()), encryption);

  const { outputPath } = await redactPdf(inputPath, [REGION], { password });

  expect(() => extractText(outputPath)).toThrow('Incorrect password');
  expect(extractText(outputPath, { password })).toContain('pays rent');
  expect(extractText(outputPath, { password })).not.toContain(SECRET);
});

test('a pageIndex out of range is refused', async () => {
  const result = redactPdf(await writeRawPdf(buildLease()), [{ ...REGION, pageIndex: 2 }]);

  await expect(result).rejects.toMatchObject({ code: 'invalid_request' });
});
