import { saveForm } from '../../library/forms/saveForm';
import type { PlacedMark } from '../../library/signatures/placedMarks';
import { useServices } from '../../services/services';
import { useOverlays } from '../../ui/overlays/overlayContext';
import { useTask } from '../../ui/overlays/useTask';
import { useConfirmEdit } from '../documents/useConfirmEdit';
import type { FormState } from '../forms/useForm';
import type { DocumentSource } from '../viewer/useDocumentSource';
import { ApplySheet } from './ApplySheet';
import { countSignatures } from './describeMarks';
import { convertToFormEdit } from './marks';

/** Returns a function that asks for confirmation, writes the marks and calls `onApplied`. */
export function useApplyMarks(
  { document, info }: DocumentSource,
  form: FormState,
  onApplied: () => void,
): (marks: readonly PlacedMark[]) => void {
  const { library, platform } = useServices();
  const { showSheet, showToast } = useOverlays();
  const confirmEdit = useConfirmEdit();
  const runTask = useTask();
  const hasFields = form.fields.some(({ field }) => field.type !== 'signature');

  return (marks) =>
    runTask(async (task) => {
      if (!(await confirmEdit(document.id, 'sign'))) return;
      const choice = await showSheet<{ makesReadOnly: boolean }>((close) => (
        <ApplySheet marks={marks} hasFields={hasFields} onClose={close} />
      ));
      if (choice === null) return;

      const isSigning = countSignatures(marks) > 0;
      task.showProgress(isSigning ? 'Signing…' : 'Saving…');
      const additions = { ...convertToFormEdit(marks, info.pages), ...choice };
      await saveForm(library, document.id, { operation: 'sign', ...additions }, task);
      platform.haptics.playFeedback('success');
      showToast(isSigning ? 'Document signed' : 'Document saved');
      onApplied();
    });
}
