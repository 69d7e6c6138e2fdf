import assert from 'node:assert/strict';
import { hash } from 'node:crypto';
import { readdirSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';

import { getEnginePageDirectory } from '@paperdesk/node-host/enginePage';

import { LICENSE_LIST_PATH } from '../licenses/licenseList';
import { APP_DIRECTORY, runExpoTool, SERVER_URL } from './expoCli';

const OUTPUT_DIRECTORY = path.join(APP_DIRECTORY, '.expo/release-check');
const EXPORT_ARGUMENTS = ['export', '-p', 'ios', '-p', 'android', '--output-dir', OUTPUT_DIRECTORY];
const HERMES_MAGIC = 0x1f1903c103bc1fc6n;
const PACKAGE_NAME = /.*node_modules\/((?:@[^/]+\/)?[^/]+)/;

const FORBIDDEN_MODULES = {
  'development tooling':
    /apps\/mobile\/(dev|test|scripts)\/|packages\/test-support\/|node_modules\/(react-native-web|react-dom|canvaskit-wasm|@testing-library)\//,
  'Node code':
    /^node:|apps\/server\/|packages\/node-host\/|node_modules\/(playwright-core|sharp|libsql|heic-convert|fastify)\//,
  'PDF code':
    /packages\/(pdf|engine)\/src\/|node_modules\/(@cantoo|@embedpdf|pdf-lib|pdfjs-dist)\//,
};

interface PlatformFiles {
  bundle: string;
  assets: { path: string }[];
}

function readOutput(relativePath: string): Buffer {
  return readFileSync(path.join(OUTPUT_DIRECTORY, relativePath));
}

function formatMegabytes(files: readonly Buffer[]): string {
  return `${(files.reduce((sum, file) => sum + file.length, 0) / 1e6).toFixed(1)} MB`;
}

function verifyLicenseList(modulePaths: readonly string[]): void {
  const { components } = JSON.parse(readFileSync(LICENSE_LIST_PATH, 'utf8'));
  const unlistedNames = new Set(
    modulePaths.flatMap((modulePath) => PACKAGE_NAME.exec(modulePath)?.[1] ?? []),
  );
  for (const { name } of components) unlistedNames.delete(name);
  assert.equal(unlistedNames.size, 0, `The license list lacks ${[...unlistedNames].join(', ')}`);
}

function verifyBundle(platformName: string, files: PlatformFiles): void {
  const bytecode = readOutput(files.bundle);
  assert.equal(bytecode.readBigUInt64LE(), HERMES_MAGIC, `${files.bundle} is not Hermes bytecode`);
  assert.ok(bytecode.includes(SERVER_URL), `${files.bundle} lacks EXPO_PUBLIC_SERVER_URL`);

  const modulePaths: string[] = JSON.parse(readOutput(`${files.bundle}.map`).toString()).sources;
  assert.ok(
    modulePaths.some((modulePath) => modulePath.endsWith('apps/mobile/src/App.tsx')),
    `The ${platformName} source map does not list App.tsx`,
  );
  for (const [category, pattern] of Object.entries(FORBIDDEN_MODULES)) {
    const matches = modulePaths.filter((modulePath) => pattern.test(modulePath));
    assert.deepEqual(matches, [], `The ${platformName} bundle contains ${category}: ${matches}`);
  }
  verifyLicenseList(modulePaths);

  const assets = files.assets.map((asset) => readOutput(asset.path));
  const assetHashes = new Set(assets.map((asset) => hash('sha256', asset)));
  const engineFiles = readdirSync(getEnginePageDirectory(), {
    recursive: true,
    withFileTypes: true,
  })
    .filter((entry) => entry.isFile())
    .map((entry) => path.join(entry.parentPath, entry.name));
  for (const filePath of engineFiles) {
    const isIncluded = assetHashes.has(hash('sha256', readFileSync(filePath)));
    assert.ok(isIncluded, `The ${platformName} assets lack ${filePath}`);
  }

  console.log(
    `${platformName}: ${modulePaths.length} modules in ${formatMegabytes([bytecode])} of bytecode; ` +
      `${formatMegabytes(assets)} of assets, with all ${engineFiles.length} engine files`,
  );
}

export function verifyHttpsRequirement(): void {
  assert.throws(
    () => runExpoTool('cli', EXPORT_ARGUMENTS, { serverUrl: 'http://paperdesk.invalid' }),
    /A release needs an https URL/,
  );
  console.log('A release with an http server address is refused');
}

/** Exports the iOS and Android bundles and checks their modules and assets. */
export function verifyBundles(): void {
  try {
    runExpoTool('cli', [...EXPORT_ARGUMENTS, '--source-maps']);
    const { fileMetadata } = JSON.parse(readOutput('metadata.json').toString());
    verifyBundle('iOS', fileMetadata.ios);
    verifyBundle('Android', fileMetadata.android);
  } finally {
    rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
  }
}
