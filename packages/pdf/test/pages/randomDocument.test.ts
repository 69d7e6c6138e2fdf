import { findChangedRect } from '@paperdesk/test-support/bitmap';
import { hashPages } from '@paperdesk/test-support/pageHashes';
import { renderWithPoppler } from '@paperdesk/test-support/poppler';
import { dumpObjects } from '@paperdesk/test-support/qpdf';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { loadDocument } from '../../src/document/loadDocument';
import { assembleDocument } from '../../src/pages/assembleDocument';
import { redactPdf } from '../redaction/redactPdf';
import { readSource, signPdf, writePdf } from '../support/pdfFiles';
import { writeRawPdf } from '../support/rawPdf';
import {
  buildDocument,
  documentArbitrary,
  getMarker,
  getPageMarker,
  pageIndexArbitrary,
} from './randomDocument';

/** By default, fast-check biases the first runs to small values, which share little. */
const PARAMETERS = { seed: 1, numRuns: 10, unbiased: true };
/** Covers the page content of a generated document, and none of its annotations. */
const CONTENT_RECT = { x: 0, y: 0, width: 300, height: 100 };
const PAGE_RECT = { ...CONTENT_RECT, height: 300 };
/** Overlaps every annotation, each of which then repeats the signature. */
const SIGNATURE_RECT = { x: 5, y: 215, width: 290, height: 20 };
/** Poppler's downscaling darkens the white of a replacement page by this much. */
const RESAMPLING_TOLERANCE = 2;

const inputArbitrary = fc.record({
  document: documentArbitrary,
  signedPageIndexes: fc.uniqueArray(pageIndexArbitrary, { maxLength: 2 }),
});

/** Returns the file's path, and the marker of each drawing and signature with the pages that show it. */
async function writeInput({ document, signedPageIndexes }) {
  let inputPath = await writeRawPdf(buildDocument(document));
  const items = document.drawings.map(({ pageIndexes, annotation }, drawingIndex) => ({
    marker: getMarker(drawingIndex),
    pageIndexes,
    isAnnotation: annotation !== null,
  }));
  for (const pageIndex of document.pageScopes.keys()) {
    items.push({ marker: getPageMarker(pageIndex), pageIndexes: [pageIndex] });
  }
  for (const pageIndex of signedPageIndexes) {
    const blue = 3 * (pageIndex + 1);
    const color = `#3366${blue.toString(16).repeat(2)}`;
    inputPath = await signPdf(inputPath, { pageIndex, color, rect: SIGNATURE_RECT });
    items.push({ marker: `0.2 0.4 ${blue / 15} RG`, pageIndexes: [pageIndex], isSignature: true });
  }
  return { inputPath, items };
}

function expectMarkers(outputPath, items, isRetained) {
  const dump = dumpObjects(outputPath);
  expect(items.filter(({ marker }) => dump.includes(marker))).toEqual(items.filter(isRetained));
}

test('each output has exactly the content of its pages, and renders them unchanged', async () => {
  const outputArbitrary = fc.record({
    pageIndexes: fc.array(pageIndexArbitrary, { minLength: 1, maxLength: 5 }),
    isRevision: fc.boolean(),
  });
  const outputsArbitrary = fc.array(outputArbitrary, { minLength: 1, maxLength: 2 });
  const property = fc.asyncProperty(inputArbitrary, outputsArbitrary, async (source, outputs) => {
    const { inputPath, items } = await writeInput(source);
    const inputHashes = hashPages(inputPath);
    const input = { ...(await loadDocument(readSource(inputPath))), isShared: outputs.length > 1 };

    for (const { pageIndexes, isRevision } of outputs) {
      const pages = pageIndexes.map((pageIndex) => ({
        inputIndex: 0,
        pageIndex,
        rotationDegrees: 0,
      }));
      const outputPath = await writePdf(await assembleDocument([input], { pages, isRevision }));

      expectMarkers(outputPath, items, (item) =>
        item.pageIndexes.some((pageIndex) => pageIndexes.includes(pageIndex)),
      );
      expect(hashPages(outputPath)).toEqual(pageIndexes.map((pageIndex) => inputHashes[pageIndex]));
    }
  });
  await fc.assert(property, PARAMETERS);
});

test('a redaction keeps exactly the uncovered content, and other pages unchanged', async () => {
  const regionArbitrary = fc.record({
    pageIndex: pageIndexArbitrary,
    rect: fc.constantFrom(PAGE_RECT, CONTENT_RECT),
  });
  const property = fc.asyncProperty(inputArbitrary, regionArbitrary, async (source, region) => {
    const { inputPath, items } = await writeInput(source);
    const isUnmarked = (pageIndex) => pageIndex !== region.pageIndex;
    const keepsAnnotations = region.rect === CONTENT_RECT;

    const { outputPath } = await redactPdf(inputPath, [region]);

    expectMarkers(
      outputPath,
      // An uncovered signature becomes pixels, and stays a path only where an annotation repeats it.
      items.filter(({ isSignature }) => !(isSignature && keepsAnnotations)),
      (item) => item.pageIndexes.some(isUnmarked) || (item.isAnnotation && keepsAnnotations),
    );
    expect(hashPages(outputPath).toSpliced(region.pageIndex, 1)).toEqual(
      hashPages(inputPath).toSpliced(region.pageIndex, 1),
    );
  });
  await fc.assert(property, PARAMETERS);
});

test('a redaction renders the uncovered annotations of its page unchanged', async () => {
  const property = fc.asyncProperty(
    documentArbitrary,
    pageIndexArbitrary,
    async (document, pageIndex) => {
      const inputPath = await writeRawPdf(buildDocument(document));

      const { outputPath } = await redactPdf(inputPath, [{ pageIndex, rect: CONTENT_RECT }]);

      const changedRect = findChangedRect(
        renderWithPoppler(inputPath, { pageIndex }),
        renderWithPoppler(outputPath, { pageIndex }),
        RESAMPLING_TOLERANCE,
      );
      expect(changedRect.y).toBeGreaterThan(PAGE_RECT.height / 2);
    },
  );
  await fc.assert(property, PARAMETERS);
});
