import { rmSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { PDFDocument } from '@cantoo/pdf-lib';
import { generateScene } from '@paperdesk/test-support/documentScenes';
import { renderWithPoppler } from '@paperdesk/test-support/poppler';
import { encryptWithQpdf } from '@paperdesk/test-support/protectedFixture';
import { createTemporaryDirectory } from '@paperdesk/test-support/temporaryDirectory';
import { screen, waitFor } from '@testing-library/react-native';

import { addTestAnnotation } from '../library/addTestAnnotation';
import { pressButton, pressTab } from '../support/actions';
import { enterPassword, shareDocument } from '../support/documentActions';
import { renderApp } from '../support/renderApp';
import { listDocumentPaths } from '../support/storedDocuments';
import { typeText } from '../support/typeText';

const directory = createTemporaryDirectory();
const pdfPath = path.join(directory, 'photo.pdf');
const protectedPath = path.join(directory, 'protected.pdf');
let scene;
let app;

beforeAll(async () => {
  scene = await generateScene(3);
  const document = await PDFDocument.create();
  document
    .addPage([scene.width, scene.height])
    .drawImage(await document.embedJpg(scene.jpeg.toString('base64')));
  writeFileSync(pdfPath, await document.save());
  encryptWithQpdf(pdfPath, protectedPath, 'secret');
});
afterAll(() => rmSync(directory, { recursive: true }));

function listPdfPaths() {
  return app
    .listStoredFiles()
    .filter((filePath) => filePath.endsWith('.pdf'))
    .map((filePath) => path.join(app.documentDirectory, filePath));
}

async function openTool({ sourcePath = pdfPath, password, seed } = {}) {
  app = await renderApp({ documents: [{ sourcePath, name: 'Lease', password }], seed });
  app.device.isConnected = false;
  await pressTab('Tools');
  await pressButton('Reduce size');
  await pressButton(/^Lease, /);
}

async function submitSizeLimit(text) {
  await typeText('Size limit', text);
  await pressButton('Reduce');
}

test('an annotated document is shared within a limit typed with a comma', async () => {
  await openTool({
    seed: ({ library }) => addTestAnnotation(library, library.store.getRows('documents')[0].id),
  });

  await submitSizeLimit('0,04');
  await screen.findByTestId('page-image-0');
  await pressButton('Save copy');
  await screen.findByRole('heading', { name: 'Lease (reduced)' });
  await pressButton('Share');

  await waitFor(() =>
    expect(app.device.sharedFiles).toMatchObject([{ fileName: 'Lease (reduced).pdf' }]),
  );
  const { size } = statSync(app.device.sharedFiles[0].absolutePath);
  expect(size).toBeLessThanOrEqual(40_000);
  expect(size).toBeGreaterThan(32_000);
});

test('the copy of a protected document needs the same password', async () => {
  await openTool({ sourcePath: protectedPath, password: 'secret' });
  const [originalPath] = listPdfPaths();
  await enterPassword('secret');

  await pressButton('Reduce');
  await pressButton('Save copy');
  await screen.findByRole('heading', { name: 'Lease (reduced)' });

  const copyPath = listPdfPaths().find((filePath) => filePath !== originalPath);
  expect(() => renderWithPoppler(copyPath)).toThrow('Incorrect password');
  expect(renderWithPoppler(copyPath, { password: 'secret' }).width).toBe(scene.width);
});

test.each([
  ['an unreachable limit', '1 KB', /^The smallest this PDF can be and stay readable is \d+ KB/],
  ['a limit that is already met', '5', /it's within your limit/],
  ['text that is no number', 'small', /^Enter a number above 0/],
])('%s is explained', async (_, text, expectedMessage) => {
  await openTool();

  await submitSizeLimit(text);

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

test('a document within the limit is shared from the message', async () => {
  await openTool();
  await submitSizeLimit('5');

  await pressButton('Share');

  await waitFor(() => expect(app.device.sharedFiles).toMatchObject([{ fileName: 'Lease.pdf' }]));
});

test('leaving the preview stores nothing', async () => {
  await openTool();
  const pathsBefore = listPdfPaths();
  await pressButton('Reduce');
  await screen.findByText(/^Reduced to /);

  await pressButton('Back');

  await waitFor(() => expect(listPdfPaths()).toEqual(pathsBefore));
});

test('Share sends the reduced copy without adding a document', async () => {
  await openTool();
  await submitSizeLimit('40 KB');

  const sharedPath = await shareDocument(app);

  expect(statSync(sharedPath).size).toBeLessThanOrEqual(40_000);
  expect(listDocumentPaths(app)).toHaveLength(1);
});
