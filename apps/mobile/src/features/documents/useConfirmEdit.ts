import { useCallback } from 'react';

import { getInputFile } from '../../library/documents';
import { getEditRisks, type EditKind, type EditRisk } from '../../library/editRisks';
import { useServices } from '../../services/services';
import type { Message } from '../../ui/errorMessages';
import { useDialogs } from '../../ui/overlays/useDialogs';

const RISK_MESSAGES: Record<EditRisk, Message> = {
  forbidden: {
    title: 'The author restricted changes',
    message:
      "This PDF is marked as not allowing this kind of change. Continue only if you're allowed to make it.",
  },
  changesSignedContent: {
    title: 'This may affect a digital signature',
    message:
      'This PDF was signed with a certificate. That signature stays, but some PDF readers will say the document was changed after signing, or show the signature as invalid.',
  },
  invalidatesSignature: {
    title: 'This will break a digital signature',
    message:
      'This PDF was signed with a certificate. After this change, that signature will no longer be valid.',
  },
  invalidatesCertification: {
    title: "This will break the document's certification",
    message:
      "Its author certified this PDF and didn't allow this kind of change. Afterwards, PDF readers will show its digital signatures as invalid.",
  },
};

/**
 * Returns a function that resolves true if an edit may proceed, after asking the user about each of
 * its risks. The document must be unlocked.
 */
export function useConfirmEdit(): (documentId: string, editKind: EditKind) => Promise<boolean> {
  const { engine, library } = useServices();
  const { confirmAction } = useDialogs();
  return useCallback(
    async (documentId, editKind) => {
      const inputFile = getInputFile(library, documentId);
      const info = await engine.call('inspectDocument', { inputFile }, { priority: 'high' });
      for (const risk of getEditRisks(editKind, info)) {
        const isConfirmed = await confirmAction({
          ...RISK_MESSAGES[risk],
          confirmLabel: 'Continue',
          isDestructive: risk !== 'forbidden',
        });
        if (!isConfirmed) return false;
      }
      return true;
    },
    [engine, library, confirmAction],
  );
}
