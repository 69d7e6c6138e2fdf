import type { OcrLanguage } from '@paperdesk/contracts';

import type { RequestContext } from '../requestContext';
import { createWorkerClient } from '../workerClient';
import type { GrayImage } from './grayImage';
import type { OcrRequest } from './ocrWorker';
import type { RecognizedWord } from './recognizeImage';

/** Takes ownership of the samples of `image`. Calls must not overlap. */
export type Recognizer = (image: GrayImage) => Promise<RecognizedWord[]>;

interface RecognizerOptions {
  language: OcrLanguage;
  /** Called while an image is read. A rejection, such as `cancelled`, ends the recognition. */
  onProgress(): Promise<void>;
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
  const worker = createWorkerClient<OcrRequest, RecognizedWord[]>('ocrWorker', onProgress);
  let hasSentAssets = false;
  try {
    return await callback(async (image) => {
      const buffers = [image.samples.buffer];
      if (hasSentAssets) return worker.sendRequest({ image }, buffers);
      const [wasmBinary, model] = await Promise.all([
        readAsset('tesseract.wasm'),
        readAsset(`tesseract-${language}.model`),
      ]);
      hasSentAssets = true;
      buffers.push(wasmBinary.buffer, model.buffer);
      return worker.sendRequest({ image, assets: { wasmBinary, model } }, buffers);
    });
  } finally {
    worker.terminate();
  }
}
