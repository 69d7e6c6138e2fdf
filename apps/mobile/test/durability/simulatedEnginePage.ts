/**
 * An engine page for tests that run thousands of operations. Its documents are lists of page
 * labels, and it writes them through the real engine client.
 */
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { AppError, serializeError } from '@paperdesk/contracts';

import type { EngineTransport } from '../../src/platform/engineTransport';

export interface SimulatedPdf {
  pages: string[];
  password?: string;
}

const JPEG_END_MARKER = 'ffd9';
const PAGE_BOX = { x: 0, y: 0, width: 600, height: 800 };
export const PAGE_GEOMETRY = { ...PAGE_BOX, cropBox: PAGE_BOX, rotationDegrees: 0 };
const PERMISSIONS = { canModify: true, canAnnotate: true, canFillForms: true, canAssemble: true };

const serializeRevision = (pdf: SimulatedPdf) => `\n${JSON.stringify(pdf)}`;
export const serializePdf = (pdf: SimulatedPdf) => `%PDF-simulated${serializeRevision(pdf)}`;

/** Returns the last revision of the file, or of its first `endOffset` bytes. */
export function readPdf(absolutePath: string, endOffset?: number): SimulatedPdf {
  try {
    return JSON.parse(readFileSync(absolutePath).toString('utf8', 0, endOffset).split('\n').at(-1));
  } catch (cause) {
    throw new AppError('corrupt_file', String(cause));
  }
}

function createHandlers(rootDirectory: string, appendOutput) {
  const readBytes = (relativePath) => readFileSync(path.join(rootDirectory, relativePath));

  function openPdf({ endOffset, ...inputFile }) {
    const pdf = readPdf(path.join(rootDirectory, inputFile.path), endOffset);
    if (pdf.password === undefined || pdf.password === inputFile.password) return pdf;
    throw new AppError(inputFile.password ? 'incorrect_password' : 'password_required', 'locked');
  }

  function verifyPdf(inputFile) {
    const { pages, password } = openPdf(inputFile);
    return {
      pageCount: pages.length,
      needsPassword: password !== undefined,
      firstPage: PAGE_GEOMETRY,
    };
  }

  async function writeText(outputPath, text, copiedRanges = []) {
    const ranges = [...copiedRanges, { offset: 0, length: text.length }];
    await appendOutput(outputPath, { inlineBase64: btoa(text), ranges });
    return { sizeBytes: ranges.reduce((sum, { length }) => sum + length, 0) };
  }

  const writePdf = (outputPath, pdf) => writeText(outputPath, serializePdf(pdf));

  /** Appends `mark` to the first page, as an incremental update. */
  function appendMark({ inputFile, outputPath }, mark) {
    const pdf = openPdf(inputFile);
    pdf.pages[0] += mark;
    const inputRange = {
      path: inputFile.path,
      offset: 0,
      length: readBytes(inputFile.path).length,
    };
    return writeText(outputPath, serializeRevision(pdf), [inputRange]);
  }

  return {
    closeDocument: () => ({}),
    inspectDocument({ inputFile }) {
      const { pages, password } = openPdf(inputFile);
      return {
        pageCount: pages.length,
        pages: pages.map(() => PAGE_GEOMETRY),
        isEncrypted: password !== undefined,
        needsPassword: password !== undefined,
        permissions: PERMISSIONS,
        signatureCount: 0,
        supportsIncrementalUpdate: true,
      };
    },
    verifyDocuments: ({ inputFiles }) => ({ documents: inputFiles.map(verifyPdf) }),
    verifyConcatenation({ parts, ...file }) {
      let endOffset = 0;
      const documents = parts.map(({ sizeBytes, password }) => {
        endOffset += sizeBytes;
        return verifyPdf({ ...file, password, endOffset });
      });
      return { documents };
    },
    renderPage: ({ inputFile }) => ({
      imageBase64: btoa(openPdf(inputFile).pages[0]),
      width: 1,
      height: 1,
    }),
    applySignatures: (params) => appendMark(params, '+signed'),
    flattenAnnotations: (params) =>
      appendMark(params, params.annotations.map(({ text }) => `+${text}`).join('')),
    recognizeText: async (params) => ({
      ...(await appendMark(params, '+recognized')),
      recognizedPageCount: 1,
      skippedPageCount: 0,
    }),
    redactRegions: async (params) => ({
      ...(await appendMark(params, '+redacted')),
      relatedTexts: params.relatedTexts,
      removedDuplicateCount: 0,
    }),
    compressDocument: (params) => appendMark(params, '+reduced'),
    readForm: () => ({ xfaKind: 'none', fields: [], widgets: [] }),
    fillForm: (params) => appendMark(params, params.signatures ? '+signed' : '+filled'),
    searchText: () => ({ matches: [], nextPageIndex: 0, textPageCount: 0 }),
    detectCorners: () => ({ corners: null }),
    encryptDocument: ({ inputFile, newPassword, outputPath }) =>
      writePdf(outputPath, { ...openPdf(inputFile), password: newPassword }),
    decryptDocument: ({ inputFile, outputPath }) =>
      writePdf(outputPath, { pages: openPdf(inputFile).pages }),
    async assemblePages({ inputFiles, outputs }) {
      const inputs = inputFiles.map(openPdf);
      const results = [];
      for (const output of outputs) {
        const pages = output.pages.map((page) => inputs[page.inputIndex].pages[page.pageIndex]);
        results.push(await writePdf(output.path, { ...inputs[0], pages }));
      }
      return { outputs: results };
    },
    async exportPages({ inputFile, pages }) {
      for (const { pageIndex, outputPath } of pages) {
        await writeText(outputPath, openPdf(inputFile).pages[pageIndex]);
      }
      return {};
    },
    createFromImages: ({ images, outputPath }) =>
      writePdf(outputPath, { pages: images.map((image) => readBytes(image.path).toString('hex')) }),
    async createImagePreview({ imagePath, outputPath }) {
      const imageHex = readBytes(imagePath).toString('hex');
      if (!imageHex.endsWith(JPEG_END_MARKER)) throw new AppError('unreadable_image', 'truncated');
      await writeText(outputPath, imageHex);
      return { width: 100, height: 100 };
    },
  };
}

export function createSimulatedTransport(rootDirectory: string): EngineTransport {
  const pendingOperations = new Map();
  let emitMessage;

  function appendOutput(requestId, outputPath, batch) {
    return new Promise((resolve, reject) => {
      const operationId = pendingOperations.size;
      pendingOperations.set(operationId, { resolve, reject });
      const operation = { name: 'appendOutput', path: outputPath, batch };
      emitMessage({ type: 'fileOperation', requestId, operationId, operation });
    });
  }

  async function serveRequest({ requestId, method, params }) {
    const handlers = createHandlers(rootDirectory, appendOutput.bind(null, requestId));
    try {
      emitMessage({ type: 'result', requestId, result: await handlers[method](params) });
    } catch (error) {
      emitMessage({ type: 'error', requestId, error: serializeError(error) });
    }
  }

  return {
    loadPage(listener) {
      emitMessage = (message) => queueMicrotask(() => listener.onMessage(JSON.stringify(message)));
      emitMessage({ type: 'ready' });
    },
    sendMessage(text) {
      const message = JSON.parse(text);
      const operation = pendingOperations.get(message.operationId);
      if (message.type === 'request') void serveRequest(message);
      if (message.type === 'fileResult') operation.resolve();
      if (message.type === 'fileError') operation.reject(message.error);
    },
  };
}
