import { copyFileSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { runCommand } from '@paperdesk/test-support/command';
import { getCorpusPath, listCorpusFiles } from '@paperdesk/test-support/corpus';
import { extractWordBoxes } from '@paperdesk/test-support/wordBoxes';
import { measureWordRecall } from '@paperdesk/test-support/wordRecall';
import { expect, test, vi } from 'vitest';
import { setUpEngine } from '../support/setUpEngine';

const MULTIPAGE_TIMEOUT_MS = 900_000;

// Tesseract's threads wait actively, which is very slow on a busy machine.
vi.stubEnv('OMP_THREAD_LIMIT', '1');

const { engine, resolvePath } = await setUpEngine();

async function recognizeFile(inputPath) {
  const outputPath = `searchable-${inputPath}`;
  await engine.call('recognizeText', { inputFile: { path: inputPath }, outputPath });
  return resolvePath(outputPath);
}

/** Unlike Poppler's plain text, this keeps hyphenated words apart, as the ground truth does. */
function readWords(pdfPath, pageIndex = 0) {
  return extractWordBoxes(pdfPath, { pageIndex })
    .map(({ text }) => text)
    .join(' ');
}

const scans = listCorpusFiles('images').filter(({ groundTruthPath }) => groundTruthPath);

test.for(scans)(
  'word recall on $path is within 1 point of native Tesseract',
  async (scan, { annotate }) => {
    const inputPath = `${path.basename(scan.path)}.pdf`;
    runCommand('img2pdf', [scan.absolutePath, '-o', resolvePath(inputPath)]);

    const outputPath = await recognizeFile(inputPath);

    const groundTruth = readFileSync(getCorpusPath(scan.groundTruthPath), 'utf8');
    const nativeText = runCommand('tesseract', [
      scan.absolutePath,
      '-',
      '--psm',
      '1',
    ]).stdout.toString();
    const nativeRecall = measureWordRecall(groundTruth, nativeText);
    const recall = measureWordRecall(groundTruth, readWords(outputPath));
    await annotate(`recall ${recall.toFixed(2)}, nativeRecall ${nativeRecall.toFixed(2)}`);
    expect(recall).toBeGreaterThanOrEqual(nativeRecall - 1);
  },
);

test(
  'a dense page yields the same words in all four orientations',
  { timeout: MULTIPAGE_TIMEOUT_MS },
  async () => {
    copyFileSync(getCorpusPath('pdf/ocrmypdf-cardinal.pdf'), resolvePath('cardinal.pdf'));

    const outputPath = await recognizeFile('cardinal.pdf');

    const [upright, ...turned] = [0, 1, 2, 3].map((pageIndex) => readWords(outputPath, pageIndex));
    expect(upright).toContain('MIDI Sequence Recorder');
    for (const text of turned) expect(measureWordRecall(upright, text)).toBeGreaterThan(99);
  },
);

test('a tilted receipt in shadow on a dark table is read', async () => {
  const photoPath = getCorpusPath('images/scanic-test9.jpg');
  runCommand('img2pdf', [photoPath, '-o', resolvePath('receipt.pdf')]);

  const outputPath = await recognizeFile('receipt.pdf');

  expect(readWords(outputPath)).toContain('BACON');
});
