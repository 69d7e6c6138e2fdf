import { AppError, getErrorCode } from '@paperdesk/contracts';

import type { ArchiveOptions } from '../../platform/archiver';
import type { FileSystem } from '../../platform/fileSystem';
import { awaitWrite, discardFiles, type AllocatePath } from '../files';
import type { Library } from '../library';
import { checkFreeSpace } from './freeSpace';
import {
  DATA_DIRECTORY,
  readManifest,
  type DocumentEntry,
  type Manifest,
  type SignatureEntry,
} from './manifest';

export type ExtractedDocument = DocumentEntry & { filePath: string; thumbnailPath: string | null };
export type ExtractedSignature = SignatureEntry & { pngPath: string };

/** A manifest with the temporary paths of its files. */
export interface ExtractedBackup extends Manifest {
  documents: ExtractedDocument[];
  signatures: ExtractedSignature[];
}

/** A backup that was unpacked and compressed again on a computer has one enclosing directory. */
async function findRootDirectory(fileSystem: FileSystem, outputDirectory: string): Promise<string> {
  const entryNames = await fileSystem.listDirectory(outputDirectory);
  const [name, ...otherNames] = entryNames.filter(
    (entryName) => !/^(\.|__MACOSX$)/.test(entryName),
  );
  const isEnclosed = name !== undefined && name !== DATA_DIRECTORY && otherNames.length === 0;
  return isEnclosed ? `${outputDirectory}/${name}` : outputDirectory;
}

/** Returns a function that gives the path of a file in `directory`, at most once for each file. */
async function createFileResolver(
  fileSystem: FileSystem,
  directory: string,
): Promise<(fileName: string) => string> {
  // iOS decomposes the accented characters of a file name, and Android keeps that form.
  const entryNames = await fileSystem.listDirectory(directory);
  const storedNames = new Map(entryNames.map((name) => [name.normalize('NFC'), name]));
  return (fileName) => {
    const storedName = storedNames.get(fileName.normalize('NFC'));
    if (storedName === undefined) {
      throw new AppError('backup_damaged', 'a file of the manifest is missing or listed twice');
    }
    storedNames.delete(fileName.normalize('NFC'));
    return `${directory}/${storedName}`;
  };
}

async function readBackup(fileSystem: FileSystem, rootDirectory: string): Promise<ExtractedBackup> {
  const manifest = await readManifest(fileSystem, rootDirectory);
  const resolvePdf = await createFileResolver(fileSystem, rootDirectory);
  const resolveImage = await createFileResolver(fileSystem, `${rootDirectory}/${DATA_DIRECTORY}`);
  const documents = manifest.documents.map((entry) => ({
    ...entry,
    filePath: resolvePdf(entry.fileName),
    thumbnailPath: entry.thumbnailName === null ? null : resolveImage(entry.thumbnailName),
  }));
  for (const { id, filePath, sizeBytes } of documents) {
    if ((await fileSystem.getFileSize(filePath)) !== sizeBytes) {
      throw new AppError('backup_damaged', `the file of id ${id} does not have ${sizeBytes} bytes`);
    }
  }
  const signatures = manifest.signatures.map((entry) => ({
    ...entry,
    pngPath: resolveImage(entry.imageName),
  }));
  return { ...manifest, documents, signatures };
}

/** Extracts the picked archive to the temporary directory and validates all of it. */
export async function extractBackup(
  library: Library,
  archiveUri: string,
  allocatePath: AllocatePath,
  options: ArchiveOptions,
): Promise<ExtractedBackup> {
  const { archiver, fileSystem } = library.platform;
  const archivePath = allocatePath('temporary', 'zip');
  const outputDirectory = allocatePath('temporary', 'd');
  await awaitWrite(fileSystem.importFile(archiveUri, archivePath));
  try {
    await checkFreeSpace(fileSystem, await archiver.getExtractedSize(archivePath));
    await archiver.extractArchive(archivePath, outputDirectory, options);
  } catch (cause) {
    if (getErrorCode(cause) !== 'corrupt_file') throw cause;
    throw new AppError('backup_damaged', `cannot extract archivePath ${archivePath}`, { cause });
  }
  await discardFiles(library, [archivePath]);
  return readBackup(fileSystem, await findRootDirectory(fileSystem, outputDirectory));
}
