import {
  pageSizeSchema,
  qualityPresetSchema,
  relativePathSchema,
  rotationDegreesSchema,
  scanSettingsSchema,
} from '@paperdesk/contracts';
import { z } from 'zod';

import { deleteDraft, getDraftId, readDraft, saveDraft, type DraftKey } from '../drafts';
import type { Library } from '../library';
import { getSettings } from '../settings';

const DRAFT_KEY: DraftKey = { kind: 'images', documentId: null };
export const IMAGE_DRAFT_ID = getDraftId(DRAFT_KEY);

/** `path` identifies the image and is the unmodified photo. The preview and size include `scan`. */
const draftImageSchema = z.object({
  path: relativePathSchema,
  previewPath: relativePathSchema,
  width: z.int().positive(),
  height: z.int().positive(),
  rotationDegrees: rotationDegreesSchema,
  /** Absent until a crop has been proposed or chosen. */
  scan: scanSettingsSchema.optional(),
  /** True once the user has applied a crop to this image, even that of the whole image. */
  isCropConfirmed: z.boolean().optional(),
  /** Where a camera shot was stored first, so that its recovery does not add it twice. */
  shotPath: z.string().optional(),
});
export type DraftImage = z.infer<typeof draftImageSchema>;

const imageDraftSchema = z.object({
  images: z.array(draftImageSchema),
  /** As typed. The name rules are applied when the document is created. */
  name: z.string(),
  pageSize: pageSizeSchema,
  marginPoints: z.literal([0, 18, 36]),
  preset: qualityPresetSchema.nullable().default(null),
  /** The changes on the Scan screen that have been neither applied nor discarded. */
  unfinishedScan: z.object({ imagePath: relativePathSchema, scan: scanSettingsSchema }).optional(),
});
/** The photos and options of a PDF that has not been created yet. There is at most one. */
export type ImageDraft = z.infer<typeof imageDraftSchema>;

/** Returns the fields to change in the current draft. */
export type DraftEdit = (draft: ImageDraft) => Partial<ImageDraft>;

/** Returns "Scan YYYY-MM-DD HHmm" in local time. */
export function getDefaultScanName(date: Date): string {
  const parts = [date.getMonth() + 1, date.getDate(), date.getHours(), date.getMinutes()];
  const [month, day, hours, minutes] = parts.map((part) => String(part).padStart(2, '0'));
  return `Scan ${date.getFullYear()}-${month}-${day} ${hours}${minutes}`;
}

export function readImageDraft(library: Library): ImageDraft | undefined {
  return readDraft(library, DRAFT_KEY, imageDraftSchema);
}

export function countDraftImages(library: Library): number {
  return readImageDraft(library)?.images.length ?? 0;
}

/**
 * Applies `edit` after all earlier edits, and deletes the files of the images that it removes.
 * Only an edit that adds images creates a draft.
 */
export function editImageDraft(library: Library, edit: DraftEdit): Promise<void> {
  return library.queue.runExclusive([IMAGE_DRAFT_ID], async () => {
    const storedDraft = readImageDraft(library);
    const currentDraft: ImageDraft = storedDraft ?? {
      images: [],
      name: getDefaultScanName(new Date()),
      pageSize: getSettings(library).defaultPageSize,
      marginPoints: 0,
      preset: null,
    };
    const draft = { ...currentDraft, ...edit(currentDraft) };
    if (storedDraft === undefined && draft.images.length === 0) return;
    const filePaths = draft.images.flatMap(({ path, previewPath }) => [path, previewPath]);
    await saveDraft(library, DRAFT_KEY, draft, filePaths);
  });
}

export function discardImageDraft(library: Library): Promise<void> {
  return library.queue.runExclusive([IMAGE_DRAFT_ID], () => deleteDraft(library, DRAFT_KEY));
}
