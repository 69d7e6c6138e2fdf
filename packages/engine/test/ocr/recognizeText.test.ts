import { randomUUID } from 'node:crypto';
import { existsSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';

import { getRectCenter } from '@paperdesk/geometry';
import { startEngine } from '@paperdesk/node-host/engineHost';
import { findChangedRect } from '@paperdesk/test-support/bitmap';
import { runCommand } from '@paperdesk/test-support/command';
import { extractText, renderWithPoppler } from '@paperdesk/test-support/poppler';
import { encryptWithQpdf } from '@paperdesk/test-support/protectedFixture';
import { getQpdfWarnings } from '@paperdesk/test-support/qpdf';
import { SAMPLE_TEXT, writeScannedPdf, writeTextPdf } from '@paperdesk/test-support/scanFixture';
import { createTemporaryDirectory } from '@paperdesk/test-support/temporaryDirectory';
import { extractWordBoxes } from '@paperdesk/test-support/wordBoxes';
import { measureWordRecall } from '@paperdesk/test-support/wordRecall';
import { afterAll, expect, test } from 'vitest';

const rootDirectory = createTemporaryDirectory();
const resolvePath = (file) => path.join(rootDirectory, file.path);
const engine = await startEngine(rootDirectory);
afterAll(async () => {
  await engine.close();
  rmSync(rootDirectory, { recursive: true });
});

async function createFile(writeFile) {
  const file = { path: `${randomUUID()}.pdf` };
  const result = await writeFile(resolvePath(file), file.path);
  return { ...file, result };
}

async function createScan(options = {}, text = SAMPLE_TEXT) {
  const original = await createFile((outputPath) => writeTextPdf(outputPath, [text]));
  return createFile((outputPath) => writeScannedPdf(resolvePath(original), outputPath, options));
}

function callEngine(method, inputFile, params = {}) {
  return createFile((_, outputPath) => engine.call(method, { inputFile, outputPath, ...params }));
}

const textFile = await createFile((outputPath) => writeTextPdf(outputPath));
const scan = await createScan();

test.each([
  { paperDegrees: 0, rotationDegrees: 0 },
  { paperDegrees: 270, rotationDegrees: 90 },
  { paperDegrees: 90, rotationDegrees: 0 },
  { paperDegrees: 180, rotationDegrees: 0 },
  { paperDegrees: 0, rotationDegrees: 270 },
])('the invisible words lie on the pictured ones for %j', async (options) => {
  const inputFile = await createScan(options);
  const rotation = `--rotate=${(options.paperDegrees + options.rotationDegrees) % 360}`;
  const reference = await createFile((outputPath) =>
    runCommand('qpdf', [rotation, resolvePath(textFile), outputPath]),
  );

  const outputPath = resolvePath(await callEngine('recognizeText', inputFile));

  const words = extractWordBoxes(outputPath);
  const expectedWords = extractWordBoxes(resolvePath(reference));
  expect(words.map(({ text }) => text)).toEqual(expectedWords.map(({ text }) => text));
  words.forEach(({ rect }, index) => {
    const [[x, y], [expectedX, expectedY]] = [rect, expectedWords[index].rect].map(getRectCenter);
    expect(Math.hypot(x - expectedX, y - expectedY)).toBeLessThan(3);
  });
  expect(
    findChangedRect(renderWithPoppler(resolvePath(inputFile)), renderWithPoppler(outputPath)),
  ).toBeNull();
  expect(getQpdfWarnings(outputPath)).toEqual([]);
});

test.each([
  ['es', 'El niño pagará mañana\nla habitación pequeña'],
  ['fr', 'Le garçon a reçu une fenêtre\nprès de la forêt en été'],
  ['de', 'Die Größe der Straße ändert\nsich für fünf Häuser'],
  ['pt', 'A informação não está\nnas condições do avô'],
])('language %s reads its accented letters', async (language, text) => {
  const output = await callEngine('recognizeText', await createScan({}, text), { language });

  expect(measureWordRecall(text, extractText(resolvePath(output)))).toBe(100);
});

test('pages with text are skipped, and the rest is an incremental update', async () => {
  const blankScan = await createScan({}, '');
  const inputFile = await createFile((outputPath) =>
    runCommand('qpdf', [
      '--empty',
      '--pages',
      ...[textFile, scan, blankScan].map(resolvePath),
      '--',
      outputPath,
    ]),
  );

  const output = await callEngine('recognizeText', inputFile);

  expect(output.result).toMatchObject({ recognizedPageCount: 1, skippedPageCount: 1 });
  expect(extractText(resolvePath(output)).match(/Okafor/g)).toHaveLength(2);
  expect(readFileSync(resolvePath(output)).indexOf(readFileSync(resolvePath(inputFile)))).toBe(0);
});

test('a second run adds no second layer', async () => {
  const output = await callEngine('recognizeText', await callEngine('recognizeText', scan));

  expect(output.result).toMatchObject({ recognizedPageCount: 0, skippedPageCount: 1 });
});

test('a scan with a stamp is recognized without repeating the stamp', async () => {
  const rect = { x: 270, y: 10, width: 80, height: 20 };
  const annotations = [{ pageIndex: 0, type: 'text', rect, color: '#000000', text: 'Received' }];
  const inputFile = await callEngine('flattenAnnotations', scan, { annotations });

  const output = await callEngine('recognizeText', inputFile);

  expect(extractText(resolvePath(output)).match(/Okafor|Received/g)).toEqual([
    'Okafor',
    'Received',
  ]);
});

test('a protected scan stays protected', async () => {
  const password = 'abcd1234';
  const file = await createFile((outputPath) =>
    encryptWithQpdf(resolvePath(scan), outputPath, password),
  );

  const outputPath = resolvePath(await callEngine('recognizeText', { ...file, password }));

  expect(() => extractText(outputPath)).toThrow('Incorrect password');
  expect(extractText(outputPath, { password })).toContain('Okafor');
});

test('a cancellation after the first page writes nothing', async () => {
  const params = { inputFile: await createScan({ pageCount: 50 }), outputPath: 'cancelled.pdf' };
  const controller = new AbortController();

  const result = engine.call('recognizeText', params, {
    signal: controller.signal,
    onProgress: ({ completedCount }) => completedCount > 0 && controller.abort(),
  });

  await expect(result).rejects.toMatchObject({ code: 'cancelled' });
  expect(existsSync(path.join(rootDirectory, params.outputPath))).toBe(false);
});

test.each([
  ['without a text layer', async () => scan],
  ['with a text layer', () => callEngine('recognizeText', scan)],
])('redacting a scan %s removes the word from pixels and related texts', async (_, getInput) => {
  const regions = [{ pageIndex: 0, rect: { x: 178, y: 94, width: 56, height: 22 } }];

  const output = await callEngine('redactRegions', await getInput(), {
    regions,
    relatedTexts: ['Okafor lease'],
  });

  const rescan = await createFile((outputPath) => writeScannedPdf(resolvePath(output), outputPath));
  const picturedText = extractText(resolvePath(await callEngine('recognizeText', rescan)));
  expect(picturedText).toContain('monthly rent');
  expect(picturedText + extractText(resolvePath(output))).not.toContain('Okafor');
  expect(output.result.relatedTexts).toEqual(['*** lease']);
});
