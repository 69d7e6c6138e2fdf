import { useMemo } from 'react';

import { deleteDocuments } from '../../library/deleteDocuments';
import { duplicateDocument } from '../../library/duplicateDocument';
import type { DocumentRow } from '../../library/schema';
import { useServices } from '../../services/services';
import type { Message } from '../../ui/errorMessages';
import { formatCount } from '../../ui/format';
import { useOverlays } from '../../ui/overlays/overlayContext';
import { useDialogs, type MenuItem } from '../../ui/overlays/useDialogs';
import { useTask } from '../../ui/overlays/useTask';
import { useExportActions } from '../documents/useExportActions';
import { useToolMenuItems } from '../tools/useToolMenuItems';
import { useVersionMenuItems } from '../versions/useVersionMenuItems';
import { RenameSheet } from './RenameSheet';

interface DocumentActions {
  showDocumentMenu(document: DocumentRow): void;
  /** Asks first. `onDeleted` is not called if the user declines or the deletion fails. */
  requestDeletion(documents: readonly DocumentRow[], onDeleted?: () => void): void;
}

function getDeletionText(documents: readonly DocumentRow[]): Message {
  const [document] = documents;
  if (document && documents.length === 1) {
    return {
      title: 'Delete this document?',
      message: `“${document.name}” will be removed from this device. This can't be undone.`,
    };
  }
  return {
    title: `Delete ${formatCount(documents.length, 'document')}?`,
    message: "They will be removed from this device. This can't be undone.",
  };
}

export function useDocumentActions(): DocumentActions {
  const { library } = useServices();
  const { showSheet, showToast } = useOverlays();
  const dialogs = useDialogs();
  const exportActions = useExportActions();
  const getToolMenuItems = useToolMenuItems();
  const getVersionMenuItems = useVersionMenuItems();
  const runTask = useTask();

  return useMemo(() => {
    function requestRename(document: DocumentRow): void {
      void showSheet((close) => <RenameSheet document={document} onClose={() => close(null)} />);
    }

    function createDuplicate(document: DocumentRow): void {
      runTask(async (task) => {
        task.showProgress('Duplicating…');
        const { name } = await duplicateDocument(library, document.id);
        showToast(`Created “${name}”`);
      });
    }

    function requestDeletion(documents: readonly DocumentRow[], onDeleted?: () => void): void {
      runTask(async (task) => {
        const isConfirmed = await dialogs.confirmAction({
          ...getDeletionText(documents),
          confirmLabel: 'Delete',
          isDestructive: true,
        });
        if (!isConfirmed) return;
        task.showProgress('Deleting…');
        const documentIds = documents.map(({ id }) => id);
        await deleteDocuments(library, documentIds);
        onDeleted?.();
      });
    }

    function showDocumentMenu(document: DocumentRow): void {
      const fileItems: MenuItem[] = [
        { label: 'Rename', icon: 'pencil-outline', onPress: () => requestRename(document) },
        { label: 'Duplicate', icon: 'content-copy', onPress: () => createDuplicate(document) },
        {
          label: 'Share',
          icon: 'share-variant-outline',
          onPress: () => exportActions.shareDocuments([document.id]),
        },
        {
          label: 'Save to device',
          icon: 'tray-arrow-down',
          onPress: () => exportActions.saveToDevice(document.id),
        },
      ];
      const toolItems = [
        ...getToolMenuItems(document, ['reduceSize', 'protect', 'removePassword']),
        ...getVersionMenuItems(document.id),
      ];
      const deleteItem: MenuItem = {
        label: 'Delete',
        icon: 'trash-can-outline',
        isDestructive: true,
        onPress: () => requestDeletion([document]),
      };
      dialogs.showMenu(document.name, fileItems, toolItems, [deleteItem]);
    }

    return { showDocumentMenu, requestDeletion };
  }, [
    library,
    dialogs,
    exportActions,
    getToolMenuItems,
    getVersionMenuItems,
    runTask,
    showSheet,
    showToast,
  ]);
}
