import type { CallOptions } from '../../engine/engineClient';
import { createDocument } from '../createDocuments';
import { withNewFiles } from '../files';
import { getDefaultScanName } from '../images/imageDraft';
import { prepareImages, type RejectedFile } from '../images/prepareImages';
import type { DetectedFile } from '../images/stagedFiles';
import type { Library } from '../library';
import type { DocumentRow } from '../schema';
import { getSettings } from '../settings';

export interface PhotoOptions extends CallOptions {
  /** Resolves true to crop a camera shot as the image at `previewPath` shows. */
  confirmCrop?: (previewPath: string) => Promise<boolean>;
}

interface PhotoOutcome<Result> {
  /** Null if no file is a readable image. */
  result: Result | null;
  rejectedFiles: RejectedFile[];
}

/** Passes `action` the function that writes a page of the default size for each readable image. */
export function withPhotoPages<Result>(
  library: Library,
  files: readonly DetectedFile[],
  { confirmCrop, ...options }: PhotoOptions,
  action: (writePdf: (outputPath: string) => Promise<unknown>) => Promise<Result>,
): Promise<PhotoOutcome<Result>> {
  return withNewFiles(library, async (allocatePath) => {
    const { images, rejectedFiles } = await prepareImages(
      library,
      files,
      (_directoryName, extension) => allocatePath('temporary', extension),
      options,
    );
    if (images.length === 0) return { result: null, rejectedFiles };
    for (const image of images) {
      if (image.scan?.corners && !(await confirmCrop?.(image.previewPath))) image.scan = undefined;
    }
    const { defaultPageSize: pageSize, jpgQuality } = getSettings(library);
    const params = { images, pageSize, marginPoints: 0, jpgQuality };
    const result = await action((outputPath) =>
      library.engine.call('createFromImages', { ...params, outputPath }, options),
    );
    return { result, rejectedFiles };
  });
}

/** Adds one document with the photos as its pages. It does not use or change the image draft. */
export function createDocumentFromPhotos(
  library: Library,
  files: readonly DetectedFile[],
  options: PhotoOptions = {},
): Promise<PhotoOutcome<DocumentRow>> {
  const name = getDefaultScanName(new Date());
  return withPhotoPages(library, files, options, (writePdf) =>
    createDocument(library, { name, source: 'images' }, writePdf, options),
  );
}
