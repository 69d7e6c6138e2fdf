import { existsSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

import { transformFileSync, type Options } from '@swc/core';
import { build, type BuildOptions, type Plugin } from 'esbuild';

import { assetList, bundleList } from '../../../../packages/engine/build/assetList';
import { listExpoModules, listNativeLibraries } from '../release/autolinking';
import { APP_DIRECTORY } from '../release/expoCli';

const ROOT_DIRECTORY = path.join(import.meta.dirname, '../../../..');
const ENGINE_SOURCE_DIRECTORY = path.join(ROOT_DIRECTORY, 'packages/engine/src');

/** Metro and Babel add these to every bundle. */
const INJECTED_PACKAGE_NAMES = [
  'flow-enums-runtime',
  '@babel/runtime',
  '@react-native/js-polyfills',
  'metro-runtime',
];

const FLOW_PARSER = {
  syntax: 'flow',
  jsx: true,
  enums: true,
  components: true,
  patternMatching: true,
} as const;

/** The iOS and Android apps share most of their modules. */
const codeByPath = new Map<string, string>();

/** Compiles to CommonJS, as Metro does, which tolerates the import of a missing name. */
function compileModule(modulePath: string): string {
  const parser = /\.tsx?$/.test(modulePath) ? { syntax: 'typescript' as const } : FLOW_PARSER;
  const options: Options = {
    inputSourceMap: false,
    jsc: { parser, target: 'esnext' },
    module: { type: 'commonjs' },
  };
  const code = codeByPath.get(modulePath) ?? transformFileSync(modulePath, options).code;
  codeByPath.set(modulePath, code);
  return code;
}

/** esbuild cannot parse React Native's Flow syntax, and has no loader for assets. */
const reactNativeLoader: Plugin = {
  name: 'react-native-loader',
  setup({ onLoad }) {
    onLoad({ filter: /\.[jt]sx?$/ }, (module) => ({ contents: compileModule(module.path) }));
    onLoad({ filter: /\.(bin|png|ttf)$/ }, () => ({ contents: '', loader: 'text' }));
  },
};

async function listModulePaths(options: BuildOptions): Promise<string[]> {
  const { metafile } = await build({
    ...options,
    absWorkingDir: ROOT_DIRECTORY,
    outdir: 'unused',
    bundle: true,
    write: false,
    metafile: true,
    logLevel: 'error',
  });
  return Object.keys(metafile.inputs)
    .map((modulePath) => path.join(ROOT_DIRECTORY, modulePath))
    .filter(existsSync);
}

function listAppModulePaths(platformName: 'ios' | 'android'): Promise<string[]> {
  return listModulePaths({
    entryPoints: [path.join(APP_DIRECTORY, 'index.tsx')],
    mainFields: ['react-native', 'browser', 'main'],
    conditions: ['react-native'],
    define: { __DEV__: 'false', 'process.env.NODE_ENV': '"production"' },
    plugins: [reactNativeLoader],
    resolveExtensions: [`.${platformName}`, '.native', ''].flatMap((prefix) =>
      ['.ts', '.tsx', '.js', '.jsx'].map((extension) => prefix + extension),
    ),
  });
}

function listEngineModulePaths(): Promise<string[]> {
  const entryNames = ['main.ts', ...Object.values(bundleList)];
  return listModulePaths({
    entryPoints: entryNames.map((entryName) => path.join(ENGINE_SOURCE_DIRECTORY, entryName)),
    external: ['fs', 'crypto'],
  });
}

/** Autolinking compiles these into the app even if no script imports them. */
function listNativeModuleDirectories(): string[] {
  const expoModules = [...listExpoModules('apple'), ...listExpoModules('android')];
  return [
    ...expoModules
      .filter(({ debugOnly }) => !debugOnly)
      .flatMap(({ pods, projects }) => pods?.[0]?.podspecDir ?? projects?.[0]?.sourceDir ?? []),
    ...listNativeLibraries().map(({ root }) => root),
  ];
}

/** Returns the directory of every installed package whose code or data is part of the app. */
export async function listShippedPackages(): Promise<string[]> {
  const engineRequire = createRequire(path.join(ENGINE_SOURCE_DIRECTORY, 'main.ts'));
  const appRequire = createRequire(import.meta.url);
  const shippedPaths = [
    ...(await listAppModulePaths('ios')),
    ...(await listAppModulePaths('android')),
    ...(await listEngineModulePaths()),
    ...Object.values(assetList).map((specifier) => engineRequire.resolve(specifier)),
    ...INJECTED_PACKAGE_NAMES.map((name) => appRequire.resolve(`${name}/package.json`)),
    ...listNativeModuleDirectories(),
  ];
  const directories = shippedPaths.flatMap(
    (shippedPath) => /^.*node_modules[\\/](@[^\\/]+[\\/])?[^\\/]+/.exec(shippedPath)?.[0] ?? [],
  );
  return [...new Set(directories)];
}
