import { Paths } from 'expo-file-system';
import { type ReactNode, useSyncExternalStore } from 'react';
import { StyleSheet, View } from 'react-native';
import { WebView } from 'react-native-webview';

import type { WebViewTransport } from './webViewTransport';

/** react-native-webview opens an origin outside this list in the browser, instead of denying it. */
const ORIGIN_WHITELIST = ['*'];

/**
 * Runs the page of `transport`. Mount it once, before an opaque sibling that covers it: a WebView
 * without size, or outside the window, is suspended.
 */
export function EngineWebView({ transport }: { transport: WebViewTransport }): ReactNode {
  const page = useSyncExternalStore(transport.addPageListener, transport.getPage);
  if (page === null) return null;

  const { key, uri, listener } = page;
  return (
    <View
      style={styles.container}
      collapsable={false}
      accessibilityElementsHidden
      importantForAccessibility="no-hide-descendants"
    >
      <WebView
        key={key}
        ref={transport.webViewRef}
        source={{ uri }}
        originWhitelist={ORIGIN_WHITELIST}
        onShouldStartLoadWithRequest={({ url }) => url.startsWith('file:///')}
        allowFileAccess
        allowFileAccessFromFileURLs
        allowingReadAccessToURL={Paths.document.uri}
        autoManageStatusBarEnabled={false}
        domStorageEnabled={false}
        scrollEnabled={false}
        onMessage={({ nativeEvent }) => listener.onMessage(nativeEvent.data)}
        onError={({ nativeEvent }) => listener.onTerminated(new Error(nativeEvent.description))}
        onContentProcessDidTerminate={() => listener.onTerminated()}
        onRenderProcessGone={() => listener.onTerminated()}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', width: 1, height: 1, pointerEvents: 'none' },
});
