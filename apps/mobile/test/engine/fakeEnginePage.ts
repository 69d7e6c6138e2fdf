import { rmSync } from 'node:fs';

import { createNodeFileSystem } from '@paperdesk/node-host/nodeFileSystem';
import { createTemporaryDirectory } from '@paperdesk/test-support/temporaryDirectory';
import { onTestFinished, vi } from 'vitest';

import { createEngineClient } from '../../src/engine/engineClient';

function createFakeLifecycle() {
  const stateListeners = new Set();
  const memoryListeners = new Set();
  let state = 'active';
  const addListenerTo = (listeners) => (listener) => {
    listeners.add(listener);
    return () => listeners.delete(listener);
  };
  return {
    getState: () => state,
    addStateListener: addListenerTo(stateListeners),
    addMemoryWarningListener: addListenerTo(memoryListeners),
    setState(nextState) {
      state = nextState;
      stateListeners.forEach((listener) => listener(state));
    },
    emitMemoryWarning: () => memoryListeners.forEach((listener) => listener()),
  };
}

/** A transport whose page the test plays. A request is identified by its input path. */
function createFakePage() {
  let listener;
  let nextOperationId = 1;
  const findRequest = (name) =>
    page.messages.find((message) => message.params?.inputFile.path === name);
  const waitFor = (find) => vi.waitUntil(find, { interval: 1, timeout: 20_000 });

  const page = {
    loadCount: 0,
    /** What the current page has received. */
    messages: [],
    loadPage(nextListener) {
      listener = nextListener;
      page.loadCount++;
      page.messages = [];
    },
    sendMessage: (text) => page.messages.push(JSON.parse(text)),
    getRequestNames: () => page.messages.flatMap(({ params }) => params?.inputFile.path ?? []),
    emitMessage: (message) => listener.onMessage(JSON.stringify(message)),
    emitReady: () => page.emitMessage({ type: 'ready' }),
    terminate: () => listener.onTerminated(),
    async respondTo(name, message = { type: 'result', result: { sizeBytes: 1 } }) {
      const { requestId } = await waitFor(() => findRequest(name));
      page.emitMessage({ ...message, requestId });
    },
    reportProgress: (name) =>
      page.respondTo(name, { type: 'progress', progress: { completedCount: 1, totalCount: 2 } }),
    /** Returns the app's acknowledgement. */
    async requestOperation(name, operation) {
      const operationId = nextOperationId++;
      await page.respondTo(name, { type: 'fileOperation', operationId, operation });
      return waitFor(() => page.messages.find((message) => message.operationId === operationId));
    },
    writeOutput(name, path, text, ranges = [{ offset: 0, length: text.length }]) {
      const batch = { inlineBase64: btoa(text), ranges };
      return page.requestOperation(name, { name: 'appendOutput', path, batch });
    },
  };
  return page;
}

export function createClientWithFakePage() {
  const rootDirectory = createTemporaryDirectory();
  onTestFinished(() => rmSync(rootDirectory, { recursive: true }));
  const page = createFakePage();
  const lifecycle = createFakeLifecycle();
  const fileSystem = createNodeFileSystem(rootDirectory);
  const client = createEngineClient({ transport: page, fileSystem, lifecycle });

  /** Resolves to `success` or to the error code. */
  const startCall = (name, options?) =>
    client.call('decryptDocument', { inputFile: { path: name }, outputPath: 'out' }, options).then(
      () => 'success',
      (error) => error.code,
    );
  return { client, page, lifecycle, fileSystem, rootDirectory, startCall };
}
