import { protectDocument, shareProtectedCopy } from '../../library/protection/documentProtection';
import type { DocumentRow } from '../../library/schema';
import { useStackNavigation } from '../../navigation/routes';
import { useServices } from '../../services/services';
import { useOverlays } from '../../ui/overlays/overlayContext';
import { useDialogs } from '../../ui/overlays/useDialogs';
import { useExportActions } from '../documents/useExportActions';
import { describeConsequences } from './describeConsequences';
import { useProtectionTask } from './useProtectionTask';

interface ProtectActions {
  protectOriginal: (password: string) => void;
  shareCopy: (password: string) => void;
}

/** Returns the two uses of a new password. Each calls `onApplied` when it has succeeded. */
export function useProtectActions({ id }: DocumentRow, onApplied: () => void): ProtectActions {
  const { library, platform } = useServices();
  const navigation = useStackNavigation();
  const { showToast } = useOverlays();
  const { confirmAction } = useDialogs();
  const { shareDocuments } = useExportActions();
  const runTask = useProtectionTask(id);

  async function confirmConsequences(): Promise<boolean> {
    const consequences = describeConsequences(library, id);
    if (consequences.length === 0) return true;
    return confirmAction({
      title: 'Protect this document?',
      message: consequences.join(' '),
      confirmLabel: 'Continue',
    });
  }

  return {
    protectOriginal: (password) =>
      runTask(async (task) => {
        if (!(await confirmConsequences())) return;
        task.showProgress('Protecting…', { isCancellable: true });
        await protectDocument(library, id, password, task);
        onApplied();
        platform.haptics.playFeedback('success');
        showToast('Document protected', { label: 'Share', onPress: () => shareDocuments([id]) });
        // Back could lead to the Viewer, which would ask for the password at once.
        navigation.popTo('Tabs', { screen: 'Files' });
      }),
    shareCopy: (password) =>
      runTask(async (task) => {
        task.showProgress('Protecting a copy…', { isCancellable: true });
        await shareProtectedCopy(library, id, password, { ...task, onPrepared: task.hideProgress });
        onApplied();
      }),
  };
}
