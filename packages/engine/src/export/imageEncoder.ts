import { startWorker } from '../startWorker';
import type { EncoderRequest, EncoderResponse } from './encoderWorker';

/** Takes ownership of the request's pixels. Calls must not overlap. */
export type ImageEncoder = (request: EncoderRequest) => Promise<Uint8Array>;

function callWorker(worker: Worker, request: EncoderRequest): Promise<Uint8Array> {
  return new Promise((resolve, reject) => {
    worker.onmessage = ({ data: response }: MessageEvent<EncoderResponse>) => {
      if ('fileBuffer' in response) resolve(new Uint8Array(response.fileBuffer));
      else reject(new Error(`image encoding failed: ${response.errorMessage}`));
    };
    worker.onerror = (event) => {
      // By default the error also reaches the page, which treats it as fatal.
      event.preventDefault();
      reject(new Error(`the encoder worker failed: ${event.message}`));
    };
    worker.postMessage(request, [request.bitmap.pixels.buffer]);
  });
}

/** Provides an encoder that runs on its own thread, for the duration of `callback`. */
export async function withImageEncoder(
  callback: (encodeImage: ImageEncoder) => Promise<void>,
): Promise<void> {
  let worker: Worker | undefined;
  try {
    await callback(async (request) => {
      worker ??= await startWorker('encoderWorker');
      return callWorker(worker, request);
    });
  } finally {
    worker?.terminate();
  }
}
