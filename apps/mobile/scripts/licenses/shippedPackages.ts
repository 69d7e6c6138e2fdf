import { existsSync, readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

import { build, type BuildOptions, type Plugin } from 'esbuild';
import typescript from 'typescript';

import { assetList, bundleList } from '../../../../packages/engine/build/assetList';

const ROOT_DIRECTORY = path.join(import.meta.dirname, '../../../..');
const APP_DIRECTORY = path.join(ROOT_DIRECTORY, 'apps/mobile');
const ENGINE_SOURCE_DIRECTORY = path.join(ROOT_DIRECTORY, 'packages/engine/src');

/** Metro and Babel add these to every bundle. */
const INJECTED_PACKAGE_NAMES = [
  'flow-enums-runtime',
  '@babel/runtime',
  '@react-native/js-polyfills',
  'metro-runtime',
];

/**
 * Reduces each module to its imports, because esbuild cannot parse React Native's Flow syntax.
 * Inside `try`, esbuild skips what it cannot resolve: optional dependencies and type-only files.
 */
const importScanner: Plugin = {
  name: 'import-scanner',
  setup({ onLoad }) {
    onLoad({ filter: /\.[cm]?[jt]sx?$/ }, (module) => {
      const source = readFileSync(module.path, 'utf8');
      const { importedFiles } = typescript.preProcessFile(source, true, true);
      const specifiers = importedFiles.map(({ fileName }) => JSON.stringify(fileName));
      return { contents: specifiers.map((text) => `try { require(${text}) } catch {}`).join('\n') };
    });
    onLoad({ filter: /./ }, () => ({ contents: '' }));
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
    plugins: [importScanner],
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
    resolveExtensions: [`.${platformName}`, '.native', ''].flatMap((prefix) =>
      ['.ts', '.tsx', '.js', '.jsx'].map((extension) => prefix + extension),
    ),
  });
}

function listEngineModulePaths(): Promise<string[]> {
  const entryNames = ['main.ts', ...Object.values(bundleList)];
  return listModulePaths({
    entryPoints: entryNames.map((entryName) => path.join(ENGINE_SOURCE_DIRECTORY, entryName)),
  });
}

/** Autolinking compiles these into the app even if no script imports them. */
function listNativeModuleDirectories(): string[] {
  const lockFile = JSON.parse(readFileSync(path.join(ROOT_DIRECTORY, 'package-lock.json'), 'utf8'));
  const markerPaths = ['expo-module.config.json', 'android/build.gradle'];
  return Object.keys(lockFile.packages)
    .map((location) => path.join(ROOT_DIRECTORY, location))
    .filter((directory) => markerPaths.some((marker) => existsSync(path.join(directory, marker))));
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
