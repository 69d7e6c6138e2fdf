import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ListRow } from '../../ui/ListRow';
import { useBackupActions } from './useBackupActions';

export function BackupRows(): ReactElement {
  const { startBackup, startRestore } = useBackupActions();
  return (
    <View>
      <ListRow
        icon="archive-arrow-up-outline"
        label="Make a backup"
        description="Your documents, annotations, signatures and settings in one ZIP file"
        onPress={startBackup}
      />
      <ListRow
        icon="archive-arrow-down-outline"
        label="Restore from a backup"
        description="Adds what is missing. Nothing on this device is replaced."
        onPress={startRestore}
      />
    </View>
  );
}
