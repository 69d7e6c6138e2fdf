import { extractPages } from '../../library/pages/derivedDocuments';
import type { PageKeys, PagePlan } from '../../library/pages/pagePlan';
import { useStackNavigation } from '../../navigation/routes';
import { useServices } from '../../services/services';
import { useDialogs } from '../../ui/overlays/useDialogs';
import { useTask } from '../../ui/overlays/useTask';
import { useConfirmCopy } from './useConfirmCopy';
import type { PageEditor } from './usePageEditor';

/** Returns a function that saves pages as a new document and offers to open it. */
export function useExtractPages(
  documentId: string,
  editor?: PageEditor,
): (pages: { plan: PagePlan; keys: PageKeys }) => void {
  const { library, platform } = useServices();
  const navigation = useStackNavigation();
  const { confirmAction } = useDialogs();
  const confirmCopy = useConfirmCopy(editor);
  const runTask = useTask();

  return (pages) =>
    runTask(async (task) => {
      task.showProgress('Extracting pages…', { isCancellable: true });
      if (!(await confirmCopy([documentId]))) return;
      const { id, name } = await extractPages(library, documentId, pages, task);
      task.hideProgress();
      platform.haptics.playFeedback('success');
      const shouldOpen = await confirmAction({
        title: 'Saved as a new PDF',
        message: `“${name}” is in Files. This document still has those pages.`,
        confirmLabel: 'Open',
        cancelLabel: 'Stay here',
      });
      if (!shouldOpen) return;
      // Back returns to an editor only if it has unsaved changes.
      if (editor?.hasChanges === false) navigation.replace('Viewer', { documentId: id });
      else navigation.push('Viewer', { documentId: id });
    });
}
