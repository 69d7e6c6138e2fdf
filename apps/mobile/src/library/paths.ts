import { DURABLE_DIRECTORY } from '../platform/fileSystem';
import type { Library } from './library';

export const DATABASE_PATH = `${DURABLE_DIRECTORY}/library.db`;

/** Holds the databases that a rebuild has replaced. Cleanup does not visit it. */
export const RETAINED_DATABASE_DIRECTORY = `${DURABLE_DIRECTORY}/retained`;

export const DIRECTORIES = {
  documents: `${DURABLE_DIRECTORY}/documents`,
  thumbnails: `${DURABLE_DIRECTORY}/thumbnails`,
  signatures: `${DURABLE_DIRECTORY}/signatures`,
  versions: 'versions',
  drafts: 'drafts',
  temporary: 'tmp',
};
export type DirectoryName = keyof typeof DIRECTORIES;

/** Returns a path that has never been used. `extension` has no leading period. */
export function generateFilePath(
  library: Library,
  directoryName: DirectoryName,
  extension: string,
): string {
  return `${DIRECTORIES[directoryName]}/${library.platform.generateUuid()}.${extension}`;
}

/** Returns the last segment of `path`, which identifies a stored file in any directory. */
export function getBaseName(path: string): string {
  return path.slice(path.lastIndexOf('/') + 1);
}

/** Returns the path that the stored file at `path` has in another directory. */
export function changeDirectory(path: string, directoryName: DirectoryName): string {
  return `${DIRECTORIES[directoryName]}/${getBaseName(path)}`;
}
