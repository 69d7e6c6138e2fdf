import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { PDFDocument, PDFName } from '@cantoo/pdf-lib';
import { extractText } from '@paperdesk/test-support/poppler';
import { SAMPLE_TEXT, writeScannedPdf } from '@paperdesk/test-support/scanFixture';
import { measureWordRecall } from '@paperdesk/test-support/wordRecall';
import { screen, waitFor } from '@testing-library/react-native';

import { pressButton } from '../support/actions';
import { shareDocument } from '../support/documentActions';
import { inputDirectory, openToolOffline, scanPath, textPath } from '../tools/scanFixture';

test('Make searchable adds text that another reader extracts from the shared file', async () => {
  const app = await openToolOffline('Make searchable', scanPath);
  expect(await screen.findByRole('radio', { name: 'English' })).toBeChecked();

  await pressButton('Recognize text');

  await screen.findByText('Text recognized on 1 page');
  expect(measureWordRecall(SAMPLE_TEXT, extractText(await shareDocument(app)))).toBe(100);
});

test('cancelling Make searchable changes nothing', async () => {
  const longScanPath = path.join(inputDirectory, 'long.pdf');
  await writeScannedPdf(textPath, longScanPath, { pageCount: 50 });
  const app = await openToolOffline('Make searchable', longScanPath);
  const storedFiles = app.listStoredFiles();
  await pressButton('Recognize text');
  await screen.findByText(/^\d+ of 50$/);

  await pressButton('Cancel');

  await waitFor(() => expect(screen.queryByText('Reading pages…')).toBeNull());
  await app.waitUntilIdle();
  expect(app.listStoredFiles()).toEqual(storedFiles);
});

test('Make searchable leaves a document that has text unchanged', async () => {
  const app = await openToolOffline('Make searchable', textPath);
  const storedFiles = app.listStoredFiles();

  await pressButton('Recognize text');

  await screen.findByText('Already searchable');
  expect(app.listStoredFiles()).toEqual(storedFiles);
});

test('a document that is already searchable opens in the Viewer', async () => {
  await openToolOffline('Make searchable', textPath);
  await pressButton('Recognize text');

  await pressButton('OK');

  expect(await screen.findByRole('button', { name: 'Find' })).toBeOnTheScreen();
});

describe('Make searchable on a document with a certificate signature', () => {
  async function writeSignedCopy(inputPath) {
    const document = await PDFDocument.load(new Uint8Array(readFileSync(inputPath)));
    const field = { FT: 'Sig', V: { ByteRange: [0, 1, 2, 3] } };
    document.catalog.set(PDFName.of('AcroForm'), document.context.obj({ Fields: [field] }));
    const outputPath = path.join(inputDirectory, 'signed.pdf');
    writeFileSync(outputPath, await document.save());
    return outputPath;
  }

  test('asks before it changes a scan', async () => {
    const app = await openToolOffline('Make searchable', await writeSignedCopy(scanPath));
    const storedFiles = app.listStoredFiles();
    await pressButton('Recognize text');
    await screen.findByText('This may affect a digital signature');

    await pressButton('Cancel');

    await app.waitUntilIdle();
    expect(app.listStoredFiles()).toEqual(storedFiles);
  });

  test('does not ask if every page has text', async () => {
    await openToolOffline('Make searchable', await writeSignedCopy(textPath));

    await pressButton('Recognize text');

    expect(await screen.findByText('Already searchable')).toBeOnTheScreen();
  });
});
