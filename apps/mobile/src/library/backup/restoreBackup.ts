import { AppError, MAX_SIGNATURE_COUNT, type AnnotationContent } from '@paperdesk/contracts';

import type { ArchiveOptions } from '../../platform/archiver';
import { throwIfAborted } from '../cancellation';
import { commitChanges } from '../commitChanges';
import { getAnnotationInsertions } from '../documents';
import { awaitWrite, isFileComplete, withNewFiles, type AllocatePath } from '../files';
import type { Library } from '../library';
import { createNameAllocator, getNameFromFileName } from '../names';
import type { DirectoryName } from '../paths';
import { putRow, type RowChange } from '../rowChanges';
import type { Settings } from '../schema';
import { createDefaultSettings, getSettings } from '../settings';
import {
  extractBackup,
  type ExtractedBackup,
  type ExtractedDocument,
  type ExtractedSignature,
} from './extractBackup';
import { annotationListSchema, ARCHIVER_QUEUE_KEY, getFileId, type Manifest } from './manifest';

export interface RestoreResult {
  addedDocumentCount: number;
  /** The added documents that the library also has in another state. */
  conflictCount: number;
  existingDocumentCount: number;
  addedSignatureCount: number;
  /** The signatures that were not added because of MAX_SIGNATURE_COUNT. */
  excessSignatureCount: number;
}

type Additions = Pick<ExtractedBackup, 'documents' | 'signatures'>;

function getContentKey(fileId: string, annotations: readonly AnnotationContent[]): string {
  return JSON.stringify([fileId, annotationListSchema.parse(annotations)]);
}

/** Returns the entries for which no intact document has the same PDF and annotations. */
async function findNewDocuments(
  library: Library,
  entries: readonly ExtractedDocument[],
): Promise<ExtractedDocument[]> {
  const { store } = library;
  const existingKeys = new Set<string>();
  for (const document of store.getRows('documents')) {
    const annotations = store.getDocumentRows('annotations', document.id);
    if (await isFileComplete(library, document)) {
      existingKeys.add(getContentKey(getFileId(document), annotations));
    }
  }
  return entries.filter(
    ({ fileId, annotations }) => !existingKeys.has(getContentKey(fileId, annotations)),
  );
}

function findNewSignatures(
  { store }: Library,
  entries: readonly ExtractedSignature[],
): ExtractedSignature[] {
  const signatures = store.getRows('signatures');
  return entries.filter(
    ({ svgPath, color }) =>
      !signatures.some((row) => row.svgPath === svgPath && row.color === color),
  );
}

function getSignatureCapacity({ store }: Library): number {
  return Math.max(0, MAX_SIGNATURE_COUNT - store.getRows('signatures').length);
}

/** Moves the files out of the temporary directory, and returns `additions` with the new paths. */
async function moveFiles(
  library: Library,
  additions: Additions,
  allocatePath: AllocatePath,
): Promise<Additions> {
  async function moveFile(
    path: string,
    directoryName: DirectoryName,
    extension: string,
  ): Promise<string> {
    const destinationPath = allocatePath(directoryName, extension);
    await awaitWrite(library.platform.fileSystem.moveFile(path, destinationPath));
    return destinationPath;
  }
  const movedAdditions: Additions = { documents: [], signatures: [] };
  for (const { filePath, thumbnailPath, ...entry } of additions.documents) {
    movedAdditions.documents.push({
      ...entry,
      filePath: await moveFile(filePath, 'documents', 'pdf'),
      thumbnailPath: thumbnailPath && (await moveFile(thumbnailPath, 'thumbnails', 'jpg')),
    });
  }
  for (const entry of additions.signatures) {
    const pngPath = await moveFile(entry.pngPath, 'signatures', 'png');
    movedAdditions.signatures.push({ ...entry, pngPath });
  }
  return movedAdditions;
}

function getDocumentChanges(library: Library, entries: readonly ExtractedDocument[]): RowChange[] {
  const documents = library.store.getRows('documents');
  const allocateName = createNameAllocator(documents.map(({ name }) => name));
  const usedIds = new Set(documents.map(({ id }) => id));
  return entries.flatMap(({ annotations, fileId, lastPageIndex, ...entry }) => {
    // The id is kept where possible, so that a later restore recognizes a conflict.
    const id = usedIds.has(entry.id) ? library.platform.generateUuid() : entry.id;
    usedIds.add(id);
    const name = allocateName(getNameFromFileName(`${entry.name}.pdf`));
    const restoredFile = { filePath: entry.filePath, fileId };
    return [
      putRow('documents', { ...entry, id, name, restoredFile }),
      ...getAnnotationInsertions(library, id, annotations),
      ...(lastPageIndex > 0 ? [putRow('readingPositions', { id, pageIndex: lastPageIndex })] : []),
    ];
  });
}

function getSignatureChanges(
  library: Library,
  entries: readonly ExtractedSignature[],
): RowChange[] {
  if (entries.length > getSignatureCapacity(library)) {
    throw new AppError('signature_limit', 'a signature was saved during the restore');
  }
  return entries.map((entry) =>
    putRow('signatures', { ...entry, id: library.platform.generateUuid() }),
  );
}

/** A setting that differs from its default was chosen on this phone, and is kept. */
function getSettingsChange(library: Library, backupSettings: Manifest['settings']): RowChange {
  const settings = getSettings(library);
  const defaults = createDefaultSettings(library.platform);
  const chosenValues = Object.entries(settings).filter(
    ([key, value]) => value !== defaults[key as keyof Settings],
  );
  return putRow('settings', {
    ...settings,
    ...backupSettings,
    ...Object.fromEntries(chosenValues),
  });
}

/**
 * Adds what the picked archive has and the library lacks, in one transaction. It replaces and
 * deletes nothing.
 */
export function restoreBackup(
  library: Library,
  archiveUri: string,
  options: ArchiveOptions = {},
): Promise<RestoreResult> {
  return library.queue.runExclusive([ARCHIVER_QUEUE_KEY], () =>
    withNewFiles(library, async (allocatePath) => {
      const backup = await extractBackup(library, archiveUri, allocatePath, options);
      const documents = await findNewDocuments(library, backup.documents);
      const conflicts = documents.filter(({ id }) => library.store.getRow('documents', id));
      const newSignatures = findNewSignatures(library, backup.signatures);
      const signatures = newSignatures.slice(0, getSignatureCapacity(library));

      const additions = await moveFiles(library, { documents, signatures }, allocatePath);
      throwIfAborted(options.signal);
      await commitChanges(library, () => [
        ...getDocumentChanges(library, additions.documents),
        ...getSignatureChanges(library, additions.signatures),
        getSettingsChange(library, backup.settings),
      ]);
      return {
        addedDocumentCount: documents.length,
        conflictCount: conflicts.length,
        existingDocumentCount: backup.documents.length - documents.length,
        addedSignatureCount: signatures.length,
        excessSignatureCount: newSignatures.length - signatures.length,
      };
    }),
  );
}
