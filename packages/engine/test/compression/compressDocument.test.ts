import { randomUUID } from 'node:crypto';
import { existsSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { PDFDocument } from '@cantoo/pdf-lib';
import { startEngine } from '@paperdesk/node-host/engineHost';
import { findChangedRect } from '@paperdesk/test-support/bitmap';
import { getFixturePath } from '@paperdesk/test-support/fixtures';
import { readPdfStructure } from '@paperdesk/test-support/pdfStructure';
import { photographPage } from '@paperdesk/test-support/photoPages';
import { extractText, renderWithPoppler } from '@paperdesk/test-support/poppler';
import { encryptWithQpdf } from '@paperdesk/test-support/protectedFixture';
import { getQpdfWarnings } from '@paperdesk/test-support/qpdf';
import { createTemporaryDirectory } from '@paperdesk/test-support/temporaryDirectory';
import { getCoarseDifference, listEmbeddedImages } from '@paperdesk/test-support/testImages';
import { afterAll, expect, test } from 'vitest';

import { createImagePdf, EXACT_IMAGE_VARIANTS, IMAGE_VARIANTS } from './imageVariants';

const rootDirectory = createTemporaryDirectory();
const engine = await startEngine(rootDirectory);
afterAll(async () => {
  await engine.close();
  rmSync(rootDirectory, { recursive: true });
});

function generatePath() {
  return path.join(rootDirectory, `${randomUUID()}.pdf`);
}

function writePdf(bytes) {
  const pdfPath = generatePath();
  writeFileSync(pdfPath, bytes);
  return pdfPath;
}

async function compressPdf(
  inputPath,
  { password, outputPath = generatePath(), ...goal } = {},
  options = {},
) {
  const inputFile = { path: path.basename(inputPath), password };
  await engine.call(
    'compressDocument',
    { ...goal, inputFile, outputPath: path.basename(outputPath) },
    options,
  );
  return outputPath;
}

/** Appends two photos to a file that has text, fields, links and an outline. */
async function writeFormWithPhotos(pageSize = [595, 842]) {
  const formPath = getFixturePath('linked-form-a.pdf');
  const document = await PDFDocument.load(readFileSync(formPath));
  for (const scale of [2, 1.6]) {
    const image = await document.embedJpg(
      new Uint8Array(await photographPage(formPath, { scale })),
    );
    document.addPage(pageSize).drawImage(image, image.scaleToFit(...pageSize));
  }
  return writePdf(await document.save());
}

const photosPath = await writeFormWithPhotos();

test.each([0.1, 0.3, 0.6, 0.95])(
  'a target of %f times the size is 80 to 100 percent used',
  async (ratio) => {
    const maxBytes = Math.round(ratio * statSync(photosPath).size);

    const { size } = statSync(await compressPdf(photosPath, { maxBytes }));

    expect(size).toBeLessThanOrEqual(maxBytes);
    expect(size).toBeGreaterThan(0.8 * maxBytes);
  },
);

test('text, fields, the outline and pages without images are unchanged', async () => {
  const outputPath = await compressPdf(photosPath);

  expect(getQpdfWarnings(outputPath)).toEqual([]);
  expect(extractText(outputPath)).toBe(extractText(photosPath));
  expect(readPdfStructure(outputPath)).toEqual(readPdfStructure(photosPath));
  expect(findChangedRect(renderWithPoppler(photosPath), renderWithPoppler(outputPath))).toBeNull();
});

test('each lower preset gives a smaller file', async () => {
  const paths = await Promise.all(
    ['high', 'medium', 'low'].map((preset) => compressPdf(photosPath, { preset })),
  );

  const [high, medium, low] = paths.map((outputPath) => statSync(outputPath).size);
  expect(medium).toBeLessThan(high);
  expect(low).toBeLessThan(medium);
});

test.each([
  ['A4 pages', photosPath],
  ['pages as large as their pixels', await writeFormWithPhotos([1190, 1684])],
])('an unreachable target stops at 100 pixels per inch of A4 on %s', async (_, inputPath) => {
  const outputPath = await compressPdf(inputPath, { maxBytes: 1000 });

  expect(listEmbeddedImages(outputPath).map(({ height }) => height)).toEqual([1169, 1169]);
});

test('a file within the target is copied as it is', async () => {
  const outputPath = await compressPdf(photosPath, { maxBytes: statSync(photosPath).size });

  expect(readFileSync(outputPath).equals(readFileSync(photosPath))).toBe(true);
});

test('a higher preset does not enlarge a reduced file', async () => {
  const reducedPath = await compressPdf(photosPath, { preset: 'low' });

  const outputPath = await compressPdf(reducedPath, { preset: 'high' });

  expect(statSync(outputPath).size).toBeLessThanOrEqual(statSync(reducedPath).size);
});

test('a protected file meets the target with its encryption', async () => {
  const [protectedPath, password] = [generatePath(), 'secret'];
  encryptWithQpdf(photosPath, protectedPath, password);

  const outputPath = await compressPdf(protectedPath, { password, maxBytes: 100_000 });

  expect(statSync(outputPath).size).toBeLessThanOrEqual(100_000);
  expect(getQpdfWarnings(outputPath, { password })).toEqual([]);
  expect(() => extractText(outputPath)).toThrow('Incorrect password');
});

test('cancellation writes no file', async () => {
  const controller = new AbortController();
  const options = { signal: controller.signal, onProgress: () => controller.abort() };
  const outputPath = generatePath();

  const compression = compressPdf(photosPath, { outputPath }, options);

  await expect(compression).rejects.toMatchObject({ code: 'cancelled' });
  expect(existsSync(outputPath)).toBe(false);
});

test.each(Object.keys(IMAGE_VARIANTS))(
  'the %s variant shrinks and keeps its colors',
  async (name) => {
    const inputPath = writePdf(await createImagePdf(IMAGE_VARIANTS[name]));

    const outputPath = await compressPdf(inputPath);

    const difference = await getCoarseDifference(
      renderWithPoppler(inputPath),
      renderWithPoppler(outputPath),
    );
    expect(statSync(outputPath).size).toBeLessThan(statSync(inputPath).size / 2);
    // PDFium and Poppler approximate DeviceCMYK differently.
    expect(difference).toBeLessThan(name === 'CMYK JPEG' ? 8 : 2);
  },
);

test.each(Object.keys(EXACT_IMAGE_VARIANTS))('the %s variant is not recompressed', async (name) => {
  const inputPath = writePdf(await createImagePdf(EXACT_IMAGE_VARIANTS[name]));

  const outputPath = await compressPdf(inputPath, { maxBytes: 1000 });

  expect(listEmbeddedImages(outputPath)).toEqual(listEmbeddedImages(inputPath));
});
