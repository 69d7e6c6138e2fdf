import { randomUUID } from 'node:crypto';
import { existsSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { PDFDocument } from '@cantoo/pdf-lib';
import { findChangedRect } from '@paperdesk/test-support/bitmap';
import { getFixturePath } from '@paperdesk/test-support/fixtures';
import { readPdfStructure } from '@paperdesk/test-support/pdfStructure';
import { photographPage } from '@paperdesk/test-support/photoPages';
import { extractText, renderWithPoppler } from '@paperdesk/test-support/poppler';
import { encryptWithQpdf } from '@paperdesk/test-support/protectedFixture';
import { getQpdfWarnings } from '@paperdesk/test-support/qpdf';
import { getCoarseDifference, listEmbeddedImages } from '@paperdesk/test-support/testImages';
import { beforeAll, describe, expect, test } from 'vitest';

import { setUpEngine } from '../support/setUpEngine';
import { createImagePdf, EXACT_IMAGE_VARIANTS, IMAGE_VARIANTS } from './imageVariants';

const { engine, resolvePath } = await setUpEngine();

function generatePath() {
  return resolvePath(`${randomUUID()}.pdf`);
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

const formPath = getFixturePath('linked-form-a.pdf');
const photos = await Promise.all([2, 1.6].map((scale) => photographPage(formPath, { scale })));

/** Appends two photos to a file that has text, fields, links and an outline. */
async function writeFormWithPhotos(pageSize = [595, 842]) {
  const document = await PDFDocument.load(readFileSync(formPath));
  for (const photo of photos) {
    const image = await document.embedJpg(new Uint8Array(photo));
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

describe('presets', () => {
  const outputPaths = {};

  beforeAll(async () => {
    for (const preset of ['high', 'medium', 'low']) {
      outputPaths[preset] = await compressPdf(photosPath, { preset });
    }
  });

  test('the output is well-formed', () => {
    expect(getQpdfWarnings(outputPaths.medium)).toEqual([]);
  });

  test.each([
    ['text', extractText],
    ['fields and outline', readPdfStructure],
  ])('the output has the same %s', (_description, readContent) => {
    expect(readContent(outputPaths.medium)).toEqual(readContent(photosPath));
  });

  test('a page without images has the same pixels', () => {
    const outputPage = renderWithPoppler(outputPaths.medium);

    expect(findChangedRect(renderWithPoppler(photosPath), outputPage)).toBeNull();
  });

  test.each([
    ['medium', 'high'],
    ['low', 'medium'],
  ])('%s gives a smaller file than %s', (preset, higherPreset) => {
    expect(statSync(outputPaths[preset]).size).toBeLessThan(
      statSync(outputPaths[higherPreset]).size,
    );
  });

  test('a higher preset does not enlarge a reduced file', async () => {
    const outputPath = await compressPdf(outputPaths.low, { preset: 'high' });

    expect(statSync(outputPath).size).toBeLessThanOrEqual(statSync(outputPaths.low).size);
  });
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
