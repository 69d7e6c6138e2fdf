import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { launchChromium } from '@paperdesk/node-host/chromiumLauncher';
import { findChangedRect, getMeanDifference } from '@paperdesk/test-support/bitmap';
import { runCommand } from '@paperdesk/test-support/command';
import { listCorpusFiles } from '@paperdesk/test-support/corpus';
import { getFixturePath } from '@paperdesk/test-support/fixtures';
import { renderWithPoppler } from '@paperdesk/test-support/poppler';
import { getPageCount, getQpdfWarnings } from '@paperdesk/test-support/qpdf';
import type { Page } from 'playwright-core';
import sharp from 'sharp';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';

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
let devCommand, browser, page, displayedRects, sharedFileName;

function pressButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true }).click();
}

async function pickFiles(page: Page, buttonName: string, filePaths: string[]) {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressButton(page, buttonName),
  ]);
  await fileChooser.setFiles(filePaths);
}

async function dragMouse(page: Page, [x, y]: number[], [deltaX, deltaY]: number[]) {
  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.mouse.move(x + deltaX, y + deltaY, { steps: 12 });
  await page.mouse.up();
}

async function shareDocument(page: Page, outputPath: string) {
  const [download] = await Promise.all([page.waitForEvent('download'), pressButton(page, 'Share')]);
  await download.saveAs(outputPath);
  return download.suggestedFilename();
}

async function drawSignature(page: Page) {
  const pad = page.getByLabel('Signature pad');
  await pad.hover();
  const { x, y } = await pad.boundingBox();
  await dragMouse(page, [x + 40, y + 40], [200, 80]);
  await dragMouse(page, [x + 40, y + 120], [200, -80]);
}

/** Returns the screen rectangles of page 1 and of the signature at the time of Apply. */
async function signFirstPage(page: Page) {
  await pressButton(page, 'Sign');
  await drawSignature(page);
  await pressButton(page, 'Save');
  const signature = page.getByLabel('Placed signature');
  await signature.hover();
  const signatureRect = await signature.boundingBox();
  const pageRect = await page.getByTestId('page-0').last().boundingBox();
  await pressButton(page, 'Apply');
  await page.getByRole('dialog').getByRole('button', { name: 'Apply' }).click();
  return { signatureRect, pageRect };
}

beforeAll(async () => {
  devCommand = await startDevCommand(path.join(outputDirectory, 'storage'));
  // Skia needs WebGL, which a machine without a GPU provides only in software.
  browser = await launchChromium(['--enable-unsafe-swiftshader']);
  page = await browser.newPage({ viewport: { width: 390, height: 844 }, locale: 'en-GB' });
  page.setDefaultTimeout(90_000);
  page.on('pageerror', (error) => pageErrors.push(error));
  // Without its socket, Fast Refresh cannot reload the page when a file is saved during the run.
  await page.routeWebSocket('**/hot', () => {});
  await page.goto(devCommand.previewUrl, { timeout: FLOW_TIMEOUT_MS });

  await pickFiles(page, 'Photo to PDF', photoPaths);
  await pressButton(page, 'Create PDF');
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

// Jest fires each gesture on its own, so only a browser shows how gestures compete.
describe('competing gestures', () => {
  const POLL_OPTIONS = { timeout: 30_000 };
  const FORM_WIDTH = 612;
  /** The center of a link to a later page, in display points. */
  const LINK_CENTER = [122, 212];

  function getPageRect() {
    return page.getByTestId('page-0').last().boundingBox();
  }

  async function tapLink() {
    const { x, y, width } = await getPageRect();
    const [linkX, linkY] = LINK_CENTER.map((points) => (points * width) / FORM_WIDTH);
    await page.mouse.click(x + linkX, y + linkY);
  }

  beforeEach(async () => {
    await page.reload();
    await page.getByRole('tab', { name: 'Create' }).click();
    await pickFiles(page, 'Import PDF', [getFixturePath('linked-form-a.pdf')]);
    await page.getByTestId('page-image-0').waitFor();
  });

  test('dragging the resize handle resizes the signature without scrolling', async () => {
    await pressButton(page, 'Sign');
    await pressButton(page, 'Place signature 1');
    const signature = page.getByLabel('Placed signature');
    await signature.hover();
    const [pageRect, { width }] = [await getPageRect(), await signature.boundingBox()];
    const handle = await page.getByTestId('resize-handle').boundingBox();

    await dragMouse(page, [handle.x + handle.width / 2, handle.y + handle.height / 2], [-40, -40]);

    await expect
      .poll(async () => (await signature.boundingBox()).width, POLL_OPTIONS)
      .toBeLessThan(width - 20);
    expect(await getPageRect()).toEqual(pageRect);
  });

  test('a tap on a link fires while a focused field disables the double tap', async () => {
    await pressButton(page, 'Fill in');
    // The zoom to the field, which comes with this bar, moves the link out of view.
    await page.getByText('Field 1 of').hover();
    await pressButton(page, 'Page 1 of 3');
    await page.getByLabel('Page number').fill('1');
    await pressButton(page, 'Go');
    await page.getByText('Field 1 of').hover();
    await expect.poll(async () => (await getPageRect()).y, POLL_OPTIONS).toBeGreaterThan(0);

    await tapLink();

    const pageIndicator = page.getByRole('button', { name: /^Page \d of 3$/ });
    await expect.poll(() => pageIndicator.textContent(), POLL_OPTIONS).not.toBe('1 of 3');
  });
});

test('a list of 300 pages stays virtualized under another screen', async () => {
  const reportPath = path.join(outputDirectory, 'report.pdf');
  const pageNumbers = Array(300).fill(1).join();
  runCommand('qpdf', [
    '--empty',
    '--pages',
    getFixturePath('one-page.pdf'),
    pageNumbers,
    '--',
    reportPath,
  ]);
  await page.reload();
  await page.getByRole('tab', { name: 'Create' }).click();
  await pickFiles(page, 'Import PDF', [reportPath]);
  await pressButton(page, 'Pages');

  await pressButton(page, 'Split');

  await page.getByLabel('Page ranges').click();
  expect(await page.getByRole('checkbox', { includeHidden: true }).count()).toBeLessThan(100);
});
