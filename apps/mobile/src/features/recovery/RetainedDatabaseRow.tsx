import { useEffect, useState, type ReactElement } from 'react';

import {
  countRetainedDatabases,
  deleteRetainedDatabases,
} from '../../library/recovery/retainedDatabases';
import { useServices } from '../../services/services';
import { ListRow } from '../../ui/ListRow';
import { useOverlays } from '../../ui/overlays/overlayContext';
import { useDialogs } from '../../ui/overlays/useDialogs';
import { useTask } from '../../ui/overlays/useTask';

/** Shown after a rebuild, because the old database keeps text of deleted documents. */
export function RetainedDatabaseRow(): ReactElement | null {
  const { fileSystem } = useServices().platform;
  const { reportError } = useOverlays();
  const dialogs = useDialogs();
  const runTask = useTask();
  const [databaseCount, setDatabaseCount] = useState(0);
  useEffect(() => {
    countRetainedDatabases(fileSystem).then(setDatabaseCount, reportError);
  }, [fileSystem, reportError]);

  function confirmDeletion(): void {
    runTask(async () => {
      const isConfirmed = await dialogs.confirmAction({
        title: 'Delete the old file list?',
        message: "Your documents and your current list won't change. This can't be undone.",
        confirmLabel: 'Delete',
        isDestructive: true,
      });
      if (!isConfirmed) return;
      await deleteRetainedDatabases(fileSystem);
      setDatabaseCount(0);
    });
  }

  if (databaseCount === 0) return null;
  return (
    <ListRow
      icon="delete-outline"
      label="Delete old file list"
      description="Set aside when your list was rebuilt. It may hold names and notes of documents you have since deleted."
      onPress={confirmDeletion}
    />
  );
}
