import { AppError } from '@paperdesk/contracts';

import { getReferencedNames } from './fileReferences';
import type { Library } from './library';
import { generateFilePath, getBaseName, type DirectoryName } from './paths';

/** Returns a new path in the directory, and registers it for deletion. */
export type AllocatePath = (directoryName: DirectoryName, extension: string) => string;

/** Awaits a file or database write. A failure without a code of its own becomes `storage_full`. */
export async function awaitWrite<Result>(write: Promise<Result>): Promise<Result> {
  try {
    return await write;
  } catch (error) {
    if (error instanceof AppError) throw error;
    throw new AppError('storage_full', 'a file or database write failed', { cause: error });
  }
}

/** Throws `file_not_found` if there is no file at `path`. */
export async function requireFileSize(library: Library, path: string): Promise<number> {
  const sizeBytes = await library.platform.fileSystem.getFileSize(path);
  if (sizeBytes === null) throw new AppError('file_not_found', `no file at path ${path}`);
  return sizeBytes;
}

/** Returns false if the file is missing or shorter than it was written, as after a power loss. */
export async function isFileComplete(
  library: Library,
  { filePath, sizeBytes }: { filePath: string; sizeBytes: number },
): Promise<boolean> {
  return ((await library.platform.fileSystem.getFileSize(filePath)) ?? -1) >= sizeBytes;
}

/** Evicts the PDF from the engine's cache without waiting. A failed engine has no cache. */
export function closePdf(library: Library, path: string): void {
  library.engine.call('closeDocument', { inputFile: { path } }).catch(() => undefined);
}

/** Deletes files that no row references. Never rejects: the next start deletes what remains. */
export async function discardFiles(library: Library, paths: readonly string[]): Promise<void> {
  await Promise.allSettled(paths.map((path) => library.platform.fileSystem.deletePath(path)));
  for (const path of paths) {
    if (path.endsWith('.pdf')) closePdf(library, path);
  }
}

/** Deletes the copies made for the share sheet. Never rejects: the next start repeats it. */
export async function discardShareCopies(library: Library): Promise<void> {
  await library.platform.fileExporter.deleteShareCopies().catch(() => undefined);
}

/**
 * Runs `action`, which writes files and commits their rows. If it fails, every allocated path that
 * no row references is deleted; otherwise only those in the temporary directory are.
 */
export async function withNewFiles<Result>(
  library: Library,
  action: (allocatePath: AllocatePath) => Promise<Result>,
): Promise<Result> {
  const temporaryPaths: string[] = [];
  const permanentPaths: string[] = [];
  try {
    return await action((directoryName, extension) => {
      const path = generateFilePath(library, directoryName, extension);
      (directoryName === 'temporary' ? temporaryPaths : permanentPaths).push(path);
      return path;
    });
  } catch (error) {
    const referencedNames = getReferencedNames(library);
    const orphanPaths = permanentPaths.filter((path) => !referencedNames.has(getBaseName(path)));
    await discardFiles(library, orphanPaths);
    throw error;
  } finally {
    await discardFiles(library, temporaryPaths);
  }
}
