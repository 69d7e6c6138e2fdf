import { AppError } from '@paperdesk/contracts';
import { assetModules, contentHash } from '@paperdesk/engine/metroAssets';
import { Asset } from 'expo-asset';
import { Directory, File, Paths } from 'expo-file-system';

/** Returns a file in the app bundle in an iOS release, and otherwise a copy in the cache. */
async function downloadAsset(assetModule: number): Promise<File> {
  const { localUri, name } = await Asset.fromModule(assetModule).downloadAsync();
  if (localUri === null) throw new Error(`asset ${name} has no localUri`);
  return new File(localUri);
}

/** The directory is moved to its path last, so an interrupted installation is never used. */
async function replacePages(pagesDirectory: Directory): Promise<void> {
  if (pagesDirectory.exists) pagesDirectory.delete();
  const stagingDirectory = new Directory(pagesDirectory, 'staging');
  const pageDirectory = new Directory(stagingDirectory, contentHash);
  pageDirectory.create({ intermediates: true });
  const assetFiles: File[] = [];
  for (const [fileName, assetModule] of Object.entries(assetModules)) {
    const assetFile = await downloadAsset(assetModule);
    await assetFile.copy(new File(pageDirectory, fileName));
    assetFiles.push(assetFile);
  }
  // On Android 7, `rename` creates an empty directory.
  await pageDirectory.move(pagesDirectory);
  stagingDirectory.delete();
  for (const assetFile of assetFiles) {
    if (assetFile.uri.startsWith(Paths.cache.uri) && assetFile.exists) assetFile.delete();
  }
}

/**
 * Returns the URI of the engine's page. Copies its files into the document directory once for each
 * version, because iOS lets a WebView read one directory tree, which must contain the documents.
 */
export async function installEnginePage(): Promise<string> {
  const pagesDirectory = new Directory(Paths.document, 'engine', 'pages');
  const pageFile = new File(pagesDirectory, contentHash, 'index.html');
  try {
    if (!pageFile.exists) await replacePages(pagesDirectory);
  } catch (cause) {
    throw new AppError('storage_full', `installing the engine failed: ${String(cause)}`, { cause });
  }
  return pageFile.uri;
}
