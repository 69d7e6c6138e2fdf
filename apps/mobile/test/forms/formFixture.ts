import { rmSync } from 'node:fs';
import path from 'node:path';

import { findChangedRect } from '@paperdesk/test-support/bitmap';
import { FIELD_RECTS, FORM_PAGE_SIZE, writeFormFixture } from '@paperdesk/test-support/formFixture';
import { renderWithPoppler } from '@paperdesk/test-support/poppler';
import { encryptWithQpdf } from '@paperdesk/test-support/protectedFixture';
import { createTemporaryDirectory } from '@paperdesk/test-support/temporaryDirectory';
import { screen } from '@testing-library/react-native';

import { saveTestSignature } from '../sign/signActions';
import { pressButton } from '../support/actions';
import { renderApp } from '../support/renderApp';
import { typeText } from '../support/typeText';
import { PASSWORD } from '../tools/toolActions';
import { openDocument } from '../viewer/viewerActions';
import { tapRect } from './formActions';

const directory = createTemporaryDirectory();
const formPath = path.join(directory, 'form.pdf');

export const protectedFormPath = path.join(directory, 'protected.pdf');

beforeAll(async () => {
  await writeFormFixture(formPath);
  encryptWithQpdf(formPath, protectedFormPath, PASSWORD);
});
afterAll(() => rmSync(directory, { recursive: true }));

export async function openForm({ signatureCount = 1 } = {}) {
  const app = await renderApp({
    documents: [{ sourcePath: formPath, name: 'Form' }],
    seed: ({ library }) =>
      Promise.all(Array.from({ length: signatureCount }, () => saveTestSignature(library))),
  });
  await openDocument('Form');
  await screen.findByText('This form has 9 fields');
  return app;
}

export function tapField(key) {
  return tapRect(0, FIELD_RECTS[key], FORM_PAGE_SIZE);
}

export async function typeName(text = 'Lovelace') {
  await pressButton('Fill in');
  await typeText('Full name', text);
}

export function findInkRect(pdfPath, pageIndex = 0) {
  return findChangedRect(
    ...[formPath, pdfPath].map((file) => renderWithPoppler(file, { pageIndex })),
  );
}
