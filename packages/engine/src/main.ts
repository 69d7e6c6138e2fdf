// Must precede every module that creates a schema.
import './configureZod';

import { appMessageSchema, serializeError } from '@paperdesk/contracts';
import { loadPdfium } from '@paperdesk/pdf/pdfium/pdfium';

import { addMessageListener, sendMessage } from './bridge';
import { createDispatcher } from './dispatcher';
import { readUri } from './files/readUri';
import { freeBytes } from './freeBytes';

async function startEngine(): Promise<void> {
  const wasmBinary = await readUri('pdfium.wasm');
  const dispatchMessage = createDispatcher(await loadPdfium(wasmBinary));
  freeBytes(wasmBinary);
  addMessageListener((message) => dispatchMessage(appMessageSchema.parse(JSON.parse(message))));
}

startEngine().then(
  () => sendMessage({ type: 'ready' }),
  (error: unknown) => sendMessage({ type: 'fatalError', error: serializeError(error) }),
);
