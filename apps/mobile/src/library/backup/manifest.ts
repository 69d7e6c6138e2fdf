/** A backup is a ZIP file with the PDFs at its root and everything else in DATA_DIRECTORY. */
import {
  annotationContentSchema,
  AppError,
  BYTES_PER_MEGABYTE,
  MAX_PAGE_COUNT,
} from '@paperdesk/contracts';
import { z } from 'zod';

import type { FileSystem } from '../../platform/fileSystem';
import { getBaseName } from '../paths';
import { documentSchema, settingsSchema, signatureSchema, type DocumentRow } from '../schema';

/** A new field with a default needs no new version. */
export const BACKUP_FORMAT_VERSION = 1;
export const DATA_DIRECTORY = 'paperdesk';
export const MANIFEST_PATH = `${DATA_DIRECTORY}/manifest.json`;
export const MAX_MANIFEST_BYTES = 100 * BYTES_PER_MEGABYTE;

/** The queue key of backup and restore, because the archiver runs one call at a time. */
export const ARCHIVER_QUEUE_KEY = 'archiver';

/** The name of a file in DATA_DIRECTORY. */
const imageNameSchema = z.string().regex(/^[\w-]+\.(jpg|png)$/);

export const annotationListSchema = z.array(annotationContentSchema);

const documentEntrySchema = documentSchema
  .omit({
    filePath: true,
    thumbnailPath: true,
    fallbackFile: true,
    hasLostEdit: true,
    restoredFile: true,
  })
  .extend({
    id: z.uuid(),
    pageCount: z.int().positive().max(MAX_PAGE_COUNT),
    fileId: z.string().min(1),
    /** Looked up in the listing of the archive's root, and never used as a path. */
    fileName: z.string(),
    thumbnailName: imageNameSchema.nullable(),
    annotations: annotationListSchema,
    lastPageIndex: z.int().nonnegative(),
  })
  .refine(
    ({ isProtected, thumbnailName, annotations }) =>
      !isProtected || (thumbnailName === null && annotations.length === 0),
  );

const signatureEntrySchema = signatureSchema
  .omit({ id: true, pngPath: true })
  .extend({ imageName: imageNameSchema });

const headerSchema = z.object({ formatVersion: z.int().positive() });

export const manifestSchema = headerSchema.extend({
  documents: z.array(documentEntrySchema),
  signatures: z.array(signatureEntrySchema),
  /** The install id and the consent to uploads belong to one phone. */
  settings: settingsSchema.omit({ id: true, installId: true, hasAcceptedUploadNotice: true }),
});

export type Manifest = z.infer<typeof manifestSchema>;
export type DocumentEntry = z.infer<typeof documentEntrySchema>;
export type SignatureEntry = z.infer<typeof signatureEntrySchema>;

/**
 * Identifies the content of the document's PDF on any phone, without reading it: files are
 * immutable, so the name under which it was first stored is sufficient.
 */
export function getFileId({ filePath, restoredFile }: DocumentRow): string {
  return restoredFile?.filePath === filePath ? restoredFile.fileId : getBaseName(filePath);
}

function parseManifest(text: string): Manifest {
  const json: unknown = JSON.parse(text);
  const { formatVersion } = headerSchema.parse(json);
  if (formatVersion > BACKUP_FORMAT_VERSION) {
    const message = `formatVersion ${formatVersion} is above the supported ${BACKUP_FORMAT_VERSION}`;
    throw new AppError('backup_too_new', message);
  }
  return manifestSchema.parse(json);
}

/** Rejects with `backup_damaged` or `backup_too_new`. */
export async function readManifest(
  fileSystem: FileSystem,
  rootDirectory: string,
): Promise<Manifest> {
  const path = `${rootDirectory}/${MANIFEST_PATH}`;
  const sizeBytes = await fileSystem.getFileSize(path);
  if (sizeBytes === null || sizeBytes > MAX_MANIFEST_BYTES) {
    throw new AppError('backup_damaged', `sizeBytes of the manifest is ${sizeBytes}`);
  }
  try {
    return parseManifest(await fileSystem.readText(path));
  } catch (cause) {
    if (cause instanceof AppError) throw cause;
    throw new AppError('backup_damaged', 'the manifest is invalid', { cause });
  }
}
