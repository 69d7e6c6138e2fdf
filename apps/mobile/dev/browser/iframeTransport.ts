import type { EngineTransport } from '../../src/platform/engineTransport';

/** Runs the engine page at `pageUrl` in a same-origin iframe with react-native-webview's bridge. */
export function createIframeTransport(pageUrl: string): EngineTransport {
  let iframe: HTMLIFrameElement | undefined;
  return {
    loadPage(listener) {
      const postMessage = (message: string) => queueMicrotask(() => listener.onMessage(message));
      iframe?.remove();
      iframe = document.createElement('iframe');
      iframe.src = pageUrl;
      iframe.hidden = true;
      iframe.addEventListener('load', () => {
        Object.assign(iframe?.contentWindow ?? {}, { ReactNativeWebView: { postMessage } });
      });
      document.body.append(iframe);
    },
    sendMessage(message) {
      iframe?.contentWindow?.postMessage(message, location.origin);
    },
  };
}
