import {
  Fragment,
  useCallback,
  useMemo,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import {
  OverlayContext,
  type Overlays,
  type RenderSheet,
  type TaskProgress,
  type ToastAction,
} from './overlayContext';
import { ProgressOverlay } from './ProgressOverlay';
import { Toast } from './Toast';
import { useWaitUntil } from './useWaitUntil';

interface OverlayProviderProps {
  onError: (error: unknown) => void;
  children: ReactNode;
}

/**
 * Draws sheets, progress and toasts as ordinary views. A native modal would prevent iOS from
 * presenting a picker or the share sheet until its dismissal had ended.
 */
export function OverlayProvider({ onError, children }: OverlayProviderProps): ReactElement {
  const [sheetQueue, setSheetQueue] = useState<{ id: number; content: ReactNode }[]>([]);
  const [tasks, setTasks] = useState<{ taskId: symbol; progress: TaskProgress }[]>([]);
  const [toast, setToast] = useState<{ id: number; message: string; action?: ToastAction } | null>(
    null,
  );
  const [toastAnchorY, setToastAnchorY] = useState<number>();
  const nextId = useRef(0);
  const clearToast = useCallback(() => setToast(null), []);
  const [sheet] = sheetQueue;
  const progress = tasks.at(-1)?.progress;
  const isCovered = sheet !== undefined || progress !== undefined;
  const waitUntilUncovered = useWaitUntil(!isCovered);

  const overlays = useMemo((): Overlays => {
    function showSheet<Result>(renderSheet: RenderSheet<Result>): Promise<Result | null> {
      Keyboard.dismiss();
      const id = nextId.current++;
      return new Promise((resolve) => {
        const content = renderSheet((result) => {
          setSheetQueue((queue) => queue.filter((sheet) => sheet.id !== id));
          resolve(result);
        });
        setSheetQueue((queue) => [...queue, { id, content }]);
      });
    }

    function showToast(message: string, action?: ToastAction): void {
      setToast({ id: nextId.current++, message, action });
    }

    function hideToast(action: ToastAction): void {
      setToast((currentToast) => (currentToast?.action === action ? null : currentToast));
    }

    function setProgress(taskId: symbol, progress: TaskProgress | null): void {
      setTasks((currentTasks) => {
        const otherTasks = currentTasks.filter((task) => task.taskId !== taskId);
        return progress ? [...otherTasks, { taskId, progress }] : otherTasks;
      });
    }

    return {
      showSheet,
      showToast,
      hideToast,
      setToastAnchorY,
      setProgress,
      waitUntilUncovered,
      reportError: onError,
    };
  }, [onError, waitUntilUncovered]);

  return (
    <OverlayContext value={overlays}>
      <View collapsable={false} aria-hidden={isCovered} style={styles.screens}>
        {children}
      </View>
      {toast && (
        <Toast
          key={toast.id}
          message={toast.message}
          action={toast.action}
          anchorY={toastAnchorY}
          onHide={clearToast}
        />
      )}
      {progress && !sheet && <ProgressOverlay {...progress} />}
      {sheet && <Fragment key={sheet.id}>{sheet.content}</Fragment>}
    </OverlayContext>
  );
}

const styles = StyleSheet.create({ screens: { flex: 1 } });
