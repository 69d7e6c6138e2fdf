import { getFixturePath } from '@paperdesk/test-support/fixtures';

import { protectDocument } from '../../src/library/protection/documentProtection';
import { pressButton, pressTab } from '../support/actions';
import { renderApp } from '../support/renderApp';
import { pressDocument } from '../viewer/viewerActions';

export const sourcePath = getFixturePath('linked-form-a.pdf');
export const PASSWORD = 'abcd1234';

export function renderWithLease(prepareDocument?) {
  return renderApp({
    documents: [{ sourcePath, name: 'Lease' }],
    seed: async ({ library }) =>
      prepareDocument?.(library, library.store.getRows('documents')[0].id),
  });
}

export function renderWithProtectedLease() {
  return renderWithLease((library, documentId) => protectDocument(library, documentId, PASSWORD));
}

export async function openTool(label: string) {
  await pressTab('Tools');
  await pressButton(label);
}

export async function openToolWithLease(label: string) {
  await openTool(label);
  await pressDocument('Lease');
}
