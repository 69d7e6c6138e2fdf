import { writeFileSync } from 'node:fs';

import { getMeanDifference } from '@paperdesk/test-support/bitmap';
import { runCommand } from '@paperdesk/test-support/command';
import { decodeImage } from '@paperdesk/test-support/decodeImage';
import sharp from 'sharp';
import { expect, test } from 'vitest';

import { createPhotoPage } from '../support/photoPage';
import { setUpWebKitEngine } from '../support/setUpEngine';

const MEAN_GRAY = 191;

const { engine, resolvePath } = await setUpWebKitEngine();

/** Black lines of `lineWidth` pixels cover a quarter of the scan. */
async function writeStripedScan(path, { width, height, lineWidth, ...pageOptions }) {
  const raw = { width, height, channels: 3 };
  const lineBytes = lineWidth * raw.channels;
  const period = Buffer.alloc(4 * lineBytes, 255).fill(0, 0, lineBytes);
  const pixels = Buffer.alloc(width * height * raw.channels, period);
  const jpeg = await sharp(pixels, { raw }).jpeg({ quality: 100 }).toBuffer();
  const imageEntries = { Width: width, Height: height };
  writeFileSync(resolvePath(path), await createPhotoPage({ jpeg, imageEntries, ...pageOptions }));
}

async function getDifferenceFromMeanGray(imagePath) {
  const bitmap = await decodeImage(resolvePath(imagePath));
  const expected = { ...bitmap, data: Buffer.alloc(bitmap.data.length, MEAN_GRAY) };
  return getMeanDifference(bitmap, expected);
}

test('WebKit skips no thin line of a scan that is exported at a small scale', async () => {
  const pageEntries = { CropBox: [100, 100, 300, 200] };
  await writeStripedScan('scan.pdf', { width: 3000, height: 2000, lineWidth: 1, pageEntries });

  await engine.call('exportPages', {
    inputFile: { path: 'scan.pdf' },
    pages: [{ pageIndex: 0, outputPath: 'scan.png' }],
    scale: 1,
    imageFormat: 'png',
  });

  expect(await getDifferenceFromMeanGray('scan.png')).toBeLessThan(2);
});

test('WebKit skips no thin line of a scan that is encoded far below its decoded size', async () => {
  const content = 'q 160 0 0 4 50 60 cm /Photo Do Q';
  await writeStripedScan('dense.pdf', { width: 16_000, height: 400, lineWidth: 8, content });

  await engine.call('compressDocument', {
    inputFile: { path: 'dense.pdf' },
    preset: 'low',
    outputPath: 'reduced.pdf',
  });

  runCommand('pdfimages', ['-j', resolvePath('reduced.pdf'), resolvePath('reduced')]);
  expect(await getDifferenceFromMeanGray('reduced-000.jpg')).toBeLessThan(2);
});
