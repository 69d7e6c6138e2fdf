import { useCallback } from 'react';

import { isDocumentLocked, lockDocument, unlockDocument } from '../../library/locking';
import { useServices } from '../../services/services';
import { useOverlays } from '../../ui/overlays/overlayContext';
import { PasswordSheet } from './PasswordSheet';

/** Returns a function that asks for the password if necessary, and resolves true once unlocked. */
export function useUnlockDocument(): (documentId: string) => Promise<boolean> {
  const { library } = useServices();
  const { showSheet } = useOverlays();
  return useCallback(
    async (documentId) => {
      const document = library.store.getRow('documents', documentId);
      if (document === undefined) return false;
      if (!isDocumentLocked(library, document)) return true;

      const password = await showSheet<string>((close) => (
        <PasswordSheet
          documentName={document.name}
          verifyPassword={(candidate) => unlockDocument(library, documentId, candidate)}
          onClose={close}
        />
      ));
      // The user may have cancelled while a correct password was being verified.
      if (password === null) await lockDocument(library, documentId);
      return password !== null;
    },
    [library, showSheet],
  );
}
