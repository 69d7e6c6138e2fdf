import type { CallOptions } from '../../engine/engineClient';
import { createListenerSet } from '../../platform/listenerSet';
import type { Library } from '../library';
import type { AnnotationRow } from '../schema';
import { refreshThumbnail } from '../thumbnails';
import { createHistory, pushState, redoStep, undoStep, type History } from '../undoHistory';
import {
  applyChanges,
  changesFirstPage,
  diffAnnotations,
  hasChanges,
  type AnnotationChanges,
  type Annotations,
} from './annotationChanges';
import { createDraftWriter, readAnnotationDraft } from './annotationDraft';
import { flattenDocument, saveAnnotations } from './saveAnnotations';

interface SessionState {
  /** Includes the previewed annotation. */
  annotations: Annotations;
  unsavedChanges: AnnotationChanges;
  canUndo: boolean;
  canRedo: boolean;
}

/** One visit to Annotate mode. It ends when `save`, `flatten` or `discard` succeeds. */
export interface AnnotationSession {
  /** The result keeps its identity until the state changes. */
  getState: () => SessionState;
  addListener: (listener: () => void) => () => void;
  /** Adds or replaces the annotation as one undo step. Blank text deletes it. */
  putAnnotation: (annotation: AnnotationRow) => void;
  /** Adds all `annotations` as one undo step. */
  addAnnotations: (annotations: AnnotationRow[]) => void;
  deleteAnnotation: (id: string) => void;
  /** Shows an annotation that is being typed and includes it in the draft, with no undo step. */
  setPreview: (annotation: AnnotationRow | null) => void;
  undo: () => void;
  redo: () => void;
  save: () => Promise<void>;
  flatten: (options?: CallOptions) => Promise<void>;
  discard: () => Promise<void>;
}

function isBlank({ text }: AnnotationRow): boolean {
  return text?.trim() === '';
}

/**
 * Starts from the saved annotations, with the document's draft applied as one undo step.
 * `onBackgroundError` receives the failures of draft and thumbnail writes.
 */
export function createAnnotationSession(
  library: Library,
  documentId: string,
  onBackgroundError: (error: unknown) => void,
): AnnotationSession {
  const saved = library.store.getDocumentRows('annotations', documentId);
  const draft = readAnnotationDraft(library, documentId);
  const draftWriter = createDraftWriter(library, documentId, onBackgroundError);
  const { addListener, notifyListeners } = createListenerSet();

  let history = createHistory(saved);
  if (draft) history = pushState(history, applyChanges(saved, draft));
  let state = computeState(null);

  function computeState(preview: AnnotationRow | null): SessionState {
    const { past, present, future } = history;
    const annotations = preview ? applyChanges(present, { changedRows: [preview] }) : present;
    return {
      annotations,
      unsavedChanges: diffAnnotations(
        saved,
        annotations.filter((annotation) => !isBlank(annotation)),
      ),
      canUndo: past.length > 0,
      canRedo: future.length > 0,
    };
  }

  function updateState(
    nextHistory: History<Annotations>,
    preview: AnnotationRow | null = null,
  ): void {
    history = nextHistory;
    state = computeState(preview);
    draftWriter.scheduleWrite(state.unsavedChanges);
    notifyListeners();
  }

  function pushChanges(changes: Partial<AnnotationChanges>): void {
    const annotations = applyChanges(history.present, changes);
    const isStep = hasChanges(diffAnnotations(history.present, annotations));
    updateState(isStep ? pushState(history, annotations) : history);
  }

  return {
    getState: () => state,
    addListener,
    putAnnotation: (annotation) =>
      pushChanges(
        isBlank(annotation) ? { deletedIds: [annotation.id] } : { changedRows: [annotation] },
      ),
    addAnnotations: (changedRows) => pushChanges({ changedRows }),
    deleteAnnotation: (id) => pushChanges({ deletedIds: [id] }),
    setPreview: (annotation) => updateState(history, annotation),
    undo: () => updateState(undoStep(history)),
    redo: () => updateState(redoStep(history)),
    async save() {
      await draftWriter.waitUntilIdle();
      const changes = state.unsavedChanges;
      if (!hasChanges(changes)) return;
      await saveAnnotations(library, documentId, changes);
      if (changesFirstPage(saved, changes)) {
        refreshThumbnail(library, documentId).catch(onBackgroundError);
      }
    },
    async flatten(options) {
      // A draft written after the transaction would offer the flattened annotations again.
      await draftWriter.waitUntilIdle();
      await flattenDocument(library, documentId, history.present, options);
    },
    discard() {
      updateState(createHistory(saved));
      return draftWriter.waitUntilIdle();
    },
  };
}
