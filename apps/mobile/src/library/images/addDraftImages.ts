import { MAX_IMAGE_COUNT } from '@paperdesk/contracts';

import type { CallOptions } from '../../engine/engineClient';
import { withNewFiles } from '../files';
import type { Library } from '../library';
import { countDraftImages, editImageDraft } from './imageDraft';
import { prepareImages, type RejectedFile } from './prepareImages';
import type { DetectedFile } from './stagedFiles';

interface AdditionResult {
  addedCount: number;
  /** True if a camera shot was cropped to its page. */
  hasProposedCrop: boolean;
  rejectedFiles: RejectedFile[];
  /** The number of files at the end of the selection that were over the image limit. */
  excessCount: number;
}

export function getRemainingImageCount(library: Library): number {
  return Math.max(0, MAX_IMAGE_COUNT - countDraftImages(library));
}

/** Appends the readable `files` to the draft. If it rejects, the draft is unchanged. */
export function addDraftImages(
  library: Library,
  files: readonly DetectedFile[],
  options: CallOptions = {},
): Promise<AdditionResult> {
  const allowedFiles = files.slice(0, getRemainingImageCount(library));
  return withNewFiles(library, async (allocatePath) => {
    const { images, rejectedFiles } = await prepareImages(
      library,
      allowedFiles,
      allocatePath,
      options,
    );
    const newImages = images.map((image) => ({ ...image, rotationDegrees: 0 }));
    if (newImages.length > 0) {
      await editImageDraft(library, (draft) => ({ images: [...draft.images, ...newImages] }));
    }
    const excessCount = files.length - allowedFiles.length;
    const hasProposedCrop = newImages.some(({ scan }) => scan?.corners);
    return { addedCount: newImages.length, hasProposedCrop, rejectedFiles, excessCount };
  });
}
