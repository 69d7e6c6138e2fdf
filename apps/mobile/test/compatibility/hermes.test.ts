import path from 'node:path';

import { build } from 'esbuild';
import { expect, test } from 'vitest';

import { APP_DIRECTORY } from './compileForPhone';
import { findHermesSyntaxErrors, hasHermesCompiler } from './hermesCompiler';
import { findApiUses, LANGUAGE_APIS, listMissingApis, WEB_APIS } from './missingApis';

/** Hermes has the ES2022 library, as Safari 15.4 does, except for the APIs added below. */
const newerApis = listMissingApis(LANGUAGE_APIS, { safari: 15.4 });
const MISSING_LANGUAGE_APIS = {
  paths: [
    ...newerApis.paths,
    ...['Atomics', 'FinalizationRegistry', 'SharedArrayBuffer', 'WebAssembly'],
    ...[
      'DisplayNames',
      'ListFormat',
      'Locale',
      'PluralRules',
      'RelativeTimeFormat',
      'Segmenter',
      'supportedValuesOf',
    ].map((name) => `Intl.${name}`),
  ],
  methodNames: [...newerApis.methodNames, 'formatRange', 'throwIfAborted'],
};

/** The web APIs that Hermes, React Native or Expo provide. Confirm an addition in their source. */
const PROVIDED_WEB_APIS = `AbortController AbortSignal Blob FileReader FormData TextDecoder
  TextEncoder URL URLSearchParams XMLHttpRequest atob btoa cancelAnimationFrame clearInterval
  clearTimeout console fetch performance queueMicrotask requestAnimationFrame setInterval setTimeout
  structuredClone`.split(/\s+/);
const MISSING_APIS = {
  ...MISSING_LANGUAGE_APIS,
  paths: [
    ...MISSING_LANGUAGE_APIS.paths,
    ...['Buffer', ...Object.keys(WEB_APIS)].filter(
      (name) => /^[a-z\d]+$/i.test(name) && !PROVIDED_WEB_APIS.includes(name),
    ),
  ],
};

/** Each is guarded, is only used as a property key, or is a method of the dependency itself. */
const REVIEWED_USES = [
  '@react-navigation/core: Error.captureStackTrace',
  '@react-navigation/core: toArray()',
  '@shopify/flash-list: dispose()',
  '@shopify/flash-list: toArray()',
  '@shopify/react-native-skia: Symbol.dispose',
  '@shopify/react-native-skia: dispose()',
  'expo-file-system: pause()',
  'react-native-gesture-handler: toArray()',
  'react-native-sortables: toArray()',
  'tslib: SuppressedError',
  'tslib: Symbol.asyncDispose',
  'tslib: Symbol.dispose',
  'whatwg-url-minimum: Symbol.dispose',
  'zod: Error.captureStackTrace',
];

const EXTENSIONS = ['.tsx', '.ts', '.js', '.json'];

/** Approximates Metro's resolution. React Native's own source is Flow, which esbuild cannot parse. */
function getBuildOptions(platform: string, externalFilter: RegExp) {
  const markExternal = (builder) =>
    builder.onResolve({ filter: externalFilter }, () => ({ external: true }));
  return {
    entryPoints: [path.join(APP_DIRECTORY, 'index.tsx')],
    conditions: ['react-native'],
    mainFields: ['react-native', 'browser', 'main'],
    resolveExtensions: [`.${platform}`, '.native', ''].flatMap((suffix) =>
      EXTENSIONS.map((extension) => suffix + extension),
    ),
    loader: { '.js': 'jsx', '.bin': 'empty', '.png': 'empty', '.ttf': 'empty' },
    define: { __DEV__: 'false', 'process.env.NODE_ENV': '"production"' },
    plugins: [{ name: 'external', setup: markExternal }],
  };
}

const OWN_CODE_OPTIONS = getBuildOptions('ios', /^([a-z][^:]|@[^p]|@paperdesk\/engine)/);

test('the app and its shared packages use no API that Hermes lacks', async () => {
  expect(await findApiUses(OWN_CODE_OPTIONS, MISSING_APIS)).toEqual([]);
});

test.each(['ios', 'android'])(
  'on %s, dependencies need no language API that Hermes lacks',
  async (platform) => {
    const options = getBuildOptions(platform, /^@?react-native(\/|$)/);

    const uses = await findApiUses(options, MISSING_LANGUAGE_APIS);

    expect(uses.filter((use) => !REVIEWED_USES.includes(use))).toEqual([]);
  },
);

test.each([
  ['Object.groupBy(a, b)', 'Object.groupBy'],
  ['a.toSorted()', 'toSorted()'],
  ['a.union(b)', 'union()'],
  ['a.values().map(b)', 'iterator helper'],
  ['new Intl.PluralRules()', 'Intl.PluralRules'],
  ['crypto.randomUUID()', 'crypto'],
  ['signal.throwIfAborted()', 'throwIfAborted()'],
])('the API check reports %s', async (contents, expectedApi) => {
  expect(await findApiUses({ stdin: { contents } }, MISSING_APIS)).toEqual([
    `<stdin>: ${expectedApi}`,
  ]);
});

/** Compiles the source as written, except for the async iteration that Babel lowers too. */
async function compileWithHermes(buildOptions) {
  const supported = { 'async-generator': false, 'for-await': false };
  const { outputFiles } = await build({
    ...buildOptions,
    supported,
    bundle: true,
    write: false,
    format: 'cjs',
  });
  return findHermesSyntaxErrors(outputFiles[0].text);
}

test('Hermes compiles the app and its shared packages', async ({ skip }) => {
  skip(!hasHermesCompiler, 'hermesc is not available for this platform');

  expect(await compileWithHermes(OWN_CODE_OPTIONS)).toEqual([]);
});

test('the syntax check reports a regular expression that Hermes cannot compile', async ({
  skip,
}) => {
  skip(!hasHermesCompiler, 'hermesc is not available for this platform');

  const errors = await compileWithHermes({ stdin: { contents: '/(?i:a)b/.test(text)' } });

  expect(errors).toEqual([expect.stringContaining('regular expression')]);
});
