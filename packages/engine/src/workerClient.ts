import { readUri } from './files/readUri';

export type WorkerResponse<Result> =
  { type: 'progress' } | { type: 'result'; result: Result } | { type: 'error'; message: string };

interface WorkerClient<Request, Result> {
  /** Transfers ownership of `buffers` to the worker. Calls must not overlap. */
  sendRequest(request: Request, buffers: ArrayBuffer[]): Promise<Result>;
  terminate(): void;
}

/** A `file:` URL has an opaque origin, so a worker's script must come from a blob. */
const scriptUrls = new Map<string, string>();

async function startWorker(bundleName: string): Promise<Worker> {
  const scriptUrl =
    scriptUrls.get(bundleName) ??
    URL.createObjectURL(new Blob([await readUri(`${bundleName}.js`)], { type: 'text/javascript' }));
  scriptUrls.set(bundleName, scriptUrl);
  return new Worker(scriptUrl);
}

/**
 * Runs an entry of `bundleList` as a worker, which starts with the first request. A rejection of
 * `onProgress` rejects the running request.
 */
export function createWorkerClient<Request, Result>(
  bundleName: string,
  onProgress?: () => Promise<void>,
): WorkerClient<Request, Result> {
  let startedWorker: Worker | undefined;
  return {
    async sendRequest(request, buffers) {
      const worker = startedWorker ?? (await startWorker(bundleName));
      startedWorker = worker;
      return new Promise((resolve, reject) => {
        worker.onmessage = ({ data: response }: MessageEvent<WorkerResponse<Result>>) => {
          if (response.type === 'progress') onProgress?.().catch(reject);
          else if (response.type === 'result') resolve(response.result);
          else reject(new Error(`a request to ${bundleName} failed: ${response.message}`));
        };
        worker.onerror = (event) => {
          // By default the error also reaches the page, which treats it as fatal.
          event.preventDefault();
          reject(new Error(`${bundleName} failed: ${event.message}`));
        };
        worker.postMessage(request, buffers);
      });
    },
    terminate: () => startedWorker?.terminate(),
  };
}
