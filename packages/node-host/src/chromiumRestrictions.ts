import { MAX_CANVAS_PIXELS } from '@paperdesk/contracts';

/** The DevTools binding through which the page sends its messages. */
export const BINDING_NAME = 'sendToHost';
/**
 * A message crosses the binding in chunks of this length, and a shorter one ends it. DevTools copies
 * a string several times, which takes more than twice as long per character for a large one.
 */
export const CHUNK_LENGTH = 2 ** 16;

/**
 * Returns the script that provides react-native-webview's bridge and makes Chromium as strict as
 * the hidden WebViews of iOS and Android together. It is source text, because the compilers of the
 * test runners add references to their own helpers to a serialized function.
 */
export function getRestrictionScript(readableDirectoryUrls: string[]): string {
  return `
    window.ReactNativeWebView = {
      postMessage(message) {
        if (typeof message !== 'string') throw new TypeError('message must be a string');
        for (let offset = 0; offset <= message.length; offset += ${CHUNK_LENGTH}) {
          ${BINDING_NAME}(message.slice(offset, offset + ${CHUNK_LENGTH}));
        }
      },
    };

    // Android rejects fetch on a file: origin.
    window.fetch = () => {
      throw new TypeError('fetch is unavailable');
    };

    // A hidden page draws no frames.
    window.requestAnimationFrame = () => 0;

    // iOS grants read access to one directory tree.
    const { open } = XMLHttpRequest.prototype;
    XMLHttpRequest.prototype.open = function (method, url, ...options) {
      const { href } = new URL(url, location.href);
      if (!${JSON.stringify(['blob:', ...readableDirectoryUrls])}.some((prefix) => href.startsWith(prefix))) {
        throw new DOMException(href + ' is outside the root directory', 'SecurityError');
      }
      open.call(this, method, url, ...options);
    };

    // iOS gives an oversized canvas no pixels.
    for (const { prototype } of [HTMLCanvasElement, OffscreenCanvas]) {
      for (const name of ['getContext', 'toDataURL', 'toBlob', 'convertToBlob']) {
        const method = prototype[name];
        if (method === undefined) continue;
        prototype[name] = function (...args) {
          if (this.width * this.height > ${MAX_CANVAS_PIXELS}) {
            throw new RangeError('canvas of ' + this.width + 'x' + this.height + ' is too large');
          }
          return method.apply(this, args);
        };
      }
    }
  `;
}
