import { rmSync } from 'node:fs';
import path from 'node:path';

import { runCommand } from '@paperdesk/test-support/command';
import { getFixturePath } from '@paperdesk/test-support/fixtures';
import { extractText } from '@paperdesk/test-support/poppler';
import { encryptWithQpdf } from '@paperdesk/test-support/protectedFixture';
import { createTemporaryDirectory } from '@paperdesk/test-support/temporaryDirectory';
import { fireEvent, screen } from '@testing-library/react-native';

import { pressButton, pressTab } from '../support/actions';
import { renderApp } from '../support/renderApp';
import { listDocumentPaths } from '../support/storedDocuments';
import { openDocument } from '../viewer/viewerActions';

export const directory = createTemporaryDirectory();
afterAll(() => rmSync(directory, { recursive: true }));

/** `pageNumbers` selects pages of a fixture whose pages say "Document A page 1" and so on. */
export function createSample(name, fixtureLetter, pageNumbers) {
  const sourcePath = path.join(directory, `${name}.pdf`);
  const fixturePath = getFixturePath(`linked-form-${fixtureLetter}.pdf`);
  runCommand('qpdf', ['--empty', '--pages', fixturePath, pageNumbers, '--', sourcePath]);
  return { name, sourcePath };
}

export const twoPages = createSample('Two', 'a', '1-2');
export const threePages = createSample('Three', 'b', '1-3');
export const fourPages = createSample('Four', 'a', '1-3,1');
export const lockedSample = {
  name: 'Locked',
  sourcePath: path.join(directory, 'locked.pdf'),
  password: 'abcd',
};
encryptWithQpdf(twoPages.sourcePath, lockedSample.sourcePath, lockedSample.password);

let app;
let initialPaths;

export function listNewPaths() {
  return listDocumentPaths(app).filter((pdfPath) => !initialPaths.includes(pdfPath));
}

/** Returns, for example, "A1 B2 ?" for each new document, where "?" is a page without text. */
export function describeNewDocuments() {
  const describePage = (text) => /Document (\w) page (\d)/.exec(text)?.slice(1).join('') ?? '?';
  return listNewPaths()
    .map((pdfPath) => extractText(pdfPath).split('\f').slice(0, -1).map(describePage).join(' '))
    .sort();
}

export async function startApp(...documents) {
  app = await renderApp({ documents });
  initialPaths = listDocumentPaths(app);
  return app;
}

export async function openPageTool(name, ...documents) {
  await startApp(...documents);
  await pressTab('Tools');
  await pressButton(name);
  return app;
}

export async function openPages(...documents) {
  await startApp(...documents);
  await openDocument(documents[0].name);
  await pressButton('Pages');
  return app;
}

export async function toggleCheckBoxes(...names) {
  for (const name of names) fireEvent.press(await screen.findByRole('checkbox', { name }));
}
