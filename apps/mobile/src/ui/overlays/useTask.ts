import type { Progress } from '@paperdesk/contracts';
import { useCallback, useRef } from 'react';
import { Keyboard } from 'react-native';

import { useOverlays, type Overlays, type TaskProgress } from './overlayContext';
import { useDialogs } from './useDialogs';

/** A running user action. It can be passed as the options of an engine or library call. */
export interface Task {
  signal: AbortSignal;
  onProgress: (count: Progress) => void;
  /** Blocks input and shows `label` until `hideProgress` or the end of the task. */
  showProgress(label: string, options?: { isCancellable: boolean; isPercentage?: boolean }): void;
  hideProgress(): void;
}

export type RunTask = (action: (task: Task) => Promise<void>) => void;

function createTask(overlays: Overlays): Task {
  const taskId = Symbol('task');
  const controller = new AbortController();
  let progress: TaskProgress | null = null;
  return {
    signal: controller.signal,
    onProgress(count) {
      if (progress) overlays.setProgress(taskId, { ...progress, count });
    },
    showProgress(label, options) {
      Keyboard.dismiss();
      progress = {
        label,
        isPercentage: options?.isPercentage,
        onCancel: options?.isCancellable ? () => controller.abort() : undefined,
      };
      overlays.setProgress(taskId, progress);
    },
    hideProgress() {
      if (progress) overlays.setProgress(taskId, null);
      progress = null;
    },
  };
}

/** Returns a function that runs an action, shows its error, and ignores calls while it runs. */
export function useTask(): RunTask {
  const overlays = useOverlays();
  const dialogs = useDialogs();
  const isRunning = useRef(false);

  return useCallback(
    (action) => {
      if (isRunning.current) return;
      isRunning.current = true;
      const task = createTask(overlays);
      async function runAction(): Promise<void> {
        try {
          await action(task);
        } finally {
          task.hideProgress();
          isRunning.current = false;
        }
      }
      runAction().catch(dialogs.showError);
    },
    [overlays, dialogs],
  );
}
