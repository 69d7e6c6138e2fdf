import type { PageGeometry } from '@paperdesk/contracts';
import { getPageGeometry } from '@paperdesk/geometry';
import { useEffect, useRef, useState } from 'react';
import { Keyboard } from 'react-native';

import type { AnnotationSession } from '../../library/annotations/annotationSession';
import { fitText, type TextProblem } from '../../library/annotations/fitText';
import type { AnnotationRow } from '../../library/schema';
import { useServices } from '../../services/services';
import { useOverlays } from '../../ui/overlays/overlayContext';
import { useTask } from '../../ui/overlays/useTask';

export type EntryChanges = Partial<Pick<AnnotationRow, 'text' | 'color' | 'fontSize' | 'rect'>>;

/** The text box or note that is being typed. */
export interface TextEntry {
  /** As typed, so it may be invalid. Null while nothing is open. */
  annotation: AnnotationRow | null;
  problem: TextProblem | null;
  openEntry: (annotation: AnnotationRow) => void;
  updateEntry: (changes: EntryChanges) => void;
  /** Stores and closes the entry, unless it has a problem. */
  commitEntry: () => void;
  deleteEntry: () => void;
}

/** `session` receives only valid annotations: the preview stays at the last valid text. */
export function useTextEntry(
  pages: readonly PageGeometry[],
  session: AnnotationSession,
): TextEntry {
  const { engine, platform } = useServices();
  const { reportError } = useOverlays();
  const runTask = useTask();
  const [annotation, setAnnotation] = useState<AnnotationRow | null>(null);
  const [problem, setProblem] = useState<TextProblem | null>(null);
  // A keystroke can arrive while the engine lays out the text before it.
  const latestAnnotation = useRef<AnnotationRow | null>(null);
  const openedAnnotation = useRef<AnnotationRow | null>(null);
  const previewController = useRef<AbortController | null>(null);
  // A preview that arrived after Discard would write the draft again.
  useEffect(() => () => previewController.current?.abort(), []);

  function setEntry(entry: AnnotationRow | null): void {
    previewController.current?.abort();
    latestAnnotation.current = entry;
    setAnnotation(entry);
  }

  function closeEntry(): void {
    setEntry(null);
    setProblem(null);
    Keyboard.dismiss();
  }

  function previewEntry(entry: AnnotationRow): void {
    previewController.current = new AbortController();
    const { signal } = previewController.current;
    fitText(engine, entry, getPageGeometry(pages, entry.pageIndex), { signal }).then(
      (result) => {
        if (signal.aborted) return;
        setProblem('problem' in result ? result.problem : null);
        if ('annotation' in result) session.setPreview(result.annotation);
      },
      (error: unknown) => {
        if (!signal.aborted) reportError(error);
      },
    );
  }

  async function storeEntry(): Promise<void> {
    const entry = latestAnnotation.current;
    if (entry === null) return;
    const isUnchanged = entry === openedAnnotation.current;
    const result = isUnchanged
      ? { annotation: entry }
      : await fitText(engine, entry, getPageGeometry(pages, entry.pageIndex));
    if (latestAnnotation.current !== entry) return storeEntry();
    if ('problem' in result) return platform.haptics.playFeedback('error');
    session.putAnnotation(result.annotation);
    closeEntry();
  }

  return {
    annotation,
    problem,
    openEntry(entry) {
      openedAnnotation.current = entry;
      setEntry(entry);
      session.setPreview(entry);
    },
    updateEntry(changes) {
      if (latestAnnotation.current === null) return;
      const entry = { ...latestAnnotation.current, ...changes };
      setEntry(entry);
      previewEntry(entry);
    },
    commitEntry: () => runTask(storeEntry),
    deleteEntry() {
      if (annotation) session.deleteAnnotation(annotation.id);
      closeEntry();
    },
  };
}
