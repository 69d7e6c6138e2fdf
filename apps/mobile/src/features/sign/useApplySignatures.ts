import type { SignaturePlacement } from '@paperdesk/contracts';

import { signDocument } from '../../library/signatures/signDocument';
import { useServices } from '../../services/services';
import { useOverlays } from '../../ui/overlays/overlayContext';
import { useDialogs } from '../../ui/overlays/useDialogs';
import { useTask } from '../../ui/overlays/useTask';
import { useConfirmEdit } from '../documents/useConfirmEdit';

/** Names the pages, since a placed signature may have been scrolled out of view. */
function describeSignatures(signatures: readonly SignaturePlacement[]): string {
  const pageNumbers = [...new Set(signatures.map(({ pageIndex }) => pageIndex + 1))];
  pageNumbers.sort((first, second) => first - second);
  const pages = `${pageNumbers.length === 1 ? 'page' : 'pages'} ${pageNumbers.join(', ')}`;
  const subject = signatures.length === 1 ? 'signature' : `${signatures.length} signatures`;
  return `The ${subject} on ${pages} will become part of the PDF and can't be moved or removed.`;
}

/** Returns a function that asks for confirmation, writes the signatures and calls `onApplied`. */
export function useApplySignatures(
  documentId: string,
  onApplied: () => void,
): (signatures: SignaturePlacement[]) => void {
  const { library, platform } = useServices();
  const { showToast } = useOverlays();
  const { confirmAction } = useDialogs();
  const confirmEdit = useConfirmEdit();
  const runTask = useTask();

  return (signatures) =>
    runTask(async (task) => {
      if (!(await confirmEdit(documentId, 'sign'))) return;
      const isConfirmed = await confirmAction({
        title: 'Apply signature permanently?',
        message: describeSignatures(signatures),
        confirmLabel: 'Apply',
      });
      if (!isConfirmed) return;

      task.showProgress('Signing…');
      await signDocument(library, documentId, signatures, task);
      platform.haptics.playFeedback('success');
      showToast('Document signed');
      onApplied();
    });
}
