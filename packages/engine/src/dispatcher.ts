import {
  AppError,
  type AppMessage,
  type EngineMethod,
  engineMethods,
  type FileLocation,
  fileLocationSchema,
  type ParsedEngineParams,
  serializeError,
  type SingleFileOperation,
} from '@paperdesk/contracts';
import { createPageRenderer } from '@paperdesk/pdf/pdfium/pageRenderer';
import type { Pdfium } from '@paperdesk/pdf/pdfium/pdfium';
import { z } from 'zod';

import { sendMessage } from './bridge';
import { DocumentCache } from './documentCache';
import { completeFileOperation, runFileOperation } from './files/fileOperations';
import { createOperationQueue } from './files/operationQueue';
import { sendInBatches } from './files/outputBatches';
import { readUri } from './files/readUri';
import { getSourcePath, readSourceFile } from './files/sourceFiles';
import { freeBytes } from './freeBytes';
import { handlerTable } from './handlers/handlerTable';
import { createProgressReporter } from './progressReporter';
import type { RequestContext } from './requestContext';

interface RunningRequest {
  requestId: number;
  abortController: AbortController;
  runOperation(operation: SingleFileOperation): Promise<unknown>;
  locateFile(path: string): Promise<FileLocation>;
}

function isEngineMethod(method: string): method is EngineMethod {
  return Object.hasOwn(engineMethods, method);
}

function parseParams<M extends EngineMethod>(method: M, params: unknown): ParsedEngineParams<M> {
  const { data, error } = engineMethods[method].params.safeParse(params);
  if (error) throw new AppError('invalid_request', z.prettifyError(error));
  return data as ParsedEngineParams<M>;
}

/** A trap or a stack overflow can leave PDFium's heap undefined, so the page must be replaced. */
function isFatalError(error: unknown): boolean {
  const isStackOverflow = error instanceof RangeError && error.message.includes('call stack');
  return isStackOverflow || error instanceof WebAssembly.RuntimeError;
}

function callHandler<M extends EngineMethod>(
  method: M,
  params: ParsedEngineParams<M>,
  context: RequestContext,
): Promise<unknown> {
  return handlerTable[method](params, context);
}

/** Returns the function that serves the app's messages. The app schedules the requests. */
export function createDispatcher(pdfium: Pdfium): (message: AppMessage) => void {
  const pageRenderer = createPageRenderer(pdfium, readUri);
  const documentCache = new DocumentCache(pdfium, readSourceFile, freeBytes);
  const runningRequests = new Map<number, RunningRequest>();

  function createContext(request: RunningRequest): RequestContext {
    const { requestId, abortController, runOperation, locateFile } = request;
    const outputPaths = new Set<string>();
    return {
      pdfium,
      pageRenderer,
      openDocument: (inputFile) => documentCache.openDocument(inputFile, request),
      evictDocument: (path) => documentCache.evictFiles([path]),
      getFileSize: async (path) => (await locateFile(path)).sizeBytes,
      readFile: async (path) =>
        documentCache.getCachedBytes(path, request) ?? readSourceFile(path, await locateFile(path)),
      readAsset: readUri,
      prepareCopy(path) {
        // It bypasses the operation queue, where the read would wait for it. After a failure, the
        // write copies the file.
        runFileOperation(requestId, { name: 'prepareCopy', path }).catch(() => undefined);
      },
      async writeFile(path, chunks) {
        if (outputPaths.has(path))
          throw new AppError('invalid_request', `duplicate output ${path}`);
        outputPaths.add(path);
        return sendInBatches(chunks, getSourcePath, (batch) =>
          runOperation({ name: 'appendOutput', path, batch }),
        );
      },
      reportProgress: createProgressReporter(requestId, abortController.signal),
    };
  }

  async function serveRequest(requestId: number, method: string, params: unknown): Promise<void> {
    const abortController = new AbortController();
    const request: RunningRequest = {
      requestId,
      abortController,
      runOperation: createOperationQueue((operation) => runFileOperation(requestId, operation)),
      async locateFile(path) {
        const location = await request.runOperation({ name: 'locateFile', path });
        abortController.signal.throwIfAborted();
        return fileLocationSchema.parse(location);
      },
    };
    runningRequests.set(requestId, request);
    try {
      if (!isEngineMethod(method))
        throw new AppError('invalid_request', `unknown method ${method}`);
      const result = await callHandler(method, parseParams(method, params), createContext(request));
      sendMessage({ type: 'result', requestId, result });
    } catch (error) {
      const type = isFatalError(error) ? 'fatalError' : 'error';
      sendMessage({ type, requestId, error: serializeError(error) });
    } finally {
      // Stops the concurrent work that a failed handler left behind.
      abortRequest(requestId);
      runningRequests.delete(requestId);
      documentCache.releaseClient(request);
    }
  }

  function abortRequest(requestId: number): void {
    const reason = new AppError('cancelled', `requestId ${requestId} was cancelled`);
    runningRequests.get(requestId)?.abortController.abort(reason);
  }

  return (message) => {
    switch (message.type) {
      case 'request':
        return void serveRequest(message.requestId, message.method, message.params);
      case 'cancel':
        return abortRequest(message.requestId);
      case 'fileResult':
      case 'fileError':
        return completeFileOperation(message);
      case 'evictDocuments':
        return documentCache.evictFiles(message.paths);
    }
  };
}
