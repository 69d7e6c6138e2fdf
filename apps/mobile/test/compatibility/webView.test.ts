import path from 'node:path';

import { expect, test } from 'vitest';

import { bundleList } from '../../../../packages/engine/build/assetList';
import { PACKAGES_DIRECTORY } from './compileForPhone';
import { findApiUses, LANGUAGE_APIS, listMissingApis, WEB_APIS } from './missingApis';

const ALL_APIS = { ...WEB_APIS, ...LANGUAGE_APIS };

/** bootstrap.ts refuses an Android WebView before version 110. */
const MISSING_APIS = listMissingApis(ALL_APIS, { safari_ios: 16.4, webview_android: 110 });

/** Each is guarded by a feature test, or is a method of the dependency itself. */
const REVIEWED_USES = [
  '@cantoo/fontkit: toArray()',
  '@cantoo/pdf-lib: getName()',
  'base64.ts: toBase64()',
  'buffer: SharedArrayBuffer',
  'decodeImage.ts: ImageDecoder',
  'fflate: Error.captureStackTrace',
  'restructure: toArray()',
  'svgpath: toArray()',
  'tesseract.js-core: handle()',
  'zod: Error.captureStackTrace',
  'zod: URL.canParse',
  'zod: when()',
];

/** pdf-lib's `entries()` returns an array. In the project's own code, `tsc` rejects a real helper. */
const TYPE_CHECKED_USE = /\.ts: iterator helper$/;

/** esbuild lowers newer syntax or fails, except that it defers a regular expression to run time. */
const TARGET_OPTIONS = {
  target: ['safari16.4', 'chrome110'],
  logOverride: { 'unsupported-regexp': 'error' },
  // Both have this syntax. esbuild asks for the newest Unicode tables as well.
  supported: { 'regexp-unicode-property-escapes': true },
  external: ['fs', 'crypto'],
};

function getEntryPoints(entryNames: string[]) {
  return entryNames.map((name) => path.join(PACKAGES_DIRECTORY, 'engine/src', name));
}

test('the engine and its dependencies need nothing that Safari 16.4 or WebView 110 lacks', async () => {
  const entryPoints = getEntryPoints(['main.ts', ...Object.values(bundleList)]);

  const uses = await findApiUses({ ...TARGET_OPTIONS, entryPoints }, MISSING_APIS);

  expect(uses.filter((use) => !REVIEWED_USES.includes(use) && !TYPE_CHECKED_USE.test(use))).toEqual(
    [],
  );
});

test("the script that reports an outdated WebView runs in Android 7's first WebView", async () => {
  const options = {
    ...TARGET_OPTIONS,
    target: 'chrome51',
    entryPoints: getEntryPoints(['bootstrap.ts']),
  };

  const uses = await findApiUses(options, listMissingApis(ALL_APIS, { webview_android: 51 }));

  // That use is the `typeof` test for Lockdown Mode.
  expect(uses).toEqual(['bootstrap.ts: WebAssembly']);
});

test.each([
  ['Promise.withResolvers()', 'Promise.withResolvers'],
  ['AbortSignal.any(a)', 'AbortSignal.any'],
  ['bytes.toBase64()', 'toBase64()'],
  ['window.requestIdleCallback(a)', 'requestIdleCallback'],
  ['new ImageDecoder(a)', 'ImageDecoder'],
])('the API check reports %s', async (contents, expectedApi) => {
  expect(await findApiUses({ stdin: { contents } }, MISSING_APIS)).toEqual([
    `<stdin>: ${expectedApi}`,
  ]);
});

test('the syntax check reports a regular expression flag that Safari 16.4 lacks', async () => {
  const options = { ...TARGET_OPTIONS, stdin: { contents: '/[a--b]/v.test(text)' } };

  await expect(findApiUses(options, MISSING_APIS)).rejects.toThrow('flag "v"');
});
