import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';

import { findBackgroundPhoto } from '@paperdesk/pdf/images/backgroundPhoto';
import { openDocument } from '@paperdesk/pdf/pdfium/openDocument';
import { PageLoader } from '@paperdesk/pdf/pdfium/pageLoader';
import { loadPdfium } from '@paperdesk/pdf/pdfium/pdfium';
import { createQuadrantImage } from '@paperdesk/test-support/testImages';
import { expect, onTestFinished, test } from 'vitest';

import {
  BROWSER_PAGES,
  createPhotoPage,
  getDifferenceFromPdfium,
  MAX_MEAN_DIFFERENCE,
  PDFIUM_PAGES,
} from '../support/photoPage';
import { setUpEngine } from '../support/setUpEngine';

const wasmPath = createRequire(import.meta.url).resolve('@embedpdf/pdfium/pdfium.wasm');
const pdfium = await loadPdfium(readFileSync(wasmPath));
const host = await setUpEngine();

async function findPhoto(options) {
  const document = openDocument(pdfium, await createPhotoPage(options));
  onTestFinished(document.close);
  const pageHandle = new PageLoader(document).loadPage(0);
  return findBackgroundPhoto(document, { pageIndex: 0, pageHandle });
}

test.each(BROWSER_PAGES)('a page with %s has a background photo', async (_, options) => {
  expect(await findPhoto(options)).toMatchObject({ width: 3000, height: 2000 });
});

test.each(PDFIUM_PAGES)('a page with %s has no background photo', async (_, options) => {
  expect(await findPhoto(options)).toBeNull();
});

test('a photo of 30 megapixels is not a background photo', async () => {
  const imageEntries = { Width: 6720, Height: 4480 };
  const jpeg = await createQuadrantImage()
    .resize(imageEntries.Width, imageEntries.Height)
    .jpeg({ optimiseCoding: false })
    .toBuffer();

  expect(await findPhoto({ jpeg, imageEntries })).toBeNull();
});

test.each(BROWSER_PAGES)('a page with %s looks as PDFium draws it', async (_, options) => {
  expect(await getDifferenceFromPdfium(host, options)).toBeLessThan(MAX_MEAN_DIFFERENCE);
});
