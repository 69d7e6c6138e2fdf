import { exportBackup } from '../../library/backup/exportBackup';
import { InsufficientSpaceError } from '../../library/backup/freeSpace';
import { restoreBackup } from '../../library/backup/restoreBackup';
import type { ArchiveOptions } from '../../platform/archiver';
import { useServices } from '../../services/services';
import { errorMessages } from '../../ui/errorMessages';
import { formatFileSize } from '../../ui/format';
import { useDialogs } from '../../ui/overlays/useDialogs';
import { useTask, type Task } from '../../ui/overlays/useTask';
import { describeBackup, describeRestore } from './resultMessages';

/** Cloud drives report the second type for a file that was uploaded from Windows. */
const ZIP_MIME_TYPES = ['application/zip', 'application/x-zip-compressed'];

interface BackupActions {
  startBackup(): void;
  startRestore(): void;
}

function showArchiveProgress(task: Task, label: string): ArchiveOptions {
  task.showProgress(label, { isCancellable: true, isPercentage: true });
  let shownPercentage: number | undefined;
  return {
    signal: task.signal,
    onProgress(fraction) {
      const percentage = Math.floor(fraction * 100);
      if (percentage === shownPercentage) return;
      shownPercentage = percentage;
      task.onProgress({ completedCount: percentage, totalCount: 100 });
    },
  };
}

export function useBackupActions(): BackupActions {
  const { library, platform } = useServices();
  const { confirmAction, showMessage } = useDialogs();
  const runTask = useTask();

  function explainMissingSpace(error: unknown): Promise<void> {
    if (!(error instanceof InsufficientSpaceError)) throw error;
    return showMessage({
      title: errorMessages.storage_full.title,
      message: `Your documents are unchanged. Free up about ${formatFileSize(error.missingBytes)} and try again.`,
    });
  }

  async function saveArchive(task: Task): Promise<void> {
    const isConfirmed = await confirmAction({
      title: 'Back up your documents?',
      message:
        'Only protected documents are encrypted in the backup. Anyone who has the file can open your other documents and see your signatures, so save it somewhere private.\n\nEarlier versions and unsaved work are not included.',
      confirmLabel: 'Back up',
    });
    if (!isConfirmed) return;
    const result = await exportBackup(library, showArchiveProgress(task, 'Making your backup…'));
    if (result) await showMessage({ title: 'Backup saved', message: describeBackup(result) });
  }

  async function restoreArchive(task: Task): Promise<void> {
    const pickerOptions = { mimeTypes: ZIP_MIME_TYPES, allowMultiple: false };
    const [file] = await platform.filePicker.pickFiles(pickerOptions);
    if (file === undefined) return;
    const options = showArchiveProgress(task, 'Restoring your backup…');
    const result = await restoreBackup(library, file.uri, options);
    await showMessage({ title: 'Backup restored', message: describeRestore(result) });
  }

  return {
    startBackup: () => runTask((task) => saveArchive(task).catch(explainMissingSpace)),
    startRestore: () => runTask((task) => restoreArchive(task).catch(explainMissingSpace)),
  };
}
