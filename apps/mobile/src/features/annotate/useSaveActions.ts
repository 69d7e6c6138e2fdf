import { hasChanges } from '../../library/annotations/annotationChanges';
import type { AnnotationSession } from '../../library/annotations/annotationSession';
import type { DocumentRow } from '../../library/schema';
import { useServices } from '../../services/services';
import { useOverlays } from '../../ui/overlays/overlayContext';
import { useDialogs } from '../../ui/overlays/useDialogs';
import { useTask, type Task } from '../../ui/overlays/useTask';
import { useConfirmEdit } from '../documents/useConfirmEdit';
import { FLATTEN_QUESTION, PROTECTED_QUESTION } from './flattenQuestions';

interface SaveActions {
  /** Done. A protected document cannot have annotation rows, so there it flattens. */
  saveChanges: () => void;
  flattenAndSave: () => void;
}

export function useSaveActions(
  session: AnnotationSession,
  document: DocumentRow,
  onSaved: () => void,
): SaveActions {
  const { haptics } = useServices().platform;
  const { showToast } = useOverlays();
  const { confirmAction } = useDialogs();
  const confirmEdit = useConfirmEdit();
  const runTask = useTask();

  async function flattenAnnotations(task: Task, question: typeof FLATTEN_QUESTION): Promise<void> {
    if (!(await confirmEdit(document.id, 'annotate')) || !(await confirmAction(question))) return;
    task.showProgress('Saving…', { isCancellable: true });
    await session.flatten(task);
    haptics.playFeedback('success');
    showToast('Annotations saved into the PDF');
    onSaved();
  }

  async function saveChanges(task: Task): Promise<void> {
    const { unsavedChanges } = session.getState();
    if (document.isProtected && hasChanges(unsavedChanges))
      return flattenAnnotations(task, PROTECTED_QUESTION);
    // Share flattens these rows without another question.
    const addsContent = unsavedChanges.changedRows.length > 0;
    if (addsContent && !(await confirmEdit(document.id, 'annotate'))) return;
    task.showProgress('Saving…');
    await session.save();
    onSaved();
  }

  return {
    saveChanges: () => runTask(saveChanges),
    flattenAndSave: () => runTask((task) => flattenAnnotations(task, FLATTEN_QUESTION)),
  };
}
