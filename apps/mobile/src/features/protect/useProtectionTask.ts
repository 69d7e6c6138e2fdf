import { useTask, type RunTask } from '../../ui/overlays/useTask';
import { useConfirmEdit } from '../documents/useConfirmEdit';
import { useUnlockDocument } from '../documents/useUnlockDocument';

/** Like `useTask`, but first unlocks the document and confirms the risks of rewriting it. */
export function useProtectionTask(documentId: string): RunTask {
  const runTask = useTask();
  const unlockDocument = useUnlockDocument();
  const confirmEdit = useConfirmEdit();
  return (action) =>
    runTask(async (task) => {
      if (!(await unlockDocument(documentId))) return;
      task.showProgress('Opening…');
      const isConfirmed = await confirmEdit(documentId, 'rewrite');
      task.hideProgress();
      if (isConfirmed) await action(task);
    });
}
