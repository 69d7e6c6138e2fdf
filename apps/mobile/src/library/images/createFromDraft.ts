import { AppError } from '@paperdesk/contracts';

import type { CallOptions } from '../../engine/engineClient';
import { createDocument, type NewDocument } from '../createDocuments';
import type { Library } from '../library';
import { deleteRow } from '../rowChanges';
import type { DocumentRow } from '../schema';
import { getSettings } from '../settings';
import { IMAGE_DRAFT_ID, readImageDraft } from './imageDraft';

/** Adds the draft's PDF and deletes the draft in one transaction. A failure keeps the draft. */
export function createDocumentFromDraft(
  library: Library,
  { signal, onProgress }: CallOptions = {},
): Promise<DocumentRow> {
  return library.queue.runExclusive([IMAGE_DRAFT_ID], () => {
    const draft = readImageDraft(library);
    if (draft === undefined) throw new AppError('invalid_request', 'there is no image draft');
    const newDocument: NewDocument = {
      name: draft.name,
      source: 'images',
      getChanges: () => [deleteRow('drafts', IMAGE_DRAFT_ID)],
    };
    const params = {
      images: draft.images.map(({ path, scan, rotationDegrees }) => ({
        path,
        scan,
        rotationDegrees,
      })),
      pageSize: draft.pageSize,
      marginPoints: draft.marginPoints,
      preset: draft.preset,
      jpgQuality: getSettings(library).jpgQuality,
    };
    const writeFile = (outputPath: string): Promise<unknown> =>
      library.engine.call('createFromImages', { ...params, outputPath }, { signal, onProgress });
    return createDocument(library, newDocument, writeFile, { signal });
  });
}
