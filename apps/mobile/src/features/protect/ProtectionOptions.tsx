import type { ReactElement } from 'react';

import { removePassword } from '../../library/protection/documentProtection';
import type { DocumentRow } from '../../library/schema';
import { useStackNavigation } from '../../navigation/routes';
import { useServices } from '../../services/services';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Footer } from '../../ui/Footer';
import { useOverlays } from '../../ui/overlays/overlayContext';
import { useTask, type Task } from '../../ui/overlays/useTask';
import { StackScreen } from '../../ui/StackScreen';
import { useUnlockDocument } from '../documents/useUnlockDocument';
import { useProtectionTask } from './useProtectionTask';

interface ProtectionOptionsProps {
  document: DocumentRow;
  /** Called once the document is unlocked. */
  onChangePassword: () => void;
}

/** What can be done with the password of a protected document. */
export function ProtectionOptions({
  document,
  onChangePassword,
}: ProtectionOptionsProps): ReactElement {
  const { library, platform } = useServices();
  const navigation = useStackNavigation();
  const { showToast } = useOverlays();
  const unlockDocument = useUnlockDocument();
  const runTask = useTask();
  const runProtectionTask = useProtectionTask(document.id);

  async function startPasswordChange(): Promise<void> {
    if (await unlockDocument(document.id)) onChangePassword();
  }

  async function removeProtection(task: Task): Promise<void> {
    task.showProgress('Removing password…', { isCancellable: true });
    await removePassword(library, document.id, task);
    platform.haptics.playFeedback('success');
    showToast('Password removed');
    navigation.goBack();
  }

  const footer = (
    <Footer>
      <Button label="Remove password" onPress={() => runProtectionTask(removeProtection)} />
    </Footer>
  );
  return (
    <StackScreen title={document.name} footer={footer}>
      <EmptyState
        icon="lock-outline"
        title="This document is protected"
        message="If you remove its password, anyone who gets the file can read it. Copies you already shared keep their password."
      >
        <Button
          label="Change password"
          variant="secondary"
          onPress={() => runTask(startPasswordChange)}
        />
      </EmptyState>
    </StackScreen>
  );
}
