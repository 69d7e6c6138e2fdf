import { createRef, type RefObject } from 'react';
import type { WebView } from 'react-native-webview';

import type { EngineListener, EngineTransport } from '../../engineTransport';
import { createListenerSet } from '../../listenerSet';
import { installEnginePage } from './installEnginePage';

interface EnginePage {
  /** A WebView whose process has ended cannot be reused, so each page has its own React key. */
  key: number;
  uri: string;
  listener: EngineListener;
}

/** A transport, and the state from which `EngineWebView` renders its page. */
export interface WebViewTransport extends EngineTransport {
  webViewRef: RefObject<WebView | null>;
  getPage: () => EnginePage | null;
  addPageListener: (listener: () => void) => () => void;
}

export function createWebViewTransport(): WebViewTransport {
  const webViewRef = createRef<WebView>();
  const { addListener, notifyListeners } = createListenerSet();
  let installation: Promise<string> | undefined;
  let page: EnginePage | null = null;

  async function mountPage(listener: EngineListener): Promise<void> {
    try {
      const uri = await (installation ??= installEnginePage());
      page = { key: (page?.key ?? 0) + 1, uri, listener };
      notifyListeners();
    } catch (error) {
      installation = undefined;
      listener.onTerminated(error);
    }
  }

  return {
    loadPage: (listener) => void mountPage(listener),
    sendMessage: (message) => webViewRef.current?.postMessage(message),
    webViewRef,
    getPage: () => page,
    addPageListener: addListener,
  };
}
