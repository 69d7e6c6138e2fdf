import { commitChanges } from './commitChanges';
import { getReferencedPaths } from './fileReferences';
import type { Library } from './library';
import { DIRECTORIES, getBaseName } from './paths';
import { deleteRow } from './rowChanges';
import { TABLE_NAMES } from './schema';
import { moveVersionFile } from './versions';

function getReferencedNames({ store }: Library): Set<string> {
  const paths = TABLE_NAMES.flatMap((tableName) =>
    store.getRows(tableName).flatMap((row) => getReferencedPaths(tableName, row)),
  );
  return new Set(paths.map(getBaseName));
}

/** Deletes the other files in `directory`, and returns those of `referencedNames` that it has. */
async function pruneDirectory(
  { platform: { fileSystem } }: Library,
  directory: string,
  referencedNames: ReadonlySet<string>,
): Promise<Set<string>> {
  const fileNames = await fileSystem.listDirectory(directory);
  await Promise.allSettled(
    fileNames
      .filter((fileName) => !referencedNames.has(fileName))
      .map((fileName) => fileSystem.deletePath(`${directory}/${fileName}`)),
  );
  return new Set(fileNames.filter((fileName) => referencedNames.has(fileName)));
}

/** Also completes interrupted moves, and drops the versions that a system backup left out. */
async function prunePdfs(library: Library, referencedNames: ReadonlySet<string>): Promise<void> {
  const documentNames = await pruneDirectory(library, DIRECTORIES.documents, referencedNames);
  const versionNames = await pruneDirectory(library, DIRECTORIES.versions, referencedNames);
  const missingVersionIds: string[] = [];
  for (const version of library.store.getRows('versions')) {
    const fileName = getBaseName(version.filePath);
    if (versionNames.has(fileName)) continue;
    if (documentNames.has(fileName)) await moveVersionFile(library, version);
    else missingVersionIds.push(version.id);
  }
  await commitChanges(library, () => missingVersionIds.map((id) => deleteRow('versions', id)));
}

/**
 * Deletes temporary and unreferenced files. It must finish before the first operation starts.
 * Never rejects: the library is usable without it, and the next start repeats it.
 */
export async function cleanUpStorage(library: Library): Promise<void> {
  const referencedNames = getReferencedNames(library);
  const { thumbnails, signatures, drafts, temporary } = DIRECTORIES;
  await Promise.allSettled([
    library.platform.fileSystem.deletePath(temporary),
    library.platform.fileExporter.deleteShareCopies(),
    prunePdfs(library, referencedNames),
    ...[thumbnails, signatures, drafts].map((directory) =>
      pruneDirectory(library, directory, referencedNames),
    ),
  ]);
}
