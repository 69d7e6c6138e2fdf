import { readFileSync, statSync } from 'node:fs';

import { MAX_PDF_BYTES } from '@paperdesk/contracts';
import { getCorpusPath, listCorpusFiles } from '@paperdesk/test-support/corpus';
import { decodeImage } from '@paperdesk/test-support/decodeImage';
import { renderWithPoppler } from '@paperdesk/test-support/poppler';
import { getCoarseDifference, listEmbeddedImages } from '@paperdesk/test-support/testImages';
import { beforeAll, describe, expect, test } from 'vitest';

import { setUpImageEngine } from './imageEngine';

const MAX_DIFFERENCE = 4;
/** A preview's chroma subsampling blurs the colors of a tiny image. */
const MAX_PREVIEW_DIFFERENCE = 8;

const { writeImage, createPdf, convertImage, createPreview, renderWithEngine } =
  await setUpImageEngine();
const imageFiles = listCorpusFiles('images').filter(({ traits }) =>
  ['jpeg', 'png', 'webp'].some((format) => traits.includes(format)),
);

describe.each(imageFiles)('$path', ({ absolutePath }) => {
  let pdfPath, expected;
  beforeAll(async () => {
    pdfPath = await convertImage(readFileSync(absolutePath));
    expected = await decodeImage(absolutePath);
  });

  test('Poppler renders the source image', async () => {
    // Poppler stretches an image by one output pixel, which distorts a tiny one at scale 1.
    const scale = Math.ceil(512 / expected.width);

    const page = renderWithPoppler(pdfPath, { scale });

    expect([page.width / scale, page.height / scale]).toEqual([expected.width, expected.height]);
    expect(await getCoarseDifference(page, expected)).toBeLessThan(MAX_DIFFERENCE);
  });

  test('PDFium renders the source image', async () => {
    const page = await decodeImage(await renderWithEngine(pdfPath));

    expect(await getCoarseDifference(page, expected)).toBeLessThan(MAX_DIFFERENCE);
  });

  test('the preview shows the source image', async () => {
    const { previewPath } = await createPreview(readFileSync(absolutePath));

    const preview = await decodeImage(previewPath);
    expect(await getCoarseDifference(preview, expected)).toBeLessThan(MAX_PREVIEW_DIFFERENCE);
  });

  test('the PDF has no EXIF, XMP or IPTC data', () => {
    const pdf = readFileSync(pdfPath);

    const signatures = ['Exif\0', 'ns.adobe.com/xap', 'Photoshop 3.0'];
    expect(signatures.filter((signature) => pdf.includes(signature))).toEqual([]);
  });
});

test(
  '100 photos that exceed the size limit are re-encoded to fit',
  { timeout: 600_000 },
  async () => {
    const photoPath = getCorpusPath('images/scanic-test3.jpg');
    const images = Array(100).fill({ path: writeImage(readFileSync(photoPath)) });

    const pdfPath = await createPdf({ images });

    expect(statSync(pdfPath).size).toBeLessThanOrEqual(MAX_PDF_BYTES);
    expect(listEmbeddedImages(pdfPath)).toHaveLength(100);
    const lastPage = renderWithPoppler(pdfPath, { pageIndex: 99, scale: 0.25 });
    expect(await getCoarseDifference(lastPage, await decodeImage(photoPath))).toBeLessThan(
      MAX_DIFFERENCE,
    );
  },
);
