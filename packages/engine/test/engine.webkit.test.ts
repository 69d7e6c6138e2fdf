import { findChangedRect, getMeanDifference } from '@paperdesk/test-support/bitmap';
import { decodeImage } from '@paperdesk/test-support/decodeImage';
import { extractText, renderWithPoppler } from '@paperdesk/test-support/poppler';
import { getQpdfWarnings } from '@paperdesk/test-support/qpdf';
import { writeScannedPdf, writeTextPdf } from '@paperdesk/test-support/scanFixture';
import {
  createQuadrantImage,
  getQuadrantColors,
  QUADRANT_COLORS,
} from '@paperdesk/test-support/testImages';
import { expect, test } from 'vitest';

import { setUpWebKitEngine } from './support/setUpEngine';

const inputFile = { path: 'geometry-matrix.pdf' };
const { engine, resolvePath } = await setUpWebKitEngine(inputFile.path);
const originalBitmap = renderWithPoppler(resolvePath(inputFile.path));

test.each(['png', 'jpg'])('WebKit renders a page as %s', async (imageFormat) => {
  const { imageBase64 } = await engine.call('renderPage', {
    inputFile,
    pageIndex: 0,
    scale: 1,
    imageFormat,
  });

  const bitmap = await decodeImage(Buffer.from(imageBase64, 'base64'));
  expect(getMeanDifference(bitmap, originalBitmap)).toBeLessThan(0.5);
});

test('WebKit writes a signature', async () => {
  const rect = { x: 100, y: 100, width: 120, height: 40 };
  const signatures = [
    { pageIndex: 0, rect, svgPath: 'M0 0V10H30', color: '#0000ff', strokeWidth: 1.5 },
  ];

  await engine.call('applySignatures', { inputFile, signatures, outputPath: 'signed.pdf' });

  const changedRect = findChangedRect(originalBitmap, renderWithPoppler(resolvePath('signed.pdf')));
  expect(changedRect).toEqual({ x: 99, y: 459, width: 122, height: 42 });
  expect(getQpdfWarnings(resolvePath('signed.pdf'))).toEqual([]);
});

test('WebKit encrypts a document', async () => {
  await engine.call('encryptDocument', {
    inputFile,
    newPassword: 'secret',
    outputPath: 'protected.pdf',
  });

  const bitmap = renderWithPoppler(resolvePath('protected.pdf'), { password: 'secret' });
  expect(findChangedRect(originalBitmap, bitmap)).toBeNull();
  expect(() => renderWithPoppler(resolvePath('protected.pdf'))).toThrow('Incorrect password');
});

test.each(['jpg', 'png', 'webp'])('WebKit converts a %s image', async (extension) => {
  const images = [{ path: `image.${extension}` }];
  const outputPath = `${extension}.pdf`;
  await createQuadrantImage().toFile(resolvePath(images[0].path));

  await engine.call('createFromImages', { images, pageSize: 'Fit', marginPoints: 0, outputPath });

  expect(getQuadrantColors(renderWithPoppler(resolvePath(outputPath)))).toEqual(QUADRANT_COLORS);
});

test('WebKit recognizes a scan and redacts a word of it', async () => {
  const regions = [{ pageIndex: 0, rect: { x: 178, y: 94, width: 56, height: 22 } }];
  await writeTextPdf(resolvePath('text.pdf'));
  await writeScannedPdf(resolvePath('text.pdf'), resolvePath('scan.pdf'));

  await engine.call('recognizeText', { inputFile: { path: 'scan.pdf' }, outputPath: 'ocr.pdf' });
  await engine.call('redactRegions', {
    inputFile: { path: 'ocr.pdf' },
    regions,
    outputPath: 'redacted.pdf',
  });

  expect(extractText(resolvePath('ocr.pdf'))).toContain('tenant Margaret Okafor');
  expect(extractText(resolvePath('redacted.pdf'))).toMatch(/tenant Margaret\s+agrees/);
});
