import { act, render, screen } from '@testing-library/react-native';
import { Asset } from 'expo-asset';
import { Directory, File, Paths } from 'expo-file-system';

import { EngineWebView } from '../../src/platform/device/engine/EngineWebView';
import { createWebViewTransport } from '../../src/platform/device/engine/webViewTransport';
import { resetPhone, writeNativeFile } from '../platform/nativeModules';

jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));
jest.mock('@paperdesk/engine/metroAssets', () => ({
  contentHash: 'current',
  assetModules: { 'index.html': 1, 'engine.js': 2 },
}));
jest.mock('expo-asset', () => ({ Asset: { fromModule: jest.fn() } }));

beforeEach(() => {
  resetPhone();
  Asset.fromModule.mockImplementation((assetId) => ({
    downloadAsync: async () => ({
      localUri: writeNativeFile(`${Paths.cache.uri}${assetId}.bin`, 'asset'),
    }),
  }));
});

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

test('the first load replaces older pages and leaves no copy in the cache', async () => {
  const pagesDirectory = new Directory(Paths.document, 'engine/pages');
  writeNativeFile(new File(pagesDirectory, 'older/index.html').uri, 'older');

  await mountPage();

  expect(new File(getWebView().props.source.uri).textSync()).toBe('asset');
  expect(pagesDirectory.list().map(({ name }) => name)).toEqual(['current']);
  expect(Paths.cache.list()).toEqual([]);
});

test('a failed installation is reported, and repeated by the next load', async () => {
  Asset.fromModule.mockReturnValueOnce({
    downloadAsync: () => Promise.reject(new Error('ENOSPC')),
  });
  const { events, loadPage } = await mountPage();

  await loadPage();

  expect(events).toEqual(['terminated']);
  expect(new File(getWebView().props.source.uri).exists).toBe(true);
});
