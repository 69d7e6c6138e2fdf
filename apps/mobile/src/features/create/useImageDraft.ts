import { useCallback } from 'react';

import {
  editImageDraft,
  IMAGE_DRAFT_ID,
  readImageDraft,
  type DraftEdit,
  type ImageDraft,
} from '../../library/images/imageDraft';
import { useRow } from '../../services/libraryHooks';
import { useServices } from '../../services/services';
import { useDialogs } from '../../ui/overlays/useDialogs';

export function useImageDraft(): ImageDraft | undefined {
  const { library } = useServices();
  return useRow('drafts', IMAGE_DRAFT_ID) && readImageDraft(library);
}

/** Returns a function that saves an edit of the draft and shows a failure. */
export function useEditDraft(): (edit: DraftEdit) => void {
  const { library } = useServices();
  const { showError } = useDialogs();
  return useCallback(
    (edit) => {
      editImageDraft(library, edit).catch(showError);
    },
    [library, showError],
  );
}
