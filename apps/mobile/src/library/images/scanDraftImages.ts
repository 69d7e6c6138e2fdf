import type { ScanSettings } from '@paperdesk/contracts';

import type { CallOptions } from '../../engine/engineClient';
import { throwIfAborted } from '../cancellation';
import { withNewFiles } from '../files';
import type { Library } from '../library';
import { editImageDraft, readImageDraft, type DraftImage } from './imageDraft';

/** What happens to the other images. `filterAndCrop` keeps a proposed or confirmed crop. */
export type OtherImagesEdit = 'none' | 'filter' | 'filterAndCrop';

interface ScanEdit {
  imagePath: string;
  scan: ScanSettings;
  otherImages: OtherImagesEdit;
}

/**
 * Stores scan settings and new previews. The photos themselves do not change, and if it rejects,
 * neither does the draft.
 */
export function scanDraftImages(
  library: Library,
  edit: ScanEdit,
  { signal, onProgress }: CallOptions = {},
): Promise<void> {
  async function chooseSettings({
    path,
    scan,
    isCropConfirmed,
  }: DraftImage): Promise<ScanSettings> {
    if (path === edit.imagePath) return edit.scan;
    const { filter } = edit.scan;
    const corners = scan?.corners ?? null;
    const keepsCrop = corners !== null || isCropConfirmed || edit.otherImages === 'filter';
    if (keepsCrop) return { filter, corners };
    return {
      filter,
      ...(await library.engine.call('detectCorners', { imagePath: path }, { signal })),
    };
  }

  const images = (readImageDraft(library)?.images ?? []).filter(
    ({ path }) => path === edit.imagePath || edit.otherImages !== 'none',
  );
  return withNewFiles(library, async (allocatePath) => {
    const updates = new Map<string, Partial<DraftImage>>();
    for (const image of images) {
      const scan = await chooseSettings(image);
      const previewPath = allocatePath('drafts', 'jpeg');
      const params = { imagePath: image.path, scan, outputPath: previewPath };
      const size = await library.engine.call('createImagePreview', params, { signal });
      const isCropConfirmed = image.isCropConfirmed || image.path === edit.imagePath;
      updates.set(image.path, { ...size, scan, previewPath, isCropConfirmed });
      onProgress?.({ completedCount: updates.size, totalCount: images.length });
    }
    throwIfAborted(signal);
    await editImageDraft(library, (draft) => ({
      images: draft.images.map((image) => ({ ...image, ...updates.get(image.path) })),
      unfinishedScan: undefined,
    }));
  });
}
