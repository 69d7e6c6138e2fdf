import { randomUUID } from 'node:crypto';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { runCommand } from '@paperdesk/test-support/command';
import { afterAll } from 'vitest';

import { editDocument } from '../../src/document/editDocument';
import { loadPdfium } from '../../src/pdfium/pdfium';
import { drawSignatures } from '../../src/signatures/drawSignatures';

const wasmPath = createRequire(import.meta.url).resolve('@embedpdf/pdfium/pdfium.wasm');
export const pdfium = await loadPdfium(readFileSync(wasmPath));

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'paperdesk-pdf-'));
afterAll(() => rmSync(outputDirectory, { recursive: true }));

/** A capital L, which no rotation or reflection maps onto itself. */
export const SIGNATURE = {
  pageIndex: 0,
  rect: { x: 100, y: 100, width: 120, height: 40 },
  svgPath: 'M0 0V10H30',
  color: '#0000ff',
  // Below 2, so that antialiasing stays within 1 pixel of rect.
  strokeWidth: 1.8,
};

function createOutputPath() {
  return path.join(outputDirectory, `${randomUUID()}.pdf`);
}

export function readSource(pdfPath, password?) {
  return { pdfium, bytes: readFileSync(pdfPath), password };
}

/** Writes bytes or chunks to a new file and returns its path. */
export async function writePdf(data) {
  const outputPath = createOutputPath();
  await writeFile(outputPath, data);
  return outputPath;
}

export function transformWithQpdf(inputPath, args) {
  const outputPath = createOutputPath();
  runCommand('qpdf', ['--allow-weak-crypto', ...args, inputPath, outputPath]);
  return outputPath;
}

export async function signPdf(inputPath, signatureOverrides = {}, password?) {
  const sign = (document) => drawSignatures(document, [{ ...SIGNATURE, ...signatureOverrides }]);
  return writePdf(await editDocument(readSource(inputPath, password), sign));
}
