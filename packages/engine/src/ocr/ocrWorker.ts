/** The entry point of the worker that runs Tesseract. It serves one request at a time. */
import { freeBytes } from '../freeBytes';
import type { WorkerResponse } from '../workerClient';
import type { GrayImage } from './grayImage';
import { type RecognizedWord, recognizeImage } from './recognizeImage';
import { loadTesseract, type ReadLines, type TesseractAssets } from './tesseract';

export interface OcrRequest {
  image: GrayImage;
  /** Sent with the first request only. */
  assets?: TesseractAssets;
}

const PROGRESS_INTERVAL_MS = 250;

let readLines: ReadLines | undefined;
let lastProgressTime = 0;

function sendResponse(response: WorkerResponse<RecognizedWord[]>): void {
  self.postMessage(response);
}

function reportProgress(): void {
  if (performance.now() - lastProgressTime < PROGRESS_INTERVAL_MS) return;
  lastProgressTime = performance.now();
  sendResponse({ type: 'progress' });
}

self.onmessage = async ({ data: { image, assets } }: MessageEvent<OcrRequest>) => {
  try {
    if (assets) readLines = await loadTesseract(assets, reportProgress);
    if (readLines === undefined) throw new Error('the first request has no assets');
    sendResponse({ type: 'result', result: recognizeImage(readLines, image) });
  } catch (error) {
    sendResponse({ type: 'error', message: String(error) });
  }
  freeBytes(image.samples);
};
