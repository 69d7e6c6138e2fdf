import { act, render, screen } from '@testing-library/react-native';

import { EngineWebView } from '../../src/platform/device/engine/EngineWebView';
import { createWebViewTransport } from '../../src/platform/device/engine/webViewTransport';

jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));
jest.mock('expo-file-system', () => ({ Paths: { document: { uri: 'file:///documents/' } } }));
jest.mock('../../src/platform/device/engine/installEnginePage', () => ({
  installEnginePage: async () => 'file:///documents/engine/index.html',
}));

const getWebView = () => screen.UNSAFE_getByType('WebView');

async function mountPage() {
  const transport = createWebViewTransport();
  const events = [];
  const listener = {
    onMessage: (text) => events.push(text),
    onTerminated: () => events.push('terminated'),
  };
  const loadPage = () => act(async () => transport.loadPage(listener));
  render(<EngineWebView transport={transport} />);
  await loadPage();
  return { events, loadPage };
}

test.each([
  ['onMessage', 'text'],
  ['onContentProcessDidTerminate', 'terminated'],
  ['onRenderProcessGone', 'terminated'],
  ['onError', 'terminated'],
])('%s reaches the listener', async (propName, expectedEvent) => {
  const { events } = await mountPage();

  getWebView().props[propName]({ nativeEvent: { data: 'text' } });

  expect(events).toEqual([expectedEvent]);
});

test('loading the page again replaces the native view', async () => {
  const { loadPage } = await mountPage();
  const firstWebView = getWebView();

  await loadPage();

  expect(getWebView() === firstWebView).toBe(false);
});

test('navigation to the network is denied', async () => {
  await mountPage();

  expect(getWebView().props.onShouldStartLoadWithRequest({ url: 'https://example.com/' })).toBe(
    false,
  );
});
