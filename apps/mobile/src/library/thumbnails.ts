import { getErrorCode, type DocumentInfo } from '@paperdesk/contracts';

import type { CallOptions } from '../engine/engineClient';
import { commitChanges } from './commitChanges';
import { getDocument } from './documents';
import { awaitWrite, withNewFiles, type AllocatePath } from './files';
import { getFlattenedFile, type AnnotatedFile } from './flattenedCopy';
import type { Library } from './library';
import { putRow } from './rowChanges';

/** The longer side: 80 points on a 3x screen. */
const THUMBNAIL_SIZE_PIXELS = 240;
const THUMBNAIL_JPG_QUALITY = 80;

/**
 * Writes an image of the first page with its annotations, and returns its path. Returns null if
 * the file is protected or that page is damaged.
 */
export async function writeThumbnail(
  library: Library,
  { inputFile, annotations, info }: AnnotatedFile & { info: DocumentInfo },
  allocatePath: AllocatePath,
  options: CallOptions,
): Promise<string | null> {
  const [page] = info.pages;
  if (info.needsPassword || page === undefined) return null;
  const file = { inputFile, annotations: annotations.filter(({ pageIndex }) => pageIndex === 0) };
  try {
    const { imageBase64 } = await library.engine.call(
      'renderPage',
      {
        inputFile: await getFlattenedFile(library, file, allocatePath, options),
        pageIndex: 0,
        scale: THUMBNAIL_SIZE_PIXELS / Math.max(page.width, page.height),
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

/** Renders the thumbnail again after the annotations on the first page have changed. */
export function refreshThumbnail(library: Library, documentId: string): Promise<void> {
  const options: CallOptions = { priority: 'low' };
  return library.queue.runExclusive([documentId], () =>
    withNewFiles(library, async (allocatePath) => {
      const document = library.store.getRow('documents', documentId);
      if (document === undefined || document.isProtected) return;
      const inputFile = { path: document.filePath };
      const file = {
        inputFile,
        info: await library.engine.call('inspectDocument', { inputFile }, options),
        annotations: library.store.getDocumentRows('annotations', documentId),
      };
      const thumbnailPath = await writeThumbnail(library, file, allocatePath, options);
      await commitChanges(library, () => [
        putRow('documents', { ...getDocument(library, documentId), thumbnailPath }),
      ]);
    }),
  );
}
