import type { ReactElement } from 'react';

import { sumFileSizes } from '../../library/storageUsage';
import { clearVersions } from '../../library/versions';
import { useRows } from '../../services/libraryHooks';
import { useServices } from '../../services/services';
import { formatCount, formatFileSize } from '../../ui/format';
import { ListRow } from '../../ui/ListRow';
import { useOverlays } from '../../ui/overlays/overlayContext';
import { useDialogs } from '../../ui/overlays/useDialogs';
import { useTask } from '../../ui/overlays/useTask';

export function VersionStorageRow(): ReactElement {
  const { library } = useServices();
  const { showToast } = useOverlays();
  const dialogs = useDialogs();
  const runTask = useTask();
  const versions = useRows('versions');
  const countText = formatCount(versions.length, 'earlier version');
  const sizeText = formatFileSize(sumFileSizes(versions));

  function confirmClearing(): void {
    runTask(async (task) => {
      const isConfirmed = await dialogs.confirmAction({
        title: `Clear ${countText}?`,
        message: `This frees ${sizeText}. Your current documents won't change, but you won't be able to go back to how they were.`,
        confirmLabel: 'Clear',
        isDestructive: true,
      });
      if (!isConfirmed) return;
      task.showProgress('Clearing…');
      await clearVersions(library);
      showToast('Earlier versions cleared');
    });
  }

  return (
    <ListRow
      icon="history"
      label="Clear earlier versions"
      description={versions.length === 0 ? 'No earlier versions' : `${countText} · ${sizeText}`}
      disabled={versions.length === 0}
      onPress={confirmClearing}
    />
  );
}
