import { createWorkerClient } from '../workerClient';
import type { EncoderRequest } from './encoderWorker';

/** Takes ownership of the request's pixels. Calls must not overlap. */
export type ImageEncoder = (request: EncoderRequest) => Promise<Uint8Array>;

/** Provides an encoder that runs on its own thread, for the duration of `callback`. */
export async function withImageEncoder(
  callback: (encodeImage: ImageEncoder) => Promise<void>,
): Promise<void> {
  const worker = createWorkerClient<EncoderRequest, ArrayBuffer>('encoderWorker');
  try {
    await callback(async (request) => {
      const fileBuffer = await worker.sendRequest(request, [request.bitmap.pixels.buffer]);
      return new Uint8Array(fileBuffer);
    });
  } finally {
    worker.terminate();
  }
}
