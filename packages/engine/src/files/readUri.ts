/**
 * Reads a file by absolute URI, or an engine asset by name. Android's WebView rejects `fetch` on
 * `file:` URIs, and a successful XMLHttpRequest for one has status 0 or 200.
 */
export function readUri(uri: string): Promise<Uint8Array<ArrayBuffer>> {
  return new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    request.open('GET', uri);
    request.responseType = 'arraybuffer';
    request.onloadend = () => {
      const { response, status } = request;
      if (response instanceof ArrayBuffer && (status === 0 || status === 200)) {
        resolve(new Uint8Array(response));
      } else {
        reject(new Error(`reading ${uri} failed with status ${status}`));
      }
    };
    request.send();
  });
}
