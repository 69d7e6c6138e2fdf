import type { OcrLanguage } from '@paperdesk/contracts';

import type { RequestContext } from '../requestContext';
import { startWorker } from '../startWorker';
import type { GrayImage } from './grayImage';
import type { WorkerRequest, WorkerResponse } from './ocrWorker';
import type { RecognizedWord } from './recognizeImage';

/** Takes ownership of the samples of `image`. Calls must not overlap. */
export type Recognizer = (image: GrayImage) => Promise<RecognizedWord[]>;

interface RecognizerOptions {
  language: OcrLanguage;
  /** Called while an image is read. A rejection, such as `cancelled`, ends the recognition. */
  onProgress(): Promise<void>;
}

function callWorker(
  worker: Worker,
  request: WorkerRequest,
  onProgress: RecognizerOptions['onProgress'],
): Promise<RecognizedWord[]> {
  return new Promise((resolve, reject) => {
    worker.onmessage = ({ data: response }: MessageEvent<WorkerResponse>) => {
      if (response.type === 'progress') onProgress().catch(reject);
      else if (response.type === 'result') resolve(response.words);
      else reject(new Error(`recognition failed: ${response.message}`));
    };
    worker.onerror = (event) => {
      // By default the error also reaches the page, which treats it as fatal.
      event.preventDefault();
      reject(new Error(`the OCR worker failed: ${event.message}`));
    };
    worker.postMessage(request, [request.image.samples.buffer]);
  });
}

/**
 * Provides a recognizer for the duration of `callback`. Its worker starts with the first image
 * and is terminated at the end, which is the only way to release WebAssembly memory.
 */
export async function withRecognizer<Result>(
  { readAsset }: RequestContext,
  { language, onProgress }: RecognizerOptions,
  callback: (recognizer: Recognizer) => Promise<Result>,
): Promise<Result> {
  let worker: Worker | undefined;
  try {
    return await callback(async (image) => {
      if (worker) return callWorker(worker, { image }, onProgress);
      const [wasmBinary, model] = await Promise.all([
        readAsset('tesseract.wasm'),
        readAsset(`tesseract-${language}.model`),
      ]);
      worker = await startWorker('ocrWorker');
      return callWorker(worker, { image, assets: { wasmBinary, model } }, onProgress);
    });
  } finally {
    worker?.terminate();
  }
}
