// Must precede every module that creates a schema.
import './configureZod';

import { appMessageSchema, serializeError } from '@paperdesk/contracts';
import { loadPdfium } from '@paperdesk/pdf/pdfium/pdfium';

import { addMessageListener, sendMessage } from './bridge';
import { createDispatcher } from './dispatcher';
import { readUri } from './files/readUri';

async function startEngine(): Promise<void> {
  const dispatchMessage = createDispatcher(await loadPdfium(await readUri('pdfium.wasm')));
  addMessageListener((message) => dispatchMessage(appMessageSchema.parse(JSON.parse(message))));
}

startEngine().then(
  () => sendMessage({ type: 'ready' }),
  (error: unknown) => sendMessage({ type: 'fatalError', error: serializeError(error) }),
);
