import type { ArchiveOptions } from '../../platform/archiver';
import { throwIfAborted } from '../cancellation';
import { awaitWrite, discardFiles, isFileComplete, withNewFiles } from '../files';
import type { Library } from '../library';
import { createPdfNameAllocator } from '../names';
import { getBaseName } from '../paths';
import { getLastPageIndex } from '../readingPositions';
import type { DocumentRow } from '../schema';
import { getSettings } from '../settings';
import { sumFileSizes } from '../storageUsage';
import { checkFreeSpace } from './freeSpace';
import {
  ARCHIVER_QUEUE_KEY,
  BACKUP_FORMAT_VERSION,
  DATA_DIRECTORY,
  getFileId,
  MANIFEST_PATH,
  manifestSchema,
  readManifest,
  type DocumentEntry,
  type SignatureEntry,
} from './manifest';

/** First the staged files and the archive, then the archive and its copy for the save dialog. */
const SIMULTANEOUS_COPY_COUNT = 2;
const ESTIMATED_THUMBNAIL_BYTES = 20_000;
const STAGING_PROGRESS_FRACTION = 0.4;

export interface BackupResult {
  documentCount: number;
  /** The documents that were omitted because their file is missing or incomplete. */
  omittedNames: string[];
}

/** Copies the image to the data directory and returns its name, or null if there is none. */
async function stageImage(
  { platform: { fileSystem } }: Library,
  path: string | null,
  stagingDirectory: string,
): Promise<string | null> {
  if (path === null || (await fileSystem.getFileSize(path)) === null) return null;
  const name = getBaseName(path);
  await awaitWrite(fileSystem.copyFile(path, `${stagingDirectory}/${DATA_DIRECTORY}/${name}`));
  return name;
}

async function stageDocuments(
  library: Library,
  documents: readonly DocumentRow[],
  stagingDirectory: string,
  { signal, onProgress }: ArchiveOptions,
): Promise<DocumentEntry[]> {
  const { fileSystem } = library.platform;
  const allocateFileName = createPdfNameAllocator();
  const entries: DocumentEntry[] = [];
  for (const [index, document] of documents.entries()) {
    throwIfAborted(signal);
    onProgress?.((index / documents.length) * STAGING_PROGRESS_FRACTION);
    if (!(await isFileComplete(library, document))) continue;
    const fileName = allocateFileName(document.name);
    await awaitWrite(fileSystem.copyFile(document.filePath, `${stagingDirectory}/${fileName}`));
    entries.push({
      ...document,
      fileId: getFileId(document),
      fileName,
      thumbnailName: await stageImage(library, document.thumbnailPath, stagingDirectory),
      annotations: [...library.store.getDocumentRows('annotations', document.id)],
      lastPageIndex: getLastPageIndex(library, document.id),
    });
  }
  return entries;
}

async function stageSignatures(
  library: Library,
  stagingDirectory: string,
): Promise<SignatureEntry[]> {
  const entries: SignatureEntry[] = [];
  for (const signature of library.store.getRows('signatures')) {
    const imageName = await stageImage(library, signature.pngPath, stagingDirectory);
    if (imageName !== null) entries.push({ ...signature, imageName });
  }
  return entries;
}

/** Copies the library to `stagingDirectory`, because the archiver cannot rename entries. */
function stageLibrary(
  library: Library,
  stagingDirectory: string,
  options: ArchiveOptions,
): Promise<BackupResult> {
  const { store, queue } = library;
  const { fileSystem } = library.platform;
  const documentIds = store.getRows('documents').map(({ id }) => id);
  return queue.runExclusive(documentIds, async () => {
    const documents = documentIds.flatMap((id) => store.getRow('documents', id) ?? []);
    const contentBytes = sumFileSizes(documents) + documents.length * ESTIMATED_THUMBNAIL_BYTES;
    await checkFreeSpace(fileSystem, SIMULTANEOUS_COPY_COUNT * contentBytes);

    // Parsing removes the fields that the format does not declare.
    const manifest = manifestSchema.parse({
      formatVersion: BACKUP_FORMAT_VERSION,
      documents: await stageDocuments(library, documents, stagingDirectory, options),
      signatures: await stageSignatures(library, stagingDirectory),
      settings: getSettings(library),
    });
    const manifestPath = `${stagingDirectory}/${MANIFEST_PATH}`;
    await awaitWrite(fileSystem.writeFile(manifestPath, JSON.stringify(manifest), 'utf8'));
    // A manifest that a restore would reject must fail now.
    await readManifest(fileSystem, stagingDirectory);

    const stagedIds = new Set(manifest.documents.map(({ id }) => id));
    const omittedNames = documents.filter(({ id }) => !stagedIds.has(id)).map(({ name }) => name);
    return { documentCount: stagedIds.size, omittedNames };
  });
}

function getArchiveName(date: Date): string {
  const parts = [date.getFullYear(), date.getMonth() + 1, date.getDate()];
  return `Paperdesk backup ${parts.map((part) => String(part).padStart(2, '0')).join('-')}.zip`;
}

/**
 * Saves the documents, annotations, signatures and settings as one ZIP file, at a location that the
 * user picks. Resolves with null if the user dismisses that dialog.
 */
export function exportBackup(
  library: Library,
  { signal, onProgress }: ArchiveOptions = {},
): Promise<BackupResult | null> {
  const { archiver, fileExporter } = library.platform;
  return library.queue.runExclusive([ARCHIVER_QUEUE_KEY], () =>
    withNewFiles(library, async (allocatePath) => {
      const stagingDirectory = allocatePath('temporary', 'd');
      const archivePath = allocatePath('temporary', 'zip');
      const result = await stageLibrary(library, stagingDirectory, { signal, onProgress });
      await archiver.createArchive(stagingDirectory, archivePath, {
        signal,
        onProgress: (fraction) =>
          onProgress?.(STAGING_PROGRESS_FRACTION + fraction * (1 - STAGING_PROGRESS_FRACTION)),
      });
      await discardFiles(library, [stagingDirectory]);
      throwIfAborted(signal);
      const status = await fileExporter.saveToDevice({
        path: archivePath,
        fileName: getArchiveName(new Date()),
        mimeType: 'application/zip',
      });
      return status === 'saved' ? result : null;
    }),
  );
}
