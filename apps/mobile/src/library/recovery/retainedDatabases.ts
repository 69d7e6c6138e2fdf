/** The databases that a rebuild has replaced. They are numbered from 1 and never modified. */
import type { FileSystem } from '../../platform/fileSystem';
import { DATABASE_PATH, RETAINED_DATABASE_DIRECTORY } from '../paths';

/** The database is last, because SQLite would apply a remaining journal to its successor. */
const FILE_SUFFIXES = ['-journal', '-wal', '-shm', ''];

function getRetainedPath(databaseNumber: number): string {
  return `${RETAINED_DATABASE_DIRECTORY}/${databaseNumber}.db`;
}

export async function countRetainedDatabases(fileSystem: FileSystem): Promise<number> {
  const fileNames = await fileSystem.listDirectory(RETAINED_DATABASE_DIRECTORY);
  return fileNames.filter((fileName) => fileName.endsWith('.db')).length;
}

/** Returns the path of the newest nonempty database. An interrupted rebuild may have moved it. */
export async function findNewestDatabase(fileSystem: FileSystem): Promise<string | null> {
  for (const path of [DATABASE_PATH, getRetainedPath(await countRetainedDatabases(fileSystem))]) {
    if (await fileSystem.getFileSize(path)) return path;
  }
  return null;
}

/** Moves the closed database, if there is one, away from DATABASE_PATH. */
export async function retainDatabase(fileSystem: FileSystem): Promise<void> {
  const retainedPath = getRetainedPath((await countRetainedDatabases(fileSystem)) + 1);
  for (const suffix of FILE_SUFFIXES) {
    if ((await fileSystem.getFileSize(DATABASE_PATH + suffix)) === null) continue;
    // A journal that was retained without a database may already have this number.
    if (suffix !== '') await fileSystem.deletePath(retainedPath + suffix);
    await fileSystem.moveFile(DATABASE_PATH + suffix, retainedPath + suffix);
  }
}

export function deleteRetainedDatabases(fileSystem: FileSystem): Promise<void> {
  return fileSystem.deletePath(RETAINED_DATABASE_DIRECTORY);
}
