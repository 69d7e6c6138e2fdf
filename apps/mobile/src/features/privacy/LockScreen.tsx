import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { getDocument } from '../../library/documents';
import { useRow } from '../../services/libraryHooks';
import { useServices } from '../../services/services';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { useOverlays } from '../../ui/overlays/overlayContext';
import { useBackButton } from '../../ui/overlays/useBackButton';
import { useDialogs } from '../../ui/overlays/useDialogs';
import { useTask } from '../../ui/overlays/useTask';
import { PasswordSheet } from '../documents/PasswordSheet';

interface LockScreenProps {
  documentId: string;
  onUnlock: () => void;
  onClose: () => void;
}

export function LockScreen({ documentId, onUnlock, onClose }: LockScreenProps): ReactElement {
  const { library, engine } = useServices();
  const { showSheet } = useOverlays();
  const dialogs = useDialogs();
  const runTask = useTask();
  const name = useRow('documents', documentId)?.name ?? '';

  // `unlockDocument` would wait for the document's running operation.
  async function verifyPassword(password: string): Promise<void> {
    const inputFile = { path: getDocument(library, documentId).filePath, password };
    await engine.call('inspectDocument', { inputFile }, { priority: 'high' });
  }

  async function requestPassword(): Promise<void> {
    const password = await showSheet<string>((close) => (
      <PasswordSheet documentName={name} verifyPassword={verifyPassword} onClose={close} />
    ));
    if (password !== null) onUnlock();
  }

  async function confirmClose(): Promise<void> {
    const isConfirmed = await dialogs.confirmAction({
      title: 'Close this document?',
      message: "Any changes you haven't saved will be lost.",
      confirmLabel: 'Close it',
      isDestructive: true,
    });
    if (isConfirmed) onClose();
  }

  useBackButton(() => runTask(confirmClose));

  return (
    <SafeAreaView style={styles.screen}>
      <EmptyState
        icon="lock-outline"
        title="This document is locked"
        message={`“${name}” locked while you were away. Enter its password to continue where you left off.`}
      >
        <Button label="Enter password" onPress={() => runTask(requestPassword)} />
        <Button label="Close document" variant="secondary" onPress={() => runTask(confirmClose)} />
      </EmptyState>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
