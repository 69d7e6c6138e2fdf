import { readFileSync } from 'node:fs';

import { findChangedRect, getMeanDifference } from '@paperdesk/test-support/bitmap';
import { decodeImage } from '@paperdesk/test-support/decodeImage';
import { getFixturePath } from '@paperdesk/test-support/fixtures';
import { renderWithPoppler } from '@paperdesk/test-support/poppler';
import { dumpObjects } from '@paperdesk/test-support/qpdf';
import {
  createQuadrantImage,
  createSolidImage,
  getColorName,
  getQuadrantColors,
  listEmbeddedImages,
  QUADRANT_COLORS,
} from '@paperdesk/test-support/testImages';
import { describe, expect, test } from 'vitest';

import { setUpImageEngine } from './imageEngine';

const { writeImage, createPdf, convertImage, createPreview } = await setUpImageEngine();
const jpeg = await createQuadrantImage().jpeg().toBuffer();

function repeatImage(count) {
  return Array(count).fill({ path: writeImage(jpeg) });
}

describe.each(['jpeg', 'png', 'webp'])('%s', (format) => {
  describe.each([1, 2, 3, 4, 5, 6, 7, 8])('with EXIF orientation %i', async (orientation) => {
    const bytes = await createQuadrantImage().withMetadata({ orientation })[format]().toBuffer();
    const expected = await decodeImage(bytes);
    const expectedSize = { width: expected.width, height: expected.height };

    test('becomes an upright page', async () => {
      const page = renderWithPoppler(await convertImage(bytes));

      expect(page).toMatchObject(expectedSize);
      expect(getQuadrantColors(page)).toEqual(getQuadrantColors(expected));
    });

    test('has an upright preview', async () => {
      const { size, previewPath } = await createPreview(bytes);

      expect(size).toEqual(expectedSize);
      expect(getQuadrantColors(await decodeImage(previewPath))).toEqual(
        getQuadrantColors(expected),
      );
    });
  });

  test('leaves no EXIF data in the PDF', async () => {
    const exif = { IFD0: { Artist: 'SECRET' }, IFD3: { GPSMapDatum: 'SECRET' } };
    const bytes = await createQuadrantImage().withExif(exif)[format]().toBuffer();

    expect(dumpObjects(await convertImage(bytes))).not.toMatch(/SECRET|Exif/);
  });
});

test('the invalid EXIF orientation 0 is ignored', async () => {
  const bytes = readFileSync(getFixturePath('orientation-zero.jpg'));

  const page = renderWithPoppler(await convertImage(bytes));

  expect(getMeanDifference(page, await decodeImage(bytes))).toBeLessThan(3);
});

test.each([
  [90, ['yellow', 'green', 'blue', 'red']],
  [180, ['blue', 'yellow', 'red', 'green']],
  [-90, ['red', 'blue', 'green', 'yellow']],
])('a rotation by %i degrees follows a mirrored orientation', async (rotationDegrees, expected) => {
  const bytes = await createQuadrantImage().withMetadata({ orientation: 2 }).jpeg().toBuffer();

  const page = renderWithPoppler(await convertImage(bytes, { rotationDegrees }));

  expect(getQuadrantColors(page)).toEqual(expected);
});

test.each([
  ['progressive JPEG', (image) => image.jpeg({ progressive: true })],
  ['grayscale JPEG', (image) => image.toColorspace('b-w').jpeg()],
  ['Display P3 JPEG', (image) => image.withIccProfile('p3').jpeg()],
  ['CMYK JPEG with a profile', (image) => image.withIccProfile('cmyk').jpeg()],
  ['Display P3 PNG', (image) => image.withIccProfile('p3').png()],
  ['16-bit PNG', (image) => image.toColorspace('rgb16').png()],
  ['palette PNG', (image) => image.png({ palette: true, colors: 4 })],
  ['interlaced PNG', (image) => image.png({ progressive: true })],
  ['translucent Display P3 PNG', (image) => image.ensureAlpha(0.5).withIccProfile('p3').png()],
  ['transparent PNG', (image) => image.ensureAlpha(0).png()],
  ['lossless WebP', (image) => image.webp({ lossless: true })],
  ['translucent WebP', (image) => image.ensureAlpha(0.5).webp()],
])('a %s keeps its colors', async (_name, encodeImage) => {
  const bytes = await encodeImage(createQuadrantImage(400, 300)).toBuffer();

  const page = renderWithPoppler(await convertImage(bytes));

  expect(getMeanDifference(page, await decodeImage(bytes))).toBeLessThan(3);
});

