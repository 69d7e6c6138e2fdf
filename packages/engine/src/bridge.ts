import type { EngineMessage } from '@paperdesk/contracts';

declare global {
  interface Window {
    ReactNativeWebView: { postMessage(message: string): void };
  }
}

export function sendMessage(message: EngineMessage): void {
  window.ReactNativeWebView.postMessage(JSON.stringify(message));
}

/** react-native-webview dispatches messages on `window` on iOS and on `document` on Android. */
export function addMessageListener(listener: (message: string) => void): void {
  for (const target of [window, document]) {
    target.addEventListener('message', (event) => {
      if (event instanceof MessageEvent && typeof event.data === 'string') listener(event.data);
    });
  }
}
