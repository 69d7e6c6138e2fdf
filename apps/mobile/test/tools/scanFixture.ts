import { rmSync } from 'node:fs';
import path from 'node:path';

import { encryptWithQpdf } from '@paperdesk/test-support/protectedFixture';
import { SAMPLE_TEXT, writeScannedPdf, writeTextPdf } from '@paperdesk/test-support/scanFixture';
import { createTemporaryDirectory } from '@paperdesk/test-support/temporaryDirectory';

import { pressButton, pressTab } from '../support/actions';
import { renderApp } from '../support/renderApp';
import { pressDocument } from '../viewer/viewerActions';
import { PASSWORD } from './toolActions';

export const inputDirectory = createTemporaryDirectory();
export const textPath = path.join(inputDirectory, 'text.pdf');
export const protectedPath = path.join(inputDirectory, 'protected.pdf');
export const scanPath = path.join(inputDirectory, 'scan.pdf');

beforeAll(async () => {
  await writeTextPdf(textPath, [SAMPLE_TEXT, 'House rules', 'Signed by Okafor']);
  await writeScannedPdf(textPath, scanPath);
  encryptWithQpdf(textPath, protectedPath, PASSWORD);
});
afterAll(() => rmSync(inputDirectory, { recursive: true }));

export async function openToolOffline(toolName, sourcePath, password?) {
  const app = await renderApp({ documents: [{ sourcePath, name: 'Okafor lease', password }] });
  app.device.isConnected = false;
  await pressTab('Tools');
  await pressButton(toolName);
  await pressDocument('Okafor lease');
  return app;
}
