import { getDocument } from '../../library/documents';
import type { DocumentRow } from '../../library/schema';
import { useStackNavigation } from '../../navigation/routes';
import { useServices } from '../../services/services';
import { errorMessages } from '../../ui/errorMessages';
import { useDialogs } from '../../ui/overlays/useDialogs';
import { useConfirmEdit } from '../documents/useConfirmEdit';
import type { PageEditor } from './usePageEditor';

/**
 * Returns a function that resolves true if pages may be copied out of the documents. It refuses a
 * protected one and offers Remove password. That replaces the file and so resets an editor, which
 * is why it is not offered for the document of an `editor` that has unsaved changes.
 */
export function useConfirmCopy(
  editor?: PageEditor,
): (documentIds: readonly string[]) => Promise<boolean> {
  const { library } = useServices();
  const navigation = useStackNavigation();
  const { confirmAction, showMessage } = useDialogs();
  const confirmEdit = useConfirmEdit();

  async function explainProtection({ id, name }: DocumentRow): Promise<void> {
    const { title, message } = errorMessages.protected_input;
    const cause = `“${name}” is protected.`;
    if (editor?.hasChanges && editor.documentId === id) {
      return showMessage({
        title,
        message: `${cause} Save your changes, then remove its password.`,
      });
    }
    const shouldRemovePassword = await confirmAction({
      title,
      message: `${cause} ${message}`,
      confirmLabel: 'Remove password',
    });
    if (shouldRemovePassword) navigation.push('Protect', { documentId: id });
  }

  return async (documentIds) => {
    const protectedDocument = documentIds
      .map((documentId) => getDocument(library, documentId))
      .find(({ isProtected }) => isProtected);
    if (protectedDocument) {
      await explainProtection(protectedDocument);
      return false;
    }
    for (const documentId of documentIds) {
      if (!(await confirmEdit(documentId, 'pages'))) return false;
    }
    return true;
  };
}
