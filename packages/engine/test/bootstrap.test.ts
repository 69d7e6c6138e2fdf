import { readFileSync } from 'node:fs';
import path from 'node:path';
import { runInNewContext } from 'node:vm';

import { getEnginePageDirectory } from '@paperdesk/node-host/enginePage';
import { expect, test } from 'vitest';

const bootstrapScript = readFileSync(path.join(getEnginePageDirectory(), 'bootstrap.js'), 'utf8');

test.each([
  ['globalThis.WebAssembly', 'webassembly_unavailable'],
  ['Array.prototype.toSorted', 'webview_outdated'],
])('a WebView without %s reports %s', (feature, code) => {
  const messages = [];
  const window = Object.assign(new EventTarget(), {
    ReactNativeWebView: { postMessage: (text) => messages.push(JSON.parse(text)) },
  });
  runInNewContext(`delete ${feature}; ${bootstrapScript}`, { window, navigator: {} });

  window.dispatchEvent(new Event('load'));

  expect(messages).toMatchObject([{ type: 'fatalError', error: { code } }]);
});