test('a CMYK JPEG without a profile is not inverted', async () => {
  const bytes = await createQuadrantImage().toColorspace('cmyk').jpeg().toBuffer();

  expect(getQuadrantColors(renderWithPoppler(await convertImage(bytes)))).toEqual(QUADRANT_COLORS);
});

test('a JPEG is embedded without re-encoding', async () => {
  const scan = jpeg.subarray(jpeg.indexOf(Buffer.of(0xff, 0xda)));

  expect(readFileSync(await convertImage(jpeg)).includes(scan)).toBe(true);
});

test('a PNG with alpha keeps its resolution above the canvas limit', async () => {
  const bytes = await createQuadrantImage(5000, 3500).ensureAlpha().png().toBuffer();

  const pdfPath = await convertImage(bytes);

  expect(listEmbeddedImages(pdfPath)).toMatchObject([{ width: 5000, height: 3500 }]);
  expect(getQuadrantColors(renderWithPoppler(pdfPath, { scale: 0.05 }))).toEqual(QUADRANT_COLORS);
});

test('an image is centered within the margin', async () => {
  const page = renderWithPoppler(
    await convertImage(jpeg, { pageSize: 'Letter', marginPoints: 36 }),
  );

  const blankPage = { ...page, data: Buffer.alloc(page.data.length, 255) };
  const [width, height] = [540, 360].map((length) => expect.closeTo(length, -0.5));
  expect(findChangedRect(blankPage, page)).toEqual({ x: 36, y: 216, width, height });
});

test('a panorama stays within the page size limit of 14,400 units', async () => {
  const pdfPath = await convertImage(await createQuadrantImage(16_000, 20).jpeg().toBuffer());

  expect(dumpObjects(pdfPath)).toMatch(/MediaBox \[\s+0\s+0\s+8000\s+10\s+\].*UserUnit 2/s);
});

test('pages follow the order of the images', async () => {
  const files = await Promise.all(
    QUADRANT_COLORS.map((name) => createSolidImage(name).png().toBuffer()),
  );

  const pdfPath = await createPdf({ images: files.map((bytes) => ({ path: writeImage(bytes) })) });

  const pages = files.map((_, pageIndex) => renderWithPoppler(pdfPath, { pageIndex }));
  expect(pages.map((page) => getColorName(page))).toEqual(QUADRANT_COLORS);
});

test.each([
  ['truncated', jpeg.subarray(0, -20)],
  ['empty', Buffer.alloc(0)],
  ['text', Buffer.from('not an image')],
])('the error for a file that is %s names its path', async (_name, bytes) => {
  const path = writeImage(bytes);

  await expect(createPdf({ images: [...repeatImage(1), { path }] })).rejects.toMatchObject({
    code: 'unreadable_image',
    message: expect.stringContaining(path),
  });
});

test('100 images report progress up to their count', async () => {
  const reports = [];

  await createPdf({ images: repeatImage(100) }, { onProgress: (report) => reports.push(report) });

  expect(reports.at(-1)).toEqual({ completedCount: 100, totalCount: 100 });
});

test('101 images exceed the limit', async () => {
  await expect(createPdf({ images: repeatImage(101) })).rejects.toMatchObject({
    code: 'limit_exceeded',
  });
});

test('a running conversion can be cancelled', async () => {
  const controller = new AbortController();
  const options = { signal: controller.signal, onProgress: () => controller.abort() };

  await expect(createPdf({ images: repeatImage(100) }, options)).rejects.toMatchObject({
    code: 'cancelled',
  });
});
