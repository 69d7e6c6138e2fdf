import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { VersionRow } from '../../library/schema';
import { MAX_VERSION_COUNT, restoreVersion } from '../../library/versions';
import type { ScreenProps } from '../../navigation/routes';
import { useDocumentRows, useRow } from '../../services/libraryHooks';
import { useServices } from '../../services/services';
import { EmptyState } from '../../ui/EmptyState';
import { useOverlays } from '../../ui/overlays/overlayContext';
import { useTask } from '../../ui/overlays/useTask';
import { ScrollContent } from '../../ui/ScrollContent';
import { StackScreen } from '../../ui/StackScreen';
import { Text } from '../../ui/Text';
import { VersionListItem } from './VersionListItem';

const TITLE = 'Earlier versions';

export function VersionsScreen({ navigation, route }: ScreenProps<'Versions'>): ReactElement {
  const { documentId } = route.params;
  const { library } = useServices();
  const { showToast } = useOverlays();
  const runTask = useTask();
  const document = useRow('documents', documentId);
  const versions = useDocumentRows('versions', documentId);

  function openRestoredCopy(version: VersionRow): void {
    runTask(async (task) => {
      task.showProgress('Restoring…');
      const { id } = await restoreVersion(library, version);
      showToast('Restored as a new document');
      navigation.replace('Viewer', { documentId: id });
    });
  }

  if (document === undefined || versions.length === 0) {
    const message = document?.isProtected
      ? 'To keep a protected document private, Paperdesk saves no earlier versions of it.'
      : `When you sign, fill in or rearrange this document, its last ${MAX_VERSION_COUNT} versions are kept here.`;
    return (
      <StackScreen title={TITLE}>
        <EmptyState icon="history" title="No earlier versions" message={message} />
      </StackScreen>
    );
  }
  return (
    <StackScreen title={TITLE}>
      <ScrollContent>
        <View>
          <Text variant="bodyStrong">{document.name}</Text>
          <Text color="textMuted">
            The last {MAX_VERSION_COUNT} versions are kept. Restoring one makes a new document and
            leaves this one as it is.
          </Text>
        </View>
        <View>
          {[...versions].reverse().map((version) => (
            <VersionListItem
              key={version.id}
              version={version}
              onRestore={() => openRestoredCopy(version)}
            />
          ))}
        </View>
      </ScrollContent>
    </StackScreen>
  );
}
