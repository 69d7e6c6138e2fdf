import { getErrorCode } from '@paperdesk/contracts';

import type { CallOptions } from '../engine/engineClient';
import { throwIfAborted } from './cancellation';
import { commitChanges } from './commitChanges';
import { getDocument } from './documents';
import { awaitWrite, withNewFiles, type AllocatePath } from './files';
import { getFlattenedFile } from './flattenedFile';
import type { Library } from './library';
import { putRow } from './rowChanges';
import { verifyFile, type VerifiedFile } from './verifyFiles';

/** The longer side: 80 points on a 3x screen. */
const THUMBNAIL_SIZE_PIXELS = 240;
const THUMBNAIL_JPG_QUALITY = 80;
const THUMBNAIL_QUEUE_KEY = 'thumbnails';

/**
 * Writes an image of the first page with its annotations, and returns its path. Returns null if
 * the file is protected or that page is damaged.
 */
export async function writeThumbnail(
  library: Library,
  { inputFile, annotations, needsPassword, firstPage }: VerifiedFile,
  allocatePath: AllocatePath,
  options: CallOptions,
): Promise<string | null> {
  if (needsPassword) return null;
  const file = { inputFile, annotations: annotations.filter(({ pageIndex }) => pageIndex === 0) };
  try {
    const { imageBase64 } = await library.engine.call(
      'renderPage',
      {
        inputFile: await getFlattenedFile(library, file, allocatePath, options),
        pageIndex: 0,
        scale: THUMBNAIL_SIZE_PIXELS / Math.max(firstPage.width, firstPage.height),
        imageFormat: 'jpg',
        jpgQuality: THUMBNAIL_JPG_QUALITY,
      },
      options,
    );
    const thumbnailPath = allocatePath('thumbnails', 'jpg');
    await awaitWrite(library.platform.fileSystem.writeFile(thumbnailPath, imageBase64, 'base64'));
    return thumbnailPath;
  } catch (error) {
    if (getErrorCode(error) === 'corrupt_file') return null;
    throw error;
  }
}

async function replaceThumbnail(
  library: Library,
  documentId: string,
  signal?: AbortSignal,
): Promise<void> {
  const document = library.store.getRow('documents', documentId);
  if (document === undefined || document.isProtected) return;
  const options: CallOptions = { priority: 'low', signal };
  const inputFile = { path: document.filePath };
  const annotations = library.store.getDocumentRows('annotations', documentId);
  const file = await verifyFile(library, { inputFile, annotations }, options);
  await withNewFiles(library, async (allocatePath) => {
    const thumbnailPath = await writeThumbnail(library, file, allocatePath, options);
    await commitChanges(library, () => [
      putRow('documents', { ...getDocument(library, documentId), thumbnailPath }),
    ]);
  });
}

/** Renders the thumbnail again after the annotations on the first page have changed. */
export function refreshThumbnail(
  library: Library,
  documentId: string,
  signal?: AbortSignal,
): Promise<void> {
  return library.queue.runExclusive([documentId], () =>
    replaceThumbnail(library, documentId, signal),
  );
}

/**
 * Renders the thumbnail of a document that has none. Calls run one at a time, so that a waiting
 * call does not hold the key of its document.
 */
export function addMissingThumbnail(
  library: Library,
  documentId: string,
  signal?: AbortSignal,
): Promise<void> {
  return library.queue.runExclusive([THUMBNAIL_QUEUE_KEY], async () => {
    throwIfAborted(signal);
    const document = library.store.getRow('documents', documentId);
    if (document?.thumbnailPath !== null || document.isProtected) return;
    await refreshThumbnail(library, documentId, signal);
  });
}
