import { useState } from 'react';

import { arePlansEqual, listPages, type PagePlan } from '../../library/pages/pagePlan';
import { createHistory, pushState, redoStep, undoStep } from '../../library/undoHistory';
import { useServices } from '../../services/services';
import type { DocumentSource } from '../viewer/useDocumentSource';
import { usePageSelection, type PageSelection } from './usePageSelection';

export interface PageEditor {
  documentId: string;
  originalPlan: PagePlan;
  plan: PagePlan;
  selection: PageSelection;
  hasChanges: boolean;
  /** A new object each time that the grid must show the page at `index`. */
  scrollTarget: { index: number } | undefined;
  scrollToPage: (index: number) => void;
  /** Adds an undo step, unless `plan` equals the current one. */
  setPlan: (plan: PagePlan, scrollIndex?: number) => void;
  /** Undefined if there is no step. */
  undoEdit: (() => void) | undefined;
  redoEdit: (() => void) | undefined;
}

/** The unsaved state of the Pages screen. The caller must remount when the file is replaced. */
export function usePageEditor({ document, inputFile, info }: DocumentSource): PageEditor {
  const { store } = useServices().library;
  const [originalPlan] = useState(() => {
    const annotations = store.getDocumentRows('annotations', document.id);
    return listPages({ inputFile, annotations, geometries: info.pages });
  });
  const [history, setHistory] = useState(() => createHistory(originalPlan));
  const [scrollTarget, setScrollTarget] = useState<PageEditor['scrollTarget']>();
  const plan = history.present;

  return {
    documentId: document.id,
    originalPlan,
    plan,
    selection: usePageSelection(plan),
    hasChanges: !arePlansEqual(plan, originalPlan),
    scrollTarget,
    scrollToPage: (index) => setScrollTarget({ index }),
    setPlan(newPlan, scrollIndex) {
      setHistory((current) =>
        arePlansEqual(current.present, newPlan) ? current : pushState(current, newPlan),
      );
      if (scrollIndex !== undefined) setScrollTarget({ index: scrollIndex });
    },
    undoEdit: history.past.length > 0 ? () => setHistory(undoStep) : undefined,
    redoEdit: history.future.length > 0 ? () => setHistory(redoStep) : undefined,
  };
}
