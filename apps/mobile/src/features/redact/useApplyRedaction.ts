import { getInputFile } from '../../library/documents';
import { unlockDocument } from '../../library/locking';
import { createRedactedCopy } from '../../library/redaction/createRedactedCopy';
import type { DocumentRow } from '../../library/schema';
import { useServices } from '../../services/services';
import { useDialogs } from '../../ui/overlays/useDialogs';
import { useTask } from '../../ui/overlays/useTask';
import { useConfirmEdit } from '../documents/useConfirmEdit';
import { describeAreas } from './describeAreas';
import type { Mark } from './useMarks';

function describeResult(
  original: DocumentRow,
  marks: readonly Mark[],
  removedDuplicateCount: number,
): string {
  const warning = `The original, “${original.name}”, still has everything you marked. Look through the copy, and share only that.`;
  const summary = `Erased from the copy: ${describeAreas(marks)}, any attachments and the document properties.`;
  if (removedDuplicateCount === 0) return `${warning}\n\n${summary}`;
  const duplicates =
    removedDuplicateCount === 1
      ? '1 other field or comment showed the same text and was'
      : `${removedDuplicateCount} other fields or comments showed the same text and were`;
  return `${warning}\n\n${summary} ${duplicates} removed too.`;
}

/** Returns a function that saves the redacted copy and calls `onSaved`. */
export function useApplyRedaction(
  original: DocumentRow,
  onSaved: (copyId: string) => void,
): (marks: readonly Mark[]) => void {
  const { library, platform } = useServices();
  const { showMessage } = useDialogs();
  const confirmEdit = useConfirmEdit();
  const runTask = useTask();

  return (marks) =>
    runTask(async (task) => {
      if (!(await confirmEdit(original.id, 'rewrite'))) return;
      task.showProgress('Redacting…', { isCancellable: true });
      const copy = await createRedactedCopy(library, original.id, marks, task);
      const { password } = getInputFile(library, original.id);
      if (password !== undefined) await unlockDocument(library, copy.document.id, password);
      task.hideProgress();
      platform.haptics.playFeedback('success');
      onSaved(copy.document.id);
      await showMessage({
        title: 'Redacted copy saved',
        message: describeResult(original, marks, copy.removedDuplicateCount),
      });
    });
}
