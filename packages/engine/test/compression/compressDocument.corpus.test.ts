import { copyFileSync, rmSync, statSync } from 'node:fs';
import path from 'node:path';

import { startEngine } from '@paperdesk/node-host/engineHost';
import { listCorpusFiles } from '@paperdesk/test-support/corpus';
import { readPdfStructure } from '@paperdesk/test-support/pdfStructure';
import { extractText, renderWithPoppler } from '@paperdesk/test-support/poppler';
import { getQpdfWarnings } from '@paperdesk/test-support/qpdf';
import { createTemporaryDirectory } from '@paperdesk/test-support/temporaryDirectory';
import { getCoarseDifference } from '@paperdesk/test-support/testImages';
import { afterAll, expect, test } from 'vitest';

const rootDirectory = createTemporaryDirectory();
const engine = await startEngine(rootDirectory);
afterAll(async () => {
  await engine.close();
  rmSync(rootDirectory, { recursive: true });
});

/** Omits file names, offsets and object numbers, which a rewrite changes. */
function listWarningKinds(pdfPath, options) {
  return getQpdfWarnings(pdfPath, options).map((warning) => warning.replace(/^.*: |\d+/g, ''));
}

/** The value of a signature field is a reference, whose number a rewrite changes. */
function describeStructure(pdfPath, options) {
  return JSON.stringify(readPdfStructure(pdfPath, options), null, 1).replace(/"\d+ \d+ R"/g, 'R');
}

test.each(listCorpusFiles('pdf'))(
  'reducing $path keeps its content and does not enlarge it',
  async (file) => {
    const { absolutePath: inputPath, password } = file;
    const inputFile = { path: path.basename(inputPath), password };
    const outputName = `reduced-${inputFile.path}`;
    const outputPath = path.join(rootDirectory, outputName);
    const { size } = statSync(inputPath);
    copyFileSync(inputPath, path.join(rootDirectory, inputFile.path));

    await engine.call('compressDocument', {
      inputFile,
      maxBytes: size / 3,
      outputPath: outputName,
    });

    const options = { password, hasForm: file.formFieldCount > 0, scale: 0.31 };
    const pages = [inputPath, outputPath].map((pdfPath) => renderWithPoppler(pdfPath, options));
    expect(statSync(outputPath).size).toBeLessThanOrEqual(size);
    expect(extractText(outputPath, options)).toBe(extractText(inputPath, options));
    expect(describeStructure(outputPath, options)).toBe(describeStructure(inputPath, options));
    expect(listWarningKinds(inputPath, options)).toEqual(
      expect.arrayContaining(listWarningKinds(outputPath, options)),
    );
    expect(await getCoarseDifference(...pages)).toBeLessThan(4);
  },
);
