import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { launchChromium } from '@paperdesk/node-host/chromiumLauncher';
import { findChangedRect, getMeanDifference } from '@paperdesk/test-support/bitmap';
import { listCorpusFiles } from '@paperdesk/test-support/corpus';
import { renderWithPoppler } from '@paperdesk/test-support/poppler';
import { getPageCount, getQpdfWarnings } from '@paperdesk/test-support/qpdf';
import type { Page } from 'playwright-core';
import sharp from 'sharp';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { startDevCommand } from './devCommand';

/** Includes Metro's first bundle. */
const FLOW_TIMEOUT_MS = 900_000;
/** The touch target of a placed signature extends this far beyond its ink. */
const TOUCH_OUTSET = 24;
const THUMBNAIL_SIZE = { width: 60, height: 85 };

const photoPaths = listCorpusFiles('images')
  .filter((file) => file.documentCorners)
  .slice(0, 3)
  .map((file) => file.absolutePath);
const outputDirectory = mkdtempSync(path.join(tmpdir(), 'paperdesk-browser-'));
const unsignedPath = path.join(outputDirectory, 'unsigned.pdf');
const signedPath = path.join(outputDirectory, 'signed.pdf');
const pageErrors = [];
let devCommand, browser, displayedRects, sharedFileName;

function pressButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true }).click();
}

async function createPdfFromPhotos(page: Page) {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressButton(page, 'Photo to PDF'),
  ]);
  await fileChooser.setFiles(photoPaths);
  await pressButton(page, 'Create PDF');
}

async function shareDocument(page: Page, outputPath: string) {
  const [download] = await Promise.all([page.waitForEvent('download'), pressButton(page, 'Share')]);
  await download.saveAs(outputPath);
  return download.suggestedFilename();
}

async function drawSignature(page: Page) {
  const pad = page.getByLabel('Signature pad');
  for (const [startY, endY] of [
    [40, 120],
    [120, 40],
  ]) {
    await pad.hover({ position: { x: 40, y: startY } });
    const { x, y } = await pad.boundingBox();
    await page.mouse.down();
    await page.mouse.move(x + 240, y + endY, { steps: 12 });
    await page.mouse.up();
  }
}

/** Returns the screen rectangles of page 1 and of the signature at the time of Apply. */
async function signFirstPage(page: Page) {
  await pressButton(page, 'Sign');
  await drawSignature(page);
  await pressButton(page, 'Save');
  const signature = page.getByLabel('Placed signature');
  await signature.hover();
  const signatureRect = await signature.boundingBox();
  const pageRect = await page.getByTestId('page-image-0').last().boundingBox();
  await pressButton(page, 'Apply');
  await page.getByRole('dialog').getByRole('button', { name: 'Apply' }).click();
  return { signatureRect, pageRect };
}

beforeAll(async () => {
  devCommand = await startDevCommand(path.join(outputDirectory, 'storage'));
  // Skia needs WebGL, which a machine without a GPU provides only in software.
  browser = await launchChromium(['--enable-unsafe-swiftshader']);
  const page = await browser.newPage({ viewport: { width: 390, height: 844 }, locale: 'en-GB' });
  page.setDefaultTimeout(90_000);
  page.on('pageerror', (error) => pageErrors.push(error));
  // Without its socket, Fast Refresh cannot reload the page when a file is saved during the run.
  await page.routeWebSocket('**/hot', () => {});
  await page.goto(devCommand.previewUrl, { timeout: FLOW_TIMEOUT_MS });

  await createPdfFromPhotos(page);
  await shareDocument(page, unsignedPath);
  displayedRects = await signFirstPage(page);
  sharedFileName = await shareDocument(page, signedPath);
}, FLOW_TIMEOUT_MS);

afterAll(async () => {
  await browser?.close();
  await devCommand?.interrupt();
  rmSync(outputDirectory, { recursive: true, force: true });
});

test('the flow throws no error in the page', () => {
  expect(pageErrors).toEqual([]);
});

test('the shared file has the default document name', () => {
  expect(sharedFileName).toMatch(/^Scan \d{4}-\d\d-\d\d \d{4}\.pdf$/);
});

test('the shared file is a well-formed PDF of three pages', () => {
  expect(getQpdfWarnings(signedPath)).toEqual([]);
  expect(getPageCount(signedPath)).toBe(3);
});

test.each([0, 1, 2])('the page at index %i shows its photo', async (pageIndex) => {
  const { data, ...size } = renderWithPoppler(signedPath, { pageIndex });
  const images = [
    sharp(data, { raw: { ...size, channels: 3 } }),
    sharp(photoPaths[pageIndex]).autoOrient().flatten({ background: 'white' }),
  ];

  const [actual, expected] = await Promise.all(
    images.map(async (image) => {
      const resized = image.resize({ ...THUMBNAIL_SIZE, fit: 'contain', background: 'white' });
      return { ...THUMBNAIL_SIZE, data: await resized.raw().toBuffer() };
    }),
  );

  expect(getMeanDifference(actual, expected)).toBeLessThan(8);
});

test('the signature is written where it was displayed', () => {
  const { signatureRect, pageRect } = displayedRects;
  const [before, after] = [unsignedPath, signedPath].map((pdfPath) => renderWithPoppler(pdfPath));
  const scale = before.width / pageRect.width;
  const expectPoints = (screenLength) => expect.closeTo(screenLength * scale, -1);

  expect(findChangedRect(before, after)).toEqual({
    x: expectPoints(signatureRect.x + TOUCH_OUTSET - pageRect.x),
    y: expectPoints(signatureRect.y + TOUCH_OUTSET - pageRect.y),
    width: expectPoints(signatureRect.width - 2 * TOUCH_OUTSET),
    height: expectPoints(signatureRect.height - 2 * TOUCH_OUTSET),
  });
});
