import { PARTIAL_OUTPUT_DIRECTORY } from '../engine/requestRunner';
import { commitChanges } from './commitChanges';
import { getReferencedNames } from './fileReferences';
import type { Library } from './library';
import { changeDirectory, DIRECTORIES, getBaseName } from './paths';
import { revertLostEdits } from './recovery/lostEdits';
import { deleteRow } from './rowChanges';
import { moveVersionFile } from './versions';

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
  for (const { filePath } of library.store.getRows('documents')) {
    if (!versionNames.has(getBaseName(filePath))) continue;
    await library.platform.fileSystem.moveFile(changeDirectory(filePath, 'versions'), filePath);
  }
  const missingVersionIds: string[] = [];
  for (const version of library.store.getRows('versions')) {
    const fileName = getBaseName(version.filePath);
    if (versionNames.has(fileName)) continue;
    if (documentNames.has(fileName)) await moveVersionFile(library, version);
    else missingVersionIds.push(version.id);
  }
  await commitChanges(library, () => missingVersionIds.map((id) => deleteRow('versions', id)));
}

/** Also drops a draft whose files a system backup left out. */
async function pruneDrafts(library: Library, referencedNames: ReadonlySet<string>): Promise<void> {
  const storedNames = await pruneDirectory(library, DIRECTORIES.drafts, referencedNames);
  if (storedNames.size > 0) return;
  await commitChanges(library, () =>
    library.store
      .getRows('drafts')
      .filter(({ filePaths }) => filePaths.length > 0)
      .map(({ id }) => deleteRow('drafts', id)),
  );
}

/**
 * Deletes temporary and unreferenced files, and reverts lost edits. It must finish before the first
 * operation starts. Never rejects: the library is usable without it, and the next start repeats it.
 */
export async function cleanUpStorage(library: Library): Promise<void> {
  const referencedNames = getReferencedNames(library);
  const { thumbnails, signatures, temporary } = DIRECTORIES;
  await Promise.allSettled([
    library.platform.fileSystem.deletePath(temporary),
    library.platform.fileSystem.deletePath(PARTIAL_OUTPUT_DIRECTORY),
    library.platform.fileExporter.deleteShareCopies(),
    prunePdfs(library, referencedNames).then(() => revertLostEdits(library)),
    pruneDrafts(library, referencedNames),
    ...[thumbnails, signatures].map((directory) =>
      pruneDirectory(library, directory, referencedNames),
    ),
  ]);
}
