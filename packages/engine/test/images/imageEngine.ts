import { randomUUID } from 'node:crypto';
import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { getQpdfWarnings } from '@paperdesk/test-support/qpdf';
import { expect } from 'vitest';
import { setUpEngine } from '../support/setUpEngine';

/** Starts an engine for the calling test file. Input files have no extension. */
export async function setUpImageEngine() {
  const { engine, rootDirectory, resolvePath } = await setUpEngine();

  function writeImage(bytes) {
    const imagePath = randomUUID();
    writeFileSync(resolvePath(imagePath), bytes);
    return imagePath;
  }

  /** Returns the absolute path of the PDF. */
  async function createPdf(params, options = {}) {
    const outputPath = `${randomUUID()}.pdf`;
    const defaults = { pageSize: 'Fit', marginPoints: 0, outputPath };
    await engine.call('createFromImages', { ...defaults, ...params }, options);
    return resolvePath(outputPath);
  }

  /** Returns the absolute path of a one-page PDF that has passed `qpdf --check`. */
  async function convertImage(bytes, { rotationDegrees = 0, scan, ...params } = {}) {
    const images = [{ path: writeImage(bytes), rotationDegrees, scan }];
    const pdfPath = await createPdf({ images, ...params });
    expect(getQpdfWarnings(pdfPath)).toEqual([]);
    return pdfPath;
  }

  async function createPreview(bytes) {
    const params = { imagePath: writeImage(bytes), outputPath: randomUUID() };
    const size = await engine.call('createImagePreview', params);
    return { size, previewPath: resolvePath(params.outputPath) };
  }

  /** Returns the first page as the app shows it: a PNG rendered by PDFium. */
  async function renderWithEngine(pdfPath) {
    const inputFile = { path: path.relative(rootDirectory, pdfPath) };
    const params = { inputFile, pageIndex: 0, scale: 1, imageFormat: 'png' };
    return Buffer.from((await engine.call('renderPage', params)).imageBase64, 'base64');
  }

  async function detectCorners(bytes) {
    return (await engine.call('detectCorners', { imagePath: writeImage(bytes) })).corners;
  }

  return {
    engine,
    detectCorners,
    writeImage,
    createPdf,
    convertImage,
    createPreview,
    renderWithEngine,
  };
}
