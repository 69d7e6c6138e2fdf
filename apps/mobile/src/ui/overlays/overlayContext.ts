import type { Progress } from '@paperdesk/contracts';
import { createContext, useContext, type ReactNode } from 'react';

export interface TaskProgress {
  label: string;
  count?: Progress;
  /** Shows `count` as a percentage. */
  isPercentage?: boolean;
  onCancel?: () => void;
}

/** A shortcut in a toast. A toast expires, so the screen must offer an equivalent. */
export interface ToastAction {
  label: string;
  onPress: () => void;
}

/** Renders a sheet's content. Calling `close` dismisses the sheet with a result. */
export type RenderSheet<Result> = (close: (result: Result | null) => void) => ReactNode;

/** The layers that are drawn above every screen. */
export interface Overlays {
  /** Resolves with the sheet's result, or with null if the user dismisses it. */
  showSheet<Result>(renderSheet: RenderSheet<Result>): Promise<Result | null>;
  showToast(message: string, action?: ToastAction): void;
  /** Hides the current toast if it has `action`. */
  hideToast(action: ToastAction): void;
  /** Puts toasts above `anchorY`, which is in dp below the top safe area inset. */
  setToastAnchorY(anchorY: number): void;
  /** Blocks input and shows `progress`, until it is called with null for the same `taskId`. */
  setProgress(taskId: symbol, progress: TaskProgress | null): void;
  /** Resolves once no sheet or progress covers the screens. */
  waitUntilUncovered(): Promise<void>;
  /** Passes a failure to the log. */
  reportError(error: unknown): void;
}

export const OverlayContext = createContext<Overlays | null>(null);

export function useOverlays(): Overlays {
  const overlays = useContext(OverlayContext);
  if (overlays === null) throw new Error('useOverlays was called outside OverlayProvider');
  return overlays;
}
