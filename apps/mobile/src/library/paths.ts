import type { Library } from './library';

/** The only directory that belongs in the phone's system backup. */
const BACKUP_DIRECTORY = 'library';

export const DATABASE_PATH = `${BACKUP_DIRECTORY}/library.db`;

export const DIRECTORIES = {
  documents: `${BACKUP_DIRECTORY}/documents`,
  thumbnails: `${BACKUP_DIRECTORY}/thumbnails`,
  signatures: `${BACKUP_DIRECTORY}/signatures`,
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
