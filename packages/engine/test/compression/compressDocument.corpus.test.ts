import { copyFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { listCorpusFiles } from '@paperdesk/test-support/corpus';
import { readPdfStructure } from '@paperdesk/test-support/pdfStructure';
import { extractText, renderWithPoppler } from '@paperdesk/test-support/poppler';
import { listWarningKinds } from '@paperdesk/test-support/qpdf';
import { getCoarseDifference } from '@paperdesk/test-support/testImages';
import { expect, test } from 'vitest';
import { setUpEngine } from '../support/setUpEngine';

const { engine, resolvePath } = await setUpEngine();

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
    const outputPath = resolvePath(outputName);
    const { size } = statSync(inputPath);
    copyFileSync(inputPath, resolvePath(inputFile.path));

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
