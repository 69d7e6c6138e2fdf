import { getDocument } from '../../library/documents';
import { useStackNavigation } from '../../navigation/routes';
import { useServices } from '../../services/services';
import { errorMessages } from '../../ui/errorMessages';
import { useDialogs } from '../../ui/overlays/useDialogs';
import { useConfirmEdit } from '../documents/useConfirmEdit';

/**
 * Returns a function that resolves true if pages may be copied out of the documents. It refuses a
 * protected one and offers Remove password.
 */
export function useConfirmCopy(): (documentIds: readonly string[]) => Promise<boolean> {
  const { library } = useServices();
  const navigation = useStackNavigation();
  const { confirmAction } = useDialogs();
  const confirmEdit = useConfirmEdit();

  return async (documentIds) => {
    const protectedDocument = documentIds
      .map((documentId) => getDocument(library, documentId))
      .find(({ isProtected }) => isProtected);
    if (protectedDocument) {
      const { title, message } = errorMessages.protected_input;
      const shouldRemovePassword = await confirmAction({
        title,
        message: `“${protectedDocument.name}” is protected. ${message}`,
        confirmLabel: 'Remove password',
      });
      if (shouldRemovePassword) navigation.push('Protect', { documentId: protectedDocument.id });
      return false;
    }
    for (const documentId of documentIds) {
      if (!(await confirmEdit(documentId, 'pages'))) return false;
    }
    return true;
  };
}
