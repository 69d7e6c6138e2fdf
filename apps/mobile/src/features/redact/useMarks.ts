import type { RedactionRegion } from '@paperdesk/contracts';
import { useMemo, useState } from 'react';

import { createHistory, pushState, redoStep, undoStep } from '../../library/undoHistory';

export interface Mark extends RedactionRegion {
  /** The search that found it. Undefined for a drawn box. */
  query?: string;
}

interface MarkActions {
  /** Replaces the marks of an earlier search for the same query. */
  addMarks(marks: readonly Mark[]): void;
  removeMarks(marks: readonly Mark[]): void;
  undo(): void;
  redo(): void;
}

interface Marks {
  marks: readonly Mark[];
  canUndo: boolean;
  canRedo: boolean;
  /** Has a stable identity. */
  actions: MarkActions;
}

/** The marks are never stored, because a query is itself the content to be removed. */
export function useMarks(initialMarks: readonly Mark[]): Marks {
  const [history, setHistory] = useState(() => createHistory(initialMarks));
  const actions = useMemo((): MarkActions => {
    function updateMarks(isRetained: (mark: Mark) => boolean, added: readonly Mark[] = []): void {
      setHistory((current) =>
        pushState(current, [...current.present.filter(isRetained), ...added]),
      );
    }
    return {
      addMarks: (marks) =>
        updateMarks(({ query }) => query === undefined || query !== marks[0]?.query, marks),
      removeMarks(marks) {
        const removedMarks = new Set(marks);
        updateMarks((mark) => !removedMarks.has(mark));
      },
      undo: () => setHistory(undoStep),
      redo: () => setHistory(redoStep),
    };
  }, []);
  const { past, present, future } = history;
  return { marks: present, canUndo: past.length > 0, canRedo: future.length > 0, actions };
}
