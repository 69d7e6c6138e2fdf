import { readUri } from './files/readUri';

/** A `file:` URL has an opaque origin, so a worker's script must come from a blob. */
const scriptUrls = new Map<string, string>();

/** Starts an entry of `bundleList` as a worker, which the caller terminates. */
export async function startWorker(bundleName: string): Promise<Worker> {
  const scriptUrl =
    scriptUrls.get(bundleName) ??
    URL.createObjectURL(new Blob([await readUri(`${bundleName}.js`)], { type: 'text/javascript' }));
  scriptUrls.set(bundleName, scriptUrl);
  return new Worker(scriptUrl);
}
