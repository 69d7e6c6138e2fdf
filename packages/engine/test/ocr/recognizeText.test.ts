import { randomUUID } from 'node:crypto';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { getRectCenter } from '@paperdesk/geometry';
import { findChangedRect } from '@paperdesk/test-support/bitmap';
import { runCommand } from '@paperdesk/test-support/command';
import { extractText, renderWithPoppler } from '@paperdesk/test-support/poppler';
import { encryptWithQpdf } from '@paperdesk/test-support/protectedFixture';
import { getQpdfWarnings } from '@paperdesk/test-support/qpdf';
import { SAMPLE_TEXT, writeScannedPdf, writeTextPdf } from '@paperdesk/test-support/scanFixture';
import { extractWordBoxes } from '@paperdesk/test-support/wordBoxes';
import { measureWordRecall } from '@paperdesk/test-support/wordRecall';
import { beforeAll, describe, expect, test } from 'vitest';
import { setUpEngine } from '../support/setUpEngine';

const { engine, rootDirectory } = await setUpEngine();
const resolvePath = (file) => path.join(rootDirectory, file.path);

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
const recognizedScan = await callEngine('recognizeText', scan);

describe.each([
  { paperDegrees: 0, rotationDegrees: 0 },
  { paperDegrees: 270, rotationDegrees: 90 },
  { paperDegrees: 90, rotationDegrees: 0 },
  { paperDegrees: 180, rotationDegrees: 0 },
  { paperDegrees: 0, rotationDegrees: 270 },
])('a scan with %j', (options) => {
  let inputPath, outputPath;

  beforeAll(async () => {
    const inputFile = await createScan(options);
    inputPath = resolvePath(inputFile);
    outputPath = resolvePath(await callEngine('recognizeText', inputFile));
  });

  test('has each recognized word at its position in the image', async () => {
    const rotation = `--rotate=${(options.paperDegrees + options.rotationDegrees) % 360}`;
    const reference = await createFile((referencePath) =>
      runCommand('qpdf', [rotation, resolvePath(textFile), referencePath]),
    );
    const expectedWords = extractWordBoxes(resolvePath(reference));

    const words = extractWordBoxes(outputPath);

    expect(words.map(({ text }) => text)).toEqual(expectedWords.map(({ text }) => text));
    words.forEach(({ rect }, index) => {
      const [x, y] = getRectCenter(rect);
      const [expectedX, expectedY] = getRectCenter(expectedWords[index].rect);
      expect(Math.hypot(x - expectedX, y - expectedY)).toBeLessThan(3);
    });
  });

  test('has the same pixels after recognition', () => {
    expect(findChangedRect(renderWithPoppler(inputPath), renderWithPoppler(outputPath))).toBeNull();
  });

  test('is well-formed after recognition', () => {
    expect(getQpdfWarnings(outputPath)).toEqual([]);
  });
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

test('a page with text is skipped', async () => {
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
});

test('the text layer is an incremental update', () => {
  expect(readFileSync(resolvePath(recognizedScan)).indexOf(readFileSync(resolvePath(scan)))).toBe(
    0,
  );
});

test('a second run adds no second layer', async () => {
  const output = await callEngine('recognizeText', recognizedScan);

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
  ['without a text layer', scan],
  ['with a text layer', recognizedScan],
])('redacting a scan %s removes the word from pixels and related texts', async (_, inputFile) => {
  const regions = [{ pageIndex: 0, rect: { x: 178, y: 94, width: 56, height: 22 } }];

  const output = await callEngine('redactRegions', inputFile, {
    regions,
    relatedTexts: ['Okafor lease'],
  });

  const rescan = await createFile((outputPath) => writeScannedPdf(resolvePath(output), outputPath));
  const picturedText = extractText(resolvePath(await callEngine('recognizeText', rescan)));
  expect(picturedText).toContain('monthly rent');
  expect(picturedText + extractText(resolvePath(output))).not.toContain('Okafor');
  expect(output.result.relatedTexts).toEqual(['*** lease']);
});
