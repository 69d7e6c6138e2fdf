import { useFocusEffect, useRoute } from '@react-navigation/native';
import { Fragment, useCallback, type ReactElement } from 'react';

import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { ErrorState } from '../../ui/ErrorState';
import { LoadingState } from '../../ui/LoadingState';
import { useOverlays } from '../../ui/overlays/overlayContext';
import { useTask } from '../../ui/overlays/useTask';
import { StackScreen } from '../../ui/StackScreen';
import { useUnlockDocument } from '../documents/useUnlockDocument';
import { useDocumentSource, type DocumentSource } from './useDocumentSource';

function LockedState({ documentId }: { documentId: string }): ReactElement {
  const unlockDocument = useUnlockDocument();
  const runTask = useTask();
  const requestPassword = useCallback(() => {
    runTask(async () => {
      await unlockDocument(documentId);
    });
  }, [runTask, unlockDocument, documentId]);
  useFocusEffect(requestPassword);

  return (
    <EmptyState
      icon="lock-outline"
      title="This document is locked"
      message="Enter its password to open it."
    >
      <Button label="Enter password" onPress={requestPassword} />
    </EmptyState>
  );
}

/** Blocks input to an editor whose file has been replaced, since its remount discards all edits. */
function useBlockStaleEditor(source: DocumentSource | undefined): void {
  const { setProgress } = useOverlays();
  const isEditor = useRoute().name !== 'Viewer';
  const isBlocked = isEditor && source?.inputFile.path !== source?.document.filePath;
  useFocusEffect(
    useCallback(() => {
      if (!isBlocked) return;
      const taskId = Symbol('staleEditor');
      setProgress(taskId, { label: 'Opening…' });
      return () => setProgress(taskId, null);
    }, [isBlocked, setProgress]),
  );
}

interface DocumentLoaderProps {
  documentId: string;
  title: string;
  /** Renders the screen for the open document. It is remounted when the file is replaced. */
  children: (source: DocumentSource) => ReactElement;
}

/** Shows the password prompt, progress or an error until the document is open. */
export function DocumentLoader({ documentId, title, children }: DocumentLoaderProps): ReactElement {
  const state = useDocumentSource(documentId);
  useBlockStaleEditor(state.status === 'open' ? state.source : undefined);
  if (state.status === 'open') {
    return <Fragment key={state.source.inputFile.path}>{children(state.source)}</Fragment>;
  }
  return (
    <StackScreen title={title}>
      {state.status === 'loading' && <LoadingState label="Opening…" />}
      {state.status === 'locked' && <LockedState documentId={documentId} />}
      {state.status === 'failed' && (
        <ErrorState errorCode={state.errorCode} onRetry={state.retryLoading} />
      )}
    </StackScreen>
  );
}
