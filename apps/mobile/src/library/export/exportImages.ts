import { IMAGE_MIME_TYPES } from '@paperdesk/contracts';

import type { ExportedFile } from '../../platform/fileExporter';
import { throwIfAborted } from '../cancellation';
import { getDocument } from '../documents';
import type { ShareOptions } from '../exportDocuments';
import { withNewFiles } from '../files';
import { withFlattenedCopy } from '../flattenedCopy';
import type { Library } from '../library';
import { getSettings } from '../settings';
import { getImageFileName, type ImagePlan } from './imagePlan';

/** Writes the images, annotations included, and deletes them once `consumeFiles` settles. */
function withPageImages<Result>(
  library: Library,
  documentId: string,
  { pageIndexes, imageFormat, scale }: ImagePlan,
  options: ShareOptions,
  consumeFiles: (files: ExportedFile[]) => Promise<Result>,
): Promise<Result> {
  const { signal, onPrepared } = options;
  return withNewFiles(library, async (allocatePath) => {
    const document = getDocument(library, documentId);
    const pages = pageIndexes.map((pageIndex) => ({
      pageIndex,
      outputPath: allocatePath('temporary', imageFormat),
    }));
    const params = { pages, scale, imageFormat, jpgQuality: getSettings(library).jpgQuality };
    await withFlattenedCopy(
      library,
      documentId,
      (inputFile) => library.engine.call('exportPages', { inputFile, ...params }, options),
      { signal },
    );
    throwIfAborted(signal);
    onPrepared?.();
    return consumeFiles(
      pages.map(({ pageIndex, outputPath }) => ({
        path: outputPath,
        fileName: getImageFileName(document, pageIndex, imageFormat),
        mimeType: IMAGE_MIME_TYPES[imageFormat],
      })),
    );
  });
}

/** Opens one share sheet with all the images. */
export function shareImages(
  library: Library,
  documentId: string,
  plan: ImagePlan,
  options: ShareOptions = {},
): Promise<void> {
  return withPageImages(library, documentId, plan, options, (files) =>
    library.platform.fileExporter.shareFiles(files),
  );
}

/**
 * Adds the images to Photos in page order. Add-only permission cannot remove a photo, so an abort
 * after `onPrepared` resolves with the number that were saved until then.
 */
export async function saveImagesToPhotos(
  library: Library,
  documentId: string,
  plan: ImagePlan,
  options: ShareOptions = {},
): Promise<{ savedCount: number } | 'permission_denied'> {
  const { fileExporter } = library.platform;
  // Without files this only asks for permission, so a refusal does not wait for the rendering.
  if ((await fileExporter.saveToPhotos([])) === 'permission_denied') return 'permission_denied';

  return withPageImages(library, documentId, plan, options, async (files) => {
    let savedCount = 0;
    for (const file of files) {
      if (options.signal?.aborted) break;
      const result = await fileExporter.saveToPhotos([file]);
      if (result === 'permission_denied') return result;
      options.onProgress?.({ completedCount: ++savedCount, totalCount: files.length });
    }
    return { savedCount };
  });
}
