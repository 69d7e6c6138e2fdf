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
} from './overlayContext';
import { ProgressOverlay } from './ProgressOverlay';
import { Toast } from './Toast';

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
  const [progress, setProgress] = useState<TaskProgress | null>(null);
  const [toastMessage, setToastMessage] = useState<string | null>(null);
  const nextSheetId = useRef(0);
  const hideToast = useCallback(() => setToastMessage(null), []);

  const overlays = useMemo((): Overlays => {
    function showSheet<Result>(renderSheet: RenderSheet<Result>): Promise<Result | null> {
      Keyboard.dismiss();
      const id = nextSheetId.current++;
      return new Promise((resolve) => {
        const content = renderSheet((result) => {
          setSheetQueue((queue) => queue.filter((sheet) => sheet.id !== id));
          resolve(result);
        });
        setSheetQueue((queue) => [...queue, { id, content }]);
      });
    }
    return { showSheet, showToast: setToastMessage, setProgress, reportError: onError };
  }, [onError]);

  const [sheet] = sheetQueue;
  return (
    <OverlayContext value={overlays}>
      <View
        collapsable={false}
        aria-hidden={sheet !== undefined || progress !== null}
        style={styles.screens}
      >
        {children}
      </View>
      {toastMessage !== null && <Toast message={toastMessage} onTimeout={hideToast} />}
      {progress && !sheet && <ProgressOverlay {...progress} />}
      {sheet && <Fragment key={sheet.id}>{sheet.content}</Fragment>}
    </OverlayContext>
  );
}

const styles = StyleSheet.create({ screens: { flex: 1 } });
