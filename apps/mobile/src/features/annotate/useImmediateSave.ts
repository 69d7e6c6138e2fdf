import {
  applyChanges,
  changesFirstPage,
  diffAnnotations,
  type AnnotationChanges,
} from '../../library/annotations/annotationChanges';
import { flattenDocument, saveAnnotations } from '../../library/annotations/saveAnnotations';
import type { DocumentRow } from '../../library/schema';
import { refreshThumbnail } from '../../library/thumbnails';
import { useServices } from '../../services/services';
import { useOverlays } from '../../ui/overlays/overlayContext';
import { useDialogs } from '../../ui/overlays/useDialogs';
import { useScreenToast } from '../../ui/overlays/useScreenToast';
import { useTask } from '../../ui/overlays/useTask';
import { useConfirmEdit } from '../documents/useConfirmEdit';
import { PROTECTED_QUESTION } from './flattenQuestions';

interface ImmediateSave {
  /** Resolves true if annotations may be added to the document. */
  confirmAddition: () => Promise<boolean>;
  /** Shows `message` with Undo. A protected document is flattened, which cannot be undone. */
  saveChanges: (changes: AnnotationChanges, message: string) => Promise<void>;
}

/** Saves single changes that are made outside Annotate mode, and leaves that mode's draft. */
export function useImmediateSave({ id, isProtected }: DocumentRow): ImmediateSave {
  const { library } = useServices();
  const { showToast, reportError } = useOverlays();
  const showScreenToast = useScreenToast();
  const { confirmAction } = useDialogs();
  const confirmEdit = useConfirmEdit();
  const runTask = useTask();

  /** Resolves with the changes that undo `changes`. */
  async function writeRows(changes: AnnotationChanges): Promise<AnnotationChanges> {
    const saved = library.store.getDocumentRows('annotations', id);
    await saveAnnotations(library, id, changes, { keepsDraft: true });
    if (changesFirstPage(saved, changes)) refreshThumbnail(library, id).catch(reportError);
    return diffAnnotations(applyChanges(saved, changes), saved);
  }

  return {
    async confirmAddition() {
      const wasConfirmed = library.store.getDocumentRows('annotations', id).length > 0;
      if (!wasConfirmed && !(await confirmEdit(id, 'annotate'))) return false;
      return !isProtected || confirmAction(PROTECTED_QUESTION);
    },
    async saveChanges(changes, message) {
      if (isProtected) {
        await flattenDocument(library, id, changes.changedRows);
        return showToast(message);
      }
      const inverseChanges = await writeRows(changes);
      const undoChanges = async (): Promise<void> => void (await writeRows(inverseChanges));
      // Annotate and Pages work on a snapshot of the rows, and Pages changes their page indexes.
      showScreenToast(message, { label: 'Undo', onPress: () => runTask(undoChanges) });
    },
  };
}
