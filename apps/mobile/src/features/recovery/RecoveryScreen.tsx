import type { ErrorCode } from '@paperdesk/contracts';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import type { EngineClient } from '../../engine/engineClient';
import { rebuildLibrary, type RebuildResult } from '../../library/recovery/rebuildLibrary';
import type { Platform } from '../../platform/platform';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { errorMessages } from '../../ui/errorMessages';
import { formatCount } from '../../ui/format';
import { useOverlays } from '../../ui/overlays/overlayContext';
import { OverlayProvider } from '../../ui/overlays/OverlayProvider';
import { useDialogs } from '../../ui/overlays/useDialogs';
import { useTask } from '../../ui/overlays/useTask';
import { useColors } from '../../ui/theme';

const REBUILD_CONSEQUENCES =
  "Every PDF is kept, and protected ones keep their passwords. Any names, editable annotations, saved signatures and unsaved work that can't be read will be missing. The old list is set aside, not deleted.";

interface RecoveryScreenProps {
  platform: Platform;
  engine: EngineClient;
  /** `database_unreadable` or `database_too_new`. */
  errorCode: ErrorCode;
  /** Opens the library again, and resolves false if that fails. */
  onRetry: () => Promise<boolean>;
}

function describeNames({ unnamedCount }: RebuildResult): string {
  if (unnamedCount === 0) return 'Your file list is ready.';
  return `The name couldn't be read for ${formatCount(unnamedCount, 'document')}. Look for “Recovered” in Files, and rename what you want to keep.`;
}

function RecoveryOptions({
  platform,
  engine,
  errorCode,
  onRetry,
}: RecoveryScreenProps): ReactElement {
  const dialogs = useDialogs();
  const { showToast } = useOverlays();
  const runTask = useTask();
  const isTooNew = errorCode === 'database_too_new';

  function retryOpening(): void {
    runTask(async (task) => {
      task.showProgress('Opening…');
      if (!(await onRetry())) showToast("It still can't be read. Try rebuilding it.");
    });
  }

  function confirmRebuild(): void {
    runTask(async (task) => {
      const advice = isTooNew ? 'Updating Paperdesk is the safest choice. ' : '';
      const isConfirmed = await dialogs.confirmAction({
        title: 'Rebuild the list from your PDFs?',
        message: advice + REBUILD_CONSEQUENCES,
        confirmLabel: 'Rebuild',
      });
      if (!isConfirmed) return;
      task.showProgress('Rebuilding your file list…', { isCancellable: true });
      const result = await rebuildLibrary(platform, engine, task);
      const title = `${formatCount(result.documentCount, 'document')} found`;
      await dialogs.showMessage({ title, message: describeNames(result) });
      await onRetry();
    });
  }

  return (
    <EmptyState icon={isTooNew ? 'update' : 'alert-circle-outline'} {...errorMessages[errorCode]}>
      {!isTooNew && <Button label="Try again" onPress={retryOpening} />}
      <Button label="Rebuild file list" variant="secondary" onPress={confirmRebuild} />
    </EmptyState>
  );
}

/** Replaces the navigator when the database does not load. */
export function RecoveryScreen(props: RecoveryScreenProps): ReactElement {
  const colors = useColors();
  // The consent to crash reports is in the database, so errors go only to the local log.
  return (
    <OverlayProvider onError={console.warn}>
      <SafeAreaView style={[styles.screen, { backgroundColor: colors.surface }]}>
        <RecoveryOptions {...props} />
      </SafeAreaView>
    </OverlayProvider>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
