/**
 * Writes the engine's page to `dist/page`, and the same files as Metro assets to `dist/metro`.
 * Each file is replaced atomically, so a build can run beside another build or a running engine.
 */
import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

import { build } from 'esbuild';

import { assetList, bundleList } from './assetList';

type PageFiles = [fileName: string, content: Uint8Array][];

const packageDirectory = path.resolve(import.meta.dirname, '..');
const require = createRequire(import.meta.url);

async function bundleScript(
  entryName: string,
  fileName: string,
  target = ['safari16.4', 'chrome110'],
): Promise<PageFiles> {
  const { outputFiles } = await build({
    entryPoints: [path.join(packageDirectory, 'src', entryName)],
    bundle: true,
    format: 'iife',
    // Emscripten's loaders require these only in Node.
    external: ['fs', 'crypto'],
    target,
    // Identifiers stay, because pdf-lib's error messages contain class names.
    minifySyntax: true,
    minifyWhitespace: true,
    write: false,
  });
  return outputFiles.map(({ contents }) => [fileName, contents]);
}

function writeOutputFile(relativePath: string, content: Uint8Array): void {
  const outputPath = path.join(packageDirectory, 'dist', relativePath);
  if (existsSync(outputPath) && readFileSync(outputPath).equals(content)) return;
  const temporaryPath = `${outputPath}.${process.pid}.tmp`;
  mkdirSync(path.dirname(outputPath), { recursive: true });
  writeFileSync(temporaryPath, content);
  renameSync(temporaryPath, outputPath);
}

/** Metro would compile a `.js` file, so every asset gets the extension `.bin`. */
function writeMetroAssets(pageFiles: PageFiles): void {
  const hash = createHash('sha256');
  const moduleEntries = pageFiles.map(([fileName, content]) => {
    const assetName = `${fileName.replaceAll(/\W/g, '_')}.bin`;
    writeOutputFile(`metro/${assetName}`, content);
    hash.update(fileName).update(content);
    return `  '${fileName}': require('./${assetName}'),`;
  });
  const sourceLines = [
    `export const contentHash = '${hash.digest('hex').slice(0, 16)}';`,
    'export const assetModules = {',
    ...moduleEntries,
    '};\n',
  ];
  writeOutputFile('metro/index.js', Buffer.from(sourceLines.join('\n')));
}

const scripts = await Promise.all([
  bundleScript('main.ts', 'engine.js'),
  // Android 7 shipped with this WebView.
  bundleScript('bootstrap.ts', 'bootstrap.js', ['chrome51']),
  ...Object.entries(bundleList).map(([bundleName, entryName]) =>
    bundleScript(entryName, `${bundleName}.js`),
  ),
]);
const pageFiles: PageFiles = scripts.flat();
for (const [fileName, specifier] of Object.entries(assetList)) {
  pageFiles.push([fileName, readFileSync(require.resolve(specifier))]);
}
pageFiles.push(['index.html', readFileSync(path.join(packageDirectory, 'src/index.html'))]);

for (const [fileName, content] of pageFiles) writeOutputFile(`page/${fileName}`, content);
writeMetroAssets(pageFiles);
