import { listReferencedPaths } from './fileReferences';
import type { Library } from './library';
import { DATABASE_PATH } from './paths';

/** A phone reads a file's size on the JavaScript thread, so input is handled between batches. */
const BATCH_FILE_COUNT = 100;

export function sumFileSizes(files: readonly { sizeBytes: number }[]): number {
  return files.reduce((sum, { sizeBytes }) => sum + sizeBytes, 0);
}

/** Returns the size in bytes of the database and of every file that it references. */
export async function measureStorageUsage({ store, platform }: Library): Promise<number> {
  const pdfRows = [...store.getRows('documents'), ...store.getRows('versions')];
  const pdfPaths = new Set(pdfRows.map(({ filePath }) => filePath));
  const referencedPaths = listReferencedPaths(store);
  const otherPaths = [DATABASE_PATH, ...referencedPaths.filter((path) => !pdfPaths.has(path))];

  let totalBytes = sumFileSizes(pdfRows);
  for (const [index, path] of otherPaths.entries()) {
    if (index % BATCH_FILE_COUNT === 0) await new Promise<void>((resolve) => setTimeout(resolve));
    totalBytes += (await platform.fileSystem.getFileSize(path)) ?? 0;
  }
  return totalBytes;
}
